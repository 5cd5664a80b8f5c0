import { createRedoChange, createRestoreChange, createUndoChange, type Change } from '../../domain/history';
import { lineupSchema, type Lineup } from '../../domain/records';
import { selectLineup } from '../lineups/slice';
import { commitChange } from '../lineups/thunks';
import { applyLatestNames } from '../players/snapshots';
import type { AppThunk } from '../store';
import { historyOpened, historyRead, selectHistory } from './slice';

/** Dispatch it whenever a screen opens the lineup, and again to retry after the status `failed`. */
export function loadHistory(lineupId: string): AppThunk<Promise<void>> {
    return async (dispatch, getState, { repository }) => {
        if (!selectLineup(getState(), lineupId)) {
            return;
        }
        dispatch(historyOpened({ lineupId, lastSeq: repository.getLastSeq(lineupId) }));
        if (selectHistory(getState(), lineupId).status !== 'ready') {
            dispatch(historyRead({ lineupId, ...(await repository.readHistory(lineupId)) }));
        }
    };
}

function commitEarlierState(change: Change | null): AppThunk<boolean> {
    return (dispatch, getState) => {
        if (change) {
            dispatch(commitChange({ ...change, snapshot: applyLatestNames(change.snapshot, getState().players) }));
        }
        return change !== null;
    };
}

/** Returns false if there is nothing to undo. */
export function undoEdit(lineupId: string): AppThunk<boolean> {
    return (dispatch, getState) => dispatch(commitEarlierState(createUndoChange(selectHistory(getState(), lineupId))));
}

/** Returns false if there is nothing to redo. */
export function redoEdit(lineupId: string): AppThunk<boolean> {
    return (dispatch, getState) => dispatch(commitEarlierState(createRedoChange(selectHistory(getState(), lineupId))));
}

/** Returns false, and writes no entry, if the entry `seq` is not loaded or the lineup is already in its state. */
export function restoreEntry(lineupId: string, seq: number): AppThunk<boolean> {
    return (dispatch, getState) => {
        const state = getState();
        const lineup = selectLineup(state, lineupId);
        const change = createRestoreChange(selectHistory(state, lineupId), seq);
        if (!lineup || !change) {
            return false;
        }
        const serializeLineup = (value: Lineup): string =>
            JSON.stringify(lineupSchema.parse({ ...applyLatestNames(value, state.players), updatedAt: lineup.updatedAt }));
        return serializeLineup(change.snapshot) !== serializeLineup(lineup) && dispatch(commitEarlierState(change));
    };
}
