import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import {
    getLineupPlayerIds,
    getPlayerLabel,
    removeBatteryAppearances,
    type AppliedEdit,
    type EditMessageKey,
} from '../../domain/lineup';
import type { Lineup, Player } from '../../domain/records';
import type { Confirmation } from '../../hooks/useConfirm';
import { useLineupEdit, type ApplyEdit } from '../../hooks/useLineupEdit';
import { useSnackbar } from '../../hooks/useSnackbar';
import { translateEditMessage } from '../../i18n/messages';
import { previewLineupEdit, useAppDispatch } from '../../state';
import { ResultingOrder } from './ResultingOrder';

const DH_ENDS_KEY: EditMessageKey = 'dhEnds';

function createDhEndConfirmation(t: TFunction, lineup: Lineup, roster: readonly Player[], result: AppliedEdit): Confirmation {
    const remainingIds = getLineupPlayerIds(result.lineup);
    const departures = getLineupPlayerIds(lineup)
        .filter((playerId) => !remainingIds.includes(playerId))
        .map((playerId) => t('gameDay.dhEnds.departure', { player: getPlayerLabel(lineup, roster, playerId) }));
    return {
        title: t('gameDay.dhEnds.title'),
        message: [...result.warnings.map((warning) => translateEditMessage(t, warning)), ...departures].join('\n'),
        content: <ResultingOrder previous={lineup} next={result.lineup} roster={roster} />,
        confirmLabel: t('gameDay.dhEnds.confirm'),
    };
}

/**
 * Extends `useLineupEdit` for a started game. The dialog for an edit that ends the DH shows who leaves and the resulting order,
 * and an edit that replaces the pitcher or catcher offers not to count the current inning for that player.
 */
export function useGameEdit(lineup: Lineup, roster: readonly Player[]): ApplyEdit {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const showSnackbar = useSnackbar();
    const applyEdit = useLineupEdit(lineup.id);

    // The app cannot tell a change between innings from one after the first pitch, so the inning counts by default.
    function offerAppearanceRemoval({ game }: Lineup): void {
        const appearances = game?.batteryAppearances.slice(lineup.game?.batteryAppearances.length) ?? [];
        if (appearances.length > 0) {
            const labels = appearances.map(({ playerId }) => getPlayerLabel(lineup, roster, playerId));
            const params = { inning: appearances[0].inning, players: labels.join(t('common.listSeparator')) };
            showSnackbar(t('gameDay.game.inningCounted', params), {
                label: t('gameDay.game.uncountInning'),
                onPress: () => applyEdit(removeBatteryAppearances(appearances)),
            });
        }
    }

    return async (edit, confirmation) => {
        const result = dispatch(previewLineupEdit(lineup.id, edit));
        if (result.status !== 'applied') {
            return applyEdit(() => result);
        }
        const endsDh = result.warnings.some(({ key }) => key === DH_ENDS_KEY);
        const isSaved = await applyEdit(() => result, endsDh ? createDhEndConfirmation(t, lineup, roster, result) : confirmation);
        if (isSaved) {
            offerAppearanceRemoval(result.lineup);
        }
        return isSaved;
    };
}
