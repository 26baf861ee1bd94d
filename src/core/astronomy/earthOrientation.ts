import type { Instant } from '@/types/model';
import { RADIANS_PER_DEGREE } from '../math';
import { getUniversalCenturies } from './timeScales';

export interface EarthOrientation {
    /** Degrees. */
    nutationInLongitude: number;
    /** True obliquity of the ecliptic, in radians. */
    obliquity: number;
}

/** Both angles are in degrees. */
export interface EquatorialPosition {
    greenwichHourAngle: number;
    declination: number;
}

/** Computes nutation to 0.5″ and obliquity to 0.1″ (ch. 22). */
export function computeEarthOrientation(centuries: number): EarthOrientation {
    const node = (125.04452 - 1934.136261 * centuries) * RADIANS_PER_DEGREE;
    const sun = (280.4665 + 36000.7698 * centuries) * RADIANS_PER_DEGREE;
    const moon = (218.3165 + 481267.8813 * centuries) * RADIANS_PER_DEGREE;
    const longitudeArcseconds =
        -17.2 * Math.sin(node) - 1.32 * Math.sin(2 * sun) - 0.23 * Math.sin(2 * moon) + 0.21 * Math.sin(2 * node);
    const obliquityArcseconds =
        9.2 * Math.cos(node) + 0.57 * Math.cos(2 * sun) + 0.1 * Math.cos(2 * moon) - 0.09 * Math.cos(2 * node);
    return {
        nutationInLongitude: longitudeArcseconds / 3600,
        obliquity: ((84381.448 - 46.815 * centuries + obliquityArcseconds) / 3600) * RADIANS_PER_DEGREE,
    };
}

/** Computes apparent sidereal time at Greenwich in unwrapped degrees (formula 12.4). */
function computeSiderealTime(instant: Instant, orientation: EarthOrientation): number {
    const centuries = getUniversalCenturies(instant);
    const meanTime = 280.46061837 + 360.98564736629 * 36525 * centuries + 0.000387933 * centuries ** 2;
    return meanTime + orientation.nutationInLongitude * Math.cos(orientation.obliquity);
}

/**
 * Converts apparent ecliptic coordinates in degrees (formulas 13.3 and 13.4).
 * An unwrapped `longitude` gives an unwrapped hour angle.
 */
export function convertToEquatorial(
    longitude: number,
    latitude: number,
    instant: Instant,
    orientation: EarthOrientation,
): EquatorialPosition {
    const lambda = longitude * RADIANS_PER_DEGREE;
    const beta = latitude * RADIANS_PER_DEGREE;
    const sinObliquity = Math.sin(orientation.obliquity);
    const cosObliquity = Math.cos(orientation.obliquity);
    const rightAscension =
        Math.atan2(Math.sin(lambda) * cosObliquity - Math.tan(beta) * sinObliquity, Math.cos(lambda)) /
        RADIANS_PER_DEGREE;
    const revolutionCount = Math.round((longitude - rightAscension) / 360);
    const sinDeclination = Math.sin(beta) * cosObliquity + Math.cos(beta) * sinObliquity * Math.sin(lambda);
    return {
        greenwichHourAngle: computeSiderealTime(instant, orientation) - rightAscension - 360 * revolutionCount,
        declination: Math.asin(sinDeclination) / RADIANS_PER_DEGREE,
    };
}

/** Computes the sine of the geocentric altitude from angles in degrees (formula 13.6). */
export function computeAltitudeSine(latitude: number, declination: number, localHourAngle: number): number {
    const phi = latitude * RADIANS_PER_DEGREE;
    const delta = declination * RADIANS_PER_DEGREE;
    return (
        Math.sin(phi) * Math.sin(delta) +
        Math.cos(phi) * Math.cos(delta) * Math.cos(localHourAngle * RADIANS_PER_DEGREE)
    );
}
