import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MAX_NAME_LENGTH } from '../../domain/records';
import { useRunOnce } from '../../hooks/useRunOnce';
import { createTeam, useAppDispatch } from '../../state';
import { TextField } from '../common';
import { FormSheet } from '../forms';
import { useTeamNameSchema } from './useTeamNameSchema';

export function NewTeamSheet({ onDismiss }: { onDismiss: () => void }): ReactElement {
    const { t } = useTranslation();
    const runOnce = useRunOnce();
    const dispatch = useAppDispatch();
    const schema = z.object({ name: useTeamNameSchema() });
    const { control, handleSubmit, formState } = useForm({ resolver: zodResolver(schema), defaultValues: { name: '' } });

    const submitTeam = handleSubmit(
        runOnce(({ name }) => {
            dispatch(createTeam(name));
            onDismiss();
        })
    );

    return (
        <FormSheet
            title={t('common.teamPicker.newTeam')}
            submitLabel={t('common.teamPicker.add')}
            isDirty={formState.isDirty}
            onSubmit={submitTeam}
            onDismiss={onDismiss}
        >
            <TextField
                control={control}
                name="name"
                label={t('common.teamPicker.teamName')}
                lengthLimit={MAX_NAME_LENGTH}
                autoFocus
                autoCapitalize="words"
                returnKeyType="done"
                onSubmitEditing={() => submitTeam()}
            />
        </FormSheet>
    );
}
