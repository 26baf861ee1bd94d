import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { CurrentSchedule } from '@/core/schedule';
import type { Locale } from '@/i18n/locale';
import { i18n } from '@/i18n/translations';
import type { Place } from '@/types/model';
import type { AppStore } from './appStore';
import { selectActivePlace, selectLanguage, type AppState } from './state';

export const AppStoreContext = createContext<AppStore | null>(null);
export const LocaleContext = createContext<Locale | null>(null);

function requireValue<Value>(value: Value | null | undefined, name: string): Value {
    if (value === null || value === undefined) {
        throw new Error(`${name} is not available in this part of the component tree`);
    }
    return value;
}

export function useAppStore(): AppStore {
    return requireValue(useContext(AppStoreContext), 'AppStoreContext');
}

/** Re-renders only when the selected value changes. */
export function useAppState<Value>(select: (state: AppState) => Value): Value {
    return useStore(useAppStore(), select);
}

/** For screens that are mounted only after a place is set. */
export function useActivePlace(): Place {
    return requireValue(useAppState(selectActivePlace), 'The active place');
}

/** For screens that are mounted only after a place is set. */
export function useSchedule(): CurrentSchedule {
    const schedule = useAppState((state) => state.schedule);
    return requireValue(schedule, 'The schedule');
}

export function useLocale(): Locale {
    return requireValue(useContext(LocaleContext), 'LocaleContext');
}

/** Derives the value of `LocaleContext` from the state. */
export function useDerivedLocale(): Locale {
    const language = useAppState(selectLanguage);
    const uses24HourClock = useAppState((state) => state.device.uses24HourClock);
    const timeZone = useAppState((state) => state.schedule?.observer.timeZone ?? state.device.timeZone);
    const { t } = useTranslation('translation', { i18n, lng: language, useSuspense: false });
    return useMemo(() => ({ t, language, uses24HourClock, timeZone }), [t, language, uses24HourClock, timeZone]);
}
