import {
    addGuest,
    createDoubleSwitch,
    endGame,
    getCurrentAssignments,
    getOutPlayerIds,
    getPositionChanges,
    getSlotSubstitutions,
    getStartingAlignment,
    makeChanges,
    MAX_RECORDED_RESERVE_COUNT,
    movePlayer,
    removeGuest,
    reorderBatter,
    setAttendance,
    setFormat,
    startGame,
    startNextInning,
    substitutePlayer,
    type LineupEdit,
} from '..';
import { buildFullLineup, buildLineup, buildRoster, buildTeam } from '../../../../test/builders';
import { applyEdits, buildEditContext, formatSlots, runEdit } from '../../../../test/lineupEditing';
import type { InningPlan, ReentryRule } from '../../records';

const context = buildEditContext();
const game = applyEdits(buildFullLineup(), [startGame()]);

function startEveryoneGame(plan: Partial<InningPlan> = {}) {
    const inningPlan = { inningCount: 6, futureInnings: [], locks: [], availability: {}, ...plan };
    return applyEdits(buildFullLineup(buildRoster(13), { battingFormat: 'everyone', inningPlan }), [startGame()]);
}

describe('game phases', () => {
    it('refuses to start with an empty lineup', () => {
        expect(startGame()(buildLineup(), context)).toMatchObject({ reason: { key: 'lineupEmpty' } });
    });

    it('counts a player who came in before the game as a starter', () => {
        const lineup = applyEdits(buildFullLineup(), [substitutePlayer({ order: 4, playerId: 'player-12' }), startGame()]);

        expect(getSlotSubstitutions(lineup, 4)).toEqual([]);
        expect(getOutPlayerIds(lineup).size).toBe(0);
    });

    it('records each inning played, the last one included', () => {
        const lineup = applyEdits(game, [startNextInning(), movePlayer({ playerId: 'player-6', to: 'P' }), endGame()]);

        expect(lineup.game?.completedInnings.map((assignments) => assignments['player-6'])).toEqual(['SS', 'P']);
    });

    it('gives a player who fills an open spot that position among the starters', () => {
        const shortHandedLineup = applyEdits(buildFullLineup(), [movePlayer({ playerId: 'player-9', to: 'bench' })]);
        const slots = shortHandedLineup.slots.map((slot) => (slot.playerId ? slot : { ...slot, position: null }));

        const lineup = applyEdits({ ...shortHandedLineup, slots }, [startGame(), movePlayer({ playerId: 'player-13', to: 'RF' })]);

        expect(formatSlots(getStartingAlignment(lineup))).toMatch(/ 13:RF$/);
    });

    it('refuses an inning after the 30th', () => {
        const lineup = applyEdits(game, Array.from({ length: 29 }, startNextInning));

        expect(startNextInning()(lineup, context)).toMatchObject({ reason: { key: 'inningLimit' } });
    });

    it('warns about a change of the batting order', () => {
        expect(runEdit(game, reorderBatter({ fromOrder: 1, toOrder: 2 })).warnings).toMatchObject([{ key: 'reorderDuringGame' }]);
    });
});

describe('reserves in a completed inning', () => {
    it('records the present reserves as sitting', () => {
        const lineup = applyEdits(game, [setAttendance({ playerId: 'player-13', isPresent: false }), endGame()]);

        expect(Object.entries(lineup.game!.completedInnings[0]).slice(9)).toEqual([
            ['player-10', 'EH'],
            ['player-11', 'EH'],
            ['player-12', 'EH'],
        ]);
    });

    it('records at most MAX_RECORDED_RESERVE_COUNT reserves', () => {
        const { lineup } = runEdit(game, endGame(), buildEditContext({ roster: buildRoster(500) }));

        expect(Object.keys(lineup.game!.completedInnings[0])).toHaveLength(9 + MAX_RECORDED_RESERVE_COUNT);
    });

    it('keeps a guest who only sat removable', () => {
        const lineup = applyEdits(game, [addGuest({ playerId: 'guest-1', name: 'Kai Ito', jerseyNumber: '' }), startNextInning()]);

        expect(runEdit(lineup, removeGuest('guest-1')).lineup.guestPlayerIds).toEqual([]);
    });
});

