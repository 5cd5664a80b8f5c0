import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { BRAND_COLORS } from '../../styles/colors';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../../styles/metrics';
import { Icon, Touchable } from '../common';

export function ImportByCodeButton(): ReactElement {
    const { t } = useTranslation();
    return (
        <Touchable onPress={() => router.navigate('/import')} style={styles.button}>
            <Icon name="tray-arrow-down" size={20} color={BRAND_COLORS.white} />
            <Text variant="labelMedium" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.label}>
                {t('lineups.importByCode')}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 6, paddingRight: SPACING.md },
    label: { color: BRAND_COLORS.white },
});
