// Renders the PNG files in assets/ from assets/mark.svg. Usage: npm run render-icons
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import appConfig from '../../app.json';
import { LAUNCH_OPTIONS } from '../../e2e/support/browser';

const ASSETS_DIRECTORY = path.resolve(__dirname, '../../assets');
const BACKGROUND = `background: ${appConfig.expo.android.adaptiveIcon.backgroundColor}`;
// A launcher may crop an adaptive icon to a centered circle of 66/108 of its width.
const ADAPTIVE_SCALE = 0.62;

const ICONS = [
    { fileName: 'icon.png', size: 1024, markScale: 1.04, style: BACKGROUND },
    { fileName: 'adaptive-icon.png', size: 1024, markScale: ADAPTIVE_SCALE, style: '' },
    { fileName: 'monochrome-icon.png', size: 1024, markScale: ADAPTIVE_SCALE, style: 'filter: brightness(0)' },
    { fileName: 'splash-icon.png', size: 1024, markScale: 1, style: '' },
    { fileName: 'logo.png', size: 256, markScale: 1.04, style: `${BACKGROUND}; border-radius: 22%` },
];

async function renderIcons(): Promise<void> {
    const mark = await readFile(path.join(ASSETS_DIRECTORY, 'mark.svg'), 'utf8');
    const browser = await chromium.launch(LAUNCH_OPTIONS);
    for (const { fileName, size, markScale, style } of ICONS) {
        const page = await browser.newPage({ viewport: { width: size, height: size } });
        await page.setContent(`
            <style>body { margin: 0; overflow: hidden } svg { display: block; scale: ${markScale} }</style>
            <div style="${style}">${mark}</div>
        `);
        await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: true });
    }
    await browser.close();
}

void renderIcons();
