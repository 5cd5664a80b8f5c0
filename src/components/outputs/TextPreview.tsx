import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';

export function TextPreview({ text }: { text: string }): ReactElement {
    const { colors } = useAppTheme();
    return (
        <ScrollView
            tabIndex={0}
            style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
            contentContainerStyle={styles.content}
        >
            <Text selectable variant="bodyLarge">
                {text}
            </Text>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    card: { flex: 1, borderWidth: 1, borderRadius: RADIUS.card },
    content: { padding: SPACING.lg },
});
