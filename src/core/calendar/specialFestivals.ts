import { computeMoonAltitude } from '../astronomy/moon';
import { formatEpochDay, getDateParts } from '../time/localDate';
import { findSecondDayOfTithi, type CalendarContext, type SunriseDay } from './context';
import { findEkadashiFast } from './ekadashi';
import { EXTRA_MONTH, type Month } from './month';
import { getNakshatra, ROHINI } from './nakshatra';
import { getPaksha } from './tithi';

const MONDAY = 1;
const WEDNESDAY = 3;

/** Geocentric altitude in degrees at which the Moon's centre is on the observer's horizon. */
const MOONRISE_ALTITUDE = 0.9;

const CHATURMASYA_MONTHS: readonly Month[] = ['shridhara', 'hrishikesha', 'padmanabha', 'damodara'];

/** Returns the epoch day of a festival whose tithi `tithiIndex` began before the sunrise of `firstDay`. */
type DayResolver = (context: CalendarContext, firstDay: SunriseDay, tithiIndex: number) => number;

const resolveJanmashtami: DayResolver = (context, firstDay, tithiIndex) => {
    const secondDay = findSecondDayOfTithi(context, firstDay);
    const hasRohini = (day: SunriseDay) => getNakshatra(context.ephemeris, day.sunrise) === ROHINI;
    if (secondDay?.tithiIndex !== tithiIndex || hasRohini(firstDay)) {
        return firstDay.epochDay;
    }
    const { weekdayIndex } = getDateParts(formatEpochDay(secondDay.epochDay));
    const prefersSecondDay = hasRohini(secondDay) || weekdayIndex === MONDAY || weekdayIndex === WEDNESDAY;
    return prefersSecondDay ? secondDay.epochDay : firstDay.epochDay;
};

const resolveRamaNavami: DayResolver = (context, { epochDay }) =>
    findEkadashiFast(context, epochDay + 1) ? epochDay - 1 : epochDay;

const resolveGovardhanaPuja: DayResolver = (context, firstDay, tithiIndex) => {
    const secondDay = findSecondDayOfTithi(context, firstDay);
    const prefersSecondDay =
        secondDay?.tithiIndex === tithiIndex &&
        computeMoonAltitude(firstDay.sunrise, context.observer) > MOONRISE_ALTITUDE;
    return prefersSecondDay ? secondDay.epochDay : firstDay.epochDay;
};

/** Festivals with a `tithi` rule that can move by one day, by festival id. */
export const DAY_RESOLVERS: Record<string, DayResolver> = {
    janmashtami: resolveJanmashtami,
    'rama-navami': resolveRamaNavami,
    'govardhana-puja': resolveGovardhanaPuja,
};

/** Festivals with the rule `special`, by festival id. Each predicate tells whether the festival falls on `day`. */
export const SPECIAL_PREDICATES: Record<string, (context: CalendarContext, day: SunriseDay) => boolean> = {
    'chaturmasya-resumes': (context, day) =>
        CHATURMASYA_MONTHS.includes(day.month) && context.getDay(day.epochDay - 1)?.month === EXTRA_MONTH,
    'bhishma-panchaka-begins': (context, day) =>
        day.month === 'damodara' &&
        getPaksha(day.tithi) === 'gaura' &&
        findEkadashiFast(context, day.epochDay) !== null,
    'bhishma-panchaka-ends': (context, day) =>
        day.month === 'damodara' && context.getDay(day.epochDay + 1)?.month === 'keshava',
};
