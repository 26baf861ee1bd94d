export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Wraps `value` into [0, period), also when it is negative. */
export function wrapValue(value: number, period: number): number {
    return ((value % period) + period) % period;
}
