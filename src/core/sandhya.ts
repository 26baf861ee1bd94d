import { SANDHYAS, type Instant, type LocalDate, type Sandhya } from '@/types/model';
import type { ScheduleDay } from './schedule';
import { MINUTE_MS, type Interval } from './time/instant';

/** A sandhya window extends this far to each side of its sun event. */
export const WINDOW_RADIUS_MINUTES = 24;

const SUN_EVENT_BY_SANDHYA = { gayatri: 'sunrise', savitri: 'solarNoon', sarasvati: 'sunset' } as const;

export interface SandhyaWindow extends Interval {
    sandhya: Sandhya;
    /** The date that owns the sun event. `instant` can fall on an adjacent date. */
    date: LocalDate;
    instant: Instant;
}

/** Returns null when the sun event of `sandhya` does not occur on `day`. */
export function getSandhyaWindow(day: ScheduleDay, sandhya: Sandhya): SandhyaWindow | null {
    const instant = day[SUN_EVENT_BY_SANDHYA[sandhya]];
    if (instant === null) {
        return null;
    }
    const radius = WINDOW_RADIUS_MINUTES * MINUTE_MS;
    return { sandhya, date: day.date, instant, start: instant - radius, end: instant + radius };
}

export function listSandhyaWindows(day: ScheduleDay): SandhyaWindow[] {
    return SANDHYAS.flatMap((sandhya) => getSandhyaWindow(day, sandhya) ?? []);
}

export function getBrahmaMuhurta({ sunrise }: ScheduleDay): Interval | null {
    return sunrise === null ? null : { start: sunrise - 96 * MINUTE_MS, end: sunrise - 48 * MINUTE_MS };
}
