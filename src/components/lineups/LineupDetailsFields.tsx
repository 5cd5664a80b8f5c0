import type { ReactElement, ReactNode } from 'react';
import { Controller, useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH, MAX_TITLE_LENGTH } from '../../domain/records';
import { TextField } from '../common';
import { MoreDetails } from '../forms';
import type { DetailsFormValues } from './detailsForm';
import { GameDateField } from './GameDateField';

interface LineupDetailsFieldsProps {
    teamField?: ReactNode;
    dhField?: ReactNode;
}

/** Edits the `DetailsFormValues` of the enclosing `FormProvider`. */
export function LineupDetailsFields({ teamField, dhField }: LineupDetailsFieldsProps): ReactElement {
    const { t } = useTranslation();
    const { control } = useFormContext<DetailsFormValues>();
    const { errors, defaultValues } = useFormState({ control });
    return (
        <>
            <TextField
                control={control}
                name="title"
                label={t('lineups.form.title')}
                placeholder={t('lineups.form.titlePlaceholder')}
                lengthLimit={MAX_TITLE_LENGTH}
                autoFocus={!defaultValues?.title}
            />
            {teamField}
            <Controller
                control={control}
                name="gameDate"
                render={({ field }) => <GameDateField value={field.value} onChange={field.onChange} />}
            />
            <TextField
                control={control}
                name="opponent"
                label={t('lineups.form.opponent')}
                lengthLimit={MAX_NAME_LENGTH}
                autoCapitalize="words"
            />
            {dhField}
            <MoreDetails
                isInitiallyExpanded={Boolean(defaultValues?.competition || defaultValues?.venue)}
                hasError={Boolean(errors.competition ?? errors.venue)}
            >
                <TextField
                    control={control}
                    name="competition"
                    label={t('lineups.form.competition')}
                    lengthLimit={MAX_TITLE_LENGTH}
                />
                <TextField control={control} name="venue" label={t('lineups.form.venue')} lengthLimit={MAX_TITLE_LENGTH} />
            </MoreDetails>
        </>
    );
}
