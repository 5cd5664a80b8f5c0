import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { CompactText } from './CompactText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
    /** The accessibility label of the group. */
    label: string;
    options: { value: Value; label: string }[];
    value: Value;
    onChange: (value: Value) => void;
    style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({ label, options, value, onChange, style }: SegmentedControlProps<Value>): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.primaryContainer }, style]}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.label}
                        role="radio"
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        style={styles.segment}
                    >
                        <View collapsable={false} style={[styles.thumb, isSelected && { backgroundColor: colors.selectedSegment }]}>
                            <CompactText
                                variant="titleSmall"
                                style={{ color: isSelected ? colors.onSelectedSegment : colors.onSurfaceVariant }}
                            >
                                {option.label}
                            </CompactText>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    track: { flexDirection: 'row', borderRadius: RADIUS.control + 2 },
    segment: { flex: 1, height: MIN_TOUCH_SIZE, padding: 3 },
    thumb: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
