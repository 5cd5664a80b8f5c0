import type { TFunction } from 'i18next';

import { getLineupIssues, isLineupEmpty } from '../../domain/lineup';
import type { Lineup } from '../../domain/records';
import type { Tone } from '../../styles/theme';

export function getLineupStatus(lineup: Lineup, t: TFunction): { label: string; tone: Tone } {
    if (lineup.game) {
        return lineup.game.isFinished
            ? { label: t('lineups.status.finished'), tone: 'neutral' }
            : { label: t('lineups.status.inning', { inning: lineup.game.inning }), tone: 'success' };
    }
    if (isLineupEmpty(lineup)) {
        return { label: t('lineups.status.empty'), tone: 'warning' };
    }
    const { openPositions, emptyOrders } = getLineupIssues(lineup);
    // One missing player usually leaves both a position and a batting slot open.
    const openCount = Math.max(openPositions.length, emptyOrders.length);
    return openCount > 0
        ? { label: t('lineups.status.openSpots', { count: openCount }), tone: 'warning' }
        : { label: t('lineups.status.ready'), tone: 'success' };
}
