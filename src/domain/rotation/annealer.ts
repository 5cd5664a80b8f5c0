import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

interface RowScore {
    /** The weighted count of violated constraints within the row. */
    penalty: number;
    /** Ranks tables of equal penalty. */
    cost: number;
    /** All that `getSharedPenalty` reads of the row. */
    sharedKey: number;
}

/** A table to improve by swapping values between rows. Each column keeps the values that it starts with. */
export interface SearchProblem<Value> {
    initialRows: readonly (readonly Value[])[];
    /** By row and column. */
    isMovable: readonly (readonly boolean[])[];
    /** By row: the values that a swap never gives it. */
    forbiddenValues: readonly (readonly Value[])[];
    /** With `needsCost` false, the score's `cost` is ignored and need not be computed. */
    scoreRow: (rowIndex: number, values: readonly Value[], needsCost: boolean) => RowScore;
    /** The penalty of the constraints that span rows. */
    getSharedPenalty: (sharedKeys: readonly number[]) => number;
}

export interface Solution<Value> {
    rows: readonly (readonly Value[])[];
    penalty: number;
    cost: number;
}

export interface StepSettings {
    temperature: number;
    /** The cost that one unit of penalty equals when a move is judged. */
    penaltyWeight: number;
    /** A move swaps up to this many consecutive columns. A swap of several columns can keep both rows' totals. */
    maxSwapLength: number;
}

/** The chance that a move starts from a row that has a penalty, when there is one. */
const FOCUS_PROBABILITY = 0.8;
/** The part of a weight above 1 that is left after each `updateWeights`. */
const WEIGHT_RETENTION = 0.8;

function getNextWeight(weight: number, penalty: number): number {
    return 1 + (weight - 1) * WEIGHT_RETENTION + (penalty > 0 ? 1 : 0);
}

/** Simulated annealing that remembers the best table it visits. A move swaps two rows' values and scores only those two rows. */
export class Annealer<Value> {
    best: Solution<Value>;
    private readonly rows: (readonly Value[])[];
    private readonly scores: RowScore[];
    private readonly sharedKeys: number[];
    private readonly movableRowIndexes: number[][];
    private readonly movableColumnIndexes: number[];
    private readonly minRowPenalties: number[];
    private minSharedPenalty: number;
    private rowWeights: number[];
    private sharedWeight = 1;
    private penalizedRowIndexes: number[];
    private sharedPenalty: number;
    private penalty: number;
    private cost: number;

    constructor(
        private readonly problem: SearchProblem<Value>,
        private readonly random: RandomGenerator,
        private readonly needsCost: boolean
    ) {
        this.rows = [...problem.initialRows];
        this.scores = this.rows.map((values, rowIndex) => problem.scoreRow(rowIndex, values, needsCost));
        this.penalizedRowIndexes = this.findPenalizedRows();
        this.sharedKeys = this.scores.map(({ sharedKey }) => sharedKey);
        this.sharedPenalty = problem.getSharedPenalty(this.sharedKeys);
        this.minRowPenalties = this.scores.map(({ penalty }) => penalty);
        this.minSharedPenalty = this.sharedPenalty;
        this.rowWeights = this.rows.map(() => 1);
        this.penalty = this.scores.reduce((sum, { penalty }) => sum + penalty, this.sharedPenalty);
        this.cost = this.scores.reduce((sum, { cost }) => sum + cost, 0);
        this.best = { rows: [...this.rows], penalty: this.penalty, cost: this.cost };
        this.movableRowIndexes = (this.rows[0] ?? []).map((_, columnIndex) =>
            this.rows.flatMap((_values, rowIndex) => (problem.isMovable[rowIndex][columnIndex] ? rowIndex : []))
        );
        this.movableColumnIndexes = this.movableRowIndexes.flatMap((rowIndexes, columnIndex) =>
            rowIndexes.length > 1 ? columnIndex : []
        );
    }

    get canMove(): boolean {
        return this.movableColumnIndexes.length > 0;
    }

    /** The penalty that no move tried so far removes, accepted or not: the sum of each row's minimum and the shared minimum. */
    get persistentPenalty(): number {
        return this.minRowPenalties.reduce((sum, penalty) => sum + penalty, this.minSharedPenalty);
    }

    /** Constraint weighting: a penalty that lasts weighs more and more, until a move that trades it for another is accepted. */
    updateWeights(): void {
        this.rowWeights = this.rowWeights.map((weight, rowIndex) => getNextWeight(weight, this.scores[rowIndex].penalty));
        this.sharedWeight = getNextWeight(this.sharedWeight, this.sharedPenalty);
    }

    /** Stops early once nothing is left to improve. */
    runSteps(stepCount: number, settings: StepSettings): void {
        for (let step = 0; step < stepCount && (this.needsCost || this.penalty > 0); step++) {
            this.tryMove(settings);
        }
    }

