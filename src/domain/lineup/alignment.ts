import { getFieldingPositions, type Position, type SpotPosition } from '../positions';
import { PITCHER_ORDER, type Alignment, type Lineup, type LineupSlot } from '../records';

/** Returns the positions that have a spot on the field diagram, with DH last when `dhMode` is true. */
export function getSpots({ outfielderCount, dhMode }: Pick<Lineup, 'outfielderCount' | 'dhMode'>): readonly SpotPosition[] {
    const fieldingPositions = getFieldingPositions(outfielderCount);
    return dhMode ? [...fieldingPositions, 'DH'] : fieldingPositions;
}

/** Returns the batting slots, followed by the non-batting pitcher as a slot with `PITCHER_ORDER` when `dhMode` is true. */
export function getSlotsWithPitcher({ dhMode, slots, pitcherPlayerId }: Alignment): LineupSlot[] {
    return dhMode ? [...slots, { order: PITCHER_ORDER, playerId: pitcherPlayerId, position: 'P' }] : slots;
}

export function findSlotByOrder(alignment: Alignment, order: number): LineupSlot | undefined {
    return getSlotsWithPitcher(alignment).find((slot) => slot.order === order);
}

/** Returns the slot that has `position`. It can be empty, or hold a player who left during the game. */
export function findSlotByPosition(alignment: Alignment, position: SpotPosition): LineupSlot | undefined {
    return getSlotsWithPitcher(alignment).find((slot) => slot.position === position);
}

/** Returns the batting slot of a pitcher who is also the DH. */
export function findSlotByPlayer(alignment: Alignment, playerId: string): LineupSlot | undefined {
    return getSlotsWithPitcher(alignment).find((slot) => slot.playerId === playerId);
}

/** A slot is skipped while its player is absent, which happens only once the game has started. */
export function isSlotSkipped(lineup: Lineup, slot: LineupSlot): boolean {
    return slot.playerId !== null && lineup.absentPlayerIds.includes(slot.playerId);
}

/** Returns null for an open spot, including the spot of a skipped slot. */
export function getPlayerIdAtSpot(lineup: Lineup, position: SpotPosition): string | null {
    const slot = findSlotByPosition(lineup, position);
    return slot && !isSlotSkipped(lineup, slot) ? slot.playerId : null;
}

/** Returns the batters in order, skipped ones included. */
export function getBatterIds({ slots }: Pick<Alignment, 'slots'>): string[] {
    return slots.flatMap(({ playerId }) => playerId ?? []);
}

/** Returns the batters and the non-batting pitcher, each once. */
export function getLineupPlayerIds(alignment: Alignment): string[] {
    return [...new Set(getBatterIds({ slots: getSlotsWithPitcher(alignment) }))];
}

export function isLineupEmpty(alignment: Alignment): boolean {
    return getLineupPlayerIds(alignment).length === 0;
}

/** Returns true when the pitcher is also the DH. */
export function hasTwoWayPlayer(alignment: Alignment): boolean {
    return alignment.pitcherPlayerId !== null && findSlotByPosition(alignment, 'DH')?.playerId === alignment.pitcherPlayerId;
}

/** Returns the length of the shortest batting order: one slot for each fielder. */
export function getMinSlotCount({ outfielderCount }: Pick<Lineup, 'outfielderCount'>): number {
    return getFieldingPositions(outfielderCount).length;
}

/** Returns how many more extra hitters fit in a standard order while every spot keeps a slot. */
export function countOpenExtraHitterSlots(lineup: Lineup): number {
    const extraHitterCount = lineup.slots.filter(({ playerId, position }) => playerId !== null && position === 'EH').length;
    return lineup.slots.length - getMinSlotCount(lineup) - extraHitterCount;
}

export function isSpotPosition(position: Position | null): position is SpotPosition {
    return position !== null && position !== 'EH';
}
