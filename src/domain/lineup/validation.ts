import type { SpotPosition } from '../positions';
import { MAX_SLOT_COUNT, type Alignment, type Lineup, type Player } from '../records';
import { getBatterIds, getPlayerIdAtSpot, getSpots, hasTwoWayPlayer } from './alignment';
import { getBench } from './players';

export interface LineupIssues {
    openPositions: SpotPosition[];
    emptyOrders: number[];
    duplicatePlayerIds: string[];
}

/** Returns the spots with no present player, other than those left open on purpose. */
export function getOpenPositions(lineup: Lineup): SpotPosition[] {
    const vacantPositions: readonly SpotPosition[] = lineup.vacantPositions;
    return getSpots(lineup).filter(
        (position) => getPlayerIdAtSpot(lineup, position) === null && !vacantPositions.includes(position)
    );
}

/** Each vacant position excuses one empty slot: the slot that has the position, or else the last slot that has none. */
function getEmptyOrders(lineup: Lineup): number[] {
    const excusedSlots = lineup.slots.filter(({ position }) => lineup.vacantPositions.some((vacant) => vacant === position));
    const emptySlots = lineup.slots.filter((slot) => slot.playerId === null && !excusedSlots.includes(slot));
    const remainingExcuseCount = lineup.vacantPositions.length - excusedSlots.length;
    const unassignedSlots = emptySlots.filter(({ position }) => position === null).reverse();
    const otherExcusedSlots = unassignedSlots.slice(0, remainingExcuseCount);
    return emptySlots.filter((slot) => !otherExcusedSlots.includes(slot)).map(({ order }) => order);
}

/** A pitcher who is also the DH is not a duplicate. */
export function getDuplicatePlayerIds(alignment: Alignment): string[] {
    const playerIds = getBatterIds(alignment);
    if (alignment.pitcherPlayerId !== null && !hasTwoWayPlayer(alignment)) {
        playerIds.push(alignment.pitcherPlayerId);
    }
    return [...new Set(playerIds.filter((playerId, index) => playerIds.indexOf(playerId) !== index))];
}

export function getLineupIssues(lineup: Lineup): LineupIssues {
    return {
        openPositions: getOpenPositions(lineup),
        emptyOrders: getEmptyOrders(lineup),
        duplicatePlayerIds: getDuplicatePlayerIds(lineup),
    };
}

export function hasIssues({ openPositions, emptyOrders, duplicatePlayerIds }: LineupIssues): boolean {
    return openPositions.length + emptyOrders.length + duplicatePlayerIds.length > 0;
}

/** Returns how many present players an "Everyone bats" order lacks and has room for, such as one who joined the team later. */
export function countMissingBatters(lineup: Lineup, roster: readonly Player[]): number {
    if (lineup.battingFormat !== 'everyone' || lineup.game?.isFinished) {
        return 0;
    }
    return Math.min(getBench(lineup, roster).length, MAX_SLOT_COUNT - getBatterIds(lineup).length);
}
