import { DAY_MS } from '@/core/time/instant';
import { buildAlertPlan } from '@/store/alerts/deviceQueue';
import { extendAlertQueue } from '@/store/alerts/extendAlertQueue';
import { syncAlerts } from '@/store/alerts/syncAlerts';
import { createAppStore } from '@/store/appStore';
import { ALERTS_KEY } from '@/store/persistence/records';
import { activatePlace, updateSettings } from '@/store/profileActions';
import { browseDate } from '@/store/scheduleActions';
import { handleAppOpen, startApp } from '@/store/startApp';
import { MOSCOW, NEW_YORK, VRINDAVAN } from '../support/places';
import { flushPromises, launchStore, setUpPhone } from '../support/storeHarness';

const buildExpectedPlan = (store) =>
    buildAlertPlan(store.services, store.getState().schedule, store.getState().settings, []);

/** Runs `beforeSchedule(alert)` ahead of each scheduling call; it may delay or reject the call. */
function interceptSchedule(phone, beforeSchedule) {
    const { schedule } = phone.services.alertScheduler;
    phone.services.alertScheduler.schedule = async (alert) => {
        await beforeSchedule(alert);
        return schedule(alert);
    };
}

test('twenty quick toggles on a slow device leave exactly the last plan', async () => {
    const phone = setUpPhone();
    const store = await launchStore(phone);
    interceptSchedule(phone, () => new Promise((resolve) => setTimeout(resolve, 7)));
    for (let index = 0; index < 20; index++) {
        updateSettings(store, { remindBefore: index % 2 === 0 });
        await jest.advanceTimersByTimeAsync(50);
    }
    await jest.advanceTimersByTimeAsync(2000);
    expect(phone.getState().pendingAlerts).toEqual(buildExpectedPlan(store));
});

test.each([
    ['place', (store) => activatePlace(store, 'place-1')],
    ['language', (store) => updateSettings(store, { language: 'ru' })],
    ['fasting rules', (store) => updateSettings(store, { fastingRules: 'simple' })],
])('a change of %s replaces the queue', async (_, applyChange) => {
    const phone = setUpPhone({ now: '2027-11-07T05:00:00Z', places: [MOSCOW, NEW_YORK] });
    const store = await launchStore(phone);
    const previousAlerts = phone.getState().pendingAlerts;
    applyChange(store);
    await flushPromises();
    expect(phone.getState().pendingAlerts).not.toEqual(previousAlerts);
    expect(phone.getState().pendingAlerts).toEqual(buildExpectedPlan(store));
});

describe('a move from Moscow to Vrindavan between their noons', () => {
    async function launchBeforeMove() {
        const phone = setUpPhone({ now: '2027-02-16T07:30:00Z', places: [MOSCOW, VRINDAVAN] });
        return { phone, store: await launchStore(phone) };
    }

    test('delivers the eve alert once', async () => {
        const { phone, store } = await launchBeforeMove();
        activatePlace(store, 'place-1');
        for (let syncCount = 0; syncCount < 5; syncCount++) {
            await jest.advanceTimersByTimeAsync(45_000);
            await syncAlerts(store);
        }
        expect(phone.getState().deliveredAlerts).toMatchObject([{ title: 'Tomorrow: Bhaimi Ekadashi' }]);
    });

    test('does not empty the queue first', async () => {
        const { phone, store } = await launchBeforeMove();
        const queueLengths = [];
        phone.subscribe(({ pendingAlerts }) => queueLengths.push(pendingAlerts.length));
        activatePlace(store, 'place-1');
        await flushPromises();
        expect(queueLengths.at(-1)).toBe(60);
        expect(Math.min(...queueLengths)).toBeGreaterThan(50);
    });

    test('leaves no alert at a Moscow time when scheduling fails', async () => {
        const { phone, store } = await launchBeforeMove();
        phone.setState({ schedulerMode: 'failing' });
        activatePlace(store, 'place-1');
        await flushPromises();
        expect(phone.getState().pendingAlerts).toEqual([]);
    });
});

test('a scheduling call that never settles does not block later runs', async () => {
    const phone = setUpPhone();
    interceptSchedule(phone, jest.fn().mockReturnValueOnce(new Promise(() => {})));
    const store = createAppStore(phone.services);
    handleAppOpen(store);
    await jest.advanceTimersByTimeAsync(30_000);
    expect(store.getState().queueStatus.hasSyncError).toBe(true);
    await syncAlerts(store);
    expect(phone.getState().pendingAlerts).toHaveLength(60);
});

test('one rejected alert does not stop the rest', async () => {
    const phone = setUpPhone();
    interceptSchedule(phone, jest.fn().mockRejectedValueOnce(new Error('rejected')));
    const store = await launchStore(phone);
    expect(phone.getState().pendingAlerts).toHaveLength(59);
    expect(store.getState().queueStatus.failedCount).toBe(1);
});

