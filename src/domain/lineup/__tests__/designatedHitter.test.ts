import { getOutPlayerIds, makeChanges, movePlayer, setDhMode, setPitcherAsDh, startGame, substitutePlayer } from '..';
import { buildFullLineup, buildRoster } from '../../../../test/builders';
import { applyEdits, buildEditContext, formatSlots, runEdit } from '../../../../test/lineupEditing';
import { PITCHER_ORDER } from '../../records';

const context = buildEditContext();
const dhLineup = applyEdits(buildFullLineup(), [setDhMode(true), movePlayer({ playerId: 'player-13', to: 'DH' })]);
const twoWayLineup = applyEdits(buildFullLineup(), [setDhMode(true), setPitcherAsDh()]);
const dhGame = applyEdits(dhLineup, [startGame()]);
const twoWayGame = applyEdits(twoWayLineup, [startGame()]);

describe('the DH toggle', () => {
    it("turns the pitcher's slot into the empty DH slot", () => {
        const { lineup } = runEdit(buildFullLineup(), setDhMode(true));

        expect(lineup.pitcherPlayerId).toBe('player-1');
        expect(lineup.slots[0]).toEqual({ order: 1, playerId: null, position: 'DH' });
    });

    it("gives the DH's slot to the pitcher, after a warning", () => {
        const { lineup, warnings } = runEdit(dhLineup, setDhMode(false));

        expect(lineup.slots).toEqual(buildFullLineup().slots);
        expect(warnings).toEqual([{ key: 'dhPlayerBenched', params: { player: '#21 Diaz', order: 1 } }]);
    });

    it('warns that the DH is benched when there is no pitcher', () => {
        const lineup = applyEdits(dhLineup, [movePlayer({ playerId: 'player-1', to: 'bench' })]);

        expect(runEdit(lineup, setDhMode(false)).warnings).toMatchObject([{ key: 'dhPlayerBenched' }]);
    });

    it('has no warning with neither a pitcher nor a DH', () => {
        const lineup = applyEdits(buildFullLineup(), [movePlayer({ playerId: 'player-1', to: 'bench' }), setDhMode(true)]);

        expect(runEdit(lineup, setDhMode(false)).warnings).toEqual([]);
    });

    it('is refused with "Everyone bats"', () => {
        const lineup = buildFullLineup(buildRoster(13), { battingFormat: 'everyone' });

        expect(setDhMode(true)(lineup, context)).toMatchObject({ reason: { key: 'dhUnavailable' } });
    });

    it('warns when turned on during the game', () => {
        const lineup = applyEdits(buildFullLineup(), [startGame()]);

        expect(runEdit(lineup, setDhMode(true)).warnings).toMatchObject([{ key: 'dhDuringGame' }]);
    });
});

describe('dragging with a DH before the game', () => {
    it('swaps the pitcher and the DH', () => {
        const { lineup } = runEdit(dhLineup, movePlayer({ playerId: 'player-1', to: 'DH' }));

        expect([lineup.pitcherPlayerId, lineup.slots[0].playerId]).toEqual(['player-13', 'player-1']);
    });

    it("gives the pitcher a fielder's slot when they swap", () => {
        const { lineup } = runEdit(dhLineup, movePlayer({ playerId: 'player-6', to: 'P' }));

        expect(lineup.pitcherPlayerId).toBe('player-6');
        expect(lineup.slots[5]).toEqual({ order: 6, playerId: 'player-1', position: 'SS' });
    });
});

