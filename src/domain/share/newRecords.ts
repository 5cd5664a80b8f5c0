import { remapLineupIds } from '../lineup';
import { getAddedRecords, listPlanItems, type ImportPlan } from './importPlan';
import type { SharePayload } from './payload';
import { refreshAllSnapshots } from './snapshots';

/** Maps the id of a skipped record to its existing record, and any other id, also a guest's or deleted player's, to a new one. */
function createIdMapper(plan: ImportPlan, generateId: () => string): (id: string) => string {
    const localIds = new Map<string, string>();
    for (const { record, conflict } of listPlanItems(plan)) {
        if (conflict?.resolution === 'skip') {
            localIds.set(record.id, conflict.existingRecord.id);
        }
    }
    return (id) => {
        const localId = localIds.get(id) ?? generateId();
        localIds.set(id, localId);
        return localId;
    };
}

/** Returns the records that `plan` adds, with new ids and every reference remapped. */
export function createNewRecords(plan: ImportPlan, generateId: () => string): SharePayload {
    const mapId = createIdMapper(plan, generateId);
    const { teams, tags, players, lineups } = getAddedRecords(plan);
    const newPlayers = players.map((player) => ({
        ...player,
        id: mapId(player.id),
        teamId: mapId(player.teamId),
        tagIds: [...new Set(player.tagIds)].map(mapId),
    }));
    const existingPlayers = plan.players.flatMap(({ conflict }) =>
        conflict?.resolution === 'skip' ? conflict.existingRecord : []
    );
    return {
        teams: teams.map((team) => ({ ...team, id: mapId(team.id) })),
        tags: tags.map((tag) => ({ ...tag, id: mapId(tag.id) })),
        players: newPlayers,
        lineups: refreshAllSnapshots(
            lineups.map((lineup) => remapLineupIds(lineup, mapId)),
            [...existingPlayers, ...newPlayers]
        ),
    };
}
