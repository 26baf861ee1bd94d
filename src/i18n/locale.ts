import type { TFunction } from 'i18next';
import type { Language, Titled } from '@/types/model';
import { i18n } from './translations';

/** Everything that the wording of a date, time or message depends on. */
export interface Locale {
    t: TFunction;
    language: Language;
    uses24HourClock: boolean;
    /** The zone in which instants are shown. */
    timeZone: string;
}

export function createLocale(options: Omit<Locale, 't'>): Locale {
    return { ...options, t: i18n.getFixedT(options.language) };
}

export function getTitle(item: Titled, language: Language): string {
    return language === 'ru' ? item.titleRu : item.titleEn;
}

export function joinTitles(items: Titled[], language: Language): string {
    return items.map((item) => getTitle(item, language)).join('; ');
}
