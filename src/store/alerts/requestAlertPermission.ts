import type { AppStore } from '../appStore';
import { configureChannels, syncAlerts } from './syncAlerts';

/** Shows the system prompt if it can still be shown, then synchronizes the queue. */
export async function requestAlertPermission(store: AppStore): Promise<void> {
    store.setState({ isRequestingPermission: true });
    try {
        // Android shows no prompt until a channel exists.
        await configureChannels(store);
        store.setState({ notificationPermission: await store.services.alertScheduler.permission.request() });
    } catch {
        // syncAlerts reads the permission again and reports the outcome.
    }
    store.setState({ isRequestingPermission: false });
    await syncAlerts(store);
}
