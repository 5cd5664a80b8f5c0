import { randomUUID } from 'node:crypto';

import {
    createAppStore,
    createTeam,
    deleteTeam,
    loadHistory,
    loadStoredData,
    retryWrites,
    selectHistory,
    selectLineups,
    selectLoadStatus,
    selectPlayers,
    selectRoster,
    selectSettings,
    selectStorageStatus,
    selectTags,
    selectTeams,
    updateSettings,
    updateTeam,
} from '..';
import { buildLineup, buildTeam } from '../../../test/builders';
import { buildLargestLineup } from '../../../test/buildLargestLineup';
import { createSeededStorage } from '../../../test/createSeededStorage';
import { isWriteCall } from '../../../test/fakes/asyncStorage';
import { openStore, restartStore } from '../../../test/openStore';
import { MAX_VALUE_BYTES } from '../persistence/format';
import { buildSeed, editTitles, getEntryTitles, getTitle, LINEUP_ID, openSeededStore } from './helpers';

const CORRUPT_VALUE = '{"formatVersion":1,"da';

function createDamagedStorage(key: string, value: string) {
    const storage = createSeededStorage({ ...buildSeed(), settings: { theme: 'dark' } });
    storage.values.set(key, value);
    return storage;
}

describe('storage calls', () => {
    it('reads no history and writes nothing at start-up', async () => {
        const { storage } = await openSeededStore();

        expect(storage.calls.flatMap(({ keys }) => keys).filter((key) => key.startsWith('history/'))).toEqual([]);
        expect(storage.calls.filter(isWriteCall)).toEqual([]);
    });

    it("reads only a lineup's pages to open its history", async () => {
        const { store, storage } = await openSeededStore();
        storage.calls.length = 0;

        await store.dispatch(loadHistory(LINEUP_ID));

        expect(storage.calls).toEqual([{ method: 'multiGet', keys: ['history/lineup-1/0'] }]);
    });

    it('writes one page and then the lineup for an edit', async () => {
        const { store, storage } = await openSeededStore();
        storage.calls.length = 0;

        editTitles(store, 1, 1);
        await store.dispatch(retryWrites());

        expect(storage.calls).toEqual([
            { method: 'multiSet', keys: ['history/lineup-1/1'] },
            { method: 'multiSet', keys: ['lineup/lineup-1'] },
        ]);
    });

    it('starts a write at once', async () => {
        const { store, storage } = await openSeededStore();

        const team = store.dispatch(createTeam('Owls'));

        expect(storage.calls.at(-1)).toEqual({ method: 'multiSet', keys: [`team/${team.id}`] });
    });

    it('keeps every value under 1 MB for the largest lineup with a full history', async () => {
        const { store, storage } = await openSeededStore({ lineups: [buildLargestLineup()] });

        editTitles(store, 1, 210);

        const restartedStore = await restartStore(store, storage);
        await restartedStore.dispatch(loadHistory(LINEUP_ID));
        expect(selectHistory(restartedStore.getState(), LINEUP_ID).entries).toHaveLength(200);
        expect(Math.max(...[...storage.values.values()].map((value) => Buffer.byteLength(value)))).toBeLessThan(MAX_VALUE_BYTES);
    });

    it('loads more records than one read chunk holds', async () => {
        const lineups = Array.from({ length: 250 }, (_, index) => buildLineup({ id: `lineup-${index}` }));

        const { store } = await openSeededStore({ lineups });

        expect(selectLineups(store.getState())).toHaveLength(250);
    });
});

describe('a failed load', () => {
    async function openFailedStore() {
        const storage = createSeededStorage(buildSeed());
        storage.shouldFail = ({ method }) => method === 'getAllKeys';
        return { store: await openStore(storage), storage };
    }

    it('has the status loading before it is attempted', () => {
        const store = createAppStore({ storage: createSeededStorage(), generateId: randomUUID });

        expect(selectLoadStatus(store.getState())).toBe('loading');
    });

    it('blocks writes', async () => {
        const { store, storage } = await openFailedStore();

        expect(() => store.dispatch(updateSettings({ theme: 'light' }))).toThrow('loadStoredData');

        expect(storage.calls.filter(isWriteCall)).toEqual([]);
    });

    it('can be retried', async () => {
        const { store, storage } = await openFailedStore();
        expect(selectLoadStatus(store.getState())).toBe('failed');
        storage.shouldFail = () => false;

        await store.dispatch(loadStoredData());

        expect(selectLoadStatus(store.getState())).toBe('ready');
        expect(selectPlayers(store.getState())).toHaveLength(13);
    });
});

