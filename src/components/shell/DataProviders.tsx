import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';

import { AdaptersContext, type Adapters } from '../../services/adapters';
import { createAppStore, loadStoredData, retryWrites } from '../../state';

interface DataProvidersProps {
    adapters: Adapters;
    children: ReactNode;
}

/** Holds the adapters and the store above the router, so that a screen that crashes loses no pending write. */
export function DataProviders({ adapters, children }: DataProvidersProps): ReactElement {
    const [store] = useState(() => createAppStore(adapters));
    useEffect(() => {
        void store.dispatch(loadStoredData());
        // The user may have freed storage space in another app.
        const subscription = AppState.addEventListener('change', () => void store.dispatch(retryWrites()));
        return () => subscription.remove();
    }, [store]);

    return (
        <AdaptersContext value={adapters}>
            <Provider store={store}>{children}</Provider>
        </AdaptersContext>
    );
}
