import type { Page } from '@playwright/test';

import { createSeededStorage, type StorageSeed } from '../../test/createSeededStorage';

/** Stores `seed` before the page's first load. A reload keeps what the app has saved since. */
export async function seedStorage(page: Page, seed: StorageSeed): Promise<void> {
    await page.addInitScript(
        (entries) => {
            if (window === top && localStorage.length === 0) {
                entries.forEach(([key, value]) => localStorage.setItem(key, value));
            }
        },
        [...createSeededStorage(seed).values]
    );
}