describe('a two-way player', () => {
    it('leaves only the spot that the drag started on', () => {
        const { lineup } = runEdit(twoWayLineup, movePlayer({ playerId: 'player-1', from: 'P', to: 'bench' }));

        expect([lineup.pitcherPlayerId, lineup.slots[0].playerId]).toEqual([null, 'player-1']);
    });

    it('cannot take a second role other than DH', () => {
        const result = movePlayer({ playerId: 'player-1', from: 'DH', to: 'SS' })(twoWayLineup, context);

        expect(result).toMatchObject({ reason: { key: 'duplicatePlayer' } });
    });

    it('stays as the batting pitcher when the DH is turned off', () => {
        expect(runEdit(twoWayLineup, setDhMode(false)).lineup.slots).toEqual(buildFullLineup().slots);
    });

    it('stays DH when relieved', () => {
        const { lineup } = runEdit(twoWayGame, substitutePlayer({ order: PITCHER_ORDER, playerId: 'player-10' }));

        expect([lineup.pitcherPlayerId, lineup.slots[0].playerId]).toEqual(['player-10', 'player-1']);
        expect(getOutPlayerIds(lineup).size).toBe(0);
    });

    it('ends the DH and keeps the slot on taking a fielding position', () => {
        const { lineup } = runEdit(twoWayGame, movePlayer({ playerId: 'player-1', from: 'DH', to: 'SS' }));

        expect(formatSlots(lineup)).toBe('1:SS 2:C 3:1B 4:2B 5:3B 6:P 7:LF 8:CF 9:RF');
    });
});

describe('losing the DH', () => {
    it("gives the pitcher the departing fielder's slot when the DH takes the field", () => {
        const { lineup } = runEdit(dhGame, movePlayer({ playerId: 'player-13', to: 'LF' }));

        expect(formatSlots(lineup)).toBe('13:LF 2:C 3:1B 4:2B 5:3B 6:SS 1:P 8:CF 9:RF');
        expect(lineup.substitutions).toMatchObject([{ order: 7, outPlayerId: 'player-7', inPlayerId: 'player-1', position: 'P' }]);
    });

    it("gives the former pitcher the DH's slot when the pitcher and a fielder trade places", () => {
        const { lineup } = runEdit(dhGame, movePlayer({ playerId: 'player-6', to: 'P' }));

        expect(formatSlots(lineup)).toBe('1:SS 2:C 3:1B 4:2B 5:3B 6:P 7:LF 8:CF 9:RF');
    });

    it('takes the pitcher out when the DH pitches', () => {
        const { lineup } = runEdit(dhGame, movePlayer({ playerId: 'player-13', to: 'P' }));

        expect(lineup.slots[0]).toEqual({ order: 1, playerId: 'player-13', position: 'P' });
        expect([...getOutPlayerIds(lineup)]).toEqual(['player-1']);
    });

    it("gives the pitcher the DH's slot when the pitcher bats for the DH", () => {
        const { lineup } = runEdit(dhGame, substitutePlayer({ order: 1, playerId: 'player-1', kind: 'pinchHitter' }));

        expect(lineup.dhMode).toBe(false);
        expect(lineup.slots).toEqual(buildFullLineup().slots);
    });

    it('keeps the pitcher in the game when the pitcher is dropped on the DH', () => {
        expect(runEdit(dhGame, movePlayer({ playerId: 'player-1', to: 'DH' })).lineup.slots).toEqual(buildFullLineup().slots);
    });

    it('takes out the pitcher and the DH when a fielder pitches and a substitute fields', () => {
        const changes = makeChanges([
            { type: 'enter', order: 1, playerId: 'player-12' },
            { type: 'move', order: 1, position: 'SS' },
            { type: 'move', order: 6, position: 'P' },
        ]);

        expect(formatSlots(runEdit(dhGame, changes).lineup)).toBe('12:SS 2:C 3:1B 4:2B 5:3B 6:P 7:LF 8:CF 9:RF');
    });

    it('needs a confirmation', () => {
        const { warnings } = runEdit(dhGame, movePlayer({ playerId: 'player-13', to: 'LF' }));

        expect(warnings).toMatchObject([{ key: 'dhEnds' }]);
    });

    it('does not happen when a pinch hitter bats for the DH', () => {
        const { lineup, warnings } = runEdit(dhGame, substitutePlayer({ order: 1, playerId: 'player-12', kind: 'pinchHitter' }));

        expect(lineup.slots[0]).toEqual({ order: 1, playerId: 'player-12', position: 'DH' });
        expect(warnings).toEqual([]);
    });
});
