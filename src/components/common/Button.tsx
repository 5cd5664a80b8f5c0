import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';

import { BRAND_COLORS } from '../../styles/colors';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { CompactText } from './CompactText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ButtonProps {
    label: string;
    onPress: () => void;
    variant?: 'filled' | 'accent' | 'outlined' | 'text' | 'destructive';
    icon?: IconName;
    disabled?: boolean;
    isLoading?: boolean;
    /** Keeps the label on one line, for a row of fixed height. */
    isCompact?: boolean;
    style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's button, the label wraps at large font sizes instead of being truncated. */
export function Button({
    label,
    onPress,
    variant = 'filled',
    icon,
    disabled,
    isLoading,
    isCompact,
    style,
}: ButtonProps): ReactElement {
    const { colors } = useAppTheme();
    const { color, ...containerColors } = {
        filled: { color: colors.onPrimary, backgroundColor: colors.primary },
        accent: { color: BRAND_COLORS.navy, backgroundColor: BRAND_COLORS.amber },
        outlined: { color: colors.primary, borderColor: colors.outline },
        text: { color: colors.primary },
        destructive: { color: colors.error },
    }[variant];
    const Label = isCompact ? CompactText : Text;

    return (
        <Touchable
            aria-label={label}
            aria-busy={isLoading}
            disabled={disabled || isLoading}
            onPress={onPress}
            style={[styles.button, containerColors, style]}
        >
            {isLoading ? <ActivityIndicator aria-hidden color={color} /> : icon && <Icon name={icon} color={color} size={20} />}
            <Label variant="labelLarge" style={[styles.label, { color }]}>
                {label}
            </Label>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: 48,
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.sm,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.xs,
        borderRadius: RADIUS.sheet,
        borderWidth: 1,
        borderColor: 'transparent',
    },
    label: { flexShrink: 1, textAlign: 'center' },
});
