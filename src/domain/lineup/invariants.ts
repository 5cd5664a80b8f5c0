import { getFieldingPositions, type Position } from '../positions';
import type { Alignment, Game, InningAssignments, InningPlan, Lineup } from '../records';
import {
    countOpenExtraHitterSlots,
    getBatterIds,
    getLineupPlayerIds,
    getMinSlotCount,
    getPlayerIdAtSpot,
    getSlotsWithPitcher,
    getSpots,
    isSpotPosition,
} from './alignment';
import { getCurrentInning } from './innings';
import { getReferencedPlayerIds } from './references';
import { getDuplicatePlayerIds } from './validation';

/** Whether each invariant holds, by its description. */
type Checks = Record<string, boolean>;

function isUnique(values: readonly unknown[]): boolean {
    return new Set(values).size === values.length;
}

function hasUniqueSpots(assignments: InningAssignments): boolean {
    return isUnique(Object.values(assignments).filter(isSpotPosition));
}

function checkAlignment(alignment: Alignment): Checks {
    const { dhMode, slots, pitcherPlayerId } = alignment;
    const positions = getSlotsWithPitcher(alignment).map(({ position }) => position);
    return {
        'order is the slot index plus 1': slots.every(({ order }, index) => order === index + 1),
        'an occupied slot has a position': slots.every(({ playerId, position }) => playerId === null || position !== null),
        'no position other than EH repeats': isUnique(positions.filter(isSpotPosition)),
        'no player repeats': getDuplicatePlayerIds(alignment).length === 0,
        'DH and pitcherPlayerId require dhMode': dhMode || (pitcherPlayerId === null && !positions.includes('DH')),
    };
}

function checkLineup(lineup: Lineup): Checks {
    const { slots, vacantPositions, absentPlayerIds, substitutions, game } = lineup;
    const spots = getSpots(lineup);
    const isEveryoneFormat = lineup.battingFormat === 'everyone';
    return {
        'positions match outfielderCount': slots.every(({ position }) => !isSpotPosition(position) || spots.includes(position)),
        'each fielder has a slot': isEveryoneFormat
            ? slots.length >= getMinSlotCount(lineup)
            : countOpenExtraHitterSlots(lineup) >= 0,
        'the everyone format has no DH': !isEveryoneFormat || !lineup.dhMode,
        'inningPlan requires the everyone format': isEveryoneFormat || lineup.inningPlan === null,
        'a vacant position is an open spot': vacantPositions.every(
            (position) => spots.includes(position) && getPlayerIdAtSpot(lineup, position) === null
        ),
        'no list repeats an item': [vacantPositions, absentPlayerIds, lineup.guestPlayerIds].every(isUnique),
        'no absent player is placed before the game':
            game !== null || !getLineupPlayerIds(lineup).some((playerId) => absentPlayerIds.includes(playerId)),
        'a substitution changes the player': substitutions.every(({ inPlayerId, outPlayerId }) => inPlayerId !== outPlayerId),
        'no substitution is in a future inning': substitutions.every(({ inning }) => (inning ?? 0) <= (game?.inning ?? 0)),
        'each referenced player has a snapshot': getReferencedPlayerIds(lineup).every((playerId) =>
            Object.hasOwn(lineup.playerSnapshots, playerId)
        ),
    };
}

function checkGame({ inning, isFinished, completedInnings, batteryAppearances }: Game): Checks {
    return {
        'completedInnings matches inning': completedInnings.length === (isFinished ? inning : inning - 1),
        'no position repeats in a completed inning': completedInnings.every(hasUniqueSpots),
        'no battery appearance is in a future inning': batteryAppearances.every((appearance) => appearance.inning <= inning),
    };
}

function checkInningPlan(lineup: Lineup, { futureInnings, locks, availability }: InningPlan): Checks {
    const columns = futureInnings.map(({ assignments }) => assignments);
    const positions: readonly Position[] = [...getFieldingPositions(lineup.outfielderCount), 'EH'];
    const batterIds = getBatterIds(lineup);
    const plannedIds = [...columns.flatMap((assignments) => Object.keys(assignments)), ...locks.map(({ playerId }) => playerId)];
    return {
        'no inning repeats': isUnique(futureInnings.map(({ inning }) => inning)),
        'futureInnings follow the current inning': futureInnings.every(({ inning }) => inning > getCurrentInning(lineup)),
        'no position repeats in an inning': columns.every(hasUniqueSpots),
        'positions match outfielderCount': columns.flatMap(Object.values).every((position) => positions.includes(position)),
        'only batters are planned': plannedIds.every((playerId) => batterIds.includes(playerId)),
        'firstInning is at most lastInning': Object.values(availability).every((range) => range.firstInning <= range.lastInning),
    };
}

function listFailures(path: string, checks: Checks): string[] {
    return Object.keys(checks).flatMap((description) => (checks[description] ? [] : `${path}: expected that ${description}`));
}

/** Returns the invariants that `lineup` breaks, beyond what `lineupSchema` checks. Every edit preserves an empty result. */
export function findInvariantViolations(lineup: Lineup): string[] {
    const { game, inningPlan } = lineup;
    return [
        ...listFailures('lineup', { ...checkAlignment(lineup), ...checkLineup(lineup) }),
        ...(game ? listFailures('game', { ...checkAlignment(game.starters), ...checkGame(game) }) : []),
        ...(inningPlan ? listFailures('inningPlan', checkInningPlan(lineup, inningPlan)) : []),
    ];
}
