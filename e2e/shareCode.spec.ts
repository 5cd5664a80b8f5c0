import { expect, test, type Browser, type Page } from '@playwright/test';

import { createSampleRecords } from '../dev/sampleData';
import { seedStorage } from './support/storage';

/** Each context is a separate profile with its own storage, so data can pass between two only through the server. */
async function openDevice(browser: Browser): Promise<Page> {
    const context = await browser.newContext();
    // A development server would otherwise reload the page when a source file changes.
    await context.routeWebSocket(/\/(hot|message)$/, () => undefined);
    return context.newPage();
}

async function exportLineup(page: Page, title: string): Promise<string> {
    await page.goto('/');
    await page.getByRole('button', { name: 'Export' }).click();
    await page.getByRole('checkbox', { name: title }).click();
    await page.getByRole('button', { name: 'Export' }).click();
    const label = await page.getByRole('img', { name: 'Share code' }).getAttribute('aria-label');
    return label?.replace(/\D/g, '') ?? '';
}

async function enterCode(page: Page, code: string): Promise<void> {
    await page.goto('/');
    await page.getByRole('button', { name: 'Import by code' }).click();
    await page.getByLabel('Four-digit code').pressSequentially(code);
}

function listStoredKeys(page: Page, kind: string): Promise<string[]> {
    return page.evaluate((prefix) => Object.keys(localStorage).filter((key) => key.startsWith(prefix)), `${kind}/`);
}

let sender: Page;
let receiver: Page;

test.beforeEach(async ({ browser }) => {
    sender = await openDevice(browser);
    receiver = await openDevice(browser);
    await seedStorage(sender, createSampleRecords('en'));
});

test.afterEach(() => Promise.all([sender.context().close(), receiver.context().close()]));

test('a lineup and its players reach another device with new ids', async () => {
    await enterCode(receiver, await exportLineup(sender, 'League night'));
    await expect(receiver.getByLabel('13 players')).toBeVisible();
    await receiver.getByRole('button', { name: 'Import', exact: true }).click();
    await expect(receiver.getByText('Imported 1 lineup, 1 team, 13 players, 2 tags')).toBeVisible();

    await receiver.reload();
    await receiver.getByRole('button', { name: /^League night/ }).click();

    await expect(receiver.getByRole('button', { name: /^Pitcher: Raj Mehta/ })).toBeVisible();
    await expect(receiver.getByRole('button', { name: /^Designated hitter: Gus Moreno/ })).toBeVisible();
    expect(await receiver.evaluate(() => JSON.stringify(localStorage))).not.toContain('dockers-');
});

test('a second code adds its lineup and no second roster', async () => {
    for (const title of ['Spring opener', 'Scrimmage']) {
        await enterCode(receiver, await exportLineup(sender, title));
        await receiver.getByRole('button', { name: 'Import', exact: true }).click();
        await expect(receiver.getByText(/^Imported 1 lineup/)).toBeVisible();
    }

    expect(await listStoredKeys(receiver, 'lineup')).toHaveLength(2);
    expect(await listStoredKeys(receiver, 'player')).toHaveLength(13);
});

test('a code no longer works once sharing is stopped', async () => {
    const code = await exportLineup(sender, 'Spring opener');
    await sender.getByRole('button', { name: 'Stop sharing' }).click();
    await sender.getByRole('alertdialog').getByRole('button', { name: 'Stop sharing' }).click();
    await expect(sender.getByText(`Code ${code} no longer works`)).toBeVisible();

    await enterCode(receiver, code);

    await expect(receiver.getByText('Code not found or expired')).toBeVisible();
});

test('an export that gets no response times out, and works on retry', async () => {
    await sender.goto('/export?lineupId=full');
    await sender.route('**/shares', () => undefined);
    await sender.getByRole('button', { name: 'Export' }).click();
    await expect(sender.getByText('Connection needed')).toBeVisible();

    await sender.unrouteAll();
    await sender.getByRole('button', { name: 'Try again' }).click();

    await expect(sender.getByRole('img', { name: 'Share code' })).toBeVisible();
});
