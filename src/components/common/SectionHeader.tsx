import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { Text } from 'react-native-paper';

import { SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';

interface SectionHeaderProps {
    title: string;
    style?: StyleProp<TextStyle>;
}

export function SectionHeader({ title, style }: SectionHeaderProps): ReactElement {
    const { colors, typefaces } = useAppTheme();
    return (
        <Text role="heading" style={[styles.title, typefaces.caption, { color: colors.onSurfaceVariant }, style]}>
            {title}
        </Text>
    );
}

const styles = StyleSheet.create({
    title: { fontSize: 14, lineHeight: 18, letterSpacing: 1, textTransform: 'uppercase', paddingVertical: SPACING.sm },
});
