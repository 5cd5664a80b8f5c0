import { applyEdits, buildEditContext } from '../../../../test/lineupEditing';
import { buildPlanRequest, fillInnings } from '../../../../test/rotationPlans';
import { endGame, movePlayer, startGame, startNextInning } from '../../lineup';
import { EMPTY_TOTALS, getSeasonBenchCounts, getSeasonTotals } from '../seasonTotals';

const { lineup, roster } = buildPlanRequest();
const context = buildEditContext({ roster });
const twoInningGame = applyEdits(lineup, [startGame(), startNextInning(), endGame()], context);

it('sums each category over the games', () => {
    const { gameCount, inningCount, totalsByPlayerId } = getSeasonTotals([twoInningGame, twoInningGame]);

    expect([gameCount, inningCount]).toEqual([2, 4]);
    expect([1, 2, 3, 7, 10].map((number) => totalsByPlayerId.get(`player-${number}`))).toEqual(
        ['pitcher', 'catcher', 'infield', 'outfield', 'bench'].map((category) => ({ ...EMPTY_TOTALS, [category]: 4 }))
    );
});

it('counts neither planned innings nor the inning in progress', () => {
    const startedGame = applyEdits(lineup, [fillInnings(), startGame()], context);

    expect(getSeasonTotals([startedGame])).toEqual({ gameCount: 0, inningCount: 0, totalsByPlayerId: new Map() });
});

it('counts part of an inning as pitcher as one inning pitched', () => {
    const game = applyEdits(lineup, [startGame(), movePlayer({ playerId: 'player-6', from: 'SS', to: 'P' }), endGame()], context);

    expect(getSeasonTotals([game]).totalsByPlayerId.get('player-1')).toEqual({ ...EMPTY_TOTALS, pitcher: 1 });
});

it("takes the bench counts from the same team's other games", () => {
    const lineups = [twoInningGame, { ...twoInningGame, id: 'earlier' }, { ...twoInningGame, id: 'other', teamId: 'team-2' }];

    expect(getSeasonBenchCounts(lineups, twoInningGame).get('player-10')).toBe(2);
});
