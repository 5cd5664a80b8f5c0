import type { SampleRecords } from '../../../dev/sampleData';
import { FORMAT_VERSION, MAX_NAME_LENGTH, MAX_TAG_NAME_LENGTH, MAX_TITLE_LENGTH, type Lineup } from '../../../src/domain/records';
import { getRecordKey } from '../../../src/state/persistence/format';
import { NO_RECORDS, type Scene, type SceneContext } from '../scene';

function tapButton({ page }: SceneContext, name: string): Promise<void> {
    return page.getByRole('button', { name }).last().click();
}

/** Returns an `act` that taps, in order, the buttons that `getNames` names. */
function tapButtons(getNames: (context: SceneContext) => string[]): NonNullable<Scene['act']> {
    return async (context) => {
        for (const name of getNames(context)) {
            await tapButton(context, name);
        }
    };
}

function getMenuLabel({ t, records }: SceneContext): string {
    return t('lineups.menu.label', { title: records.lineups[0].title });
}

function repeatText(text: string, length: number): string {
    return ''.padEnd(length, `${text} `).trim();
}

function lengthenNames({ teams, tags, players, lineups }: SampleRecords): SampleRecords {
    return {
        teams: teams.map((team) => ({ ...team, name: repeatText(team.name, MAX_NAME_LENGTH) })),
        tags: tags.map((tag) => ({ ...tag, name: repeatText(tag.name, MAX_TAG_NAME_LENGTH) })),
        players: players.map((player) => ({
            ...player,
            name: repeatText(player.name, MAX_NAME_LENGTH),
            positions: [...player.positions, 'DH'],
            tagIds: tags.map(({ id }) => id),
        })),
        lineups: lineups.map((lineup) => ({
            ...lineup,
            title: repeatText(lineup.title, MAX_TITLE_LENGTH),
            opponent: lineup.opponent && repeatText(lineup.opponent, MAX_NAME_LENGTH),
        })),
    };
}

function addGame(lineup: Lineup, isFinished: boolean): Lineup {
    const { dhMode, slots, pitcherPlayerId } = lineup;
    const starters = { dhMode, slots, pitcherPlayerId };
    return {
        ...lineup,
        game: { isFinished, inning: 1, starters, completedInnings: isFinished ? [{}] : [], batteryAppearances: [] },
    };
}

