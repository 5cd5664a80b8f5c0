import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';

export function Card({ style, ...props }: ViewProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View {...props} style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }, style]} />
    );
}

interface CardRowProps extends ViewProps {
    isFirst: boolean;
    isLast: boolean;
}

/** One row of a card whose rows are the separate cells of a list. */
export function CardRow({ isFirst, isLast, style, ...props }: CardRowProps): ReactElement {
    return <Card {...props} style={[!isFirst && styles.openTop, !isLast && styles.openBottom, style]} />;
}

const styles = StyleSheet.create({
    card: { borderWidth: 1, borderRadius: RADIUS.card, paddingHorizontal: SPACING.md },
    openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
    openBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
