import { getFirstSeq } from '../../domain/history';
import type { HistoryEntry } from '../../domain/records';
import { decodeValue, encodePage, getPageKey, historyPageSchema, MAX_SAFE_VALUE_LENGTH, type HistoryIndex } from './format';
import type { KeyValuePair, KeyValueStorage } from './keyValueStorage';
import { readValues } from './readValues';

export const HISTORY_PAGE_SIZE = 10;

interface PageAppend {
    pageEntries: HistoryEntry[];
    pagePair: KeyValuePair;
    index: HistoryIndex;
    /** The keys of the pages whose entries are now all past the cap. */
    droppedKeys: string[];
}

export interface StoredHistory {
    entries: HistoryEntry[];
    /** False if a page could not be read. */
    isComplete: boolean;
}

/** Returns the page that `entry` goes into: `openPage`, if `entry` follows it and fits, else a new page. */
function extendPage(openPage: HistoryEntry[], entry: HistoryEntry): Pick<PageAppend, 'pageEntries' | 'pagePair'> {
    const previousEntry = openPage.at(-1);
    if (previousEntry?.lineupId === entry.lineupId && previousEntry.seq === entry.seq - 1 && openPage.length < HISTORY_PAGE_SIZE) {
        const pageEntries = [...openPage, entry];
        const pagePair = encodePage(pageEntries);
        if (pagePair[1].length <= MAX_SAFE_VALUE_LENGTH) {
            return { pageEntries, pagePair };
        }
    }
    return { pageEntries: [entry], pagePair: encodePage([entry]) };
}

/** `openPage` is the page that this process wrote last. No other page is extended, so an edit never overwrites unread entries. */
export function appendToPages(index: HistoryIndex, openPage: HistoryEntry[], entry: HistoryEntry): PageAppend {
    const { pageEntries, pagePair } = extendPage(openPage, entry);
    const pageSeqs = pageEntries.length === 1 ? [...index.pageSeqs, entry.seq] : index.pageSeqs;
    const firstSeq = getFirstSeq(entry.seq);
    const droppedCount = pageSeqs.slice(1).filter((pageSeq) => pageSeq <= firstSeq).length;
    return {
        pageEntries,
        pagePair,
        index: { lastSeq: entry.seq, pageSeqs: pageSeqs.slice(droppedCount) },
        droppedKeys: pageSeqs.slice(0, droppedCount).map((pageSeq) => getPageKey(entry.lineupId, pageSeq)),
    };
}

/** Includes the key after `lastSeq`: a stop between an edit's two writes can leave a page there. */
export function getAllPageKeys(lineupId: string, index: HistoryIndex): string[] {
    return [...index.pageSeqs, index.lastSeq + 1].map((pageSeq) => getPageKey(lineupId, pageSeq));
}

/** `pendingValues` holds the values that are not written yet; they take precedence over `storage`. */
export async function readPages(
    storage: KeyValueStorage,
    pendingValues: Map<string, string>,
    lineupId: string,
    { lastSeq, pageSeqs }: HistoryIndex
): Promise<StoredHistory> {
    const history: StoredHistory = { entries: [], isComplete: true };
    // One read per page, so that touches are handled between pages instead of after all 200 entries are validated.
    for (const [pageIndex, pageSeq] of pageSeqs.entries()) {
        const key = getPageKey(lineupId, pageSeq);
        const value = pendingValues.get(key) ?? (await readValues(storage, [key])).get(key);
        const page = decodeValue(value ?? '', historyPageSchema);
        if (page.status === 'valid') {
            // A stop between an edit's two writes leaves an entry that the index does not cover.
            const endSeq = pageSeqs[pageIndex + 1] ?? lastSeq + 1;
            history.entries.push(...page.data.filter(({ seq }) => seq < endSeq));
        } else if (value !== null) {
            history.isComplete = false;
        }
    }
    return history;
}
