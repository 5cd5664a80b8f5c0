import { getReferencedPlayerIds, refreshSnapshots } from '../lineup';
import type { Lineup, Player } from '../records';

/** Returns `lineups` with the names that `players` have now, and with no snapshot of an unreferenced player. */
export function refreshAllSnapshots(lineups: Lineup[], players: Player[]): Lineup[] {
    const playersById = new Map(players.map((player) => [player.id, player]));
    return lineups.map((lineup) => {
        const referencedPlayers = getReferencedPlayerIds(lineup).flatMap((playerId) => playersById.get(playerId) ?? []);
        return refreshSnapshots(
            lineup,
            referencedPlayers.filter(({ teamId }) => teamId === lineup.teamId)
        );
    });
}
