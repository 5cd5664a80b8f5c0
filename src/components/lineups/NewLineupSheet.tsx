import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createLineup, getRememberedFormat } from '../../domain/lineup';
import { lineupSchema, type Team } from '../../domain/records';
import { useRunOnce } from '../../hooks/useRunOnce';
import { formatIsoDate } from '../../i18n/dates';
import { useAdapters } from '../../services/adapters';
import { addLineup, selectLineups, selectRoster, selectSettings, selectTeams, useAppSelector, useAppStore } from '../../state';
import { ToggleRow } from '../common';
import { FormSheet } from '../forms';
import { createTeamChoice, resolveTeamId, teamChoiceSchema, TeamField } from '../teams/TeamField';
import { createDetailsFormValues, detailsFormSchema } from './detailsForm';
import { LineupDetailsFields } from './LineupDetailsFields';

const newLineupSchema = detailsFormSchema.extend({ ...teamChoiceSchema.shape, dhMode: lineupSchema.shape.dhMode });

interface NewLineupSheetProps {
    initialTeam: Team | undefined;
    onDismiss: () => void;
}

export function NewLineupSheet({ initialTeam, onDismiss }: NewLineupSheetProps): ReactElement {
    const { t } = useTranslation();
    const runOnce = useRunOnce();
    const { generateId } = useAdapters();
    const store = useAppStore();
    const teams = useAppSelector(selectTeams);
    const lineups = useAppSelector(selectLineups);
    const { defaultDh } = useAppSelector(selectSettings);
    const form = useForm({
        resolver: zodResolver(newLineupSchema),
        defaultValues: {
            ...createDetailsFormValues({ gameDate: formatIsoDate(new Date()) }),
            ...createTeamChoice(initialTeam),
            dhMode: defaultDh,
        },
    });
    const { field: dhField } = useController({ control: form.control, name: 'dhMode' });
    const chosenTeamId = useWatch({ control: form.control, name: 'teamId' });
    const canUseDh = chosenTeamId === null || getRememberedFormat(lineups, chosenTeamId).battingFormat === 'standard';

    const submitLineup = form.handleSubmit(
        runOnce(({ teamId: existingTeamId, teamName, dhMode, ...details }) => {
            const teamId = store.dispatch(resolveTeamId({ teamId: existingTeamId, teamName }));
            const roster = selectRoster(store.getState(), teamId);
            const lineup = createLineup({
                id: generateId(),
                teamId,
                details,
                dhMode,
                lineups,
                roster,
                now: new Date().toISOString(),
            });
            store.dispatch(addLineup(lineup));
            onDismiss();
            router.navigate(`/lineup/${lineup.id}`);
        })
    );

    return (
        <FormSheet
            title={t('lineups.new')}
            submitLabel={t('lineups.form.create')}
            isDirty={form.formState.isDirty}
            onSubmit={submitLineup}
            onDismiss={onDismiss}
        >
            <FormProvider {...form}>
                <LineupDetailsFields
                    teamField={<TeamField teams={teams} />}
                    dhField={
                        <ToggleRow
                            title={t('lineups.form.dh')}
                            description={canUseDh ? t('lineups.form.dhDescription') : t('lineups.form.dhUnavailable')}
                            isOn={canUseDh && dhField.value}
                            disabled={!canUseDh}
                            onChange={dhField.onChange}
                        />
                    }
                />
            </FormProvider>
        </FormSheet>
    );
}
