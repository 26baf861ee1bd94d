import type { PlannedAlert } from '@/core/alerts/planAlerts';
import { hasFast, listEvents } from '@/core/calendar/calendarDay';
import { getBrahmaMuhurta } from '@/core/sandhya';
import type { ScheduleDay } from '@/core/schedule';
import { formatIsoInstant } from '@/core/time/instant';
import type { KeyValueStorage } from '@/services/types';
import type { Instant } from '@/types/model';
import type { DaySchedule, Event, ScheduledAlert } from '@/types/records';

export const SCHEDULE_KEY = 'trikala.schedule';
export const ALERTS_KEY = 'trikala.alerts';

/** These records are rebuilt at every opening, so a failed write loses nothing and is not reported. */
async function writeRecords(storage: KeyValueStorage, key: string, records: object): Promise<void> {
    await storage.setItem(key, JSON.stringify(records)).catch(() => undefined);
}

function buildDayRecord(day: ScheduleDay, placeId: string, now: Instant): DaySchedule {
    const brahmaMuhurta = getBrahmaMuhurta(day);
    return {
        placeId,
        date: day.date,
        sunrise: formatIsoInstant(day.sunrise),
        solarNoon: formatIsoInstant(day.solarNoon),
        sunset: formatIsoInstant(day.sunset),
        brahmaStart: formatIsoInstant(brahmaMuhurta?.start),
        brahmaEnd: formatIsoInstant(brahmaMuhurta?.end),
        tithi: day.calendar?.tithi ?? null,
        gaurabdaYear: day.calendar?.year ?? null,
        gaurabdaMonth: day.calendar?.month ?? null,
        computedAt: formatIsoInstant(now),
    };
}

function buildEventRecords({ date, calendar }: ScheduleDay, placeId: string): Event[] {
    if (!calendar) {
        return [];
    }
    return listEvents(calendar).map((festival) => {
        const parana = festival.kind === 'ekadashi' ? calendar.ekadashi?.parana : null;
        return {
            id: `${date}-${festival.id}`,
            date,
            placeId,
            festivalId: festival.id,
            fastType: hasFast(festival) ? calendar.fastType : 'none',
            paranaStart: formatIsoInstant(parana?.start.instant),
            paranaEnd: formatIsoInstant(parana?.end?.instant),
        };
    });
}

export function saveScheduleRecords(
    storage: KeyValueStorage,
    days: ScheduleDay[],
    placeId: string,
    now: Instant,
): Promise<void> {
    return writeRecords(storage, SCHEDULE_KEY, {
        days: days.map((day) => buildDayRecord(day, placeId, now)),
        events: days.flatMap((day) => buildEventRecords(day, placeId)),
    });
}

export function saveAlertRecords(storage: KeyValueStorage, acceptedAlerts: PlannedAlert[]): Promise<void> {
    const alerts = acceptedAlerts.map(({ id, fireAt, type, date }): ScheduledAlert => ({
        id,
        fireAt: formatIsoInstant(fireAt),
        type,
        date,
        systemId: id,
    }));
    return writeRecords(storage, ALERTS_KEY, { queueUntil: alerts[alerts.length - 1]?.fireAt ?? null, alerts });
}
