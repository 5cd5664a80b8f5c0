import type { Locator } from '@playwright/test';

import { longPress, startTouch } from '../../support/touch';
import type { Scene, SceneContext } from '../scene';

const LONG_NAMES = [
    'Maximiliana Featherstonehaugh-Wellington',
    '勅使河原 真理子アレクサンドラ',
    'Christopher Papadopoulos Jr.',
    '左衛門三郎 龍之介',
];

function getSpot({ page, t }: SceneContext, position: 'P' | 'LF' | 'SS'): Locator {
    return page.getByRole('button', { name: new RegExp(`^${t(`positions.${position}`)}:`) });
}

function getBenchPlayer({ page, records }: SceneContext, index: number): Locator {
    return page.getByTestId('bench').getByRole('button', { name: records.players[index].name });
}

async function tapButton({ page }: SceneContext, name: string): Promise<void> {
    await page.getByRole('button', { name, exact: true }).tap();
}

/** Returns the row of slot 4. A tablet already shows the order. */
async function openOrder({ page, t }: SceneContext): Promise<Locator> {
    const segment = page.getByRole('radio', { name: t('editor.views.order'), exact: true });
    if (await segment.isVisible()) {
        await segment.tap();
    }
    return page.getByRole('button', { name: new RegExp(`^${t('editor.battingOrder', { order: 4 })}`) });
}

async function openHistory(context: SceneContext): Promise<void> {
    const { t } = context;
    await tapButton(context, t('editor.autoFill'));
    await getSpot(context, 'P').tap();
    await getSpot(context, 'SS').tap();
    await getBenchPlayer(context, 11).tap();
    await getSpot(context, 'LF').tap();
    await tapButton(context, t('editor.history'));
}

export const scenes: Scene[] = [
    { name: 'editor-field', path: '/lineup/partial' },
    { name: 'editor-dh', path: '/lineup/dh' },
    { name: 'editor-empty', path: '/lineup/empty' },
    { name: 'editor-first', path: '/lineup/empty', getRecords: (sample) => ({ ...sample, lineups: sample.lineups.slice(-1) }) },
    {
        name: 'editor-no-players',
        path: '/lineup/empty',
        getRecords: (sample) => ({ ...sample, players: [], lineups: sample.lineups.slice(-1) }),
    },
    {
        name: 'editor-add-players',
        path: '/lineup/empty',
        getRecords: (sample) => ({ ...sample, players: [] }),
        act: (context) => tapButton(context, context.t('editor.addPlayers')),
    },
    {
        name: 'editor-long-names',
        path: '/lineup/full',
        getRecords: (sample) => ({
            ...sample,
            players: sample.players
                .slice(1)
                .map((player, index) =>
                    index % 3 === 0 ? { ...player, name: LONG_NAMES[(index / 3) % LONG_NAMES.length] } : player
                ),
        }),
    },
    {
        name: 'editor-drag',
        isDragging: true,
        path: '/lineup/partial',
        act: async (context) => {
            const touch = await startTouch(context.page, getBenchPlayer(context, 12));
            await touch.moveTo(getSpot(context, 'LF'));
        },
    },
    { name: 'editor-selection', path: '/lineup/full', act: (context) => getSpot(context, 'SS').tap() },
    { name: 'editor-spot-picker', path: '/lineup/partial', act: (context) => getSpot(context, 'LF').tap() },
    { name: 'editor-order', path: '/lineup/partial', act: openOrder },
    {
        name: 'editor-order-dh',
        path: '/lineup/dh',
        act: async (context) => {
            await openOrder(context);
            await context.page.getByRole('button', { name: context.t('editor.nonBattingPitcher') }).scrollIntoViewIfNeeded();
        },
    },
    {
        name: 'editor-bench-no-match',
        path: '/lineup/full',
        getRecords: (sample) => ({
            ...sample,
            players: sample.players.map((player, index) => (index < 9 ? player : { ...player, tagIds: [] })),
        }),
        act: ({ page, records }) => page.getByRole('radio', { name: records.tags[0].name }).tap(),
    },
    {
        name: 'editor-refused',
        path: '/lineup/partial',
        getRecords: (sample) => ({ ...sample, players: sample.players.slice(0, 6) }),
        act: (context) => tapButton(context, context.t('editor.autoFill')),
    },
    { name: 'editor-slot-actions', path: '/lineup/full', act: async (context) => (await openOrder(context)).tap() },
    {
        name: 'editor-position',
        path: '/lineup/full',
        act: async (context) => {
            await (await openOrder(context)).tap();
            await tapButton(context, context.t('editor.actions.changePosition'));
        },
    },
    { name: 'editor-substitute', path: '/lineup/full', act: async (context) => longPress(context.page, await openOrder(context)) },
    {
        name: 'editor-substituted',
        path: '/lineup/full',
        act: async (context) => {
            await longPress(context.page, await openOrder(context));
            await context.page.getByRole('dialog').getByText(context.records.players[11].name).tap();
        },
    },
    { name: 'editor-new-player', path: '/lineup/full', act: (context) => tapButton(context, context.t('editor.bench.addLabel')) },
    { name: 'editor-dh-off', path: '/lineup/dh', act: ({ page }) => page.getByRole('switch').tap() },
    { name: 'editor-menu', path: '/lineup/full', act: (context) => tapButton(context, context.t('editor.more')) },
    { name: 'history', path: '/lineup/partial', act: openHistory },
    {
        name: 'history-failed',
        path: '/lineup/partial',
        act: async (context) => {
            await tapButton(context, context.t('editor.autoFill'));
            await context.page.evaluate("localStorage.setItem('history/partial/0', 'truncated')");
            await context.page.goto('/lineup/partial/history');
            await context.page.getByText(context.t('history.loadFailed')).waitFor();
        },
    },
    {
        name: 'history-preview',
        path: '/lineup/partial',
        act: async (context) => {
            await openHistory(context);
            await context.page.getByText(context.t('changes.autoFilled', { count: 2 })).tap();
        },
    },
];
