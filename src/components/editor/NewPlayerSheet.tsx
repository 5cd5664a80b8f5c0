import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addGuest, type LineupEdit } from '../../domain/lineup';
import { MAX_NAME_LENGTH, playerSchema } from '../../domain/records';
import { useAdapters } from '../../services/adapters';
import { createPlayer, useAppDispatch } from '../../state';
import { SPACING } from '../../styles/metrics';
import { TextField, ToggleRow } from '../common';
import { FormSheet } from '../forms';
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
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(newPlayerSchema),
        defaultValues: { name: '', jerseyNumber: '' },
    });
    const submitPlayer = handleSubmit(async (values) => {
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
            isDirty={formState.isDirty}
            onSubmit={submitPlayer}
            onDismiss={onDismiss}
        >
            <View style={styles.fields}>
                <TextField
                    control={control}
                    name="name"
                    label={t('editor.newPlayer.name')}
                    lengthLimit={MAX_NAME_LENGTH}
                    autoFocus
                    autoCapitalize="words"
                    style={styles.name}
                />
                <TextField
                    control={control}
                    name="jerseyNumber"
                    label={t('editor.newPlayer.number')}
                    inputMode="numeric"
                    style={styles.number}
                />
            </View>
            <ToggleRow
                title={t('gameDay.attendance.guestOnly')}
                description={t('gameDay.attendance.guestOnlyHint')}
                isOn={isGuest}
                onChange={setIsGuest}
            />
        </FormSheet>
    );
}

const styles = StyleSheet.create({
    fields: { flexDirection: 'row', gap: SPACING.md },
    name: { flex: 2 },
    number: { flex: 1 },
});
