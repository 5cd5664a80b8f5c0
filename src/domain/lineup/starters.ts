import { PITCHER_ORDER, type Alignment, type Lineup, type LineupSlot } from '../records';
import { findSlotByOrder, findSlotByPosition, getLineupPlayerIds, getSlotsWithPitcher, isSpotPosition } from './alignment';
import { createEmptySlots } from './slots';
import { getSlotSubstitutions } from './substitutionLog';

/** For a slot that has no starter, returns the first player who had it during the game. */
function findFirstPlayerId(lineup: Lineup, order: number): string | null {
    return getSlotSubstitutions(lineup, order).at(0)?.outPlayerId ?? findSlotByOrder(lineup, order)?.playerId ?? null;
}

/** The slot's current position counts as its first one, unless another starter had that position. */
function getFirstPosition(lineup: Lineup, starters: Alignment, order: number): LineupSlot['position'] {
    const position = findSlotByOrder(lineup, order)?.position ?? null;
    const isOpen = isSpotPosition(position) && !findSlotByPosition(starters, position) && (position !== 'DH' || starters.dhMode);
    return isOpen ? position : 'EH';
}

/** Gives `slot` its first player, unless it has a starter or that player started in another slot. */
function addFirstPlayer(lineup: Lineup, starters: Alignment, slot: LineupSlot): Alignment {
    const { order } = slot;
    const playerId = findFirstPlayerId(lineup, order);
    if (slot.playerId !== null || playerId === null || getLineupPlayerIds(starters).includes(playerId)) {
        return starters;
    }
    if (order === PITCHER_ORDER) {
        return { ...starters, pitcherPlayerId: playerId };
    }
    const position = slot.position ?? getFirstPosition(lineup, starters, order);
    return { ...starters, slots: starters.slots.map((other) => (other === slot ? { order, playerId, position } : other)) };
}

/** Returns the starters, with each slot that was first filled during the game holding its first player, such as a late arrival. */
export function getStartingAlignment(lineup: Lineup): Alignment {
    const { game, dhMode, slots, pitcherPlayerId } = lineup;
    if (!game) {
        return { dhMode, slots, pitcherPlayerId };
    }
    const startingSlots = game.starters.slots;
    const addedSlots = createEmptySlots(slots.length).slice(startingSlots.length);
    const starters = { ...game.starters, slots: [...startingSlots, ...addedSlots] };
    return getSlotsWithPitcher(starters).reduce((result, slot) => addFirstPlayer(lineup, result, slot), starters);
}

/** Returns the rows of the game's record. A DH turned on during the game adds the pitcher's, unless a starter is still pitching. */
export function getStartingSlots(lineup: Lineup): LineupSlot[] {
    const starters = getStartingAlignment(lineup);
    const playerId = findFirstPlayerId(lineup, PITCHER_ORDER);
    if (!lineup.game || starters.dhMode || playerId === null) {
        return getSlotsWithPitcher(starters);
    }
    const hasRow = getSlotSubstitutions(lineup, PITCHER_ORDER).length > 0 || !getLineupPlayerIds(starters).includes(playerId);
    return getSlotsWithPitcher({ ...starters, dhMode: hasRow, pitcherPlayerId: playerId });
}
