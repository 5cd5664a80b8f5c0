import { createEditChange, createFirstEntry, createNextEntry, type Change } from '../../domain/history';
import type { AppliedEdit, EditResult, LineupEdit } from '../../domain/lineup';
import { lineupSchema, type Lineup } from '../../domain/records';
import { selectRoster } from '../players/slice';
import type { AppThunk } from '../store';
import { assertTeamExists, selectTeam } from '../teams/slice';
import { entryAdded, lineupsDeleted } from './actions';
import { lineupsSaved, selectLineup } from './slice';

/** Adds `newLineup` with its history entry 0. Throws if its id exists. */
export function addLineup(newLineup: Lineup, origin: 'created' | 'duplicated' = 'created'): AppThunk<Lineup> {
    return (dispatch, getState, { repository, generateId }) => {
        const lineup = lineupSchema.parse(newLineup);
        assertTeamExists(getState(), lineup.teamId);
        if (selectLineup(getState(), lineup.id)) {
            throw new Error(`A lineup with id "${lineup.id}" already exists.`);
        }
        repository.saveEntry(createFirstEntry(generateId(), lineup, origin, new Date().toISOString()));
        dispatch(lineupsSaved([lineup]));
        return lineup;
    };
}

export function deleteLineups(lineupIds: string[]): AppThunk {
    return (dispatch, getState, { repository }) => {
        const existingIds = lineupIds.filter((id) => selectLineup(getState(), id));
        repository.deleteLineups(existingIds);
        dispatch(lineupsDeleted(existingIds));
    };
}

export function deleteLineup(lineupId: string): AppThunk {
    return deleteLineups([lineupId]);
}

/** Records `change` as the next history entry and makes its snapshot the lineup. */
export function commitChange(change: Change): AppThunk {
    return (dispatch, _getState, { repository, generateId }) => {
        // An invalid lineup would be unreadable at the next start. The parsed copy is dropped to keep unchanged slots identical.
        lineupSchema.parse(change.snapshot);
        const entry = createNextEntry(generateId(), repository.getLastSeq(change.snapshot.id), change, new Date().toISOString());
        repository.saveEntry(entry);
        dispatch(entryAdded(entry));
    };
}

/** Runs `edit` on the current lineup and saves nothing. The result is `unchanged` if the lineup does not exist. */
export function previewLineupEdit(lineupId: string, edit: LineupEdit): AppThunk<EditResult> {
    return (_dispatch, getState) => {
        const state = getState();
        const lineup = selectLineup(state, lineupId);
        const team = lineup && selectTeam(state, lineup.teamId);
        if (!lineup || !team) {
            return { status: 'unchanged' };
        }
        return edit(lineup, { team, roster: selectRoster(state, team.id), now: new Date().toISOString() });
    };
}

/** Saves an applied edit as one history entry, whether or not the history is loaded. */
export function commitLineupEdit({ lineup, description }: AppliedEdit): AppThunk {
    return (dispatch, getState, { repository }) => {
        if (selectLineup(getState(), lineup.id)) {
            dispatch(commitChange(createEditChange(repository.getLastSeq(lineup.id), lineup, description)));
        }
    };
}
