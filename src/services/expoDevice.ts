import { randomUUID as createUuid } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { normalizeZone } from '@/core/time/zoneCatalog';
import { isZoneSupported } from '@/core/time/zoneOffset';
import type { Device } from './types';

export const expoDevice: Device = {
    // Read on every call: Date and Intl keep the previous zone after travel for as long as the process lives.
    getPreferences() {
        const [calendar] = getCalendars();
        const timeZone = normalizeZone(calendar.timeZone ?? 'UTC');
        const languageCodes = getLocales().map((locale) => locale.languageCode);
        return {
            timeZone: isZoneSupported(timeZone) ? timeZone : 'UTC',
            language: languageCodes.find((code) => code === 'ru' || code === 'en') ?? 'en',
            uses24HourClock: calendar.uses24hourClock ?? true,
        };
    },
    createUuid,
    openSettings,
};
