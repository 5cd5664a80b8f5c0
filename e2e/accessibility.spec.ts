import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { loadScenes, openScene, switchTheme } from './screenshots/scene';

const CONTRAST_RULE = 'color-contrast';

/** Legacy mode does not open a second page for each scan. It skips cross-origin frames, and the preview has none. */
function createScan(page: Page): AxeBuilder {
    return new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
}

async function findSeriousViolations(scan: AxeBuilder): Promise<string[]> {
    const { violations } = await scan.analyze();
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

for (const scene of loadScenes()) {
    const language = scene.language ?? 'en';

    test.describe(scene.name, () => {
        test.use({ locale: language });

        test('has no serious accessibility violation in either theme', async ({ page }) => {
            await openScene(page, scene, language);

            const fullScan = createScan(page).disableRules(scene.isDragging ? [CONTRAST_RULE] : []);
            expect(await findSeriousViolations(fullScan), 'light theme').toEqual([]);

            // The themes differ only in color.
            if (!scene.isDragging) {
                await switchTheme(page, 'dark');
                expect(await findSeriousViolations(createScan(page).withRules(CONTRAST_RULE)), 'dark theme').toEqual([]);
            }
        });
    });
}
