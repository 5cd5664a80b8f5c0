import { expect, test } from '@playwright/test';

import { createI18n } from '../src/i18n';

const ROSTERS = {
    en: ['Ken Ota', 'Mia Torres', 'Leo Brandt', 'Sam Okafor', 'Noah Kim', 'Eli Novak', 'Ava Reyes', 'Rin Sato', 'Max Weller'],
    ja: ['太田 健', '高橋 美亜', '鈴木 怜央', '中村 修', '木村 直', '長谷川 瑛', '山本 愛', '佐藤 凛', '渡辺 真'],
};

for (const language of ['en', 'ja'] as const) {
    test.describe(language, () => {
        test.use({ locale: language, viewport: { width: 360, height: 640 } });

        test('a first launch leads to a shared lineup image by the main action of each screen', async ({ page }) => {
            const { t } = createI18n(language);
            const tapButton = (name: string) => page.getByRole('button', { name }).tap();
            const names = ROSTERS[language];
            await page.goto('/');

            await tapButton(t('lineups.new'));
            await page.getByLabel(t('lineups.form.title')).fill('Opener');
            await page.getByLabel(t('teams.name')).fill('Hawks');
            await tapButton(t('lineups.form.create'));
            await page
                .getByRole('button', { name: t('editor.addPlayers') })
                .first()
                .tap();
            await tapButton(t('editor.addPlayersSheet.import'));
            await page.getByLabel(t('rosterImport.sources.pasteLabel')).fill(names.join('\n'));
            await tapButton(t('rosterImport.sources.review'));
            await tapButton(t('rosterImport.review.import', { count: names.length }));
            await tapButton(t('editor.autoFill'));
            await expect(page.getByText(t('editor.banner.ready', { batterCount: names.length }))).toBeVisible();
            await tapButton(t('editor.share'));
            const download = page.waitForEvent('download');
            await tapButton(t('outputs.actions.shareImage'));

            expect((await download).suggestedFilename()).toMatch(/^Hawks_.*\.png$/);
        });
    });
}
