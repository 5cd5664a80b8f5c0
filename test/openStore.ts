import { randomUUID } from 'node:crypto';

import { createAppStore, loadStoredData, retryWrites, type AppStore } from '../src/state';
import type { FakeAsyncStorage } from './fakes/asyncStorage';

/** Returns a store that has loaded `storage`. */
export async function openStore(storage: FakeAsyncStorage): Promise<AppStore> {
    const store = createAppStore({ storage, generateId: randomUUID });
    await store.dispatch(loadStoredData());
    return store;
}

/** Waits for the writes of `store`, then opens a copy of `storage` as the next process would. */
export async function restartStore(store: AppStore, storage: FakeAsyncStorage): Promise<AppStore> {
    await store.dispatch(retryWrites());
    return openStore(storage.clone());
}
