import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { loadScenes, openScene, switchTheme } from './screenshots/scene';

for (const scene of loadScenes()) {
    const language = scene.language ?? 'en';

    test.describe(scene.name, () => {
        test.use({ locale: language });

        test('has no serious accessibility violation in either theme', async ({ page }) => {
            await openScene(page, scene, language);

            for (const colorScheme of ['light', 'dark'] as const) {
                await switchTheme(page, colorScheme);
                const { violations } = await new AxeBuilder({ page })
                    .disableRules(scene.isDragging ? ['color-contrast'] : [])
                    .analyze();
                const seriousViolations = violations
                    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
                    .flatMap(({ id, nodes }) =>
                        nodes.map(({ html, failureSummary }) => `${colorScheme} ${id}: ${html} ${failureSummary}`)
                    );
                expect(seriousViolations).toEqual([]);
            }
        });
    });
}
