import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { updateDetails } from '../../domain/lineup';
import { useLineupEdit } from '../../hooks/useLineupEdit';
import { selectLineup, useAppSelector } from '../../state';
import { FormSheet } from '../forms';
import { createDetailsFormValues, detailsFormSchema } from './detailsForm';
import { LineupDetailsFields } from './LineupDetailsFields';

interface EditLineupDetailsSheetProps {
    lineupId: string;
    onDismiss: () => void;
}

export function EditLineupDetailsSheet({ lineupId, onDismiss }: EditLineupDetailsSheetProps): ReactElement {
    const { t } = useTranslation();
    const applyEdit = useLineupEdit(lineupId);
    const lineup = useAppSelector((state) => selectLineup(state, lineupId));
    const form = useForm({ resolver: zodResolver(detailsFormSchema), defaultValues: createDetailsFormValues(lineup ?? {}) });

    const saveDetails = form.handleSubmit(async (details) => {
        await applyEdit(updateDetails(details));
        onDismiss();
    });

    return (
        <FormSheet
            title={t('lineups.menu.editDetails')}
            submitLabel={t('common.save')}
            isDirty={form.formState.isDirty}
            onSubmit={saveDetails}
            onDismiss={onDismiss}
        >
            <FormProvider {...form}>
                <LineupDetailsFields />
            </FormProvider>
        </FormSheet>
    );
}