describe('an unreadable value', () => {
    it.each([
        ['truncated JSON', CORRUPT_VALUE],
        ['an invalid record', '{"formatVersion":1,"data":{"id":"player-1"}}'],
        ["a row over Android's limit", 'x'.repeat(3_000_000)],
    ])('is counted, and the rest opens: %s', async (_name, value) => {
        const store = await openStore(createDamagedStorage('player/player-1', value));

        expect(selectStorageStatus(store.getState())).toEqual({ unreadableCount: 1, newerFormatCount: 0, hasWriteError: false });
        expect(selectPlayers(store.getState())).toHaveLength(12);
    });

    it('is counted separately when its format is newer', async () => {
        const store = await openStore(createDamagedStorage('lineup/lineup-1', '{"formatVersion":2,"fields":[]}'));

        expect(selectStorageStatus(store.getState())).toMatchObject({ unreadableCount: 0, newerFormatCount: 1 });
    });

    it.each([CORRUPT_VALUE, '{"formatVersion":2}'])('is kept when its record is saved again: %s', async (value) => {
        const storage = createDamagedStorage('settings/app', value);
        const store = await openStore(storage);

        store.dispatch(updateSettings({ language: 'ja' }));

        expect(selectSettings((await restartStore(store, storage)).getState()).language).toBe('ja');
        expect(storage.values.get('settings/app')).toBe(value);
    });

    it('is kept when its record is deleted', async () => {
        const storage = createSeededStorage({ lineups: [buildLineup()] });
        storage.values.set('team/team-1', CORRUPT_VALUE);
        const store = await openStore(storage);
        store.dispatch(updateTeam('team-1', { name: 'Owls' }));

        store.dispatch(deleteTeam('team-1'));

        await store.dispatch(retryWrites());
        expect([...storage.values]).toEqual([['team/team-1', CORRUPT_VALUE]]);
    });

    it("leaves a team's players and lineups visible under a placeholder team", async () => {
        const state = (await openStore(createDamagedStorage('team/team-1', CORRUPT_VALUE))).getState();

        expect(selectTeams(state)).toMatchObject([{ id: 'team-1', name: '???' }]);
        expect(selectRoster(state, 'team-1')).toHaveLength(13);
        expect(selectLineups(state)).toHaveLength(1);
    });

    it('leaves a placeholder for a tag that players refer to', async () => {
        const store = await openStore(createDamagedStorage('tag/tag-1', CORRUPT_VALUE));

        expect(selectTags(store.getState())).toMatchObject([{ id: 'tag-1', name: '???' }]);
    });

    it('replaces the placeholder once it can be read', async () => {
        const storage = createSeededStorage(buildSeed());
        storage.shouldFail = ({ keys }) => keys.includes('team/team-1');
        const store = await openStore(storage);

        editTitles(store, 1, 1);

        const restartedStore = await restartStore(store, storage);
        expect(selectTeams(restartedStore.getState())).toEqual([buildTeam()]);
        expect(getTitle(restartedStore)).toBe('Edit 1');
    });
});

describe('a failed write', () => {
    async function openStoreWithFailedEdit() {
        const { store, storage } = await openSeededStore();
        storage.shouldFail = isWriteCall;
        editTitles(store, 1, 1);
        await store.dispatch(retryWrites());
        storage.shouldFail = () => false;
        return { store, storage };
    }

    it('is reported until a retry succeeds', async () => {
        const { store } = await openStoreWithFailedEdit();
        expect(selectStorageStatus(store.getState()).hasWriteError).toBe(true);

        await store.dispatch(retryWrites());

        expect(selectStorageStatus(store.getState()).hasWriteError).toBe(false);
    });

    it('is retried, in order, by the next write', async () => {
        const { store, storage } = await openStoreWithFailedEdit();

        editTitles(store, 2, 2);
        await new Promise(setImmediate);

        const restartedStore = await openStore(storage.clone());
        await restartedStore.dispatch(loadHistory(LINEUP_ID));
        expect(getEntryTitles(restartedStore)).toEqual(['Edit 0', 'Edit 1', 'Edit 2']);
    });
});
