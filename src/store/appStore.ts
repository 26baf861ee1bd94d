import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEFAULT_SETTINGS } from '@/core/defaultSettings';
import type { Services } from '@/services/types';
import { createLatestRunner, type LatestRunner } from './latestRunner';
import type { AppState } from './state';

/** The state together with the dependencies of the actions, each of which takes this as its first argument. */
export interface AppStore extends StoreApi<AppState> {
    services: Services;
    runProfileSave: LatestRunner;
    runAlertSync: LatestRunner;
}

export function createAppStore(services: Services): AppStore {
    const store = createStore<AppState>(() => ({
        places: [],
        settings: DEFAULT_SETTINGS,
        loadStatus: 'loading',
        wasProfileRepaired: false,
        hasSaveFailed: false,
        device: services.device.getPreferences(),
        now: services.clock.getNow(),
        schedule: null,
        browsedDate: null,
        notificationPermission: null,
        isRequestingPermission: false,
        mutedChannels: [],
        queueStatus: null,
        isCheckingTravel: false,
        hasTravelCheckFailed: false,
    }));
    return { ...store, services, runProfileSave: createLatestRunner(), runAlertSync: createLatestRunner() };
}