const lineupScenes: Scene[] = [
    { name: 'lineups', path: '/' },
    { name: 'lineups-empty', path: '/', getRecords: () => NO_RECORDS },
    { name: 'lineups-long-names', path: '/', getRecords: lengthenNames },
    {
        name: 'lineups-games',
        path: '/',
        getRecords: (sample) => ({
            ...sample,
            lineups: [addGame(sample.lineups[1], false), addGame(sample.lineups[2], true), sample.lineups[4]],
        }),
    },
    {
        name: 'lineups-empty-team',
        path: '/',
        getRecords: (sample) => ({ ...sample, lineups: sample.lineups.slice(0, 1) }),
        act: ({ page, records }) => page.getByRole('radio', { name: records.teams[1].name }).click(),
    },
    {
        name: 'lineups-read-problems',
        path: '/',
        prepare: ({ page }) =>
            page.addInitScript(
                (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
                [
                    [getRecordKey('lineup', 'truncated'), '{'],
                    [getRecordKey('lineup', 'newer'), JSON.stringify({ formatVersion: FORMAT_VERSION + 1 })],
                ]
            ),
    },
    { name: 'lineups-menu', path: '/', act: tapButtons((context) => [getMenuLabel(context)]) },
    { name: 'lineups-delete', path: '/', act: tapButtons((context) => [getMenuLabel(context), context.t('common.delete')]) },
    {
        name: 'lineups-duplicated',
        path: '/',
        act: tapButtons((context) => [getMenuLabel(context), context.t('lineups.menu.duplicate')]),
    },
    {
        name: 'lineups-edit-details',
        path: '/',
        act: tapButtons((context) => [
            getMenuLabel(context),
            context.t('lineups.menu.editDetails'),
            context.t('lineups.form.moreDetails'),
        ]),
    },
    { name: 'lineups-new', path: '/', act: tapButtons(({ t }) => [t('lineups.new')]) },
    { name: 'lineups-new-first', path: '/', getRecords: () => NO_RECORDS, act: tapButtons(({ t }) => [t('lineups.new')]) },
    {
        name: 'lineups-new-invalid',
        path: '/',
        getRecords: () => NO_RECORDS,
        act: tapButtons(({ t }) => [t('lineups.new'), t('lineups.form.clearDate'), t('lineups.form.create')]),
    },
    {
        name: 'lineups-new-discard',
        path: '/',
        act: tapButtons(({ t }) => [t('lineups.new'), t('lineups.form.clearDate'), t('common.close')]),
    },
];

const playerScenes: Scene[] = [
    { name: 'players', path: '/players' },
    { name: 'players-empty', path: '/players', getRecords: () => NO_RECORDS },
    { name: 'players-long-names', path: '/players', getRecords: lengthenNames },
    {
        name: 'players-filtered',
        path: '/players',
        act: async ({ page, records }) => {
            await page.getByRole('radio', { name: records.teams[0].name }).click();
            await page.getByRole('checkbox', { name: records.tags[0].name }).click();
        },
    },
    { name: 'players-no-match', path: '/players', act: ({ page }) => page.getByRole('searchbox').fill('99') },
    { name: 'players-new-first', path: '/player/new', getRecords: () => NO_RECORDS },
    {
        name: 'players-new-invalid',
        path: '/player/new',
        act: async (context) => {
            await context.page.getByLabel(context.t('players.form.number')).fill('1234');
            await tapButton(context, context.t('players.form.saveAndAdd'));
        },
    },
    {
        name: 'players-new-another',
        path: '/player/new',
        act: async (context) => {
            const { page, t, records } = context;
            await page.getByLabel(t('players.form.name'), { exact: true }).fill(records.players[0].name);
            await tapButton(context, t('players.form.saveAndAdd'));
            await page.getByText(t('players.form.added', { name: records.players[0].name })).waitFor();
            await page.getByLabel(t('players.form.number')).fill('7');
        },
    },
    { name: 'players-edit', path: '/player/hawks-2' },
    { name: 'players-edit-long-names', path: '/player/hawks-2', getRecords: lengthenNames },
    {
        name: 'players-edit-end',
        path: '/player/hawks-2',
        act: ({ page, t }) => page.getByLabel(t('players.form.nameReading')).focus(),
    },
    { name: 'players-delete', path: '/player/hawks-2', act: tapButtons(({ t }) => [t('players.delete.action')]) },
];

const teamScenes: Scene[] = [
    { name: 'teams', path: '/teams' },
    { name: 'teams-empty', path: '/teams', getRecords: () => NO_RECORDS },
    { name: 'teams-long-names', path: '/teams', getRecords: lengthenNames },
    { name: 'teams-new', path: '/teams', act: tapButtons(({ t }) => [t('teams.new')]) },
    { name: 'teams-menu', path: '/teams', act: tapButtons(({ records }) => [records.teams[0].name]) },
    { name: 'teams-move', path: '/teams', act: tapButtons(({ t, records }) => [records.teams[0].name, t('teams.menu.move')]) },
    {
        name: 'teams-delete-blocked',
        path: '/teams',
        act: tapButtons(({ t, records }) => [records.teams[0].name, t('teams.menu.delete')]),
    },
    {
        name: 'teams-delete',
        path: '/teams',
        getRecords: (sample) => ({ ...sample, players: [] }),
        act: tapButtons(({ t, records }) => [records.teams[0].name, t('teams.menu.delete')]),
    },
    { name: 'teams-edit', path: '/team/hawks', act: tapButtons(({ t }) => [t('lineups.form.moreDetails')]) },
    { name: 'teams-tag-new', path: '/teams', act: tapButtons(({ t }) => [t('teams.tags.new')]) },
    { name: 'teams-tag-edit', path: '/teams', act: tapButtons(({ records }) => [records.tags[0].name]) },
    {
        name: 'teams-tag-delete',
        path: '/teams',
        act: tapButtons(({ t, records }) => [records.tags[0].name, t('teams.tags.delete')]),
    },
];

const settingsScenes: Scene[] = [
    { name: 'settings', path: '/settings' },
    {
        name: 'settings-about',
        path: '/settings',
        act: ({ page, t }) => page.getByText(t('common.appName')).scrollIntoViewIfNeeded(),
    },
];

export const scenes: Scene[] = [...lineupScenes, ...playerScenes, ...teamScenes, ...settingsScenes];
