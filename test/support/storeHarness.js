import { createAppStore } from '@/store/appStore';
import { PROFILE_KEY } from '@/store/persistence/profile';
import { handleAppOpen } from '@/store/startApp';
import { createMemoryStorage } from '../standins/memoryStorage';
import { createPhone } from '../standins/phone';
import { buildProfileJson, MOSCOW } from './places';

/** Installs fake timers at `now`, and creates a phone with a saved profile and both permissions granted. */
export function setUpPhone({ now = '2027-02-14T09:00:00Z', places = [MOSCOW], settings, ...phoneState } = {}) {
    jest.useFakeTimers({ now: Date.parse(now) });
    const storage = createMemoryStorage(places.length > 0 ? { [PROFILE_KEY]: buildProfileJson(places, settings) } : {});
    return createPhone(storage, { notificationPermission: 'granted', locationPermission: 'granted', ...phoneState });
}

/** Performs a cold start without any view. */
export async function launchStore(phone) {
    const store = createAppStore(phone.services);
    await handleAppOpen(store);
    await flushPromises();
    return store;
}

export function flushPromises() {
    return jest.advanceTimersByTimeAsync(0);
}
