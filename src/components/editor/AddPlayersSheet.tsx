import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../common';

/** The two ways to fill an empty roster. */
export function AddPlayersSheet({ teamId, onDismiss }: { teamId: string; onDismiss: () => void }): ReactElement {
    const { t } = useTranslation();
    return (
        <ActionSheet
            title={t('editor.addPlayers')}
            onDismiss={onDismiss}
            actions={[
                {
                    icon: 'account-plus-outline',
                    label: t('editor.addPlayersSheet.form'),
                    onPress: () => router.navigate(`/player/new?teamId=${teamId}`),
                },
                {
                    icon: 'file-import-outline',
                    label: t('editor.addPlayersSheet.import'),
                    description: t('editor.addPlayersSheet.importDescription'),
                    onPress: () => router.navigate(`/players/import?teamId=${teamId}`),
                },
            ]}
        />
    );
}
