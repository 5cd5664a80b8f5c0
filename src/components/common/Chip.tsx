import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { TagColor } from '../../domain/records';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { TagDot } from './Badges';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
    label: string;
    onPress: () => void;
    /** Leave undefined for a chip that is a plain button. */
    isSelected?: boolean;
    role?: 'radio' | 'checkbox';
    tagColor?: TagColor;
    icon?: IconName;
    accessibilityLabel?: string;
}

export function Chip({
    label,
    onPress,
    isSelected,
    role = 'checkbox',
    tagColor,
    icon,
    accessibilityLabel,
}: ChipProps): ReactElement {
    const { colors } = useAppTheme();
    const color = isSelected ? colors.onPrimary : colors.onSurface;
    const fill = isSelected
        ? { backgroundColor: colors.primary, borderColor: colors.primary }
        : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
    return (
        <Touchable
            role={isSelected === undefined ? 'button' : role}
            aria-checked={isSelected}
            aria-label={accessibilityLabel ?? label}
            onPress={onPress}
            style={styles.touchTarget}
        >
            <View style={[styles.chip, fill]}>
                {tagColor && <TagDot color={tagColor} />}
                {icon && <Icon name={icon} size={16} color={color} />}
                <Text
                    variant="labelMedium"
                    numberOfLines={1}
                    maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                    style={[styles.label, { color }]}
                >
                    {label}
                </Text>
            </View>
        </Touchable>
    );
}

/** One line of chips that scrolls sideways from screen edge to screen edge. */
export function ChipScroller({ children }: { children: ReactNode }): ReactElement {
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={styles.scrollerContent}
        >
            {children}
        </ScrollView>
    );
}

/** Chips that wrap onto several lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
    return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
    touchTarget: { minHeight: MIN_TOUCH_SIZE, maxWidth: 280, justifyContent: 'center' },
    chip: {
        height: 34,
        minWidth: MIN_TOUCH_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        paddingHorizontal: 13,
        borderRadius: RADIUS.pill,
        borderWidth: 1,
    },
    label: { flexShrink: 1 },
    scroller: { flexGrow: 0, flexShrink: 0 },
    scrollerContent: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
    group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
