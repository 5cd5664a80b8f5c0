import { registerRootComponent } from 'expo';

import { AppRoot } from './src/AppRoot';
import { nativeAdapters } from './src/services/native';
import { NativeAppearance } from './src/services/native/NativeAppearance';

registerRootComponent(() => (
    <AppRoot adapters={nativeAdapters}>
        <NativeAppearance />
    </AppRoot>
));
