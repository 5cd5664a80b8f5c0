import { createEntityAdapter, createSelector, createSlice, freeze, type EntityState, type PayloadAction } from '@reduxjs/toolkit';

import { findLastLineup } from '../../domain/lineup';
import type { Lineup } from '../../domain/records';
import { batchAdded, storedDataLoaded } from '../persistence/actions';
import type { RootState } from '../store';
import { entryAdded, lineupsDeleted } from './actions';

/**
 * Updating a collection copies all its keys, so an edit to `base` would cost more in a larger store.
 * Edits therefore go to `edited`, which overrides lineups of `base`, and `saveToBase` merges the two.
 */
interface LineupsState {
    base: EntityState<Lineup, string>;
    edited: EntityState<Lineup, string>;
}

const adapter = createEntityAdapter<Lineup>();
const initialState: LineupsState = { base: adapter.getInitialState(), edited: adapter.getInitialState() };

function saveToBase(state: LineupsState, lineups: Lineup[]): void {
    // Immer does not traverse a frozen object, which saves a pass over every slot of every lineup.
    adapter.setMany(state.base, [...Object.values(state.edited.entities), ...lineups.map((lineup) => freeze(lineup))]);
    adapter.removeAll(state.edited);
}

export const lineupsSlice = createSlice({
    name: 'lineups',
    initialState,
    reducers: {
        lineupsSaved(state, { payload }: PayloadAction<Lineup[]>) {
            saveToBase(state, payload);
        },
    },
    extraReducers: (builder) => {
        builder
            .addCase(storedDataLoaded, (state, { payload }) => saveToBase(state, payload.lineups))
            .addCase(batchAdded, (state, { payload }) => saveToBase(state, payload.lineups))
            .addCase(entryAdded, (state, { payload }) => {
                adapter.setOne(state.edited, payload.snapshot);
            })
            .addCase(lineupsDeleted, (state, { payload }) => {
                adapter.removeMany(state.base, payload);
                adapter.removeMany(state.edited, payload);
            });
    },
});

export const { lineupsSaved } = lineupsSlice.actions;

function sortNewestFirst(lineups: Lineup[]): Lineup[] {
    return lineups
        .map((lineup) => ({ lineup, time: Date.parse(lineup.updatedAt) }))
        .sort((first, second) => second.time - first.time)
        .map(({ lineup }) => lineup);
}

const selectBaseLineups = createSelector([(state: RootState) => state.lineups.base.entities], (lineupsById) =>
    sortNewestFirst(Object.values(lineupsById))
);

const selectUneditedLineups = createSelector(
    [selectBaseLineups, (state: RootState) => state.lineups.base.entities, (state: RootState) => state.lineups.edited.ids],
    (baseLineups, baseLineupsById, editedIds) => {
        // Unlike `filter`, `indexOf` and `splice` run no callback for each stored lineup.
        const lineups = baseLineups.slice();
        editedIds.forEach((id) => lineups.splice(lineups.indexOf(baseLineupsById[id]), 1));
        return lineups;
    }
);

/** Last edited first. */
export const selectLineups = createSelector(
    [(state: RootState) => state.lineups.edited.entities, selectUneditedLineups],
    (editedLineupsById, uneditedLineups) => sortNewestFirst(Object.values(editedLineupsById)).concat(uneditedLineups)
);

export function selectLineup({ lineups }: RootState, lineupId: string): Lineup | undefined {
    return lineups.edited.entities[lineupId] ?? lineups.base.entities[lineupId];
}

/** Returns the source for "Use last lineup". It scans every lineup, so select it only while the open lineup is empty. */
export function selectLastLineup(state: RootState, teamId: string, exceptLineupId = ''): Lineup | undefined {
    return findLastLineup(selectLineups(state), { id: exceptLineupId, teamId });
}
