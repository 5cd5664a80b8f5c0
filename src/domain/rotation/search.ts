import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

import { Annealer, type SearchProblem, type Solution, type StepSettings } from './annealer';

/** The steps between two yields. */
const SLICE_STEP_COUNT = 250;

/** Divided by the lowest penalty found, so a table that is far from valid is given up sooner than a near miss. */
const MAX_REPAIR_STEP_COUNT = 240_000;
const REPAIR_SETTINGS: StepSettings = { temperature: 0.4, penaltyWeight: 1, extensionProbability: 0.85 };
/** The part of the reported progress that the repair phase takes. */
const REPAIR_PROGRESS = 0.8;

const REFINE_STEPS_PER_CELL = 100;

/** Cools down while a violation grows dearer: early steps may cross invalid tables, and late steps settle on a valid one. */
function getRefineSettings(progress: number): StepSettings {
    return { temperature: 3 * 0.1 ** progress, penaltyWeight: 6 * 5 ** progress, extensionProbability: 0.6 };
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
    let repairProgress = 0;
    for (let stepCount = SLICE_STEP_COUNT; repairer.best.penalty > 0 && repairProgress < 1; stepCount += SLICE_STEP_COUNT) {
        repairer.runSteps(SLICE_STEP_COUNT, REPAIR_SETTINGS);
        repairProgress = Math.max(repairProgress, Math.min((stepCount * repairer.best.penalty) / MAX_REPAIR_STEP_COUNT, 1));
        yield repairProgress * REPAIR_PROGRESS;
    }

    const refiner = new Annealer({ ...problem, initialRows: repairer.best.rows }, random, true);
    const movableCellCount = problem.isMovable.flat().filter(Boolean).length;
    const sliceCount = Math.ceil((movableCellCount * REFINE_STEPS_PER_CELL) / SLICE_STEP_COUNT);
    for (let slice = 1; slice <= sliceCount; slice++) {
        refiner.runSteps(SLICE_STEP_COUNT, getRefineSettings(slice / sliceCount));
        yield REPAIR_PROGRESS + (1 - REPAIR_PROGRESS) * (slice / sliceCount);
    }
    return refiner.best;
}
