import type { Instant } from '@/types/model';
import { memoizeByIndex } from '../memoize';
import { DAY_MS } from '../time/instant';

export type TimeFunction = (instant: Instant) => number;

/** Fits Everett's fifth-degree formula to the six samples around `epochDay`. The result takes a day fraction. */
function fitPolynomial(getSample: (epochDay: number) => number, epochDay: number): (fraction: number) => number {
    const before2 = getSample(epochDay - 2);
    const before1 = getSample(epochDay - 1);
    const start = getSample(epochDay);
    const end = getSample(epochDay + 1);
    const after1 = getSample(epochDay + 2);
    const after2 = getSample(epochDay + 3);
    // Second and fourth central differences, divided by 3! and 5!.
    const startSecond = (before1 - 2 * start + end) / 6;
    const endSecond = (start - 2 * end + after1) / 6;
    const startFourth = (before2 - 4 * before1 + 6 * start - 4 * end + after1) / 120;
    const endFourth = (before1 - 4 * start + 6 * end - 4 * after1 + after2) / 120;
    return (p) => {
        const q = 1 - p;
        return (
            q * (start + (q * q - 1) * (startSecond + (q * q - 4) * startFourth)) +
            p * (end + (p * p - 1) * (endSecond + (p * p - 4) * endFourth))
        );
    };
}

/** Interpolates a smooth quantity between its samples at 00:00 UTC. */
export function createInterpolator(getSample: (epochDay: number) => number): TimeFunction {
    const getPolynomial = memoizeByIndex((epochDay) => fitPolynomial(getSample, epochDay));
    return (instant) => {
        const days = instant / DAY_MS;
        const epochDay = Math.floor(days);
        return getPolynomial(epochDay)(days - epochDay);
    };
}
