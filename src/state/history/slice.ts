import { createSelector, createSlice, freeze, original, type PayloadAction } from '@reduxjs/toolkit';

import { appendEntry, createRedoChange, createUndoChange, findEntry, mergeEntries, type History } from '../../domain/history';
import { entryAdded, lineupsDeleted } from '../lineups/actions';
import type { StoredHistory } from '../persistence/historyPages';
import type { LoadStatus } from '../persistence/slice';
import { applyLatestNames } from '../players/snapshots';
import type { RootState } from '../store';

/** Bounds memory. More than the number of lineups that the navigation stack shows at once. */
export const MAX_CACHED_HISTORY_COUNT = 4;

export interface CachedHistory extends History {
    lineupId: string;
    /** With `failed`, `entries` holds the entries that could be read. */
    status: LoadStatus;
}

const UNLOADED_HISTORY: CachedHistory = { lineupId: '', status: 'loading', lastSeq: 0, entries: [] };

/** Most recently opened first. */
const initialState: CachedHistory[] = [];

/** Works on the original state, because drafting 200 entries would dominate the cost of an edit. */
function updateHistory(
    state: CachedHistory[],
    lineupId: string,
    getChanges: (history: History) => Partial<CachedHistory>
): CachedHistory[] {
    return (original(state) ?? state).map((history) =>
        history.lineupId === lineupId ? { ...history, ...getChanges(history) } : history
    );
}

export const historySlice = createSlice({
    name: 'history',
    initialState,
    reducers: {
        historyOpened(state, { payload: { lineupId, lastSeq } }: PayloadAction<{ lineupId: string; lastSeq: number }>) {
            const history = state.find((cached) => cached.lineupId === lineupId) ?? { ...UNLOADED_HISTORY, lineupId, lastSeq };
            const otherHistories = state.filter((cached) => cached.lineupId !== lineupId);
            const status: LoadStatus = history.status === 'ready' ? 'ready' : 'loading';
            return [{ ...history, status }, ...otherHistories].slice(0, MAX_CACHED_HISTORY_COUNT);
        },
        historyRead: (state, { payload }: PayloadAction<StoredHistory & { lineupId: string }>) =>
            updateHistory(state, payload.lineupId, (history) => ({
                ...mergeEntries(
                    history,
                    payload.entries.map((entry) => freeze(entry))
                ),
                status: payload.isComplete ? 'ready' : 'failed',
            })),
    },
    extraReducers: (builder) => {
        builder
            .addCase(entryAdded, (state, { payload }) =>
                updateHistory(state, payload.lineupId, (history) => appendEntry(history, payload))
            )
            .addCase(lineupsDeleted, (state, { payload }) => state.filter(({ lineupId }) => !payload.includes(lineupId)));
    },
});

export const { historyOpened, historyRead } = historySlice.actions;

/** The status is `loading` until `loadHistory(lineupId)` completes. */
export function selectHistory(state: RootState, lineupId: string): CachedHistory {
    return state.history.find((history) => history.lineupId === lineupId) ?? UNLOADED_HISTORY;
}

export function selectCanUndo(state: RootState, lineupId: string): boolean {
    return createUndoChange(selectHistory(state, lineupId)) !== null;
}

export function selectCanRedo(state: RootState, lineupId: string): boolean {
    return createRedoChange(selectHistory(state, lineupId)) !== null;
}

/** Returns the lineup as "Restore to here" would apply it: the snapshot of the entry `seq`, with the players' latest names. */
export const selectEntryLineup = createSelector(
    [
        (state: RootState, lineupId: string, seq: number) => findEntry(selectHistory(state, lineupId), seq),
        (state: RootState) => state.players,
    ],
    (entry, players) => entry && applyLatestNames(entry.snapshot, players)
);
