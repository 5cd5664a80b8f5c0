import { buildFullLineup } from '../../../../test/builders';
import { applyEdits, buildEditContext, runEdit } from '../../../../test/lineupEditing';
import { buildPlanRequest, fillInnings, getCells, getColumn } from '../../../../test/rotationPlans';
import { endGame, getPlayerIdAtSpot, startGame, startNextInning } from '../../lineup';
import { MAX_INNING } from '../../records';
import { buildInningGrid, getInningLineup } from '../inningGrid';
import { setAvailability, setCellLock, setInningCount, setPlanCell } from '../planEdits';

const { lineup: unplannedLineup, roster } = buildPlanRequest({ blockedPositions: { 'player-10': ['SS'] } });
const context = buildEditContext({ roster });
const plannedLineup = applyEdits(unplannedLineup, [fillInnings()], context);
const secondInning = applyEdits(plannedLineup, [startGame(), startNextInning()], context);

describe('setPlanCell', () => {
    it('swaps with the holder of the position, on the field for the current inning', () => {
        const { lineup } = runEdit(unplannedLineup, setPlanCell({ playerId: 'player-1', inning: 1, cell: 'SS' }), context);

        expect([getPlayerIdAtSpot(lineup, 'SS'), getPlayerIdAtSpot(lineup, 'P')]).toEqual(['player-1', 'player-6']);
    });

    it('keeps the field unchanged for a later inning', () => {
        const { lineup } = runEdit(unplannedLineup, setPlanCell({ playerId: 'player-1', inning: 3, cell: 'SS' }), context);

        expect(getCells(lineup, 'player-1')).toEqual(['P', 'unplanned', 'SS', 'unplanned', 'unplanned', 'unplanned']);
    });

    it('locks the cell, so that a fill keeps it', () => {
        const edits = [setPlanCell({ playerId: 'player-9', inning: 4, cell: 'C' }), fillInnings()];

        expect(getCells(applyEdits(unplannedLineup, edits, context), 'player-9')[3]).toBe('C');
    });

    it('replaces a fielder who sits with a player who is not blocked from the position', () => {
        const { lineup } = runEdit(unplannedLineup, setPlanCell({ playerId: 'player-6', inning: 1, cell: 'sitting' }), context);

        expect(getPlayerIdAtSpot(lineup, 'SS')).toBe('player-11');
    });

    it('refuses to move a locked holder', () => {
        const lineup = applyEdits(unplannedLineup, [setCellLock({ playerId: 'player-1', inning: 1, isLocked: true })], context);

        expect(setPlanCell({ playerId: 'player-2', inning: 1, cell: 'P' })(lineup, context)).toEqual({
            status: 'refused',
            reason: { key: 'planCellLockedRefusal', params: { player: '#18 Kim', inning: 1 } },
        });
    });

    it('refuses a completed inning', () => {
        expect(setPlanCell({ playerId: 'player-2', inning: 1, cell: 'P' })(secondInning, context)).toMatchObject({
            reason: { key: 'inningCompleted' },
        });
    });

    it('does nothing on a standard lineup', () => {
        expect(setPlanCell({ playerId: 'player-2', inning: 2, cell: 'P' })(buildFullLineup(), context).status).toBe('unchanged');
    });
});

describe('setCellLock', () => {
    it('unlocks only the addressed cell', () => {
        const edits = [
            setCellLock({ playerId: 'player-1', inning: 2, isLocked: true }),
            setCellLock({ playerId: 'player-1', inning: 3, isLocked: true }),
            setCellLock({ playerId: 'player-1', inning: 2, isLocked: false }),
        ];

        expect(buildInningGrid(applyEdits(plannedLineup, edits, context)).rows[0].lockedInnings).toEqual([3]);
    });

    it('does not lock an unplanned cell', () => {
        expect(setCellLock({ playerId: 'player-1', inning: 2, isLocked: true })(unplannedLineup, context).status).toBe('unchanged');
    });
});

describe('setInningCount', () => {
    it('drops the cells of the removed innings', () => {
        const lineup = applyEdits(plannedLineup, [setInningCount(4), setInningCount(5)], context);

        expect(getCells(lineup, 'player-1')).toEqual([...getCells(plannedLineup, 'player-1').slice(0, 4), 'unplanned']);
    });

    it.each([1, 10])('ignores a count of %i in the second inning', (inningCount) => {
        expect(setInningCount(inningCount)(secondInning, context).status).toBe('unchanged');
    });
});

describe('setAvailability', () => {
    const arriveLate = setAvailability('player-1', { firstInning: 3, lastInning: MAX_INNING });

    it('takes a late player off the field', () => {
        expect(getPlayerIdAtSpot(applyEdits(unplannedLineup, [arriveLate], context), 'P')).toBeNull();
    });

    it('releases the locks of the missed innings', () => {
        const edits = [setPlanCell({ playerId: 'player-1', inning: 2, cell: 'P' }), arriveLate];

        expect(applyEdits(unplannedLineup, edits, context).inningPlan?.locks).toEqual([]);
    });

    it('keeps the completed innings of a player who leaves', () => {
        const lineup = applyEdits(secondInning, [setAvailability('player-1', { firstInning: 1, lastInning: 2 })], context);

        expect(getCells(lineup, 'player-1')).toEqual([
            ...getCells(plannedLineup, 'player-1').slice(0, 2),
            ...Array(4).fill('absent'),
        ]);
    });
});

describe('buildInningGrid', () => {
    it('shows the same cells after the game advances', () => {
        expect(buildInningGrid(secondInning).rows).toEqual(buildInningGrid(plannedLineup).rows);
    });

    it('shows only the innings played once the game is finished', () => {
        expect(buildInningGrid(applyEdits(secondInning, [endGame()], context))).toMatchObject({
            inningCount: 2,
            completedInningCount: 2,
        });
    });

    it('grows for an extra inning', () => {
        expect(buildInningGrid(applyEdits(secondInning, [setInningCount(2), startNextInning()], context)).inningCount).toBe(3);
    });

    it('shows six innings for a lineup that has no plan', () => {
        expect(getCells({ ...unplannedLineup, inningPlan: null }, 'player-2')).toEqual(['C', ...Array(5).fill('unplanned')]);
    });
});

it('puts a planned inning on the field for display', () => {
    const pitcherId = roster[getColumn(plannedLineup, 5).indexOf('P')].id;

    expect(getPlayerIdAtSpot(getInningLineup(plannedLineup, 5), 'P')).toBe(pitcherId);
});
