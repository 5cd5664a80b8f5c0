import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ReviewRow } from '../../domain/roster/review';
import type { RosterRow } from '../../domain/roster/types';
import { TextField } from '../common';
import { FormSheet } from '../forms';
import { HandField } from '../players/HandField';

interface RowDetailsSheetProps {
    row: ReviewRow;
    onSave: (edits: Partial<RosterRow>) => void;
    onDismiss: () => void;
}

/** Edits the fields that have no cell in the table. The table validates them, as it does the cells. */
export function RowDetailsSheet({ row, onSave, onDismiss }: RowDetailsSheetProps): ReactElement {
    const { t } = useTranslation();
    const form = useForm({ defaultValues: row.values });
    const { control, handleSubmit } = form;
    const { isDirty, dirtyFields } = form.formState;

    const submit = handleSubmit((values) => {
        if (isDirty) {
            onSave(Object.fromEntries(Object.entries(values).filter(([field]) => field in dirtyFields)));
        }
        onDismiss();
    });

    return (
        <FormSheet
            title={row.player.name || t('rosterImport.details.title', { row: row.id + 1 })}
            submitLabel={t('common.done')}
            isDirty={isDirty}
            onSubmit={submit}
            onDismiss={onDismiss}
        >
            <TextField control={control} name="nameReading" label={t('rosterImport.roles.nameReading')} />
            <TextField
                control={control}
                name="tags"
                label={t('rosterImport.roles.tags')}
                placeholder={t('rosterImport.details.tagsPlaceholder')}
            />
            <FormProvider {...form}>
                <HandField name="bats" />
                <HandField name="throws" />
            </FormProvider>
        </FormSheet>
    );
}
