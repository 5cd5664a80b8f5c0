import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_NAME_LENGTH, reentryRuleSchema, teamSchema, type Team } from '../../domain/records';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRunOnce } from '../../hooks/useRunOnce';
import { selectTeam, updateTeam, useAppDispatch, useAppSelector } from '../../state';
import { Button, Card, goBack, NotFoundScreen, Screen, ScrollPage, TextField, ToggleRow } from '../common';
import { FormSection, MoreDetails } from '../forms';
import { useTeamNameSchema } from './useTeamNameSchema';

const teamSettingsSchema = teamSchema.pick({ reentryRule: true, managerName: true, captainName: true });

function TeamForm({ team }: { team: Team }): ReactElement {
    const { t } = useTranslation();
    const runOnce = useRunOnce();
    const dispatch = useAppDispatch();
    const schema = teamSettingsSchema.extend({ name: useTeamNameSchema(team.name) });
    const { control, handleSubmit, formState } = useForm({ resolver: zodResolver(schema), defaultValues: team });
    const { field: reentryField } = useController({ control, name: 'reentryRule' });
    const releaseGuard = useDiscardGuard(formState.isDirty);

    const saveTeam = handleSubmit(
        runOnce((changes) => {
            dispatch(updateTeam(team.id, changes));
            releaseGuard();
            goBack();
        })
    );

    const nameProps = { control, lengthLimit: MAX_NAME_LENGTH, autoCapitalize: 'words' } as const;
    return (
        <Screen title={t('teams.form.title')} subtitle={team.name}>
            <ScrollPage footer={<Button label={t('common.save')} onPress={() => saveTeam()} style={styles.saveButton} />}>
                <TextField {...nameProps} name="name" label={t('teams.name')} />
                <FormSection title={t('teams.form.reentry')} hint={t('teams.form.reentryHint')}>
                    <Card role="radiogroup" aria-label={t('teams.form.reentry')}>
                        {reentryRuleSchema.options.map((rule) => (
                            <ToggleRow
                                key={rule}
                                role="radio"
                                title={t(`teams.form.reentryRules.${rule}.title`)}
                                description={t(`teams.form.reentryRules.${rule}.description`)}
                                isOn={rule === reentryField.value}
                                onChange={() => reentryField.onChange(rule)}
                            />
                        ))}
                    </Card>
                </FormSection>
                <MoreDetails
                    isInitiallyExpanded={Boolean(team.managerName || team.captainName)}
                    hasError={Boolean(formState.errors.managerName ?? formState.errors.captainName)}
                >
                    <TextField {...nameProps} name="managerName" label={t('teams.form.manager')} />
                    <TextField {...nameProps} name="captainName" label={t('teams.form.captain')} />
                </MoreDetails>
            </ScrollPage>
        </Screen>
    );
}

export function TeamFormScreen(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const team = useAppSelector((state) => selectTeam(state, id));
    return team ? <TeamForm team={team} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({
    saveButton: { flex: 1 },
});
