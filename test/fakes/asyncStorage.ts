import type { KeyValuePair, KeyValueStorage } from '../../src/state/persistence/keyValueStorage';

/** Android writes a larger row but cannot read it back. */
const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;

export interface StorageCall {
    method: keyof KeyValueStorage;
    keys: readonly string[];
}

export function isWriteCall({ method }: StorageCall): boolean {
    return method === 'multiSet' || method === 'multiRemove';
}

/** An in-memory AsyncStorage that can fail or stop at any call. */
export class FakeAsyncStorage implements KeyValueStorage {
    readonly values: Map<string, string>;
    readonly calls: StorageCall[] = [];
    /** A matching call rejects. */
    shouldFail: (call: StorageCall) => boolean = () => false;
    /** The process stops during the first matching call: neither it nor a later call settles. */
    shouldStop: (call: StorageCall) => boolean = () => false;
    /** Selects the keys that an interrupted write still applies on iOS. On Android a write is one transaction. */
    isAppliedWhenInterrupted: (keyIndex: number) => boolean = (keyIndex) => keyIndex % 2 === 0;
    private isStopped = false;

    constructor(
        values: Iterable<KeyValuePair> = [],
        private readonly platform: 'android' | 'ios' = 'android'
    ) {
        this.values = new Map(values);
    }

    /** Returns what the next process would find: the same values, with no fault. */
    clone(): FakeAsyncStorage {
        return new FakeAsyncStorage(this.values, this.platform);
    }

    getAllKeys(): Promise<string[]> {
        return this.runCall({ method: 'getAllKeys', keys: [] }, () => [...this.values.keys()]);
    }

    multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
        return this.runCall({ method: 'multiGet', keys }, () => keys.map((key) => [key, this.readRow(key)]));
    }

    multiSet(pairs: KeyValuePair[]): Promise<void> {
        const keys = pairs.map(([key]) => key);
        return this.runWrite({ method: 'multiSet', keys }, (keyIndex) => this.values.set(...pairs[keyIndex]));
    }

    multiRemove(keys: readonly string[]): Promise<void> {
        return this.runWrite({ method: 'multiRemove', keys }, (keyIndex) => this.values.delete(keys[keyIndex]));
    }

    private readRow(key: string): string | null {
        const value = this.values.get(key) ?? null;
        if (value !== null && this.platform === 'android' && Buffer.byteLength(value) > ANDROID_ROW_LIMIT_BYTES) {
            throw new Error(`Row too big to fit into CursorWindow: key "${key}".`);
        }
        return value;
    }

    private runWrite(call: StorageCall, applyKey: (keyIndex: number) => void): Promise<void> {
        if (call.keys.length === 0) {
            throw new Error(`${call.method} requires at least one key.`);
        }
        const keyIndexes = call.keys.map((_key, keyIndex) => keyIndex);
        const interruptedIndexes = this.platform === 'ios' ? keyIndexes.filter(this.isAppliedWhenInterrupted) : [];
        return this.runCall(
            call,
            () => keyIndexes.forEach(applyKey),
            () => interruptedIndexes.forEach(applyKey)
        );
    }

    private async runCall<Result>(call: StorageCall, complete: () => Result, interrupt?: () => void): Promise<Result> {
        if (this.isStopped) {
            return new Promise(() => undefined);
        }
        this.calls.push(call);
        if (this.shouldStop(call)) {
            this.isStopped = true;
            interrupt?.();
            return new Promise(() => undefined);
        }
        if (this.shouldFail(call)) {
            interrupt?.();
            throw new Error(`${call.method} failed for keys [${call.keys.join(', ')}].`);
        }
        return complete();
    }
}
