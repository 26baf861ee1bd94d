import * as Location from 'expo-location';
import pLimit from 'p-limit';
import type { Coordinates } from '@/types/model';
import { GeocoderError, type GeocoderFailure } from './GeocoderError';
import type { City, Geocoder } from './types';

/** Each result costs one reverse lookup, and Apple rate-limits geocoding per app. */
const MAX_RESULT_COUNT = 5;

const FAILURE_BY_CODE: Record<string, GeocoderFailure> = {
    ERR_NO_GEOCODE: 'unavailable',
    ERR_LOCATION_UNAUTHORIZED: 'permission',
};

async function findAddress(coordinates: Coordinates): Promise<Location.LocationGeocodedAddress | undefined> {
    const [address] = await Location.reverseGeocodeAsync(coordinates);
    return address;
}

/** The platform geocoder returns coordinates only, so the name and country come from a reverse lookup. */
async function findCities(query: string): Promise<City[]> {
    const locations = await Location.geocodeAsync(query);
    const cities: City[] = [];
    for (const { latitude, longitude } of locations.slice(0, MAX_RESULT_COUNT)) {
        const address = await findAddress({ latitude, longitude }).catch(() => undefined);
        cities.push({ name: address?.city || query, country: address?.country ?? '', latitude, longitude });
    }
    return cities;
}

export function createExpoGeocoder(): Geocoder {
    const citiesByQuery = new Map<string, City[]>();
    // On Android a request blocks the thread that all Expo modules share, so requests never overlap.
    const runExclusively = pLimit(1);
    const sendRequest = <Result>(request: () => Promise<Result>) =>
        runExclusively(request).catch((error: { code?: string }) => {
            throw new GeocoderError(FAILURE_BY_CODE[error.code ?? ''] ?? 'offline', { cause: error });
        });

    return {
        async search(query) {
            const cities = citiesByQuery.get(query) ?? (await sendRequest(() => findCities(query)));
            // Android can answer an empty list when it is offline, so that answer is not cached.
            if (cities.length > 0) {
                citiesByQuery.set(query, cities);
            }
            return cities;
        },

        async reverse(latitude, longitude) {
            const address = await sendRequest(() => findAddress({ latitude, longitude }));
            const name = address?.city || address?.district || address?.subregion || address?.region;
            return name ? { name } : null;
        },
    };
}
