import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Team } from '../../domain/records';
import { useSnackbar } from '../../hooks/useSnackbar';
import { movePlayers, selectRoster, selectTeams, useAppDispatch, useAppSelector } from '../../state';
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
    const roster = useAppSelector((state) => selectRoster(state, sourceTeam.id));
    const players = t('common.playerCount', { count: roster.length });
    const form = useForm({ resolver: zodResolver(teamChoiceSchema), defaultValues: createTeamChoice(otherTeams[0]) });

    const submitMove = form.handleSubmit((choice) => {
        const targetTeamId = dispatch(resolveTeamId(choice));
        if (targetTeamId === sourceTeam.id) {
            form.setError('teamName', { message: t('teams.move.sameTeam') });
            return;
        }
        const playerIds = roster.map(({ id }) => id);
        dispatch(movePlayers(playerIds, targetTeamId));
        // `onMoved` goes on to delete `sourceTeam`, which leaves no team to move back to.
        const undoAction = onMoved
            ? undefined
            : { label: t('common.undo'), onPress: () => dispatch(movePlayers(playerIds, sourceTeam.id)) };
        showSnackbar(t('teams.move.done', { players, team: choice.teamName }), undoAction);
        onDismiss();
        onMoved?.();
    });

    return (
        <FormSheet
            title={t('teams.move.title')}
            subtitle={t('teams.move.subtitle', { team: sourceTeam.name, players })}
            submitLabel={t('teams.move.action')}
            isDirty={form.formState.isDirty}
            onSubmit={submitMove}
            onDismiss={onDismiss}
        >
            <FormProvider {...form}>
                <TeamField teams={otherTeams} />
            </FormProvider>
        </FormSheet>
    );
}
