import { expect, test, type Page } from '@playwright/test';

import { buildFullLineup, buildLineup, buildRoster, buildTeam } from '../test/builders';
import { installRenderCounter } from './support/renderCounter';
import { seedStorage } from './support/storage';
import { dragByTouch, longPress, startTouch } from './support/touch';

const POSITION_NAMES = [
    'Pitcher',
    'Catcher',
    'First base',
    'Second base',
    'Third base',
    'Shortstop',
    'Left field',
    'Center field',
    'Right field',
];
// A press restyles its button shortly after the touch begins.
const PRESS_SETTLE_MS = 200;

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const getSpot = (page: Page, positionName: string) => page.getByRole('button', { name: new RegExp(`^${positionName}:`) });
const getSlot = (page: Page, order: number) => page.getByRole('button', { name: new RegExp(`^Batting ${order}\\D`) });
const getBenchPlayer = (page: Page, name: string) => page.getByTestId('bench').getByRole('button', { name });

async function openEditor(page: Page, lineup = buildLineup(), playerCount = 20) {
    await seedStorage(page, { teams: [buildTeam()], players: buildRoster(playerCount), lineups: [lineup] });
    await page.goto(`/lineup/${lineup.id}`);
}

/** The list can be dragged only once it has measured its rows and positioned them absolutely. */
async function openSortableOrder(page: Page) {
    await openEditor(page, buildFullLineup());
    await page.getByRole('radio', { name: 'Order' }).tap();
    await page
        .locator('[style*="position: absolute"]', { has: page.getByTestId('reorder-1') })
        .first()
        .waitFor();
}

test('a 13-player roster becomes a lineup by dragging, is changed and restored, and survives a reload', async ({ page }) => {
    const players = buildRoster(13);
    await page.goto('/');
    await getButton(page, 'Add players').tap();
    await getButton(page, 'Add player').tap();
    await page.getByLabel('Team name').fill('Hawks');
    for (const { name, jerseyNumber } of players) {
        await page.getByLabel('Name', { exact: true }).fill(name);
        await page.getByLabel('Number', { exact: true }).fill(jerseyNumber);
        await getButton(page, 'Save and add another').tap();
        await expect(page.getByText(`Added ${name}`)).toBeVisible();
    }
    await getButton(page, 'Close').tap();
    await page.getByRole('tab', { name: 'Lineups' }).tap();
    await getButton(page, 'New lineup').tap();
    await page.getByLabel('Title').fill('Spring opener');
    await getButton(page, 'Create').tap();

    for (const [index, positionName] of POSITION_NAMES.entries()) {
        await dragByTouch(page, getBenchPlayer(page, players[index].name), getSpot(page, positionName));
        await expect(getSpot(page, positionName)).toHaveAccessibleName(new RegExp(players[index].name));
    }
    await page.getByRole('radio', { name: 'Order' }).tap();
    await longPress(page, getSlot(page, 2));
    await page.getByRole('dialog').getByText('Ivy Lund').tap();
    await expect(getSlot(page, 2)).toHaveAccessibleName(/Ivy Lund/);
    await getButton(page, 'History').tap();
    await page.getByText('Moved #00 Weller to RF').tap();
    await getButton(page, 'Restore to here').tap();
    await expect(getSlot(page, 2)).toHaveAccessibleName(/Sam Okafor/);
    await page.reload();

    for (const [index, positionName] of POSITION_NAMES.entries()) {
        await expect(getSpot(page, positionName)).toHaveAccessibleName(new RegExp(players[index].name));
    }
    await getButton(page, 'History').tap();
    await expect(page.getByText('Restored entry 9')).toBeVisible();
});

