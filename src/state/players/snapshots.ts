import { shallowEqual } from 'react-redux';

import { playerSnapshotSchema, type Lineup } from '../../domain/records';
import type { RootState } from '../store';

/** Returns `lineup` with the last known name and number of each player, deleted or not; `lineup` itself if none differs. */
export function applyLatestNames(lineup: Lineup, { current, deleted }: RootState['players']): Lineup {
    const changedEntries = Object.entries(lineup.playerSnapshots).flatMap(([playerId, snapshot]) => {
        const player = current.entities[playerId] ?? deleted.entities[playerId];
        const latestSnapshot = player ? playerSnapshotSchema.parse(player) : snapshot;
        return shallowEqual(snapshot, latestSnapshot) ? [] : [[playerId, latestSnapshot] as const];
    });
    return changedEntries.length === 0
        ? lineup
        : { ...lineup, playerSnapshots: { ...lineup.playerSnapshots, ...Object.fromEntries(changedEntries) } };
}
