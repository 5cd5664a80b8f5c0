import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { addGuest, type LineupEdit } from '../../domain/lineup';
import { playerSchema } from '../../domain/records';
import { useAdapters } from '../../services/adapters';
import { createPlayer, useAppDispatch } from '../../state';
import { ToggleRow } from '../common';
import { FormSheet } from '../forms';
import { NameAndNumberFields } from '../players/NameAndNumberFields';
import type { EditorContext } from './editorContext';

const newPlayerSchema = playerSchema.pick({ name: true, jerseyNumber: true });

interface NewPlayerSheetProps {
    editor: EditorContext;
    isGuestByDefault?: boolean;
    /** Creates the edit that puts the new player in the lineup. Without it, the player joins the bench. */
    createEntryEdit?: (playerId: string) => LineupEdit;
    onAdd: () => void;
    onDismiss: () => void;
}

/** Adds a player to the lineup's team, or a guest to the lineup, with only a name and a number, without leaving the editor. */
export function NewPlayerSheet({
    editor: { lineup, applyEdit },
    isGuestByDefault = false,
    createEntryEdit,
    onAdd,
    onDismiss,
}: NewPlayerSheetProps): ReactElement {
    const { t } = useTranslation();
    const { generateId } = useAdapters();
    const dispatch = useAppDispatch();
    // One id for the sheet's lifetime, so that a double tap adds one player.
    const [playerId] = useState(generateId);
    const [isGuest, setIsGuest] = useState(isGuestByDefault);
    const form = useForm({
        resolver: zodResolver(newPlayerSchema),
        defaultValues: { name: '', jerseyNumber: '' },
    });
    const submitPlayer = form.handleSubmit(async (values) => {
        const entryEdit = createEntryEdit?.(playerId);
        if (isGuest) {
            if (await applyEdit(addGuest({ ...values, playerId }, entryEdit))) {
                onAdd();
            }
            return;
        }
        dispatch(createPlayer({ ...values, id: playerId, teamId: lineup.teamId }));
        onAdd();
        if (entryEdit) {
            await applyEdit(entryEdit);
        }
    });

    return (
        <FormSheet
            title={t(isGuest ? 'gameDay.attendance.addGuest' : 'editor.newPlayer.title')}
            submitLabel={t('editor.newPlayer.add')}
            isDirty={form.formState.isDirty}
            onSubmit={submitPlayer}
            onDismiss={onDismiss}
        >
            <FormProvider {...form}>
                <NameAndNumberFields autoFocus />
            </FormProvider>
            <ToggleRow
                title={t('gameDay.attendance.guestOnly')}
                description={t('gameDay.attendance.guestOnlyHint')}
                isOn={isGuest}
                onChange={setIsGuest}
            />
        </FormSheet>
    );
}