test('the status and the records exclude alerts that the device dropped without an error', async () => {
    const phone = setUpPhone();
    const { schedule } = phone.services.alertScheduler;
    phone.services.alertScheduler.schedule = async (alert) =>
        phone.getState().pendingAlerts.length < 10 && schedule(alert);
    const store = await launchStore(phone);
    expect(store.getState().queueStatus).toMatchObject({
        queueUntil: phone.getState().pendingAlerts[9].fireAt,
        failedCount: 50,
    });
    expect(JSON.parse(phone.services.storage.items[ALERTS_KEY]).alerts).toHaveLength(10);
});

test.each(['listPending', 'cancel'])('a failure of %s is reported in the status', async (method) => {
    const phone = setUpPhone();
    const store = await launchStore(phone);
    jest.spyOn(phone.services.alertScheduler, method).mockRejectedValue(new Error('failed'));
    updateSettings(store, { remindAt: false });
    await flushPromises();
    expect(store.getState().queueStatus.hasSyncError).toBe(true);
});

test('an alert due during a reschedule is delivered once', async () => {
    const phone = setUpPhone();
    const store = await launchStore(phone);
    const [dueAlert] = phone.getState().pendingAlerts;
    phone.setClock(dueAlert.fireAt - 100);
    interceptSchedule(phone, () => jest.advanceTimersByTime(200));
    await syncAlerts(store);
    expect(phone.getState().deliveredAlerts).toEqual([dueAlert]);
    expect(store.getState().queueStatus.failedCount).toBe(0);
});

test('revoking the permission empties the queue', async () => {
    const phone = setUpPhone();
    const store = await launchStore(phone);
    phone.setState({ notificationPermission: 'blocked' });
    await handleAppOpen(store);
    expect(phone.getState().pendingAlerts).toEqual([]);
});

describe('with the app open across the midnight of the place', () => {
    async function startBeforeMidnight() {
        const phone = setUpPhone({ now: '2027-02-14T23:59:58-05:00', places: [NEW_YORK] });
        const store = createAppStore(phone.services);
        startApp(store);
        await flushPromises();
        return { phone, store };
    }

    test('the queue is scheduled again', async () => {
        const { phone } = await startBeforeMidnight();
        phone.setState({ pendingAlerts: [] });
        await jest.advanceTimersByTimeAsync(3000);
        expect(phone.getState().pendingAlerts).toHaveLength(60);
    });

    test.each([
        [null, null],
        ['2027-02-15', null],
        ['2027-02-20', '2027-02-20'],
    ])('the browsed date %s becomes %s', async (date, expectedDate) => {
        const { store } = await startBeforeMidnight();
        browseDate(store, date);
        await jest.advanceTimersByTimeAsync(3000);
        expect(store.getState()).toMatchObject({ browsedDate: expectedDate, schedule: { today: '2027-02-15' } });
    });

    test('no timer runs in the background', async () => {
        const { phone } = await startBeforeMidnight();
        phone.setState({ isInForeground: false });
        expect(jest.getTimerCount()).toBe(0);
    });
});

describe('the background task', () => {
    async function setUpAgedQueue() {
        const phone = setUpPhone({ places: [{ ...MOSCOW, mode: 'gps' }] });
        await launchStore(phone);
        phone.setClock(Date.now() + 5 * DAY_MS);
        return phone;
    }

    test('refills the queue and moves the request to open the app to its end', async () => {
        const phone = await setUpAgedQueue();
        await extendAlertQueue(phone.services);
        const { pendingAlerts } = phone.getState();
        expect(pendingAlerts).toHaveLength(60);
        expect(pendingAlerts.findIndex((alert) => alert.body.includes('Open Trikala'))).toBe(56);
    });

    test('loses nothing when interrupted', async () => {
        const phone = await setUpAgedQueue();
        const previousAlerts = phone.getState().pendingAlerts;
        const snapshots = [];
        interceptSchedule(phone, () => snapshots.push(phone.getState().pendingAlerts));
        await extendAlertQueue(phone.services);
        expect(snapshots).toHaveLength(60);
        for (const alerts of snapshots) {
            expect(alerts.map(({ id }) => id)).toEqual(expect.arrayContaining(previousAlerts.map(({ id }) => id)));
            expect(alerts.some(({ body }) => body.includes('Open Trikala'))).toBe(true);
        }
    });

    test('reads no location', async () => {
        const phone = await setUpAgedQueue();
        const getCurrentPosition = jest.spyOn(phone.services.locator, 'getCurrentPosition');
        await extendAlertQueue(phone.services);
        expect(getCurrentPosition).not.toHaveBeenCalled();
    });

    test('schedules nothing without permission', async () => {
        const phone = setUpPhone({ notificationPermission: 'blocked' });
        await extendAlertQueue(phone.services);
        expect(phone.getState().pendingAlerts).toEqual([]);
    });
});
