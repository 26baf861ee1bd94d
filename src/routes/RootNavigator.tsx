import {
    DarkTheme,
    NavigationContainer,
    StackActions,
    useNavigationContainerRef,
    type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import AboutScreen from '@/screens/AboutScreen/AboutScreen';
import ArticleScreen from '@/screens/ArticleScreen/ArticleScreen';
import CitySearchScreen from '@/screens/CitySearchScreen/CitySearchScreen';
import ManualEntryScreen from '@/screens/ManualEntryScreen/ManualEntryScreen';
import MyLocationScreen from '@/screens/MyLocationScreen/MyLocationScreen';
import OnboardingScreen from '@/screens/OnboardingScreen/OnboardingScreen';
import PlacesScreen from '@/screens/PlacesScreen/PlacesScreen';
import ZonePickerScreen from '@/screens/ZonePickerScreen/ZonePickerScreen';
import { useAppState, useAppStore } from '@/store/hooks';
import { browseDate } from '@/store/scheduleActions';
import { tokens } from '@/tokens';
import TabNavigator from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

const THEME: Theme = {
    ...DarkTheme,
    colors: { ...DarkTheme.colors, background: tokens.color.page, primary: tokens.color.accent },
};

export default function RootNavigator() {
    const store = useAppStore();
    const hasSchedule = useAppState((state) => state.schedule !== null);
    const navigationRef = useNavigationContainerRef<RootStackParamList>();
    const [isNavigationReady, setIsNavigationReady] = useState(false);

    useEffect(() => {
        if (!isNavigationReady || !hasSchedule) {
            return undefined;
        }
        return store.services.alertScheduler.subscribeToTaps((date) => {
            browseDate(store, date);
            navigationRef.dispatch(StackActions.popTo('Tabs', { screen: 'Day' }));
        });
    }, [isNavigationReady, hasSchedule, store, navigationRef]);

    return (
        <NavigationContainer
            ref={navigationRef}
            theme={THEME}
            documentTitle={{ enabled: false }}
            onReady={() => setIsNavigationReady(true)}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
                {hasSchedule ? (
                    <>
                        <Stack.Screen name='Tabs' component={TabNavigator} />
                        <Stack.Screen name='Article' component={ArticleScreen} />
                        <Stack.Screen name='Places' component={PlacesScreen} />
                        <Stack.Screen name='About' component={AboutScreen} />
                    </>
                ) : (
                    <Stack.Screen name='Onboarding' component={OnboardingScreen} />
                )}
                {/* A change of navigationKey removes these screens from the stack when onboarding ends. */}
                <Stack.Group navigationKey={hasSchedule ? 'main' : 'onboarding'}>
                    <Stack.Screen name='CitySearch' component={CitySearchScreen} />
                    <Stack.Screen name='MyLocation' component={MyLocationScreen} />
                    <Stack.Screen name='ManualEntry' component={ManualEntryScreen} />
                    <Stack.Screen name='ZonePicker' component={ZonePickerScreen} />
                </Stack.Group>
            </Stack.Navigator>
        </NavigationContainer>
    );
}
