import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { findByName } from '../../domain/players';
import { idSchema, MAX_NAME_LENGTH, teamSchema, type Team } from '../../domain/records';
import { createTeam, selectTeams, type AppThunk } from '../../state';
import { Chip, ChipGroup, TextField } from '../common';
import { FormSection } from '../forms';

/** A null `teamId` stands for a team named `teamName`, which is created only when the form is submitted. */
export const teamChoiceSchema = z.object({ teamId: idSchema.nullable(), teamName: teamSchema.shape.name });

export type TeamChoice = z.infer<typeof teamChoiceSchema>;

export function createTeamChoice(team: Team | undefined): TeamChoice {
    return { teamId: team?.id ?? null, teamName: team?.name ?? '' };
}

/** Returns the id of the chosen team. A `teamName` that no team has creates one. */
export function resolveTeamId({ teamId, teamName }: TeamChoice): AppThunk<string> {
    return (dispatch, getState) => teamId ?? (findByName(selectTeams(getState()), teamName) ?? dispatch(createTeam(teamName))).id;
}

/** Edits the `TeamChoice` values of the enclosing `FormProvider`. With no `teams`, it shows only the name field. */
export function TeamField({ teams }: { teams: Team[] }): ReactElement {
    const { t } = useTranslation();
    const { control, setValue, clearErrors } = useFormContext<TeamChoice>();
    const teamId = useWatch({ control, name: 'teamId' });

    function chooseTeam(team?: Team): void {
        const choice = createTeamChoice(team);
        setValue('teamId', choice.teamId, { shouldDirty: true });
        setValue('teamName', choice.teamName, { shouldDirty: true });
        clearErrors('teamName');
    }

    const nameField = (
        <TextField
            control={control}
            name="teamName"
            label={t('teams.name')}
            lengthLimit={MAX_NAME_LENGTH}
            autoFocus={teams.length > 0}
            autoCapitalize="words"
        />
    );
    if (teams.length === 0) {
        return nameField;
    }
    return (
        <FormSection title={t('teams.team')}>
            <ChipGroup>
                {teams.map((team) => (
                    <Chip
                        key={team.id}
                        role="radio"
                        label={team.name}
                        isSelected={team.id === teamId}
                        onPress={() => chooseTeam(team)}
                    />
                ))}
                <Chip
                    role="radio"
                    icon="plus"
                    label={t('teams.new')}
                    isSelected={teamId === null}
                    onPress={() => teamId !== null && chooseTeam()}
                />
            </ChipGroup>
            {teamId === null && nameField}
        </FormSection>
    );
}
