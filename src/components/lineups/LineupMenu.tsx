import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { duplicateLineup } from '../../domain/lineup';
import type { Lineup } from '../../domain/records';
import { useConfirm } from '../../hooks/useConfirm';
import { useRunOnce } from '../../hooks/useRunOnce';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useAdapters } from '../../services/adapters';
import { addLineup, deleteLineup, selectRoster, useAppDispatch, useAppSelector } from '../../state';
import { ActionSheet } from '../common';

interface LineupMenuProps {
    lineup: Lineup;
    onEditDetails: () => void;
    onDismiss: () => void;
}

export function LineupMenu({ lineup, onEditDetails, onDismiss }: LineupMenuProps): ReactElement {
    const { t } = useTranslation();
    const runOnce = useRunOnce();
    const { generateId } = useAdapters();
    const dispatch = useAppDispatch();
    const requestConfirmation = useConfirm();
    const showSnackbar = useSnackbar();
    const roster = useAppSelector((state) => selectRoster(state, lineup.teamId));
    const { id, title } = lineup;

    function addCopy(): void {
        const copy = duplicateLineup(lineup, {
            id: generateId(),
            title: t('lineups.copyTitle', { title }),
            roster,
            now: new Date().toISOString(),
        });
        dispatch(addLineup(copy, 'duplicated'));
        showSnackbar(t('lineups.duplicated'), {
            label: t('lineups.menu.open'),
            onPress: () => router.navigate(`/lineup/${copy.id}`),
        });
    }

    async function requestDeletion(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: t('lineups.delete.title', { title }),
            message: t('lineups.delete.message'),
            confirmLabel: t('common.delete'),
            isDestructive: true,
        });
        if (isConfirmed) {
            dispatch(deleteLineup(id));
            showSnackbar(t('lineups.delete.done', { title }));
        }
    }

    return (
        <ActionSheet
            title={title}
            onDismiss={onDismiss}
            actions={[
                {
                    icon: 'clipboard-list-outline',
                    label: t('lineups.menu.open'),
                    onPress: () => router.navigate(`/lineup/${id}`),
                },
                { icon: 'pencil-outline', label: t('lineups.menu.editDetails'), onPress: onEditDetails },
                { icon: 'content-copy', label: t('lineups.menu.duplicate'), onPress: runOnce(addCopy) },
                {
                    icon: 'cloud-upload-outline',
                    label: t('lineups.export'),
                    onPress: () => router.navigate(`/export?lineupId=${id}`),
                },
                { icon: 'trash-can-outline', label: t('common.delete'), isDestructive: true, onPress: requestDeletion },
            ]}
        />
    );
}
