import { Platform } from 'react-native';

// A double of expo-location that behaves as the native module of the current Jest platform does.

const isAndroid = Platform.OS === 'android';
const VRINDAVAN = { latitude: 27.58, longitude: 77.7, altitude: 0, accuracy: 100 };

export const Accuracy = { Balanced: 3, High: 4 };

/** The state of the operating system, for tests to arrange and inspect. */
export const system = {};

export function resetSystem() {
    Object.assign(system, {
        permission: 'granted',
        promptAnswer: 'granted',
        isOnline: true,
        hasGeocoder: true,
        address: { city: 'Vrindavan', subregion: 'Mathura', country: 'India' },
        lastPositionAgeMs: Infinity,
    });
}
resetSystem();

function throwCodedError(code) {
    throw Object.assign(new Error(code), { code });
}

function assertGeocoderUsable() {
    if (isAndroid && system.permission !== 'granted') {
        throwCodedError('ERR_LOCATION_UNAUTHORIZED');
    }
    if (isAndroid && !system.hasGeocoder) {
        throwCodedError('ERR_NO_GEOCODE');
    }
    if (!system.isOnline) {
        throwCodedError(isAndroid ? 'ERR_UNEXPECTED' : 'ERR_GEOCODING_NETWORK');
    }
}

export const geocodeAsync = jest.fn(async (query) => {
    assertGeocoderUsable();
    return query.toLowerCase() === 'vrindavan' ? [VRINDAVAN] : [];
});

export const reverseGeocodeAsync = jest.fn(async () => {
    assertGeocoderUsable();
    return [system.address];
});

export const getCurrentPositionAsync = jest.fn(async () =>
    system.permission === 'granted' ? { coords: VRINDAVAN } : throwCodedError('ERR_LOCATION_UNAUTHORIZED'),
);

export async function getLastKnownPositionAsync({ maxAge }) {
    return system.lastPositionAgeMs <= maxAge ? { coords: VRINDAVAN } : null;
}

export async function getForegroundPermissionsAsync() {
    const accuracy = isAndroid ? { android: { accuracy: 'coarse' } } : { ios: { accuracy: 'reduced' } };
    return { status: system.permission, canAskAgain: system.permission !== 'denied', ...accuracy };
}

export async function requestForegroundPermissionsAsync() {
    if (system.permission === 'undetermined') {
        system.permission = system.promptAnswer;
    }
    return getForegroundPermissionsAsync();
}
