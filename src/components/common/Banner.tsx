import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';

import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../styles/metrics';
import { getToneColors, useAppTheme, type Tone } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const TONE_ICONS: Record<Tone, IconName> = {
    neutral: 'information-outline',
    success: 'check-circle-outline',
    warning: 'alert-outline',
    error: 'alert-circle-outline',
};

interface BannerProps {
    tone: Tone;
    message: string;
    icon?: IconName;
    action?: { label: string; onPress: () => void };
    /** Keeps the height at `MIN_TOUCH_SIZE` whatever the message, so that nothing below the banner moves. */
    hasFixedHeight?: boolean;
    role?: 'alert';
    style?: StyleProp<ViewStyle>;
}

export function Banner({ tone, message, icon, action, hasFixedHeight, role, style }: BannerProps): ReactElement {
    const { text, fill } = getToneColors(useAppTheme().colors, tone);
    const maxFontScale = hasFixedHeight ? COMPACT_FONT_SCALE : undefined;
    return (
        <View role={role} style={[styles.banner, { backgroundColor: fill }, style]}>
            <Icon name={icon ?? TONE_ICONS[tone]} color={text} size={18} />
            <Text
                variant="labelMedium"
                numberOfLines={hasFixedHeight ? 2 : undefined}
                maxFontSizeMultiplier={maxFontScale}
                style={[styles.message, !hasFixedHeight && styles.growingMessage, { color: text }]}
            >
                {message}
            </Text>
            {action && (
                <Touchable onPress={action.onPress} style={styles.action}>
                    <Text variant="titleSmall" maxFontSizeMultiplier={maxFontScale} style={{ color: text }}>
                        {action.label}
                    </Text>
                </Touchable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        minHeight: MIN_TOUCH_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        paddingHorizontal: SPACING.md,
        borderRadius: RADIUS.control,
    },
    message: { flex: 1 },
    growingMessage: { paddingVertical: SPACING.sm },
    action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, alignItems: 'flex-end', justifyContent: 'center' },
});
