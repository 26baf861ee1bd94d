const LARGE_LIBRARIES = /node_modules\/(@react-navigation|react-native-(gesture-handler|reanimated|screens|svg))\//;

module.exports = {
    presets: ['babel-preset-expo'],
    env: {
        test: {
            // Metro implements import() itself; Jest needs it compiled to require().
            plugins: ['dynamic-import-node'],
        },
    },
    overrides: [
        {
            // Like Metro's inline requires, this spares Jest the modules that the app never uses.
            test: (filename) => LARGE_LIBRARIES.test(filename),
            env: { test: { presets: [['babel-preset-expo', { lazyImports: () => true }]] } },
        },
    ],
};
