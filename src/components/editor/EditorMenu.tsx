import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isGameInProgress } from '../../domain/lineup';
import { ActionSheet, type SheetAction } from '../common';
import { useGameControls } from '../gameDay/useGameControls';
import type { EditorContext } from './editorContext';
import { useUndoRedo } from './useUndoRedo';

export function EditorMenu({ editor }: { editor: EditorContext }): ReactElement {
    const { t } = useTranslation();
    const { lineup, setSheet } = editor;
    const { canRedo, redo } = useUndoRedo(lineup.id);
    const { start, nextInning, end } = useGameControls(editor);
    const isInProgress = isGameInProgress(lineup);
    const canMakeChanges = isInProgress && lineup.battingFormat === 'standard';
    // The game's actions are here too, because the validation banner replaces the game bar while the lineup has issues.
    const actions: (SheetAction | false)[] = [
        { icon: 'redo', label: t('editor.redo'), disabled: !canRedo, onPress: redo },
        { icon: 'pencil-outline', label: t('editor.editDetails'), onPress: () => setSheet({ type: 'details' }) },
        { icon: 'tune-variant', label: t('gameDay.format.title'), onPress: () => setSheet({ type: 'format' }) },
        { icon: 'account-check-outline', label: t('gameDay.attendance.title'), onPress: () => setSheet({ type: 'attendance' }) },
        canMakeChanges && {
            icon: 'swap-horizontal',
            label: t('gameDay.changes.menu'),
            onPress: () => setSheet({ type: 'changeMenu' }),
        },
        lineup.substitutions.length > 0 && {
            icon: 'format-list-bulleted',
            label: t('gameDay.log.title'),
            onPress: () => setSheet({ type: 'log' }),
        },
        lineup.game === null && { icon: 'play-outline', ...start },
        isInProgress && { icon: 'skip-next-outline', ...nextInning },
        isInProgress && { icon: 'flag-checkered', ...end },
        {
            icon: 'cloud-upload-outline',
            label: t('editor.export'),
            onPress: () => router.navigate(`/export?lineupId=${lineup.id}`),
        },
    ];
    return (
        <ActionSheet title={lineup.title} onDismiss={() => setSheet(null)} actions={actions.filter((action) => action !== false)} />
    );
}
