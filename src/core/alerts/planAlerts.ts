import type { AlertType, Instant, LocalDate, Settings } from '@/types/model';
import { listEvents, type CalendarDay } from '../calendar/calendarDay';
import { getBrahmaMuhurta, listSandhyaWindows, type SandhyaWindow } from '../sandhya';
import type { CurrentSchedule, ScheduleDay } from '../schedule';
import { MINUTE_MS, truncateToSecond } from '../time/instant';
import { getEpochDay } from '../time/localDate';
import { getClockNoon } from '../time/zonedTime';

/** iOS keeps 64 pending notifications and drops the rest without an error. */
export const MAX_QUEUED_ALERTS = 60;

/** This many alerts at the end of the queue ask the user to open the app. */
const FINAL_ALERT_COUNT = 4;

interface TriggerBase {
    /** The same across plans, so that scheduling an alert again replaces it. */
    id: string;
    fireAt: Instant;
    /** The date that the alert is about. An eve alert fires on the day before it. */
    date: LocalDate;
}

export interface SandhyaTrigger extends TriggerBase {
    type: 'sandhyaBefore' | 'sandhyaAt';
    window: SandhyaWindow;
}

export interface FestivalTrigger extends TriggerBase {
    type: 'festivalEve' | 'festivalBrahma';
    calendar: CalendarDay;
}

export type AlertTrigger = SandhyaTrigger | FestivalTrigger;

export interface AlertText {
    title: string;
    body: string;
}

export interface PlannedAlert extends TriggerBase, AlertText {
    type: AlertType;
}

export type AlertFormatter = (trigger: AlertTrigger, isFinal: boolean) => AlertText;

const SETTING_BY_TYPE = {
    sandhyaBefore: 'remindBefore',
    sandhyaAt: 'remindAt',
    festivalEve: 'festivalEve',
    festivalBrahma: 'festivalBrahma',
} as const;

function listSandhyaTriggers(day: ScheduleDay, settings: Settings): AlertTrigger[] {
    const { date } = day;
    const windows = day.isPolarNight ? [] : listSandhyaWindows(day);
    return windows
        .filter((window) => settings.sandhyas[window.sandhya])
        .flatMap((window): AlertTrigger[] => [
            { id: `${date}-${window.sandhya}-before`, type: 'sandhyaBefore', fireAt: window.start, date, window },
            { id: `${date}-${window.sandhya}-at`, type: 'sandhyaAt', fireAt: window.instant, date, window },
        ]);
}

function listFestivalTriggers(day: ScheduleDay, timeZone: string): AlertTrigger[] {
    const { date, calendar } = day;
    const brahmaMuhurta = getBrahmaMuhurta(day);
    if (!calendar || !brahmaMuhurta) {
        return [];
    }
    const triggers: AlertTrigger[] = [];
    const hasEvents = listEvents(calendar).length > 0;
    if (hasEvents) {
        const fireAt = getClockNoon(getEpochDay(date) - 1, timeZone);
        triggers.push({ id: `${date}-festival-eve`, type: 'festivalEve', fireAt, date, calendar });
    }
    if (hasEvents || calendar.parana) {
        const fireAt = brahmaMuhurta.start;
        triggers.push({ id: `${date}-festival-brahma`, type: 'festivalBrahma', fireAt, date, calendar });
    }
    return triggers;
}

/** After a move east, 12:00 can be over before the queued eve alert has fired. That alert then fires shortly. */
function postponeMissedEve(
    trigger: AlertTrigger,
    pending: PlannedAlert[],
    today: LocalDate,
    now: Instant,
): AlertTrigger {
    const isOverdue = trigger.type === 'festivalEve' && trigger.fireAt <= now && trigger.date > today;
    const queuedAlert = isOverdue && pending.find(({ id }) => id === trigger.id);
    return queuedAlert
        ? { ...trigger, fireAt: Math.min(queuedAlert.fireAt, truncateToSecond(now) + MINUTE_MS) }
        : trigger;
}

/** Plans the next alerts after `now`, in firing order. `pending` is the queue that the plan will replace. */
export function planAlerts(
    schedule: CurrentSchedule,
    settings: Settings,
    formatAlert: AlertFormatter,
    now: Instant,
    pending: PlannedAlert[] = [],
): PlannedAlert[] {
    const { timeZone } = schedule.observer;
    const triggers = [schedule.yesterday, ...schedule.days]
        .flatMap((day) => [...listFestivalTriggers(day, timeZone), ...listSandhyaTriggers(day, settings)])
        .map((trigger) => postponeMissedEve(trigger, pending, schedule.today, now))
        .filter((trigger) => trigger.fireAt > now && settings[SETTING_BY_TYPE[trigger.type]])
        .sort((first, second) => first.fireAt - second.fireAt)
        .slice(0, MAX_QUEUED_ALERTS);
    return triggers.map((trigger, index) => {
        const { id, fireAt, type, date } = trigger;
        const isFinal = index >= triggers.length - FINAL_ALERT_COUNT;
        return { id, fireAt, type, date, ...formatAlert(trigger, isFinal) };
    });
}
