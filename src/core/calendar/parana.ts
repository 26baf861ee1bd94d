import type { Instant } from '@/types/model';
import { MINUTE_MS, truncateToSecond } from '../time/instant';
import type { CalendarContext } from './context';
import type { FastDecision, FastReason, NakshatraMahadvadashi } from './ekadashi';
import { findNakshatraEnd } from './nakshatra';
import { DVADASHI, findTithiEnd, findTithiStart, getPakshaTithi } from './tithi';

type StartReason = 'sunrise' | 'quarter-of-tithi' | 'end-of-nakshatra';
type EndReason = 'third-of-daylight' | 'end-of-tithi' | 'end-of-nakshatra';

interface Bound<Reason = StartReason | EndReason> {
    instant: Instant;
    reason: Reason;
}

/** The window for breaking the ekadashi fast. */
export interface Parana {
    start: Bound<StartReason>;
    /** Null when the window has no closing time. */
    end: Bound<EndReason> | null;
}

/** The instants S, T, E, Q and N of the parana table in docs/calendar.md. */
interface ParanaCandidates {
    sunrise: Bound<'sunrise'>;
    thirdOfDaylight: Bound<'third-of-daylight'>;
    tithiEnd: Bound<'end-of-tithi'>;
    tithiQuarter: Bound<'quarter-of-tithi'>;
    nakshatraEnd: Bound<'end-of-nakshatra'>;
    isDvadashiAtSunrise: boolean;
}

function createBound<Reason extends string>(instant: Instant, reason: Reason): Bound<Reason> {
    return { instant: truncateToSecond(instant), reason };
}

function isBefore(first: Bound, second: Bound): boolean {
    return first.instant < second.instant;
}

function pickEarlierBound(first: Bound<EndReason>, second: Bound<EndReason>): Bound<EndReason> {
    return isBefore(first, second) ? first : second;
}

function pickLaterBound(first: Bound<StartReason>, second: Bound<StartReason>): Bound<StartReason> {
    return isBefore(first, second) ? second : first;
}

function selectNakshatraParana(reason: NakshatraMahadvadashi, candidates: ParanaCandidates): Parana {
    const { sunrise, thirdOfDaylight, tithiEnd, nakshatraEnd, isDvadashiAtSunrise } = candidates;
    const endsInFirstThird = isBefore(nakshatraEnd, thirdOfDaylight);
    if (isDvadashiAtSunrise) {
        const usualEnd = pickEarlierBound(tithiEnd, thirdOfDaylight);
        return isBefore(nakshatraEnd, tithiEnd)
            ? { start: nakshatraEnd, end: endsInFirstThird ? usualEnd : tithiEnd }
            : { start: sunrise, end: usualEnd };
    }
    return reason === 'vijaya' || reason === 'jayanti'
        ? { start: sunrise, end: pickEarlierBound(nakshatraEnd, thirdOfDaylight) }
        : { start: nakshatraEnd, end: endsInFirstThird ? thirdOfDaylight : null };
}

/** Applies the parana table of the full rules. */
export function selectParana(reason: FastReason, candidates: ParanaCandidates): Parana {
    const { sunrise, thirdOfDaylight, tithiEnd, tithiQuarter } = candidates;
    switch (reason) {
        case 'pure':
            return isBefore(tithiQuarter, thirdOfDaylight)
                ? { start: pickLaterBound(sunrise, tithiQuarter), end: pickEarlierBound(tithiEnd, thirdOfDaylight) }
                : { start: tithiQuarter, end: null };
        case 'unmilani':
        case 'vyanjuli':
        case 'pakshavardhini':
        case 'dashamiAtArunodaya':
        case 'ekadashiSkipped':
            return { start: sunrise, end: pickEarlierBound(tithiEnd, thirdOfDaylight) };
        case 'trisprisha':
            return { start: sunrise, end: thirdOfDaylight };
        default:
            return selectNakshatraParana(reason, candidates);
    }
}

/** Finds the parana on the day after `fast`. Returns null if that day lacks a sunrise or a sunset. */
export function findParana(context: CalendarContext, fast: FastDecision): Parana | null {
    const day = context.getDay(fast.day.epochDay + 1);
    if (!day || day.sunset === null) {
        return null;
    }
    const sunrise = createBound(day.sunrise, 'sunrise');
    const thirdOfDaylight = createBound(day.sunrise + (day.sunset - day.sunrise) / 3, 'third-of-daylight');
    if (context.fastingRules === 'simple') {
        return { start: sunrise, end: thirdOfDaylight };
    }
    const tithiStart = findTithiStart(context.ephemeris, day.sunrise);
    const tithiEnd = findTithiEnd(context.ephemeris, day.sunrise);
    return selectParana(fast.reason, {
        sunrise,
        thirdOfDaylight,
        tithiEnd: createBound(tithiEnd, 'end-of-tithi'),
        tithiQuarter: createBound(tithiStart + (tithiEnd - tithiStart) / 4, 'quarter-of-tithi'),
        nakshatraEnd: createBound(findNakshatraEnd(context.ephemeris, day.sunrise), 'end-of-nakshatra'),
        isDvadashiAtSunrise: getPakshaTithi(day.tithi) === DVADASHI,
    });
}

export interface RoundedParana {
    start: Instant;
    end: Instant | null;
    hasSeconds: boolean;
}

/** Rounds the window inward to whole minutes, or keeps the seconds if rounding would leave it empty. */
export function roundParanaInward({ start, end }: Parana): RoundedParana {
    const roundedStart = Math.ceil(start.instant / MINUTE_MS) * MINUTE_MS;
    if (!end) {
        return { start: roundedStart, end: null, hasSeconds: false };
    }
    const roundedEnd = Math.floor(end.instant / MINUTE_MS) * MINUTE_MS;
    return roundedStart < roundedEnd
        ? { start: roundedStart, end: roundedEnd, hasSeconds: false }
        : { start: start.instant, end: end.instant, hasSeconds: true };
}
