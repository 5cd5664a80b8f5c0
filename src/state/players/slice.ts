import { createEntityAdapter, createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Player } from '../../domain/records';
import { compareText } from '../../domain/text';
import { batchAdded, storedDataLoaded } from '../persistence/actions';
import type { DeletedPlayer } from '../persistence/format';
import type { RootState } from '../store';

/** Above every three-digit jersey number, so that players with no number come last. */
const NO_NUMBER_RANK = 1000;

const playerAdapter = createEntityAdapter<Player>();
const deletedPlayerAdapter = createEntityAdapter<DeletedPlayer>();

export const playersSlice = createSlice({
    name: 'players',
    initialState: { current: playerAdapter.getInitialState(), deleted: deletedPlayerAdapter.getInitialState() },
    reducers: {
        playersSaved(state, { payload }: PayloadAction<Player[]>) {
            playerAdapter.setMany(state.current, payload);
        },
        playerDeleted(state, { payload }: PayloadAction<DeletedPlayer>) {
            playerAdapter.removeOne(state.current, payload.id);
            deletedPlayerAdapter.setOne(state.deleted, payload);
        },
        deletedPlayersPurged(state, { payload }: PayloadAction<string[]>) {
            deletedPlayerAdapter.removeMany(state.deleted, payload);
        },
    },
    extraReducers: (builder) => {
        builder
            .addCase(storedDataLoaded, (state, { payload }) => {
                playerAdapter.setAll(state.current, payload.players);
                deletedPlayerAdapter.setAll(state.deleted, payload.deletedPlayers);
            })
            .addCase(batchAdded, (state, { payload }) => {
                playerAdapter.addMany(state.current, payload.players);
            });
    },
});

export const { playersSaved, playerDeleted, deletedPlayersPurged } = playersSlice.actions;

function getNumberRank({ jerseyNumber }: Player): number {
    return jerseyNumber === '' ? NO_NUMBER_RANK : Number(jerseyNumber);
}

function comparePlayers(first: Player, second: Player): number {
    return (
        getNumberRank(first) - getNumberRank(second) ||
        first.jerseyNumber.length - second.jerseyNumber.length ||
        compareText(first.name, second.name)
    );
}

/** Sorted by jersey number, then name. */
export const selectPlayers = createSelector([(state: RootState) => state.players.current.entities], (playersById) =>
    Object.values(playersById).sort(comparePlayers)
);

const selectRostersByTeamId = createSelector([selectPlayers], (players) => {
    const rosters = new Map<string, Player[]>();
    for (const player of players) {
        const roster = rosters.get(player.teamId) ?? [];
        roster.push(player);
        rosters.set(player.teamId, roster);
    }
    return rosters;
});

const EMPTY_ROSTER: Player[] = [];

/** Sorted like `selectPlayers`. The reference is stable until a player changes. */
export function selectRoster(state: RootState, teamId: string): Player[] {
    return selectRostersByTeamId(state).get(teamId) ?? EMPTY_ROSTER;
}

export function selectPlayer(state: RootState, playerId: string): Player | undefined {
    return state.players.current.entities[playerId];
}
