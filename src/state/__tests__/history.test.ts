import {
    addLineup,
    createPlayer,
    deletePlayer,
    loadHistory,
    redoEdit,
    restoreEntry,
    retryWrites,
    selectCanRedo,
    selectCanUndo,
    selectEntryLineup,
    selectHistory,
    selectLineup,
    undoEdit,
    updatePlayer,
} from '..';
import { buildFullLineup, buildLineup, buildRoster } from '../../../test/builders';
import { openStore, restartStore } from '../../../test/openStore';
import { MAX_CACHED_HISTORY_COUNT } from '../history/slice';
import { editLineup, editTitles, getEntryTitles, getTitle, LINEUP_ID, openSeededStore } from './helpers';

async function openEditedLineup(editCount: number) {
    const { store, storage } = await openSeededStore();
    await store.dispatch(loadHistory(LINEUP_ID));
    editTitles(store, 1, editCount);
    return { store, storage };
}

describe('entries', () => {
    it.each(['created', 'duplicated'] as const)('starts a %s lineup at seq 0, with nothing to undo', async (origin) => {
        const { store } = await openSeededStore({ lineups: [] });

        store.dispatch(addLineup(buildLineup(), origin));
        await store.dispatch(loadHistory(LINEUP_ID));

        expect(selectHistory(store.getState(), LINEUP_ID).entries).toMatchObject([{ seq: 0, description: { key: origin } }]);
        expect(selectCanUndo(store.getState(), LINEUP_ID)).toBe(false);
    });

    it('records a restore after five edits as entry 6', async () => {
        const { store } = await openEditedLineup(5);

        store.dispatch(restoreEntry(LINEUP_ID, 2));

        expect(getTitle(store)).toBe('Edit 2');
        expect(selectHistory(store.getState(), LINEUP_ID).entries[0]).toMatchObject({
            seq: 6,
            description: { key: 'restored', params: { seq: 2 } },
        });
    });

    it('writes no entry for a restore that changes nothing', async () => {
        const { store } = await openEditedLineup(2);
        store.dispatch(undoEdit(LINEUP_ID));

        const isRestored = store.dispatch(restoreEntry(LINEUP_ID, 1));

        expect(isRestored).toBe(false);
        expect(selectHistory(store.getState(), LINEUP_ID).lastSeq).toBe(3);
    });

    it('rejects an edit that makes the lineup invalid', async () => {
        const { store } = await openEditedLineup(1);

        expect(() => editLineup(store, { slots: [] })).toThrow();

        expect(getEntryTitles(store)).toEqual(['Edit 0', 'Edit 1']);
    });
});

describe('undo and redo', () => {
    it('returns to the state before a restore', async () => {
        const { store } = await openEditedLineup(5);
        store.dispatch(restoreEntry(LINEUP_ID, 2));

        store.dispatch(undoEdit(LINEUP_ID));

        expect(getTitle(store)).toBe('Edit 5');
    });

    it('offers redo until the next edit', async () => {
        const { store } = await openEditedLineup(2);
        store.dispatch(undoEdit(LINEUP_ID));
        expect(selectCanRedo(store.getState(), LINEUP_ID)).toBe(true);

        editTitles(store, 3, 3);

        expect(selectCanRedo(store.getState(), LINEUP_ID)).toBe(false);
    });

    it('continues the undo and redo chains after a restart', async () => {
        const { store, storage } = await openEditedLineup(3);
        store.dispatch(undoEdit(LINEUP_ID));
        const restartedStore = await restartStore(store, storage);
        await restartedStore.dispatch(loadHistory(LINEUP_ID));

        [undoEdit, redoEdit, redoEdit].forEach((thunk) => restartedStore.dispatch(thunk(LINEUP_ID)));

        expect(getEntryTitles(restartedStore).slice(4)).toEqual(['Edit 2', 'Edit 1', 'Edit 2', 'Edit 3']);
    });

    it('uses the latest name of a player who left the lineup, was renamed and was deleted', async () => {
        const { store, storage } = await openSeededStore();
        editLineup(store, buildFullLineup(buildRoster(10).slice(1)));
        store.dispatch(updatePlayer('player-1', { name: 'Noah Park' }));
        store.dispatch(deletePlayer('player-1'));
        const restartedStore = await restartStore(store, storage);
        await restartedStore.dispatch(loadHistory(LINEUP_ID));

        restartedStore.dispatch(undoEdit(LINEUP_ID));

        expect(selectLineup(restartedStore.getState(), LINEUP_ID)?.playerSnapshots['player-1'].name).toBe('Noah Park');
    });

    it('keeps a guest who was saved to the roster and then deleted off the bench', async () => {
        const { store } = await openEditedLineup(0);
        const snapshot = { name: 'Kai Ito', nameReading: '', jerseyNumber: '' };
        const playerSnapshots = { ...buildFullLineup().playerSnapshots, 'guest-1': snapshot };
        editLineup(store, { guestPlayerIds: ['guest-1'], playerSnapshots });
        editTitles(store, 2, 2);
        store.dispatch(createPlayer({ ...snapshot, id: 'guest-1', teamId: 'team-1' }));
        store.dispatch(deletePlayer('guest-1'));

        store.dispatch(undoEdit(LINEUP_ID));

        expect(selectLineup(store.getState(), LINEUP_ID)?.guestPlayerIds).toEqual([]);
    });

    it('previews an entry with the latest names', async () => {
        const { store } = await openEditedLineup(1);

        store.dispatch(updatePlayer('player-1', { name: 'Noah Park' }));

        expect(selectEntryLineup(store.getState(), LINEUP_ID, 0)?.playerSnapshots['player-1'].name).toBe('Noah Park');
    });
});

