import type { FastingRules, Instant, Observer } from '@/types/model';
import { createEphemeris, type Ephemeris } from '../astronomy/ephemeris';
import { findSunEvents, type SunEvents } from '../astronomy/sunEvents';
import { memoizeByIndex } from '../memoize';
import { getClockNoon } from '../time/zonedTime';
import { createMonthResolver, type MonthAndYear } from './month';
import { getTithi, getTithiIndex } from './tithi';

/** A local date that has a sunrise, with the tithi and month running at that sunrise. */
export interface SunriseDay extends MonthAndYear {
    epochDay: number;
    sunrise: Instant;
    sunset: Instant | null;
    tithiIndex: number;
    tithi: number;
}

/** The inputs of the calendar rules. Each value is computed on first use, so a rule can read any date. */
export interface CalendarContext {
    observer: Observer;
    fastingRules: FastingRules;
    ephemeris: Ephemeris;
    getMonth(tithiIndex: number): MonthAndYear;
    getSunEvents(epochDay: number): SunEvents;
    /** Returns null for a date without a sunrise. */
    getDay(epochDay: number): SunriseDay | null;
}

export function createCalendarContext(observer: Observer, fastingRules: FastingRules): CalendarContext {
    const ephemeris = createEphemeris();
    const getMonth = createMonthResolver(ephemeris);
    const getSunEvents = memoizeByIndex((epochDay) =>
        findSunEvents(ephemeris, observer, getClockNoon(epochDay, observer.timeZone)),
    );
    const getDay = memoizeByIndex((epochDay): SunriseDay | null => {
        const { sunrise, sunset } = getSunEvents(epochDay);
        if (sunrise === null) {
            return null;
        }
        const tithiIndex = getTithiIndex(ephemeris, sunrise);
        const { month, year } = getMonth(tithiIndex);
        return { epochDay, sunrise, sunset, tithiIndex, tithi: getTithi(tithiIndex), month, year };
    });
    return { observer, fastingRules, ephemeris, getMonth, getSunEvents, getDay };
}

/** Returns the next day if the tithi of `day` also runs at its sunrise, that is, if the tithi is doubled. */
export function findSecondDayOfTithi(context: CalendarContext, day: SunriseDay): SunriseDay | null {
    const nextDay = context.getDay(day.epochDay + 1);
    return nextDay?.tithiIndex === day.tithiIndex ? nextDay : null;
}
