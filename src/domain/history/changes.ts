import type { ChangeDescription, Lineup } from '../records';
import { findEntry, type Change, type History } from './history';

/** Needs only `lastSeq`, so a lineup can be edited while its history is not loaded. */
export function createEditChange(lastSeq: number, lineup: Lineup, description: ChangeDescription): Change {
    return { snapshot: lineup, description, undoSeq: lastSeq, redoSeq: null };
}

/** Returns null when there is nothing to undo, or the target entry is dropped or unread. */
export function createUndoChange(history: History): Change | null {
    const target = findEntry(history, findEntry(history, history.lastSeq)?.undoSeq ?? null);
    if (!target) {
        return null;
    }
    // Taking over the target's `undoSeq` makes the next Undo go further back, instead of reversing this one.
    return {
        snapshot: target.snapshot,
        description: { key: 'undone', params: {} },
        undoSeq: target.undoSeq,
        redoSeq: history.lastSeq,
    };
}

/** Returns null when there is nothing to redo, or the target entry is dropped or unread. */
export function createRedoChange(history: History): Change | null {
    const target = findEntry(history, findEntry(history, history.lastSeq)?.redoSeq ?? null);
    if (!target) {
        return null;
    }
    return {
        snapshot: target.snapshot,
        description: { key: 'redone', params: {} },
        undoSeq: history.lastSeq,
        redoSeq: target.redoSeq,
    };
}

/** Returns null when the entry `seq` is dropped or unread. */
export function createRestoreChange(history: History, seq: number): Change | null {
    const target = findEntry(history, seq);
    return target ? createEditChange(history.lastSeq, target.snapshot, { key: 'restored', params: { seq } }) : null;
}
