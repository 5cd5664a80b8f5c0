import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

import { getBench } from '../lineup';
import { addExtraHitters } from '../lineup/slots';
import type { FieldingPosition } from '../positions';
import type { Lineup, Player, RotationRules } from '../records';
import type { SearchProblem } from './annealer';
import { drawDefense } from './initialDefense';
import {
    buildInningGrid,
    getPositionsToCover,
    isFieldingCell,
    type InningCell,
    type InningGrid,
    type InningGridRow,
} from './inningGrid';
import { countInnings, getInningsThrough, type InningSet } from './inningSet';
import { summarizeInnings } from './playerInnings';
import { createPreferenceCost } from './preferences';
import { findEarlyBench, getBlockedPositions, getEnabledPlayerRules } from './rules';
import { searchTable } from './search';
import { storeCells } from './storeCells';

export interface PlanRequest {
    lineup: Lineup;
    rules: RotationRules;
    /** A batter who is not in `roster`, such as a guest, lists no positions and has none blocked. */
    roster: readonly Player[];
    /** Bench innings in the team's other games of the season, by player id. */
    seasonBenchCounts: ReadonlyMap<string, number>;
    seed: number;
}

/** Per inning in violation; any other rule has a penalty of 1. */
const PITCHING_RULE_PENALTY = 2;
/** The `sharedKey` of a player to whom the `benchOrder` rule does not apply. */
const EXEMPT_KEY = -1;

/** Before the game, every present player joins the order, so that an empty lineup is planned in one action too. */
function addMissingBatters(lineup: Lineup, roster: readonly Player[]): Lineup {
    const playerIds = lineup.game ? [] : getBench(lineup, roster).map(({ id }) => id);
    return addExtraHitters(lineup, playerIds);
}

function isCellMovable(lineup: Lineup, grid: InningGrid, row: InningGridRow, inning: number): boolean {
    const cell = row.cells[inning - 1];
    // The inning in progress keeps its fielders; only those who sit can move, to cover an open position.
    const isFieldingNow = lineup.game !== null && inning === grid.currentInning && isFieldingCell(cell);
    return inning > grid.completedInningCount && cell !== 'absent' && !row.lockedInnings.includes(inning) && !isFieldingNow;
}

function drawInitialRows(
    grid: InningGrid,
    isMovable: boolean[][],
    blockedPositions: FieldingPosition[][],
    random: RandomGenerator
): InningCell[][] {
    const rows = grid.rows.map(({ cells }) => [...cells]);
    for (let column = 0; column < grid.inningCount; column++) {
        const movableIndexes = rows.flatMap((_, index) => (isMovable[index][column] ? index : []));
        const fixedCells = rows.filter((_, index) => !isMovable[index][column]).map((cells) => cells[column]);
        const defense = drawDefense(
            movableIndexes.map((index) => blockedPositions[index]),
            getPositionsToCover(grid, column + 1).filter((position) => !fixedCells.includes(position)),
            random
        );
        movableIndexes.forEach((rowIndex, index) => {
            rows[rowIndex][column] = defense[index];
        });
    }
    return rows;
}

/** Returns the leading innings in which no swap changes anything. The search cannot repair a violation there, so it ignores them. */
function getSettledInnings(rows: InningCell[][], isMovable: boolean[][], inningCount: number): InningSet {
    let column = 0;
    while (
        column < inningCount &&
        new Set(rows.flatMap((cells, index) => (isMovable[index][column] ? cells[column] : []))).size <= 1
    ) {
        column++;
    }
    return getInningsThrough(column);
}

function getSeasonBenchRatios(grid: InningGrid, seasonBenchCounts: PlanRequest['seasonBenchCounts']): number[] {
    const counts = grid.rows.map(({ playerId }) => seasonBenchCounts.get(playerId) ?? 0);
    const minCount = Math.min(...counts);
    const range = Math.max(...counts) - minCount;
    return counts.map((count) => (range === 0 ? 0 : (count - minCount) / range));
}

function buildSearchProblem(
    { lineup, rules, roster, seasonBenchCounts }: PlanRequest,
    grid: InningGrid,
    random: RandomGenerator
): SearchProblem<InningCell> {
    const players = grid.rows.map(({ playerId }) => roster.find(({ id }) => id === playerId));
    const blockedPositions = players.map(getBlockedPositions);
    const isMovable = grid.rows.map((row) => row.cells.map((_, index) => isCellMovable(lineup, grid, row, index + 1)));
    const initialRows = drawInitialRows(grid, isMovable, blockedPositions, random);
    const unsettledInnings = ~getSettledInnings(initialRows, isMovable, grid.inningCount);
    const seasonBenchRatios = getSeasonBenchRatios(grid, seasonBenchCounts);
    const preferenceCosts = grid.rows.map(({ cells }, index) =>
        createPreferenceCost(
            {
                positions: players[index]?.positions ?? [],
                seasonBenchRatio: seasonBenchRatios[index],
                presentInningCount: cells.filter((cell) => cell !== 'absent').length,
            },
            [...grid.positions, ...grid.vacantPositions]
        )
    );
    const pitcherRules = getEnabledPlayerRules(rules);
    const fielderRules = pitcherRules.filter(({ isPitchingRule }) => !isPitchingRule);

    return {
        initialRows,
        isMovable,
        forbiddenValues: blockedPositions,
        scoreRow: (rowIndex, cells, needsCost) => {
            const innings = summarizeInnings(cells, grid.rows[rowIndex].batteryAppearances);
            const playerRules = innings.pitching === 0 ? fielderRules : pitcherRules;
            let penalty = 0;
            for (let index = 0; index < playerRules.length; index++) {
                const violations = playerRules[index].findViolations(innings, rules) & unsettledInnings;
                if (violations !== 0) {
                    penalty += countInnings(violations) * (playerRules[index].isPitchingRule ? PITCHING_RULE_PENALTY : 1);
                }
            }
            return {
                penalty,
                cost: needsCost ? preferenceCosts[rowIndex](cells, innings) : 0,
                sharedKey: rules.benchOrder && innings.isFullGame ? innings.sitting : EXEMPT_KEY,
            };
        },
        getSharedPenalty: (sharedKeys) =>
            findEarlyBench(sharedKeys.filter((key) => key !== EXEMPT_KEY)).reduce(
                (sum, violations) => sum + countInnings(violations & unsettledInnings),
                0
            ),
    };
}

/**
 * Returns the lineup with a plan for every cell that is not locked, absent or already played. The same request gives the same plan.
 * The generator yields its progress, from 0 to 1, after each short slice of work, so that the caller can keep the screen responsive.
 */
export function* planInnings(request: PlanRequest): Generator<number, Lineup> {
    const random = xoroshiro128plus(request.seed);
    // The first outputs for close seeds are alike until the state is mixed.
    random.jump();
    const lineup = addMissingBatters(request.lineup, request.roster);
    const grid = buildInningGrid(lineup);
    const { rows } = yield* searchTable(buildSearchProblem(request, grid, random), random);
    return storeCells(lineup, grid, rows);
}
