import type { Page } from '@playwright/test';

// React reports each commit to this hook, in production builds too. Flag 1 marks a component that rendered, and a subtree
// whose first child is unchanged was skipped.
const HOOK_SCRIPT = `
    window.renderCount = 0;
    function countRenders(fiber) {
        window.renderCount += fiber.flags & 1;
        if (fiber.child !== fiber.alternate?.child) {
            for (let child = fiber.child; child; child = child.sibling) countRenders(child);
        }
    }
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
        supportsFiber: true,
        renderers: new Map(),
        inject: () => 1,
        onCommitFiberRoot: (_rendererId, root) => countRenders(root.current),
        onCommitFiberUnmount: () => {},
    };
`;

/** Call it before the page loads. Resolves to a function that returns how many component renders React has committed. */
export async function installRenderCounter(page: Page): Promise<() => Promise<number>> {
    await page.addInitScript(HOOK_SCRIPT);
    return () => page.evaluate<number>('window.renderCount');
}
