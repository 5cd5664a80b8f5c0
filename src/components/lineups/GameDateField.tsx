import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useLanguage } from '../../hooks/useLanguage';
import { formatDate, formatIsoDate } from '../../i18n/dates';
import { useAdapters } from '../../services/adapters';
import { FIELD_HEIGHT, RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Button, Icon, IconButton, Touchable } from '../common';

interface GameDateFieldProps {
    /** `yyyy-MM-dd`, or null for no date. */
    value: string | null;
    onChange: (value: string | null) => void;
}

export function GameDateField({ value, onChange }: GameDateFieldProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { DatePicker } = useAdapters();
    const language = useLanguage();
    const [isPickerOpen, setIsPickerOpen] = useState(false);

    function togglePicker(): void {
        Keyboard.dismiss();
        setIsPickerOpen(!isPickerOpen);
    }

    function chooseDate(date: Date | null): void {
        setIsPickerOpen(false);
        onChange(date && formatIsoDate(date));
    }

    return (
        <>
            <View style={[styles.field, { borderColor: isPickerOpen ? colors.primary : colors.outline }]}>
                <Touchable aria-expanded={isPickerOpen} onPress={togglePicker} style={styles.button}>
                    <Icon name="calendar-outline" color={colors.primary} />
                    <View style={styles.texts}>
                        <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
                            {t('lineups.form.gameDate')}
                        </Text>
                        <Text variant="bodyLarge">
                            {value ? formatDate(value, 'fullDate', language) : t('lineups.form.noDate')}
                        </Text>
                    </View>
                </Touchable>
                {value ? (
                    <IconButton icon="close-circle-outline" label={t('lineups.form.clearDate')} onPress={() => chooseDate(null)} />
                ) : (
                    // With no date the iOS calendar preselects today, and a tap on the selected day reports nothing.
                    <Button variant="text" label={t('lineups.form.today')} onPress={() => chooseDate(new Date())} />
                )}
            </View>
            {isPickerOpen && (
                <DatePicker
                    value={value ? parseISO(value) : new Date()}
                    onSelect={(date) => onChange(formatIsoDate(date))}
                    onDismiss={() => setIsPickerOpen(false)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    field: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: FIELD_HEIGHT,
        paddingRight: SPACING.xs,
        borderWidth: 1,
        borderRadius: RADIUS.control,
    },
    button: {
        flex: 1,
        alignSelf: 'stretch',
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingLeft: SPACING.md,
        paddingVertical: SPACING.xs,
    },
    texts: { flex: 1 },
});
