export type KeyValuePair = [key: string, value: string];

/** The part of AsyncStorage's API that the app uses. */
export interface KeyValueStorage {
    getAllKeys(): Promise<readonly string[]>;
    multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
    multiSet(pairs: KeyValuePair[]): Promise<void>;
    multiRemove(keys: readonly string[]): Promise<void>;
}
