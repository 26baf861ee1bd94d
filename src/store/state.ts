import type { CurrentSchedule } from '@/core/schedule';
import type { AlertChannel, DevicePreferences, PermissionState } from '@/services/types';
import type { Instant, Language, LocalDate, Place, Settings } from '@/types/model';

/** The user's own data. Everything else in the state is derived or transient. */
export interface Profile {
    places: Place[];
    settings: Settings;
}

export interface QueueStatus {
    /** The fire time of the last alert that the device accepted. */
    queueUntil: Instant | null;
    /** The number of planned alerts that the device did not accept. */
    failedCount: number;
    /** True when the queue could not be read, or an obsolete alert could not be cancelled. */
    hasSyncError: boolean;
}

export interface AppState extends Profile {
    loadStatus: 'loading' | 'ready' | 'unreadable' | 'newerVersion';
    wasProfileRepaired: boolean;
    hasSaveFailed: boolean;
    device: DevicePreferences;
    now: Instant;
    /** Null until a place is active. */
    schedule: CurrentSchedule | null;
    /** Null while Day follows today. */
    browsedDate: LocalDate | null;
    /** Null until first read. */
    notificationPermission: PermissionState | null;
    isRequestingPermission: boolean;
    mutedChannels: AlertChannel[];
    /** Null until the first synchronization ends. */
    queueStatus: QueueStatus | null;
    isCheckingTravel: boolean;
    hasTravelCheckFailed: boolean;
}

export function selectActivePlace({ places }: Profile): Place | undefined {
    return places.find((place) => place.active);
}

export function selectLanguage({ settings, device }: Pick<AppState, 'settings' | 'device'>): Language {
    return settings.language === 'device' ? device.language : settings.language;
}
