import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { COMPACT_FONT_SCALE, RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Icon, IconButton } from '../common';

interface SearchFieldProps {
    value: string;
    onChange: (value: string) => void;
}

export function SearchField({ value, onChange }: SearchFieldProps): ReactElement {
    const { t } = useTranslation();
    const { colors, typefaces } = useAppTheme();
    const [isFocused, setIsFocused] = useState(false);
    return (
        <View
            style={[
                styles.field,
                { backgroundColor: colors.surface, borderColor: isFocused ? colors.primary : colors.outlineVariant },
            ]}
        >
            <Icon name="magnify" color={colors.onSurfaceVariant} />
            <TextInput
                role="searchbox"
                aria-label={t('players.search')}
                placeholder={t('players.search')}
                placeholderTextColor={colors.onSurfaceVariant}
                cursorColor={colors.primary}
                value={value}
                onChangeText={onChange}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                autoCapitalize="none"
                spellCheck={false}
                returnKeyType="search"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={[styles.input, typefaces.regular, { color: colors.onSurface }]}
            />
            {value !== '' && <IconButton icon="close-circle" label={t('players.clearSearch')} onPress={() => onChange('')} />}
        </View>
    );
}

const styles = StyleSheet.create({
    field: {
        flexDirection: 'row',
        alignItems: 'center',
        marginHorizontal: SPACING.lg,
        paddingLeft: SPACING.lg,
        paddingRight: SPACING.xs,
        borderRadius: RADIUS.pill,
        borderWidth: 1,
    },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: 46,
        paddingHorizontal: SPACING.sm,
        fontSize: 16,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
});
