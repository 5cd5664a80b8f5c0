import { z } from 'zod';

import {
    activeShareSchema,
    FORMAT_VERSION,
    historyEntrySchema,
    idSchema,
    lineupSchema,
    playerSchema,
    settingsSchema,
    tagSchema,
    teamSchema,
    type HistoryEntry,
} from '../../domain/records';
import type { KeyValuePair } from './keyValueStorage';

// docs/data-formats.md describes the keys and values that this module defines.

/** Half of the 2 MB above which Android cannot read a row. */
export const MAX_VALUE_BYTES = 1_000_000;
/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a string of this length always fits in `MAX_VALUE_BYTES`. */
export const MAX_SAFE_VALUE_LENGTH = Math.floor(MAX_VALUE_BYTES / 3);

export const SETTINGS_ID = 'app';
export const BATCH_KEY_PREFIX = 'batch/';

const historyIndexSchema = z.object({
    lastSeq: z.int().min(0),
    /** The first seq of each history page, ascending. */
    pageSeqs: z.array(z.int().min(0)),
});

export const RECORD_SCHEMAS = {
    settings: settingsSchema,
    team: teamSchema,
    tag: tagSchema,
    player: playerSchema,
    /** The name and number that a player had when deleted, for history entries that still refer to the player. */
    deletedPlayer: playerSchema.pick({ id: true, teamId: true, name: true, nameReading: true, jerseyNumber: true }),
    lineup: z.object({ lineup: lineupSchema, history: historyIndexSchema }),
    share: activeShareSchema,
};
export const historyPageSchema = z.array(historyEntrySchema);

const envelopeSchema = z.object({ formatVersion: z.int().min(1), batchId: idSchema.optional(), data: z.unknown().optional() });

export type RecordKind = keyof typeof RECORD_SCHEMAS;
export type StoredRecord<Kind extends RecordKind> = z.infer<(typeof RECORD_SCHEMAS)[Kind]>;
export type DeletedPlayer = StoredRecord<'deletedPlayer'>;
export type HistoryIndex = z.infer<typeof historyIndexSchema>;
export type DecodedValue<Data> = { status: 'valid'; data: Data; batchId?: string } | { status: 'unreadable' | 'newerFormat' };

export const FIRST_HISTORY_INDEX: HistoryIndex = { lastSeq: 0, pageSeqs: [0] };

export function getRecordKey(kind: RecordKind, id: string): string {
    return `${kind}/${id}`;
}

export function getPageKey(lineupId: string, pageSeq: number): string {
    return `history/${lineupId}/${pageSeq}`;
}

export function encodeValue(data: unknown, batchId?: string): string {
    return JSON.stringify({ formatVersion: FORMAT_VERSION, batchId, data });
}

/** `entries` are consecutive entries of one lineup, oldest first. */
export function encodePage(entries: HistoryEntry[]): KeyValuePair {
    return [getPageKey(entries[0].lineupId, entries[0].seq), encodeValue(entries)];
}

export function decodeValue<Data>(value: string, schema: z.ZodType<Data>): DecodedValue<Data> {
    try {
        const { formatVersion, batchId, data } = envelopeSchema.parse(JSON.parse(value));
        return formatVersion > FORMAT_VERSION ? { status: 'newerFormat' } : { status: 'valid', data: schema.parse(data), batchId };
    } catch {
        return { status: 'unreadable' };
    }
}
