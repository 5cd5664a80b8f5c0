import { applyEdits, buildEditContext } from '../../../../test/lineupEditing';
import { buildPlanRequest, fillInnings } from '../../../../test/rotationPlans';
import { endGame, movePlayer, startGame, startNextInning } from '../../lineup';
import { EMPTY_TOTALS, getSeasonBenchCounts, getSeasonTotals, getSeasonYear, listSeasonYears } from '../seasonTotals';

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

it('leaves the games of another year out of the bench counts', () => {
    const lineups = [{ ...twoInningGame, id: 'previous-year', gameDate: '2026-09-20' }];

    expect(getSeasonBenchCounts(lineups, twoInningGame).size).toBe(0);
});

it('takes the season of a lineup with no date from its creation', () => {
    expect(getSeasonYear({ ...lineup, gameDate: null, createdAt: '2025-06-01T12:00:00.000Z' })).toBe(2025);
});

it('lists each year with a completed inning once, latest first', () => {
    const playedLineups = ['2025-05-01', '2027-04-10', '2025-06-01'].map((gameDate) => ({ ...twoInningGame, gameDate }));

    expect(listSeasonYears([...playedLineups, { ...lineup, gameDate: '2026-04-10' }])).toEqual([2027, 2025]);
});
