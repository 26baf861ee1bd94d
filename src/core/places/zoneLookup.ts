import lookUpZone from '@photostructure/tz-lookup';
import type { Coordinates, Instant } from '@/types/model';
import { DAY_MS } from '../time/instant';
import { normalizeZone } from '../time/zoneCatalog';
import { getZoneOffset, isZoneSupported } from '../time/zoneOffset';
import { moveCoordinates } from './geometry';

const SAMPLE_RADII_KM = [5, 10, 15, 20, 25, 30];
const SAMPLE_BEARINGS = Array.from({ length: 24 }, (_, index) => index * 15);
const OFFSET_SAMPLE_DAYS = Array.from({ length: 27 }, (_, index) => index * 14);

/** True when the two zones have equal UTC offsets throughout the year after `now`, sampled every 14 days. */
export function haveEqualOffsets(firstZone: string, secondZone: string, now: Instant): boolean {
    return (
        firstZone === secondZone ||
        OFFSET_SAMPLE_DAYS.every((dayCount) => {
            const instant = now + dayCount * DAY_MS;
            return getZoneOffset(instant, firstZone) === getZoneOffset(instant, secondZone);
        })
    );
}

/** Lists the supported zones within 30 km, nearest first. Nautical zones count only where there is no land zone. */
function listNearbyZones(center: Coordinates): string[] {
    const ringPoints = SAMPLE_RADII_KM.flatMap((radiusKm) =>
        SAMPLE_BEARINGS.map((bearing) => moveCoordinates(center, radiusKm, bearing)),
    );
    const zoneIds = [center, ...ringPoints].map((point) => lookUpZone(point.latitude, point.longitude));
    const zones = [...new Set(zoneIds)].map(normalizeZone).filter(isZoneSupported);
    const landZones = zones.filter((zone) => !zone.startsWith('Etc/'));
    return landZones.length > 0 ? landZones : zones;
}

/**
 * Lists one zone for each distinct UTC offset within 30 km, nearest first. The lookup table is coarse near borders,
 * so more than one candidate means that the zone is uncertain.
 */
export function listZoneCandidates(coordinates: Coordinates, now: Instant): string[] {
    const zones = listNearbyZones(coordinates);
    return zones.filter((zone, index) => zones.findIndex((other) => haveEqualOffsets(other, zone, now)) === index);
}

/** Returns the candidate whose clocks agree with the device, else the nearest candidate, else `deviceZone`. */
export function selectZone(candidates: string[], deviceZone: string, now: Instant): string {
    return candidates.find((zone) => haveEqualOffsets(zone, deviceZone, now)) ?? candidates[0] ?? deviceZone;
}

export function resolveZone(coordinates: Coordinates, deviceZone: string, now: Instant): string {
    return selectZone(listZoneCandidates(coordinates, now), deviceZone, now);
}
