import type { PlaywrightTestConfig } from '@playwright/test';

import { HEADLESS_ENVIRONMENT } from '../../dev/scripts/expoCli';

// These differ from the ports of `npm run dev`, so both can run at once.
const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '8083';
const API_PORT = process.env.E2E_API_PORT ?? '8001';
const API_URL = `http://127.0.0.1:${API_PORT}`;
// Every test is the same client to the rate limiter.
const RATE_LIMIT = '100000';

export const EXPORTED_PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

export const WEB_SERVERS: PlaywrightTestConfig['webServer'] = [
    {
        name: 'server',
        command: 'poetry -C server run python ../e2e/support/run_share_server.py',
        env: { API_PORT, LOOKUPS_PER_HOUR: RATE_LIMIT, LOOKUPS_PER_DAY: RATE_LIMIT, EXPORTS_PER_DAY: RATE_LIMIT },
        url: `${API_URL}/health`,
        gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
    },
    {
        name: 'preview',
        // Metro caches modules with EXPO_PUBLIC_API_URL already inlined, so the export needs --clear.
        command: `expo export --platform web --clear && sirv dist --host 127.0.0.1 --port ${PREVIEW_PORT} --single --quiet`,
        cwd: 'dev',
        env: { ...HEADLESS_ENVIRONMENT, EXPO_PUBLIC_API_URL: API_URL },
        url: EXPORTED_PREVIEW_URL,
        timeout: 600_000,
    },
];
