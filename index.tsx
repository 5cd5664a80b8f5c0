import { registerRootComponent } from 'expo';

import { AppRoot } from './src/AppRoot';
import { nativeAdapters } from './src/services/native';

registerRootComponent(() => <AppRoot adapters={nativeAdapters} />);
