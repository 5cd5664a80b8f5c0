import fc from 'fast-check';

import {
    addGuest,
    autoFillLineup,
    copyLastLineup,
    endGame,
    fillSlot,
    makeChanges,
    movePlayer,
    removeGuest,
    reorderBatter,
    setAttendance,
    setDhMode,
    setFormat,
    setPitcherAsDh,
    setPositionVacant,
    startGame,
    startNextInning,
    substitutePlayer,
    updateDetails,
    type LineupChange,
    type LineupEdit,
} from '../../src/domain/lineup';
import { FIELDING_POSITIONS } from '../../src/domain/positions';
import { MAX_SLOT_COUNT, MIN_SLOT_COUNT, PITCHER_ORDER, type Player } from '../../src/domain/records';
import { buildFullLineup } from '../builders';

const GUEST_IDS = ['guest-1', 'guest-2'];
const SPOTS = [...FIELDING_POSITIONS, 'DH'] as const;

/** Labels each edit with its call, so that a counterexample is readable. */
function createEditArbitrary<Args extends unknown[]>(
    createEdit: (...args: Args) => LineupEdit,
    argsArbitrary: fc.Arbitrary<Args>
): fc.Arbitrary<LineupEdit> {
    return argsArbitrary.map((args) =>
        Object.assign(createEdit(...args), {
            [fc.toStringMethod]: () => `${createEdit.name}(${JSON.stringify(args).slice(1, -1)})`,
        })
    );
}

/** Generates every kind of lineup edit for `roster`, including edits that are refused or change nothing. */
export function createLineupEditArbitrary(roster: readonly Player[]): fc.Arbitrary<LineupEdit> {
    const guestId = fc.constantFrom(...GUEST_IDS);
    const playerId = fc.constantFrom(...roster.map(({ id }) => id), ...GUEST_IDS);
    const spot = fc.oneof(fc.constantFrom(...SPOTS), fc.constantFrom(...SPOTS), fc.constantFrom('P' as const, 'DH' as const));
    const order = fc.integer({ min: PITCHER_ORDER, max: 12 });
    const kind = fc.constantFrom('substitute' as const, 'pinchHitter' as const, 'pinchRunner' as const);
    const change: fc.Arbitrary<LineupChange> = fc.oneof(
        fc.record({ type: fc.constant('enter' as const), order, playerId, kind }),
        fc.record({ type: fc.constant('move' as const), order, position: spot })
    );
    const format = fc.record({
        battingFormat: fc.constantFrom('standard' as const, 'everyone' as const),
        slotCount: fc.oneof(fc.constant(MIN_SLOT_COUNT), fc.integer({ min: MIN_SLOT_COUNT, max: MAX_SLOT_COUNT + 1 })),
        outfielderCount: fc.constantFrom(3 as const, 4 as const),
    });
    const details = fc.record({
        title: fc.string({ maxLength: 70 }),
        gameDate: fc.constantFrom(null, '2027-04-10'),
        opponent: fc.constantFrom(null, 'Bears'),
        competition: fc.constant(null),
        venue: fc.constant(null),
    });
    const vacancy = fc.record({ position: fc.constantFrom(...FIELDING_POSITIONS), isVacant: fc.boolean() });
    const guest = fc.record({ playerId: guestId, name: fc.constantFrom('Kai Ito', ''), jerseyNumber: fc.constantFrom('', '99') });
    const lastLineup = buildFullLineup(roster.slice(0, MAX_SLOT_COUNT), { id: 'last-lineup' });
    const weightedEdits: [number, fc.Arbitrary<LineupEdit>][] = [
        [10, createEditArbitrary(movePlayer, fc.tuple(fc.record({ playerId, from: spot, to: spot })))],
        [3, createEditArbitrary(movePlayer, fc.tuple(fc.record({ playerId, from: spot, to: fc.constant('bench' as const) })))],
        [2, createEditArbitrary(fillSlot, fc.tuple(fc.record({ order, playerId })))],
        [2, createEditArbitrary(reorderBatter, fc.tuple(fc.record({ fromOrder: order, toOrder: order })))],
        [4, createEditArbitrary(substitutePlayer, fc.tuple(fc.record({ order, playerId, kind })))],
        [4, createEditArbitrary(makeChanges, fc.tuple(fc.array(change, { maxLength: 4 })))],
        [4, createEditArbitrary(setDhMode, fc.tuple(fc.boolean()))],
        [2, createEditArbitrary(setPitcherAsDh, fc.tuple())],
        [4, createEditArbitrary(autoFillLineup, fc.tuple())],
        [roster.length < MIN_SLOT_COUNT ? 0 : 1, createEditArbitrary(copyLastLineup, fc.tuple(fc.constant(lastLineup)))],
        [1, createEditArbitrary(updateDetails, fc.tuple(details))],
        [2, createEditArbitrary(setFormat, fc.tuple(format))],
        [2, createEditArbitrary(setPositionVacant, fc.tuple(vacancy))],
        [4, createEditArbitrary(setAttendance, fc.tuple(fc.record({ playerId, isPresent: fc.boolean() })))],
        [1, createEditArbitrary(addGuest, fc.tuple(guest))],
        [1, createEditArbitrary(removeGuest, fc.tuple(guestId))],
        [2, createEditArbitrary(startGame, fc.tuple())],
        [2, createEditArbitrary(startNextInning, fc.tuple())],
        [1, createEditArbitrary(endGame, fc.tuple())],
    ];
    return fc.oneof(...weightedEdits.map(([weight, arbitrary]) => ({ weight, arbitrary })));
}
