import { Platform } from 'react-native';
import { createExpoAlertScheduler } from '@/services/expoAlertScheduler';
import { syncAlerts } from '@/store/alerts/syncAlerts';
import {
    AndroidImportance,
    deliverDueRequests,
    resetSystem,
    system,
    tapNotification,
} from '../standins/expoNotifications';
import { launchStore, setUpPhone } from '../support/storeHarness';

jest.mock('expo-notifications', () => require('../standins/expoNotifications'));

const isAndroid = Platform.OS === 'android';
const CHANNEL_NAMES = { sandhya: 'Sandhyas', festival: 'Festivals' };

function buildAlert(id, delaySeconds, type = 'sandhyaAt') {
    return { id, fireAt: Date.now() + delaySeconds * 1000, type, date: '2027-02-17', title: 'Title', body: 'Body' };
}

function setUpStandIn() {
    const phone = setUpPhone({ notificationPermission: 'askable' });
    return {
        scheduler: phone.services.alertScheduler,
        tapAlert: (date) => phone.setState({ tappedDate: date }),
        requestPermission(isAllowed) {
            const request = phone.services.alertScheduler.permission.request();
            phone.setState({ notificationPermission: isAllowed ? 'granted' : 'blocked' });
            return request;
        },
    };
}

function setUpExpoAdapter() {
    const phone = setUpPhone();
    resetSystem();
    const scheduler = createExpoAlertScheduler();
    phone.services.alertScheduler = scheduler;
    return {
        phone,
        scheduler,
        tapAlert: (date) => tapNotification({ date }),
        requestPermission(isAllowed) {
            system.promptAnswer = isAllowed ? 'granted' : 'denied';
            return scheduler.permission.request();
        },
    };
}

describe.each([
    ['the stand-in', setUpStandIn],
    ['the Expo adapter', setUpExpoAdapter],
])('the AlertScheduler contract on %s', (_, setUp) => {
    test('permission is askable before the first prompt', async () => {
        expect(await setUp().scheduler.permission.getState()).toBe('askable');
    });

    test.each([
        [true, 'granted'],
        [false, 'blocked'],
    ])('answering %s to the prompt gives %s', async (isAllowed, expectedState) => {
        const { scheduler, requestPermission } = setUp();
        await scheduler.configureChannels(CHANNEL_NAMES);
        expect(await requestPermission(isAllowed)).toBe(expectedState);
    });

    test('pending alerts are listed whole, in firing order', async () => {
        const { scheduler } = setUp();
        await Promise.all([buildAlert('b', 20), buildAlert('a', 10), buildAlert('c', 30)].map(scheduler.schedule));
        expect(await scheduler.listPending()).toEqual([buildAlert('a', 10), buildAlert('b', 20), buildAlert('c', 30)]);
    });

    test('the same id replaces the pending alert', async () => {
        const { scheduler } = setUp();
        await scheduler.schedule(buildAlert('a', 10));
        await scheduler.schedule(buildAlert('a', 20));
        expect(await scheduler.listPending()).toEqual([buildAlert('a', 20)]);
    });

    test('a past alert is not queued', async () => {
        const { scheduler } = setUp();
        await Promise.allSettled([scheduler.schedule(buildAlert('a', -1))]);
        expect(await scheduler.listPending()).toEqual([]);
    });

    test('at least 60 alerts fit, and the list omits those beyond the cap', async () => {
        const { scheduler } = setUp();
        await Promise.allSettled(
            Array.from({ length: 501 }, (_, index) => scheduler.schedule(buildAlert(`id-${index}`, index + 1))),
        );
        const pendingCount = (await scheduler.listPending()).length;
        expect(pendingCount).toBeGreaterThanOrEqual(60);
        expect(pendingCount).toBeLessThan(501);
    });

    test.each([
        ['cancel', ['b']],
        ['cancelAll', []],
    ])('%s leaves %j', async (method, expectedIds) => {
        const { scheduler } = setUp();
        await Promise.all([buildAlert('a', 10), buildAlert('b', 20)].map(scheduler.schedule));
        await scheduler[method]('a');
        expect((await scheduler.listPending()).map(({ id }) => id)).toEqual(expectedIds);
    });

    test('a tap before the first subscription is reported once', () => {
        const { scheduler, tapAlert } = setUp();
        const listener = jest.fn();
        tapAlert('2027-02-17');
        const unsubscribe = scheduler.subscribeToTaps(listener);
        unsubscribe();
        scheduler.subscribeToTaps(listener);
        expect(listener.mock.calls).toEqual([['2027-02-17']]);
    });

    test('a tap during a subscription is reported', () => {
        const { scheduler, tapAlert } = setUp();
        const listener = jest.fn();
        scheduler.subscribeToTaps(listener);
        tapAlert('2027-02-18');
        expect(listener.mock.calls).toEqual([['2027-02-18']]);
    });
});

