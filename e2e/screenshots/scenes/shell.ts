import type { Scene } from '../scene';

export const scenes: Scene[] = [
    { name: 'not-found', path: '/missing' },
    {
        name: 'load-failed',
        path: '/',
        prepare: ({ page }) => page.addInitScript("Storage.prototype.key = () => { throw new Error('Storage is unavailable'); }"),
    },
    {
        name: 'write-failed',
        path: '/lineup/partial',
        act: async ({ page, t }) => {
            await page.evaluate("void (Storage.prototype.setItem = () => { throw new Error('Storage is full'); })");
            await page.getByRole('button', { name: t('editor.autoFill') }).tap();
        },
    },
    {
        name: 'rendering-error',
        path: '/',
        // Each lineup card formats a weekday.
        prepare: ({ page }) => page.addInitScript("Date.prototype.getDay = () => { throw new Error('Rendering failed'); }"),
    },
];
