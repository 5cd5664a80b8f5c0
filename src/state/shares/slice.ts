import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';

import type { ActiveShare } from '../../domain/records';
import { storedDataLoaded } from '../persistence/actions';
import type { RootState } from '../store';

const adapter = createEntityAdapter<ActiveShare>({
    sortComparer: (first, second) => Date.parse(second.expiresAt) - Date.parse(first.expiresAt),
});

export const sharesSlice = createSlice({
    name: 'shares',
    initialState: adapter.getInitialState(),
    reducers: {
        shareSaved: adapter.setOne,
        shareDeleted: adapter.removeOne,
    },
    extraReducers: (builder) => {
        builder.addCase(storedDataLoaded, (state, { payload }) => adapter.setAll(state, payload.shares));
    },
});

export const { shareSaved, shareDeleted } = sharesSlice.actions;

/** Newest first. Includes expired shares until they are removed. */
export const selectActiveShares = adapter.getSelectors((state: RootState) => state.shares).selectAll;
