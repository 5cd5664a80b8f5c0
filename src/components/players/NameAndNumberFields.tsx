import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_NAME_LENGTH, type Player } from '../../domain/records';
import { SPACING } from '../../styles/metrics';
import { TextField } from '../common';

/** Edits the `name` and `jerseyNumber` values of the enclosing `FormProvider`. */
export function NameAndNumberFields({ autoFocus }: { autoFocus: boolean }): ReactElement {
    const { t } = useTranslation();
    const { control, setFocus } = useFormContext<Pick<Player, 'name' | 'jerseyNumber'>>();
    return (
        <View style={styles.row}>
            <TextField
                control={control}
                name="name"
                label={t('players.form.name')}
                lengthLimit={MAX_NAME_LENGTH}
                autoFocus={autoFocus}
                autoCapitalize="words"
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => setFocus('jerseyNumber')}
                style={styles.name}
            />
            <TextField
                control={control}
                name="jerseyNumber"
                label={t('players.form.number')}
                inputMode="numeric"
                style={styles.number}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.md },
    name: { flex: 1 },
    number: { width: 118 },
});
