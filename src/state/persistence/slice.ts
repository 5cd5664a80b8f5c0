import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from '../store';
import { storedDataLoaded } from './actions';
import type { ReadProblems } from './readRecords';

export type LoadStatus = 'loading' | 'ready' | 'failed';

export interface StorageStatus extends ReadProblems {
    hasWriteError: boolean;
}

interface PersistenceState {
    loadStatus: LoadStatus | 'idle';
    storageStatus: StorageStatus;
}

const initialState: PersistenceState = {
    loadStatus: 'idle',
    storageStatus: { unreadableCount: 0, newerFormatCount: 0, hasWriteError: false },
};

export const persistenceSlice = createSlice({
    name: 'persistence',
    initialState,
    reducers: {
        loadStarted(state) {
            state.loadStatus = 'loading';
        },
        loadFailed(state) {
            state.loadStatus = 'failed';
        },
        writeErrorChanged(state, { payload: hasWriteError }: PayloadAction<boolean>) {
            state.storageStatus.hasWriteError = hasWriteError;
        },
    },
    extraReducers: (builder) => {
        builder.addCase(storedDataLoaded, (state, { payload }) => {
            state.loadStatus = 'ready';
            state.storageStatus = { ...state.storageStatus, ...payload.problems };
        });
    },
});

export const { loadStarted, loadFailed, writeErrorChanged } = persistenceSlice.actions;

export function selectLoadStatus({ persistence }: RootState): LoadStatus {
    return persistence.loadStatus === 'idle' ? 'loading' : persistence.loadStatus;
}

export function selectStorageStatus(state: RootState): StorageStatus {
    return state.persistence.storageStatus;
}
