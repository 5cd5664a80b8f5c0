const TRANSFORMED_PACKAGES = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    'standard-navigation',
    '@shopify/flash-list',
    'immer',
    'react-redux',
    '@reduxjs',
    '@exodus/bytes',
    'iconv-lite',
];

const sharedOptions = {
    roots: ['<rootDir>/src', '<rootDir>/app', '<rootDir>/test'],
    transformIgnorePatterns: [
        `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
        '/node_modules/react-native-reanimated/plugin/',
        '/node_modules/@react-native/babel-preset/',
    ],
};

function createNativeProject(platform) {
    return {
        ...sharedOptions,
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ['**/*.test.tsx'],
        resolver: 'react-native-worklets/jest/resolver.js',
        setupFilesAfterEnv: ['<rootDir>/test/setupNative.ts'],
    };
}

// A `.test.ts` file runs once in plain Node; a `.test.tsx` file runs on both native presets.
module.exports = {
    testTimeout: 120_000,
    // Each test file loads the whole app. A worker with a larger heap needs more than the 500 ms that Jest allows it to exit.
    workerIdleMemoryLimit: '800MB',
    projects: [
        { ...sharedOptions, displayName: 'domain', testMatch: ['**/*.test.ts'] },
        createNativeProject('ios'),
        createNativeProject('android'),
    ],
};
