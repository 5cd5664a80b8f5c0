import fc from 'fast-check';

import {
    addLineup,
    createPlayer,
    createTag,
    createTeam,
    deleteLineup,
    deletePlayer,
    deleteTag,
    importRecords,
    loadHistory,
    retryWrites,
    selectHistory,
    selectLineups,
    selectLoadStatus,
    selectPlayers,
    selectSettings,
    selectStorageStatus,
    selectTags,
    selectTeams,
    undoEdit,
    updatePlayer,
    updateSettings,
    type AppStore,
} from '..';
import { buildFullLineup, buildPlayer, buildRoster, buildTeam } from '../../../test/builders';
import { createSeededStorage } from '../../../test/createSeededStorage';
import { isWriteCall, type FakeAsyncStorage } from '../../../test/fakes/asyncStorage';
import { openStore } from '../../../test/openStore';
import { buildSeed, editLineup, editTitles, LINEUP_ID } from './helpers';

const SEED = 20270411;

/** Each action gets its index in the sequence, for unique names and ids. */
const ACTIONS: Record<string, (store: AppStore, index: number) => unknown> = {
    editLineup: (store, index) => editLineup(store, { title: `Action ${index}` }),
    undoEdit: (store) => store.dispatch(undoEdit(LINEUP_ID)),
    addLineup: (store, index) => store.dispatch(addLineup(buildFullLineup(buildRoster(9), { id: `added-${index}` }))),
    deleteLineup: (store, index) => store.dispatch(deleteLineup(`added-${index - 1}`)),
    createTeam: (store, index) => store.dispatch(createTeam(`Team ${index}`)),
    createTag: (store, index) => store.dispatch(createTag(`Tag ${index}`)),
    deleteTag: (store) => store.dispatch(deleteTag('tag-1')),
    createPlayer: (store, index) => store.dispatch(createPlayer({ teamId: 'team-1', name: `Player ${index}` })),
    updatePlayer: (store, index) => store.dispatch(updatePlayer(`player-${index + 2}`, { name: `Renamed ${index}` })),
    deletePlayer: (store, index) => store.dispatch(deletePlayer(`player-${index + 1}`)),
    updateSettings: (store, index) => store.dispatch(updateSettings({ defaultDh: index % 2 === 0 })),
    importRecords: (store, index) => {
        const teamId = `imported-${index}`;
        return store.dispatch(
            importRecords({
                teams: [buildTeam({ id: teamId })],
                tags: [],
                players: [buildPlayer({ id: `imported-player-${index}`, teamId })],
                lineups: [buildFullLineup(buildRoster(9), { id: `imported-lineup-${index}`, teamId })],
            })
        );
    },
};

const scenarioArbitrary = fc.record({
    platform: fc.constantFrom('android' as const, 'ios' as const),
    actionNames: fc.array(fc.constantFrom(...Object.keys(ACTIONS), 'editLineup', 'editLineup'), { minLength: 1, maxLength: 10 }),
    appliedKeys: fc.func(fc.boolean()),
});

/** Returns every record by id, and the entries of `LINEUP_ID` by seq. */
async function getContents(store: AppStore): Promise<Record<string, unknown>> {
    await store.dispatch(loadHistory(LINEUP_ID));
    const state = store.getState();
    const records = [...selectTeams(state), ...selectTags(state), ...selectPlayers(state), ...selectLineups(state)];
    return Object.fromEntries([
        ['settings', selectSettings(state)],
        ...records.map((record) => [record.id, record]),
        ...selectHistory(state, LINEUP_ID).entries.map((entry) => [`seq ${entry.seq}`, entry]),
    ]);
}

/** Returns a storage with records and history from an earlier process. */
async function createUsedStorage(platform: 'android' | 'ios'): Promise<FakeAsyncStorage> {
    const storage = createSeededStorage({ ...buildSeed(), settings: { theme: 'dark' } }, platform);
    const store = await openStore(storage);
    editTitles(store, 1, 3);
    await store.dispatch(retryWrites());
    return storage.clone();
}

