import fc from 'fast-check';

import {
    autoFillLineup,
    copyLastLineup,
    duplicateLineup,
    findInvariantViolations,
    getCurrentAssignments,
    getLineupPlayerIds,
    getReferencedPlayerIds,
    getSlotSubstitutions,
    getSlotsWithPitcher,
    getStartingAlignment,
    getStartingSlots,
    remapLineupIds,
    setDhMode,
    setFormat,
    startGame,
    type AppliedEdit,
    type EditContext,
} from '..';
import { createLineupEditArbitrary } from '../../../../test/arbitraries/lineupEdits';
import { buildFullLineup, buildLineup, buildRoster, NOW } from '../../../../test/builders';
import { applyEdits, buildEditContext } from '../../../../test/lineupEditing';
import { lineupSchema, type Alignment, type Lineup } from '../../records';

const PARAMETERS = { seed: 20270401, numRuns: 150 };

function listStarters(starters: Alignment) {
    return getSlotsWithPitcher(starters)
        .flatMap(({ playerId, position }) => (playerId ? `${playerId}:${position}` : []))
        .sort();
}

function buildInitialLineups(context: EditContext) {
    const filled = applyEdits(buildLineup(), [autoFillLineup()], context);
    const everyone = applyEdits(filled, [setFormat({ battingFormat: 'everyone', slotCount: 9, outfielderCount: 3 })], context);
    const inningPlan = {
        inningCount: 6,
        futureInnings: [2, 3].map((inning) => ({
            inning,
            assignments: getCurrentAssignments(buildFullLineup(context.roster.slice(inning - 1, 7))),
        })),
        locks: [{ inning: 2, playerId: 'player-2' }],
        availability: { 'player-3': { firstInning: 1, lastInning: 2 } },
    };
    const dhGame = applyEdits(buildLineup(), [setDhMode(true), autoFillLineup(), startGame()], context);
    return [buildLineup(), filled, { ...everyone, inningPlan }, dhGame];
}

describe.each([8, 13, 22])('any sequence of edits with %i players', (playerCount) => {
    const context = buildEditContext({ roster: buildRoster(playerCount) });
    const initialLineup = fc.constantFrom(...buildInitialLineups(context));
    const edits = fc.array(createLineupEditArbitrary(context.roster), { minLength: 1, maxLength: 60, size: 'max' });

    function assertEachEdit(check: (result: AppliedEdit, previous: Lineup) => void) {
        const property = fc.property(initialLineup, edits, (initial, sequence) => {
            sequence.reduce((lineup, edit) => {
                const result = edit(lineup, context);
                if (result.status !== 'applied') {
                    return lineup;
                }
                check(result, lineup);
                return result.lineup;
            }, initial);
        });
        fc.assert(property, PARAMETERS);
    }

    it('keeps the invariants', () => {
        assertEachEdit(({ lineup }) => expect(findInvariantViolations(lineup)).toEqual([]));
    });

    it('keeps the schema', () => {
        assertEachEdit(({ lineup }) => expect(lineupSchema.safeParse(lineup).error).toBeUndefined());
    });

    it('never changes who started where, or the completed innings', () => {
        assertEachEdit(({ lineup }, previous) => {
            const { game } = previous;
            if (game) {
                // Completing an inning records the players who filled an open slot as that slot's starters.
                const isInningCompleted = lineup.game!.completedInnings.length > game.completedInnings.length;
                const expectedStarters = isInningCompleted ? getStartingAlignment(previous) : game.starters;
                expect(listStarters(expectedStarters)).toEqual(expect.arrayContaining(listStarters(game.starters)));
                expect(listStarters(lineup.game!.starters)).toEqual(listStarters(expectedStarters));
                expect(lineup.game?.completedInnings.slice(0, game.completedInnings.length)).toEqual(game.completedInnings);
            }
        });
    });

    it('has each player of the lineup on the record, as a starter or a substitute', () => {
        assertEachEdit(({ lineup }) => {
            const recordedIds = getStartingSlots(lineup).flatMap(({ order, playerId }) => [
                playerId,
                ...getSlotSubstitutions(lineup, order).map(({ inPlayerId }) => inPlayerId),
            ]);
            expect(recordedIds).toEqual(expect.arrayContaining(getLineupPlayerIds(lineup)));
        });
    });

    it('puts no player id in a description or a warning', () => {
        assertEachEdit(({ description, warnings }) =>
            expect(JSON.stringify([description, warnings])).not.toMatch(/(player|guest)-\d/)
        );
    });

    it('gives a lineup whose duplicate keeps the invariants', () => {
        assertEachEdit(({ lineup }) => {
            const duplicate = duplicateLineup(lineup, { id: 'copy', title: 'Copy', roster: context.roster.slice(1), now: NOW });
            expect(findInvariantViolations(duplicate)).toEqual([]);
        });
    });

    it('gives a lineup that "Use last lineup" copies into any format', () => {
        const emptyLineups = [
            buildLineup({ dhMode: true }),
            applyEdits(buildLineup(), [setFormat({ battingFormat: 'standard', slotCount: 11, outfielderCount: 4 })], context),
            applyEdits(buildLineup(), [setFormat({ battingFormat: 'everyone', slotCount: 9, outfielderCount: 3 })], context),
        ];

        assertEachEdit(({ lineup }) => {
            const results = emptyLineups.map((emptyLineup) => copyLastLineup(lineup)(emptyLineup, context));
            const copies = results.flatMap((result) => (result.status === 'applied' ? result.lineup : []));
            expect(copies.flatMap(findInvariantViolations)).toEqual([]);
        });
    });

    it('gives a lineup whose ids can all be remapped', () => {
        assertEachEdit(({ lineup }) => {
            const remapped = remapLineupIds(lineup, (id) => id.replace('-', '_'));
            expect(JSON.stringify(remapped)).not.toMatch(/"(player|guest|team|lineup)-\d/);
            expect(getReferencedPlayerIds(remapped)).toHaveLength(getReferencedPlayerIds(lineup).length);
        });
    });
});
