import type { Instant } from '@/types/model';
import type { Ephemeris } from '../astronomy/ephemeris';
import { wrapValue } from '../math';
import type { CalendarContext } from './context';

export const SIGNS = [
    'mesha',
    'vrishabha',
    'mithuna',
    'karka',
    'simha',
    'kanya',
    'tula',
    'vrishchika',
    'dhanus',
    'makara',
    'kumbha',
    'mina',
] as const;
export type Sign = (typeof SIGNS)[number];

export const DEGREES_PER_SIGN = 30;

/** Numbers the Sun's sidereal signs consecutively; 0 is Mesha of 1999. */
export function getSignIndex(ephemeris: Ephemeris, instant: Instant): number {
    return Math.floor(ephemeris.getSiderealSunLongitude(instant) / DEGREES_PER_SIGN);
}

/** Returns the sign that the Sun entered between the previous solar noon and that of `epochDay`, if any. */
export function findSankranti({ ephemeris, getSunEvents }: CalendarContext, epochDay: number): Sign | null {
    const previousSignIndex = getSignIndex(ephemeris, getSunEvents(epochDay - 1).solarNoon);
    const signIndex = getSignIndex(ephemeris, getSunEvents(epochDay).solarNoon);
    return signIndex === previousSignIndex ? null : SIGNS[wrapValue(signIndex, SIGNS.length)]!;
}
