import fc from 'fast-check';

import {
    autoFillLineup,
    getBatterIds,
    getLineupIssues,
    getPlayerIdAtSpot,
    hasIssues,
    movePlayer,
    setAttendance,
    setDhMode,
    setFormat,
} from '..';
import { buildFullLineup, buildLineup, buildPlayer, buildRoster } from '../../../../test/builders';
import { applyEdits, buildEditContext, formatSlots, runEdit } from '../../../../test/lineupEditing';
import { STANDARD_POSITIONS, type RosterPosition } from '../../positions';
import type { Player } from '../../records';

/** A listed position outweighs any number of primary ones among the spots under test. */
function scorePosition(player: Player | undefined, position: RosterPosition) {
    return (player?.positions.includes(position) ? 10 : 0) + (player?.positions[0] === position ? 1 : 0);
}

function findBestScore([spot, ...otherSpots]: readonly RosterPosition[], players: Player[]): number {
    if (!spot) {
        return 0;
    }
    const scoreWith = (player?: Player) =>
        scorePosition(player, spot) +
        findBestScore(
            otherSpots,
            players.filter((other) => other !== player)
        );
    return Math.max(scoreWith(), ...players.map(scoreWith));
}

describe('autoFillLineup', () => {
    it('equals brute force in listed positions first and primary positions second', () => {
        const spots = STANDARD_POSITIONS.slice(0, 5);
        const positionLists = fc.array(fc.shuffledSubarray(spots, { maxLength: 3 }), { minLength: 1, maxLength: 7 });
        const property = fc.property(positionLists, (lists) => {
            const roster = lists.map((positions, index) => buildPlayer({ id: `player-${index}`, positions }));

            const { lineup } = runEdit(buildLineup(), autoFillLineup(), buildEditContext({ roster }));

            const findPlayer = (spot: RosterPosition) => roster.find(({ id }) => id === getPlayerIdAtSpot(lineup, spot));
            const score = spots.reduce((sum, spot) => sum + scorePosition(findPlayer(spot), spot), 0);
            expect(score).toBe(findBestScore(spots, roster));
        });

        fc.assert(property, { seed: 20270401, numRuns: 200 });
    });

    it('never moves a placed player', () => {
        const lineup = applyEdits(buildLineup(), [movePlayer({ playerId: 'player-1', to: 'RF' }), autoFillLineup()]);

        expect(lineup.slots[0]).toEqual({ order: 1, playerId: 'player-1', position: 'RF' });
        expect(getPlayerIdAtSpot(lineup, 'P')).toBe('player-10');
    });

    it('fills the spots of players who list no position', () => {
        const context = buildEditContext({ roster: buildRoster(10, { positions: [] }) });

        const lineup = applyEdits(buildLineup(), [setDhMode(true), autoFillLineup()], context);

        expect(hasIssues(getLineupIssues(lineup))).toBe(false);
    });

    it('avoids a blocked position', () => {
        const roster = [buildPlayer({ blockedPositions: ['P', 'C'] })];

        expect(runEdit(buildLineup(), autoFillLineup(), buildEditContext({ roster })).lineup.slots[0].position).toBe('1B');
    });

    it('skips absent players', () => {
        const lineup = applyEdits(buildLineup(), [setAttendance({ playerId: 'player-6', isPresent: false }), autoFillLineup()]);

        expect(getBatterIds(lineup)).not.toContain('player-6');
    });

    it('fills the extra-hitter slots with the players who are left', () => {
        const format = setFormat({ battingFormat: 'standard', slotCount: 11, outfielderCount: 3 });

        expect(formatSlots(applyEdits(buildFullLineup(), [format, autoFillLineup()]))).toMatch(/9:RF 10:EH 11:EH$/);
    });

    it('fields a sitting batter with "Everyone bats"', () => {
        const everyoneLineup = buildFullLineup(buildRoster(13), { battingFormat: 'everyone' });

        const lineup = applyEdits(everyoneLineup, [setAttendance({ playerId: 'player-2', isPresent: false }), autoFillLineup()]);

        expect(getPlayerIdAtSpot(lineup, 'C')).toBe('player-11');
    });

    it('removes the empty slot of an "Everyone bats" player who was deleted', () => {
        const everyoneLineup = buildFullLineup(buildRoster(13), { battingFormat: 'everyone' });
        const withEmptySlot = applyEdits(everyoneLineup, [movePlayer({ playerId: 'player-13', to: 'bench' })]);

        const { lineup } = runEdit(withEmptySlot, autoFillLineup(), buildEditContext({ roster: buildRoster(12) }));

        expect(hasIssues(getLineupIssues(lineup))).toBe(false);
    });

    it('is refused with nobody on the bench', () => {
        expect(autoFillLineup()(buildLineup(), buildEditContext({ roster: [] }))).toMatchObject({ reason: { key: 'benchEmpty' } });
    });
});
