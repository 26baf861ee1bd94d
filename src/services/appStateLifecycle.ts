import { AppState } from 'react-native';
import type { Lifecycle } from './types';

/** The iOS state `inactive`, as under a system prompt, counts as foreground and is not reported. */
export const appStateLifecycle: Lifecycle = {
    isInForeground: () => AppState.currentState !== 'background',

    subscribe(listener) {
        const subscription = AppState.addEventListener('change', (state) => {
            if (state === 'active' || state === 'background') {
                listener(state === 'active');
            }
        });
        return () => subscription.remove();
    },
};
