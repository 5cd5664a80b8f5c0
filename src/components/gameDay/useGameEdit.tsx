import { useTranslation } from 'react-i18next';

import { getLineupPlayerIds, getPlayerLabel, type EditMessageKey } from '../../domain/lineup';
import type { Lineup, Player } from '../../domain/records';
import { useLineupEdit, type ApplyEdit } from '../../hooks/useLineupEdit';
import { translateEditMessage } from '../../i18n/messages';
import { previewLineupEdit, useAppDispatch } from '../../state';
import { ResultingOrder } from './ResultingOrder';

const DH_ENDS_KEY: EditMessageKey = 'dhEnds';

/** Like `useLineupEdit`, but the dialog for an edit that ends the DH also shows who leaves and the resulting order. */
export function useGameEdit(lineup: Lineup, roster: readonly Player[]): ApplyEdit {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const applyEdit = useLineupEdit(lineup.id);

    return (edit, confirmation) => {
        const result = lineup.game && lineup.dhMode ? dispatch(previewLineupEdit(lineup.id, edit)) : null;
        if (result?.status !== 'applied' || !result.warnings.some(({ key }) => key === DH_ENDS_KEY)) {
            return applyEdit(edit, confirmation);
        }
        const remainingIds = getLineupPlayerIds(result.lineup);
        const departures = getLineupPlayerIds(lineup)
            .filter((playerId) => !remainingIds.includes(playerId))
            .map((playerId) => t('gameDay.dhEnds.departure', { player: getPlayerLabel(lineup, roster, playerId) }));
        return applyEdit(edit, {
            title: t('gameDay.dhEnds.title'),
            message: [...result.warnings.map((warning) => translateEditMessage(t, warning)), ...departures].join('\n'),
            content: <ResultingOrder previous={lineup} next={result.lineup} roster={roster} />,
            confirmLabel: t('gameDay.dhEnds.confirm'),
        });
    };
}