describe('loading', () => {
    it('appends an edit to a history that is not loaded', async () => {
        const { store, storage } = await openEditedLineup(2);
        const restartedStore = await restartStore(store, storage);

        editTitles(restartedStore, 3, 3);
        await restartedStore.dispatch(loadHistory(LINEUP_ID));

        expect(getEntryTitles(restartedStore)).toEqual(['Edit 0', 'Edit 1', 'Edit 2', 'Edit 3']);
    });

    it('keeps an edit that arrives during the read', async () => {
        const { store } = await openSeededStore();

        const loading = store.dispatch(loadHistory(LINEUP_ID));
        editTitles(store, 1, 1);
        await loading;

        expect(getEntryTitles(store)).toEqual(['Edit 0', 'Edit 1']);
    });

    it('includes entries whose write has failed', async () => {
        const { store, storage } = await openSeededStore();
        storage.shouldFail = ({ method }) => method === 'multiSet';
        editTitles(store, 1, 2);

        await store.dispatch(loadHistory(LINEUP_ID));

        expect(getEntryTitles(store)).toEqual(['Edit 0', 'Edit 1', 'Edit 2']);
    });

    it('loses neither the edit nor the old entries when the read fails', async () => {
        const { store: firstStore, storage } = await openEditedLineup(2);
        await firstStore.dispatch(retryWrites());
        const store = await openStore(storage);
        storage.shouldFail = ({ method }) => method === 'multiGet';
        await store.dispatch(loadHistory(LINEUP_ID));
        expect(selectHistory(store.getState(), LINEUP_ID).status).toBe('failed');

        editTitles(store, 3, 3);
        storage.shouldFail = () => false;
        await store.dispatch(loadHistory(LINEUP_ID));

        expect(selectHistory(store.getState(), LINEUP_ID).status).toBe('ready');
        expect(getEntryTitles(store)).toEqual(['Edit 0', 'Edit 1', 'Edit 2', 'Edit 3']);
    });

    it('opens the other pages when one is corrupt', async () => {
        const { store, storage } = await openEditedLineup(2);
        storage.values.set(`history/${LINEUP_ID}/0`, '{"formatVersion":1,"da');
        const restartedStore = await restartStore(store, storage);

        await restartedStore.dispatch(loadHistory(LINEUP_ID));

        expect(selectHistory(restartedStore.getState(), LINEUP_ID).status).toBe('failed');
        expect(getEntryTitles(restartedStore)).toEqual(['Edit 1', 'Edit 2']);
    });

    it('keeps only the most recently opened histories in memory', async () => {
        const lineups = Array.from({ length: 20 }, (_, index) => buildLineup({ id: `lineup-${index}` }));
        const { store } = await openSeededStore({ lineups });

        for (const { id } of lineups) {
            await store.dispatch(loadHistory(id));
        }

        const cachedLineups = lineups.filter(({ id }) => selectHistory(store.getState(), id).status === 'ready');
        expect(cachedLineups).toEqual(lineups.slice(-MAX_CACHED_HISTORY_COUNT));
    });
});
