import type { FieldingPosition } from '../positions';
import type { Player, RotationRules } from '../records';
import { getPositionsToCover, isFieldingCell, type InningGrid } from './inningGrid';
import { getInningsThrough, listInnings, type InningSet } from './inningSet';
import { summarizeInnings } from './playerInnings';
import { findEarlyBench, getBlockedPositions, getEnabledPlayerRules } from './rules';

interface Violation {
    rule: keyof RotationRules | 'blockedPosition';
    playerId: string;
    inning: number;
}

interface OpenPosition {
    position: FieldingPosition;
    inning: number;
}

export interface PlanReview {
    /** In inning order. */
    violations: Violation[];
    /** Positions that nobody covers in a remaining inning although a player sits. */
    openPositions: OpenPosition[];
    /** Null when every cell is planned. */
    firstUnplannedInning: number | null;
}

function findViolations(grid: InningGrid, rules: RotationRules, roster: readonly Player[], plannedInnings: InningSet): Violation[] {
    const violations: Violation[] = [];

    function addViolations(rule: Violation['rule'], playerId: string, innings: InningSet): void {
        violations.push(...listInnings(innings).map((inning) => ({ rule, playerId, inning })));
    }

    const rows = grid.rows.map((row) => ({ ...row, innings: summarizeInnings(row.cells, row.batteryAppearances) }));
    for (const { playerId, cells, innings } of rows) {
        const blockedPositions = getBlockedPositions(roster.find(({ id }) => id === playerId));
        cells.forEach((cell, index) => {
            if (index >= grid.completedInningCount && isFieldingCell(cell) && blockedPositions.includes(cell)) {
                violations.push({ rule: 'blockedPosition', playerId, inning: index + 1 });
            }
        });
        for (const rule of getEnabledPlayerRules(rules)) {
            const violatedInnings = rule.findViolations(innings, rules);
            addViolations(rule.name, playerId, rule.needsEarlierInnings ? violatedInnings & plannedInnings : violatedInnings);
        }
    }
    if (rules.benchOrder) {
        const fullGameRows = rows.filter(({ innings }) => innings.isFullGame);
        findEarlyBench(fullGameRows.map(({ innings }) => innings.sitting)).forEach((violatedInnings, index) =>
            addViolations('benchOrder', fullGameRows[index].playerId, violatedInnings & plannedInnings)
        );
    }
    return violations.sort((first, second) => first.inning - second.inning);
}

function getOpenPositions(grid: InningGrid, inning: number): FieldingPosition[] {
    return getPositionsToCover(grid, inning).filter((position) => grid.rows.every(({ cells }) => cells[inning - 1] !== position));
}

/** Checks `grid` with the rule functions that the planner uses. A rule that unplanned cells can still meet is not reported. */
export function reviewPlan(grid: InningGrid, rules: RotationRules, roster: readonly Player[]): PlanReview {
    const innings = Array.from({ length: grid.inningCount }, (_, index) => index + 1);
    const unplannedInnings = innings.filter((inning) => grid.rows.some(({ cells }) => cells[inning - 1] === 'unplanned'));
    const firstUnplannedInning = unplannedInnings.length > 0 ? unplannedInnings[0] : null;
    const plannedInnings = getInningsThrough(firstUnplannedInning === null ? grid.inningCount : firstUnplannedInning - 1);
    const openPositions = innings
        .filter((inning) => inning > grid.completedInningCount && !unplannedInnings.includes(inning))
        .filter((inning) => grid.rows.some(({ cells }) => cells[inning - 1] === 'sitting'))
        .flatMap((inning) => getOpenPositions(grid, inning).map((position) => ({ position, inning })));
    return { violations: findViolations(grid, rules, roster, plannedInnings), openPositions, firstUnplannedInning };
}
