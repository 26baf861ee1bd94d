import { RADIANS_PER_DEGREE } from '../math';
import { SUN_LONGITUDE_TERMS } from './sunTerms';

const FK5_CORRECTION_ARCSECONDS = -0.09033;
const ABERRATION_AT_ONE_AU_ARCSECONDS = -20.4898;

/** Computes the Sun's geocentric longitude in unwrapped degrees, with aberration and without nutation (ch. 25). */
export function computeSunLongitude(centuries: number): number {
    const millennia = centuries / 10;
    const periodicSum = SUN_LONGITUDE_TERMS.reduce(
        (sum, term) =>
            sum + term.amplitude * millennia ** term.power * Math.cos(term.phase + term.frequency * millennia),
        0,
    );
    const secularSum = 175347045.673 + 628331966747.491 * millennia + 52918.87 * millennia ** 2;
    const earthLongitude = ((secularSum + periodicSum) * 1e-8) / RADIANS_PER_DEGREE;
    const meanAnomaly = (357.52911 + 35999.05029 * centuries) * RADIANS_PER_DEGREE;
    const distanceAu = 1.00014 - 0.01671 * Math.cos(meanAnomaly);
    return earthLongitude + 180 + (FK5_CORRECTION_ARCSECONDS + ABERRATION_AT_ONE_AU_ARCSECONDS / distanceAu) / 3600;
}
