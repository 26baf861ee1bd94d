import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Profiler } from 'react';
import { DeviceEventEmitter, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import App from '@/App';
import { PROFILE_KEY } from '@/store/persistence/profile';
import '../../index';
import { resetSystem, system, tapNotification } from '../standins/expoNotifications';
import { buildProfileJson, MOSCOW } from '../support/places';
import { flushPromises, setUpPhone } from '../support/storeHarness';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-notifications', () => require('../standins/expoNotifications'));
jest.mock('expo-location', () => require('../standins/expoLocation'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
    BackgroundTaskResult: { Success: 1, Failed: 2 },
    registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
    getCalendars: () => [{ timeZone: 'Asia/Calcutta', uses24hourClock: true }],
    getLocales: () => [{ languageCode: 'uk' }, { languageCode: 'ru' }],
}));

const isAndroid = Platform.OS === 'android';

async function renderApp(element) {
    render(element);
    await act(flushPromises);
}

async function pressText(text) {
    fireEvent.press(await screen.findByText(text));
    await act(flushPromises);
}

describe('the production entry with its real services', () => {
    const [[Root]] = registerRootComponent.mock.calls;

    async function saveMoscow() {
        system.permission = 'granted';
        await AsyncStorage.setItem(PROFILE_KEY, buildProfileJson([MOSCOW]));
    }

    beforeEach(async () => {
        jest.useFakeTimers({ now: Date.parse('2027-02-14T09:00:00Z') });
        resetSystem();
        await AsyncStorage.clear();
    });

    test('goes from a fresh install to Day with 60 queued alerts', async () => {
        await renderApp(<Root />);
        await pressText('По геолокации');
        expect(await screen.findByText('Vrindavan')).toBeOnTheScreen();
        await waitFor(() => expect(system.armedIds.size).toBe(60));
    });

    test('names the Android channels in the language of the app', async () => {
        await saveMoscow();
        await renderApp(<Root />);
        expect([...system.channels.values()].map(({ name }) => name)).toEqual(
            isAndroid ? ['Сандхьи', 'Праздники и посты'] : [],
        );
    });

    test('opens the date of the alert that launched it', async () => {
        await saveMoscow();
        tapNotification({ date: '2027-02-17' });
        await renderApp(<Root />);
        expect(await screen.findByText('Бхайми-экадаши')).toBeOnTheScreen();
    });

    test('registers the task that it defines', async () => {
        await renderApp(<Root />);
        expect(registerTaskAsync).toHaveBeenCalledWith(defineTask.mock.calls[0][0], expect.any(Object));
    });

    test('fills the queue from the background task without mounting a view', async () => {
        await saveMoscow();
        const [[, runTask]] = defineTask.mock.calls;
        await runTask();
        expect(system.armedIds.size).toBe(60);
    });
});

describe('the screens', () => {
    test.each([
        [-120, 'Monday, 15 February'],
        [-30, 'Sunday, 14 February'],
        [120, 'Sunday, 14 February'],
    ])('a swipe of %d points from today shows %s', async (translationX, expectedDate) => {
        await renderApp(<App services={setUpPhone().services} />);
        fireGestureHandler(getByGestureTestId('swipe-pager'), [{ translationX, velocityX: 0 }]);
        await act(flushPromises);
        expect(screen.getByText(expectedDate)).toBeOnTheScreen();
    });

    test('a clock tick renders nothing until a displayed minute changes', async () => {
        const onRender = jest.fn();
        const { services } = setUpPhone({ now: '2027-02-17T12:36:35+03:00' });
        await renderApp(
            <Profiler id='app' onRender={onRender}>
                <App services={services} />
            </Profiler>,
        );
        await act(() => jest.advanceTimersByTimeAsync(2000));
        onRender.mockClear();
        await act(() => jest.advanceTimersByTimeAsync(30_000));
        expect(onRender).not.toHaveBeenCalled();
        await act(() => jest.advanceTimersByTimeAsync(30_000));
        expect(screen.getByText('30 min left')).toBeOnTheScreen();
    });

    test('Settings has the battery saver advice on Android only', async () => {
        await renderApp(<App services={setUpPhone().services} />);
        await pressText('Settings');
        expect(screen.queryAllByText(/Battery savers/)).toHaveLength(isAndroid ? 1 : 0);
    });

    test('a switch has the label property that the native view reads', async () => {
        await renderApp(<App services={setUpPhone().services} />);
        await pressText('Settings');
        expect(screen.getByLabelText('24 min before')).toHaveProp('accessibilityLabel', '24 min before');
    });

    test('coordinate fields use a keyboard with a minus key', async () => {
        await renderApp(<App services={setUpPhone({ places: [] }).services} />);
        await pressText('Enter manually');
        expect(screen.getByLabelText('Latitude')).toHaveProp(
            'keyboardType',
            isAndroid ? 'default' : 'numbers-and-punctuation',
        );
    });

    test('the hardware back button closes the library search, on Android only', async () => {
        await renderApp(<App services={setUpPhone().services} />);
        await pressText('Library');
        fireEvent.press(screen.getByLabelText('Search the library'));
        await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
        expect(screen.queryAllByLabelText('Close search')).toHaveLength(isAndroid ? 0 : 1);
        expect(screen.getByText('Mohini Ekadashi')).toBeOnTheScreen();
    });

    test('a rendering error shows a way to recover', async () => {
        const { services } = setUpPhone();
        await renderApp(<App services={services} />);
        const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
        const brokenClock = jest.spyOn(services.clock, 'getNow').mockReturnValue(NaN);
        await pressText('Moscow');
        expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
        brokenClock.mockRestore();
        consoleError.mockRestore();
        await pressText('Try again');
        expect(screen.getByText('Brahma-muhurta')).toBeOnTheScreen();
    });
});
