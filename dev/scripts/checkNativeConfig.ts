// Generates the iOS and Android projects in a temporary directory and checks their configuration. Needs no native SDK.
import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { DARK_COLORS, LIGHT_COLORS } from '../../src/styles/colors';
import { createTemporaryDirectory, PROJECT_DIRECTORY, runExpo } from './expoCli';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];
const IOS_PROMPT_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryAddUsageDescription', 'NSPhotoLibraryUsageDescription'];
// expo-dev-launcher adds this prompt and removes it from release builds.
const IOS_DEVELOPMENT_PROMPT_KEY = 'NSLocalNetworkUsageDescription';

const prebuildDirectory = createTemporaryDirectory();
const appManifestPath = path.join(prebuildDirectory, 'android/app/src/main/AndroidManifest.xml');

function readGeneratedFile(relativePath: string): string {
    return readFileSync(path.join(prebuildDirectory, relativePath), 'utf8');
}

function readInfoPlist(): Record<string, unknown> {
    return plist.parse(readGeneratedFile('ios/Nineup/Info.plist'));
}

async function readPermissions(manifestPath: string): Promise<Record<string, string | undefined>[]> {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    return (manifest['uses-permission'] ?? []).map((permission) => permission.$);
}

/** Gradle merges these into the app's manifest. */
function findLibraryManifestPaths(): string[] {
    const { packages } = JSON.parse(readFileSync(path.join(PROJECT_DIRECTORY, 'package-lock.json'), 'utf8'));
    return Object.keys(packages)
        .map((packagePath) => path.join(PROJECT_DIRECTORY, packagePath, 'android/src/main/AndroidManifest.xml'))
        .filter(existsSync);
}

before(() => {
    for (const input of PREBUILD_INPUTS) {
        cpSync(path.join(PROJECT_DIRECTORY, input), path.join(prebuildDirectory, input), { recursive: true });
    }
    symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(prebuildDirectory, 'node_modules'), 'junction');
    runExpo(['prebuild', '--no-install'], prebuildDirectory);
});

describe('iOS', () => {
    it('prompts only for the camera and photos', () => {
        const promptKeys = Object.keys(readInfoPlist()).filter((key) => key.endsWith('UsageDescription'));

        assert.deepEqual(new Set(promptKeys), new Set([...IOS_PROMPT_KEYS, IOS_DEVELOPMENT_PROMPT_KEY]));
    });

    it('translates the app name and each prompt into Japanese', () => {
        const strings = readGeneratedFile('ios/Nineup/Supporting/ja.lproj/InfoPlist.strings');

        for (const key of ['CFBundleDisplayName', ...IOS_PROMPT_KEYS]) {
            assert.match(strings, new RegExp(`^${key} = ".*[ぁ-ン]`, 'm'));
        }
    });

    it('declares English and Japanese', () => {
        assert.deepEqual(readInfoPlist().CFBundleLocalizations, ['en', 'ja']);
    });

    it('includes stored data in device backups', () => {
        assert.equal(readInfoPlist().RCTAsyncStorageExcludeFromBackup, false);
    });

    it('follows the system theme', () => {
        assert.equal(readInfoPlist().UIUserInterfaceStyle, 'Automatic');
    });
});

describe('Android', () => {
    it('requests only the permissions that the app uses, library manifests included', async () => {
        const permissions = (await Promise.all([appManifestPath, ...findLibraryManifestPaths()].map(readPermissions))).flat();

        const requestedNames = new Set(permissions.map((permission) => permission['android:name']));
        for (const permission of permissions) {
            if (permission['tools:node'] === 'remove') requestedNames.delete(permission['android:name']);
        }

        const expectedNames = ['CAMERA', 'INTERNET', 'WRITE_EXTERNAL_STORAGE'];
        assert.deepEqual(requestedNames, new Set(expectedNames.map((name) => `android.permission.${name}`)));
    });

    it('limits the storage permission to API level 28', async () => {
        const permissions = await readPermissions(appManifestPath);

        const storagePermission = permissions.find((permission) => permission['android:name']?.endsWith('WRITE_EXTERNAL_STORAGE'));
        assert.equal(storagePermission?.['android:maxSdkVersion'], '28');
    });

    it('does not require a camera', () => {
        assert.match(readFileSync(appManifestPath, 'utf8'), /"android.hardware.camera" android:required="false"/);
    });

    it('does not mirror the field for a right-to-left system language', () => {
        assert.match(readGeneratedFile('android/app/src/main/res/values/strings.xml'), /supportsRTL"[^>]*>false</);
    });

    it('uses the primary color of each theme as the accent color', () => {
        const readResource = (resourcePath: string): string => readGeneratedFile(`android/app/src/main/res/${resourcePath}`);

        assert.match(readResource('values/styles.xml'), /"colorAccent">@color\/colorAccent</);
        assert.match(readResource('values/colors.xml'), new RegExp(`"colorAccent">${LIGHT_COLORS.primary}<`));
        assert.match(readResource('values-night/colors.xml'), new RegExp(`"colorAccent">${DARK_COLORS.primary}<`));
    });

    it('raises the AsyncStorage size cap to 512 MB', () => {
        assert.match(readGeneratedFile('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=512$/m);
    });

    it('translates the app name and no iOS key, which would fail the release lint', () => {
        const strings = readGeneratedFile('android/app/src/main/res/values-b+ja/strings.xml');

        assert.deepEqual(strings.match(/<string .*/g), ['<string name="app_name">"ナインアップ"</string>']);
    });

    it('declares English and Japanese', () => {
        assert.match(readGeneratedFile('android/app/src/main/res/xml/locales_config.xml'), /"en".*"ja"/s);
    });

    it('includes stored data in device backups', () => {
        assert.match(readFileSync(appManifestPath, 'utf8'), /android:allowBackup="true"/);
    });

    it('follows the system theme', () => {
        assert.match(readGeneratedFile('android/app/src/main/res/values/strings.xml'), /user_interface_style"[^>]*>automatic</);
    });
});
