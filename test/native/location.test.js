import { Platform } from 'react-native';
import { createExpoGeocoder } from '@/services/expoGeocoder';
import { expoLocator } from '@/services/expoLocator';
import {
    geocodeAsync,
    getCurrentPositionAsync,
    resetSystem,
    reverseGeocodeAsync,
    system,
} from '../standins/expoLocation';
import { flushPromises, setUpPhone } from '../support/storeHarness';

jest.mock('expo-location', () => require('../standins/expoLocation'));

const POSITION = { latitude: 27.58, longitude: 77.7 };
const CITY = { name: 'Vrindavan', country: 'India', ...POSITION };

function setUpStandIn({ isOnline = true, isAllowed = true } = {}) {
    return setUpPhone({ isOnline, position: POSITION, locationPermission: isAllowed ? 'granted' : 'blocked' }).services;
}

function setUpExpoAdapter({ isAllowed = true, ...state } = {}) {
    jest.useFakeTimers();
    jest.clearAllMocks();
    resetSystem();
    Object.assign(system, { permission: isAllowed ? 'granted' : 'denied' }, state);
    return { geocoder: createExpoGeocoder(), locator: expoLocator };
}

describe.each([
    ['the stand-in', setUpStandIn],
    ['the Expo adapter', setUpExpoAdapter],
])('the Geocoder and Locator contracts on %s', (_, setUp) => {
    test('search returns the name, country and coordinates', async () => {
        expect(await setUp().geocoder.search('vrindavan')).toEqual([CITY]);
    });

    test('search returns an empty list for no match', async () => {
        expect(await setUp().geocoder.search('zzzz')).toEqual([]);
    });

    test('search rejects when offline', async () => {
        await expect(setUp({ isOnline: false }).geocoder.search('vrindavan')).rejects.toMatchObject({
            failure: 'offline',
        });
    });

    test('reverse returns the name', async () => {
        expect(await setUp().geocoder.reverse(27.58, 77.7)).toEqual({ name: 'Vrindavan' });
    });

    test('the position has only coordinates', async () => {
        expect(await setUp().locator.getCurrentPosition({ mayShowDialog: false })).toEqual(POSITION);
    });

    test('a refused permission is blocked', async () => {
        expect(await setUp({ isAllowed: false }).locator.permission.request()).toBe('blocked');
    });
});

describe('the Expo geocoder', () => {
    test('keeps the typed name when the reverse lookup fails', async () => {
        const { geocoder } = setUpExpoAdapter();
        reverseGeocodeAsync.mockRejectedValueOnce(new Error('countryCode must not be null'));
        expect(await geocoder.search('VRINDAVAN')).toEqual([{ name: 'VRINDAVAN', country: '', ...POSITION }]);
    });

    test.each([
        [{ isAllowed: false }, 'permission'],
        [{ hasGeocoder: false }, 'unavailable'],
    ])('with %j fails as %s, on Android only', async (state, expectedFailure) => {
        const outcome = await setUpExpoAdapter(state)
            .geocoder.search('vrindavan')
            .catch((error) => error.failure);
        expect(outcome).toEqual(Platform.OS === 'android' ? expectedFailure : [CITY]);
    });

    test('answers a repeated query from its cache', async () => {
        const { geocoder } = setUpExpoAdapter();
        await geocoder.search('vrindavan');
        await geocoder.search('vrindavan');
        expect(geocodeAsync).toHaveBeenCalledTimes(1);
    });

    test('sends one request at a time', async () => {
        const { geocoder } = setUpExpoAdapter();
        geocodeAsync.mockReturnValueOnce(new Promise(() => {}));
        geocoder.search('vrindavan');
        geocoder.reverse(27.58, 77.7);
        await flushPromises();
        expect(reverseGeocodeAsync).not.toHaveBeenCalled();
    });
});

describe('the Expo locator', () => {
    test('accepts a grant of approximate location', async () => {
        expect(await setUpExpoAdapter({ permission: 'undetermined' }).locator.permission.request()).toBe('granted');
    });

    test('suppresses the Android settings dialog on request', async () => {
        await setUpExpoAdapter().locator.getCurrentPosition({ mayShowDialog: false });
        expect(getCurrentPositionAsync).toHaveBeenCalledWith(
            expect.objectContaining({ mayShowUserSettingsDialog: false }),
        );
    });

    test.each([
        [500, POSITION],
        [1500, null],
    ])('with a 1000 ms limit, a last position aged %d ms is %j', async (lastPositionAgeMs, expected) => {
        expect(await setUpExpoAdapter({ lastPositionAgeMs }).locator.getLastKnownPosition(1000)).toEqual(expected);
    });
});
