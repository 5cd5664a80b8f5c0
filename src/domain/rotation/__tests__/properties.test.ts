import fc from 'fast-check';

import { createLineupEditArbitrary } from '../../../../test/arbitraries/lineupEdits';
import { buildEditContext } from '../../../../test/lineupEditing';
import { buildPlanRequest, fillInnings, planInningsSync } from '../../../../test/rotationPlans';
import { findInvariantViolations, startGame, startNextInning, type LineupEdit } from '../../lineup';
import { FIELDING_POSITIONS, STANDARD_POSITIONS } from '../../positions';
import { lineupSchema, type Lineup } from '../../records';
import { buildInningGrid, isFieldingCell } from '../inningGrid';
import { createInningSet } from '../inningSet';
import { setAvailability, setCellLock, setInningCount, setPlanCell } from '../planEdits';
import type { PlanRequest } from '../planner';
import { findEarlyBench, getBlockedPositions } from '../rules';

const SEED = 20270410;

const inningArbitrary = fc.integer({ min: 1, max: 9 });
const playerIdArbitrary = fc.integer({ min: 1, max: 14 }).map((number) => `player-${number}`);
const addressArbitraries = { playerId: playerIdArbitrary, inning: inningArbitrary };
const planEditArbitrary: fc.Arbitrary<LineupEdit> = fc.oneof(
    {
        weight: 3,
        arbitrary: fc
            .record({ ...addressArbitraries, cell: fc.constantFrom(...FIELDING_POSITIONS, 'sitting' as const) })
            .map(setPlanCell),
    },
    { weight: 1, arbitrary: fc.record({ ...addressArbitraries, isLocked: fc.boolean() }).map(setCellLock) },
    { weight: 1, arbitrary: inningArbitrary.map(setInningCount) },
    {
        weight: 1,
        arbitrary: fc
            .tuple(playerIdArbitrary, inningArbitrary, inningArbitrary)
            .map(([playerId, firstInning, lastInning]) => setAvailability(playerId, { firstInning, lastInning })),
    },
    { weight: 2, arbitrary: fc.constantFrom(startGame(), startNextInning()) }
);

function applyIfAccepted({ lineup, roster }: PlanRequest, edits: LineupEdit[]): Lineup {
    return edits.reduce((current, edit) => {
        const result = edit(current, buildEditContext({ roster }));
        return result.status === 'applied' ? result.lineup : current;
    }, lineup);
}

const requestArbitrary = fc
    .record({
        playerCount: fc.integer({ min: 9, max: 20 }),
        blockedPositions: fc.dictionary(playerIdArbitrary, fc.subarray([...STANDARD_POSITIONS], { maxLength: 4 })),
        edits: fc.array(planEditArbitrary, { maxLength: 14, size: 'max' }),
        seed: fc.nat(),
    })
    .map(({ edits, seed, ...options }) => {
        const request = buildPlanRequest(options);
        return { ...request, lineup: applyIfAccepted(request, edits), seed };
    });

describe('a fill of any lineup', () => {
    const cases = fc
        .sample(requestArbitrary, { seed: SEED, numRuns: 30 })
        .map((request) => ({ request, before: buildInningGrid(request.lineup), after: buildInningGrid(planInningsSync(request)) }));
    const cells = cases.flatMap(({ request, before, after }) =>
        before.rows.flatMap((row, rowIndex) =>
            row.cells.map((previousCell, column) => ({
                previousCell,
                cell: after.rows[rowIndex].cells[column],
                isLocked: row.lockedInnings.includes(column + 1),
                isCompleted: column < before.completedInningCount,
                blockedPositions: getBlockedPositions(request.roster[rowIndex]),
            }))
        )
    );

    it.each<[string, (cell: (typeof cells)[number]) => boolean]>([
        ['locked', ({ isLocked }) => isLocked],
        ['completed', ({ isCompleted }) => isCompleted],
        ['absent', ({ previousCell }) => previousCell === 'absent'],
    ])('keeps each %s cell', (_description, isFixed) => {
        const fixedCells = cells.filter(isFixed);

        expect(fixedCells.length).toBeGreaterThan(0);
        expect(fixedCells.filter(({ cell, previousCell }) => cell !== previousCell)).toEqual([]);
    });

    it('moves nobody to a blocked position', () => {
        const movedCells = cells.filter(({ cell, previousCell }) => cell !== previousCell);

        expect(movedCells.filter(({ cell, blockedPositions }) => isFieldingCell(cell) && blockedPositions.includes(cell))).toEqual(
            []
        );
    });

    it('leaves no cell unplanned', () => {
        expect(cells.filter(({ cell }) => cell === 'unplanned')).toEqual([]);
    });
});

it('keeps the lineup valid through plan edits mixed with every other edit', () => {
    const request = buildPlanRequest();
    const editArbitrary = fc.oneof(
        { weight: 12, arbitrary: planEditArbitrary },
        { weight: 8, arbitrary: createLineupEditArbitrary([...request.roster]) },
        { weight: 1, arbitrary: fc.nat().map(fillInnings) }
    );

    fc.assert(
        fc.property(fc.array(editArbitrary, { maxLength: 20, size: 'max' }), (edits) => {
            const lineup = applyIfAccepted(request, edits);

            expect(findInvariantViolations(lineupSchema.parse(lineup))).toEqual([]);
        }),
        { seed: SEED, numRuns: 100 }
    );
});

it('finds an early bench exactly when two bench counts differ by more than one after some inning', () => {
    const inningsArbitrary = fc.uniqueArray(fc.integer({ min: 1, max: 6 }), { maxLength: 3 });

    fc.assert(
        fc.property(fc.array(inningsArbitrary, { minLength: 1, maxLength: 4 }), (inningsByPlayer) => {
            const hasGap = [1, 2, 3, 4, 5, 6].some((lastInning) => {
                const counts = inningsByPlayer.map((innings) => innings.filter((inning) => inning <= lastInning).length);
                return Math.max(...counts) - Math.min(...counts) > 1;
            });

            const violations = findEarlyBench(
                inningsByPlayer.map((innings) => innings.reduce((set, inning) => set | createInningSet(inning), 0))
            );

            expect(violations.some((set) => set !== 0)).toBe(hasGap);
        }),
        { seed: SEED, numRuns: 500 }
    );
});
