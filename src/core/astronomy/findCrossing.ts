import type { Instant } from '@/types/model';
import { truncateToSecond } from '../time/instant';
import type { TimeFunction } from './interpolation';

const VALUE_TOLERANCE = 1e-7;
const MAX_ITERATIONS = 60;

/**
 * Finds the instant, to the second, at which `getValue` equals `target` (Pegasus variant of regula falsi).
 * The values at `start` and `end` must lie on opposite sides of `target`.
 */
export function findCrossing(getValue: TimeFunction, target: number, start: Instant, end: Instant): Instant {
    let bound = start;
    let boundError = getValue(start) - target;
    let estimate = end;
    let error = getValue(end) - target;
    for (let iteration = 0; iteration < MAX_ITERATIONS && Math.abs(error) > VALUE_TOLERANCE; iteration++) {
        const nextEstimate = estimate - (error * (estimate - bound)) / (error - boundError);
        const nextError = getValue(nextEstimate) - target;
        if (nextError * error < 0) {
            bound = estimate;
            boundError = error;
        } else {
            boundError *= error / (error + nextError);
        }
        estimate = nextEstimate;
        error = nextError;
    }
    return truncateToSecond(estimate);
}
