import { shallowEqual } from 'react-redux';

import { playerSnapshotSchema, type Lineup, type PlayerSnapshot } from '../../domain/records';
import type { RootState } from '../store';

/**
 * Returns `lineup` with the last known name and number of each player, deleted or not; `lineup` itself if nothing differs.
 * A guest who was saved to the roster is removed from `guestPlayerIds`, so that a later deletion removes the player from the bench.
 */
export function applyLatestNames(lineup: Lineup, { current, deleted }: RootState['players']): Lineup {
    const findRecord = (playerId: string): PlayerSnapshot | undefined => current.entities[playerId] ?? deleted.entities[playerId];
    const changedEntries = Object.entries(lineup.playerSnapshots).flatMap(([playerId, snapshot]) => {
        const player = findRecord(playerId);
        const latestSnapshot = player ? playerSnapshotSchema.parse(player) : snapshot;
        return shallowEqual(snapshot, latestSnapshot) ? [] : [[playerId, latestSnapshot] as const];
    });
    const guestPlayerIds = lineup.guestPlayerIds.filter((playerId) => !findRecord(playerId));
    return changedEntries.length === 0 && guestPlayerIds.length === lineup.guestPlayerIds.length
        ? lineup
        : { ...lineup, guestPlayerIds, playerSnapshots: { ...lineup.playerSnapshots, ...Object.fromEntries(changedEntries) } };
}
