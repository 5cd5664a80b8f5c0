import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text, TextInput, type TextInputProps } from 'react-native-paper';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';

interface TextFieldProps<Values extends FieldValues, Output> extends Pick<
    TextInputProps,
    'autoFocus' | 'autoCapitalize' | 'inputMode' | 'placeholder' | 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'
> {
    control: Control<Values, unknown, Output>;
    name: FieldPathByValue<Values, string>;
    label: string;
    /** The limit that the `tooLong` message names. It is not the input's `maxLength`, which cuts unconverted Japanese on iOS. */
    lengthLimit?: number;
    /** Shown below the field when there is no error. It does not block saving. */
    warning?: string;
    style?: StyleProp<ViewStyle>;
}

/** A form field whose text stays exactly as typed; the form's schema normalizes it on save. */
export function TextField<Values extends FieldValues, Output>({
    control,
    name,
    label,
    lengthLimit,
    warning,
    style,
    ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const {
        field: { ref, value, onChange, onBlur },
        fieldState: { error },
    } = useController({ control, name });
    // A schema reports a key of `validation`; any other message is already translated.
    const validationMessages = new Map([
        ['required', t('validation.required')],
        ['tooLong', t('validation.tooLong', { maxLength: lengthLimit })],
        ['jerseyNumber', t('validation.jerseyNumber')],
    ]);
    const message = error?.message ? (validationMessages.get(error.message) ?? error.message) : warning;
    useAnnouncement(message);

    return (
        <View style={style}>
            <TextInput
                {...inputProps}
                ref={ref}
                mode="outlined"
                label={label}
                accessibilityLabel={label}
                accessibilityHint={message}
                value={value}
                onChangeText={onChange}
                onBlur={onBlur}
                error={error !== undefined}
                outlineStyle={styles.outline}
                style={{ backgroundColor: colors.surface }}
            />
            {message ? (
                <Text role="alert" variant="bodySmall" style={[styles.message, { color: error ? colors.error : colors.warning }]}>
                    {message}
                </Text>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    outline: { borderRadius: RADIUS.control },
    message: { paddingHorizontal: SPACING.md, paddingTop: SPACING.xs },
});