describe('rearranging the order during the game', () => {
    const moveFourthToFirst = reorderBatter({ fromOrder: 4, toOrder: 1 });

    it('keeps earlier and later substitutes with the starter of their slot', () => {
        const lineup = applyEdits(game, [
            substitutePlayer({ order: 4, playerId: 'player-12' }),
            moveFourthToFirst,
            substitutePlayer({ order: 1, playerId: 'player-13' }),
        ]);

        expect(getStartingAlignment(lineup).slots[0].playerId).toBe('player-4');
        expect(getSlotSubstitutions(lineup, 1).map(({ inPlayerId }) => inPlayerId)).toEqual(['player-12', 'player-13']);
    });

    it('allows a starter to re-enter in the slot that moved', () => {
        const lineup = applyEdits(game, [substitutePlayer({ order: 4, playerId: 'player-12' }), moveFourthToFirst]);
        const team = buildTeam({ reentryRule: 'startersOnce' });

        const { warnings } = runEdit(lineup, substitutePlayer({ order: 1, playerId: 'player-4' }), buildEditContext({ team }));

        expect(warnings).toEqual([]);
    });

    it('lists a late arrival once after the arrival moves up', () => {
        const everyoneLineup = buildFullLineup(buildRoster(10), { battingFormat: 'everyone', absentPlayerIds: ['player-11'] });
        const edits = [
            startGame(),
            setAttendance({ playerId: 'player-11', isPresent: true }),
            reorderBatter({ fromOrder: 11, toOrder: 1 }),
        ];

        const lineup = applyEdits(everyoneLineup, edits);

        expect(getStartingAlignment(lineup).slots).toEqual(lineup.slots);
    });

    it('keeps the starter and the substitute of a removed slot', () => {
        const lineup = applyEdits(buildFullLineup(buildRoster(10)), [
            reorderBatter({ fromOrder: 10, toOrder: 1 }),
            startGame(),
            substitutePlayer({ order: 1, playerId: 'player-12' }),
            setFormat({ battingFormat: 'standard', slotCount: 9, outfielderCount: 3 }),
        ]);

        expect(getStartingAlignment(lineup).slots[9].playerId).toBe('player-10');
        expect(lineup.substitutions).toMatchObject([{ order: 10, inPlayerId: 'player-12' }]);
    });
});

describe('substitutions', () => {
    it('logs a bench player dropped on a fielder, with the inning', () => {
        const lineup = applyEdits(game, [startNextInning(), movePlayer({ playerId: 'player-11', to: 'C' })]);

        expect(lineup.substitutions).toMatchObject([{ order: 2, outPlayerId: 'player-2', inPlayerId: 'player-11', inning: 2 }]);
    });

    it('logs a player who fills the spot of a benched fielder', () => {
        const lineup = applyEdits(game, [
            movePlayer({ playerId: 'player-2', to: 'bench' }),
            movePlayer({ playerId: 'player-11', to: 'C' }),
        ]);

        expect(lineup.substitutions).toMatchObject([{ order: 2, outPlayerId: 'player-2', inPlayerId: 'player-11' }]);
    });

    it('logs a player who fills the slot of a starter who re-entered elsewhere', () => {
        const lineup = applyEdits(game, [
            movePlayer({ playerId: 'player-5', to: 'bench' }),
            substitutePlayer({ order: 6, playerId: 'player-5' }),
            movePlayer({ playerId: 'player-12', to: '3B' }),
        ]);

        expect(getSlotSubstitutions(lineup, 5)).toMatchObject([{ outPlayerId: 'player-5', inPlayerId: 'player-12' }]);
    });

    it('makes a double switch as one edit', () => {
        const changes = createDoubleSwitch(game, { pitcherId: 'player-10', fielderOrder: 7, fielderId: 'player-13' });

        const { lineup, description } = runEdit(game, makeChanges(changes));

        expect(formatSlots(lineup)).toBe('13:LF 2:C 3:1B 4:2B 5:3B 6:SS 10:P 8:CF 9:RF');
        expect(lineup.substitutions.map(({ position }) => position)).toEqual(['P', 'LF']);
        expect(description).toEqual({ key: 'doubleSwitch', params: { summary: '#21 Diaz (LF), #12 Patel (P)' } });
    });

    it('refuses to move an absent player in a batch', () => {
        const lineup = applyEdits(game, [setAttendance({ playerId: 'player-6', isPresent: false })]);

        const result = makeChanges([{ type: 'move', order: 6, position: 'P' }])(lineup, context);

        expect(result).toMatchObject({ reason: { key: 'playerAbsent' } });
    });

    it('logs both of two changes to one slot in a batch', () => {
        const changes = makeChanges([
            { type: 'enter', order: 1, playerId: 'player-12', kind: 'pinchHitter' },
            { type: 'enter', order: 1, playerId: 'player-10' },
        ]);

        expect(runEdit(game, changes).lineup.substitutions.map(({ outPlayerId }) => outPlayerId)).toEqual([
            'player-1',
            'player-12',
        ]);
    });
});