describe('the Expo adapter', () => {
    test.each([
        ['sandhyaBefore', 'sandhya', 'timeSensitive'],
        ['festivalEve', 'festival', 'active'],
    ])('sends %s on the %s channel as %s, with the default sound', async (type, channelId, interruptionLevel) => {
        await setUpExpoAdapter().scheduler.schedule(buildAlert('a', 10, type));
        expect(system.requests.get('a')).toMatchObject({
            content: { interruptionLevel, sound: true },
            trigger: { channelId },
        });
    });

    test('shows and sounds an alert while the app is open', async () => {
        setUpExpoAdapter();
        expect(await system.handler.handleNotification()).toMatchObject({
            shouldShowBanner: true,
            shouldPlaySound: true,
        });
    });

    test('reports a channel that the user turned off, on Android only', async () => {
        const { scheduler } = setUpExpoAdapter();
        await scheduler.configureChannels(CHANNEL_NAMES);
        system.channels.forEach((channel) => Object.assign(channel, { importance: AndroidImportance.NONE }));
        expect(await scheduler.listMutedChannels()).toEqual(isAndroid ? ['sandhya', 'festival'] : []);
    });
});

describe('the queue on the Expo adapter', () => {
    async function launchWithQueue() {
        const { phone, scheduler } = setUpExpoAdapter();
        system.permission = 'granted';
        const store = await launchStore(phone);
        const [firstAlert] = await scheduler.listPending();
        return { phone, scheduler, store, firstAlert };
    }

    test.each([-500, 0, 50, 3000])(
        'an alert due %d ms after a slow reschedule starts is delivered once',
        async (leadMs) => {
            const { scheduler, store, firstAlert } = await launchWithQueue();
            const { schedule } = scheduler;
            scheduler.schedule = (alert) => {
                jest.advanceTimersByTime(100);
                return schedule(alert);
            };
            jest.setSystemTime(firstAlert.fireAt - leadMs);
            await syncAlerts(store);
            deliverDueRequests();
            expect(system.delivered).toMatchObject([{ identifier: firstAlert.id }]);
        },
    );

    test('a synchronization clears expired alerts from the tray and keeps the one that names the parana', async () => {
        const { store } = await launchWithQueue();
        jest.setSystemTime(Date.parse('2027-02-16T22:00:00+03:00'));
        deliverDueRequests();
        await syncAlerts(store);
        const ids = system.delivered.map(({ identifier }) => identifier);
        expect(ids).toContain('2027-02-17-festival-eve');
        expect(ids.filter((id) => !id.includes('festival'))).toEqual([]);
    });

    test('a launch after a force-stop arms every listed alert again, including an imminent one', async () => {
        const { phone, firstAlert } = await launchWithQueue();
        system.armedIds.clear();
        jest.setSystemTime(firstAlert.fireAt - 2000);
        await launchStore(phone);
        expect(system.armedIds.size).toBe(60);
    });
});
