import type { Page } from '@playwright/test';

interface Fiber {
    type: unknown;
    return: Fiber | null;
    memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Enlarges the page's text as a phone's font size setting would. The preview ignores the `Text` props that limit scaling, so they are read from React. */
export async function scaleFonts(page: Page, fontScale: number): Promise<void> {
    await page.evaluate((scale) => {
        const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="ltr"], input, textarea')];
        const updates = elements.map((element) => {
            const fiber: Fiber | undefined = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
            // The `Text` is one of the components between this element and its parent element.
            const props: NonNullable<Fiber['memoizedProps']> = {};
            for (let ancestor = fiber?.return; ancestor && typeof ancestor.type !== 'string'; ancestor = ancestor.return) {
                props.allowFontScaling ??= ancestor.memoizedProps?.allowFontScaling;
                props.maxFontSizeMultiplier ??= ancestor.memoizedProps?.maxFontSizeMultiplier;
            }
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
