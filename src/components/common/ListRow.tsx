import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';

import { SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps extends AccessibilityProps {
    title: string;
    description?: ReactNode;
    icon?: IconName;
    leading?: ReactNode;
    /** Must not hold a control when the row has `onPress`. */
    trailing?: ReactNode;
    onPress?: () => void;
    isDestructive?: boolean;
    disabled?: boolean;
    style?: StyleProp<ViewStyle>;
}

/** A row with no horizontal padding; the card or sheet around it provides that. */
export function ListRow({
    title,
    description,
    icon,
    leading,
    trailing,
    isDestructive,
    style,
    ...props
}: ListRowProps): ReactElement {
    const { colors } = useAppTheme();
    const Container = props.onPress ? Touchable : View;
    return (
        <Container {...props} style={[styles.row, style]}>
            {icon ? <Icon name={icon} color={isDestructive ? colors.error : colors.primary} /> : leading}
            <View style={styles.texts}>
                <Text variant="labelLarge" style={isDestructive && { color: colors.error }}>
                    {title}
                </Text>
                {description ? (
                    <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
                        {description}
                    </Text>
                ) : null}
            </View>
            {trailing}
        </Container>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
    texts: { flex: 1 },
});
