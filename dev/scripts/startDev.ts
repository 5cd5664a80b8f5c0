// Starts the phone bundler, the browser preview and the share server. Usage: npm run dev [-- --localhost]
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';

import { HEADLESS_ENVIRONMENT, OFFLINE_ENVIRONMENT, PROJECT_DIRECTORY } from './expoCli';

const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';
const API_PORT = process.env.API_PORT ?? '8000';

const { localhost: isLoopbackOnly } = parseArgs({ options: { localhost: { type: 'boolean' } } }).values;
const hostFlag = isLoopbackOnly ? '--localhost' : '';

console.log(`
  Phone bundle     http://localhost:${METRO_PORT}
  Browser preview  http://localhost:${PREVIEW_PORT}
  Share server     http://localhost:${API_PORT}

  ${isLoopbackOnly ? 'Listening on loopback only.' : 'Phones on this network can connect.'} Ctrl-C stops all three.
`);

const { commands, result } = concurrently(
    [
        {
            name: 'phone',
            command: `expo start --port ${METRO_PORT} ${hostFlag}`,
            env: { ...(isLoopbackOnly ? HEADLESS_ENVIRONMENT : OFFLINE_ENVIRONMENT), EXPO_PUBLIC_API_PORT: API_PORT },
            // Expo shows its QR code and reads its shortcut keys only when it has the terminal.
            raw: true,
        },
        {
            name: 'preview',
            command: `expo start dev --port ${PREVIEW_PORT} ${hostFlag}`,
            env: { ...HEADLESS_ENVIRONMENT, EXPO_PUBLIC_API_PORT: API_PORT },
        },
        { name: 'server', command: `node --import tsx dev/scripts/startServer.ts ${hostFlag}` },
    ],
    { cwd: PROJECT_DIRECTORY, prefixColors: ['auto'], successCondition: 'command-phone' }
);

// The app works without the share server, so only a bundler's exit stops the rest. In a terminal, Expo consumes Ctrl-C and exits.
for (const bundler of commands.filter((command) => command.name !== 'server')) {
    bundler.close.subscribe(() => commands.forEach((command) => command.kill()));
}

result.catch(() => {
    process.exitCode = 1;
});
