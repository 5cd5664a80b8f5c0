import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS, type Settings } from '../../domain/records';
import { storedDataLoaded } from '../persistence/actions';
import type { RootState } from '../store';

export const settingsSlice = createSlice({
    name: 'settings',
    initialState: DEFAULT_SETTINGS,
    reducers: {
        settingsSaved: (_state, { payload }: PayloadAction<Settings>) => payload,
    },
    extraReducers: (builder) => {
        builder.addCase(storedDataLoaded, (state, { payload }) => payload.settings ?? state);
    },
});

export const { settingsSaved } = settingsSlice.actions;

export function selectSettings(state: RootState): Settings {
    return state.settings;
}
