import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { playerSchema } from '../../domain/records';
import type { ReviewRow } from '../../domain/roster/review';
import type { RosterRow } from '../../domain/roster/types';
import { SegmentedControl, TextField } from '../common';
import { FormSection, FormSheet } from '../forms';

interface RowDetailsSheetProps {
    row: ReviewRow;
    onSave: (edits: Partial<RosterRow>) => void;
    onDismiss: () => void;
}

/** Edits the fields that have no cell in the table. The table validates them, as it does the cells. */
export function RowDetailsSheet({ row, onSave, onDismiss }: RowDetailsSheetProps): ReactElement {
    const { t } = useTranslation();
    const {
        control,
        handleSubmit,
        formState: { isDirty, dirtyFields },
    } = useForm({ defaultValues: row.values });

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
            {(['bats', 'throws'] as const).map((name) => (
                <FormSection key={name} title={t(`rosterImport.roles.${name}`)}>
                    <Controller
                        control={control}
                        name={name}
                        render={({ field }) => (
                            <SegmentedControl
                                label={t(`rosterImport.roles.${name}`)}
                                options={[null, ...playerSchema.shape[name].unwrap().options].map((hand) => ({
                                    value: hand,
                                    label: t(`players.form.hands.${hand ?? 'none'}`),
                                }))}
                                value={field.value}
                                onChange={field.onChange}
                            />
                        )}
                    />
                </FormSection>
            ))}
        </FormSheet>
    );
}
