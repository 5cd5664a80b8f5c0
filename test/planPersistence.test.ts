import { randomUUID } from 'node:crypto';

import { resolvePlayer, startGame, startNextInning, type LineupEdit } from '../src/domain/lineup';
import { MAX_INNING, type Lineup, type Player } from '../src/domain/records';
import { buildInningGrid } from '../src/domain/rotation/inningGrid';
import { setAvailability, setPlanCell } from '../src/domain/rotation/planEdits';
import {
    createEnvelope,
    createExportPayload,
    createNewRecords,
    parseEnvelope,
    planImport,
    serializeBackup,
    type ParseResult,
} from '../src/domain/share';
import { parseBackup } from '../src/domain/share/parseBackup';
import {
    commitLineupEdit,
    deletePlayer,
    loadHistory,
    previewLineupEdit,
    selectLineup,
    selectRoster,
    undoEdit,
    type AppStore,
} from '../src/state';
import { buildTeam } from './builders';
import { createSeededStorage } from './createSeededStorage';
import { applyEdits, buildEditContext } from './lineupEditing';
import { openStore, restartStore } from './openStore';
import { buildPlanRequest, fillInnings } from './rotationPlans';

const {
    lineup: unplannedLineup,
    roster,
    rules,
} = buildPlanRequest({ blockedPositions: { 'player-3': ['P', 'C'] }, rules: { pitcherCatcherBan: true } });
const team = buildTeam({ rotationRules: rules });
const lineup = applyEdits(
    unplannedLineup,
    [
        setPlanCell({ playerId: 'player-1', inning: 4, cell: 'P' }),
        setAvailability('player-12', { firstInning: 3, lastInning: MAX_INNING }),
        fillInnings(),
        startGame(),
        startNextInning(),
    ],
    buildEditContext({ team, roster })
);
const records = { teams: [team], tags: [], players: [...roster], lineups: [lineup] };

/** Returns the grid by player name, which an import keeps although it changes every id. */
function describePlan(plannedLineup: Lineup, players: readonly Player[]) {
    return buildInningGrid(plannedLineup).rows.map(({ playerId, cells, lockedInnings }) => ({
        name: resolvePlayer(plannedLineup, players, playerId).name,
        cells,
        lockedInnings,
    }));
}

function describeStoredPlan(store: AppStore) {
    return describePlan(selectLineup(store.getState(), lineup.id)!, selectRoster(store.getState(), team.id));
}

function saveEdit(store: AppStore, edit: LineupEdit) {
    const result = store.dispatch(previewLineupEdit(lineup.id, edit));
    if (result.status !== 'applied') {
        throw new Error(`Expected an applied edit, got ${result.status}`);
    }
    store.dispatch(commitLineupEdit(result));
}

const expectedPlan = describePlan(lineup, roster);

it('restores a plan by Undo after a refill and a restart', async () => {
    const storage = createSeededStorage(records);
    const store = await openStore(storage);
    await store.dispatch(loadHistory(lineup.id));
    saveEdit(store, fillInnings(2));
    const restartedStore = await restartStore(store, storage);
    await restartedStore.dispatch(loadHistory(lineup.id));

    restartedStore.dispatch(undoEdit(lineup.id));

    expect(describeStoredPlan(restartedStore)).toEqual(expectedPlan);
});

it('keeps a plan when one of its players is deleted', async () => {
    const storage = createSeededStorage(records);
    const store = await openStore(storage);

    store.dispatch(deletePlayer('player-1'));

    expect(describeStoredPlan(await restartStore(store, storage))).toEqual(expectedPlan);
});

describe.each<[string, () => ParseResult]>([
    [
        'an export',
        () => parseEnvelope(JSON.parse(JSON.stringify(createEnvelope(createExportPayload(records, new Set([lineup.id])))))),
    ],
    ['a backup', () => parseBackup(new TextEncoder().encode(serializeBackup(records)!))],
])('importing %s on another device', (_description, transferRecords) => {
    function importRecords() {
        const result = transferRecords();
        if ('error' in result) {
            throw new Error(`Expected a payload, got the error "${result.error}"`);
        }
        return createNewRecords(
            planImport(result.payload, { teams: [], tags: [], players: [], lineups: [] }, new Map()),
            randomUUID
        );
    }

    it('keeps the plan', () => {
        const { lineups, players } = importRecords();

        expect(describePlan(lineups[0], players)).toEqual(expectedPlan);
    });

    it('keeps the rules and the blocked positions', () => {
        const { teams, players } = importRecords();

        expect([teams[0].rotationRules, players[2].blockedPositions]).toEqual([rules, ['P', 'C']]);
    });
});
