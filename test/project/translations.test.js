import { i18n, TRANSLATIONS } from '@/i18n/translations';

function flattenStrings(value, key = '') {
    return typeof value === 'string'
        ? [[key, value]]
        : Object.entries(value).flatMap(([name, child]) => flattenStrings(child, `${key}.${name}`));
}

/** Lists each key, without its plural suffix, together with its placeholders. */
function listSignatures(strings) {
    const signatures = flattenStrings(strings).map(
        ([key, text]) => `${key.replace(/_\w+$/, '')} ${(text.match(/{{\w+}}/g) ?? []).sort()}`,
    );
    return new Set(signatures);
}

test('both languages have the same keys and placeholders', () => {
    expect(listSignatures(TRANSLATIONS.ru)).toEqual(listSignatures(TRANSLATIONS.en));
});

test('every Russian string but the name of English is in Cyrillic', () => {
    expect(flattenStrings(TRANSLATIONS.ru).filter(([, text]) => !/[а-яё]/i.test(text))).toEqual([
        ['.settings.languageName.en', 'English'],
    ]);
});

test.each([
    [2, 'Через 2 дня'],
    [5, 'Через 5 дней'],
    [11, 'Через 11 дней'],
    [21, 'Через 21 день'],
])('the Russian plural of %d works without native Intl.PluralRules', (count, expected) => {
    expect(Intl.PluralRules.polyfill).toBe(true);
    expect(i18n.t('date.inDays', { lng: 'ru', count })).toBe(expected);
});