test.describe('on a 360×640 phone with a 20-player bench', () => {
    test.use({ viewport: { width: 360, height: 640 } });

    for (const [playerName, positionName] of [
        ['Max Weller', 'First base'],
        ['Eli Novak', 'Third base'],
        ['Max Weller', 'Designated hitter'],
    ]) {
        test(`a diagonal drag from the bench reaches ${positionName}`, async ({ page }) => {
            await openEditor(page, buildLineup({ dhMode: true }));

            await dragByTouch(page, getBenchPlayer(page, playerName), getSpot(page, positionName));

            await expect(getSpot(page, positionName)).toHaveAccessibleName(new RegExp(playerName));
        });
    }

    test('a horizontal swipe along the bench places nobody', async ({ page }) => {
        await openEditor(page);

        await dragByTouch(page, getBenchPlayer(page, 'Eli Novak'), { x: 10, y: 575 });

        await expect(getBenchPlayer(page, 'Max Weller')).not.toBeInViewport();
        await expect(getButton(page, 'Undo')).toBeDisabled();
    });

    test('a fielder is dragged to another spot', async ({ page }) => {
        await openEditor(page, buildFullLineup(), 29);

        await dragByTouch(page, getSpot(page, 'Third base'), getSpot(page, 'Right field'));

        await expect(getSpot(page, 'Right field')).toHaveAccessibleName(/Eli Novak/);
    });

    test('a fielder is dragged to the bench', async ({ page }) => {
        await openEditor(page, buildFullLineup(), 29);

        await dragByTouch(page, getSpot(page, 'Left field'), page.getByTestId('bench'));

        await expect(getSpot(page, 'Left field')).toHaveAccessibleName('Left field: Open');
    });
});

test.describe('on an upright tablet', () => {
    test.use({ viewport: { width: 768, height: 1024 } });

    test('the bench shows all 13 players without scrolling', async ({ page }) => {
        await openEditor(page, buildLineup(), 13);

        for (const { name } of buildRoster(13)) {
            await expect(getBenchPlayer(page, name)).toBeInViewport({ ratio: 1 });
        }
    });

    test('a player is dragged from the bench’s last row to a spot', async ({ page }) => {
        await openEditor(page, buildLineup(), 13);

        await dragByTouch(page, getBenchPlayer(page, 'Ava Reyes'), getSpot(page, 'Left field'));

        await expect(getSpot(page, 'Left field')).toHaveAccessibleName(/Ava Reyes/);
    });
});

test('a batter is reordered by the drag handle', async ({ page }) => {
    await openSortableOrder(page);

    await dragByTouch(page, page.getByTestId('reorder-1'), page.getByTestId('reorder-4'), { holdMs: PRESS_SETTLE_MS });

    await expect(getSlot(page, 4)).toHaveAccessibleName(/Noah Kim/);
});

test.describe('React renders nothing while a finger moves', () => {
    test('a player across the field', async ({ page }) => {
        const getRenderCount = await installRenderCounter(page);
        await openEditor(page);
        const touch = await startTouch(page, getBenchPlayer(page, 'Mia Torres'));
        await page.waitForTimeout(PRESS_SETTLE_MS);
        const initialCount = await getRenderCount();

        await touch.moveTo(getSpot(page, 'First base'));
        await touch.moveTo(getSpot(page, 'Left field'));

        await expect(page.getByTestId('highlight-LF')).toHaveCSS('opacity', '1');
        expect(initialCount).toBeGreaterThan(0);
        expect(await getRenderCount()).toBe(initialCount);
    });

    test('a batter down the order', async ({ page }) => {
        const getRenderCount = await installRenderCounter(page);
        await openSortableOrder(page);
        const touch = await startTouch(page, page.getByTestId('reorder-1'));
        await page.waitForTimeout(PRESS_SETTLE_MS);
        const initialCount = await getRenderCount();

        await touch.moveTo(page.getByTestId('reorder-6'));

        expect(await getRenderCount()).toBe(initialCount);
        await touch.release();
        await expect(getSlot(page, 1)).toHaveAccessibleName(/Sam Okafor/);
    });
});
