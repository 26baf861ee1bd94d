import type { AlertText, PlannedAlert } from '@/core/alerts/planAlerts';
import type { Coordinates, Instant, Language, LocalDate } from '@/types/model';

export type Unsubscribe = () => void;

/** `askable` means that the system prompt can still be shown; `blocked`, that only system settings can grant it. */
export type PermissionState = 'granted' | 'askable' | 'blocked';

export interface Permission {
    getState(): Promise<PermissionState>;
    /** Shows the system prompt if the state is `askable`. */
    request(): Promise<PermissionState>;
}

export interface Clock {
    getNow(): Instant;
}

export interface DevicePreferences {
    timeZone: string;
    language: Language;
    uses24HourClock: boolean;
}

export interface Device {
    getPreferences(): DevicePreferences;
    createUuid(): string;
    openSettings(): Promise<void>;
}

export interface Lifecycle {
    isInForeground(): boolean;
    subscribe(listener: (isInForeground: boolean) => void): Unsubscribe;
}

export interface Network {
    isOnline(): Promise<boolean>;
    subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface KeyValueStorage {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
}

export interface City extends Coordinates {
    name: string;
    /** Empty when unknown. */
    country: string;
}

/** Both methods reject with `GeocoderError`. */
export interface Geocoder {
    search(query: string): Promise<City[]>;
    reverse(latitude: number, longitude: number): Promise<{ name: string } | null>;
}

export interface Locator {
    permission: Permission;
    /** May never settle. `mayShowDialog` lets Android ask the user to turn location on. */
    getCurrentPosition(options: { mayShowDialog: boolean }): Promise<Coordinates>;
    getLastKnownPosition(maxAgeMs: number): Promise<Coordinates | null>;
}

export const ALERT_CHANNELS = ['sandhya', 'festival'] as const;
export type AlertChannel = (typeof ALERT_CHANNELS)[number];

export interface AlertScheduler {
    permission: Permission;
    /** Creates or renames the Android channels. Call it before `schedule` and before requesting permission. */
    configureChannels(names: Record<AlertChannel, string>): Promise<void>;
    /** Lists the Android channels that the user has turned off in system settings. */
    listMutedChannels(): Promise<AlertChannel[]>;
    /** Replaces a pending alert with the same id. A past `fireAt` is never queued: iOS rejects it, Android drops it. */
    schedule(alert: PlannedAlert): Promise<void>;
    cancel(id: string): Promise<void>;
    cancelAll(): Promise<void>;
    /** Sorted by `fireAt`. */
    listPending(): Promise<PlannedAlert[]>;
    /** Removes delivered alerts from the tray. Android shows no new notification while an app has about 50 there. */
    dismissDelivered(shouldDismiss: (alert: PlannedAlert) => boolean): Promise<void>;
    /** Shows a notification at once on the sandhya channel, without using a queue slot. */
    presentNow(text: AlertText): Promise<void>;
    /** Reports the date of each tapped alert, including the one that launched the app. */
    subscribeToTaps(listener: (date: LocalDate) => void): Unsubscribe;
}

export interface BackgroundTask {
    register(): Promise<void>;
}

/** Everything that the app needs from the device. */
export interface Services {
    alertScheduler: AlertScheduler;
    backgroundTask: BackgroundTask;
    clock: Clock;
    device: Device;
    geocoder: Geocoder;
    lifecycle: Lifecycle;
    locator: Locator;
    network: Network;
    storage: KeyValueStorage;
}
