import { readFile } from 'node:fs/promises';

import { expect, test, type Browser, type Page } from '@playwright/test';

import { createSampleRecords } from '../dev/sampleData';
import { seedStorage } from './support/storage';

async function openShareScreen(browser: Browser, colorScheme: 'light' | 'dark') {
    const page = await browser.newPage({ colorScheme, deviceScaleFactor: 3 });
    await seedStorage(page, createSampleRecords('en'));
    await page.goto('/lineup/full');
    await page.getByRole('button', { name: 'Share or print' }).tap();
    return page;
}

async function shareImage(page: Page) {
    const [download] = await Promise.all([page.waitForEvent('download'), page.getByRole('button', { name: 'Share image' }).tap()]);
    return readFile(await download.path());
}

async function shareBothImages(page: Page) {
    const fieldImage = await shareImage(page);
    await page.getByRole('radio', { name: 'Lineup card' }).tap();
    await page.getByRole('radio', { name: 'Image', exact: true }).tap();
    const memberSheetImage = await shareImage(page);
    await page.close();
    return { fieldImage, memberSheetImage };
}

function readPngSize(png: Buffer) {
    return { width: png.readUInt32BE(16), height: png.readUInt32BE(20) };
}

test('the shared images have their sizes and are the same in both themes', async ({ browser }) => {
    const light = await shareBothImages(await openShareScreen(browser, 'light'));
    const dark = await shareBothImages(await openShareScreen(browser, 'dark'));

    expect(readPngSize(light.fieldImage)).toEqual({ width: 1080, height: 1350 });
    expect(readPngSize(light.memberSheetImage).width).toBe(1080);
    expect(dark.fieldImage.equals(light.fieldImage)).toBe(true);
    expect(dark.memberSheetImage.equals(light.memberSheetImage)).toBe(true);
});
