import { MAX_INNING, type Game, type Lineup } from '../records';
import { isLineupEmpty } from './alignment';
import type { LineupEdit } from './edit';
import { finishEdit } from './finishEdit';
import { applyAssignments, getCurrentAssignments } from './innings';
import { createEditMessage, describeChange, refuseEdit, UNCHANGED } from './messages';
import { getStartingAlignment } from './substitutionLog';

function completeInning(lineup: Lineup, game: Game): Game {
    return { ...game, completedInnings: [...game.completedInnings, getCurrentAssignments(lineup)] };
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
        const next = applyPlannedInning({ ...lineup, game: { ...completeInning(lineup, game), inning } }, inning);
        return finishEdit(lineup, next, context, describeChange('inningStarted', { inning }));
    };
}

/** The current inning counts as played. */
export function endGame(): LineupEdit {
    return (lineup, context) => {
        const { game } = lineup;
        if (!game || game.isFinished) {
            return UNCHANGED;
        }
        const next = { ...lineup, game: { ...completeInning(lineup, game), isFinished: true } };
        const count = game.inning;
        return finishEdit(lineup, next, context, describeChange('gameEnded', { count }), [
            createEditMessage('gameEnds', { count }),
        ]);
    };
}
