import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumPath(): string {
    const executablePath =
        process.env.CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
    if (!executablePath) {
        throw new Error(`None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`);
    }
    return executablePath;
}

/** Launches the installed Chromium without the requests that it sends on its own. */
export const LAUNCH_OPTIONS: LaunchOptions = {
    executablePath: findChromiumPath(),
    args: ['--disable-background-networking', '--disable-component-update', '--disable-quic', '--disable-sync', '--no-first-run'],
};

export const PHONE_CONTEXT_OPTIONS: BrowserContextOptions = {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
};
