import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

import { Annealer, type SearchProblem, type Solution, type StepSettings } from './annealer';

/** The steps between two yields. */
const SLICE_STEP_COUNT = 250;

/** The steps that a hard table needs grow about as the square of its cell count. */
const REPAIR_STEPS_PER_SQUARED_CELL = 20;
const MAX_REPAIR_STEP_COUNT = 300_000;
/** A penalty that no move has removed within this part of the repair steps is taken to be unavoidable. */
const PERSISTENCE_RATIO = 0.1;
const REPAIR_SETTINGS: StepSettings = { temperature: 0.2, penaltyWeight: 1, maxSwapLength: Infinity };
/** The part of the reported progress that the repair phase takes. */
const REPAIR_PROGRESS = 0.8;

const REFINE_STEPS_PER_CELL = 100;

/** Lowers the temperature and raises the penalty weight: early steps may cross invalid tables, and late steps end on a valid one. */
function getRefineSettings(progress: number): StepSettings {
    return { temperature: 3 * 0.1 ** progress, penaltyWeight: 6 * 5 ** progress, maxSwapLength: 3 };
}

/** Lowers the penalty until it is 0, only unavoidable penalties are left, or the steps are used up. */
function* repairTable<Value>(annealer: Annealer<Value>, cellCount: number): Generator<number, Solution<Value>> {
    const maxStepCount = Math.min(REPAIR_STEPS_PER_SQUARED_CELL * cellCount ** 2, MAX_REPAIR_STEP_COUNT);
    let progress = 0;
    for (let stepCount = SLICE_STEP_COUNT; annealer.best.penalty > 0 && progress < 1; stepCount += SLICE_STEP_COUNT) {
        annealer.runSteps(SLICE_STEP_COUNT, REPAIR_SETTINGS);
        annealer.updateWeights();
        const { penalty } = annealer.best;
        if (stepCount >= maxStepCount * PERSISTENCE_RATIO && penalty === annealer.persistentPenalty) {
            break;
        }
        // A table with a penalty above 2 is rarely repairable, so it gets only a fraction of `maxStepCount`.
        progress = Math.max(progress, Math.min((stepCount * Math.max(penalty - 1, 1)) / maxStepCount, 1));
        yield progress * REPAIR_PROGRESS;
    }
    return annealer.best;
}

function* refineTable<Value>(annealer: Annealer<Value>, cellCount: number): Generator<number, Solution<Value>> {
    const sliceCount = Math.ceil((cellCount * REFINE_STEPS_PER_CELL) / SLICE_STEP_COUNT);
    for (let slice = 1; slice <= sliceCount; slice++) {
        annealer.runSteps(SLICE_STEP_COUNT, getRefineSettings(slice / sliceCount));
        yield REPAIR_PROGRESS + (1 - REPAIR_PROGRESS) * (slice / sliceCount);
    }
    return annealer.best;
}

/**
 * Searches in two phases of bounded length: the first lowers only the penalty, and the second lowers the cost. The result's penalty
 * is never above that of the first phase. Yields the progress, which rises from 0 to 1.
 */
export function* searchTable<Value>(problem: SearchProblem<Value>, random: RandomGenerator): Generator<number, Solution<Value>> {
    const repairer = new Annealer(problem, random, false);
    if (!repairer.canMove) {
        return repairer.best;
    }
    const movableCellCount = problem.isMovable.flat().filter(Boolean).length;
    const { rows } = yield* repairTable(repairer, movableCellCount);
    return yield* refineTable(new Annealer({ ...problem, initialRows: rows }, random, true), movableCellCount);
}