    private drawIndex(length: number): number {
        return Math.floor(uniformFloat32(this.random) * length);
    }

    private pickIndex(indexes: readonly number[]): number {
        return indexes[this.drawIndex(indexes.length)];
    }

    private pickRow(rowIndexes: readonly number[]): number {
        const isFocused = this.penalizedRowIndexes.length > 0 && uniformFloat32(this.random) < FOCUS_PROBABILITY;
        return this.pickIndex(isFocused ? this.penalizedRowIndexes : rowIndexes);
    }

    private findPenalizedRows(): number[] {
        return this.scores.map((_, rowIndex) => rowIndex).filter((rowIndex) => this.scores[rowIndex].penalty > 0);
    }

    private canSwap(first: number, second: number, column: number): boolean {
        const { isMovable, forbiddenValues } = this.problem;
        const firstValue = this.rows[first][column];
        const secondValue = this.rows[second][column];
        return (
            firstValue !== secondValue &&
            isMovable[first][column] &&
            isMovable[second][column] &&
            !forbiddenValues[first].includes(secondValue) &&
            !forbiddenValues[second].includes(firstValue)
        );
    }

    private tryMove(settings: StepSettings): void {
        const column = this.pickIndex(this.movableColumnIndexes);
        const first = this.pickRow(this.movableRowIndexes[column]);
        const second = this.pickIndex(this.movableRowIndexes[column]);
        if (!this.canSwap(first, second, column)) {
            return;
        }
        const firstRow = this.rows[first].slice();
        const secondRow = this.rows[second].slice();
        const columnCount = firstRow.length;
        const swapLength = 1 + this.drawIndex(Math.min(settings.maxSwapLength, columnCount));
        for (let offset = 0; offset < swapLength; offset++) {
            const nextColumn = (column + offset) % columnCount;
            if (offset === 0 || this.canSwap(first, second, nextColumn)) {
                firstRow[nextColumn] = this.rows[second][nextColumn];
                secondRow[nextColumn] = this.rows[first][nextColumn];
            }
        }
        this.tryRows(first, firstRow, second, secondRow, settings);
    }

    private tryRows(
        first: number,
        firstRow: Value[],
        second: number,
        secondRow: Value[],
        { temperature, penaltyWeight }: StepSettings
    ): void {
        const { problem, scores, sharedKeys, rowWeights, minRowPenalties } = this;
        const firstScore = problem.scoreRow(first, firstRow, this.needsCost);
        const secondScore = problem.scoreRow(second, secondRow, this.needsCost);
        minRowPenalties[first] = Math.min(minRowPenalties[first], firstScore.penalty);
        minRowPenalties[second] = Math.min(minRowPenalties[second], secondScore.penalty);
        const firstChange = firstScore.penalty - scores[first].penalty;
        const secondChange = secondScore.penalty - scores[second].penalty;
        const weightedChange = firstChange * rowWeights[first] + secondChange * rowWeights[second];
        const costChange = firstScore.cost + secondScore.cost - scores[first].cost - scores[second].cost;
        // Drawing the acceptance threshold first rejects most moves before the shared penalty, the slowest part, is computed.
        const maxIncrease = -temperature * Math.log(1 - uniformFloat32(this.random));
        const maxSharedPenalty =
            this.sharedPenalty + ((maxIncrease - costChange) / penaltyWeight - weightedChange) / this.sharedWeight;
        if (maxSharedPenalty < 0) {
            return;
        }
        let { sharedPenalty } = this;
        if (firstScore.sharedKey !== sharedKeys[first] || secondScore.sharedKey !== sharedKeys[second]) {
            const nextKeys = sharedKeys.slice();
            nextKeys[first] = firstScore.sharedKey;
            nextKeys[second] = secondScore.sharedKey;
            sharedPenalty = problem.getSharedPenalty(nextKeys);
            this.minSharedPenalty = Math.min(this.minSharedPenalty, sharedPenalty);
        }
        if (sharedPenalty > maxSharedPenalty) {
            return;
        }

        this.rows[first] = firstRow;
        this.rows[second] = secondRow;
        scores[first] = firstScore;
        scores[second] = secondScore;
        sharedKeys[first] = firstScore.sharedKey;
        sharedKeys[second] = secondScore.sharedKey;
        this.penalty += firstChange + secondChange + sharedPenalty - this.sharedPenalty;
        this.sharedPenalty = sharedPenalty;
        this.cost += costChange;
        if (firstChange !== 0 || secondChange !== 0) {
            this.penalizedRowIndexes = this.findPenalizedRows();
        }
        if (this.penalty < this.best.penalty || (this.penalty === this.best.penalty && this.cost < this.best.cost)) {
            this.best = { rows: [...this.rows], penalty: this.penalty, cost: this.cost };
        }
    }
}
