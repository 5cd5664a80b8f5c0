import { getRecordKey, type RecordKind } from './format';

const REPLACEMENT_SUFFIX = '+';

export function getBaseKey(key: string): string {
    return key.split(REPLACEMENT_SUFFIX)[0];
}

/**
 * Chooses the keys of a record so that a value that could not be read is never overwritten or removed.
 * A record whose key holds such a value is written under that key plus `REPLACEMENT_SUFFIX`.
 */
export class RecordKeys {
    private readonly protectedKeys = new Set<string>();
    /** By base key, for the few records that are not written under their base key. */
    private readonly replacementKeys = new Map<string, string>();

    /** Call in ascending key order, so that the longest key of a record is registered last. */
    register(key: string, isReadable: boolean): void {
        const baseKey = getBaseKey(key);
        if (!isReadable) {
            this.protectedKeys.add(key);
            this.replacementKeys.set(baseKey, key + REPLACEMENT_SUFFIX);
        } else if (key !== baseKey) {
            this.replacementKeys.set(baseKey, key);
        }
    }

    getWriteKey(kind: RecordKind, id: string): string {
        const baseKey = getRecordKey(kind, id);
        return this.replacementKeys.get(baseKey) ?? baseKey;
    }

    /** Includes the keys that the write key replaced, so that a deleted record does not reappear from one of them. */
    getRemovalKeys(kind: RecordKind, id: string): string[] {
        const writeKey = this.getWriteKey(kind, id);
        const keys = [];
        for (let key = getRecordKey(kind, id); key.length <= writeKey.length; key += REPLACEMENT_SUFFIX) {
            keys.push(key);
        }
        return keys.filter((key) => !this.protectedKeys.has(key));
    }
}
