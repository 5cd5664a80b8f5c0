import type { KeyValueStorage } from './keyValueStorage';

// AsyncStorage's `multiGet` takes quadratic time in its key count.
const READ_CHUNK_SIZE = 100;

/** One unreadable row rejects a whole `multiGet`, so a failed chunk is read again key by key. */
async function readChunk(storage: KeyValueStorage, keys: string[], values: Map<string, string | null>): Promise<void> {
    const addValues = (pairs: Awaited<ReturnType<KeyValueStorage['multiGet']>>): void =>
        pairs.forEach(([key, value]) => values.set(key, value ?? null));
    try {
        addValues(await storage.multiGet(keys));
    } catch {
        for (const key of keys) {
            addValues(await storage.multiGet([key]).catch(() => []));
        }
    }
}

/** Returns the values by key: null for a key that does not exist, and no entry for a key whose read failed. */
export async function readValues(storage: KeyValueStorage, keys: string[]): Promise<Map<string, string | null>> {
    const values = new Map<string, string | null>();
    for (let index = 0; index < keys.length; index += READ_CHUNK_SIZE) {
        await readChunk(storage, keys.slice(index, index + READ_CHUNK_SIZE), values);
    }
    return values;
}
