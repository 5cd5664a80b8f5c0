import {
    getOutPlayerIds,
    getStartingAlignment,
    getStartingSlots,
    movePlayer,
    setDhMode,
    setFormat,
    startGame,
    startNextInning,
} from '..';
import { buildFullLineup, buildRoster } from '../../../../test/builders';
import { applyEdits, buildEditContext, formatSlots } from '../../../../test/lineupEditing';

const setEveryoneFormat = setFormat({ battingFormat: 'everyone', slotCount: 9, outfielderCount: 3 });
const setNineBatters = setFormat({ battingFormat: 'standard', slotCount: 9, outfielderCount: 3 });

describe('a player who fills an open slot during the game', () => {
    const shortGame = applyEdits(buildFullLineup(), [movePlayer({ playerId: 'player-9', to: 'bench' }), startGame()]);
    const fillRightField = movePlayer({ playerId: 'player-13', to: 'RF' });
    const benchRightFielder = movePlayer({ playerId: 'player-13', to: 'bench' });

    it('stays on the record after completing an inning and leaving', () => {
        const lineup = applyEdits(shortGame, [fillRightField, startNextInning(), benchRightFielder]);

        expect(formatSlots(getStartingAlignment(lineup))).toMatch(/ 13:RF$/);
    });

    it('is out after completing an inning and leaving', () => {
        const lineup = applyEdits(shortGame, [fillRightField, startNextInning(), benchRightFielder]);

        expect([...getOutPlayerIds(lineup)]).toEqual(['player-13']);
    });

    it('leaves no record when taken off in the same inning', () => {
        const lineup = applyEdits(shortGame, [fillRightField, benchRightFielder]);

        expect(formatSlots(getStartingAlignment(lineup))).toMatch(/ -:RF$/);
    });

    it('stays on the record when a format change removes the slot', () => {
        const lineup = applyEdits(buildFullLineup(), [startGame(), setEveryoneFormat, startNextInning(), setNineBatters]);

        expect(formatSlots(getStartingAlignment(lineup))).toMatch(/ 10:EH 11:EH 12:EH 13:EH$/);
    });

    it('is the starting pitcher of a DH lineup that started without one', () => {
        const lineup = applyEdits(buildFullLineup(), [
            setDhMode(true),
            movePlayer({ playerId: 'player-1', to: 'bench' }),
            startGame(),
            movePlayer({ playerId: 'player-10', to: 'P' }),
        ]);

        expect(getStartingAlignment(lineup).pitcherPlayerId).toBe('player-10');
    });
});

describe('a DH turned on during the game', () => {
    const dhGame = applyEdits(buildFullLineup(), [startGame(), setDhMode(true)]);

    it('adds no row while the starter is pitching', () => {
        expect(getStartingSlots(dhGame)).toHaveLength(9);
    });

    it('adds the pitcher’s row once the starter is relieved', () => {
        const lineup = applyEdits(dhGame, [movePlayer({ playerId: 'player-10', to: 'P' })]);

        expect(getStartingSlots(lineup).at(-1)).toEqual({ order: 0, playerId: 'player-1', position: 'P' });
    });
});

it('logs a substitution when a player replaces one of 20 batters in "Everyone bats"', () => {
    const context = buildEditContext({ roster: buildRoster(21) });
    const edits = [setEveryoneFormat, startGame(), movePlayer({ playerId: 'player-21', to: 'C' })];

    const { substitutions } = applyEdits(buildFullLineup(), edits, context);

    expect(substitutions).toMatchObject([{ order: 2, outPlayerId: 'player-2', inPlayerId: 'player-21', inning: 1 }]);
});
