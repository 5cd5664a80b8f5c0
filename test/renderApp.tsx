import { renderRouter } from 'expo-router/testing-library';
import { useEffect, type ReactNode } from 'react';

import { DataProviders } from '../src/components/shell/DataProviders';
import { useAppStore, type AppStore } from '../src/state';
import { createSeededStorage, type StorageSeed } from './createSeededStorage';
import { createFakeAdapters, type FakeAdapters } from './fakes/adapters';
import { flushUpdates } from './interactions';

interface RenderOptions {
    records?: StorageSeed;
    path?: string;
    adapters?: Partial<FakeAdapters>;
}

export interface RenderedApp {
    adapters: FakeAdapters;
    getState: AppStore['getState'];
    getPathname: () => string;
    /** Unmounts the app and starts it again on the same storage. */
    restart: (path?: string) => Promise<RenderedApp>;
}

/** Renders the real routes with fake adapters and fake timers. */
export async function renderApp({ records, path = '/', adapters: overrides }: RenderOptions = {}): Promise<RenderedApp> {
    const adapters = { ...createFakeAdapters(), storage: createSeededStorage(records), ...overrides };
    let store: AppStore;

    function StoreReader() {
        const currentStore = useAppStore();
        useEffect(() => {
            store = currentStore;
        }, [currentStore]);
        return null;
    }

    function Wrapper({ children }: { children: ReactNode }) {
        return (
            <DataProviders adapters={adapters}>
                <StoreReader />
                {children}
            </DataProviders>
        );
    }

    const result = renderRouter('./app', { initialUrl: path, wrapper: Wrapper });
    await flushUpdates();
    return {
        adapters,
        getState: () => store.getState(),
        getPathname: result.getPathname,
        restart: async (restartPath) => {
            result.unmount();
            return renderApp({ path: restartPath, adapters });
        },
    };
}
