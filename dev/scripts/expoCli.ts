import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Also stops Expo from downloading React Native DevTools and from advertising itself on the local network. */
export const HEADLESS_ENVIRONMENT = { ...OFFLINE_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs the Expo CLI with no network access, and throws if it fails. */
export function runExpo(args: string[], workingDirectory = PROJECT_DIRECTORY): void {
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
        cwd: workingDirectory,
        env: { ...process.env, ...HEADLESS_ENVIRONMENT },
        stdio: ['ignore', 'inherit', 'inherit'],
    });
}

/** Creates a directory that is deleted when the process exits. */
export function createTemporaryDirectory(): string {
    const directory = mkdtempSync(path.join(os.tmpdir(), 'nineup-'));
    process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
    return directory;
}
