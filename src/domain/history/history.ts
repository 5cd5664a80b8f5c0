import type { ChangeDescription, HistoryEntry, Lineup } from '../records';

export const MAX_HISTORY_ENTRY_COUNT = 200;

export interface History {
    /** The seq of the newest entry, whether or not `entries` holds it. */
    lastSeq: number;
    /** Newest first. An entry that could not be read leaves a gap. */
    entries: HistoryEntry[];
}

/** The parts of a new entry that depend on the user's action. */
export type Change = Pick<HistoryEntry, 'snapshot' | 'description' | 'undoSeq' | 'redoSeq'>;

/** Returns the seq of the oldest entry that is within the cap. */
export function getFirstSeq(lastSeq: number): number {
    return Math.max(0, lastSeq - MAX_HISTORY_ENTRY_COUNT + 1);
}

export function findEntry(history: History, seq: number | null): HistoryEntry | undefined {
    return seq === null ? undefined : history.entries.find((entry) => entry.seq === seq);
}

export function appendEntry(history: History, entry: HistoryEntry): History {
    const firstSeq = getFirstSeq(entry.seq);
    return { lastSeq: entry.seq, entries: [entry, ...history.entries.filter(({ seq }) => seq >= firstSeq)] };
}

/** Merges `storedEntries` with the entries that were appended while they were being read. */
export function mergeEntries(history: History, storedEntries: HistoryEntry[]): History {
    const entriesBySeq = new Map([...storedEntries, ...history.entries].map((entry) => [entry.seq, entry]));
    const firstSeq = getFirstSeq(history.lastSeq);
    const entries = [...entriesBySeq.values()].filter(({ seq }) => seq >= firstSeq);
    return { lastSeq: history.lastSeq, entries: entries.sort((first, second) => second.seq - first.seq) };
}

export function createFirstEntry(
    id: string,
    lineup: Lineup,
    descriptionKey: 'created' | 'duplicated' | 'imported',
    at: string
): HistoryEntry {
    const description: ChangeDescription = { key: descriptionKey, params: {} };
    return { id, lineupId: lineup.id, seq: 0, at, description, snapshot: lineup, undoSeq: null, redoSeq: null };
}

export function createNextEntry(id: string, lastSeq: number, change: Change, at: string): HistoryEntry {
    return { ...change, id, lineupId: change.snapshot.id, seq: lastSeq + 1, at, snapshot: { ...change.snapshot, updatedAt: at } };
}
