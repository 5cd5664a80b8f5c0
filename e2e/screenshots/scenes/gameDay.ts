import type { SampleRecords } from '../../../dev/sampleData';
import {
    addGuest,
    autoFillLineup,
    endGame,
    getCurrentAssignments,
    movePlayer,
    setAttendance,
    setFormat,
    startGame,
    startNextInning,
    substitutePlayer,
    type LineupEdit,
} from '../../../src/domain/lineup';
import { applyEdits, buildEditContext } from '../../../test/lineupEditing';
import type { Scene, SceneContext } from '../scene';

const THIRD_INNING = [
    substitutePlayer({ order: 7, playerId: 'hawks-13' }),
    startGame(),
    startNextInning(),
    substitutePlayer({ order: 8, playerId: 'hawks-11', kind: 'pinchHitter' }),
    startNextInning(),
];
const ADD_GUEST = addGuest({ playerId: 'guest', name: 'Kai Ito', jerseyNumber: '' });
const EXTRA_HITTERS = [setFormat({ battingFormat: 'standard', slotCount: 12, outfielderCount: 4 }), autoFillLineup()];

/** Returns the path and records of a scene that opens a sample lineup after `edits`. */
function editSample(lineupId: string, edits: LineupEdit[]): Pick<Scene, 'path' | 'getRecords'> {
    return {
        path: `/lineup/${lineupId}`,
        getRecords: (sample) => ({
            ...sample,
            lineups: sample.lineups.map((lineup) => {
                const roster = sample.players.filter(({ teamId }) => teamId === lineup.teamId);
                return lineup.id === lineupId ? applyEdits(lineup, edits, buildEditContext({ roster })) : lineup;
            }),
        }),
    };
}

function planSecondInning(sample: SampleRecords): SampleRecords {
    const lineups = sample.lineups.map((lineup) => {
        if (lineup.id !== 'everyone') {
            return lineup;
        }
        const changes = { 'hawks-10': 'P', 'hawks-5': '1B', 'hawks-3': 'EH', 'hawks-12': 'C', 'hawks-4': 'EH' } as const;
        const futureInnings = [{ inning: 2, assignments: { ...getCurrentAssignments(lineup), ...changes } }];
        return { ...lineup, inningPlan: { inningCount: 6, futureInnings, locks: [], availability: {} } };
    });
    return { ...sample, lineups };
}

/** Returns a scene action that taps the named buttons in sequence, preferring the open sheet's. */
function tapButtons(getNames: (context: SceneContext) => (string | RegExp)[]): Scene['act'] {
    return async (context) => {
        for (const name of getNames(context)) {
            await context.page.getByRole('button', { name }).last().tap();
        }
    };
}

function getDoubleSwitchSteps({ t, records: { players } }: SceneContext): string[] {
    return [t('gameDay.changes.menu'), t('gameDay.changes.doubleSwitch'), players[9].name, players[3].name, players[11].name];
}

function getDhMoveSteps({ t, records: { players } }: SceneContext): string[] {
    const positionLabel = t('gameDay.changes.changePosition', { name: players[22].name, position: 'DH' });
    return [t('gameDay.changes.menu'), t('gameDay.changes.several'), positionLabel];
}

