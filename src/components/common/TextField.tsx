import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { FIELD_HEIGHT, RADIUS, SPACING } from '../../styles/metrics';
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

/**
 * A form field whose text stays exactly as typed; the form's schema normalizes it on save.
 * The label is inside the border, because Paper's outlined input clips its floating label at a font scale above 1.
 */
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
    const { colors, typefaces } = useAppTheme();
    const {
        field: { ref, value, onChange, onBlur },
        fieldState: { error },
    } = useController({ control, name });
    const inputRef = useRef<TextInput>(null);
    useImperativeHandle(ref, () => inputRef.current, []);
    const [isFocused, setIsFocused] = useState(false);
    // A schema reports a key of `validation`; any other message is already translated.
    const validationMessages = new Map([
        ['required', t('validation.required')],
        ['tooLong', t('validation.tooLong', { maxLength: lengthLimit })],
        ['jerseyNumber', t('validation.jerseyNumber')],
    ]);
    const message = error?.message ? (validationMessages.get(error.message) ?? error.message) : warning;
    useAnnouncement(message && `${label}: ${message}`);
    const focusColor = isFocused ? colors.primary : undefined;
    const stateColor = error ? colors.error : focusColor;

    return (
        <View style={style}>
            <Pressable
                accessible={false}
                tabIndex={-1}
                onPress={() => inputRef.current?.focus()}
                style={[
                    styles.field,
                    { backgroundColor: colors.surface, borderColor: stateColor ?? colors.outline, outlineColor: stateColor },
                    isFocused && styles.focusedField,
                ]}
            >
                <Text aria-hidden variant="bodySmall" style={{ color: stateColor ?? colors.onSurfaceVariant }}>
                    {label}
                </Text>
                <TextInput
                    {...inputProps}
                    ref={inputRef}
                    aria-label={label}
                    accessibilityHint={message}
                    value={value}
                    onChangeText={onChange}
                    onFocus={() => setIsFocused(true)}
                    onBlur={() => {
                        setIsFocused(false);
                        onBlur();
                    }}
                    placeholderTextColor={colors.onSurfaceVariant}
                    style={[styles.input, typefaces.regular, { color: colors.onSurface }]}
                />
            </Pressable>
            {message ? (
                <Text role="alert" variant="bodySmall" style={[styles.message, { color: error ? colors.error : colors.warning }]}>
                    {message}
                </Text>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    field: {
        minHeight: FIELD_HEIGHT,
        justifyContent: 'center',
        paddingHorizontal: SPACING.md,
        paddingVertical: SPACING.xs,
        borderWidth: 1,
        borderRadius: RADIUS.control,
    },
    // An outline thickens the border without moving the text.
    focusedField: { outlineStyle: 'solid', outlineWidth: 1 },
    input: { minHeight: 24, padding: 0, fontSize: 16, outlineStyle: 'solid', outlineWidth: 0 },
    message: { paddingHorizontal: SPACING.md, paddingTop: SPACING.xs },
});
