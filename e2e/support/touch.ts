import { setTimeout as sleep } from 'node:timers/promises';

import type { Locator, Page } from '@playwright/test';

const DRAG_STEP_COUNT = 12;
const FRAME_DURATION_MS = 16;
// Releasing a moving finger starts a fling, and Chromium drops the tap that follows a fling.
const REST_DURATION_MS = 150;
const LONG_PRESS_DURATION_MS = 800;

interface Point {
    x: number;
    y: number;
}

export interface ActiveTouch {
    /** Moves in a straight line to the center of `target`, or to a point in the viewport. */
    moveTo: (target: Locator | Point) => Promise<void>;
    release: () => Promise<void>;
}

async function getCenter(locator: Locator): Promise<Point> {
    const box = await locator.boundingBox();
    if (!box) throw new Error(`${locator} is not visible.`);
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Presses the center of `source` and stays down. Playwright's own touch API can only tap. */
export async function startTouch(page: Page, source: Locator): Promise<ActiveTouch> {
    // A trial tap scrolls `source` into view and waits until it is stable and unobstructed.
    await source.tap({ trial: true });
    const session = await page.context().newCDPSession(page);
    let position = await getCenter(source);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [position] });

    return {
        async moveTo(target) {
            const start = position;
            const end = 'x' in target ? target : await getCenter(target);
            for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
                const progress = step / DRAG_STEP_COUNT;
                position = { x: start.x + (end.x - start.x) * progress, y: start.y + (end.y - start.y) * progress };
                await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [position] });
                await sleep(FRAME_DURATION_MS);
            }
        },
        async release() {
            await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
            await session.detach();
        },
    };
}

/** `holdMs` delays the first move, for gestures that activate after a press. */
export async function dragByTouch(page: Page, source: Locator, target: Locator | Point, { holdMs = 0 } = {}): Promise<void> {
    const touch = await startTouch(page, source);
    await sleep(holdMs);
    await touch.moveTo(target);
    await sleep(REST_DURATION_MS);
    await touch.release();
}

export async function longPress(page: Page, target: Locator): Promise<void> {
    const touch = await startTouch(page, target);
    await sleep(LONG_PRESS_DURATION_MS);
    await touch.release();
}
