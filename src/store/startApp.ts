import { SECOND_MS } from '@/core/time/instant';
import type { Unsubscribe } from '@/services/types';
import { syncAlerts } from './alerts/syncAlerts';
import type { AppStore } from './appStore';
import { checkTravel } from './locationActions';
import { loadProfile, saveProfile } from './persistence/profile';
import { refreshSchedule } from './scheduleActions';

/** Runs at launch and at each return to the foreground. It retries whatever failed before. */
export async function handleAppOpen(store: AppStore): Promise<void> {
    store.setState({ device: store.services.device.getPreferences() });
    if (store.getState().loadStatus !== 'ready') {
        await loadProfile(store);
    }
    const { loadStatus, hasSaveFailed } = store.getState();
    if (loadStatus !== 'ready') {
        return;
    }
    if (hasSaveFailed) {
        void saveProfile(store);
    }
    refreshSchedule(store);
    await Promise.all([syncAlerts(store), checkTravel(store)]);
}

function handleClockTick(store: AppStore): void {
    const hasDateChanged = refreshSchedule(store);
    if (hasDateChanged) {
        void syncAlerts(store);
    }
}

/** Connects the store to the app's lifecycle. The clock ticks only in the foreground. */
export function startApp(store: AppStore): Unsubscribe {
    const { lifecycle, backgroundTask } = store.services;
    let tickTimer: ReturnType<typeof setInterval> | undefined;

    const handleLifecycleChange = (isInForeground: boolean) => {
        clearInterval(tickTimer);
        if (isInForeground) {
            tickTimer = setInterval(() => handleClockTick(store), SECOND_MS);
            void handleAppOpen(store);
        }
    };

    const unsubscribe = lifecycle.subscribe(handleLifecycleChange);
    // iOS also mounts the app when it launches the process for the background task.
    handleLifecycleChange(lifecycle.isInForeground());
    // The background task is optional: the queue is extended at every opening without it.
    backgroundTask.register().catch(() => undefined);

    return () => {
        unsubscribe();
        clearInterval(tickTimer);
    };
}
