import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SPACING } from '../../styles/metrics';
import { getToneColors, useAppTheme, type Tone } from '../../styles/theme';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
    icon: IconName;
    title: string;
    message: string;
    tone?: Tone;
    /** The buttons for what to do next. */
    children?: ReactNode;
}

/** Fills the page when there is nothing to show, or when something failed. */
export function EmptyState({ icon, title, message, tone = 'neutral', children }: EmptyStateProps): ReactElement {
    const { colors } = useAppTheme();
    const { text, fill } = getToneColors(colors, tone);
    return (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
            <View style={[styles.iconCircle, { backgroundColor: fill }]}>
                <Icon name={icon} size={48} color={text} />
            </View>
            <Text role="heading" variant="headlineSmall" style={styles.text}>
                {title}
            </Text>
            <Text variant="bodyLarge" style={[styles.text, { color: colors.onSurfaceVariant }]}>
                {message}
            </Text>
            <View style={styles.actions}>{children}</View>
        </ScrollView>
    );
}

export function LoadingState({ message }: { message?: string }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    return (
        <View aria-live="polite" style={styles.container}>
            <ActivityIndicator aria-hidden size="large" color={colors.primary} />
            <Text variant="bodyLarge" style={[styles.text, { color: colors.onSurfaceVariant }]}>
                {message ?? t('common.loading')}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, padding: SPACING.xl },
    iconCircle: {
        width: 96,
        height: 96,
        borderRadius: 48,
        alignItems: 'center',
        justifyContent: 'center',
        marginBottom: SPACING.sm,
    },
    text: { maxWidth: 320, textAlign: 'center' },
    actions: { width: '100%', maxWidth: 280, gap: SPACING.md, marginTop: SPACING.lg },
});
