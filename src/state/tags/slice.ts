import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';

import type { Tag } from '../../domain/records';
import { compareText } from '../../domain/text';
import { batchAdded, storedDataLoaded } from '../persistence/actions';
import type { RootState } from '../store';

const adapter = createEntityAdapter<Tag>({ sortComparer: (first, second) => compareText(first.name, second.name) });

export const tagsSlice = createSlice({
    name: 'tags',
    initialState: adapter.getInitialState(),
    reducers: {
        tagSaved: adapter.setOne,
        tagDeleted: adapter.removeOne,
    },
    extraReducers: (builder) => {
        builder
            .addCase(storedDataLoaded, (state, { payload }) => adapter.setAll(state, payload.tags))
            .addCase(batchAdded, (state, { payload }) => adapter.addMany(state, payload.tags));
    },
});

export const { tagSaved, tagDeleted } = tagsSlice.actions;

/** Sorted by name. */
export const selectTags = adapter.getSelectors((state: RootState) => state.tags).selectAll;

export function selectTag(state: RootState, tagId: string): Tag | undefined {
    return state.tags.entities[tagId];
}
