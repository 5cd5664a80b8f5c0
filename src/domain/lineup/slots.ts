import type { Position, SpotPosition } from '../positions';
import { MAX_SLOT_COUNT, PITCHER_ORDER, type Lineup, type LineupSlot } from '../records';
import { findSlotByPosition, isSpotPosition } from './alignment';

export function updateSlot(lineup: Lineup, order: number, values: Partial<Omit<LineupSlot, 'order'>>): Lineup {
    return { ...lineup, slots: lineup.slots.map((slot) => (slot.order === order ? { ...slot, ...values } : slot)) };
}

/** Sets or clears the player of slot `order`, which can be `PITCHER_ORDER`. An emptied slot keeps any position other than `EH`. */
export function setSlotPlayer(lineup: Lineup, order: number, playerId: string | null): Lineup {
    if (order === PITCHER_ORDER) {
        return { ...lineup, pitcherPlayerId: playerId };
    }
    const { position } = lineup.slots[order - 1];
    return updateSlot(lineup, order, { playerId, position: playerId === null && position === 'EH' ? null : position });
}

/** Empties each slot whose player matches `predicate`, the non-batting pitcher included. */
export function clearPlayers(lineup: Lineup, predicate: (playerId: string) => boolean): Lineup {
    const { pitcherPlayerId } = lineup;
    return lineup.slots
        .filter(({ playerId }) => playerId !== null && predicate(playerId))
        .reduce((result, { order }) => setSlotPlayer(result, order, null), {
            ...lineup,
            pitcherPlayerId: pitcherPlayerId !== null && predicate(pitcherPlayerId) ? null : pitcherPlayerId,
        });
}

/** Prefers a slot that keeps no position for a later player. */
function findEmptySlot({ slots }: Lineup): LineupSlot | undefined {
    const emptySlots = slots.filter(({ playerId }) => playerId === null);
    return emptySlots.find(({ position }) => !isSpotPosition(position)) ?? emptySlots.at(0);
}

/** Returns the order of the slot that has `position`, after giving the position to an empty slot if no slot has it. */
export function reserveSlot(lineup: Lineup, position: SpotPosition): { lineup: Lineup; order: number } {
    const slot = findSlotByPosition(lineup, position) ?? findEmptySlot(lineup);
    if (!slot) {
        throw new Error(`Lineup ${lineup.id} has no slot for position ${position}; a standard order has one for each spot.`);
    }
    return { lineup: updateSlot(lineup, slot.order, { position }), order: slot.order };
}

/** Gives `position` to slot `order`, and that slot's former position to the slot that had `position`. */
export function swapPositions(slots: readonly LineupSlot[], order: number, position: SpotPosition): LineupSlot[] {
    const formerPosition: Position | null = slots.find((slot) => slot.order === order)?.position ?? null;
    return slots.map((slot) => {
        if (slot.order === order) {
            return { ...slot, position };
        }
        if (slot.position !== position) {
            return slot;
        }
        return { ...slot, position: slot.playerId === null && formerPosition === 'EH' ? null : formerPosition };
    });
}

/** Gives each of `slots` the order `getNewOrder(order)`, with an empty slot for each lower order that none of them gets. */
function renumberSlots(slots: readonly LineupSlot[], getNewOrder: (order: number) => number): LineupSlot[] {
    const movedSlots = slots.map((slot) => ({ ...slot, order: getNewOrder(slot.order) }));
    const slotCount = Math.max(...movedSlots.map(({ order }) => order));
    return createEmptySlots(slotCount).map((empty) => movedSlots.find(({ order }) => order === empty.order) ?? empty);
}

/**
 * Replaces the batting order with `slots`, a rearranged subset of the lineup's own. A slot's starter and substitutions move
 * with it. Those of a removed slot move past the last slot once the game has started, and are dropped before that.
 */
export function arrangeSlots(lineup: Lineup, slots: readonly LineupSlot[]): Lineup {
    const { game } = lineup;
    const allOrders = createEmptySlots(MAX_SLOT_COUNT).map(({ order }) => order);
    const formerOrders = [...new Set([PITCHER_ORDER, ...slots.map(({ order }) => order), ...allOrders])];
    const getNewOrder = (order: number): number => formerOrders.indexOf(order);
    return {
        ...lineup,
        slots: renumberSlots(slots, getNewOrder),
        substitutions: lineup.substitutions
            .map((substitution) => ({ ...substitution, order: getNewOrder(substitution.order) }))
            .filter(({ order }) => game !== null || order <= slots.length),
        game: game && { ...game, starters: { ...game.starters, slots: renumberSlots(game.starters.slots, getNewOrder) } },
    };
}

export function createEmptySlots(count: number, firstOrder = 1): LineupSlot[] {
    return Array.from({ length: count }, (_, index) => ({ order: firstOrder + index, playerId: null, position: null }));
}

/** Appends empty slots, or removes the last of `removableSlots`, to get as close to `slotCount` as they allow. */
export function resizeOrder(lineup: Lineup, slotCount: number, removableSlots: readonly LineupSlot[]): Lineup {
    const surplusCount = lineup.slots.length - slotCount;
    if (surplusCount <= 0) {
        return { ...lineup, slots: [...lineup.slots, ...createEmptySlots(-surplusCount, lineup.slots.length + 1)] };
    }
    const removedSlots = removableSlots.slice(-surplusCount);
    return arrangeSlots(
        lineup,
        lineup.slots.filter((slot) => !removedSlots.includes(slot))
    );
}

/** Adds `playerId` as an extra hitter after the last batter. Returns null when `MAX_SLOT_COUNT` players already bat. */
export function appendBatter(lineup: Lineup, playerId: string): Lineup | null {
    const lastOrder = Math.max(0, ...lineup.slots.map((slot) => (slot.playerId === null ? 0 : slot.order)));
    const order = lastOrder < MAX_SLOT_COUNT ? lastOrder + 1 : findEmptySlot(lineup)?.order;
    if (order === undefined) {
        return null;
    }
    return updateSlot(resizeOrder(lineup, Math.max(order, lineup.slots.length), []), order, { playerId, position: 'EH' });
}

/** Adds as many of `playerIds` as fit, as extra hitters: first in the empty slots, then after the last batter. */
export function addExtraHitters(lineup: Lineup, playerIds: readonly string[]): Lineup {
    return playerIds.slice(0, MAX_SLOT_COUNT).reduce((result, playerId) => {
        const slot = findEmptySlot(result);
        return slot ? updateSlot(result, slot.order, { playerId, position: 'EH' }) : (appendBatter(result, playerId) ?? result);
    }, lineup);
}
