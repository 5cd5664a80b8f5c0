import type { SampleRecords } from '../../../dev/sampleData';
import { endGame, setAttendance, startGame, startNextInning, type LineupEdit } from '../../../src/domain/lineup';
import { MAX_INNING, type Lineup } from '../../../src/domain/records';
import { setAvailability, setInningCount, setPlanCell } from '../../../src/domain/rotation/planEdits';
import { applyEdits, buildEditContext } from '../../../test/lineupEditing';
import { fillInnings } from '../../../test/rotationPlans';
import type { Scene, SceneContext } from '../scene';

const PATH = '/lineup/everyone';
const EXTRA_NAMES = {
    en: ['Maximiliana Featherstonehaugh', 'Tom Yang', 'Zoe Adams', 'Kai Ota', 'Lia Cruz', 'Ben Holt', 'Ada Washington'],
    ja: ['勅使河原 龍之介', '山田 太郎', '林 さくら', '太田 海', '清水 陽菜', '井上 樹', '佐々木 芽依'],
};

const LOCK_PITCHER = [1, 2].map((inning) => setPlanCell({ playerId: 'hawks-5', inning, cell: 'P' }));
const PLAN_EDITS = [...LOCK_PITCHER, fillInnings()];
const THIRD_INNING_EDITS = [...PLAN_EDITS, startGame(), startNextInning(), startNextInning()];
const FINISHED_EDITS = [...THIRD_INNING_EDITS, startNextInning(), startNextInning(), startNextInning(), endGame()];

function editLineup(edits: LineupEdit[]): (sample: SampleRecords) => SampleRecords {
    return (sample) => {
        const context = buildEditContext({
            team: sample.teams[0],
            roster: sample.players.filter(({ teamId }) => teamId === 'hawks'),
        });
        const updateLineup = (lineup: Lineup): Lineup => (lineup.id === 'everyone' ? applyEdits(lineup, edits, context) : lineup);
        return { ...sample, lineups: sample.lineups.map(updateLineup) };
    };
}

function createLargeRecords(sample: SampleRecords): SampleRecords {
    const [template] = sample.players;
    const extraPlayers = EXTRA_NAMES[template.nameReading ? 'ja' : 'en'].map((name, index) => ({
        ...template,
        id: `extra-${index}`,
        name,
        jerseyNumber: String(40 + index),
        positions: [],
    }));
    const edits = [setAttendance({ playerId: 'hawks-13', isPresent: true }), setInningCount(9), fillInnings()];
    return editLineup(edits)({ ...sample, players: [...sample.players, ...extraPlayers] });
}

function blockPositions(sample: SampleRecords): SampleRecords {
    const players = sample.players.map((player): typeof player =>
        player.id === 'hawks-3' ? { ...player, blockedPositions: ['LF', 'CF', 'RF'] } : player
    );
    return { ...sample, players };
}

/** Adds copies of the finished game, with more of them in each later year. */
function createThreeSeasons(sample: SampleRecords): SampleRecords {
    const records = editLineup(FINISHED_EDITS)(sample);
    const playedLineups = records.lineups.filter(({ game }) => game?.isFinished);
    const copies = [2025, 2026, 2027].flatMap((year, yearIndex) =>
        Array.from({ length: 8 * (yearIndex + 1) }, (_, index) => ({
            ...playedLineups[0],
            id: `${year}-${index}`,
            gameDate: `${year}-04-01`,
        }))
    );
    return { ...records, lineups: copies };
}

function setEveryoneFormat(sample: SampleRecords): SampleRecords {
    return { ...sample, lineups: sample.lineups.slice(-1).map((lineup) => ({ ...lineup, battingFormat: 'everyone' })) };
}

async function openInnings({ page, t }: SceneContext): Promise<void> {
    await page.getByRole('radio', { name: t('editor.views.innings'), exact: true }).tap();
}

function tapInInnings(getName: (context: SceneContext) => string): Scene['act'] {
    return async (context) => {
        await openInnings(context);
        await context.page
            .getByRole('button', { name: getName(context) })
            .first()
            .tap();
    };
}

