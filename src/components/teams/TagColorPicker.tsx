import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TAG_COLORS, type TagColor } from '../../domain/records';
import { BRAND_COLORS, TAG_COLOR_VALUES } from '../../styles/colors';
import { useAppTheme } from '../../styles/theme';
import { Icon, Touchable } from '../common';

interface TagColorPickerProps {
    value: TagColor;
    onChange: (color: TagColor) => void;
}

export function TagColorPicker({ value, onChange }: TagColorPickerProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    return (
        <View role="radiogroup" aria-label={t('teams.tags.color')} style={styles.grid}>
            {TAG_COLORS.map((color) => (
                <Touchable
                    key={color}
                    role="radio"
                    aria-label={t(`teams.tags.colors.${color}`)}
                    aria-checked={color === value}
                    onPress={() => onChange(color)}
                    style={styles.cell}
                >
                    <View style={[styles.ring, color === value && { borderColor: colors.onSurface }]}>
                        <View style={[styles.swatch, { backgroundColor: TAG_COLOR_VALUES[color] }]}>
                            {color === value && <Icon name="check" size={20} color={BRAND_COLORS.white} />}
                        </View>
                    </View>
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
    cell: { width: '25%', height: 52, alignItems: 'center', justifyContent: 'center' },
    ring: { padding: 2, borderRadius: 22, borderWidth: 2, borderColor: 'transparent' },
    swatch: { width: 36, height: 36, borderRadius: 18, alignItems: 'center', justifyContent: 'center' },
});
