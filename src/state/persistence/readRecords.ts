import type { z } from 'zod';

import { BATCH_KEY_PREFIX, decodeValue, getPageKey, RECORD_SCHEMAS, type RecordKind, type StoredRecord } from './format';
import type { KeyValueStorage } from './keyValueStorage';
import { readValues } from './readValues';
import { getBaseKey, RecordKeys } from './recordKeys';
import type { WriteOperation } from './writeQueue';

export interface ReadProblems {
    unreadableCount: number;
    newerFormatCount: number;
}

interface ReadResult {
    records: { [Kind in RecordKind]: StoredRecord<Kind>[] };
    problems: ReadProblems;
    recordKeys: RecordKeys;
    /** Removes what an interrupted batch had written. */
    rollback: WriteOperation[];
}

/** Reads every record and no history. Rejects only if the keys cannot be listed. */
export async function readRecords(storage: KeyValueStorage): Promise<ReadResult> {
    const allKeys = await storage.getAllKeys();
    const batchKeys = allKeys.filter((key) => key.startsWith(BATCH_KEY_PREFIX));
    const problems: ReadProblems = { unreadableCount: 0, newerFormatCount: 0 };
    const recordKeys = new RecordKeys();
    const uncommittedKeys: string[] = [];

    async function readKind<Data>(kind: RecordKind, schema: z.ZodType<Data>): Promise<Data[]> {
        const prefix = `${kind}/`;
        const keys = allKeys.filter((key) => key.startsWith(prefix)).sort();
        const values = await readValues(storage, keys);
        const recordsByBaseKey = new Map<string, Data>();
        for (const key of keys) {
            const decoded = decodeValue(values.get(key) ?? '', schema);
            recordKeys.register(key, decoded.status === 'valid');
            if (decoded.status !== 'valid') {
                problems[decoded.status === 'newerFormat' ? 'newerFormatCount' : 'unreadableCount'] += 1;
            } else if (decoded.batchId && batchKeys.includes(BATCH_KEY_PREFIX + decoded.batchId)) {
                uncommittedKeys.push(key);
            } else {
                recordsByBaseKey.set(getBaseKey(key), decoded.data);
            }
        }
        return [...recordsByBaseKey.values()];
    }

    const records = {
        settings: await readKind('settings', RECORD_SCHEMAS.settings),
        team: await readKind('team', RECORD_SCHEMAS.team),
        tag: await readKind('tag', RECORD_SCHEMAS.tag),
        player: await readKind('player', RECORD_SCHEMAS.player),
        deletedPlayer: await readKind('deletedPlayer', RECORD_SCHEMAS.deletedPlayer),
        lineup: await readKind('lineup', RECORD_SCHEMAS.lineup),
        share: await readKind('share', RECORD_SCHEMAS.share),
    };

    const uncommittedPageKeys = uncommittedKeys
        .map((key) => key.split('/'))
        .flatMap(([kind, id]) => (kind === 'lineup' ? [getPageKey(id, 0)] : []));
    // A value that was not read may belong to an interrupted batch, and only the batch key would reveal that later.
    const isEverythingRead = problems.unreadableCount + problems.newerFormatCount === 0;
    const rollback = [{ remove: uncommittedPageKeys }, { remove: uncommittedKeys }, { remove: isEverythingRead ? batchKeys : [] }];
    return { records, problems, recordKeys, rollback };
}