/** Advances the clock at each reading so that the search shows its progress, then drops the timer of its next batch, which has no delay argument. */
const HOLD_PROGRESS_SCRIPT = `{
    const { now } = Date;
    const scheduleTimer = setTimeout;
    let time = now();
    Date.now = () => (time += 25);
    window.setTimeout = (...args) => {
        if (args.length > 1 || !(document.querySelector('[aria-valuenow]')?.ariaValueNow > 30)) {
            return scheduleTimer(...args);
        }
        Date.now = now;
        window.setTimeout = scheduleTimer;
    };
}`;

async function showProgress(context: SceneContext): Promise<void> {
    const { page, t } = context;
    await openInnings(context);
    await page.evaluate(HOLD_PROGRESS_SCRIPT);
    await page.getByRole('button', { name: t('innings.fill') }).tap();
    await page.getByRole('progressbar', { name: t('innings.filling') }).waitFor();
}

const getPlannedRecords = editLineup(PLAN_EDITS);
const getLateRecords = editLineup([setAvailability('hawks-12', { firstInning: 3, lastInning: MAX_INNING }), ...PLAN_EDITS]);

export const scenes: Scene[] = [
    { name: 'innings-other-format', path: '/lineup/full', act: openInnings },
    { name: 'innings-empty', path: '/lineup/empty', getRecords: setEveryoneFormat, act: openInnings },
    {
        name: 'innings-no-players',
        path: '/lineup/empty',
        getRecords: (sample) => ({ ...setEveryoneFormat(sample), players: [] }),
        act: openInnings,
    },
    { name: 'innings-unplanned', path: PATH, act: openInnings },
    { name: 'innings-planned', path: PATH, getRecords: getPlannedRecords, act: openInnings },
    { name: 'innings-progress', path: PATH, getRecords: blockPositions, act: showProgress },
    { name: 'innings-large', path: PATH, getRecords: createLargeRecords, act: openInnings },
    {
        name: 'innings-problems',
        path: PATH,
        getRecords: createLargeRecords,
        act: tapInInnings(({ t }) => t('innings.banner.details')),
    },
    {
        name: 'innings-injury',
        path: PATH,
        getRecords: editLineup([...THIRD_INNING_EDITS, setAttendance({ playerId: 'hawks-2', isPresent: false })]),
        act: openInnings,
    },
    {
        name: 'innings-scrolled',
        path: PATH,
        getRecords: editLineup([setInningCount(9), ...THIRD_INNING_EDITS, startNextInning(), startNextInning()]),
        act: openInnings,
    },
    { name: 'innings-finished', path: PATH, getRecords: editLineup(FINISHED_EDITS), act: openInnings },
    {
        name: 'innings-cell',
        path: PATH,
        getRecords: (sample) => getPlannedRecords(blockPositions(sample)),
        act: tapInInnings(({ t, records }) => t('innings.grid.cell', { player: records.players[2].name, inning: 2, cell: '' })),
    },
    {
        name: 'innings-field',
        path: PATH,
        getRecords: getPlannedRecords,
        act: tapInInnings(({ t }) => t('innings.grid.showInning', { inning: 3 })),
    },
    { name: 'innings-game', path: PATH, getRecords: getLateRecords, act: tapInInnings(({ t }) => t('innings.gameSheet.title')) },
    {
        name: 'innings-player',
        path: PATH,
        getRecords: getLateRecords,
        act: tapInInnings(({ records }) => `12. ${records.players[11].name}`),
    },
    { name: 'rules', path: '/team/hawks/rules' },
    {
        name: 'rules-no-players',
        path: '/team/hawks/rules',
        getRecords: (sample) => ({ ...sample, players: [] }),
        act: ({ page, t }) => page.getByText(t('innings.blocked.noPlayers')).scrollIntoViewIfNeeded(),
    },
    {
        name: 'rules-blocked',
        path: '/team/hawks/rules',
        getRecords: (sample) => blockPositions({ ...sample, players: sample.players.slice(2, 4) }),
        act: ({ page, records }) => page.getByRole('button', { name: records.players[0].name }).tap(),
    },
    { name: 'season', path: '/team/hawks/season', getRecords: editLineup(FINISHED_EDITS) },
    { name: 'season-years', path: '/team/hawks/season', getRecords: createThreeSeasons },
    { name: 'season-empty', path: '/team/hawks/season' },
];
