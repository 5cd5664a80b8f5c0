import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { DataProviders } from './components/shell/DataProviders';
import type { Adapters } from './services/adapters';

const routeContext = require.context('../app', true, /\.tsx$/);

export function AppRoot({ adapters }: { adapters: Adapters }): ReactElement {
    return (
        <DataProviders adapters={adapters}>
            <ExpoRoot context={routeContext} />
        </DataProviders>
    );
}
