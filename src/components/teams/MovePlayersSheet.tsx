import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Team } from '../../domain/records';
import { useSnackbar } from '../../hooks/useSnackbar';
import { moveAllPlayers, selectRoster, selectTeams, useAppDispatch, useAppSelector } from '../../state';
import { FormSheet } from '../forms';
import { createTeamChoice, resolveTeamId, teamChoiceSchema, TeamField } from './TeamField';

interface MovePlayersSheetProps {
    sourceTeam: Team;
    onMoved?: () => void;
    onDismiss: () => void;
}

export function MovePlayersSheet({ sourceTeam, onMoved, onDismiss }: MovePlayersSheetProps): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const showSnackbar = useSnackbar();
    const otherTeams = useAppSelector(selectTeams).filter(({ id }) => id !== sourceTeam.id);
    const players = t('common.playerCount', { count: useAppSelector((state) => selectRoster(state, sourceTeam.id).length) });
    const form = useForm({ resolver: zodResolver(teamChoiceSchema), defaultValues: createTeamChoice(otherTeams[0]) });

    const movePlayers = form.handleSubmit((choice) => {
        const targetTeamId = dispatch(resolveTeamId(choice));
        if (targetTeamId === sourceTeam.id) {
            form.setError('teamName', { message: t('teams.move.sameTeam') });
            return;
        }
        dispatch(moveAllPlayers(sourceTeam.id, targetTeamId));
        showSnackbar(t('teams.move.done', { players, team: choice.teamName }));
        onDismiss();
        onMoved?.();
    });

    return (
        <FormSheet
            title={t('teams.menu.move')}
            subtitle={t('teams.move.subtitle', { team: sourceTeam.name, players })}
            submitLabel={t('teams.move.action')}
            isDirty={form.formState.isDirty}
            onSubmit={movePlayers}
            onDismiss={onDismiss}
        >
            <FormProvider {...form}>
                <TeamField teams={otherTeams} />
            </FormProvider>
        </FormSheet>
    );
}
