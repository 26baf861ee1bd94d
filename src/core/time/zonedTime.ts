import type { Instant, LocalDate } from '@/types/model';
import { DAY_MS, HOUR_MS } from './instant';
import { formatEpochDay } from './localDate';
import { getZoneOffset } from './zoneOffset';

export interface ClockTime {
    hour: number;
    minute: number;
    second: number;
}

export function getLocalDate(instant: Instant, timeZone: string): LocalDate {
    return formatEpochDay(Math.floor((instant + getZoneOffset(instant, timeZone)) / DAY_MS));
}

export function getClockTime(instant: Instant, timeZone: string): ClockTime {
    const wallTime = new Date(instant + getZoneOffset(instant, timeZone));
    return { hour: wallTime.getUTCHours(), minute: wallTime.getUTCMinutes(), second: wallTime.getUTCSeconds() };
}

/** Returns the instant at which clocks in `timeZone` show `wallTime`, a local time encoded as if it were UTC. */
export function convertWallTime(wallTime: number, timeZone: string): Instant {
    const estimate = wallTime - getZoneOffset(wallTime, timeZone);
    return wallTime - getZoneOffset(estimate, timeZone);
}

/** Returns the instant at which clocks in `timeZone` show 12:00 on `epochDay`. */
export function getClockNoon(epochDay: number, timeZone: string): Instant {
    return convertWallTime(epochDay * DAY_MS + 12 * HOUR_MS, timeZone);
}
