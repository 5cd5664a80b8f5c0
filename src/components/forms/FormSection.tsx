import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { SectionHeader } from '../common';

interface FormSectionProps {
    title: string;
    hint?: string;
    children: ReactNode;
}

export function FormSection({ title, hint, children }: FormSectionProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View style={styles.section}>
            <SectionHeader title={title} style={styles.title} />
            {children}
            {hint ? (
                <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
                    {hint}
                </Text>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: SPACING.xs },
    title: { paddingVertical: SPACING.xs },
});