it('leaves each record as it was before or after the interrupted action, wherever the process stops', async () => {
    await fc.assert(
        fc.asyncProperty(scenarioArbitrary, fc.integer({ min: 1, max: 15 }), async (scenario, stopWriteNumber) => {
            const storage = await createUsedStorage(scenario.platform);
            const store = await openStore(storage);
            const isStopped = () => storage.calls.filter(isWriteCall).length >= stopWriteNumber;
            storage.shouldStop = isStopped;
            storage.isAppliedWhenInterrupted = (keyIndex) => scenario.appliedKeys(keyIndex);
            let contentsAfter = await getContents(store);
            let contentsBefore = contentsAfter;

            for (const [index, name] of scenario.actionNames.entries()) {
                ACTIONS[name](store, index);
                contentsAfter = await getContents(store);
                await new Promise(setImmediate);
                if (isStopped()) {
                    break;
                }
                contentsBefore = contentsAfter;
            }

            const restartedStore = await openStore(storage.clone());
            const contents = await getContents(restartedStore);
            expect(selectStorageStatus(restartedStore.getState()).unreadableCount).toBe(0);
            for (const id of Object.keys({ ...contentsBefore, ...contentsAfter, ...contents })) {
                expect([contentsBefore[id], contentsAfter[id]]).toContainEqual(contents[id]);
            }
        }),
        { seed: SEED, numRuns: 200 }
    );
});

it('stores everything once failed writes are retried', async () => {
    await fc.assert(
        fc.asyncProperty(scenarioArbitrary, fc.func(fc.boolean()), async (scenario, isFailing) => {
            const storage = await createUsedStorage(scenario.platform);
            const store = await openStore(storage);
            storage.shouldFail = (call) => isWriteCall(call) && isFailing(storage.calls.length);
            storage.isAppliedWhenInterrupted = (keyIndex) => scenario.appliedKeys(keyIndex);
            await store.dispatch(loadHistory(LINEUP_ID));
            for (const [index, name] of scenario.actionNames.entries()) {
                ACTIONS[name](store, index);
                await new Promise(setImmediate);
            }

            storage.shouldFail = () => false;
            await store.dispatch(retryWrites());

            expect(await getContents(await openStore(storage.clone()))).toEqual(await getContents(store));
        }),
        { seed: SEED, numRuns: 100 }
    );
});

it('never overwrites or removes a value whose read failed', async () => {
    await fc.assert(
        fc.asyncProperty(scenarioArbitrary, fc.func(fc.boolean()), async (scenario, isUnreadable) => {
            const storage = await createUsedStorage(scenario.platform);
            // One player stays readable, so that `team-1` exists at least as a placeholder.
            const unreadableValues = new Map(
                [...storage.values].filter(([key]) => key !== 'player/player-13' && isUnreadable(key))
            );
            storage.shouldFail = ({ method, keys }) => method === 'multiGet' && keys.some((key) => unreadableValues.has(key));
            const store = await openStore(storage);
            await store.dispatch(loadHistory(LINEUP_ID));

            scenario.actionNames.forEach((name, index) => ACTIONS[name](store, index));
            await store.dispatch(retryWrites());

            expect(selectLoadStatus(store.getState())).toBe('ready');
            expect([...storage.values]).toEqual(expect.arrayContaining([...unreadableValues]));
        }),
        { seed: SEED, numRuns: 100 }
    );
});

it.each([1, 2])('continues the history at the right seq after a stop during write %i of an edit', async (writeNumber) => {
    const storage = await createUsedStorage('android');
    const stoppedStore = await openStore(storage);
    editTitles(stoppedStore, 4, 4);
    await stoppedStore.dispatch(retryWrites());
    storage.calls.length = 0;
    storage.shouldStop = () => storage.calls.length === writeNumber;
    editLineup(stoppedStore, { title: 'Interrupted' });
    await new Promise(setImmediate);
    const store = await openStore(storage.clone());

    editTitles(store, 5, 5);
    await store.dispatch(loadHistory(LINEUP_ID));

    const entries = selectHistory(store.getState(), LINEUP_ID).entries.map(({ seq, snapshot }) => [seq, snapshot.title]);
    expect(entries).toEqual([5, 4, 3, 2, 1, 0].map((seq) => [seq, `Edit ${seq}`]));
});
