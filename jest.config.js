const { availableParallelism } = require('node:os');

const ESM_PACKAGES = 'p-limit|p-timeout|yocto-queue|react-error-boundary';
const DEVICE_ZONES = ['UTC', 'Pacific/Kiritimati', 'America/Santiago'];

const sharedConfig = {
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    roots: ['<rootDir>/src', '<rootDir>/test'],
    setupFiles: ['<rootDir>/test/support/removeApisMissingFromHermes.js'],
    sandboxInjectedGlobals: ['Math'],
};

function createNodeProject(displayName, directory, timeZone = 'UTC') {
    return {
        ...sharedConfig,
        displayName,
        testMatch: [`<rootDir>/test/${directory}/**/*.test.js`],
        testEnvironment: '<rootDir>/test/support/TimeZoneEnvironment.js',
        testEnvironmentOptions: { timeZone },
        transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES}|expo/virtual))`],
    };
}

function createNativeProject(platform) {
    const preset = require(`jest-expo/${platform}/jest-preset`);
    return {
        ...sharedConfig,
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ['<rootDir>/test/native/**/*.test.js'],
        setupFiles: [
            ...sharedConfig.setupFiles,
            'react-native-gesture-handler/jestSetup',
            '<rootDir>/test/support/mockNativeViews.js',
        ],
        transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
            pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
        ),
    };
}

module.exports = {
    testTimeout: 120_000,
    maxWorkers: availableParallelism(),
    projects: [
        ...DEVICE_ZONES.map((timeZone) => createNodeProject(`core ${timeZone}`, 'core', timeZone)),
        createNodeProject('store', 'store', 'Asia/Kathmandu'),
        createNodeProject('project', 'project'),
        createNativeProject('ios'),
        createNativeProject('android'),
    ],
};
