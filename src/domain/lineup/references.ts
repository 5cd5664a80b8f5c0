import type { Alignment, Lineup, Player, PlayerSnapshot } from '../records';
import { getLineupPlayerIds } from './alignment';

/** Returns the id of each player that `lineup` refers to, once. */
export function getReferencedPlayerIds(lineup: Lineup): string[] {
    const { game, inningPlan } = lineup;
    const playerIds = [
        ...getLineupPlayerIds(lineup),
        ...lineup.absentPlayerIds,
        ...lineup.guestPlayerIds,
        ...lineup.substitutions.flatMap(({ outPlayerId, inPlayerId }) => [outPlayerId, inPlayerId]),
    ];
    if (game) {
        playerIds.push(
            ...getLineupPlayerIds(game.starters),
            ...game.completedInnings.flatMap((assignments) => Object.keys(assignments)),
            ...game.batteryAppearances.map(({ playerId }) => playerId)
        );
    }
    if (inningPlan) {
        playerIds.push(
            ...inningPlan.futureInnings.flatMap(({ assignments }) => Object.keys(assignments)),
            ...inningPlan.locks.map(({ playerId }) => playerId),
            ...Object.keys(inningPlan.availability)
        );
    }
    return [...new Set(playerIds)];
}

/** Copies the current name and number of each referenced player from `roster`, and drops the snapshots that nothing refers to. */
export function refreshSnapshots(lineup: Lineup, roster: readonly Player[]): Lineup {
    const playersById = new Map(roster.map((player) => [player.id, player]));
    const snapshots = getReferencedPlayerIds(lineup).flatMap((playerId): [string, PlayerSnapshot][] => {
        const source: PlayerSnapshot | undefined = playersById.get(playerId) ?? lineup.playerSnapshots[playerId];
        return source
            ? [[playerId, { name: source.name, nameReading: source.nameReading, jerseyNumber: source.jerseyNumber }]]
            : [];
    });
    return {
        ...lineup,
        // A guest who is saved to the roster keeps the same id.
        guestPlayerIds: lineup.guestPlayerIds.filter((playerId) => !playersById.has(playerId)),
        playerSnapshots: Object.fromEntries(snapshots),
    };
}

/** Replaces the lineup id, the team id and every player id. `mapId` must return the same result for the same id. */
export function remapLineupIds(lineup: Lineup, mapId: (id: string) => string): Lineup {
    const { game, inningPlan } = lineup;

    function mapKeys<Value>(record: Record<string, Value>): Record<string, Value> {
        return Object.fromEntries(Object.entries(record).map(([id, value]) => [mapId(id), value]));
    }
    function mapPlayerId<Item extends { playerId: string }>(item: Item): Item {
        return { ...item, playerId: mapId(item.playerId) };
    }
    function mapAlignment({ dhMode, slots, pitcherPlayerId }: Alignment): Alignment {
        return {
            dhMode,
            slots: slots.map((slot) => ({ ...slot, playerId: slot.playerId && mapId(slot.playerId) })),
            pitcherPlayerId: pitcherPlayerId && mapId(pitcherPlayerId),
        };
    }

    return {
        ...lineup,
        ...mapAlignment(lineup),
        id: mapId(lineup.id),
        teamId: mapId(lineup.teamId),
        absentPlayerIds: lineup.absentPlayerIds.map((id) => mapId(id)),
        guestPlayerIds: lineup.guestPlayerIds.map((id) => mapId(id)),
        substitutions: lineup.substitutions.map((substitution) => ({
            ...substitution,
            outPlayerId: mapId(substitution.outPlayerId),
            inPlayerId: mapId(substitution.inPlayerId),
        })),
        playerSnapshots: mapKeys(lineup.playerSnapshots),
        game: game && {
            ...game,
            starters: mapAlignment(game.starters),
            completedInnings: game.completedInnings.map(mapKeys),
            batteryAppearances: game.batteryAppearances.map(mapPlayerId),
        },
        inningPlan: inningPlan && {
            ...inningPlan,
            futureInnings: inningPlan.futureInnings.map((column) => ({ ...column, assignments: mapKeys(column.assignments) })),
            locks: inningPlan.locks.map(mapPlayerId),
            availability: mapKeys(inningPlan.availability),
        },
    };
}
