import { applyPositionReading } from '@/core/places/travel';
import { listZoneCandidates, resolveZone } from '@/core/places/zoneLookup';
import { searchZones } from '@/core/places/zoneSearch';
import { normalizeZone } from '@/core/time/zoneCatalog';
import { VRINDAVAN } from '../support/places';

const NOW = Date.UTC(2027, 6, 1);
const SVETOGORSK = { latitude: 61.112, longitude: 28.863 };
const SITAMARHI = { latitude: 26.594, longitude: 85.491 };

test('a border town has both zones as candidates, even while their offsets coincide', () => {
    expect(listZoneCandidates(SVETOGORSK, NOW).sort()).toEqual(['Europe/Helsinki', 'Europe/Moscow']);
});

test('a coastal town has no nautical candidate', () => {
    expect(listZoneCandidates({ latitude: 19.81, longitude: 85.83 }, NOW)).toEqual(['Asia/Kolkata']);
});

test.each([
    ['Europe/Moscow', SVETOGORSK],
    ['Asia/Kolkata', SITAMARHI],
])('near a border the device zone %s is taken', (deviceZone, town) => {
    expect(resolveZone(town, deviceZone, NOW)).toBe(deviceZone);
});

test('away from a border the device zone is ignored', () => {
    expect(resolveZone(VRINDAVAN, 'Europe/Moscow', NOW)).toBe('Asia/Kolkata');
});

test.each([
    ['Asia/Calcutta', 'Asia/Kolkata'],
    [' europe/kiev ', 'Europe/Kyiv'],
])('"%s" is %s', (alias, expectedId) => {
    expect(normalizeZone(alias)).toBe(expectedId);
});

test.each([
    ['Europe/Moscow', 'Europe/Moscow'],
    ['МОСКВА', 'Europe/Moscow'],
    ['омск', 'Asia/Omsk'],
    ['красноярск', 'Asia/Krasnoyarsk'],
    ['Индия', 'Asia/Kolkata'],
    ['india', 'Asia/Kolkata'],
    ['калькутта', 'Asia/Kolkata'],
    ['calcutta', 'Asia/Kolkata'],
    ['kiev', 'Europe/Kyiv'],
    ['new york', 'America/New_York'],
    ['+5:45', 'Asia/Kathmandu'],
    ['utc', 'UTC'],
])('the first match for "%s" is %s', (query, expectedId) => {
    expect(searchZones(query, NOW)[0].id).toBe(expectedId);
});

test.each(['+5:30', 'UTC +5.5', 'gmt+0530', '5,5', '+5.30'])('"%s" finds the zones at UTC+5:30', (query) => {
    expect(searchZones(query, NOW).map((zone) => zone.id)).toEqual(['Asia/Colombo', 'Asia/Kolkata']);
});

describe('a position reading near a border', () => {
    const place = { ...SVETOGORSK, mode: 'gps', timeZone: 'Europe/Moscow', detectedTimeZone: 'Europe/Moscow' };
    const correctedPlace = { ...place, detectedTimeZone: 'Europe/Helsinki' };
    const reading = { position: SVETOGORSK, deviceZone: 'Europe/Helsinki', now: NOW };

    test('changes the zone without a 25 km move', () => {
        expect(applyPositionReading(place, reading, false).timeZone).toBe('Europe/Helsinki');
    });

    test('keeps a zone that the user corrected', () => {
        expect(applyPositionReading(correctedPlace, reading, false).timeZone).toBe('Europe/Moscow');
    });

    test('drops the correction after travel', () => {
        const inHelsinki = { ...reading, position: { latitude: 60.17, longitude: 24.94 } };
        expect(applyPositionReading(correctedPlace, inHelsinki, false).timeZone).toBe('Europe/Helsinki');
    });
});
