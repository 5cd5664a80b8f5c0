import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { Position } from '../../domain/positions';
import type { TagColor } from '../../domain/records';
import { TAG_COLOR_VALUES } from '../../styles/colors';
import { RADIUS, SPACING } from '../../styles/metrics';
import { getToneColors, useAppTheme, type Tone } from '../../styles/theme';
import { Icon } from './Icon';
import { Numeral } from './Numeral';

export function StatusBadge({ label, tone }: { label: string; tone: Tone }): ReactElement {
    const { text, fill } = getToneColors(useAppTheme().colors, tone);
    return (
        <View style={[styles.status, { backgroundColor: fill }]}>
            <Text variant="labelSmall" style={{ color: text }}>
                {label}
            </Text>
        </View>
    );
}

export const JerseyBadge = memo(function JerseyBadge({ jerseyNumber }: { jerseyNumber: string }): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View style={[styles.jersey, { backgroundColor: colors.primaryContainer }]}>
            {jerseyNumber ? (
                <Numeral size={19} color={colors.onPrimaryContainer}>
                    {jerseyNumber}
                </Numeral>
            ) : (
                <Icon name="account" size={22} color={colors.onPrimaryContainer} />
            )}
        </View>
    );
});

interface PositionBadgeProps {
    position: Position;
    isSecondary?: boolean;
}

export const PositionBadge = memo(function PositionBadge({ position, isSecondary }: PositionBadgeProps): ReactElement {
    const { colors } = useAppTheme();
    const fill = { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer };
    return (
        <View style={[styles.position, isSecondary ? { borderColor: colors.outlineVariant } : fill]}>
            <Numeral size={15} color={isSecondary ? colors.onSurfaceVariant : colors.onPrimaryContainer}>
                {position}
            </Numeral>
        </View>
    );
});

export function TagDot({ color }: { color: TagColor }): ReactElement {
    return <View style={[styles.dot, { backgroundColor: TAG_COLOR_VALUES[color] }]} />;
}

const styles = StyleSheet.create({
    status: { paddingHorizontal: SPACING.sm, paddingVertical: 3, borderRadius: RADIUS.badge },
    jersey: { width: 40, height: 40, borderRadius: 20, alignItems: 'center', justifyContent: 'center' },
    position: { width: 38, height: 28, borderRadius: RADIUS.badge, borderWidth: 1, alignItems: 'center', justifyContent: 'center' },
    dot: { width: 9, height: 9, borderRadius: 5 },
});
