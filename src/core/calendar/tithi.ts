import type { Instant } from '@/types/model';
import type { Ephemeris } from '../astronomy/ephemeris';
import { findCrossing } from '../astronomy/findCrossing';
import { wrapValue } from '../math';
import { HOUR_MS } from '../time/instant';

// A tithi index numbers tithis consecutively from the new moon of 2000-01-06. A tithi is its number from 1 to 30.

export type Paksha = 'gaura' | 'krishna';

export const TITHIS_PER_LUNATION = 30;
export const TITHIS_PER_PAKSHA = 15;

export const EKADASHI = 11;
export const DVADASHI = 12;
export const PURNIMA = 15;
export const AMAVASYA = 30;

const DEGREES_PER_TITHI = 12;
const MAX_TITHI_DURATION_MS = 28 * HOUR_MS;

export function getTithiIndex(ephemeris: Ephemeris, instant: Instant): number {
    return Math.floor(ephemeris.getElongation(instant) / DEGREES_PER_TITHI);
}

export function getTithi(tithiIndex: number): number {
    return wrapValue(tithiIndex, TITHIS_PER_LUNATION) + 1;
}

export function getPaksha(tithi: number): Paksha {
    return tithi <= PURNIMA ? 'gaura' : 'krishna';
}

/** Returns the number of `tithi` within its paksha, from 1 to 15. */
export function getPakshaTithi(tithi: number): number {
    return ((tithi - 1) % TITHIS_PER_PAKSHA) + 1;
}

/** Finds the start of the tithi that is running at `instant`. */
export function findTithiStart(ephemeris: Ephemeris, instant: Instant): Instant {
    const elongation = getTithiIndex(ephemeris, instant) * DEGREES_PER_TITHI;
    return findCrossing(ephemeris.getElongation, elongation, instant - MAX_TITHI_DURATION_MS, instant);
}

/** Finds the end of the tithi that is running at `instant`. */
export function findTithiEnd(ephemeris: Ephemeris, instant: Instant): Instant {
    const elongation = (getTithiIndex(ephemeris, instant) + 1) * DEGREES_PER_TITHI;
    return findCrossing(ephemeris.getElongation, elongation, instant, instant + MAX_TITHI_DURATION_MS);
}
