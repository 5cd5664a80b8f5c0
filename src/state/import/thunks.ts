import { createFirstEntry } from '../../domain/history';
import { playerSchema, tagSchema } from '../../domain/records';
import { selectLineup } from '../lineups/slice';
import { batchAdded } from '../persistence/actions';
import type { RecordSet } from '../persistence/repository';
import { selectPlayer } from '../players/slice';
import type { AppThunk, RootState } from '../store';
import { selectTag } from '../tags/slice';
import { selectTeam } from '../teams/slice';

function assertNewIds(state: RootState, { teams, tags, players, lineups }: RecordSet): void {
    const existingRecord =
        teams.find(({ id }) => selectTeam(state, id)) ??
        tags.find(({ id }) => selectTag(state, id)) ??
        players.find(({ id }) => selectPlayer(state, id)) ??
        lineups.find(({ id }) => selectLineup(state, id));
    if (existingRecord) {
        throw new Error(`A record with id "${existingRecord.id}" already exists.`);
    }
}

function assertReferences(state: RootState, { teams, tags, players, lineups }: RecordSet): void {
    const newTeamIds = new Set(teams.map(({ id }) => id));
    const newTagIds = new Set(tags.map(({ id }) => id));
    const missingId =
        [...players, ...lineups].map(({ teamId }) => teamId).find((id) => !newTeamIds.has(id) && !selectTeam(state, id)) ??
        players.flatMap(({ tagIds }) => tagIds).find((id) => !newTagIds.has(id) && !selectTag(state, id));
    if (missingId) {
        throw new Error(`No team or tag has the referenced id "${missingId}".`);
    }
}

/**
 * Adds all of `newRecords` or none. Throws if a tag or player is invalid, or if a record is too large, has an existing id, or
 * refers to no team or tag. Teams and lineups must be valid already, as those from `parseEnvelope` are.
 */
export function importRecords(newRecords: RecordSet): AppThunk<RecordSet> {
    return (dispatch, getState, { repository, generateId }) => {
        const records: RecordSet = {
            ...newRecords,
            tags: newRecords.tags.map((tag) => tagSchema.parse(tag)),
            players: newRecords.players.map((player) => playerSchema.parse(player)),
        };
        assertNewIds(getState(), records);
        assertReferences(getState(), records);
        const now = new Date().toISOString();
        const firstEntries = records.lineups.map((lineup) => createFirstEntry(generateId(), lineup, 'imported', now));
        repository.addBatch(generateId(), records, firstEntries);
        dispatch(batchAdded(records));
        return records;
    };
}
