import { AMAVASYA, getPaksha, getPakshaTithi } from '@/core/calendar/tithi';
import type { LunarDate } from '@/core/library/articleIndex';
import type { Locale } from './locale';
import { TRANSLATIONS } from './translations';

export function capitalizeText(text: string): string {
    return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns the name as written inside a sentence, which is lower case in Russian. */
export function formatTithi({ language }: Locale, tithi: number): string {
    const { tithis, amavasya } = TRANSLATIONS[language];
    return tithi === AMAVASYA ? amavasya : tithis[getPakshaTithi(tithi) - 1]!;
}

/** Names the month, the paksha and, except for an ekadashi, the tithi. */
export function formatLunarDateParts(locale: Locale, { kind, month, tithi }: LunarDate): string[] {
    const parts = [locale.t(`month.${month}`), locale.t(`paksha.${getPaksha(tithi)}`)];
    return kind === 'ekadashi' ? parts : [...parts, formatTithi(locale, tithi)];
}

/** "Madhava · Gaura paksha · Dvadashi", prefixed with the kind of day for a person. */
export function formatLunarDate(locale: Locale, lunarDate: LunarDate): string {
    const { kind } = lunarDate;
    const text = formatLunarDateParts(locale, lunarDate).join(' · ');
    return kind === 'appearance' || kind === 'disappearance' ? `${locale.t(`library.kind.${kind}`)}: ${text}` : text;
}
