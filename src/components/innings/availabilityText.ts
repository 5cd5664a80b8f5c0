import type { TFunction } from 'i18next';

import { getAvailability } from '../../domain/rotation/inningGrid';
import type { PlanView } from './planView';

export function describeAvailability(t: TFunction, { lineup, grid }: PlanView, playerId: string): string {
    if (lineup.absentPlayerIds.includes(playerId)) {
        return t('innings.availability.absent');
    }
    const { firstInning, lastInning } = getAvailability(lineup, playerId);
    const leavesEarly = lastInning < grid.inningCount;
    if (firstInning > 1) {
        return t(leavesEarly ? 'innings.availability.range' : 'innings.availability.from', { firstInning, lastInning });
    }
    return leavesEarly ? t('innings.availability.through', { lastInning }) : t('innings.availability.wholeGame');
}
