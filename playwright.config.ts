import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS, PHONE_CONTEXT_OPTIONS } from './e2e/support/browser';
import { EXPORTED_PREVIEW_URL, WEB_SERVERS } from './e2e/support/servers';

// PREVIEW_URL selects a preview that is already running, such as the one of `npm run dev`.
const runningPreviewUrl = process.env.PREVIEW_URL;

export default defineConfig({
    testDir: 'e2e',
    testMatch: '*.spec.ts',
    fullyParallel: true,
    timeout: 120_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        ...PHONE_CONTEXT_OPTIONS,
        baseURL: runningPreviewUrl ?? EXPORTED_PREVIEW_URL,
        launchOptions: LAUNCH_OPTIONS,
        screenshot: 'only-on-failure',
    },
    webServer: runningPreviewUrl ? undefined : WEB_SERVERS,
});
