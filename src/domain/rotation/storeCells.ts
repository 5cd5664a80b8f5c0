import { applyAssignments } from '../lineup';
import type { InningAssignments, Lineup } from '../records';
import { getInningPlan, type InningCell, type InningGrid } from './inningGrid';

/** The inverse of `buildInningGrid`: writes `cellRows`, which parallel `grid.rows`, to the field and to the future innings. */
export function storeCells(lineup: Lineup, grid: InningGrid, cellRows: readonly (readonly InningCell[])[]): Lineup {
    if (lineup.game?.isFinished) {
        return lineup;
    }

    function getAssignments(inning: number): InningAssignments {
        const assignments: InningAssignments = {};
        grid.rows.forEach(({ playerId }, index) => {
            const cell = cellRows[index][inning - 1];
            if (cell !== 'absent' && cell !== 'unplanned') {
                assignments[playerId] = cell === 'sitting' ? 'EH' : cell;
            }
        });
        return assignments;
    }

    const futureInnings = Array.from({ length: grid.inningCount - grid.currentInning }, (_, index) => {
        const inning = grid.currentInning + index + 1;
        return { inning, assignments: getAssignments(inning) };
    }).filter(({ assignments }) => Object.keys(assignments).length > 0);
    const plan = getInningPlan(lineup);
    // A lock on a cell that held no position, which `grid` omits, must not pin the position that the cell gets now.
    const locks = grid.rows.flatMap(({ playerId, lockedInnings }) => lockedInnings.map((inning) => ({ inning, playerId })));
    return { ...applyAssignments(lineup, getAssignments(grid.currentInning)), inningPlan: { ...plan, futureInnings, locks } };
}
