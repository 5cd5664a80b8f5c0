import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { IconButton } from '../common';

interface StepperProps {
    /** States `value` in words. */
    label: string;
    decrementLabel: string;
    incrementLabel: string;
    value: number;
    min: number;
    max: number;
    onChange: (value: number) => void;
}

/** A number that belongs to the `ToggleRow` above it. */
export function Stepper({ label, decrementLabel, incrementLabel, value, min, max, onChange }: StepperProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View style={styles.stepper}>
            <View aria-live="polite" style={styles.label}>
                <Text variant="bodyLarge">{label}</Text>
            </View>
            <IconButton
                icon="minus-circle-outline"
                color={colors.primary}
                label={decrementLabel}
                disabled={value <= min}
                onPress={() => onChange(value - 1)}
            />
            <IconButton
                icon="plus-circle-outline"
                color={colors.primary}
                label={incrementLabel}
                disabled={value >= max}
                onPress={() => onChange(value + 1)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    // The margin aligns the last icon with the control of the row above.
    stepper: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.lg, marginRight: -10 },
    label: { flex: 1 },
});
