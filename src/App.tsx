import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import RootNavigator from '@/routes/RootNavigator';
import FaultScreen from '@/screens/FaultScreen/FaultScreen';
import type { Services } from '@/services/types';
import { createAppStore } from '@/store/appStore';
import { AppStoreContext, LocaleContext, useAppState, useAppStore, useDerivedLocale } from '@/store/hooks';
import { browseDate } from '@/store/scheduleActions';
import { handleAppOpen, startApp } from '@/store/startApp';
import { tokens } from '@/tokens';

interface AppProps {
    services: Services;
}

const FONTS = {
    [tokens.font.regular]: require('../assets/fonts/Inter_400Regular.ttf'),
    [tokens.font.bold]: require('../assets/fonts/Inter_600SemiBold.ttf'),
    [tokens.font.reading]: require('../assets/fonts/Literata_400Regular.ttf'),
    [tokens.font.readingItalic]: require('../assets/fonts/Literata_400Regular_Italic.ttf'),
    ...Ionicons.font,
};

function CrashFallback({ resetErrorBoundary }: FallbackProps) {
    return <FaultScreen fault='crash' onRetry={resetErrorBoundary} />;
}

function AppContent() {
    const store = useAppStore();
    const locale = useDerivedLocale();
    const loadStatus = useAppState((state) => state.loadStatus);
    const [areFontsLoaded, fontError] = useFonts(FONTS);
    const isSchedulePending = useAppState((state) => state.places.length > 0 && state.schedule === null);
    const isStarting = loadStatus === 'loading' || isSchedulePending || (!areFontsLoaded && !fontError);

    useEffect(() => {
        if (!isStarting) {
            SplashScreen.hide();
        }
    }, [isStarting]);

    if (isStarting) {
        return null;
    }
    return (
        <LocaleContext value={locale}>
            <ErrorBoundary FallbackComponent={CrashFallback} onReset={() => browseDate(store, null)}>
                {loadStatus === 'ready' ? (
                    <RootNavigator />
                ) : (
                    <FaultScreen fault={loadStatus} onRetry={() => handleAppOpen(store)} />
                )}
            </ErrorBoundary>
        </LocaleContext>
    );
}

export default function App({ services }: AppProps) {
    const [store] = useState(() => createAppStore(services));

    useEffect(() => startApp(store), [store]);

    return (
        <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <StatusBar style='light' />
                <AppStoreContext value={store}>
                    <AppContent />
                </AppStoreContext>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
