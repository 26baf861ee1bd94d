import type { StoreApi } from 'zustand/vanilla';
import type { AlertText, PlannedAlert } from '@/core/alerts/planAlerts';
import type { GeocoderFailure } from '@/services/GeocoderError';
import type { AlertChannel, DevicePreferences, PermissionState, Unsubscribe } from '@/services/types';
import type { Coordinates, LocalDate } from '@/types/model';

export type PermissionKey = 'notificationPermission' | 'locationPermission';

/** The whole simulated device. It is plain JSON, so the dev entry can keep it across reloads. */
export interface PhoneState extends DevicePreferences, Record<PermissionKey, PermissionState> {
    /** Added to Date.now(). */
    clockOffsetMs: number;
    position: Coordinates;
    isOnline: boolean;
    isInForeground: boolean;
    /** The permission whose system prompt is on screen. */
    openPrompt: PermissionKey | null;
    isSettingsOpen: boolean;
    geocoderMode: 'working' | 'hanging' | GeocoderFailure;
    locatorMode: 'working' | 'hanging' | 'failing';
    schedulerMode: 'working' | 'failing';
    mutedChannels: AlertChannel[];
    pendingAlerts: PlannedAlert[];
    /** The notification tray. */
    deliveredAlerts: (PlannedAlert | AlertText)[];
    /** The date of a tapped alert that the app has not handled yet. */
    tappedDate: LocalDate | null;
}

export type PhoneStore = StoreApi<PhoneState>;

export const DEFAULT_PHONE_STATE: PhoneState = {
    timeZone: 'Europe/Moscow',
    language: 'en',
    uses24HourClock: true,
    notificationPermission: 'askable',
    locationPermission: 'askable',
    clockOffsetMs: 0,
    position: { latitude: 55.75, longitude: 37.62 },
    isOnline: true,
    isInForeground: true,
    openPrompt: null,
    isSettingsOpen: false,
    geocoderMode: 'working',
    locatorMode: 'working',
    schedulerMode: 'working',
    mutedChannels: [],
    pendingAlerts: [],
    deliveredAlerts: [],
    tappedDate: null,
};

export function subscribeToField<Key extends keyof PhoneState>(
    phone: PhoneStore,
    key: Key,
    listener: (value: PhoneState[Key]) => void,
): Unsubscribe {
    return phone.subscribe((state, previousState) => {
        if (state[key] !== previousState[key]) {
            listener(state[key]);
        }
    });
}

export async function waitUntil(phone: PhoneStore, predicate: (state: PhoneState) => boolean): Promise<void> {
    while (!predicate(phone.getState())) {
        await new Promise<void>((resolve) => {
            const unsubscribe = phone.subscribe(() => {
                unsubscribe();
                resolve();
            });
        });
    }
}
