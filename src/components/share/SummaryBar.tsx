import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { COMPACT_FONT_SCALE, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { BottomBar } from '../common';

interface SummaryBarProps {
    summary: string;
    /** The button that acts on what `summary` describes. */
    children: ReactNode;
}

export function SummaryBar({ summary, children }: SummaryBarProps): ReactElement {
    const { colors } = useAppTheme();
    useAnnouncement(summary);
    return (
        <View style={[styles.bar, { borderTopColor: colors.outlineVariant }]}>
            <BottomBar>
                <View style={styles.content}>
                    <Text variant="labelMedium" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.summary}>
                        {summary}
                    </Text>
                    {children}
                </View>
            </BottomBar>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { borderTopWidth: 1 },
    content: { flex: 1, gap: SPACING.sm },
    summary: { textAlign: 'center' },
});
