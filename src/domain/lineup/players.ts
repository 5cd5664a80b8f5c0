import { getRosterPosition, type Position } from '../positions';
import { PLAYER_DEFAULTS, type Lineup, type Player } from '../records';
import { getLineupPlayerIds, isSlotSkipped } from './alignment';
import { formatPlayerLabel } from './playerNames';
import { getOutPlayerIds } from './substitutionLog';

/** A roster player, a guest, or the snapshot of a player who was deleted or moved to another team. */
export interface LineupPlayer extends Omit<Player, 'teamId' | 'createdAt' | 'updatedAt'> {
    isOnRoster: boolean;
    isGuest: boolean;
}

export interface BenchPlayer extends LineupPlayer {
    isOut: boolean;
    /** The batting slot of an extra hitter. */
    order?: number;
}

function convertRosterPlayer(player: Player): LineupPlayer {
    return { ...player, isOnRoster: true, isGuest: false };
}

/** Looks `playerId` up in `roster`, so that a rename shows everywhere, and else in the lineup's snapshots. */
export function resolvePlayer(lineup: Lineup, roster: readonly Player[], playerId: string): LineupPlayer {
    const player = roster.find(({ id }) => id === playerId);
    if (player) {
        return convertRosterPlayer(player);
    }
    const snapshot = Object.hasOwn(lineup.playerSnapshots, playerId) ? lineup.playerSnapshots[playerId] : { name: '' };
    return { ...PLAYER_DEFAULTS, ...snapshot, id: playerId, isOnRoster: false, isGuest: lineup.guestPlayerIds.includes(playerId) };
}

export function getPlayerLabel(lineup: Lineup, roster: readonly Player[], playerId: string): string {
    return formatPlayerLabel(resolvePlayer(lineup, roster, playerId));
}

/** Returns the roster, the guests and any placed player who is no longer on the roster, absent ones included. */
export function getAllPlayers(lineup: Lineup, roster: readonly Player[]): LineupPlayer[] {
    const otherIds = new Set([...lineup.guestPlayerIds, ...getLineupPlayerIds(lineup)]);
    roster.forEach(({ id }) => otherIds.delete(id));
    return [...roster.map(convertRosterPlayer), ...[...otherIds].map((playerId) => resolvePlayer(lineup, [], playerId))];
}

/** Returns the present roster players and guests who are not in the lineup, in `roster` order with those who are out last. */
export function getBench(lineup: Lineup, roster: readonly Player[]): BenchPlayer[] {
    const excludedIds = new Set([...getLineupPlayerIds(lineup), ...lineup.absentPlayerIds]);
    const outPlayerIds = getOutPlayerIds(lineup);
    const players = getAllPlayers(lineup, roster)
        .filter(({ id }) => !excludedIds.has(id))
        .map((player) => ({ ...player, isOut: outPlayerIds.has(player.id) }));
    return [...players.filter(({ isOut }) => !isOut), ...players.filter(({ isOut }) => isOut)];
}

/** Returns the present batters who do not field, in batting order. With "Everyone bats", they are the ones who sit. */
export function getExtraHitters(lineup: Lineup, roster: readonly Player[]): BenchPlayer[] {
    return lineup.slots.flatMap((slot) =>
        slot.playerId !== null && slot.position === 'EH' && !isSlotSkipped(lineup, slot)
            ? { ...resolvePlayer(lineup, roster, slot.playerId), order: slot.order, isOut: false }
            : []
    );
}

export function playsPosition(player: Pick<Player, 'positions'>, position: Position | null): boolean {
    return position !== null && position !== 'EH' && player.positions.includes(getRosterPosition(position));
}
