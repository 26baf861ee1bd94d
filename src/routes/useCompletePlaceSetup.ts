import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useAppStore } from '@/store/hooks';
import { browseDate } from '@/store/scheduleActions';

/** Returns a function that runs `savePlace` once, ignoring a double tap, and then shows today on Day. */
export function useCompletePlaceSetup(): (savePlace: () => void) => void {
    const store = useAppStore();
    const navigation = useNavigation();
    const hasCompleted = useRef(false);

    return useCallback(
        (savePlace) => {
            if (hasCompleted.current) {
                return;
            }
            hasCompleted.current = true;
            const isOnboarding = store.getState().places.length === 0;
            savePlace();
            browseDate(store, null);
            // After onboarding, RootNavigator replaces the whole stack itself.
            if (!isOnboarding) {
                navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Day' }));
            }
        },
        [store, navigation],
    );
}
