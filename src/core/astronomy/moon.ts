import type { Coordinates, Instant } from '@/types/model';
import { RADIANS_PER_DEGREE } from '../math';
import { computeAltitudeSine, computeEarthOrientation, convertToEquatorial } from './earthOrientation';
import { MOON_LATITUDE_TERMS, MOON_LONGITUDE_TERMS, type LunarArguments, type LunarTerm } from './moonTerms';
import { getDynamicalCenturies } from './timeScales';

/** Computes the fundamental arguments in radians (formulas 47.2 to 47.5). */
function computeLunarArguments(centuries: number): LunarArguments {
    return {
        elongation: (297.8501921 + (445267.1114034 - 0.0018819 * centuries) * centuries) * RADIANS_PER_DEGREE,
        sunAnomaly: (357.5291092 + (35999.0502909 - 0.0001536 * centuries) * centuries) * RADIANS_PER_DEGREE,
        moonAnomaly: (134.9633964 + (477198.8675055 + 0.0087414 * centuries) * centuries) * RADIANS_PER_DEGREE,
        nodeDistance: (93.272095 + (483202.0175233 - 0.0036539 * centuries) * centuries) * RADIANS_PER_DEGREE,
    };
}

/** Sums `terms` in units of 1e-6 degrees. Terms with the Sun's anomaly are scaled by formula 47.6. */
function sumLunarTerms(terms: LunarTerm[], lunarArguments: LunarArguments, centuries: number): number {
    const { elongation, sunAnomaly, moonAnomaly, nodeDistance } = lunarArguments;
    const eccentricityFactor = 1 - 0.002516 * centuries;
    return terms.reduce((sum, term) => {
        const angle =
            term.elongation * elongation +
            term.sunAnomaly * sunAnomaly +
            term.moonAnomaly * moonAnomaly +
            term.nodeDistance * nodeDistance;
        const scale = term.sunAnomaly === 0 ? 1 : eccentricityFactor ** Math.abs(term.sunAnomaly);
        return sum + term.amplitude * scale * Math.sin(angle);
    }, 0);
}

/** Computes the Moon's geocentric longitude in unwrapped degrees, without nutation (ch. 47). */
export function computeMoonLongitude(centuries: number): number {
    const lunarArguments = computeLunarArguments(centuries);
    const meanLongitude = 218.3164477 + (481267.88123421 - 0.0015786 * centuries) * centuries;
    const venusTerm = 3958 * Math.sin((119.75 + 131.849 * centuries) * RADIANS_PER_DEGREE);
    const flatteningTerm = 1962 * Math.sin(meanLongitude * RADIANS_PER_DEGREE - lunarArguments.nodeDistance);
    const jupiterTerm = 318 * Math.sin((53.09 + 479264.29 * centuries) * RADIANS_PER_DEGREE);
    const periodicSum = sumLunarTerms(MOON_LONGITUDE_TERMS, lunarArguments, centuries);
    return meanLongitude + (periodicSum + venusTerm + flatteningTerm + jupiterTerm) * 1e-6;
}

/** Computes the geocentric altitude of the Moon's centre in degrees, without refraction. */
export function computeMoonAltitude(instant: Instant, observer: Coordinates): number {
    const centuries = getDynamicalCenturies(instant);
    const orientation = computeEarthOrientation(centuries);
    const longitude = computeMoonLongitude(centuries) + orientation.nutationInLongitude;
    const latitude = sumLunarTerms(MOON_LATITUDE_TERMS, computeLunarArguments(centuries), centuries) * 1e-6;
    const { declination, greenwichHourAngle } = convertToEquatorial(longitude, latitude, instant, orientation);
    const altitudeSine = computeAltitudeSine(observer.latitude, declination, greenwichHourAngle + observer.longitude);
    return Math.asin(altitudeSine) / RADIANS_PER_DEGREE;
}
