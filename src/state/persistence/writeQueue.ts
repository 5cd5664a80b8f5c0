import { MAX_SAFE_VALUE_LENGTH, MAX_VALUE_BYTES } from './format';
import type { KeyValuePair, KeyValueStorage } from './keyValueStorage';

/** One storage call. iOS can apply any subset of a call, so writes whose order matters are separate operations. */
export type WriteOperation = { set: KeyValuePair[] } | { remove: string[] };

function assertValueSize([key, value]: KeyValuePair): void {
    if (value.length > MAX_SAFE_VALUE_LENGTH && new TextEncoder().encode(value).length > MAX_VALUE_BYTES) {
        throw new RangeError(`The value of key "${key}" exceeds MAX_VALUE_BYTES (${MAX_VALUE_BYTES}).`);
    }
}

/** Runs write operations one at a time, in order. A failed operation stays first until a later `flush` completes it. */
export class WriteQueue {
    private readonly operations: WriteOperation[] = [];
    private activeFlush: Promise<void> | null = null;
    private hasError = false;

    constructor(
        private readonly storage: KeyValueStorage,
        private readonly onErrorChange: (hasError: boolean) => void
    ) {}

    /** Throws a RangeError, and enqueues nothing, if any value exceeds `MAX_VALUE_BYTES`. */
    enqueue(operations: WriteOperation[]): void {
        operations.flatMap((operation) => ('set' in operation ? operation.set : [])).forEach(assertValueSize);
        this.operations.push(
            ...operations.filter((operation) => ('set' in operation ? operation.set : operation.remove).length > 0)
        );
        void this.flush();
    }

    /** Resolves when the queue is empty or an operation has failed. */
    flush(): Promise<void> {
        if (this.operations.length > 0) {
            this.activeFlush ??= this.runOperations();
        }
        return this.activeFlush ?? Promise.resolve();
    }

    /** Returns the values that are enqueued but not written yet, by key. */
    getPendingValues(): Map<string, string> {
        return new Map(this.operations.flatMap((operation) => ('set' in operation ? operation.set : [])));
    }

    private async runOperations(): Promise<void> {
        while (this.operations.length > 0 && (await this.tryOperation(this.operations[0]))) {
            this.operations.shift();
        }
        this.activeFlush = null;
        const hasError = this.operations.length > 0;
        if (hasError !== this.hasError) {
            this.hasError = hasError;
            this.onErrorChange(hasError);
        }
    }

    private async tryOperation(operation: WriteOperation): Promise<boolean> {
        try {
            await ('set' in operation ? this.storage.multiSet(operation.set) : this.storage.multiRemove(operation.remove));
            return true;
        } catch {
            return false;
        }
    }
}
