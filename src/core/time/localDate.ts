import type { LocalDate } from '@/types/model';
import { DAY_MS } from './instant';

export interface DateParts {
    day: number;
    /** 0 is January. */
    monthIndex: number;
    /** 0 is Sunday. */
    weekdayIndex: number;
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function getEpochDay(date: LocalDate): number {
    return Date.parse(`${date}T00:00:00Z`) / DAY_MS;
}

export function formatEpochDay(epochDay: number): LocalDate {
    return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
    return formatEpochDay(getEpochDay(date) + dayCount);
}

export function getDateParts(date: LocalDate): DateParts {
    const midnight = new Date(getEpochDay(date) * DAY_MS);
    return { day: midnight.getUTCDate(), monthIndex: midnight.getUTCMonth(), weekdayIndex: midnight.getUTCDay() };
}

export function isLocalDate(text: string): boolean {
    const epochDay = getEpochDay(text);
    return Number.isInteger(epochDay) && formatEpochDay(epochDay) === text;
}
