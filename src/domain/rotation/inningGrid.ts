import { getCurrentInning, isPlayerAvailable, isSlotSkipped } from '../lineup';
import { getFieldingPositions, OUTFIELD_POSITIONS, type FieldingPosition, type Position } from '../positions';
import { MAX_INNING, type Game, type InningPlan, type Lineup, type LineupSlot } from '../records';

export type InningCell = FieldingPosition | 'sitting' | 'absent' | 'unplanned';
export type Availability = InningPlan['availability'][string];

export interface InningGridRow {
    playerId: string;
    /** The batting order, from 1. */
    order: number;
    /** Index 0 is inning 1. */
    cells: InningCell[];
    lockedInnings: number[];
    /** The innings in which the player was replaced as pitcher or catcher, which `cells` no longer shows. */
    batteryAppearances: Game['batteryAppearances'];
    benchCount: number;
}

export interface InningGrid {
    inningCount: number;
    /** The inning that the lineup's slots hold: 1 before the game. */
    currentInning: number;
    /** Innings 1 to `completedInningCount` are read-only. */
    completedInningCount: number;
    /** The field's positions, without `vacantPositions`. */
    positions: FieldingPosition[];
    vacantPositions: FieldingPosition[];
    /** One row per batter, in batting order. */
    rows: InningGridRow[];
}

const FULL_AVAILABILITY: Availability = { firstInning: 1, lastInning: MAX_INNING };
const EMPTY_PLAN: InningPlan = { inningCount: 6, futureInnings: [], locks: [], availability: {} };

export function getInningPlan(lineup: Lineup): InningPlan {
    return lineup.inningPlan ?? EMPTY_PLAN;
}

export function getAvailability(lineup: Lineup, playerId: string): Availability {
    return getInningPlan(lineup).availability[playerId] ?? FULL_AVAILABILITY;
}

export function isFieldingCell(cell: InningCell): cell is FieldingPosition {
    return cell !== 'sitting' && cell !== 'absent' && cell !== 'unplanned';
}

export type PositionGroup = 'pitcher' | 'catcher' | 'infield' | 'outfield';

export function getPositionGroup(position: FieldingPosition): PositionGroup {
    if (position === 'P' || position === 'C') {
        return position === 'P' ? 'pitcher' : 'catcher';
    }
    return OUTFIELD_POSITIONS.includes(position) ? 'outfield' : 'infield';
}

export function convertToCell(position: Position): FieldingPosition | 'sitting' {
    return position === 'EH' || position === 'DH' ? 'sitting' : position;
}

function getCell(lineup: Lineup, slot: LineupSlot, playerId: string, inning: number): InningCell {
    const completedInning = lineup.game?.completedInnings[inning - 1];
    if (completedInning) {
        return playerId in completedInning ? convertToCell(completedInning[playerId]) : 'absent';
    }
    const isCurrentInning = inning === getCurrentInning(lineup);
    const position = isCurrentInning
        ? slot.position
        : getInningPlan(lineup).futureInnings.find((column) => column.inning === inning)?.assignments[playerId];
    const cell = position ? convertToCell(position) : 'unplanned';
    // A player whom the coach puts on the field during the game is there, whatever `availability` expected.
    const isFieldingNow = lineup.game !== null && isCurrentInning && isFieldingCell(cell) && !isSlotSkipped(lineup, slot);
    return isFieldingNow || isPlayerAvailable(lineup, playerId, inning) ? cell : 'absent';
}

/** Joins the completed innings, the field and the planned innings into one table. A finished game has only the innings played. */
export function buildInningGrid(lineup: Lineup): InningGrid {
    const { game } = lineup;
    const plan = getInningPlan(lineup);
    const currentInning = getCurrentInning(lineup);
    const inningCount = game?.isFinished ? currentInning : Math.max(plan.inningCount, currentInning);
    const rows = lineup.slots.flatMap((slot) => {
        const { playerId, order } = slot;
        if (playerId === null) {
            return [];
        }
        const cells = Array.from({ length: inningCount }, (_, index) => getCell(lineup, slot, playerId, index + 1));
        return {
            playerId,
            order,
            cells,
            lockedInnings: plan.locks
                .filter((lock) => lock.playerId === playerId)
                .map(({ inning }) => inning)
                .filter((inning) => inning <= inningCount && cells[inning - 1] !== 'absent' && cells[inning - 1] !== 'unplanned'),
            batteryAppearances: game?.batteryAppearances.filter((appearance) => appearance.playerId === playerId) ?? [],
            benchCount: cells.filter((cell) => cell === 'sitting').length,
        };
    });
    return {
        inningCount,
        currentInning,
        completedInningCount: game?.completedInnings.length ?? 0,
        positions: getFieldingPositions(lineup.outfielderCount).filter((position) => !lineup.vacantPositions.includes(position)),
        vacantPositions: lineup.vacantPositions,
        rows,
    };
}

function countPresentPlayers({ rows }: InningGrid, inning: number): number {
    return rows.filter(({ cells }) => cells[inning - 1] !== 'absent').length;
}

/** A position that a short-handed team leaves vacant is covered again in the innings for which enough players have arrived. */
export function getPositionsToCover(grid: InningGrid, inning: number): FieldingPosition[] {
    const { positions, vacantPositions, currentInning } = grid;
    const isShortHanded = countPresentPlayers(grid, currentInning) <= positions.length;
    const surplusCount = isShortHanded ? Math.max(countPresentPlayers(grid, inning) - positions.length, 0) : 0;
    return [...positions, ...vacantPositions.slice(0, surplusCount)];
}

/** Returns `lineup` with the defense of `inning` on the field, for display only. */
export function getInningLineup(lineup: Lineup, inning: number): Lineup {
    const slots = lineup.slots.map((slot) => {
        const cell = slot.playerId === null ? 'absent' : getCell(lineup, slot, slot.playerId, inning);
        return { ...slot, position: isFieldingCell(cell) ? cell : null };
    });
    return { ...lineup, slots, absentPlayerIds: [] };
}
