import { registerRootComponent } from 'expo';

import { AppRoot } from '../src/AppRoot';
import { createAppStore, importRecords, loadStoredData, retryWrites, selectTeams } from '../src/state';
import { browserAdapters } from './adapters';
import { keepCoveredScreensLaidOut } from './coveredScreens';
import { createSampleRecords } from './sampleData';
import { enableSimultaneousScrolling, suppressRetargetedClicks } from './touchBehavior';

/** Stores the sample teams when the URL has `?sample=en` or `?sample=ja` and no team exists yet. */
async function loadSampleRecords(): Promise<void> {
    const language = new URLSearchParams(location.search).get('sample');
    if (language === null) {
        return;
    }
    const store = createAppStore(browserAdapters);
    await store.dispatch(loadStoredData());
    if (selectTeams(store.getState()).length === 0) {
        store.dispatch(importRecords(createSampleRecords(language === 'ja' ? 'ja' : 'en')));
        await store.dispatch(retryWrites());
    }
}

keepCoveredScreensLaidOut();
enableSimultaneousScrolling();
suppressRetargetedClicks();
void loadSampleRecords().then(() => registerRootComponent(() => <AppRoot adapters={browserAdapters} />));