export const scenes: Scene[] = [
    { name: 'game-format', path: '/lineup/partial', act: tapButtons(({ t }) => [t('editor.more'), t('gameDay.format.title')]) },
    {
        name: 'game-format-extra-hitters',
        ...editSample('full', EXTRA_HITTERS),
        act: tapButtons(({ t }) => [t('editor.more'), t('gameDay.format.title')]),
    },
    {
        name: 'game-format-shorter-order',
        ...editSample('full', EXTRA_HITTERS),
        act: tapButtons(({ t }) => [t('editor.more'), t('gameDay.format.title'), t('gameDay.format.removeBatter')]),
    },
    { name: 'game-extra-hitters', ...editSample('full', EXTRA_HITTERS) },
    {
        name: 'game-attendance',
        ...editSample('everyone', [ADD_GUEST, setAttendance({ playerId: 'hawks-2', isPresent: false })]),
        act: tapButtons(({ t }) => [t('editor.more'), t('gameDay.attendance.title')]),
    },
    {
        name: 'game-attendance-empty',
        path: '/lineup/empty',
        getRecords: (sample) => ({ ...sample, players: [] }),
        act: tapButtons(({ t }) => [t('editor.more'), t('gameDay.attendance.title')]),
    },
    {
        name: 'game-guest-form',
        path: '/lineup/full',
        act: tapButtons(({ t }) => [t('editor.more'), t('gameDay.attendance.title'), t('gameDay.attendance.addGuest')]),
    },
    {
        name: 'game-guest-menu',
        ...editSample('full', [ADD_GUEST]),
        act: tapButtons(({ t }) => [
            t('editor.more'),
            t('gameDay.attendance.title'),
            t('gameDay.attendance.guestActions', { name: 'Kai Ito' }),
        ]),
    },
    { name: 'game-in-progress', ...editSample('full', THIRD_INNING) },
    { name: 'game-open-spot', ...editSample('full', [...THIRD_INNING, setAttendance({ playerId: 'hawks-2', isPresent: false })]) },
    { name: 'game-everyone', ...editSample('everyone', [startGame(), movePlayer({ playerId: 'hawks-10', to: 'P' })]) },
    {
        name: 'game-who-moves',
        path: '/lineup/everyone',
        getRecords: planSecondInning,
        act: tapButtons(({ t }) => [t('gameDay.game.start'), t('gameDay.game.nextInning')]),
    },
    {
        name: 'game-innings-tab',
        ...editSample('everyone', [startGame()]),
        act: ({ page, t }) => page.getByRole('radio', { name: t('editor.views.innings') }).tap(),
    },
    {
        name: 'game-pitcher-replaced',
        ...editSample('full', THIRD_INNING),
        act: tapButtons(({ t, records }) => [
            t('gameDay.changes.menu'),
            t('gameDay.changes.pitchingChange'),
            records.players[9].name,
        ]),
    },
    { name: 'game-menu', ...editSample('full', THIRD_INNING), act: tapButtons(({ t }) => [t('editor.more')]) },
    { name: 'game-change-menu', ...editSample('full', THIRD_INNING), act: tapButtons(({ t }) => [t('gameDay.changes.menu')]) },
    {
        name: 'game-pinch-batter',
        ...editSample('full', THIRD_INNING),
        act: tapButtons(({ t }) => [t('gameDay.changes.menu'), t('gameDay.changes.pinchRunner')]),
    },
    {
        name: 'game-pinch-hitter',
        ...editSample('full', THIRD_INNING),
        act: tapButtons(({ t, records }) => [t('gameDay.changes.menu'), t('gameDay.changes.pinchHitter'), records.players[3].name]),
    },
    {
        name: 'game-double-switch-fielder',
        ...editSample('full', THIRD_INNING),
        act: tapButtons((context) => getDoubleSwitchSteps(context).slice(0, 3)),
    },
    { name: 'game-double-switch-preview', ...editSample('full', THIRD_INNING), act: tapButtons(getDoubleSwitchSteps) },
    {
        name: 'game-changes-player',
        ...editSample('dh', [startGame()]),
        act: tapButtons(({ t, records }) => [
            t('gameDay.changes.menu'),
            t('gameDay.changes.several'),
            t('gameDay.changes.changePlayer', { name: records.players[22].name }),
        ]),
    },
    { name: 'game-changes-position', ...editSample('dh', [startGame()]), act: tapButtons(getDhMoveSteps) },
    {
        name: 'game-changes-end-dh',
        ...editSample('dh', [startGame()]),
        act: tapButtons((context) => [...getDhMoveSteps(context), context.t('positions.1B')]),
    },
    {
        name: 'game-dh-ends',
        ...editSample('dh', [startGame()]),
        act: tapButtons(({ t }) => [new RegExp(`^${t('positions.DH')}:`), new RegExp(`^${t('positions.1B')}:`)]),
    },
    {
        name: 'game-log',
        ...editSample('full', THIRD_INNING),
        act: tapButtons(({ t }) => [t('editor.more'), t('gameDay.log.title')]),
    },
    {
        name: 'game-log-empty',
        ...editSample('full', [startGame()]),
        act: tapButtons(({ t }) => [t('gameDay.changes.menu'), t('gameDay.log.title')]),
    },
    { name: 'game-end', ...editSample('full', THIRD_INNING), act: tapButtons(({ t }) => [t('gameDay.game.end')]) },
    { name: 'game-final', ...editSample('full', [...THIRD_INNING, endGame()]) },
];
