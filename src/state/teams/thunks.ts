import { TEAM_DEFAULTS, teamSchema, type Team } from '../../domain/records';
import { selectLineups } from '../lineups/slice';
import { deleteLineups } from '../lineups/thunks';
import { deletedPlayersPurged, selectRoster } from '../players/slice';
import type { AppThunk } from '../store';
import { selectTeam, teamDeleted, teamSaved } from './slice';

function saveTeam(fields: Team): AppThunk<Team> {
    return (dispatch, _getState, { repository }) => {
        const team = teamSchema.parse(fields);
        repository.saveRecords('team', [team]);
        dispatch(teamSaved(team));
        return team;
    };
}

export function createTeam(name: string): AppThunk<Team> {
    return (dispatch, _getState, { generateId }) =>
        dispatch(saveTeam({ ...TEAM_DEFAULTS, id: generateId(), name, createdAt: new Date().toISOString() }));
}

export function updateTeam(teamId: string, changes: Partial<Omit<Team, 'id' | 'createdAt'>>): AppThunk {
    return (dispatch, getState) => {
        const team = selectTeam(getState(), teamId);
        if (team) {
            dispatch(saveTeam({ ...team, ...changes }));
        }
    };
}

/** Deletes the team with its lineups and their history. Returns false, and deletes nothing, while the team has players. */
export function deleteTeam(teamId: string): AppThunk<boolean> {
    return (dispatch, getState, { repository }) => {
        const state = getState();
        if (selectRoster(state, teamId).length > 0) {
            return false;
        }
        const getTeamRecordIds = (records: { id: string; teamId: string }[]): string[] =>
            records.filter((record) => record.teamId === teamId).map(({ id }) => id);
        dispatch(deleteLineups(getTeamRecordIds(selectLineups(state))));

        const deletedPlayerIds = getTeamRecordIds(Object.values(state.players.deleted.entities));
        repository.deleteRecords('deletedPlayer', deletedPlayerIds);
        dispatch(deletedPlayersPurged(deletedPlayerIds));

        repository.deleteRecords('team', [teamId]);
        dispatch(teamDeleted(teamId));
        return true;
    };
}
