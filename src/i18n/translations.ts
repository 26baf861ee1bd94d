// Hermes has no Intl.PluralRules, which i18next needs for Russian plurals.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import englishCalendar from './en/calendar';
import englishPlaces from './en/places';
import englishScreens from './en/screens';
import russianCalendar from './ru/calendar';
import russianPlaces from './ru/places';
import russianScreens from './ru/screens';

const en = { ...englishCalendar, ...englishPlaces, ...englishScreens };
const ru: typeof en = { ...russianCalendar, ...russianPlaces, ...russianScreens };

export const TRANSLATIONS = { en, ru };

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof en };
    }
}

export const i18n = createInstance();

void i18n.init({
    resources: { en: { translation: en }, ru: { translation: ru } },
    lng: 'en',
    fallbackLng: false,
    initAsync: false,
    // Output goes to native text views and notifications, never to HTML.
    interpolation: { escapeValue: false },
});
