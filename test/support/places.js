import { DEFAULT_SETTINGS } from '../../src/core/defaultSettings';

export const MOSCOW = { name: 'Moscow', latitude: 55.75, longitude: 37.62, timeZone: 'Europe/Moscow' };
export const MAYAPUR = { name: 'Mayapur', latitude: 23.42, longitude: 88.39, timeZone: 'Asia/Kolkata' };
export const VRINDAVAN = { name: 'Vrindavan', latitude: 27.58, longitude: 77.7, timeZone: 'Asia/Kolkata' };
export const NEW_YORK = { name: 'New York', latitude: 40.71, longitude: -74.01, timeZone: 'America/New_York' };
export const REYKJAVIK = { name: 'Reykjavik', latitude: 64.15, longitude: -21.94, timeZone: 'Atlantic/Reykjavik' };
export const MURMANSK = { name: 'Murmansk', latitude: 68.97, longitude: 33.08, timeZone: 'Europe/Moscow' };
export const LONGYEARBYEN = { name: 'Longyearbyen', latitude: 78.2, longitude: 15.6, timeZone: 'Arctic/Longyearbyen' };

/** Builds the stored JSON of a profile whose first place is active. */
export function buildProfileJson(places, settings = {}) {
    return JSON.stringify({
        version: 1,
        places: places.map((place, index) => ({
            id: `place-${index}`,
            mode: 'manual',
            active: index === 0,
            createdAt: '2027-01-01T00:00:00Z',
            lastCheckedDate: '2027-01-01',
            ...place,
        })),
        settings: { ...DEFAULT_SETTINGS, ...settings },
    });
}
