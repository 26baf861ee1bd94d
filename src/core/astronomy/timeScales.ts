import type { Instant } from '@/types/model';
import { DAY_MS, SECOND_MS } from '../time/instant';

// Chapter and formula numbers in this directory refer to Jean Meeus, Astronomical Algorithms, 2nd edition.

const J2000 = Date.UTC(2000, 0, 1, 12);
const JULIAN_CENTURY_MS = 36525 * DAY_MS;

/** ΔT in seconds at the start of each decade from 1900 to 2030. The last value is a projection. */
const DELTA_T_BY_DECADE = [-2.8, 10.4, 21.2, 24, 24.3, 29.1, 33.2, 40.2, 50.5, 56.9, 63.8, 66.1, 69.4, 69.1];

/** Long-term growth of ΔT from tidal braking, in seconds per century squared. */
const DELTA_T_ACCELERATION = 32;

/** Returns Julian centuries of universal time since J2000. */
export function getUniversalCenturies(instant: Instant): number {
    return (instant - J2000) / JULIAN_CENTURY_MS;
}

/** Returns dynamical time minus universal time in seconds (ch. 10). */
function estimateDeltaT(centuries: number): number {
    const decadesSince1900 = (centuries + 1) * 10;
    const position = Math.min(Math.max(decadesSince1900, 0), DELTA_T_BY_DECADE.length - 1);
    const earlier = DELTA_T_BY_DECADE[Math.floor(position)]!;
    const later = DELTA_T_BY_DECADE[Math.ceil(position)]!;
    const centuriesOutsideTable = (decadesSince1900 - position) / 10;
    return earlier + (later - earlier) * (position % 1) + DELTA_T_ACCELERATION * centuriesOutsideTable ** 2;
}

/** Returns Julian centuries of dynamical time since J2000, the argument T of every series. */
export function getDynamicalCenturies(instant: Instant): number {
    return getUniversalCenturies(instant + estimateDeltaT(getUniversalCenturies(instant)) * SECOND_MS);
}
