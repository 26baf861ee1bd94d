import { computeDistanceKm } from '@/core/places/geometry';
import { createTextMatcher, foldSearchText } from '@/core/search';
import { GeocoderError } from '@/services/GeocoderError';
import type { Geocoder } from '@/services/types';
import { CITIES } from './cities';
import { waitUntil, type PhoneStore } from './phoneState';

const CITY_RADIUS_KM = 30;

export function createGeocoder(phone: PhoneStore): Geocoder {
    const waitForService = async () => {
        await waitUntil(phone, (state) => state.geocoderMode !== 'hanging');
        const { geocoderMode, isOnline } = phone.getState();
        if (geocoderMode !== 'working' && geocoderMode !== 'hanging') {
            throw new GeocoderError(geocoderMode);
        }
        if (!isOnline) {
            throw new GeocoderError('offline');
        }
    };

    return {
        async search(query) {
            await waitForService();
            const matchesQuery = createTextMatcher(query);
            const cities = CITIES.filter(({ en, ru }) =>
                matchesQuery(foldSearchText(`${en.name} ${ru.name} ${en.country} ${ru.country}`)),
            );
            return cities.map((city) => city[phone.getState().language]);
        },

        async reverse(latitude, longitude) {
            await waitForService();
            const city = CITIES.find(({ en }) => computeDistanceKm(en, { latitude, longitude }) < CITY_RADIUS_KM);
            return city ? { name: city[phone.getState().language].name } : null;
        },
    };
}
