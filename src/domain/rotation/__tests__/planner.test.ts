import { buildLineup, buildRoster } from '../../../../test/builders';
import { applyEdits, buildEditContext } from '../../../../test/lineupEditing';
import { buildPlanRequest, fillInnings, getCells, getColumn, planInningsSync } from '../../../../test/rotationPlans';
import { getBatterIds, movePlayer, setAttendance, setFormat, setPositionVacant, startGame, startNextInning } from '../../lineup';
import { MAX_INNING, type Lineup } from '../../records';
import { buildInningGrid, isFieldingCell } from '../inningGrid';
import { setAvailability, setPlanCell } from '../planEdits';
import { planInnings, type PlanRequest } from '../planner';
import { reviewPlan } from '../violations';

const SEEDS = [1, 2, 3, 4, 5];
const request = buildPlanRequest();
const context = buildEditContext({ roster: request.roster });

function getViolations(lineup: Lineup, { rules, roster }: PlanRequest = request) {
    return reviewPlan(buildInningGrid(lineup), rules, roster).violations;
}

function findPlayerId(lineup: Lineup, inning: number, cell: string) {
    return getBatterIds(lineup)[getColumn(lineup, inning).findIndex((other) => other === cell)];
}

describe('before the game', () => {
    it.each([9, 10, 11, 12, 13, 14, 15, 18])('meets every rule with %i players', (playerCount) => {
        const sizedRequest = buildPlanRequest({ playerCount });

        const review = reviewPlan(buildInningGrid(planInningsSync(sizedRequest)), sizedRequest.rules, sizedRequest.roster);

        expect(review).toEqual({ violations: [], openPositions: [], firstUnplannedInning: null });
    });

    it('meets every rule when the pitchers have no inning to spare', () => {
        const blockedPositions = Object.fromEntries(
            buildRoster(13)
                .slice(3)
                .map(({ id }) => [id, ['P' as const]])
        );
        const tightRequest = buildPlanRequest({ playerCount: 13, blockedPositions, rules: { pitcherCatcherBan: true } });

        expect(SEEDS.flatMap((seed) => getViolations(planInningsSync({ ...tightRequest, seed }), tightRequest))).toEqual([]);
    });

    it('gives the same plan for the same seed', () => {
        expect(planInningsSync(request)).toEqual(planInningsSync(request));
    });

    it('gives another plan for another seed', () => {
        const plans = SEEDS.map((seed) => JSON.stringify(planInningsSync({ ...request, seed })));

        expect(new Set(plans).size).toBe(SEEDS.length);
    });

    it('keeps the batting order', () => {
        expect(getBatterIds(planInningsSync(request))).toEqual(getBatterIds(request.lineup));
    });

    it('adds the present players to an empty lineup', () => {
        const lineup = buildLineup({ battingFormat: 'everyone', absentPlayerIds: ['player-12'] });

        expect(getBatterIds(applyEdits(lineup, [fillInnings()], context))).toHaveLength(11);
    });

    it('covers four outfield positions', () => {
        const edits = [setFormat({ battingFormat: 'everyone', slotCount: 12, outfielderCount: 4 }), fillInnings()];

        expect(getColumn(applyEdits(request.lineup, edits, context), 4)).toEqual(
            expect.arrayContaining(['LF', 'LCF', 'RCF', 'RF'])
        );
    });
});

describe('preferences', () => {
    const plans = SEEDS.map((seed) => buildInningGrid(planInningsSync({ ...request, seed })).rows);
    const assignments = plans.flatMap((rows) =>
        rows.flatMap(({ cells }, index) =>
            cells.flatMap((cell, column) => {
                const isListed = request.roster[index].positions.some((position) => position === cell);
                return isFieldingCell(cell)
                    ? { cell, isListed, isHeld: cells[column - 1] === cell || cells[column + 1] === cell }
                    : [];
            })
        )
    );
    const batteryAssignments = assignments.filter(({ cell }) => cell === 'P' || cell === 'C');

    it('puts players at their own positions in most innings', () => {
        expect(assignments.filter(({ isListed }) => isListed).length / assignments.length).toBeGreaterThan(0.65);
    });

    it('takes pitchers and catchers from those who list the position', () => {
        expect(batteryAssignments.filter(({ isListed }) => !isListed)).toEqual([]);
    });

    it('keeps most pitchers and catchers for two innings or more', () => {
        expect(batteryAssignments.filter(({ isHeld }) => isHeld).length / batteryAssignments.length).toBeGreaterThan(0.85);
    });

    it.each(SEEDS)('gives the shorter bench time to those who sat most this season (seed %i)', (seed) => {
        const playerIds = ['player-7', 'player-8', 'player-9', 'player-12'];
        const seasonBenchCounts = new Map(playerIds.map((playerId) => [playerId, 9]));

        const { rows } = buildInningGrid(planInningsSync({ ...request, seasonBenchCounts, seed }));

        expect(rows.filter(({ playerId }) => playerIds.includes(playerId)).map(({ benchCount }) => benchCount)).toEqual([
            1, 1, 1, 1,
        ]);
    });

    it('spreads the bench evenly when no rule requires it', () => {
        const lenientRequest = buildPlanRequest({ rules: { benchOrder: false, consecutiveBench: false } });

        const benchCounts = buildInningGrid(planInningsSync(lenientRequest)).rows.map(({ benchCount }) => benchCount);

        expect(new Set(benchCounts)).toEqual(new Set([1, 2]));
    });
});

