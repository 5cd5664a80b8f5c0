import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useAdapters } from '../../services/adapters';
import { redoEdit, selectCanRedo, selectCanUndo, undoEdit, useAppDispatch, useAppSelector, type AppThunk } from '../../state';

interface UndoRedo {
    canUndo: boolean;
    canRedo: boolean;
    undo: () => void;
    redo: () => void;
}

export function useUndoRedo(lineupId: string): UndoRedo {
    const { t } = useTranslation();
    const { haptics } = useAdapters();
    const dispatch = useAppDispatch();

    function dispatchHistoryStep(thunk: AppThunk<boolean>, announcement: string): void {
        if (dispatch(thunk)) {
            haptics.playTick();
            AccessibilityInfo.announceForAccessibility(announcement);
        }
    }

    return {
        canUndo: useAppSelector((state) => selectCanUndo(state, lineupId)),
        canRedo: useAppSelector((state) => selectCanRedo(state, lineupId)),
        undo: () => dispatchHistoryStep(undoEdit(lineupId), t('changes.undone')),
        redo: () => dispatchHistoryStep(redoEdit(lineupId), t('changes.redone')),
    };
}
