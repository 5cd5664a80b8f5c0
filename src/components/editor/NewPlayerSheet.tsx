import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_NAME_LENGTH, playerSchema } from '../../domain/records';
import { createPlayer, useAppDispatch } from '../../state';
import { SPACING } from '../../styles/metrics';
import { TextField } from '../common';
import { FormSheet } from '../forms';
import type { EditorContext } from './editorContext';

const newPlayerSchema = playerSchema.pick({ name: true, jerseyNumber: true });

interface NewPlayerSheetProps {
    editor: EditorContext;
    onAdd: (playerId: string) => void;
    onDismiss: () => void;
}

/** Adds a player to the lineup's team with only a name and a number, without leaving the editor. */
export function NewPlayerSheet({ editor: { lineup }, onAdd, onDismiss }: NewPlayerSheetProps): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(newPlayerSchema),
        defaultValues: { name: '', jerseyNumber: '' },
    });
    const submitPlayer = handleSubmit((values) => onAdd(dispatch(createPlayer({ ...values, teamId: lineup.teamId })).id));

    return (
        <FormSheet
            title={t('editor.newPlayer.title')}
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
        </FormSheet>
    );
}

const styles = StyleSheet.create({
    fields: { flexDirection: 'row', gap: SPACING.md },
    name: { flex: 2 },
    number: { flex: 1 },
});
