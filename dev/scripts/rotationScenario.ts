import { getRosterPosition, type FieldingPosition } from '../../src/domain/positions';
import { TEAM_DEFAULTS, type InningAssignments } from '../../src/domain/records';
import type { PlanRequest } from '../../src/domain/rotation/planner';
import { buildLineup, buildPlayer } from '../../test/builders';

/** One case of the input of `npm run plan-innings`. Innings count from 1. */
export interface RotationScenario {
    inningCount: number;
    positions: FieldingPosition[];
    rules: { maxPitcherInnings: number; hasPitcherCatcherBan: boolean };
    locks: { inning: number; position: FieldingPosition; playerId: string }[];
    players: { id: string; blockedPositions: FieldingPosition[]; firstInning: number; lastInning: number }[];
}

/** Converts `scenario` to the "Everyone bats" lineup that a coach would have entered before the game. */
export function convertScenario({ inningCount, positions, rules, locks, players }: RotationScenario, seed: number): PlanRequest {
    const [firstInning, ...futureInnings] = Array.from({ length: inningCount }, (_, index) => {
        const inningLocks = locks.filter(({ inning }) => inning === index + 1);
        const assignments: InningAssignments = Object.fromEntries(
            inningLocks.map(({ playerId, position }) => [playerId, position])
        );
        return { inning: index + 1, assignments };
    });
    return {
        lineup: buildLineup({
            battingFormat: 'everyone',
            outfielderCount: positions.includes('LCF') ? 4 : 3,
            slots: players.map(({ id }, index) => ({
                order: index + 1,
                playerId: id,
                position: firstInning.assignments[id] ?? 'EH',
            })),
            inningPlan: {
                inningCount,
                futureInnings,
                locks,
                availability: Object.fromEntries(players.map((player) => [player.id, player])),
            },
        }),
        rules: {
            ...TEAM_DEFAULTS.rotationRules,
            maxPitcherInnings: rules.maxPitcherInnings,
            pitcherCatcherBan: rules.hasPitcherCatcherBan,
        },
        roster: players.map(({ id, blockedPositions }) =>
            buildPlayer({ id, blockedPositions: blockedPositions.map(getRosterPosition) })
        ),
        seasonBenchCounts: new Map(),
        seed,
    };
}
