import { munkres } from 'munkres';
import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

import type { FieldingPosition } from '../positions';
import type { InningCell } from './inningGrid';

/** A short-handed team leaves the first of these open. */
const POSITIONS_BY_RISING_PRIORITY: FieldingPosition[] = ['RF', 'RCF', 'CF', 'LCF', 'LF', '3B', '2B', 'SS', '1B', 'C', 'P'];

/**
 * Returns a random cell for each entry of `blockedPositionsByPlayer`. As many of `openPositions` are covered as the blocked
 * positions allow, and the other players sit.
 */
export function drawDefense(
    blockedPositionsByPlayer: readonly (readonly FieldingPosition[])[],
    openPositions: readonly FieldingPosition[],
    random: RandomGenerator
): InningCell[] {
    const playerCount = blockedPositionsByPlayer.length;
    // The noise of all players sums to less than 1, so it breaks ties and never outweighs a priority.
    const costMatrix = blockedPositionsByPlayer.map((blockedPositions) =>
        openPositions.map((position) =>
            blockedPositions.includes(position)
                ? 0
                : uniformFloat32(random) / playerCount - POSITIONS_BY_RISING_PRIORITY.indexOf(position) - 2
        )
    );
    const cells: InningCell[] = blockedPositionsByPlayer.map(() => 'sitting');
    for (const [playerIndex, positionIndex] of munkres(costMatrix)) {
        if (!blockedPositionsByPlayer[playerIndex].includes(openPositions[positionIndex])) {
            cells[playerIndex] = openPositions[positionIndex];
        }
    }
    return cells;
}
