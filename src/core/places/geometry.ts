import type { Coordinates } from '@/types/model';
import { RADIANS_PER_DEGREE, wrapValue } from '../math';

const EARTH_RADIUS_KM = 6371;

/** Computes the great-circle distance by the haversine formula. */
export function computeDistanceKm(from: Coordinates, to: Coordinates): number {
    const computeHaversine = (degrees: number) => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
    const latitudeScale = Math.cos(from.latitude * RADIANS_PER_DEGREE) * Math.cos(to.latitude * RADIANS_PER_DEGREE);
    const haversine =
        computeHaversine(to.latitude - from.latitude) + latitudeScale * computeHaversine(to.longitude - from.longitude);
    return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Moves `origin` on a locally flat Earth, which holds for tens of kilometres. `bearing` is in degrees from north. */
export function moveCoordinates(origin: Coordinates, distanceKm: number, bearing: number): Coordinates {
    const arcDegrees = distanceKm / EARTH_RADIUS_KM / RADIANS_PER_DEGREE;
    const northDegrees = arcDegrees * Math.cos(bearing * RADIANS_PER_DEGREE);
    const eastDegrees =
        (arcDegrees * Math.sin(bearing * RADIANS_PER_DEGREE)) / Math.cos(origin.latitude * RADIANS_PER_DEGREE);
    return {
        latitude: Math.min(90, Math.max(-90, origin.latitude + northDegrees)),
        longitude: wrapValue(origin.longitude + eastDegrees + 180, 360) - 180,
    };
}
