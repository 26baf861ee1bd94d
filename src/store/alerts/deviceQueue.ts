import { isAlertExpired } from '@/core/alerts/isAlertExpired';
import { planAlerts, type PlannedAlert } from '@/core/alerts/planAlerts';
import type { CurrentSchedule } from '@/core/schedule';
import { MINUTE_MS, SECOND_MS } from '@/core/time/instant';
import { createAlertFormatter } from '@/i18n/alertText';
import { createLocale } from '@/i18n/locale';
import type { Services } from '@/services/types';
import type { Settings } from '@/types/model';
import { saveAlertRecords } from '../persistence/records';
import { selectLanguage, type QueueStatus } from '../state';

/** A listed alert that came due this recently may still await delivery, so it is not cancelled. */
const DELIVERY_GRACE_MS = MINUTE_MS;

/** Android deletes the pending alert when its replacement arrives after the fire time. */
const IMMINENT_MS = 10 * SECOND_MS;

interface ApplyOptions {
    /** Whether to cancel pending alerts that are not in the plan. */
    cancelsObsolete: boolean;
    /** Whether listed alerts are known to be armed. A force-stop on Android disarms them but leaves them listed. */
    trustsPendingList: boolean;
    /** Stops the run early when it returns true. */
    isSuperseded?: () => boolean;
}

export function buildAlertPlan(
    services: Services,
    schedule: CurrentSchedule,
    settings: Settings,
    pending: PlannedAlert[],
): PlannedAlert[] {
    const device = services.device.getPreferences();
    const locale = createLocale({
        language: selectLanguage({ settings, device }),
        uses24HourClock: device.uses24HourClock,
        timeZone: schedule.observer.timeZone,
    });
    return planAlerts(schedule, settings, createAlertFormatter(locale), services.clock.getNow(), pending);
}

function includesAlert(alerts: PlannedAlert[], { id, fireAt }: PlannedAlert): boolean {
    return alerts.some((alert) => alert.id === id && alert.fireAt === fireAt);
}

function listObsoleteAlerts({ clock }: Services, pending: PlannedAlert[], plan: PlannedAlert[]): PlannedAlert[] {
    const now = clock.getNow();
    const awaitsDelivery = ({ fireAt }: PlannedAlert) => fireAt <= now && now - fireAt < DELIVERY_GRACE_MS;
    return pending.filter((alert) => !plan.some(({ id }) => id === alert.id) && !awaitsDelivery(alert));
}

/** Never rejects: verifyQueue reports any alert that remains. */
async function cancelAlerts({ alertScheduler }: Services, alerts: PlannedAlert[]): Promise<void> {
    await Promise.allSettled(alerts.map(({ id }) => alertScheduler.cancel(id)));
}

/** Derives the status and the stored records from the device's own list. */
async function verifyQueue(services: Services, plan: PlannedAlert[], rejected: PlannedAlert[]): Promise<QueueStatus> {
    const pending = await services.alertScheduler.listPending();
    const now = services.clock.getNow();
    const expected = plan.filter((alert) => alert.fireAt > now);
    const accepted = expected.filter((alert) => includesAlert(pending, alert) && !rejected.includes(alert));
    await saveAlertRecords(services.storage, accepted);
    return {
        queueUntil: accepted[accepted.length - 1]?.fireAt ?? null,
        failedCount: expected.length - accepted.length,
        hasSyncError: pending.some((alert) => alert.fireAt > now && !includesAlert(plan, alert)),
    };
}

/**
 * Plans the alerts and schedules every one again, replacing by id, so that the queue is never empty in between.
 * Returns null if the run was superseded. The caller holds the queue lock.
 */
export async function applyAlertPlan(
    services: Services,
    schedule: CurrentSchedule,
    settings: Settings,
    options: ApplyOptions,
): Promise<QueueStatus | null> {
    const { alertScheduler, clock } = services;
    // Scheduling goes ahead without the list; verifyQueue then reports the failure.
    const pending = await alertScheduler.listPending().catch(() => []);
    const plan = buildAlertPlan(services, schedule, settings, pending);
    if (options.cancelsObsolete) {
        await cancelAlerts(services, listObsoleteAlerts(services, pending, plan));
    }

    // Additions go first. If the process is killed among them, the previous final alerts still ask to open the app.
    const additions = plan.filter((alert) => !includesAlert(pending, alert));
    const replacements = plan.filter((alert) => includesAlert(pending, alert));
    const rejected: PlannedAlert[] = [];
    for (const alert of [...additions, ...replacements]) {
        if (options.isSuperseded?.()) {
            return null;
        }
        const minimumLeadMs = options.trustsPendingList && replacements.includes(alert) ? IMMINENT_MS : 0;
        if (alert.fireAt - clock.getNow() > minimumLeadMs) {
            await alertScheduler.schedule(alert).catch(() => rejected.push(alert));
        }
    }
    if (options.cancelsObsolete) {
        // A rejected addition can leave the same id queued with the previous place's time.
        const rejectedAdditions = rejected.filter((alert) => additions.includes(alert));
        await cancelAlerts(services, rejectedAdditions);
    }
    // Housekeeping only: the next run repeats it.
    await alertScheduler.dismissDelivered((alert) => isAlertExpired(alert, clock.getNow())).catch(() => undefined);
    return verifyQueue(services, plan, rejected);
}
