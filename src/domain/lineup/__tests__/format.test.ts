import {
    getLineupIssues,
    hasIssues,
    movePlayer,
    reorderBatter,
    setDhMode,
    setFormat,
    setPositionVacant,
    type LineupFormat,
} from '..';
import { buildFullLineup, buildRoster } from '../../../../test/builders';
import { applyEdits, buildEditContext, formatSlots, runEdit } from '../../../../test/lineupEditing';

const changeFormat = (values: Partial<LineupFormat>) =>
    setFormat({ battingFormat: 'standard', slotCount: 9, outfielderCount: 3, ...values });

describe('setFormat', () => {
    it('adds the bench to the order for "Everyone bats"', () => {
        const { lineup } = runEdit(buildFullLineup(), changeFormat({ battingFormat: 'everyone' }));

        expect(formatSlots(lineup)).toBe('1:P 2:C 3:1B 4:2B 5:3B 6:SS 7:LF 8:CF 9:RF 10:EH 11:EH 12:EH 13:EH');
    });

    it('keeps both the pitcher and the DH batting in "Everyone bats"', () => {
        const dhLineup = applyEdits(buildFullLineup(), [setDhMode(true), movePlayer({ playerId: 'player-13', to: 'DH' })]);

        const { lineup, warnings } = runEdit(dhLineup, changeFormat({ battingFormat: 'everyone' }));

        expect([lineup.dhMode, lineup.slots.length, warnings]).toEqual([false, 13, []]);
    });

    it('stops an "Everyone bats" order at 20 batters', () => {
        const context = buildEditContext({ roster: buildRoster(25) });

        expect(runEdit(buildFullLineup(), changeFormat({ battingFormat: 'everyone' }), context).lineup.slots).toHaveLength(20);
    });

    it('benches the last extra hitters of a shorter order, after a warning', () => {
        const longLineup = applyEdits(buildFullLineup(buildRoster(12)), [reorderBatter({ fromOrder: 1, toOrder: 12 })]);

        const { lineup, warnings } = runEdit(longLineup, changeFormat({ slotCount: 10 }));

        expect(formatSlots(lineup)).toBe('2:C 3:1B 4:2B 5:3B 6:SS 7:LF 8:CF 9:RF 10:EH 1:P');
        expect(warnings).toEqual([{ key: 'battersBenched', params: { players: '#15 Lund, #9 Sato' } }]);
    });

    it('makes CF the LCF and adds a slot for the fourth outfielder', () => {
        const { lineup } = runEdit(buildFullLineup(), changeFormat({ outfielderCount: 4 }));

        expect(formatSlots(lineup)).toBe('1:P 2:C 3:1B 4:2B 5:3B 6:SS 7:LF 8:LCF 9:RF -:-');
    });

    it('makes LCF the CF and frees RCF for three outfielders', () => {
        const lineup = applyEdits(buildFullLineup(), [
            changeFormat({ outfielderCount: 4 }),
            movePlayer({ playerId: 'player-13', to: 'RCF' }),
            changeFormat({ slotCount: 10 }),
        ]);

        expect(formatSlots(lineup)).toBe('1:P 2:C 3:1B 4:2B 5:3B 6:SS 7:LF 8:CF 9:RF 13:EH');
    });

    describe('with an inning plan', () => {
        const futureInnings = [{ inning: 2, assignments: { 'player-1': 'CF' as const } }];
        const inningPlan = { inningCount: 6, futureInnings, locks: [], availability: {} };
        const plannedLineup = buildFullLineup(buildRoster(13), { battingFormat: 'everyone', inningPlan });

        it('converts the planned outfield', () => {
            const { lineup } = runEdit(plannedLineup, changeFormat({ battingFormat: 'everyone', outfielderCount: 4 }));

            expect(lineup.inningPlan?.futureInnings[0].assignments).toEqual({ 'player-1': 'LCF' });
        });

        it('discards the plan for the standard format, after a warning', () => {
            const { lineup, warnings } = runEdit(plannedLineup, changeFormat({ slotCount: 13 }));

            expect(lineup.inningPlan).toBeNull();
            expect(warnings).toMatchObject([{ key: 'inningPlanDiscarded' }]);
        });
    });
});

describe('a team of eight', () => {
    const shortLineup = applyEdits(buildFullLineup(), [movePlayer({ playerId: 'player-9', to: 'bench' })]);
    const markVacant = setPositionVacant({ position: 'RF', isVacant: true });

    it('has an open position and an empty slot', () => {
        expect(getLineupIssues(shortLineup)).toEqual({ openPositions: ['RF'], emptyOrders: [9], duplicatePlayerIds: [] });
    });

    it('has no issues once the open spot is marked as intended', () => {
        expect(hasIssues(getLineupIssues(runEdit(shortLineup, markVacant).lineup))).toBe(false);
    });

    it('loses the mark when a player takes the spot', () => {
        expect(applyEdits(shortLineup, [markVacant, movePlayer({ playerId: 'player-9', to: 'RF' })]).vacantPositions).toEqual([]);
    });
});
