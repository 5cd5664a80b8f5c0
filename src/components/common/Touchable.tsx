import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

/** A pressable that dims while pressed or disabled. Its role is `button` unless `role` says otherwise. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
    return (
        <Pressable
            role="button"
            {...props}
            style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.6 },
    disabled: { opacity: 0.4 },
});
