import type { Instant } from '@/types/model';
import type { Ephemeris } from '../astronomy/ephemeris';
import { findCrossing } from '../astronomy/findCrossing';
import { wrapValue } from '../math';
import { HOUR_MS } from '../time/instant';

export const ROHINI = 4;
export const PUNARVASU = 7;
export const PUSHYA = 8;
export const SHRAVANA = 22;

const NAKSHATRA_COUNT = 27;
const DEGREES_PER_NAKSHATRA = 360 / NAKSHATRA_COUNT;
const MAX_NAKSHATRA_DURATION_MS = 28 * HOUR_MS;

function getNakshatraIndex(ephemeris: Ephemeris, instant: Instant): number {
    return Math.floor(ephemeris.getSiderealMoonLongitude(instant) / DEGREES_PER_NAKSHATRA);
}

/** Returns the nakshatra at `instant`, from 1 (Ashvini) to 27 (Revati). */
export function getNakshatra(ephemeris: Ephemeris, instant: Instant): number {
    return wrapValue(getNakshatraIndex(ephemeris, instant), NAKSHATRA_COUNT) + 1;
}

/** Finds the end of the nakshatra that is running at `instant`. */
export function findNakshatraEnd(ephemeris: Ephemeris, instant: Instant): Instant {
    const longitude = (getNakshatraIndex(ephemeris, instant) + 1) * DEGREES_PER_NAKSHATRA;
    return findCrossing(ephemeris.getSiderealMoonLongitude, longitude, instant, instant + MAX_NAKSHATRA_DURATION_MS);
}
