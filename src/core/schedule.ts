import type { FastingRules, LocalDate, Observer } from '@/types/model';
import type { SunEvents } from './astronomy/sunEvents';
import { buildCalendarDay, type CalendarDay } from './calendar/calendarDay';
import { createCalendarContext } from './calendar/context';
import { groupFestivalsByDay } from './calendar/festivals';
import { addDays, formatEpochDay, getEpochDay } from './time/localDate';

export const SCHEDULE_DAY_COUNT = 30;

export interface ScheduleDay extends SunEvents {
    date: LocalDate;
    /** Null when the date has no sunrise. */
    calendar: CalendarDay | null;
}

export interface ScheduleOptions {
    fastingRules?: FastingRules;
}

/** Computes sun events and the Gaurabda calendar for `dayCount` local dates from `firstDate`. */
export function buildSchedule(
    observer: Observer,
    firstDate: LocalDate,
    dayCount: number,
    { fastingRules = 'full' }: ScheduleOptions = {},
): ScheduleDay[] {
    const context = createCalendarContext(observer, fastingRules);
    const firstEpochDay = getEpochDay(firstDate);
    const festivalsByDay = groupFestivalsByDay(context, firstEpochDay, firstEpochDay + dayCount);
    return Array.from({ length: dayCount }, (_, dayIndex) => {
        const epochDay = firstEpochDay + dayIndex;
        const { sunrise, solarNoon, sunset, isPolarNight } = context.getSunEvents(epochDay);
        const day = context.getDay(epochDay);
        const calendar = day && buildCalendarDay(context, day, festivalsByDay);
        return { date: formatEpochDay(epochDay), sunrise, solarNoon, sunset, isPolarNight, calendar };
    });
}

/** The 30 dates from today, with one more on each side. */
export interface CurrentSchedule {
    observer: Observer;
    fastingRules: FastingRules;
    today: LocalDate;
    /** Its sunset window can extend into today. */
    yesterday: ScheduleDay;
    days: ScheduleDay[];
    /** Supplies the next-day strip of the last date. */
    dayAfterLast: ScheduleDay;
}

export function buildCurrentSchedule(
    observer: Observer,
    today: LocalDate,
    fastingRules: FastingRules,
): CurrentSchedule {
    const days = buildSchedule(observer, addDays(today, -1), SCHEDULE_DAY_COUNT + 2, { fastingRules });
    return {
        observer,
        fastingRules,
        today,
        yesterday: days[0]!,
        days: days.slice(1, -1),
        dayAfterLast: days[days.length - 1]!,
    };
}
