import type { Page } from '@playwright/test';

// React reports each commit to this hook, in production builds too.
const HOOK_SCRIPT = `
    window.commitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
        supportsFiber: true,
        renderers: new Map(),
        inject: () => 1,
        onCommitFiberRoot: () => window.commitCount++,
        onCommitFiberUnmount: () => {},
    };
`;

/** Call it before the page loads. Resolves to a function that returns how many times React has committed. */
export async function installCommitCounter(page: Page): Promise<() => Promise<number>> {
    await page.addInitScript(HOOK_SCRIPT);
    return () => page.evaluate<number>('window.commitCount');
}
