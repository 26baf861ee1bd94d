import { roundCoordinate } from '@/core/places/coordinates';
import { MAX_NAME_LENGTH } from '@/core/places/placeForm';
import { formatIsoInstant } from '@/core/time/instant';
import { getLocalDate } from '@/core/time/zonedTime';
import type { Place, Settings } from '@/types/model';
import { requestAlertPermission } from './alerts/requestAlertPermission';
import { syncAlerts } from './alerts/syncAlerts';
import type { AppStore } from './appStore';
import { saveProfile } from './persistence/profile';
import { refreshSchedule } from './scheduleActions';
import type { Profile } from './state';

export type NewPlace = Omit<Place, 'id' | 'active' | 'createdAt' | 'lastCheckedDate'>;

/** The only way to change the profile: every change is saved, and the schedule and the alerts follow it. */
function updateProfile(store: AppStore, changes: Partial<Profile>): void {
    store.setState(changes);
    void saveProfile(store);
    refreshSchedule(store);
    void syncAlerts(store);
}

/** Forms refuse an overlong name; this truncates one that comes from the geocoder. */
function normalizeName(name: string): string {
    return [...name.trim()].slice(0, MAX_NAME_LENGTH).join('');
}

export function updateSettings(store: AppStore, changes: Partial<Settings>): void {
    updateProfile(store, { settings: { ...store.getState().settings, ...changes } });
}

/** Adds a place and activates it at once. The first place also shows the notification prompt, which is awaited. */
export async function addPlace(store: AppStore, newPlace: NewPlace): Promise<void> {
    const { places } = store.getState();
    const now = store.services.clock.getNow();
    const place: Place = {
        ...newPlace,
        id: store.services.device.createUuid(),
        name: normalizeName(newPlace.name),
        latitude: roundCoordinate(newPlace.latitude),
        longitude: roundCoordinate(newPlace.longitude),
        active: true,
        createdAt: formatIsoInstant(now),
        lastCheckedDate: getLocalDate(now, newPlace.timeZone),
    };
    updateProfile(store, { places: [...places.map((other) => ({ ...other, active: false })), place] });
    if (places.length === 0) {
        await requestAlertPermission(store);
    }
}

export function updatePlace(store: AppStore, placeId: string, changes: Partial<Place>): void {
    const places = store.getState().places.map((place) => (place.id === placeId ? { ...place, ...changes } : place));
    updateProfile(store, { places });
}

export function renamePlace(store: AppStore, placeId: string, name: string): void {
    updatePlace(store, placeId, { name: normalizeName(name) });
}

export function activatePlace(store: AppStore, placeId: string): void {
    const places = store.getState().places.map((place) => ({ ...place, active: place.id === placeId }));
    updateProfile(store, { places });
}

/** Does nothing for the active place. */
export function deletePlace(store: AppStore, placeId: string): void {
    updateProfile(store, { places: store.getState().places.filter((place) => place.active || place.id !== placeId) });
}
