import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS, PHONE_CONTEXT_OPTIONS } from './e2e/support/browser';

export default defineConfig({
    testDir: 'e2e',
    testMatch: '*.spec.ts',
    workers: 1,
    timeout: 120_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: { ...PHONE_CONTEXT_OPTIONS, baseURL: process.env.PREVIEW_URL, launchOptions: LAUNCH_OPTIONS },
});
