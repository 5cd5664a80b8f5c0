import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { LineupEdit } from '../domain/lineup';
import { translateChange, translateEditMessage } from '../i18n/messages';
import { useAdapters } from '../services/adapters';
import { commitLineupEdit, previewLineupEdit, useAppDispatch } from '../state';
import { useConfirm, type Confirmation } from './useConfirm';
import { useSnackbar } from './useSnackbar';

/** Resolves to true when the edit was saved. `confirmation` words the dialog that shows the edit's warnings, if it has any. */
export type ApplyEdit = (edit: LineupEdit, confirmation?: Partial<Confirmation>) => Promise<boolean>;

/** Returns the one function through which screens edit a lineup: it explains a refusal, confirms warnings, saves and gives feedback. */
export function useLineupEdit(lineupId: string): ApplyEdit {
    const { t } = useTranslation();
    const { haptics } = useAdapters();
    const dispatch = useAppDispatch();
    const requestConfirmation = useConfirm();
    const showSnackbar = useSnackbar();

    return useCallback(
        async (edit, confirmation) => {
            const result = dispatch(previewLineupEdit(lineupId, edit));
            if (result.status === 'unchanged') {
                return false;
            }
            if (result.status === 'refused') {
                haptics.playWarning();
                showSnackbar(translateEditMessage(t, result.reason));
                return false;
            }
            if (result.warnings.length > 0) {
                const isConfirmed = await requestConfirmation({
                    title: t('editor.confirmChange'),
                    message: result.warnings.map((warning) => translateEditMessage(t, warning)).join('\n\n'),
                    confirmLabel: t('common.continue'),
                    ...confirmation,
                });
                if (!isConfirmed) {
                    return false;
                }
            }
            dispatch(commitLineupEdit(result));
            haptics.playTick();
            AccessibilityInfo.announceForAccessibility(translateChange(t, result.description));
            return true;
        },
        [dispatch, haptics, lineupId, requestConfirmation, showSnackbar, t]
    );
}
