import type { TFunction } from 'i18next';

import { getShortNames, resolvePlayer, type LineupPlayer } from '../../domain/lineup';
import type { Lineup, Player, RotationRules } from '../../domain/records';
import {
    buildInningGrid,
    isFieldingCell,
    type InningCell,
    type InningGrid,
    type InningGridRow,
} from '../../domain/rotation/inningGrid';
import type { CellAddress } from '../../domain/rotation/planEdits';
import { reviewPlan, type PlanReview } from '../../domain/rotation/violations';

export interface PlanViewRow extends InningGridRow {
    player: LineupPlayer;
    shortName: string;
}

/** What every part of the Innings tab shows. */
export interface PlanView {
    lineup: Lineup;
    roster: readonly Player[];
    rules: RotationRules;
    grid: InningGrid;
    rows: PlanViewRow[];
    review: PlanReview;
    isFinished: boolean;
}

export type PlanSheet =
    | ({ type: 'cell' } & CellAddress)
    | { type: 'inning'; inning: number }
    | { type: 'player'; playerId: string }
    | { type: 'game' }
    | { type: 'problems' };

export function buildPlanView(lineup: Lineup, roster: readonly Player[], rules: RotationRules): PlanView {
    const grid = buildInningGrid(lineup);
    const players = grid.rows.map(({ playerId }) => resolvePlayer(lineup, roster, playerId));
    const shortNames = getShortNames(players);
    const rows = grid.rows.map((row, index) => ({ ...row, player: players[index], shortName: shortNames.get(row.playerId) ?? '' }));
    return {
        lineup,
        roster,
        rules,
        grid,
        rows,
        review: reviewPlan(grid, rules, roster),
        isFinished: lineup.game?.isFinished ?? false,
    };
}

export function describeCell(t: TFunction, cell: InningCell): string {
    return isFieldingCell(cell) ? t(`positions.${cell}`) : t(`innings.cells.${cell}`);
}
