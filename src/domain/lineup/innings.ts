import type { Position } from '../positions';
import type { InningAssignments, Lineup, LineupSlot } from '../records';
import { getSlotsWithPitcher, isSlotSkipped } from './alignment';

interface PositionChange {
    playerId: string;
    /** Null for a player who was absent in the previous inning. */
    from: Position | null;
    to: Position;
}

/** Returns 1 before the game. */
export function getCurrentInning(lineup: Lineup): number {
    return lineup.game?.inning ?? 1;
}

export function isGameInProgress({ game }: Lineup): boolean {
    return game !== null && !game.isFinished;
}

/** Returns false for an absent player, and for one whom the inning plan lists as not yet arrived or already gone in `inning`. */
export function isPlayerAvailable(lineup: Lineup, playerId: string, inning: number): boolean {
    const availability = lineup.inningPlan?.availability[playerId];
    const isWithinRange = !availability || (availability.firstInning <= inning && inning <= availability.lastInning);
    return isWithinRange && !lineup.absentPlayerIds.includes(playerId);
}

/** Returns the current inning's positions. A pitcher who is also the DH has P. */
export function getCurrentAssignments(lineup: Lineup): InningAssignments {
    const inning = getCurrentInning(lineup);
    const entries = getSlotsWithPitcher(lineup).flatMap((slot): [string, Position][] => {
        const { playerId, position } = slot;
        if (playerId === null || position === null || isSlotSkipped(lineup, slot)) {
            return [];
        }
        return position !== 'EH' || isPlayerAvailable(lineup, playerId, inning) ? [[playerId, position]] : [];
    });
    return Object.fromEntries(entries);
}

/**
 * Puts `assignments` on the field of an "Everyone bats" lineup and keeps the batting order. A batter with no entry keeps the
 * position unless another batter takes it. A batter who is unavailable in the current inning gets `EH`.
 */
export function applyAssignments(lineup: Lineup, assignments: InningAssignments): Lineup {
    const inning = getCurrentInning(lineup);

    function getAssignedPosition({ playerId }: LineupSlot): Position | undefined {
        if (playerId === null) {
            return undefined;
        }
        return isPlayerAvailable(lineup, playerId, inning) ? assignments[playerId] : 'EH';
    }

    const assignedPositions = lineup.slots.map(getAssignedPosition);
    const slots = lineup.slots.map((slot, index): LineupSlot => {
        const isDisplaced = slot.position !== null && assignedPositions.includes(slot.position);
        const displacedPosition = slot.playerId === null ? null : 'EH';
        return { ...slot, position: assignedPositions[index] ?? (isDisplaced ? displacedPosition : slot.position) };
    });
    return { ...lineup, slots };
}

/** Returns the players whose position differs from the one in the previous inning, in batting order. */
export function getPositionChanges(lineup: Lineup): PositionChange[] {
    const previousAssignments = lineup.game?.completedInnings[lineup.game.inning - 2];
    if (!previousAssignments) {
        return [];
    }
    return Object.entries(getCurrentAssignments(lineup))
        .map(([playerId, to]): PositionChange => ({ playerId, from: previousAssignments[playerId] ?? null, to }))
        .filter(({ from, to }) => (from ?? 'EH') !== to);
}
