import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { Player } from '../../domain/records';
import { countTotalInnings, SEASON_CATEGORIES, type InningTotals } from '../../domain/rotation/seasonTotals';
import { useInningColors } from '../../styles/inningColors';
import { COMPACT_FONT_SCALE, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { JerseyBadge, Numeral } from '../common';

/** Names the colors of the bars and of the counts below them. */
export function SeasonLegend(): ReactElement {
    const { t } = useTranslation();
    const inningColors = useInningColors();
    return (
        <View aria-hidden style={styles.legend}>
            {SEASON_CATEGORIES.map((category) => (
                <View key={category} style={styles.entry}>
                    <View style={[styles.swatch, { backgroundColor: inningColors[category].bar }]} />
                    <Text variant="bodySmall" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                        {t(`innings.season.categories.${category}`)}
                    </Text>
                </View>
            ))}
        </View>
    );
}

interface SeasonRowProps {
    player: Player;
    totals: InningTotals;
    /** The inning count of a bar that fills the row. */
    maxInningCount: number;
}

export function SeasonRow({ player, totals, maxInningCount }: SeasonRowProps): ReactElement {
    const { t } = useTranslation();
    const { colors, typefaces } = useAppTheme();
    const inningColors = useInningColors();
    const inningCount = countTotalInnings(totals);
    const counts = SEASON_CATEGORIES.map((category) => `${t(`innings.season.categories.${category}`)} ${totals[category]}`);

    return (
        <View
            accessible
            role="img"
            tabIndex={0}
            aria-label={`${player.name}: ${counts.join(t('common.listSeparator'))}`}
            style={styles.row}
        >
            <JerseyBadge jerseyNumber={player.jerseyNumber} />
            <View style={styles.details}>
                <View style={styles.heading}>
                    <Text variant="labelLarge" numberOfLines={1} style={styles.name}>
                        {player.name}
                    </Text>
                    <Text variant="bodySmall" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={{ color: colors.onSurfaceVariant }}>
                        {t('innings.inningCount', { count: inningCount })}
                    </Text>
                </View>
                <View style={[styles.bar, { backgroundColor: colors.background }]}>
                    {SEASON_CATEGORIES.filter((category) => totals[category] > 0).map((category) => (
                        <View
                            key={category}
                            style={[
                                styles.segment,
                                {
                                    width: `${(100 * totals[category]) / maxInningCount}%`,
                                    backgroundColor: inningColors[category].bar,
                                    borderColor: colors.surface,
                                },
                            ]}
                        />
                    ))}
                </View>
                <View style={styles.counts}>
                    {SEASON_CATEGORIES.map((category) => (
                        <View key={category} style={styles.count}>
                            <View style={[styles.swatch, { backgroundColor: inningColors[category].bar }]} />
                            <Text
                                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                                style={[typefaces.caption, styles.shortName, { color: colors.onSurfaceVariant }]}
                            >
                                {t(`innings.season.shortCategories.${category}`)}
                            </Text>
                            <Numeral size={15} color={totals[category] === 0 ? colors.onSurfaceVariant : colors.onSurface}>
                                {totals[category]}
                            </Numeral>
                        </View>
                    ))}
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    legend: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: SPACING.md,
        paddingTop: SPACING.xs,
        paddingBottom: SPACING.md,
    },
    entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    swatch: { width: 10, height: 10, borderRadius: 3 },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
    details: { flex: 1, gap: SPACING.xs },
    heading: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
    name: { flex: 1 },
    bar: { height: 14, flexDirection: 'row', borderRadius: 4, overflow: 'hidden' },
    segment: { borderRightWidth: 1 },
    counts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
    count: { flexDirection: 'row', alignItems: 'center', gap: 3 },
    shortName: { fontSize: 12 },
});
