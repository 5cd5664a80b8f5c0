import type { ActiveShare, HistoryEntry, Lineup, Player, Settings, Tag, Team } from '../../domain/records';
import {
    BATCH_KEY_PREFIX,
    encodePage,
    encodeValue,
    FIRST_HISTORY_INDEX,
    SETTINGS_ID,
    type DeletedPlayer,
    type HistoryIndex,
    type RecordKind,
    type StoredRecord,
} from './format';
import { appendToPages, getAllPageKeys, readPages, type StoredHistory } from './historyPages';
import type { KeyValuePair, KeyValueStorage } from './keyValueStorage';
import { readRecords, type ReadProblems } from './readRecords';
import type { RecordKeys } from './recordKeys';
import { WriteQueue } from './writeQueue';

type PlainRecordKind = Exclude<RecordKind, 'settings' | 'lineup'>;

export interface RecordSet {
    teams: Team[];
    tags: Tag[];
    players: Player[];
    lineups: Lineup[];
}

export interface StoredData extends RecordSet {
    settings: Settings | undefined;
    deletedPlayers: DeletedPlayer[];
    shares: ActiveShare[];
    problems: ReadProblems;
}

/**
 * Maps records to stored values. A write method enqueues its writes and returns; if it throws, it has enqueued nothing.
 * Thunks therefore call it before they dispatch, and the state never holds a record that cannot be stored.
 */
export class Repository {
    private readonly queue: WriteQueue;
    private readonly historyIndexes = new Map<string, HistoryIndex>();
    private recordKeys: RecordKeys | null = null;
    private openPage: HistoryEntry[] = [];

    constructor(
        private readonly storage: KeyValueStorage,
        onWriteErrorChange: (hasWriteError: boolean) => void
    ) {
        this.queue = new WriteQueue(storage, onWriteErrorChange);
    }

    async load(): Promise<StoredData> {
        const { records, problems, recordKeys, rollback } = await readRecords(this.storage);
        this.recordKeys = recordKeys;
        records.lineup.forEach(({ lineup, history }) => this.historyIndexes.set(lineup.id, history));
        this.queue.enqueue(rollback);
        return {
            settings: records.settings.at(0),
            teams: records.team,
            tags: records.tag,
            players: records.player,
            deletedPlayers: records.deletedPlayer,
            lineups: records.lineup.map(({ lineup }) => lineup),
            shares: records.share,
            problems,
        };
    }

    flush(): Promise<void> {
        return this.queue.flush();
    }

    saveSettings(settings: Settings): void {
        this.queue.enqueue([{ set: [this.encodeRecord('settings', SETTINGS_ID, settings)] }]);
    }

    saveRecords<Kind extends PlainRecordKind>(kind: Kind, records: (StoredRecord<Kind> & { id: string })[]): void {
        this.queue.enqueue([{ set: records.map((record) => this.encodeRecord(kind, record.id, record)) }]);
    }

    deleteRecords(kind: PlainRecordKind, ids: string[]): void {
        this.queue.enqueue([{ remove: ids.flatMap((id) => this.getRecordKeys().getRemovalKeys(kind, id)) }]);
    }

    /** Adds new records, all or none: `load` discards the records of a batch whose key still exists. */
    addBatch(batchId: string, { teams, tags, players }: Omit<RecordSet, 'lineups'>, firstEntries: HistoryEntry[]): void {
        const batchKey = BATCH_KEY_PREFIX + batchId;
        const recordPairs = [
            ...teams.map((team) => this.encodeRecord('team', team.id, team, batchId)),
            ...tags.map((tag) => this.encodeRecord('tag', tag.id, tag, batchId)),
            ...players.map((player) => this.encodeRecord('player', player.id, player, batchId)),
            ...firstEntries.map(({ snapshot }) => this.encodeLineup(snapshot, FIRST_HISTORY_INDEX, batchId)),
        ];
        this.queue.enqueue([
            { set: [[batchKey, encodeValue(null)]] },
            { set: recordPairs },
            { set: firstEntries.map((entry) => encodePage([entry])) },
            { remove: [batchKey] },
        ]);
        firstEntries.forEach(({ lineupId }) => this.historyIndexes.set(lineupId, FIRST_HISTORY_INDEX));
    }

    /** Saves `entry`, then its snapshot as the lineup. The second write commits the edit, since it holds the history index. */
    saveEntry(entry: HistoryEntry): void {
        const currentIndex = entry.seq === 0 ? { lastSeq: 0, pageSeqs: [] } : this.getHistoryIndex(entry.lineupId);
        const { pageEntries, pagePair, index, droppedKeys } = appendToPages(currentIndex, this.openPage, entry);
        this.queue.enqueue([{ set: [pagePair] }, { set: [this.encodeLineup(entry.snapshot, index)] }, { remove: droppedKeys }]);
        this.historyIndexes.set(entry.lineupId, index);
        this.openPage = pageEntries;
    }

    /** Saves existing lineups with no history entry. */
    saveLineups(lineups: Lineup[]): void {
        this.queue.enqueue([{ set: lineups.map((lineup) => this.encodeLineup(lineup, this.getHistoryIndex(lineup.id))) }]);
    }

    /** Removes the pages first: only the lineup's value lists their keys. */
    deleteLineups(lineupIds: string[]): void {
        this.queue.enqueue([
            { remove: lineupIds.flatMap((id) => getAllPageKeys(id, this.getHistoryIndex(id))) },
            { remove: lineupIds.flatMap((id) => this.getRecordKeys().getRemovalKeys('lineup', id)) },
        ]);
        lineupIds.forEach((id) => this.historyIndexes.delete(id));
    }

    getLastSeq(lineupId: string): number {
        return this.getHistoryIndex(lineupId).lastSeq;
    }

    readHistory(lineupId: string): Promise<StoredHistory> {
        return readPages(this.storage, this.queue.getPendingValues(), lineupId, this.getHistoryIndex(lineupId));
    }

    private encodeRecord<Kind extends RecordKind>(
        kind: Kind,
        id: string,
        record: StoredRecord<Kind>,
        batchId?: string
    ): KeyValuePair {
        return [this.getRecordKeys().getWriteKey(kind, id), encodeValue(record, batchId)];
    }

    private encodeLineup(lineup: Lineup, history: HistoryIndex, batchId?: string): KeyValuePair {
        return this.encodeRecord('lineup', lineup.id, { lineup, history }, batchId);
    }

    private getRecordKeys(): RecordKeys {
        if (!this.recordKeys) {
            throw new Error('A write before loadStoredData() has succeeded could overwrite unread data.');
        }
        return this.recordKeys;
    }

    private getHistoryIndex(lineupId: string): HistoryIndex {
        const index = this.historyIndexes.get(lineupId);
        if (!index) {
            throw new Error(`No lineup has lineupId "${lineupId}".`);
        }
        return index;
    }
}
