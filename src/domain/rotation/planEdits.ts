import {
    applyAssignments,
    describeChange,
    findSlotByPlayer,
    finishEdit,
    getCurrentInning,
    getPlayerLabel,
    refuseEdit,
    UNCHANGED,
    type LineupEdit,
} from '../lineup';
import { getFieldingPositions, type FieldingPosition } from '../positions';
import { MAX_PLANNED_INNING_COUNT, type InningPlan, type Lineup, type Player } from '../records';
import {
    buildInningGrid,
    getAvailability,
    getInningPlan,
    isFieldingCell,
    type Availability,
    type InningGrid,
    type InningGridRow,
} from './inningGrid';
import { getBlockedPositions } from './rules';
import { storeCells } from './storeCells';

export interface CellAddress {
    playerId: string;
    inning: number;
}

export interface CellChange extends CellAddress {
    cell: FieldingPosition | 'sitting';
}

function updatePlan(lineup: Lineup, changes: Partial<InningPlan>): Lineup {
    return { ...lineup, inningPlan: { ...getInningPlan(lineup), ...changes } };
}

function updateLock(lineup: Lineup, { playerId, inning }: CellAddress, isLocked: boolean): Lineup {
    const otherLocks = getInningPlan(lineup).locks.filter((lock) => lock.playerId !== playerId || lock.inning !== inning);
    return updatePlan(lineup, { locks: isLocked ? [...otherLocks, { inning, playerId }] : otherLocks });
}

function canPlan(lineup: Lineup): boolean {
    return lineup.battingFormat === 'everyone' && !lineup.game?.isFinished;
}

function findPresentRow(grid: InningGrid, { playerId, inning }: CellAddress): InningGridRow | undefined {
    return grid.rows.find((row) => row.playerId === playerId && inning <= grid.inningCount && row.cells[inning - 1] !== 'absent');
}

/** Saves the result of `planInnings`, which must have started from the lineup being edited. */
export function saveFilledInnings(plannedLineup: Lineup): LineupEdit {
    return (lineup, context) =>
        canPlan(lineup) ? finishEdit(lineup, plannedLineup, context, describeChange('inningsFilled')) : UNCHANGED;
}

/**
 * Returns the player who takes the addressed player's cell when that player gets `cell`: the holder of the position or, for
 * `sitting`, the available player who sits most.
 */
export function findSwapPartner(
    grid: InningGrid,
    roster: readonly Player[],
    { playerId, inning, cell }: CellChange
): InningGridRow | undefined {
    const holders = grid.rows.filter((row) => row.playerId !== playerId && row.cells[inning - 1] === cell);
    if (isFieldingCell(cell)) {
        return holders[0];
    }
    const vacatedCell = findPresentRow(grid, { playerId, inning })?.cells[inning - 1];
    if (!vacatedCell || !isFieldingCell(vacatedCell)) {
        return undefined;
    }
    return holders
        .filter(({ lockedInnings }) => !lockedInnings.includes(inning))
        .filter((row) => !getBlockedPositions(roster.find(({ id }) => id === row.playerId)).includes(vacatedCell))
        .sort((first, second) => second.benchCount - first.benchCount)[0];
}

/** Sets the cell by a swap with `findSwapPartner`, and locks it so that "Fill innings" keeps the coach's choice. */
export function setPlanCell(change: CellChange): LineupEdit {
    const { playerId, inning, cell } = change;
    return (lineup, context) => {
        const grid = buildInningGrid(lineup);
        const row = findPresentRow(grid, change);
        const column = inning - 1;
        if (inning <= grid.completedInningCount) {
            return refuseEdit('inningCompleted', { inning });
        }
        if (!canPlan(lineup) || !row) {
            return UNCHANGED;
        }
        if (row.cells[column] === cell) {
            return setCellLock({ playerId, inning, isLocked: true })(lineup, context);
        }
        if (isFieldingCell(cell) && !getFieldingPositions(lineup.outfielderCount).includes(cell)) {
            return refuseEdit('positionNotInLineup');
        }
        const partner = findSwapPartner(grid, context.roster, change);
        if (partner?.lockedInnings.includes(inning)) {
            return refuseEdit('planCellLockedRefusal', {
                player: getPlayerLabel(lineup, context.roster, partner.playerId),
                inning,
            });
        }
        const cellRows = grid.rows.map(({ cells }) => [...cells]);
        cellRows[grid.rows.indexOf(row)][column] = cell;
        if (partner) {
            cellRows[grid.rows.indexOf(partner)][column] = row.cells[column];
        }
        const params = { player: getPlayerLabel(lineup, context.roster, playerId), inning };
        const description =
            cell === 'sitting'
                ? describeChange('planCellBenched', params)
                : describeChange('planPositionSet', { ...params, position: cell });
        return finishEdit(lineup, updateLock(storeCells(lineup, grid, cellRows), change, true), context, description);
    };
}

export function setCellLock({ playerId, inning, isLocked }: CellAddress & { isLocked: boolean }): LineupEdit {
    return (lineup, context) => {
        const grid = buildInningGrid(lineup);
        if (inning <= grid.completedInningCount) {
            return refuseEdit('inningCompleted', { inning });
        }
        const row = findPresentRow(grid, { playerId, inning });
        if (!canPlan(lineup) || !row || row.cells[inning - 1] === 'unplanned' || row.lockedInnings.includes(inning) === isLocked) {
            return UNCHANGED;
        }
        const next = updateLock(lineup, { playerId, inning }, isLocked);
        const params = { player: getPlayerLabel(lineup, context.roster, playerId), inning };
        return finishEdit(lineup, next, context, describeChange(isLocked ? 'planCellLocked' : 'planCellUnlocked', params));
    };
}

/** Drops the cells and locks of the innings after `inningCount`, which cannot be less than the current inning. */
export function setInningCount(inningCount: number): LineupEdit {
    return (lineup, context) => {
        const plan = getInningPlan(lineup);
        const isInRange = inningCount >= getCurrentInning(lineup) && inningCount <= MAX_PLANNED_INNING_COUNT;
        if (!canPlan(lineup) || !isInRange || inningCount === plan.inningCount) {
            return UNCHANGED;
        }
        const next = updatePlan(lineup, {
            inningCount,
            futureInnings: plan.futureInnings.filter(({ inning }) => inning <= inningCount),
            locks: plan.locks.filter(({ inning }) => inning <= inningCount),
        });
        return finishEdit(lineup, next, context, describeChange('inningCountSet', { count: inningCount }));
    };
}

/** Releases the player's positions and locks in the remaining innings outside `availability`. Completed innings stay as played. */
export function setAvailability(playerId: string, availability: Availability): LineupEdit {
    return (lineup, context) => {
        const { firstInning, lastInning } = availability;
        const previous = getAvailability(lineup, playerId);
        const isSame = previous.firstInning === firstInning && previous.lastInning === lastInning;
        if (!canPlan(lineup) || !findSlotByPlayer(lineup, playerId) || isSame || firstInning > lastInning) {
            return UNCHANGED;
        }
        const updated = applyAssignments(
            updatePlan(lineup, { availability: { ...getInningPlan(lineup).availability, [playerId]: availability } }),
            {}
        );
        const grid = buildInningGrid(updated);
        const next = storeCells(
            updated,
            grid,
            grid.rows.map(({ cells }) => cells)
        );
        const description = describeChange('availabilitySet', { player: getPlayerLabel(lineup, context.roster, playerId) });
        return finishEdit(lineup, next, context, description);
    };
}
