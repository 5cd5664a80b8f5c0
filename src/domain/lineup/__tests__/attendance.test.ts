import {
    addGuest,
    fillSlot,
    getBench,
    getPlayerIdAtSpot,
    getStartingAlignment,
    isSlotSkipped,
    movePlayer,
    removeGuest,
    resolvePlayer,
    setAttendance,
    startGame,
    startNextInning,
    withPlayerPresent,
} from '..';
import { buildFullLineup, buildLineup, buildPlayer, buildRoster } from '../../../../test/builders';
import { applyEdits, buildEditContext, runEdit } from '../../../../test/lineupEditing';

const context = buildEditContext();
const everyoneLineup = buildFullLineup(buildRoster(13), { battingFormat: 'everyone' });
const markAbsent = (playerId: string) => setAttendance({ playerId, isPresent: false });
const markPresent = (playerId: string) => setAttendance({ playerId, isPresent: true });

describe('setAttendance', () => {
    it('opens the spot before the game, and keeps the player off the bench', () => {
        const { lineup } = runEdit(buildFullLineup(), markAbsent('player-6'));

        expect(lineup.slots[5]).toEqual({ order: 6, playerId: null, position: 'SS' });
        expect(getBench(lineup, context.roster).map(({ id }) => id)).not.toContain('player-6');
    });

    it('shortens an "Everyone bats" order before the game', () => {
        expect(runEdit(everyoneLineup, markAbsent('player-6')).lineup.slots).toHaveLength(12);
    });

    it('skips the slot and opens the spot during the game', () => {
        const lineup = applyEdits(buildFullLineup(), [startGame(), markAbsent('player-6')]);

        expect(isSlotSkipped(lineup, lineup.slots[5])).toBe(true);
        expect(getPlayerIdAtSpot(lineup, 'SS')).toBeNull();
    });

    it("releases the player's later locks during the game", () => {
        const locks = [1, 3].map((inning) => ({ inning, playerId: 'player-6' }));
        const inningPlan = { inningCount: 6, futureInnings: [], locks, availability: {} };

        const lineup = applyEdits({ ...everyoneLineup, inningPlan }, [startGame(), startNextInning(), markAbsent('player-6')]);

        expect(lineup.inningPlan?.locks).toEqual([locks[0]]);
    });

    it('marks a player present and places that player in one edit', () => {
        const edit = withPlayerPresent('player-6', movePlayer({ playerId: 'player-6', to: 'SS' }));

        const lineup = applyEdits(buildFullLineup(), [markAbsent('player-6'), edit]);

        expect([getPlayerIdAtSpot(lineup, 'SS'), lineup.absentPlayerIds]).toEqual(['player-6', []]);
    });

    it('returns a player who left to the same slot', () => {
        const lineup = applyEdits(everyoneLineup, [startGame(), markAbsent('player-6'), markPresent('player-6')]);

        expect(lineup.slots[5]).toEqual({ order: 6, playerId: 'player-6', position: 'EH' });
    });

    it('puts a late arrival at the end of the order, and on the member sheet', () => {
        const lineup = applyEdits(everyoneLineup, [markAbsent('player-6'), startGame(), markPresent('player-6')]);

        expect(lineup.slots.at(-1)).toEqual({ order: 13, playerId: 'player-6', position: 'EH' });
        expect(getStartingAlignment(lineup).slots.at(-1)).toEqual(lineup.slots.at(-1));
    });
});

describe('guests', () => {
    const addKai = addGuest({ playerId: 'guest-1', name: ' Kai Ito ', jerseyNumber: '９９' });

    it('adds a guest to the bench, with a normalized name and number', () => {
        const { lineup } = runEdit(buildLineup(), addKai);

        expect(getBench(lineup, context.roster).at(-1)).toMatchObject({ name: 'Kai Ito', jerseyNumber: '99', isGuest: true });
    });

    it('adds a guest to the chosen slot of an "Everyone bats" order in one edit', () => {
        const roster = buildRoster(9);
        const shortLineup = applyEdits(
            buildFullLineup(roster, { battingFormat: 'everyone' }),
            [markAbsent('player-3')],
            buildEditContext({ roster })
        );
        const edit = addGuest(
            { playerId: 'guest-1', name: 'Kai Ito', jerseyNumber: '' },
            fillSlot({ order: 3, playerId: 'guest-1' })
        );

        const { lineup } = runEdit(shortLineup, edit, buildEditContext({ roster }));

        expect(lineup.slots[2]).toEqual({ order: 3, playerId: 'guest-1', position: '1B' });
    });

    it('refuses a guest with no name', () => {
        const result = addGuest({ playerId: 'guest-1', name: ' ', jerseyNumber: '' })(buildLineup(), context);

        expect(result).toMatchObject({ reason: { key: 'invalidGuest' } });
    });

    it('refuses the guest after the 20th', () => {
        const edits = Array.from({ length: 20 }, (_, index) =>
            addGuest({ playerId: `other-${index}`, name: 'Guest', jerseyNumber: '' })
        );

        expect(addKai(applyEdits(buildLineup(), edits), context)).toMatchObject({ reason: { key: 'guestLimit' } });
    });

    it('treats a guest as a roster player once a record has the same id', () => {
        const { lineup } = runEdit(buildLineup(), addKai);
        const roster = [buildPlayer({ id: 'guest-1' })];

        expect(resolvePlayer(lineup, roster, 'guest-1')).toMatchObject({ isGuest: false, isOnRoster: true });
        expect(getBench(lineup, roster)).toHaveLength(1);
    });

    it('removes a placed guest before the game', () => {
        const lineup = applyEdits(buildLineup(), [addKai, movePlayer({ playerId: 'guest-1', to: 'P' }), removeGuest('guest-1')]);

        expect([getPlayerIdAtSpot(lineup, 'P'), lineup.playerSnapshots]).toEqual([null, {}]);
    });

    it('keeps a guest who has played', () => {
        const lineup = applyEdits(buildLineup(), [addKai, movePlayer({ playerId: 'guest-1', to: 'P' }), startGame()]);

        expect(removeGuest('guest-1')(lineup, context)).toMatchObject({ reason: { key: 'guestHasPlayed' } });
    });
});
