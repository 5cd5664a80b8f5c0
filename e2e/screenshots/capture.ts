// Usage: npm run capture-screenshots -- DIRECTORY [--scene REGEX] [--theme light,dark] [--language en,ja]
//            [--size small,phone,tablet] [--font-scale 1.5]
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { chromium, type Browser } from '@playwright/test';

import type { Language } from '../../src/domain/records';
import { LAUNCH_OPTIONS, PHONE_CONTEXT_OPTIONS } from '../support/browser';
import { servePreview } from '../support/previewServer';
import { scaleFonts } from './fontScale';
import { loadScenes, openScene, switchTheme, type Scene } from './scene';

const VIEWPORTS = {
    small: { width: 360, height: 640 },
    phone: { width: 390, height: 844 },
    tablet: { width: 1024, height: 768 },
};
const THEMES = ['light', 'dark'] as const;
const LANGUAGES = ['en', 'ja'] as const;
const SIZES = ['small', 'phone', 'tablet'] as const;

interface Variant {
    scene: Scene;
    language: Language;
    size: (typeof SIZES)[number];
}

const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: {
        scene: { type: 'string', default: '' },
        theme: { type: 'string', default: THEMES.join() },
        language: { type: 'string', default: LANGUAGES.join() },
        size: { type: 'string', default: SIZES.join() },
        'font-scale': { type: 'string' },
    },
});

function listVariants(): Variant[] {
    const languages = LANGUAGES.filter((language) => options.language.includes(language));
    const sizes = SIZES.filter((size) => options.size.includes(size));
    return loadScenes()
        .filter(({ name }) => new RegExp(options.scene).test(name))
        .flatMap((scene) => languages.flatMap((language) => sizes.map((size) => ({ scene, language, size }))))
        .filter(({ scene, language }) => (scene.language ?? language) === language);
}

async function captureVariant(browser: Browser, baseURL: string, variant: Variant, outputDirectory: string): Promise<void> {
    const { scene, language, size } = variant;
    const page = await browser.newPage({ ...PHONE_CONTEXT_OPTIONS, baseURL, viewport: VIEWPORTS[size], locale: language });
    page.on('pageerror', (error) => console.error(`${scene.name}: ${error.message}`));
    try {
        await openScene(page, scene, language);
        if (options['font-scale']) {
            await scaleFonts(page, Number(options['font-scale']));
        }
        for (const theme of THEMES.filter((name) => options.theme.includes(name))) {
            const outputPath = path.join(outputDirectory, `${scene.name}.${language}.${theme}.${size}.png`);
            await switchTheme(page, theme);
            await page.screenshot({ path: outputPath });
            console.log(outputPath);
        }
    } catch (error) {
        console.error(`Scene ${scene.name} (${language}, ${size}) failed: ${String(error)}`);
        process.exitCode = 1;
    }
    await page.close();
}

async function captureScreenshots(outputDirectory: string | undefined): Promise<void> {
    if (outputDirectory === undefined) {
        throw new Error('The DIRECTORY argument is missing');
    }
    const previewUrl = await servePreview();
    const browser = await chromium.launch(LAUNCH_OPTIONS);
    // The workers share one iterator, so each variant is captured once.
    const variants = listVariants().values();
    const workers = Array.from({ length: Math.ceil(availableParallelism() / 2) }, async () => {
        for (const variant of variants) {
            await captureVariant(browser, previewUrl, variant, outputDirectory);
        }
    });
    await Promise.all(workers);
    await browser.close();
}

void captureScreenshots(positionals[0]);
