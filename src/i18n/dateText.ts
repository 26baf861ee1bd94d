import type { Interval } from '@/core/time/instant';
import { getDateParts } from '@/core/time/localDate';
import { getClockTime, getLocalDate } from '@/core/time/zonedTime';
import type { Instant, LocalDate } from '@/types/model';
import type { Locale } from './locale';
import { TRANSLATIONS } from './translations';

export interface TimeParts {
    hoursAndMinutes: string;
    /** With its leading colon. */
    seconds: string;
    /** " AM" or " PM" with a no-break space; empty on a 24-hour clock. */
    dayPeriod: string;
}

export function padTwoDigits(value: number): string {
    return String(value).padStart(2, '0');
}

export function formatTimeParts({ timeZone, uses24HourClock }: Locale, instant: Instant): TimeParts {
    const { hour, minute, second } = getClockTime(instant, timeZone);
    const hourText = uses24HourClock ? padTwoDigits(hour) : String(hour % 12 || 12);
    const dayPeriod = hour < 12 ? '\u00a0AM' : '\u00a0PM';
    return {
        hoursAndMinutes: `${hourText}:${padTwoDigits(minute)}`,
        seconds: `:${padTwoDigits(second)}`,
        dayPeriod: uses24HourClock ? '' : dayPeriod,
    };
}

/** Formats a clock time. Omitted seconds are truncated, not rounded. */
export function formatTime(locale: Locale, instant: Instant, hasSeconds = false): string {
    const { hoursAndMinutes, seconds, dayPeriod } = formatTimeParts(locale, instant);
    return hoursAndMinutes + (hasSeconds ? seconds : '') + dayPeriod;
}

/** "February" */
export function formatMonth({ language }: Locale, date: LocalDate): string {
    return TRANSLATIONS[language].date.months[getDateParts(date).monthIndex]!;
}

/** "Wed" */
export function formatShortWeekday({ language }: Locale, date: LocalDate): string {
    return TRANSLATIONS[language].date.shortWeekdays[getDateParts(date).weekdayIndex]!;
}

/** "17 February" */
export function formatDayAndMonth({ language }: Locale, date: LocalDate): string {
    const { day, monthIndex } = getDateParts(date);
    return `${day} ${TRANSLATIONS[language].date.monthsAfterDay[monthIndex]}`;
}

/** "17 Feb" */
export function formatDayAndShortMonth({ language }: Locale, date: LocalDate): string {
    const { day, monthIndex } = getDateParts(date);
    return `${day} ${TRANSLATIONS[language].date.shortMonths[monthIndex]}`;
}

/** "Wed 17 Feb" */
export function formatShortDate(locale: Locale, date: LocalDate): string {
    return `${formatShortWeekday(locale, date)} ${formatDayAndShortMonth(locale, date)}`;
}

/** "Wednesday, 17 February" */
export function formatLongDate(locale: Locale, date: LocalDate): string {
    const weekday = TRANSLATIONS[locale.language].date.weekdays[getDateParts(date).weekdayIndex];
    return `${weekday}, ${formatDayAndMonth(locale, date)}`;
}

/** Formats a clock time and appends its own date if that is not `date`: "00:03 (22 Jun)". */
export function formatTimeOnDate(locale: Locale, instant: Instant, date: LocalDate, hasSeconds = false): string {
    const time = formatTime(locale, instant, hasSeconds);
    const actualDate = getLocalDate(instant, locale.timeZone);
    return actualDate === date ? time : `${time} (${formatDayAndShortMonth(locale, actualDate)})`;
}

/** Formats "07:26–08:14". A date other than `date` is appended, once if both ends share it. */
export function formatInterval(locale: Locale, { start, end }: Interval, date: LocalDate): string {
    const isWithinOneDate = getLocalDate(start, locale.timeZone) === getLocalDate(end, locale.timeZone);
    const startText = isWithinOneDate ? formatTime(locale, start) : formatTimeOnDate(locale, start, date);
    return `${startText}–${formatTimeOnDate(locale, end, date)}`;
}

/** "31 min", "2 h" or "2 h 5 min" */
export function formatDuration({ t }: Locale, minuteCount: number): string {
    const hours = Math.floor(minuteCount / 60);
    const minutes = minuteCount % 60;
    if (hours === 0) {
        return t('date.minutes', { minutes });
    }
    return minutes === 0
        ? t('date.hours', { hours })
        : `${t('date.hours', { hours })} ${t('date.minutes', { minutes })}`;
}
