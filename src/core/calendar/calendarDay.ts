import { FAST_TYPES, type FastType, type Festival, type Instant } from '@/types/model';
import { wrapValue } from '../math';
import type { CalendarContext, SunriseDay } from './context';
import { findEkadashiFast, isFastUndecidable, type FastDecision, type FastReason } from './ekadashi';
import { getEkadashiFestival } from './festivalCatalog';
import type { MonthAndYear } from './month';
import { getNakshatra } from './nakshatra';
import { findParana, type Parana } from './parana';
import { findSankranti, type Sign } from './sankranti';
import { EKADASHI, findTithiEnd, getPaksha, TITHIS_PER_PAKSHA } from './tithi';

export interface EkadashiFast {
    festival: Festival;
    reason: FastReason;
    /** True when the tithi of the fast day also ran at the previous sunrise. */
    isSecondDayOfTithi: boolean;
    /** The window on the next day; null if that day lacks a sunrise or a sunset. */
    parana: Parana | null;
    /** The next day's festivals whose fast is kept together with this one. */
    alsoKeptFor: Festival[];
}

/** The rule that gives no result on a date, because a sunrise or sunset that it needs does not occur. */
export type UndecidedRule = 'ekadashi' | 'parana' | 'festivals';

/** The Gaurabda calendar of one date. Tithi, nakshatra and elongation are those at sunrise. */
export interface CalendarDay extends MonthAndYear {
    tithi: number;
    tithiEnd: Instant;
    nakshatra: number;
    /** Degrees from 0 (new moon) through 180 (full moon) to 360. */
    moonElongation: number;
    sankranti: Sign | null;
    ekadashi: EkadashiFast | null;
    /** The window on this date for breaking the previous day's fast. */
    parana: Parana | null;
    /** Events other than the ekadashi. */
    festivals: Festival[];
    fastType: FastType;
    /** The members of `festivals` whose fast was kept with the previous day's ekadashi. */
    fastKeptDayBefore: Festival[];
    undecidedRule: UndecidedRule | null;
}

export function hasFast(festival: Festival): boolean {
    return festival.defaultFast !== 'none';
}

/** Lists the ekadashi, if any, and then the other festivals of `calendar`. */
export function listEvents({ ekadashi, festivals }: CalendarDay): Festival[] {
    return ekadashi ? [ekadashi.festival, ...festivals] : festivals;
}

function getLongestFast(festivals: Festival[]): FastType {
    return FAST_TYPES[Math.max(0, ...festivals.map((festival) => FAST_TYPES.indexOf(festival.defaultFast)))]!;
}

function buildEkadashiFast(context: CalendarContext, fast: FastDecision, nextDayFestivals: Festival[]): EkadashiFast {
    const { epochDay, month, tithi, tithiIndex } = fast.day;
    return {
        festival: getEkadashiFestival(month, getPaksha(tithi) === 'gaura' ? EKADASHI : EKADASHI + TITHIS_PER_PAKSHA),
        reason: fast.reason,
        isSecondDayOfTithi: context.getDay(epochDay - 1)?.tithiIndex === tithiIndex,
        parana: findParana(context, fast),
        alsoKeptFor: nextDayFestivals.filter(hasFast),
    };
}

function findUndecidedRule(context: CalendarContext, day: SunriseDay): UndecidedRule | null {
    if (isFastUndecidable(context, day)) {
        return 'ekadashi';
    }
    return context.getDay(day.epochDay - 1) && context.getDay(day.epochDay + 1) ? null : 'festivals';
}

/** Builds the calendar of `day`. `festivalsByDay` must be complete for that day and the next. */
export function buildCalendarDay(
    context: CalendarContext,
    day: SunriseDay,
    festivalsByDay: Map<number, Festival[]>,
): CalendarDay {
    const { ephemeris } = context;
    const festivals = festivalsByDay.get(day.epochDay) ?? [];
    const fast = findEkadashiFast(context, day.epochDay);
    const previousFast = findEkadashiFast(context, day.epochDay - 1);
    const parana = previousFast && findParana(context, previousFast);
    const festivalFastType = previousFast ? 'none' : getLongestFast(festivals);
    return {
        month: day.month,
        year: day.year,
        tithi: day.tithi,
        tithiEnd: findTithiEnd(ephemeris, day.sunrise),
        nakshatra: getNakshatra(ephemeris, day.sunrise),
        moonElongation: wrapValue(ephemeris.getElongation(day.sunrise), 360),
        sankranti: findSankranti(context, day.epochDay),
        ekadashi: fast && buildEkadashiFast(context, fast, festivalsByDay.get(day.epochDay + 1) ?? []),
        parana,
        festivals,
        fastType: fast ? 'full' : festivalFastType,
        fastKeptDayBefore: previousFast ? festivals.filter(hasFast) : [],
        undecidedRule: previousFast && !parana ? 'parana' : findUndecidedRule(context, day),
    };
}
