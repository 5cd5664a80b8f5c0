import { importRecords, loadHistory, retryWrites, selectHistory, selectLineups, selectPlayers, type RecordSet } from '..';
import { buildFullLineup, buildPlayer, buildRoster, buildTag, buildTeam } from '../../../test/builders';
import { createSeededStorage } from '../../../test/createSeededStorage';
import { isWriteCall } from '../../../test/fakes/asyncStorage';
import { openStore, restartStore } from '../../../test/openStore';
import { buildSeed, LINEUP_ID } from './helpers';

const IMPORT_WRITE_COUNT = 4;

it('stores every record, and an "imported" entry for each lineup', async () => {
    const storage = createSeededStorage();
    const store = await openStore(storage);

    store.dispatch(importRecords(buildSeed()));

    const restartedStore = await restartStore(store, storage);
    await restartedStore.dispatch(loadHistory(LINEUP_ID));
    expect(selectPlayers(restartedStore.getState())).toHaveLength(13);
    expect(selectLineups(restartedStore.getState())).toEqual(buildSeed().lineups);
    expect(selectHistory(restartedStore.getState(), LINEUP_ID).entries).toMatchObject([
        { seq: 0, description: { key: 'imported' } },
    ]);
    expect(storage.calls.filter(isWriteCall)).toHaveLength(IMPORT_WRITE_COUNT);
});

it.each<[string, Partial<RecordSet>]>([
    ['an invalid record', { players: [buildPlayer({ name: '' })] }],
    ['an existing id', { teams: [buildTeam(), buildTeam({ id: 'existing-team' })] }],
    ['a missing team', { teams: [] }],
    ['a missing tag', { tags: [buildTag({ id: 'tag-2' })] }],
    ['a lineup over 1 MB', { lineups: [buildFullLineup(buildRoster(9), { absentPlayerIds: Array(30_000).fill('x'.repeat(36)) })] }],
])('adds nothing when the records include %s', async (_name, overrides) => {
    const storage = createSeededStorage({ teams: [buildTeam({ id: 'existing-team' })] });
    const store = await openStore(storage);
    const stateBefore = store.getState();

    expect(() => store.dispatch(importRecords({ ...buildSeed(), ...overrides }))).toThrow();

    await store.dispatch(retryWrites());
    expect(store.getState()).toBe(stateBefore);
    expect(storage.calls.filter(isWriteCall)).toEqual([]);
});

describe.each(['android', 'ios'] as const)('on %s', (platform) => {
    async function stopImport(writeNumber: number) {
        const storage = createSeededStorage({}, platform);
        const store = await openStore(storage);
        storage.shouldStop = () => storage.calls.filter(isWriteCall).length === writeNumber;
        storage.isAppliedWhenInterrupted = (keyIndex) => keyIndex % 2 === 1;
        store.dispatch(importRecords(buildSeed()));
        await new Promise(setImmediate);
        return storage.clone();
    }

    it.each([1, 2, 3, IMPORT_WRITE_COUNT])('leaves nothing after a stop during write %i', async (writeNumber) => {
        const storage = await stopImport(writeNumber);

        const store = await openStore(storage);

        await store.dispatch(retryWrites());
        expect(selectPlayers(store.getState())).toEqual([]);
        expect([...storage.values.keys()]).toEqual([]);
    });

    it('discards a record of a stopped import that was unreadable at the first restart', async () => {
        const storage = await stopImport(IMPORT_WRITE_COUNT);
        storage.shouldFail = ({ keys }) => keys.includes('player/player-1');

        const store = await restartStore(await openStore(storage), storage);

        expect(selectPlayers(store.getState())).toEqual([]);
    });
});
