import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage, Services } from '@/services/types';
import type { Instant } from '@/types/model';
import { createAlertScheduler, deliverDueAlerts } from './alertScheduler';
import { createGeocoder } from './geocoder';
import { createLocator } from './locator';
import { DEFAULT_PHONE_STATE, subscribeToField, type PhoneState, type PhoneStore } from './phoneState';

export interface Phone extends PhoneStore {
    services: Services;
    deliverDueAlerts(): void;
    /** Sets the clock and delivers the alerts that are due by then. */
    setClock(instant: Instant): void;
}

/** Creates a simulated device whose services follow its state. */
export function createPhone(storage: KeyValueStorage, initialState: Partial<PhoneState> = {}): Phone {
    const phone = createStore<PhoneState>(() => ({ ...DEFAULT_PHONE_STATE, ...initialState }));
    const clock = { getNow: () => Date.now() + phone.getState().clockOffsetMs };

    const services: Services = {
        alertScheduler: createAlertScheduler(phone, clock),
        backgroundTask: { register: async () => undefined },
        clock,
        device: {
            getPreferences() {
                const { timeZone, language, uses24HourClock } = phone.getState();
                return { timeZone, language, uses24HourClock };
            },
            createUuid: () => crypto.randomUUID(),
            openSettings: async () => phone.setState({ isSettingsOpen: true, isInForeground: false }),
        },
        geocoder: createGeocoder(phone),
        lifecycle: {
            isInForeground: () => phone.getState().isInForeground,
            subscribe: (listener) => subscribeToField(phone, 'isInForeground', listener),
        },
        locator: createLocator(phone),
        network: {
            isOnline: async () => phone.getState().isOnline,
            subscribe: (listener) => subscribeToField(phone, 'isOnline', listener),
        },
        storage,
    };

    return {
        ...phone,
        services,
        deliverDueAlerts: () => deliverDueAlerts(phone, clock),
        setClock(instant) {
            phone.setState({ clockOffsetMs: instant - Date.now() });
            deliverDueAlerts(phone, clock);
        },
    };
}
