import { moveCoordinates } from '@/core/places/geometry';
import { createAppStore } from '@/store/appStore';
import { activateGpsPlace, POSITION_TIMEOUT_MS, readPosition, updateLocation } from '@/store/locationActions';
import { renamePlace } from '@/store/profileActions';
import { handleAppOpen } from '@/store/startApp';
import { MOSCOW, NEW_YORK, VRINDAVAN } from '../support/places';
import { flushPromises, launchStore, setUpPhone } from '../support/storeHarness';

const GPS_PLACE = { ...MOSCOW, mode: 'gps' };
const setUpTraveller = (options) => setUpPhone({ places: [GPS_PLACE], position: VRINDAVAN, ...options });

test('travel updates the position, zone, name and check date', async () => {
    const store = await launchStore(setUpTraveller());
    expect(store.getState().places).toMatchObject([{ ...VRINDAVAN, lastCheckedDate: '2027-02-14' }]);
});

test.each([
    [24, false],
    [26, true],
])('after %d km the place has moved: %s', async (distanceKm, expected) => {
    const store = await launchStore(setUpTraveller({ position: moveCoordinates(MOSCOW, distanceKm, 0) }));
    expect(store.getState().places[0].latitude !== MOSCOW.latitude).toBe(expected);
});

test.each(['city', 'manual'])('a %s place never moves', async (mode) => {
    const store = await launchStore(setUpTraveller({ places: [{ ...MOSCOW, mode }] }));
    expect(store.getState().places).toMatchObject([MOSCOW]);
});

test.each([{ locatorMode: 'failing' }, { locatorMode: 'hanging' }, { locationPermission: 'askable' }])(
    'a check with %j keeps the place and reports the failure',
    async (fault) => {
        const store = createAppStore(setUpTraveller(fault).services);
        handleAppOpen(store);
        await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);
        expect(store.getState()).toMatchObject({ places: [MOSCOW], hasTravelCheckFailed: true });
    },
);

test('a failed check is retried at the next opening', async () => {
    const phone = setUpTraveller({ locatorMode: 'failing' });
    const store = await launchStore(phone);
    phone.setState({ locatorMode: 'working' });
    await handleAppOpen(store);
    expect(store.getState()).toMatchObject({ places: [{ timeZone: 'Asia/Kolkata' }], hasTravelCheckFailed: false });
});

test('a recent last known position replaces a failed reading', async () => {
    const phone = setUpTraveller({ locatorMode: 'failing' });
    jest.spyOn(phone.services.locator, 'getLastKnownPosition').mockResolvedValue(NEW_YORK);
    expect((await launchStore(phone)).getState().places).toMatchObject([NEW_YORK]);
});

test('alerts for the new position do not wait for its name', async () => {
    const phone = setUpTraveller({ geocoderMode: 'hanging' });
    const { places, schedule } = (await launchStore(phone)).getState();
    expect(places).toMatchObject([{ ...VRINDAVAN, name: 'Current location' }]);
    expect(phone.getState().pendingAlerts[1].fireAt).toBe(schedule.days[0].sunset);
});

test('a late name does not replace one that the user typed', async () => {
    const phone = setUpTraveller({ geocoderMode: 'hanging' });
    const store = await launchStore(phone);
    renamePlace(store, 'place-0', 'Ashram');
    phone.setState({ geocoderMode: 'working' });
    await flushPromises();
    expect(store.getState().places[0].name).toBe('Ashram');
});

test('"Update location now" works after the daily check', async () => {
    const phone = setUpTraveller({ position: MOSCOW });
    const store = await launchStore(phone);
    phone.setState({ position: NEW_YORK });
    await updateLocation(store);
    expect(store.getState().places[0].timeZone).toBe('America/New_York');
});

test('choosing My location again reuses the gps place', async () => {
    const phone = setUpTraveller({ places: [NEW_YORK, GPS_PLACE] });
    const store = await launchStore(phone);
    activateGpsPlace(store, await readPosition(phone.services, true));
    await flushPromises();
    expect(store.getState().places).toMatchObject([{ active: false }, { ...VRINDAVAN, id: 'place-1', active: true }]);
});
