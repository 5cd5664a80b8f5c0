import { PLAYER_DEFAULTS, playerSchema, type Lineup, type Player, type Tag } from '../../domain/records';
import { importRecords } from '../import/thunks';
import { lineupsSaved, selectLineups } from '../lineups/slice';
import { RECORD_SCHEMAS } from '../persistence/format';
import type { AppThunk } from '../store';
import { selectTag } from '../tags/slice';
import { assertTeamExists } from '../teams/slice';
import { playerDeleted, playersSaved, selectPlayer } from './slice';
import { applyLatestNames } from './snapshots';

type PlayerFields = Omit<Player, 'id' | 'createdAt' | 'updatedAt'>;
export type NewPlayer = Pick<Player, 'teamId' | 'name'> & Partial<PlayerFields & Pick<Player, 'id'>>;

function buildPlayer(fields: NewPlayer, generateId: () => string): Player {
    const now = new Date().toISOString();
    return { ...PLAYER_DEFAULTS, ...fields, id: fields.id ?? generateId(), createdAt: now, updatedAt: now };
}

/** Refreshes the snapshots of the lineups that match `isAffected`, with no history entry and no change of `updatedAt`. */
function refreshLineups(isAffected: (lineup: Lineup) => boolean): AppThunk {
    return (dispatch, getState, { repository }) => {
        const state = getState();
        const changedLineups = selectLineups(state).flatMap((lineup) => {
            const refreshedLineup = isAffected(lineup) ? applyLatestNames(lineup, state.players) : lineup;
            return refreshedLineup === lineup ? [] : [refreshedLineup];
        });
        if (changedLineups.length > 0) {
            repository.saveLineups(changedLineups);
            dispatch(lineupsSaved(changedLineups));
        }
    };
}

/** Drops the ids of deleted tags, which a form that stayed open can still hold. */
export function savePlayers(changedPlayers: Player[]): AppThunk<Player[]> {
    return (dispatch, getState, { repository }) => {
        const state = getState();
        const updatedAt = new Date().toISOString();
        const players = changedPlayers.map((player) =>
            playerSchema.parse({ ...player, tagIds: player.tagIds.filter((tagId) => selectTag(state, tagId)), updatedAt })
        );
        players.forEach(({ teamId }) => assertTeamExists(state, teamId));
        repository.saveRecords('player', players);
        dispatch(playersSaved(players));
        // A lineup shows the snapshot of a player who has moved to another team.
        dispatch(
            refreshLineups((lineup) => players.some(({ id, teamId }) => teamId !== lineup.teamId && id in lineup.playerSnapshots))
        );
        return players;
    };
}

/** Pass `fields.id` to save a lineup's guest to the roster. If that player already exists, it is returned unchanged. */
export function createPlayer(fields: NewPlayer): AppThunk<Player> {
    return (dispatch, getState, { generateId }) => {
        const player = buildPlayer(fields, generateId);
        return selectPlayer(getState(), player.id) ?? dispatch(savePlayers([player]))[0];
    };
}

/** Adds all of `players` and `newTags`, or nothing. The `tagIds` of a player can refer to `newTags`. */
export function createPlayers(players: NewPlayer[], newTags: Tag[] = []): AppThunk<Player[]> {
    return (dispatch, _getState, { generateId }) => {
        const newPlayers = players.map((fields) => buildPlayer(fields, generateId));
        return dispatch(importRecords({ teams: [], tags: newTags, players: newPlayers, lineups: [] })).players;
    };
}

export function updatePlayer(playerId: string, changes: Partial<PlayerFields>): AppThunk {
    return (dispatch, getState) => {
        const player = selectPlayer(getState(), playerId);
        if (player) {
            dispatch(savePlayers([{ ...player, ...changes }]));
        }
    };
}

export function movePlayers(playerIds: string[], teamId: string): AppThunk {
    return (dispatch, getState) => {
        const players = playerIds.flatMap((playerId) => selectPlayer(getState(), playerId) ?? []);
        dispatch(savePlayers(players.map((player) => ({ ...player, teamId }))));
    };
}

export function deletePlayer(playerId: string): AppThunk {
    return (dispatch, getState, { repository }) => {
        const player = selectPlayer(getState(), playerId);
        if (!player) {
            return;
        }
        dispatch(refreshLineups((lineup) => playerId in lineup.playerSnapshots));
        const deletedPlayer = RECORD_SCHEMAS.deletedPlayer.parse(player);
        repository.saveRecords('deletedPlayer', [deletedPlayer]);
        repository.deleteRecords('player', [playerId]);
        dispatch(playerDeleted(deletedPlayer));
    };
}
