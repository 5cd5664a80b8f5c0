import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Team } from '../../domain/records';
import { selectRoster, useAppSelector } from '../../state';
import { ActionSheet } from '../common';

interface TeamMenuProps {
    team: Team;
    onMovePlayers: () => void;
    onDelete: () => void;
    onDismiss: () => void;
}

export function TeamMenu({ team: { id, name }, onMovePlayers, onDelete, onDismiss }: TeamMenuProps): ReactElement {
    const { t } = useTranslation();
    const playerCount = useAppSelector((state) => selectRoster(state, id).length);
    return (
        <ActionSheet
            title={name}
            subtitle={t('common.playerCount', { count: playerCount })}
            onDismiss={onDismiss}
            actions={[
                { icon: 'pencil-outline', label: t('teams.menu.edit'), onPress: () => router.navigate(`/team/${id}`) },
                {
                    icon: 'account-plus-outline',
                    label: t('players.add'),
                    onPress: () => router.navigate(`/player/new?teamId=${id}`),
                },
                {
                    icon: 'file-import-outline',
                    label: t('players.bulkImport'),
                    onPress: () => router.navigate(`/players/import?teamId=${id}`),
                },
                { icon: 'scale-balance', label: t('teams.menu.rules'), onPress: () => router.navigate(`/team/${id}/rules`) },
                { icon: 'chart-bar', label: t('teams.menu.season'), onPress: () => router.navigate(`/team/${id}/season`) },
                {
                    icon: 'cloud-upload-outline',
                    label: t('lineups.export'),
                    onPress: () => router.navigate(`/export?teamId=${id}`),
                },
                {
                    icon: 'account-arrow-right-outline',
                    label: t('teams.menu.move'),
                    disabled: playerCount === 0,
                    onPress: onMovePlayers,
                },
                { icon: 'trash-can-outline', label: t('teams.menu.delete'), isDestructive: true, onPress: onDelete },
            ]}
        />
    );
}
