import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../common';
import type { EditorContext } from './editorContext';
import { useUndoRedo } from './useUndoRedo';

export function EditorMenu({ editor: { lineup, setSheet } }: { editor: EditorContext }): ReactElement {
    const { t } = useTranslation();
    const { canRedo, redo } = useUndoRedo(lineup.id);
    return (
        <ActionSheet
            title={lineup.title}
            onDismiss={() => setSheet(null)}
            actions={[
                { icon: 'redo', label: t('editor.redo'), disabled: !canRedo, onPress: redo },
                { icon: 'pencil-outline', label: t('editor.editDetails'), onPress: () => setSheet({ type: 'details' }) },
                {
                    icon: 'cloud-upload-outline',
                    label: t('editor.export'),
                    onPress: () => router.push(`/export?lineupId=${lineup.id}`),
                },
            ]}
        />
    );
}
