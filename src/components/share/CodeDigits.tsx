import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CODE_LENGTH } from '../../domain/share';
import { BRAND_COLORS } from '../../styles/colors';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Numeral } from '../common';

interface CodeDigitsProps {
    digits: string;
    /** Marks the tile that the next typed digit fills. */
    isFocused?: boolean;
}

/** A code as scoreboard tiles. It is hidden from screen readers; the view or input around it carries the code. */
export function CodeDigits({ digits, isFocused }: CodeDigitsProps): ReactElement {
    const { colors, dark } = useAppTheme();
    const tileColors = dark
        ? { backgroundColor: colors.surface, borderColor: colors.outlineVariant }
        : { backgroundColor: BRAND_COLORS.navy, borderColor: BRAND_COLORS.navy };

    return (
        <View aria-hidden style={styles.row}>
            {Array.from({ length: CODE_LENGTH }, (_, index) => (
                <View key={index} style={[styles.tile, tileColors]}>
                    {isFocused && index === digits.length ? (
                        <View style={styles.cursor} />
                    ) : (
                        <Numeral size={64} color={BRAND_COLORS.amber}>
                            {digits.charAt(index)}
                        </Numeral>
                    )}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm + 2 },
    tile: {
        flexShrink: 1,
        width: 70,
        height: 96,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderRadius: RADIUS.card,
    },
    cursor: { width: 3, height: 48, borderRadius: 2, backgroundColor: BRAND_COLORS.amber },
});
