import {
    combineSlices,
    configureStore,
    type Store,
    type ThunkAction,
    type ThunkDispatch,
    type UnknownAction,
} from '@reduxjs/toolkit';

import { historySlice } from './history/slice';
import { lineupsSlice } from './lineups/slice';
import type { KeyValueStorage } from './persistence/keyValueStorage';
import { Repository } from './persistence/repository';
import { persistenceSlice, writeErrorChanged } from './persistence/slice';
import { playersSlice } from './players/slice';
import { settingsSlice } from './settings/slice';
import { sharesSlice } from './shares/slice';
import { tagsSlice } from './tags/slice';
import { teamsSlice } from './teams/slice';

interface StoreDependencies {
    storage: KeyValueStorage;
    generateId: () => string;
}

interface ThunkExtra {
    repository: Repository;
    generateId: () => string;
}

const rootReducer = combineSlices(
    persistenceSlice,
    settingsSlice,
    teamsSlice,
    tagsSlice,
    playersSlice,
    lineupsSlice,
    historySlice,
    sharesSlice
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore({ storage, generateId }: StoreDependencies): AppStore {
    const repository = new Repository(storage, (hasWriteError) => store.dispatch(writeErrorChanged(hasWriteError)));
    const store: AppStore = configureStore({
        reducer: rootReducer,
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({
                thunk: { extraArgument: { repository, generateId } },
                // Both development checks traverse the whole state on each action.
                immutableCheck: false,
                serializableCheck: false,
            }),
    });
    return store;
}
