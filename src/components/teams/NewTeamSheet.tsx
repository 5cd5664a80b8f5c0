import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MAX_NAME_LENGTH, type Team } from '../../domain/records';
import { useRunOnce } from '../../hooks/useRunOnce';
import { createTeam, useAppDispatch } from '../../state';
import { TextField } from '../common';
import { FormSheet } from '../forms';
import { useTeamNameSchema } from './useTeamNameSchema';

interface NewTeamSheetProps {
    onCreated?: (team: Team) => void;
    onDismiss: () => void;
}

export function NewTeamSheet({ onCreated, onDismiss }: NewTeamSheetProps): ReactElement {
    const { t } = useTranslation();
    const runOnce = useRunOnce();
    const dispatch = useAppDispatch();
    const schema = z.object({ name: useTeamNameSchema() });
    const { control, handleSubmit, formState } = useForm({ resolver: zodResolver(schema), defaultValues: { name: '' } });

    const submitTeam = handleSubmit(
        runOnce(({ name }) => {
            const team = dispatch(createTeam(name));
            onCreated?.(team);
            onDismiss();
        })
    );

    return (
        <FormSheet
            title={t('teams.new')}
            submitLabel={t('teams.add')}
            isDirty={formState.isDirty}
            onSubmit={submitTeam}
            onDismiss={onDismiss}
        >
            <TextField
                control={control}
                name="name"
                label={t('teams.name')}
                lengthLimit={MAX_NAME_LENGTH}
                autoFocus
                autoCapitalize="words"
                returnKeyType="done"
                onSubmitEditing={() => submitTeam()}
            />
        </FormSheet>
    );
}
