import { MINUTE_MS } from '../time/instant';
import { findSecondDayOfTithi, type CalendarContext, type SunriseDay } from './context';
import { getNakshatra, PUNARVASU, PUSHYA, ROHINI, SHRAVANA } from './nakshatra';
import { DVADASHI, EKADASHI, getPakshaTithi, getTithiIndex, PURNIMA } from './tithi';

// Row numbers refer to the ekadashi table in docs/calendar.md. Day B is a fortnight's first day whose tithi is
// Dvadashi or later, and day A is the day before it.

const ARUNODAYA_MS = 96 * MINUTE_MS;

export type NakshatraMahadvadashi = 'jaya' | 'vijaya' | 'jayanti' | 'papanashini';
export type Mahadvadashi = NakshatraMahadvadashi | 'trisprisha' | 'unmilani' | 'vyanjuli' | 'pakshavardhini';

/** The condition that selected the fast day. `dashamiAtArunodaya` and `ekadashiSkipped` are row 6; `pure` is row 7. */
export type FastReason = Mahadvadashi | 'dashamiAtArunodaya' | 'ekadashiSkipped' | 'pure';

export interface FastDecision {
    day: SunriseDay;
    reason: FastReason;
}

const MAHADVADASHI_BY_NAKSHATRA: Record<number, NakshatraMahadvadashi> = {
    [PUNARVASU]: 'jaya',
    [SHRAVANA]: 'vijaya',
    [ROHINI]: 'jayanti',
    [PUSHYA]: 'papanashini',
};

export function isMahadvadashi(reason: FastReason): reason is Mahadvadashi {
    return reason !== 'dashamiAtArunodaya' && reason !== 'ekadashiSkipped' && reason !== 'pure';
}

/** True when Ekadashi runs both at arunodaya and at sunrise. */
function isPureEkadashi(context: CalendarContext, day: SunriseDay | null): boolean {
    return (
        day !== null &&
        getPakshaTithi(day.tithi) === EKADASHI &&
        getTithiIndex(context.ephemeris, day.sunrise - ARUNODAYA_MS) === day.tithiIndex
    );
}

/** Row 3. */
function findNakshatraMahadvadashi(context: CalendarContext, dayB: SunriseDay): NakshatraMahadvadashi | undefined {
    const { ephemeris } = context;
    const nextDay = context.getDay(dayB.epochDay + 1);
    const isBrightDvadashiAtSunset =
        dayB.tithi === DVADASHI && dayB.sunset !== null && getTithiIndex(ephemeris, dayB.sunset) === dayB.tithiIndex;
    if (!isBrightDvadashiAtSunset || !nextDay) {
        return undefined;
    }
    const nakshatra = getNakshatra(ephemeris, dayB.sunrise);
    return nakshatra === getNakshatra(ephemeris, nextDay.sunrise) ? MAHADVADASHI_BY_NAKSHATRA[nakshatra] : undefined;
}

/** Row 5: true when two sunrises fall in the Purnima or Amavasya that follows the Dvadashi of `dayB`. */
function isFortnightEndDoubled(context: CalendarContext, dayB: SunriseDay): boolean {
    const lastTithiIndex = dayB.tithiIndex + PURNIMA - DVADASHI;
    let day: SunriseDay | null = dayB;
    while (day && day.tithiIndex < lastTithiIndex) {
        day = context.getDay(day.epochDay + 1);
    }
    return day?.tithiIndex === lastTithiIndex && findSecondDayOfTithi(context, day) !== null;
}

/** Rows 1 to 5. A row that needs a missing sunrise or sunset does not match. */
function decideMahadvadashi(context: CalendarContext, dayA: SunriseDay, dayB: SunriseDay): FastDecision | null {
    if (getPakshaTithi(dayB.tithi) > DVADASHI) {
        return { day: dayA, reason: 'trisprisha' };
    }
    if (isPureEkadashi(context, dayA) && isPureEkadashi(context, context.getDay(dayA.epochDay - 1))) {
        return { day: dayA, reason: 'unmilani' };
    }
    const nakshatraMahadvadashi = findNakshatraMahadvadashi(context, dayB);
    if (nakshatraMahadvadashi) {
        return { day: dayB, reason: nakshatraMahadvadashi };
    }
    if (isPureEkadashi(context, dayA) && findSecondDayOfTithi(context, dayB)) {
        return { day: dayB, reason: 'vyanjuli' };
    }
    if (isFortnightEndDoubled(context, dayB)) {
        return { day: dayB, reason: 'pakshavardhini' };
    }
    return null;
}

/** Rows 6 and 7, which are also the whole of the simple rules. */
function decideOrdinaryFast(context: CalendarContext, dayA: SunriseDay, dayB: SunriseDay): FastDecision {
    if (isPureEkadashi(context, dayA)) {
        return { day: dayA, reason: 'pure' };
    }
    return { day: dayB, reason: getPakshaTithi(dayA.tithi) === EKADASHI ? 'dashamiAtArunodaya' : 'ekadashiSkipped' };
}

/** Applies the table if `epochDayB` is day B of its fortnight and days A and B both have a sunrise. */
function decideFast(context: CalendarContext, epochDayB: number): FastDecision | null {
    const dayA = context.getDay(epochDayB - 1);
    const dayB = context.getDay(epochDayB);
    if (!dayA || !dayB || getPakshaTithi(dayA.tithi) >= DVADASHI || getPakshaTithi(dayB.tithi) < DVADASHI) {
        return null;
    }
    const mahadvadashi = context.fastingRules === 'full' ? decideMahadvadashi(context, dayA, dayB) : null;
    return mahadvadashi ?? decideOrdinaryFast(context, dayA, dayB);
}

/** Returns the decision that puts the ekadashi fast on `epochDay`, or null if the fast is not on that date. */
export function findEkadashiFast(context: CalendarContext, epochDay: number): FastDecision | null {
    const decision = decideFast(context, epochDay) ?? decideFast(context, epochDay + 1);
    return decision?.day.epochDay === epochDay ? decision : null;
}

/** True when the fast could fall on `day`, but the other of days A and B has no sunrise. */
export function isFastUndecidable(context: CalendarContext, day: SunriseDay): boolean {
    const pakshaTithi = getPakshaTithi(day.tithi);
    return (
        (pakshaTithi === EKADASHI && !context.getDay(day.epochDay + 1)) ||
        (pakshaTithi === DVADASHI && !context.getDay(day.epochDay - 1))
    );
}
