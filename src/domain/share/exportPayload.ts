import type { ActiveShare } from '../records';
import { groupByKey } from './groupByKey';
import { countUtf8Bytes, type SharePayload } from './payload';
import { refreshAllSnapshots } from './snapshots';

/** The server's limit: 900 KB of the payload as compact UTF-8 JSON. */
export const MAX_PAYLOAD_BYTES = 921_600;

/** Returns the lineups and teams that `selectedIds` names, the teams of those lineups, each team's roster and the roster's tags. */
export function selectExportedRecords(records: SharePayload, selectedIds: ReadonlySet<string>): SharePayload {
    const lineups = records.lineups.filter(({ id }) => selectedIds.has(id));
    const lineupTeamIds = new Set(lineups.map(({ teamId }) => teamId));
    const teams = records.teams.filter(({ id }) => selectedIds.has(id) || lineupTeamIds.has(id));
    const teamIds = new Set(teams.map(({ id }) => id));
    const players = records.players.filter(({ teamId }) => teamIds.has(teamId));
    const tagIds = new Set(players.flatMap((player) => player.tagIds));
    return { teams, tags: records.tags.filter(({ id }) => tagIds.has(id)), players, lineups };
}

/** A player who has left the exported teams is present only as a snapshot in the lineups that refer to them. */
export function createExportPayload(records: SharePayload, selectedIds: ReadonlySet<string>): SharePayload {
    const { teams, tags, players, lineups } = selectExportedRecords(records, selectedIds);
    return { teams, tags, players, lineups: refreshAllSnapshots(lineups, players) };
}

export function countPayloadBytes(payload: SharePayload): number {
    return countUtf8Bytes(JSON.stringify(payload));
}

export function summarizePayload({ teams, players, lineups }: SharePayload): Pick<ActiveShare, 'lineupTitles' | 'teams'> {
    const rosters = groupByKey(players, ({ teamId }) => teamId);
    return {
        lineupTitles: lineups.map(({ title }) => title),
        teams: teams.map(({ id, name }) => ({ name, playerCount: rosters.get(id)?.length ?? 0 })),
    };
}
