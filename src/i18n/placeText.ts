import { isUnnamedLocation } from '@/core/places/travel';
import { MINUTE_MS } from '@/core/time/instant';
import { findZone } from '@/core/time/zoneCatalog';
import { getZoneOffset } from '@/core/time/zoneOffset';
import type { Coordinates, Instant, Place } from '@/types/model';
import { padTwoDigits } from './dateText';
import type { Locale } from './locale';

export function formatPlaceName({ t }: Locale, place: Place): string {
    return isUnnamedLocation(place) ? t('places.currentLocation') : place.name;
}

/** "55.75° N, 37.62° E" */
export function formatCoordinates({ t, language }: Locale, { latitude, longitude }: Coordinates): string {
    const formatDegrees = (degrees: number) =>
        `${Number(Math.abs(degrees).toFixed(4))}°\u00a0`.replace('.', language === 'ru' ? ',' : '.');
    const northOrSouth = t(latitude < 0 ? 'places.hemisphere.south' : 'places.hemisphere.north');
    const eastOrWest = t(longitude < 0 ? 'places.hemisphere.west' : 'places.hemisphere.east');
    return `${formatDegrees(latitude)}${northOrSouth}, ${formatDegrees(longitude)}${eastOrWest}`;
}

/** "UTC+3" or "UTC−3:30" */
export function formatUtcOffset(offsetMs: number): string {
    const offsetMinutes = Math.round(offsetMs / MINUTE_MS);
    const hours = Math.floor(Math.abs(offsetMinutes) / 60);
    const minutes = Math.abs(offsetMinutes) % 60;
    return `UTC${offsetMinutes < 0 ? '−' : '+'}${hours}${minutes === 0 ? '' : `:${padTwoDigits(minutes)}`}`;
}

/** "Europe/Moscow, UTC+3" in English; "Москва (Europe/Moscow), UTC+3" in Russian. */
export function formatZone({ language }: Locale, timeZone: string, instant: Instant): string {
    const russianCity = language === 'ru' ? findZone(timeZone)?.cityRu : undefined;
    const name = russianCity && !russianCity.startsWith('UTC') ? `${russianCity} (${timeZone})` : timeZone;
    return `${name}, ${formatUtcOffset(getZoneOffset(instant, timeZone))}`;
}