describe('when no plan meets every rule', () => {
    const impossibleRequest = buildPlanRequest({ blockedPositions: { 'player-3': ['LF', 'CF', 'RF'] } });

    it('violates only the rule that cannot be met', () => {
        expect(getViolations(planInningsSync(impossibleRequest), impossibleRequest)).toEqual([
            { rule: 'outfieldMinimum', playerId: 'player-3', inning: 6 },
        ]);
    });

    it('stops early when no move removes the violation', () => {
        expect([...planInnings(impossibleRequest)].length).toBeLessThan(100);
    });

    // 16 players share 15 outfield cells, so a move can only pass the violation to another player.
    const oversizedRequest = buildPlanRequest({ playerCount: 16, inningCount: 5 });

    it('leaves one violation when there is one outfield cell too few', () => {
        expect(getViolations(planInningsSync(oversizedRequest), oversizedRequest)).toMatchObject([{ rule: 'outfieldMinimum' }]);
    });

    it('ends after a bounded number of slices, with rising progress', () => {
        const progressValues = [...planInnings(oversizedRequest)];

        expect(progressValues.length).toBeLessThan(600);
        expect(progressValues).toEqual([...progressValues].sort((first, second) => first - second));
        expect(progressValues.at(-1)).toBe(1);
    });

    it('leaves a position open rather than use a blocked player', () => {
        const blockedPositions = Object.fromEntries(request.roster.map(({ id }) => [id, ['C' as const]]));

        const column = getColumn(planInningsSync(buildPlanRequest({ blockedPositions })), 2);

        expect(column.filter(isFieldingCell).sort()).toEqual(['1B', '2B', '3B', 'CF', 'LF', 'P', 'RF', 'SS']);
    });
});

describe('a short-handed team', () => {
    const nineRequest = buildPlanRequest({ playerCount: 9 });
    const nineContext = buildEditContext({ roster: nineRequest.roster });

    it('leaves right field open with eight players', () => {
        const column = getColumn(planInningsSync(buildPlanRequest({ playerCount: 8 })), 3);

        expect(column.sort()).toEqual(['1B', '2B', '3B', 'C', 'CF', 'LF', 'P', 'SS']);
    });

    it('leaves the vacant position open instead', () => {
        const edits = [
            setAttendance({ playerId: 'player-8', isPresent: false }),
            setPositionVacant({ position: 'CF', isVacant: true }),
            fillInnings(),
        ];

        expect(getColumn(applyEdits(nineRequest.lineup, edits, nineContext), 3).sort()).toEqual([
            '1B',
            '2B',
            '3B',
            'C',
            'LF',
            'P',
            'RF',
            'SS',
        ]);
    });

    it('covers the vacant position once the ninth player has arrived', () => {
        const edits = [
            setAvailability('player-8', { firstInning: 3, lastInning: MAX_INNING }),
            setPositionVacant({ position: 'CF', isVacant: true }),
            fillInnings(),
        ];

        const lineup = applyEdits(nineRequest.lineup, edits, nineContext);

        expect([1, 2, 3, 4].map((inning) => getColumn(lineup, inning).includes('CF'))).toEqual([false, false, true, true]);
    });
});

describe('during the game', () => {
    const thirdInning = applyEdits(request.lineup, [fillInnings(), startGame(), startNextInning(), startNextInning()], context);

    it('keeps the completed innings and the inning in progress', () => {
        const lineup = applyEdits(thirdInning, [fillInnings(2)], context);

        expect([1, 2, 3].map((inning) => getColumn(lineup, inning))).toEqual(
            [1, 2, 3].map((inning) => getColumn(thirdInning, inning))
        );
    });

    it('covers the spot of an injured fielder with a player who sits, and moves nobody else', () => {
        const injured = applyEdits(
            thirdInning,
            [setAttendance({ playerId: findPlayerId(thirdInning, 3, 'SS'), isPresent: false })],
            context
        );

        const column = getColumn(applyEdits(injured, [fillInnings(2)], context), 3);

        const moves = getColumn(injured, 3).flatMap((cell, index) => (cell === column[index] ? [] : [[cell, column[index]]]));
        expect(moves).toEqual([['sitting', 'SS']]);
    });

    it.each(SEEDS)('does not bring back a pitcher who was relieved during an inning (seed %i)', (seed) => {
        const edits = [
            setPlanCell({ playerId: 'player-1', inning: 1, cell: 'P' }),
            startGame(),
            movePlayer({ playerId: 'player-6', from: 'SS', to: 'P' }),
            fillInnings(seed),
        ];

        expect(getCells(applyEdits(request.lineup, edits, context), 'player-1')).not.toContain('P');
    });
});
