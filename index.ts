import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import App from '@/App';
import { appStateLifecycle } from '@/services/appStateLifecycle';
import { createExpoAlertScheduler } from '@/services/expoAlertScheduler';
import { defineBackgroundTask } from '@/services/expoBackgroundTask';
import { expoDevice } from '@/services/expoDevice';
import { createExpoGeocoder } from '@/services/expoGeocoder';
import { expoLocator } from '@/services/expoLocator';
import { expoNetwork } from '@/services/expoNetwork';
import type { Services } from '@/services/types';
import { extendAlertQueue } from '@/store/alerts/extendAlertQueue';

// App hides the splash screen once the profile and the fonts have loaded or failed.
void preventAutoHideAsync();

const services: Services = {
    alertScheduler: createExpoAlertScheduler(),
    backgroundTask: defineBackgroundTask(() => extendAlertQueue(services)),
    clock: { getNow: () => Date.now() },
    device: expoDevice,
    geocoder: createExpoGeocoder(),
    lifecycle: appStateLifecycle,
    locator: expoLocator,
    network: expoNetwork,
    storage: AsyncStorage,
};

registerRootComponent(() => createElement(App, { services }));
