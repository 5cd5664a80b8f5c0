const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const APP_FILES = ['index.tsx', 'app/**/*.{ts,tsx}', 'src/**/*.{ts,tsx}'];
const ADJACENT_TEST_FILES = ['**/__tests__/**', '**/*.test.{ts,tsx}'];
const TEST_FILES = [...ADJACENT_TEST_FILES, 'test/**', 'e2e/**/*.spec.ts'];

const IMPORT_ZONES = [
    {
        target: ['./index.tsx', './app', './src'],
        from: ['./dev', './test', './e2e', './benchmarks'],
        message: 'Production code cannot import development or test code.',
    },
    { target: './src', from: './app', message: 'Routes import src/, not the reverse.' },
    { target: './src/state', from: './src/components', message: 'Components import state, not the reverse.' },
    { target: './src/domain', from: './src', except: ['./domain'], message: 'Domain code imports only domain code.' },
];

const DOMAIN_RESTRICTED_IMPORTS = {
    regex: '^(react|@react|redux|@reduxjs/|expo|@expo|@shopify/|axios|i18next|node:)',
    message: 'Domain code is pure TypeScript: no React, Redux or I/O.',
};

// Node and Chromium have these built-ins, so no test would fail on them.
const HERMES_MESSAGE = 'Hermes does not implement this built-in.';
const HERMES_RESTRICTED_GLOBALS = ['crypto', 'Buffer', 'Iterator', 'Temporal', 'FinalizationRegistry'].map((name) => ({
    name,
    message: HERMES_MESSAGE,
}));
const HERMES_RESTRICTED_PROPERTIES = [
    ...['PluralRules', 'Segmenter', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'DurationFormat', 'Locale'].map(
        (property) => ({ object: 'Intl', property })
    ),
    { object: 'Object', property: 'groupBy' },
    { object: 'Map', property: 'groupBy' },
    { object: 'Array', property: 'fromAsync' },
    { object: 'RegExp', property: 'escape' },
    { object: 'globalThis', property: 'crypto' },
    { property: 'toSorted' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const PLATFORM_SYNTAX = [
    {
        selector: 'BinaryExpression:has(> MemberExpression[property.name=/^(OS|EXPO_OS)$/]) > Literal[value="web"]',
        message: 'The app has no web branch. Pass a browser adapter from dev/ instead.',
    },
    {
        selector: 'CallExpression[callee.object.name="Platform"] > ObjectExpression > Property[key.name="web"]',
        message: 'The app has no web branch. Pass a browser adapter from dev/ instead.',
    },
    {
        selector:
            'CallExpression[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
            '[callee.object.callee.object.name!="Object"]' +
            '[callee.property.name=/^(map|filter|flatMap|reduce|some|every|find|forEach|take|drop|toArray)$/]',
        message: 'Hermes does not implement iterator helpers. Spread the iterator into an array first.',
    },
];

// A three-digit value counts only alone or after a colon, because "#100" in a sentence is a jersey number.
const COLOR_PATTERN = String.raw`/#[\da-f]{6}|(^|:\s*)#[\da-f]{3,4}($|;)|\b(rgb|hsl)a?\(/i`;
const COLOR_SYNTAX = [
    `Literal[value=${COLOR_PATTERN}]`,
    `TemplateElement[value.raw=${COLOR_PATTERN}]`,
    ':matches(Property[key.name=/color$/i], JSXAttribute[name.name=/(color|fill|stroke)$/i]) > Literal[value=/^(white|black)$/]',
].map((selector) => ({ selector, message: 'Define colors in src/styles/.' }));

module.exports = defineConfig([
    globalIgnores([
        '**/dist/',
        '**/.expo/',
        '**/expo-env.d.ts',
        'android/',
        'ios/',
        'server/',
        'coverage/',
        'playwright-report/',
        'test-results/',
        'src/services/api/schema.d.ts',
    ]),
    expoConfig,
    {
        linterOptions: { reportUnusedDisableDirectives: 'error' },
        rules: {
            'import/order': [
                'error',
                {
                    groups: ['builtin', 'external', 'parent', ['sibling', 'index']],
                    alphabetize: { order: 'asc', caseInsensitive: true },
                },
            ],
            // These rules parse every imported package, and tsc reports the same errors.
            'import/export': 'off',
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    {
        files: ['**/*.js'],
        languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    },
    {
        files: ['**/*.{ts,tsx}'],
        rules: {
            'import/no-unresolved': 'off',
            '@typescript-eslint/ban-ts-comment': 'error',
            '@typescript-eslint/no-explicit-any': 'error',
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
    },
    {
        files: APP_FILES,
        ignores: ADJACENT_TEST_FILES,
        rules: {
            'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
            'no-restricted-globals': ['error', ...HERMES_RESTRICTED_GLOBALS],
            'no-restricted-properties': [
                'error',
                ...HERMES_RESTRICTED_PROPERTIES,
                { property: 'localeCompare', message: 'localeCompare can stall Hermes on Android. Reuse one Intl.Collator.' },
            ],
            'no-restricted-syntax': ['error', ...PLATFORM_SYNTAX, ...COLOR_SYNTAX],
        },
    },
    {
        files: ['src/styles/**'],
        rules: { 'no-restricted-syntax': ['error', ...PLATFORM_SYNTAX] },
    },
    {
        files: ['src/domain/**'],
        ignores: ADJACENT_TEST_FILES,
        rules: { 'no-restricted-imports': ['error', { patterns: [DOMAIN_RESTRICTED_IMPORTS] }] },
    },
    {
        files: ['**/*.web.{js,jsx,ts,tsx}'],
        rules: {
            'no-restricted-syntax': [
                'error',
                { selector: 'Program', message: 'Metro would swap in a *.web.* file. Pass a browser adapter from dev/ instead.' },
            ],
        },
    },
]);
