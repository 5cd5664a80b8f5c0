import type { Page } from '@playwright/test';

interface Fiber {
    return: Fiber | null;
    memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Enlarges the page's text as a phone's font size setting would. The preview ignores the `Text` props that limit scaling, so they are read from React. */
export async function scaleFonts(page: Page, fontScale: number): Promise<void> {
    await page.evaluate((scale) => {
        const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="ltr"], input, textarea')];
        const updates = elements.map((element) => {
            const fiber: Fiber | undefined = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
            const props = { ...fiber?.return?.return?.memoizedProps, ...fiber?.return?.memoizedProps };
            const multiplier = props.allowFontScaling === false ? 1 : Math.min(scale, props.maxFontSizeMultiplier ?? scale);
            const { fontSize, lineHeight } = getComputedStyle(element);
            return { element, fontSize: parseFloat(fontSize) * multiplier, lineHeight: parseFloat(lineHeight) * multiplier };
        });
        for (const { element, fontSize, lineHeight } of updates) {
            element.style.fontSize = `${fontSize}px`;
            element.style.lineHeight = Number.isNaN(lineHeight) ? 'normal' : `${lineHeight}px`;
        }
    }, fontScale);
}
