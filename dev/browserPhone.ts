import AsyncStorage from '@react-native-async-storage/async-storage';
import { SECOND_MS } from '@/core/time/instant';
import { appStateLifecycle } from '@/services/appStateLifecycle';
import { expoDevice } from '@/services/expoDevice';
import { createPhone, type Phone } from '../test/standins/phone';
import type { PhoneState } from '../test/standins/phoneState';

const PHONE_KEY = 'simulator.phone';

/** Creates a simulated phone that starts from the browser's zone and language, and keeps changes across reloads. */
export function createBrowserPhone(): Phone {
    const { timeZone, language } = expoDevice.getPreferences();
    const browserState: Record<string, unknown> = { timeZone, language };
    const savedState: Partial<PhoneState> = JSON.parse(localStorage.getItem(PHONE_KEY) ?? '{}');
    const launchState = { isInForeground: true, isSettingsOpen: false, openPrompt: null };
    const phone = createPhone(AsyncStorage, { ...browserState, ...savedState, ...launchState });

    addEventListener('pagehide', () => {
        const entries = Object.entries(phone.getState()).filter(([key, value]) => value !== browserState[key]);
        localStorage.setItem(PHONE_KEY, JSON.stringify(Object.fromEntries(entries)));
    });
    appStateLifecycle.subscribe((isInForeground) => phone.setState({ isInForeground }));
    addEventListener('online', () => phone.setState({ isOnline: true }));
    addEventListener('offline', () => phone.setState({ isOnline: false }));
    setInterval(phone.deliverDueAlerts, SECOND_MS);
    return phone;
}
