import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import type { Player, Team } from '../../domain/records';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRunOnce } from '../../hooks/useRunOnce';
import { useSnackbar } from '../../hooks/useSnackbar';
import { createPlayer, selectPlayers, selectTeam, selectTeams, useAppDispatch, useAppSelector, type RootState } from '../../state';
import { Banner, Button, goBack, Screen, ScrollPage } from '../common';
import { PlayerFields } from './PlayerFields';
import { resolvePlayerFields, usePlayerForm, type PlayerFormValues } from './usePlayerForm';

interface NewPlayerFormProps {
    team: Team | undefined;
    previousPlayer: Player | null;
    onAddAnother: (savedPlayer: Player) => void;
}

function NewPlayerForm({ team, previousPlayer, onAddAnother }: NewPlayerFormProps): ReactElement {
    const { t } = useTranslation();
    const runOnce = useRunOnce();
    const dispatch = useAppDispatch();
    const showSnackbar = useSnackbar();
    const form = usePlayerForm(team);
    const releaseGuard = useDiscardGuard(form.formState.isDirty);

    function savePlayer(values: PlayerFormValues): Player {
        return dispatch(createPlayer(dispatch(resolvePlayerFields(values))));
    }

    const saveAndClose = form.handleSubmit(
        runOnce((values) => {
            const { name } = savePlayer(values);
            showSnackbar(t('players.form.added', { name }));
            releaseGuard();
            goBack();
        })
    );

    const saveAndAddAnother = form.handleSubmit(
        runOnce((values) => {
            const player = savePlayer(values);
            AccessibilityInfo.announceForAccessibility(t('players.form.added', { name: player.name }));
            onAddAnother(player);
        })
    );

    // After "Save and add another", the last player is already saved, so a blank form has nothing left to validate.
    const isFinished = previousPlayer !== null && !form.formState.isDirty;
    const footer = (
        <>
            <Button
                variant="outlined"
                label={t('players.form.saveAndAdd')}
                onPress={() => saveAndAddAnother()}
                style={styles.addButton}
            />
            <Button
                label={isFinished ? t('common.done') : t('common.save')}
                onPress={isFinished ? runOnce(goBack) : () => saveAndClose()}
                style={styles.saveButton}
            />
        </>
    );
    return (
        <ScrollPage footer={footer}>
            {/* The keyboard stays open between players and would cover a snackbar. */}
            {previousPlayer && <Banner tone="success" message={t('players.form.added', { name: previousPlayer.name })} />}
            <PlayerFields form={form} />
        </ScrollPage>
    );
}

/** Returns the team of the player who was added last, or else the first team. */
function selectDefaultTeam(state: RootState): Team | undefined {
    const newestPlayer = selectPlayers(state).reduce<Player | null>(
        (newest, player) => (newest && newest.createdAt > player.createdAt ? newest : player),
        null
    );
    return newestPlayer ? selectTeam(state, newestPlayer.teamId) : selectTeams(state).at(0);
}

export function NewPlayerScreen(): ReactElement {
    const { t } = useTranslation();
    const params = useLocalSearchParams<{ teamId?: string }>();
    const [previousPlayer, setPreviousPlayer] = useState<Player | null>(null);
    const teamId = previousPlayer?.teamId ?? params.teamId ?? '';
    const team = useAppSelector((state) => selectTeam(state, teamId) ?? selectDefaultTeam(state));
    return (
        <Screen title={t('players.form.newTitle')} leading="close">
            {/* A new key gives each player a blank form, scrolled to the top, with the name field focused. */}
            <NewPlayerForm key={previousPlayer?.id} team={team} previousPlayer={previousPlayer} onAddAnother={setPreviousPlayer} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    addButton: { flexGrow: 1, flexShrink: 1 },
    saveButton: { flexGrow: 1, minWidth: 96 },
});