it('does not record a pinch hitter for the pitcher as having pitched the inning', () => {
    const pinchHit = substitutePlayer({ order: 1, playerId: 'player-12', kind: 'pinchHitter' });

    const lineup = applyEdits(buildFullLineup(), [startGame(), pinchHit, startNextInning()]);

    expect(lineup.game?.completedInnings[0]['player-12']).toBe('EH');
});

describe('re-entry', () => {
    const enterPlayer = (order: number, playerNumber: number) => substitutePlayer({ order, playerId: `player-${playerNumber}` });

    it.each<[string, ReentryRule, LineupEdit[], LineupEdit, string[]]>([
        ['warns about a starter', 'never', [], enterPlayer(4, 4), ['reentryNever']],
        ['allows a starter in the same slot', 'startersOnce', [], enterPlayer(4, 4), []],
        ['warns about a starter in another slot', 'startersOnce', [], enterPlayer(5, 4), ['reentryStartersOnce']],
        [
            'warns about a second return',
            'startersOnce',
            [enterPlayer(4, 4), enterPlayer(4, 13)],
            enterPlayer(4, 4),
            ['reentryStartersOnce'],
        ],
        ['warns about a substitute', 'startersOnce', [enterPlayer(4, 4)], enterPlayer(4, 12), ['reentryStartersOnce']],
        ['allows anyone in any slot', 'free', [enterPlayer(4, 4)], enterPlayer(5, 12), []],
    ])('%s under the rule "%s"', (_, reentryRule, earlierEdits, edit, expectedKeys) => {
        const lineup = applyEdits(game, [enterPlayer(4, 12), ...earlierEdits]);

        const { warnings } = runEdit(lineup, edit, buildEditContext({ team: buildTeam({ reentryRule }) }));

        expect(warnings.map(({ key }) => key)).toEqual(expectedKeys);
    });
});

describe('"Everyone bats" during the game', () => {
    const futureInnings = [{ inning: 2, assignments: { 'player-10': 'P' as const } }];

    it('rotates fielders with no substitution and no warning', () => {
        const rotated = applyEdits(startEveryoneGame(), [movePlayer({ playerId: 'player-11', to: 'C' })]);

        const { lineup, warnings } = runEdit(rotated, substitutePlayer({ order: 11, playerId: 'player-2' }));

        expect([lineup.slots[1].position, lineup.substitutions, warnings]).toEqual(['C', [], []]);
    });

    it('lists no position change for a late arrival who sits', () => {
        const availability = { 'player-10': { firstInning: 2, lastInning: 6 } };

        const { lineup } = runEdit(startEveryoneGame({ availability }), startNextInning());

        expect(getPositionChanges(lineup)).toEqual([]);
    });

    it('moves the planned column to the field at the next inning', () => {
        const { lineup } = runEdit(startEveryoneGame({ futureInnings }), startNextInning());

        expect(getPositionChanges(lineup)).toEqual([
            { playerId: 'player-1', from: 'P', to: 'EH' },
            { playerId: 'player-10', from: 'EH', to: 'P' },
        ]);
        expect(lineup.inningPlan?.futureInnings).toEqual([]);
    });

    it('takes a player who leaves early off the field and out of the record', () => {
        const availability = { 'player-6': { firstInning: 1, lastInning: 1 } };

        const { lineup } = runEdit(startEveryoneGame({ availability }), startNextInning());

        expect(lineup.slots[5].position).toBe('EH');
        expect(getCurrentAssignments(lineup)).not.toHaveProperty('player-6');
    });
});
