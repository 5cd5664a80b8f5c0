import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderButton } from '../common';
import type { EditorContext } from './editorContext';
import { useUndoRedo } from './useUndoRedo';

interface EditorHeaderActionsProps extends Pick<EditorContext, 'setSheet'> {
    lineupId: string;
}

export const EditorHeaderActions = memo(function EditorHeaderActions({
    lineupId,
    setSheet,
}: EditorHeaderActionsProps): ReactElement {
    const { t } = useTranslation();
    const { canUndo, undo } = useUndoRedo(lineupId);
    return (
        <>
            <HeaderButton icon="undo" label={t('common.undo')} disabled={!canUndo} onPress={undo} />
            <HeaderButton
                icon="history"
                label={t('editor.history')}
                onPress={() => router.navigate(`/lineup/${lineupId}/history`)}
            />
            <HeaderButton
                icon="export-variant"
                label={t('editor.share')}
                onPress={() => router.navigate(`/lineup/${lineupId}/share`)}
            />
            <HeaderButton icon="dots-vertical" label={t('editor.more')} onPress={() => setSheet({ type: 'menu' })} />
        </>
    );
});
