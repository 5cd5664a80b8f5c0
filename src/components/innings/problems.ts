import type { TFunction } from 'i18next';

import { getPlayerLabel } from '../../domain/lineup';
import type { PlanView } from './planView';

interface Problem {
    inning: number;
    /** Names the player or the position. */
    text: string;
    ruleText: string;
}

/** Words the open positions and violations of the plan. Those that can still be repaired come first, in inning order. */
export function describeProblems(t: TFunction, { lineup, roster, grid, review }: PlanView): Problem[] {
    const problems = [
        ...review.openPositions.map(({ inning, position }) => ({
            inning,
            text: t('innings.problems.openPosition', { position }),
            ruleText: t('innings.problems.openPositionRule'),
        })),
        ...review.violations.map(({ inning, playerId, rule }) => ({
            inning,
            text: t(`innings.problems.${rule}`, { player: getPlayerLabel(lineup, roster, playerId) }),
            ruleText: rule === 'blockedPosition' ? t('innings.blocked.title') : t(`innings.rules.${rule}`),
        })),
    ].sort((first, second) => first.inning - second.inning);
    return [
        ...problems.filter(({ inning }) => inning > grid.completedInningCount),
        ...problems.filter(({ inning }) => inning <= grid.completedInningCount),
    ];
}
