import { ExpoRoot } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { DataProviders } from './components/shell/DataProviders';
import type { Adapters } from './services/adapters';

const routeContext = require.context('../app', true, /\.tsx$/);

interface AppRootProps {
    adapters: Adapters;
    /** Components of the entry point that need the store. */
    children?: ReactNode;
}

export function AppRoot({ adapters, children }: AppRootProps): ReactElement {
    return (
        <DataProviders adapters={adapters}>
            {children}
            <ExpoRoot context={routeContext} />
        </DataProviders>
    );
}
