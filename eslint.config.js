const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const TOOLING_IMPORTS = ['**/test/**', '**/dev/**', '**/scripts/**', 'node:*'];
const SCREEN_IMPORTS = ['**/screens/**'];
const VIEW_IMPORTS = [...SCREEN_IMPORTS, '**/components/**', '**/routes/**'];
const IMPURE_IMPORTS = [
    'react*',
    '@react*/**',
    'expo*',
    '@expo*/**',
    'zustand*',
    '**/store/**',
    '**/services/**',
    '**/i18n/**',
];

function restrictImports(files, patterns) {
    return { files, rules: { 'no-restricted-imports': ['error', { patterns: [...TOOLING_IMPORTS, ...patterns] }] } };
}

const HERMES_RESTRICTIONS = [
    {
        selector: 'MemberExpression[object.name="Intl"][property.name!="DateTimeFormat"]',
        message: 'Hermes lacks most of Intl.',
    },
    {
        selector:
            'MemberExpression[property.name=/^(toLocale|formatToParts$|[gs]et(FullYear|Date|Hours|Minutes|TimezoneOffset)$)/]',
        message: 'Device-local Date methods and formatToParts are unreliable on Hermes. Use core/time.',
    },
];

const CLOCK_RESTRICTION = {
    selector:
        'MemberExpression[object.name="Date"][property.name="now"], NewExpression[callee.name="Date"][arguments.length!=1]',
    message: 'Take the time as a parameter or from the Clock service.',
};

module.exports = defineConfig([
    { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
    expoConfig,
    prettierConfig,
    { files: ['**/*.js'], languageOptions: { globals: globals.node } },
    { files: ['test/**/*.js'], languageOptions: { globals: globals.jest } },
    {
        files: ['src/**'],
        rules: {
            'no-restricted-globals': ['error', 'crypto', 'document', 'localStorage', 'window'],
            'no-restricted-syntax': ['error', ...HERMES_RESTRICTIONS, CLOCK_RESTRICTION],
        },
    },
    restrictImports(['index.ts', 'src/**'], []),
    restrictImports(['src/components/**'], SCREEN_IMPORTS),
    restrictImports(['src/store/**'], VIEW_IMPORTS),
    restrictImports(['src/services/**', 'src/i18n/**'], [...VIEW_IMPORTS, '**/store/**']),
    restrictImports(['src/core/**'], [...VIEW_IMPORTS, ...IMPURE_IMPORTS]),
]);
