import pTimeout from 'p-timeout';
import type { Services } from '@/services/types';
import type { AppStore } from '../appStore';
import { parseProfile, serializeProfile, type ParsedProfile } from './profileFormat';

export const PROFILE_KEY = 'trikala.profile';
export const DAMAGED_PROFILE_KEY_PREFIX = 'trikala.damagedProfile.';
const LOAD_TIMEOUT_MS = 5000;

/** Rejects if the profile cannot be read, or if it is damaged and its copy cannot be written. */
async function readAndBackUpProfile({ storage, clock }: Services): Promise<ParsedProfile> {
    const text = await storage.getItem(PROFILE_KEY);
    const parsed = parseProfile(text);
    if (text !== null && parsed.status === 'damaged') {
        await storage.setItem(DAMAGED_PROFILE_KEY_PREFIX + clock.getNow(), text);
    }
    return parsed;
}

/** Loads the profile into the state. A failure sets `loadStatus`, which keeps writes disabled. */
export async function loadProfile(store: AppStore): Promise<void> {
    const parsed = await pTimeout(readAndBackUpProfile(store.services), { milliseconds: LOAD_TIMEOUT_MS }).catch(
        () => null,
    );
    if (store.getState().loadStatus === 'ready') {
        // A concurrent retry finished first, and the user may have changed the profile since.
        return;
    }
    if (!parsed || parsed.status === 'newerVersion') {
        store.setState({ loadStatus: parsed ? 'newerVersion' : 'unreadable' });
        return;
    }
    store.setState({ ...parsed.profile, loadStatus: 'ready', wasProfileRepaired: parsed.status === 'damaged' });
    if (parsed.status === 'damaged') {
        void saveProfile(store);
    }
}

/** Writes the current profile. Does nothing before a successful load, so defaults never overwrite stored data. */
export function saveProfile(store: AppStore): Promise<void> {
    return store.runProfileSave(async () => {
        if (store.getState().loadStatus !== 'ready') {
            return;
        }
        try {
            await store.services.storage.setItem(PROFILE_KEY, serializeProfile(store.getState()));
            store.setState({ hasSaveFailed: false });
        } catch {
            store.setState({ hasSaveFailed: true });
        }
    });
}
