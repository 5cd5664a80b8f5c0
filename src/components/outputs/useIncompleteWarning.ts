import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { getLineupIssues, getPlayerLabel, hasIssues } from '../../domain/lineup';
import type { Lineup, Player } from '../../domain/records';
import { useConfirm } from '../../hooks/useConfirm';

/** The returned function lists the issues of `lineup` and resolves to true if the output is confirmed. It asks until the first confirmation. */
export function useIncompleteWarning(lineup: Lineup, roster: readonly Player[]): () => Promise<boolean> {
    const { t } = useTranslation();
    const requestConfirmation = useConfirm();
    const isAcceptedRef = useRef(false);

    return async () => {
        const issues = getLineupIssues(lineup);
        if (!hasIssues(issues) || isAcceptedRef.current) {
            return true;
        }
        const lists = [
            ['openPositions', issues.openPositions],
            ['emptySlots', issues.emptyOrders],
            ['duplicatePlayers', issues.duplicatePlayerIds.map((playerId) => getPlayerLabel(lineup, roster, playerId))],
        ] as const;
        const message = lists
            .filter(([, items]) => items.length > 0)
            .map(([key, items]) => t(`outputs.incomplete.${key}`, { list: items.join(t('common.listSeparator')) }))
            .join('\n');
        isAcceptedRef.current = await requestConfirmation({
            title: t('outputs.incomplete.title'),
            message,
            confirmLabel: t('outputs.incomplete.confirm'),
        });
        return isAcceptedRef.current;
    };
}
