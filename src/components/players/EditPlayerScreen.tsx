import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Player } from '../../domain/records';
import { useConfirm } from '../../hooks/useConfirm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRunOnce } from '../../hooks/useRunOnce';
import { useSnackbar } from '../../hooks/useSnackbar';
import { deletePlayer, selectPlayer, selectTeam, updatePlayer, useAppDispatch, useAppSelector, useAppStore } from '../../state';
import { Button, goBack, HeaderButton, NotFoundScreen, Screen, ScrollPage } from '../common';
import { PlayerFields } from './PlayerFields';
import { resolvePlayerFields, usePlayerForm } from './usePlayerForm';

function EditPlayerForm({ player }: { player: Player }): ReactElement {
    const { t } = useTranslation();
    const runOnce = useRunOnce();
    const dispatch = useAppDispatch();
    const requestConfirmation = useConfirm();
    const showSnackbar = useSnackbar();
    const team = useAppSelector((state) => selectTeam(state, player.teamId));
    const form = usePlayerForm(team, player);
    const releaseGuard = useDiscardGuard(form.formState.isDirty);

    function closeScreen(): void {
        releaseGuard();
        goBack();
    }

    const savePlayer = form.handleSubmit(
        runOnce((values) => {
            dispatch(updatePlayer(player.id, dispatch(resolvePlayerFields(values))));
            closeScreen();
        })
    );

    async function requestDeletion(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: t('players.delete.title', { name: player.name }),
            message: t('players.delete.message'),
            confirmLabel: t('common.delete'),
            isDestructive: true,
        });
        if (isConfirmed) {
            dispatch(deletePlayer(player.id));
            showSnackbar(t('players.delete.done', { name: player.name }));
            closeScreen();
        }
    }

    return (
        <Screen
            title={t('players.form.editTitle')}
            subtitle={player.name}
            actions={<HeaderButton icon="trash-can-outline" label={t('players.delete.action')} onPress={requestDeletion} />}
        >
            <ScrollPage footer={<Button label={t('common.save')} onPress={() => savePlayer()} style={styles.saveButton} />}>
                <PlayerFields form={form} player={player} />
            </ScrollPage>
        </Screen>
    );
}

export function EditPlayerScreen(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const store = useAppStore();
    // Read once, so that the screen does not change to "Not found" while it closes after a deletion.
    const [player] = useState(() => selectPlayer(store.getState(), id));
    return player ? <EditPlayerForm player={player} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({
    saveButton: { flex: 1 },
});
