import type { Coordinates, Instant, Place } from '@/types/model';
import { getLocalDate } from '../time/zonedTime';
import { computeDistanceKm } from './geometry';
import { haveEqualOffsets, resolveZone } from './zoneLookup';

const TRAVEL_THRESHOLD_KM = 25;

/** The stored name of a `gps` place until the geocoder or the user names it. It is translated for display. */
export const UNNAMED_LOCATION = 'Current location';

export interface PositionReading {
    position: Coordinates;
    deviceZone: string;
    now: Instant;
}

export function isUnnamedLocation(place: Place): boolean {
    return place.mode === 'gps' && place.name === UNNAMED_LOCATION;
}

export function isTravelCheckDue(place: Place, now: Instant): boolean {
    return place.mode === 'gps' && place.lastCheckedDate !== getLocalDate(now, place.timeZone);
}

/**
 * Applies a position reading to the `gps` place. The place moves if the device has travelled more than 25 km, if the
 * detected zone has changed, or if `isUserRequest` is set.
 */
export function applyPositionReading(place: Place, reading: PositionReading, isUserRequest: boolean): Place {
    const { position, deviceZone, now } = reading;
    const detectedTimeZone = resolveZone(position, deviceZone, now);
    const hasTravelled = computeDistanceKm(place, position) > TRAVEL_THRESHOLD_KM;
    const hasZoneChanged = detectedTimeZone !== (place.detectedTimeZone ?? place.timeZone);
    // A zone corrected by the user outlasts travel only while the device's own zone confirms it.
    const keepsZone = !hasZoneChanged && (!hasTravelled || haveEqualOffsets(place.timeZone, deviceZone, now));
    const timeZone = keepsZone ? place.timeZone : detectedTimeZone;
    const { latitude, longitude } = hasTravelled || hasZoneChanged || isUserRequest ? position : place;
    return {
        ...place,
        name: hasTravelled ? UNNAMED_LOCATION : place.name,
        latitude,
        longitude,
        timeZone,
        detectedTimeZone,
        lastCheckedDate: getLocalDate(now, timeZone),
    };
}
