import type { LineupEdit } from '../src/domain/lineup';
import type { RosterPosition } from '../src/domain/positions';
import { TEAM_DEFAULTS, type Lineup, type RotationRules } from '../src/domain/records';
import { buildInningGrid, type InningCell } from '../src/domain/rotation/inningGrid';
import { saveFilledInnings } from '../src/domain/rotation/planEdits';
import { planInnings, type PlanRequest } from '../src/domain/rotation/planner';
import { buildFullLineup, buildRoster } from './builders';

interface PlanOptions {
    playerCount?: number;
    inningCount?: number;
    rules?: Partial<RotationRules>;
    /** By player id. */
    blockedPositions?: Record<string, RosterPosition[]>;
}

/** Builds a request for an "Everyone bats" lineup of `buildRoster(playerCount)` with only the first inning set. */
export function buildPlanRequest({ playerCount = 12, inningCount = 6, rules, blockedPositions }: PlanOptions = {}): PlanRequest {
    const roster = buildRoster(playerCount).map((player) => ({ ...player, blockedPositions: blockedPositions?.[player.id] ?? [] }));
    const inningPlan = { inningCount, futureInnings: [], locks: [], availability: {} };
    return {
        lineup: buildFullLineup(roster, { battingFormat: 'everyone', inningPlan }),
        rules: { ...TEAM_DEFAULTS.rotationRules, ...rules },
        roster,
        seasonBenchCounts: new Map(),
        seed: 1,
    };
}

/** Returns the cells of `inning`, in batting order. */
export function getColumn(lineup: Lineup, inning: number): InningCell[] {
    return buildInningGrid(lineup).rows.map(({ cells }) => cells[inning - 1]);
}

/** Returns the cells of `playerId`, in inning order. */
export function getCells(lineup: Lineup, playerId: string): InningCell[] {
    return buildInningGrid(lineup).rows.flatMap((row) => (row.playerId === playerId ? row.cells : []));
}

/** Runs `planInnings` to its end without pausing. */
export function planInningsSync(request: PlanRequest): Lineup {
    const search = planInnings(request);
    let step = search.next();
    while (!step.done) {
        step = search.next();
    }
    return step.value;
}

/** Returns an edit that plans the lineup as the "Fill innings" button does. */
export function fillInnings(seed = 1): LineupEdit {
    return (lineup, context) => {
        const request = { lineup, roster: context.roster, rules: context.team.rotationRules, seasonBenchCounts: new Map(), seed };
        return saveFilledInnings(planInningsSync(request))(lineup, context);
    };
}
