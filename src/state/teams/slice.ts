import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';

import type { Team } from '../../domain/records';
import { compareText } from '../../domain/text';
import { batchAdded, storedDataLoaded } from '../persistence/actions';
import type { RootState } from '../store';

const adapter = createEntityAdapter<Team>({ sortComparer: (first, second) => compareText(first.name, second.name) });

export const teamsSlice = createSlice({
    name: 'teams',
    initialState: adapter.getInitialState(),
    reducers: {
        teamSaved: adapter.setOne,
        teamDeleted: adapter.removeOne,
    },
    extraReducers: (builder) => {
        builder
            .addCase(storedDataLoaded, (state, { payload }) => adapter.setAll(state, payload.teams))
            .addCase(batchAdded, (state, { payload }) => adapter.addMany(state, payload.teams));
    },
});

export const { teamSaved, teamDeleted } = teamsSlice.actions;

/** Sorted by name. */
export const selectTeams = adapter.getSelectors((state: RootState) => state.teams).selectAll;

export function selectTeam(state: RootState, teamId: string): Team | undefined {
    return state.teams.entities[teamId];
}

export function assertTeamExists(state: RootState, teamId: string): void {
    if (!selectTeam(state, teamId)) {
        throw new Error(`No team has teamId "${teamId}".`);
    }
}
