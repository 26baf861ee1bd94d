import { createAppStore } from '@/store/appStore';
import { PROFILE_KEY } from '@/store/persistence/profile';
import { ALERTS_KEY, SCHEDULE_KEY } from '@/store/persistence/records';
import { deletePlace, renamePlace, updateSettings } from '@/store/profileActions';
import { handleAppOpen } from '@/store/startApp';
import profileV1 from '../fixtures/storage/profile-v1.json';
import { flushPromises, launchStore, setUpPhone } from '../support/storeHarness';

const PROFILE_JSON = JSON.stringify(profileV1);
const EXPECTED_PROFILE = { places: profileV1.places, settings: profileV1.settings };

function setUpStorage(profileJson = PROFILE_JSON) {
    const phone = setUpPhone();
    const { storage } = phone.services;
    storage.items[PROFILE_KEY] = profileJson;
    return { phone, storage };
}

test('the frozen version 1 profile opens whole', async () => {
    const store = await launchStore(setUpStorage().phone);
    expect(store.getState()).toMatchObject({ ...EXPECTED_PROFILE, wasProfileRepaired: false });
});

test('empty storage is a fresh install', async () => {
    const store = await launchStore(setUpPhone({ places: [] }));
    expect(store.getState()).toMatchObject({ loadStatus: 'ready', places: [], wasProfileRepaired: false });
});

test('a change survives a cold start', async () => {
    const { phone } = setUpStorage();
    renamePlace(await launchStore(phone), profileV1.places[0].id, ' "Home" <b> ');
    await flushPromises();
    expect((await launchStore(phone)).getState().places[0].name).toBe('"Home" <b>');
});

describe('after a failed read', () => {
    async function launchWithFailedRead() {
        const { phone, storage } = setUpStorage();
        await launchStore(phone);
        jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
        return { phone, storage, store: await launchStore(phone) };
    }

    test('nothing is written over the profile', async () => {
        const { storage, store } = await launchWithFailedRead();
        updateSettings(store, { language: 'en' });
        await flushPromises();
        expect(store.getState().loadStatus).toBe('unreadable');
        expect(storage.items[PROFILE_KEY]).toBe(PROFILE_JSON);
    });

    test('the queued alerts remain', async () => {
        const { phone } = await launchWithFailedRead();
        expect(phone.getState().pendingAlerts).toHaveLength(60);
    });

    test('a retry loads the profile', async () => {
        const { store } = await launchWithFailedRead();
        await handleAppOpen(store);
        expect(store.getState()).toMatchObject(EXPECTED_PROFILE);
    });
});

test('a read that never settles times out', async () => {
    const { phone, storage } = setUpStorage();
    storage.getItem = () => new Promise(() => {});
    const store = createAppStore(phone.services);
    handleAppOpen(store);
    await jest.advanceTimersByTimeAsync(5000);
    expect(store.getState().loadStatus).toBe('unreadable');
});

test.each([PROFILE_JSON.slice(0, 40), '', 'null', '[]', '{"version":1,"places":{}}'])(
    'the damaged profile "%s" is copied and reported',
    async (text) => {
        const { phone, storage } = setUpStorage(text);
        const store = await launchStore(phone);
        expect(store.getState()).toMatchObject({ loadStatus: 'ready', wasProfileRepaired: true });
        expect(storage.items[`trikala.damagedProfile.${Date.now()}`]).toBe(text);
    },
);

test('a damaged profile is not overwritten when its copy cannot be written', async () => {
    const { phone, storage } = setUpStorage('{damaged');
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    expect((await launchStore(phone)).getState().loadStatus).toBe('unreadable');
    expect(storage.items[PROFILE_KEY]).toBe('{damaged');
});

test('one invalid place does not lose the others or the settings', async () => {
    const [first, second, third] = profileV1.places;
    const { phone } = setUpStorage(
        JSON.stringify({ ...profileV1, places: [first, { ...second, latitude: 'x' }, third] }),
    );
    expect((await launchStore(phone)).getState()).toMatchObject({
        places: [{ ...first, active: true }, third],
        settings: profileV1.settings,
    });
});

test('a profile of a newer format is left untouched', async () => {
    const { phone, storage } = setUpStorage('{"version":2}');
    expect((await launchStore(phone)).getState().loadStatus).toBe('newerVersion');
    expect(storage.items).toEqual({ [PROFILE_KEY]: '{"version":2}' });
});

test('a failed write is reported, and retried at the next opening', async () => {
    const { phone, storage } = setUpStorage();
    const store = await launchStore(phone);
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    updateSettings(store, { language: 'en' });
    await flushPromises();
    expect(store.getState().hasSaveFailed).toBe(true);
    await handleAppOpen(store);
    expect(store.getState().hasSaveFailed).toBe(false);
    expect(JSON.parse(storage.items[PROFILE_KEY]).settings.language).toBe('en');
});

test('damaged schedule and alert records are rebuilt', async () => {
    const { phone, storage } = setUpStorage();
    Object.assign(storage.items, { [SCHEDULE_KEY]: '{damaged', [ALERTS_KEY]: '{damaged' });
    await launchStore(phone);
    expect(JSON.parse(storage.items[SCHEDULE_KEY]).days).toHaveLength(30);
    expect(JSON.parse(storage.items[ALERTS_KEY]).alerts).toHaveLength(60);
});

test('the active place cannot be deleted', async () => {
    const store = await launchStore(setUpStorage().phone);
    deletePlace(store, profileV1.places[1].id);
    expect(store.getState().places).toEqual(profileV1.places);
});
