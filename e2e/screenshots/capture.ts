// Usage: npm run capture-screenshots -- DIRECTORY [--scene REGEX] [--theme light,dark] [--language en,ja]
//            [--size small,phone,tablet] [--font-scale 1.5]
import path from 'node:path';
import { parseArgs } from 'node:util';

import { chromium, type Browser } from '@playwright/test';

import { scaleFonts } from './fontScale';
import { loadScenes, openScene, type Scene } from './scene';
import type { Language } from '../../src/domain/records';
import { LAUNCH_OPTIONS, PHONE_CONTEXT_OPTIONS } from '../support/browser';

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
    theme: (typeof THEMES)[number];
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
    return loadScenes()
        .filter(({ name }) => new RegExp(options.scene).test(name))
        .flatMap((scene) =>
            LANGUAGES.flatMap((language) => THEMES.flatMap((theme) => SIZES.map((size) => ({ scene, language, theme, size }))))
        )
        .filter(({ scene, language }) => (scene.language ?? language) === language)
        .filter(
            ({ language, theme, size }) =>
                options.language.includes(language) && options.theme.includes(theme) && options.size.includes(size)
        );
}

async function captureVariant(browser: Browser, baseURL: string, variant: Variant, outputDirectory: string): Promise<void> {
    const { scene, theme, language, size } = variant;
    const outputPath = path.join(outputDirectory, `${scene.name}.${language}.${theme}.${size}.png`);
    const context = await browser.newContext({
        ...PHONE_CONTEXT_OPTIONS,
        baseURL,
        viewport: VIEWPORTS[size],
        colorScheme: theme,
        locale: language,
    });
    const page = await context.newPage();
    page.on('pageerror', (error) => console.error(`${scene.name}: ${error.message}`));
    try {
        await openScene(page, scene, language);
        if (options['font-scale']) {
            await scaleFonts(page, Number(options['font-scale']));
        }
        console.log(outputPath);
    } catch (error) {
        console.error(`${outputPath} did not reach its state: ${String(error)}`);
        process.exitCode = 1;
    }
    await page.screenshot({ path: outputPath });
    await context.close();
}

async function captureScreenshots(outputDirectory: string | undefined): Promise<void> {
    if (outputDirectory === undefined) {
        throw new Error('The DIRECTORY argument is missing');
    }
    const browser = await chromium.launch(LAUNCH_OPTIONS);
    for (const variant of listVariants()) {
        await captureVariant(browser, process.env.PREVIEW_URL ?? 'http://localhost:8082', variant, outputDirectory);
    }
    await browser.close();
}

void captureScreenshots(positionals[0]);
