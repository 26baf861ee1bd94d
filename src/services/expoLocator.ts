import * as Location from 'expo-location';
import type { Coordinates } from '@/types/model';
import { createExpoPermission } from './expoPermission';
import type { Locator } from './types';

function extractCoordinates({ coords }: Location.LocationObject): Coordinates {
    return { latitude: coords.latitude, longitude: coords.longitude };
}

export const expoLocator: Locator = {
    permission: createExpoPermission(
        Location.getForegroundPermissionsAsync,
        Location.requestForegroundPermissionsAsync,
    ),

    async getCurrentPosition({ mayShowDialog }) {
        // A lower accuracy does not use GPS and can fail without a network.
        const options = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: mayShowDialog };
        return extractCoordinates(await Location.getCurrentPositionAsync(options));
    },

    async getLastKnownPosition(maxAgeMs) {
        const location = await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs });
        return location && extractCoordinates(location);
    },
};
