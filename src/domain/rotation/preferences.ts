import { getRosterPosition, type FieldingPosition, type RosterPosition } from '../positions';
import type { InningCell } from './inningGrid';
import { countInnings, type InningSet } from './inningSet';
import type { PlayerInnings } from './playerInnings';

// The costs that rank plans with equal violations. They are integers, so the search's running total stays exact.
const SECONDARY_POSITION_COST = 1;
const UNLISTED_POSITION_COST = 3;
const UNLISTED_BATTERY_COST = 25;
const ONE_INNING_STINT_COST = 4;
/** Multiplies the square of a player's bench innings, which spreads the bench evenly even when no rule requires it. */
const BENCH_SPREAD_COST = 5;
/** Per bench inning of the player who sat most this season. It outweighs a position, and `BENCH_SPREAD_COST` outweighs it. */
const SEASON_BENCH_COST = 8;

interface PlayerPreferences {
    /** The first position is the primary one. */
    positions: readonly RosterPosition[];
    /** From 0 for the player who sat least this season to 1 for the player who sat most. */
    seasonBenchRatio: number;
    presentInningCount: number;
}

function getPositionCost(position: FieldingPosition, listedPositions: readonly RosterPosition[]): number {
    const index = listedPositions.indexOf(getRosterPosition(position));
    if (index >= 0) {
        return index === 0 ? 0 : SECONDARY_POSITION_COST;
    }
    return position === 'P' || position === 'C' ? UNLISTED_BATTERY_COST : UNLISTED_POSITION_COST;
}

function countOneInningStints(innings: InningSet): number {
    return countInnings(innings & ~(innings << 1) & ~(innings >> 1));
}

/** Returns a function that rates one player's row; a lower cost is better. */
export function createPreferenceCost(
    { positions, seasonBenchRatio, presentInningCount }: PlayerPreferences,
    fieldingPositions: readonly FieldingPosition[]
): (cells: readonly InningCell[], innings: PlayerInnings) => number {
    const costByCell = new Map<InningCell, number>(
        fieldingPositions.map((position) => [position, getPositionCost(position, positions)])
    );
    // Sitting costs as much as an unlisted position, so that listing few positions earns no extra time on the bench.
    costByCell.set('sitting', UNLISTED_POSITION_COST + Math.round(SEASON_BENCH_COST * seasonBenchRatio));

    return (cells, { sitting, pitching, catching, inningCount }) => {
        const benchCount = countInnings(sitting);
        let cost = Math.round((BENCH_SPREAD_COST * benchCount * benchCount * inningCount) / Math.max(presentInningCount, 1));
        for (let index = 0; index < inningCount; index++) {
            cost += costByCell.get(cells[index]) ?? 0;
        }
        return (pitching | catching) === 0
            ? cost
            : cost + ONE_INNING_STINT_COST * (countOneInningStints(pitching) + countOneInningStints(catching));
    };
}
