import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../styles/theme';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

/** The picture of a switch, for a pressable with `role="switch"` whose label is part of the touch target. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View style={[styles.track, isOn && styles.trackOn, { backgroundColor: isOn ? colors.primary : colors.outline }]}>
            <View style={[styles.thumb, { backgroundColor: colors.surface }]}>
                {isOn && <Icon name="check" size={14} color={colors.primary} />}
            </View>
        </View>
    );
}

export function CheckboxIndicator({ isOn }: { isOn: boolean }): ReactElement {
    const { colors } = useAppTheme();
    return (
        <Icon name={isOn ? 'checkbox-marked' : 'checkbox-blank-outline'} color={isOn ? colors.primary : colors.onSurfaceVariant} />
    );
}

interface ToggleRowProps extends Omit<ListRowProps, 'onPress' | 'trailing' | 'role'> {
    role?: 'switch' | 'checkbox' | 'radio';
    isOn: boolean;
    onChange: (isOn: boolean) => void;
}

/** A whole row that acts as a switch, a checkbox or a radio button. */
export function ToggleRow({ role = 'switch', isOn, onChange, ...rowProps }: ToggleRowProps): ReactElement {
    const { colors } = useAppTheme();
    const indicators = {
        switch: <SwitchIndicator isOn={isOn} />,
        checkbox: <CheckboxIndicator isOn={isOn} />,
        radio: <Icon name={isOn ? 'radiobox-marked' : 'radiobox-blank'} color={isOn ? colors.primary : colors.onSurfaceVariant} />,
    };
    return <ListRow {...rowProps} role={role} aria-checked={isOn} onPress={() => onChange(!isOn)} trailing={indicators[role]} />;
}

const styles = StyleSheet.create({
    track: { width: 46, padding: 3, borderRadius: 14, alignItems: 'flex-start' },
    trackOn: { alignItems: 'flex-end' },
    thumb: { width: 22, height: 22, borderRadius: 11, alignItems: 'center', justifyContent: 'center' },
});
