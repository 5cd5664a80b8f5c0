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
import { MAX_PLANNED_INNING_COUNT, type InningPlan, type Lineup } from '../records';
import {
    buildInningGrid,
    getAvailability,
    getInningPlan,
    isFieldingCell,
    type Availability,
    type InningGrid,
    type InningGridRow,
} from './inningGrid';
import { storeCells } from './storeCells';

export interface CellAddress {
    playerId: string;
    inning: number;
}

function updatePlan(lineup: Lineup, changes: Partial<InningPlan>): Lineup {
    return { ...lineup, inningPlan: { ...getInningPlan(lineup), ...changes } };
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

/** Whoever has `cell` in that inning takes the player's previous cell. A player who is told to sit leaves the position open. */
export function setPlanCell({ playerId, inning, cell }: CellAddress & { cell: FieldingPosition | 'sitting' }): LineupEdit {
    return (lineup, context) => {
        const grid = buildInningGrid(lineup);
        if (inning <= grid.completedInningCount) {
            return refuseEdit('inningCompleted', { inning });
        }
        const row = findPresentRow(grid, { playerId, inning });
        const column = inning - 1;
        if (!canPlan(lineup) || !row || row.cells[column] === cell) {
            return UNCHANGED;
        }
        if (isFieldingCell(cell) && !getFieldingPositions(lineup.outfielderCount).includes(cell)) {
            return refuseEdit('positionNotInLineup');
        }
        const holder = isFieldingCell(cell) ? grid.rows.find(({ cells }) => cells[column] === cell) : undefined;
        if (holder?.lockedInnings.includes(inning)) {
            return refuseEdit('planCellLockedRefusal', { player: getPlayerLabel(lineup, context.roster, holder.playerId), inning });
        }
        const cellRows = grid.rows.map(({ cells }) => [...cells]);
        cellRows[grid.rows.indexOf(row)][column] = cell;
        if (holder) {
            cellRows[grid.rows.indexOf(holder)][column] = row.cells[column];
        }
        const player = getPlayerLabel(lineup, context.roster, playerId);
        const description = describeChange('planPositionSet', { player, position: cell === 'sitting' ? 'EH' : cell, inning });
        return finishEdit(lineup, storeCells(lineup, grid, cellRows), context, description);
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
        const otherLocks = getInningPlan(lineup).locks.filter((lock) => lock.playerId !== playerId || lock.inning !== inning);
        const next = updatePlan(lineup, { locks: isLocked ? [...otherLocks, { inning, playerId }] : otherLocks });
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
