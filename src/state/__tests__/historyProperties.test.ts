import fc from 'fast-check';

import {
    commitLineupEdit,
    previewLineupEdit,
    selectLineup,
    loadHistory,
    redoEdit,
    restoreEntry,
    retryWrites,
    selectCanUndo,
    selectHistory,
    undoEdit,
    type AppStore,
} from '..';
import { createLineupEditArbitrary } from '../../../test/arbitraries/lineupEdits';
import { openStore, restartStore } from '../../../test/openStore';
import { MAX_HISTORY_ENTRY_COUNT } from '../../domain/history';
import { buildSeed, editTitles, getTitle, LINEUP_ID, openSeededStore } from './helpers';

const SEED = 20270410;

const commandArbitrary = fc.oneof(
    { weight: 3, arbitrary: fc.constant({ type: 'edit' as const }) },
    { weight: 3, arbitrary: fc.constant({ type: 'undo' as const }) },
    { weight: 2, arbitrary: fc.constant({ type: 'redo' as const }) },
    { weight: 1, arbitrary: fc.record({ type: fc.constant('restore' as const), entryIndex: fc.nat() }) },
    { weight: 1, arbitrary: fc.constant({ type: 'restart' as const }) }
);

function getSeqs(store: AppStore): number[] {
    return selectHistory(store.getState(), LINEUP_ID).entries.map(({ seq }) => seq);
}

function createDescendingRange(last: number, count: number): number[] {
    return Array.from({ length: count }, (_, index) => last - index);
}

it('behaves like an undo stack and a redo stack, adding one seq for each change', async () => {
    await fc.assert(
        fc.asyncProperty(fc.array(commandArbitrary, { maxLength: 60, size: 'max' }), async (commands) => {
            const { storage } = await openSeededStore();
            let store = await openStore(storage);
            await store.dispatch(loadHistory(LINEUP_ID));
            const titlesBySeq = ['Edit 0'];
            const undoStack = ['Edit 0'];
            let redoStack: string[] = [];

            for (const command of commands) {
                const titleBefore = undoStack.at(-1);
                if (command.type === 'restart') {
                    await store.dispatch(retryWrites());
                    store = await openStore(storage);
                    await store.dispatch(loadHistory(LINEUP_ID));
                } else if (command.type === 'undo') {
                    store.dispatch(undoEdit(LINEUP_ID));
                    redoStack.push(...undoStack.splice(Math.max(1, undoStack.length - 1)));
                } else if (command.type === 'redo') {
                    store.dispatch(redoEdit(LINEUP_ID));
                    undoStack.push(...redoStack.splice(-1));
                } else {
                    const seq = command.type === 'restore' ? command.entryIndex % titlesBySeq.length : titlesBySeq.length;
                    const title = titlesBySeq[seq] ?? `Edit ${seq}`;
                    if (command.type === 'restore') {
                        store.dispatch(restoreEntry(LINEUP_ID, seq));
                    } else {
                        editTitles(store, seq, seq);
                    }
                    if (title !== titleBefore) {
                        undoStack.push(title);
                        redoStack = [];
                    }
                }

                const expectedTitle = undoStack[undoStack.length - 1];
                if (expectedTitle !== titleBefore) {
                    titlesBySeq.push(expectedTitle);
                }
                expect(getTitle(store)).toBe(expectedTitle);
                expect(getSeqs(store)).toEqual(createDescendingRange(titlesBySeq.length - 1, titlesBySeq.length));
            }
        }),
        { seed: SEED, numRuns: 60 }
    );
});

it('keeps the newest 200 entries, and no page that is wholly past the cap', async () => {
    await fc.assert(
        fc.asyncProperty(
            fc.array(fc.integer({ min: 1, max: 150 }), { minLength: 2, maxLength: 5 }),
            async (editCountsByProcess) => {
                const { storage } = await openSeededStore();
                let lastSeq = 0;
                for (const editCount of editCountsByProcess) {
                    const store = await openStore(storage);
                    await store.dispatch(loadHistory(LINEUP_ID));
                    editTitles(store, lastSeq + 1, lastSeq + editCount);
                    lastSeq += editCount;

                    const expectedSeqs = createDescendingRange(lastSeq, Math.min(lastSeq + 1, MAX_HISTORY_ENTRY_COUNT));
                    const restartedStore = await restartStore(store, storage);
                    await restartedStore.dispatch(loadHistory(LINEUP_ID));
                    expect(getSeqs(store)).toEqual(expectedSeqs);
                    expect(getSeqs(restartedStore)).toEqual(expectedSeqs);
                    const pages = [...storage.values].filter(([key]) => key.startsWith('history/'));
                    expect(expectedSeqs).toEqual(
                        expect.arrayContaining(pages.map(([, value]) => JSON.parse(value).data.at(-1).seq))
                    );
                }
            }
        ),
        { seed: SEED, numRuns: 12 }
    );
});

it('returns to the state n edits back after n undos, while that entry is kept', async () => {
    await fc.assert(
        fc.asyncProperty(fc.integer({ min: 1, max: 260 }), async (editCount) => {
            const { store } = await openSeededStore();
            await store.dispatch(loadHistory(LINEUP_ID));
            editTitles(store, 1, editCount);

            // Each undo adds an entry and moves the target back, so the two are 200 apart after 100 undos.
            const expectedUndoCount = Math.min(editCount, MAX_HISTORY_ENTRY_COUNT / 2);
            for (let undoCount = 1; undoCount <= expectedUndoCount; undoCount += 1) {
                store.dispatch(undoEdit(LINEUP_ID));
                expect(getTitle(store)).toBe(`Edit ${editCount - undoCount}`);
            }
            expect(selectCanUndo(store.getState(), LINEUP_ID)).toBe(false);
        }),
        { seed: SEED, numRuns: 15 }
    );
});

it('undoes any sequence of lineup edits, one by one, after a restart', async () => {
    const editsArbitrary = fc.array(createLineupEditArbitrary(buildSeed().players), { maxLength: 40, size: 'max' });
    const getLineup = (store: AppStore) => ({ ...selectLineup(store.getState(), LINEUP_ID), updatedAt: null });
    await fc.assert(
        fc.asyncProperty(editsArbitrary, async (edits) => {
            const { store, storage } = await openSeededStore();
            const expectedLineups = [getLineup(store)];
            for (const edit of edits) {
                const result = store.dispatch(previewLineupEdit(LINEUP_ID, edit));
                if (result.status === 'applied') {
                    store.dispatch(commitLineupEdit(result));
                    expectedLineups.unshift(getLineup(store));
                }
            }
            const restartedStore = await restartStore(store, storage);
            await restartedStore.dispatch(loadHistory(LINEUP_ID));

            const lineups = [getLineup(restartedStore)];
            while (restartedStore.dispatch(undoEdit(LINEUP_ID))) {
                lineups.push(getLineup(restartedStore));
            }

            expect(lineups).toEqual(expectedLineups);
        }),
        { seed: SEED, numRuns: 40 }
    );
});
