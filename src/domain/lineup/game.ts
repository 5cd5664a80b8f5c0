import { MAX_INNING, type Game, type InningAssignments, type Lineup } from '../records';
import { getPlayerIdAtSpot, isLineupEmpty } from './alignment';
import { findPinchInning, isSameAppearance, type BatteryAppearance } from './battery';
import type { EditContext, LineupEdit } from './edit';
import { finishEdit } from './finishEdit';
import { applyAssignments, getCurrentAssignments } from './innings';
import { createEditMessage, describeChange, refuseEdit, UNCHANGED } from './messages';
import { getBench, getPlayerLabel, type BenchPlayer } from './players';
import { getStartingAlignment } from './starters';

/** Keeps a lineup with `MAX_INNING` completed innings under the 1 MB limit of a stored value, whatever the roster's size. */
export const MAX_RECORDED_RESERVE_COUNT = 100;

/** Returns the present roster players outside a standard lineup. With "Everyone bats", the players who sit have slots. */
function getReserves(lineup: Lineup, { roster }: EditContext): BenchPlayer[] {
    const bench = lineup.battingFormat === 'standard' ? getBench(lineup, roster) : [];
    return bench.filter(({ isOnRoster }) => isOnRoster).slice(0, MAX_RECORDED_RESERVE_COUNT);
}

function completeInning(lineup: Lineup, game: Game, context: EditContext): Game {
    const reserveAssignments = Object.fromEntries(getReserves(lineup, context).map(({ id }) => [id, 'EH' as const]));
    const assignments: InningAssignments = { ...getCurrentAssignments(lineup), ...reserveAssignments };
    // A player who batted or ran for the pitcher in this inning holds the slot but has not pitched.
    const pitcherId = getPlayerIdAtSpot(lineup, 'P');
    if (pitcherId !== null && findPinchInning(lineup, pitcherId, 'P') === game.inning) {
        assignments[pitcherId] = 'EH';
    }
    // A player who filled an open slot and completes an inning stays on the record, whatever later happens to the slot.
    return { ...game, starters: getStartingAlignment(lineup), completedInnings: [...game.completedInnings, assignments] };
}

/** Moves the planned column of `inning` from the plan to the field. */
function applyPlannedInning(lineup: Lineup, inning: number): Lineup {
    const { inningPlan } = lineup;
    if (!inningPlan) {
        return lineup;
    }
    const assignments = inningPlan.futureInnings.find((column) => column.inning === inning)?.assignments ?? {};
    const futureInnings = inningPlan.futureInnings.filter((column) => column.inning > inning);
    return { ...applyAssignments(lineup, assignments), inningPlan: { ...inningPlan, futureInnings } };
}

export function startGame(): LineupEdit {
    return (lineup, context) => {
        if (lineup.game) {
            return UNCHANGED;
        }
        if (isLineupEmpty(lineup)) {
            return refuseEdit('lineupEmpty');
        }
        const game = {
            isFinished: false,
            inning: 1,
            starters: getStartingAlignment(lineup),
            completedInnings: [],
            batteryAppearances: [],
        };
        return finishEdit(lineup, { ...lineup, game }, context, describeChange('gameStarted'));
    };
}

export function startNextInning(): LineupEdit {
    return (lineup, context) => {
        const { game } = lineup;
        if (!game || game.isFinished) {
            return UNCHANGED;
        }
        if (game.inning === MAX_INNING) {
            return refuseEdit('inningLimit', { limit: MAX_INNING });
        }
        const inning = game.inning + 1;
        const next = applyPlannedInning({ ...lineup, game: { ...completeInning(lineup, game, context), inning } }, inning);
        return finishEdit(lineup, next, context, describeChange('inningStarted', { inning }));
    };
}

/** Removes `appearances` from the record, for players who were replaced before the first pitch of the inning. */
export function removeBatteryAppearances(appearances: readonly BatteryAppearance[]): LineupEdit {
    return (lineup, context) => {
        const { game } = lineup;
        if (!game) {
            return UNCHANGED;
        }
        const batteryAppearances = game.batteryAppearances.filter(
            (recorded) => !appearances.some((appearance) => isSameAppearance(recorded, appearance))
        );
        const players = appearances.map(({ playerId }) => getPlayerLabel(lineup, context.roster, playerId)).join(', ');
        const description = describeChange('inningUncounted', { players, inning: appearances[0].inning });
        return finishEdit(lineup, { ...lineup, game: { ...game, batteryAppearances } }, context, description);
    };
}

/** The current inning counts as played. */
export function endGame(): LineupEdit {
    return (lineup, context) => {
        const { game } = lineup;
        if (!game || game.isFinished) {
            return UNCHANGED;
        }
        const next = { ...lineup, game: { ...completeInning(lineup, game, context), isFinished: true } };
        const count = game.inning;
        return finishEdit(lineup, next, context, describeChange('gameEnded', { count }), [
            createEditMessage('gameEnds', { count }),
        ]);
    };
}
