import type { Instant } from '@/types/model';
import { memoizeByIndex } from '../memoize';
import { DAY_MS } from '../time/instant';
import { computeEarthOrientation, convertToEquatorial } from './earthOrientation';
import { createInterpolator, type TimeFunction } from './interpolation';
import { computeMoonLongitude } from './moon';
import { computeSunLongitude } from './sun';
import { getDynamicalCenturies, getUniversalCenturies } from './timeScales';

/**
 * Apparent geocentric angles in degrees. All but the declination are unwrapped: they grow past 360°, so that a
 * quotient such as floor(elongation / 12) numbers the tithis consecutively across months and years.
 */
export interface Ephemeris {
    /** The Moon's longitude minus the Sun's. It is 0 at the new moon of 2000-01-06. */
    getElongation: TimeFunction;
    getSiderealSunLongitude: TimeFunction;
    getSiderealMoonLongitude: TimeFunction;
    getSunDeclination: TimeFunction;
    getSunGreenwichHourAngle: TimeFunction;
}

/** Computes the Lahiri ayanamsa in degrees. */
function computeAyanamsa(instant: Instant): number {
    const centuries = getUniversalCenturies(instant);
    return 23.853056 + 1.396888 * centuries - 0.000307 * centuries ** 2;
}

/** Evaluates the full series at `instant`. */
export function computeEphemerisSample(instant: Instant) {
    const centuries = getDynamicalCenturies(instant);
    const orientation = computeEarthOrientation(centuries);
    const sunLongitude = computeSunLongitude(centuries) + orientation.nutationInLongitude;
    const moonLongitude = computeMoonLongitude(centuries) + orientation.nutationInLongitude;
    const ayanamsa = computeAyanamsa(instant);
    return {
        elongation: moonLongitude - sunLongitude,
        siderealSunLongitude: sunLongitude - ayanamsa,
        siderealMoonLongitude: moonLongitude - ayanamsa,
        sun: convertToEquatorial(sunLongitude, 0, instant, orientation),
    };
}

/**
 * Creates an ephemeris that evaluates the series once per UTC day and interpolates in between.
 * The sample grid is fixed, so a result does not depend on which instants were requested before it.
 */
export function createEphemeris(): Ephemeris {
    const getSample = memoizeByIndex((epochDay) => computeEphemerisSample(epochDay * DAY_MS));
    return {
        getElongation: createInterpolator((epochDay) => getSample(epochDay).elongation),
        getSiderealSunLongitude: createInterpolator((epochDay) => getSample(epochDay).siderealSunLongitude),
        getSiderealMoonLongitude: createInterpolator((epochDay) => getSample(epochDay).siderealMoonLongitude),
        getSunDeclination: createInterpolator((epochDay) => getSample(epochDay).sun.declination),
        getSunGreenwichHourAngle: createInterpolator((epochDay) => getSample(epochDay).sun.greenwichHourAngle),
    };
}
