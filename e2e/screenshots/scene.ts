import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createSampleRecords, type SampleRecords } from '../../dev/sampleData';
import type { Language } from '../../src/domain/records';
import { createI18n } from '../../src/i18n';
import { seedStorage } from '../support/storage';

export interface SceneContext {
    page: Page;
    t: TFunction;
    language: Language;
    records: SampleRecords;
}

/** One screen in one state. Screenshots and the accessibility scan both go through every scene. */
export interface Scene {
    name: string;
    path: string;
    /** Limits the scene to one language. */
    language?: Language;
    /** A finger is down, so the dragged player's origin is dimmed on purpose and contrast is not checked. */
    isDragging?: boolean;
    /** Derives the stored records from the sample records. */
    getRecords?: (sample: SampleRecords) => SampleRecords;
    /** Runs before the page loads, for example to intercept requests. */
    prepare?: (context: SceneContext) => Promise<unknown>;
    /** Brings the loaded page into the scene's state. */
    act?: (context: SceneContext) => Promise<unknown>;
}

const ANIMATION_DURATION_MS = 400;
const THEME_TRANSITION_MS = 200;

export const NO_RECORDS: SampleRecords = { teams: [], tags: [], players: [], lineups: [] };

/** Returns the `scenes` that each module in the `scenes` directory exports. */
export function loadScenes(): Scene[] {
    const directory = path.join(__dirname, 'scenes');
    const requireModule = createRequire(__filename);
    return readdirSync(directory).flatMap((fileName): Scene[] => requireModule(path.join(directory, fileName)).scenes);
}

export async function openScene(page: Page, scene: Scene, language: Language): Promise<void> {
    const sample = createSampleRecords(language);
    const context = { page, t: createI18n(language).t, language, records: scene.getRecords?.(sample) ?? sample };
    // A development server would otherwise reload the page when a source file changes.
    await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
    await seedStorage(page, context.records);
    await scene.prepare?.(context);
    await page.goto(scene.path);
    await page.getByRole('heading').first().waitFor();
    await scene.act?.(context);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
}

export async function switchTheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(THEME_TRANSITION_MS);
}
