import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';

import type { Team } from '../../domain/records';
import { useConfirm } from '../../hooks/useConfirm';
import { useSnackbar } from '../../hooks/useSnackbar';
import { deleteTeam, selectLineups, selectRoster, useAppStore } from '../../state';

/** Returns a function that deletes a team after confirmation. For a team with players, it offers `onMovePlayers` instead. */
export function useTeamDeletion(onMovePlayers: (team: Team) => void): (team: Team) => Promise<void> {
    const { t } = useTranslation();
    const store = useAppStore();
    const requestConfirmation = useConfirm();
    const showSnackbar = useSnackbar();

    function confirmMove(team: Team, playerCount: number): Promise<boolean> {
        return requestConfirmation({
            title: t('teams.delete.blockedTitle', { team: team.name, players: t('common.playerCount', { count: playerCount }) }),
            message: t('teams.delete.blockedMessage'),
            confirmLabel: t('teams.menu.move'),
        });
    }

    function confirmDeletion(team: Team): Promise<boolean> {
        const titles = selectLineups(store.getState())
            .filter(({ teamId }) => teamId === team.id)
            .map(({ title }) => `• ${title}`);
        return requestConfirmation({
            title: t('teams.delete.title', { team: team.name }),
            message: titles.length > 0 ? t('teams.delete.lineupsMessage', { count: titles.length }) : t('teams.delete.message'),
            content: titles.length > 0 && <Text variant="bodyLarge">{titles.join('\n')}</Text>,
            confirmLabel: t('common.delete'),
            isDestructive: true,
        });
    }

    return async (team) => {
        const playerCount = selectRoster(store.getState(), team.id).length;
        if (playerCount > 0) {
            if (await confirmMove(team, playerCount)) {
                onMovePlayers(team);
            }
        } else if (await confirmDeletion(team)) {
            store.dispatch(deleteTeam(team.id));
            showSnackbar(t('teams.delete.done', { team: team.name }));
        }
    };
}
