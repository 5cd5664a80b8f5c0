import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { BRAND_COLORS } from '../../styles/colors';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Icon, Numeral, Touchable } from '../common';
import { ROW_HEIGHT, TOTAL_COLUMN_WIDTH, type GridLayout } from './gridLayout';
import type { PlanSheet, PlanView } from './planView';

interface GridHeaderProps {
    view: PlanView;
    layout: GridLayout;
    /** The horizontal scroll offset of the cells, which the inning numbers follow. */
    scrollOffset: SharedValue<number>;
    onOpenSheet: (sheet: PlanSheet) => void;
}

export function GridHeader({
    view: { grid, lineup, isFinished },
    layout,
    scrollOffset,
    onOpenSheet,
}: GridHeaderProps): ReactElement {
    const { t } = useTranslation();
    const { colors, typefaces } = useAppTheme();
    const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollOffset.get() }] }));
    const innings = Array.from({ length: grid.inningCount }, (_, index) => index + 1);

    return (
        <View style={[styles.header, { borderColor: colors.outlineVariant }]}>
            {isFinished ? (
                <View style={{ width: layout.nameWidth }} />
            ) : (
                <Touchable
                    aria-label={`${t('innings.inningCount', { count: grid.inningCount })}: ${t('innings.gameSheet.title')}`}
                    onPress={() => onOpenSheet({ type: 'game' })}
                    style={[styles.inningCount, { width: layout.nameWidth }]}
                >
                    <Text
                        numberOfLines={1}
                        allowFontScaling={false}
                        style={[typefaces.caption, styles.inningCountText, { color: colors.primary }]}
                    >
                        {t('innings.grid.inningCount', { count: grid.inningCount })}
                    </Text>
                    <Icon name="menu-down" size={16} color={colors.primary} />
                </Touchable>
            )}
            <View style={styles.viewport}>
                <Animated.View style={[styles.innings, { width: layout.cellWidth * grid.inningCount }, scrollStyle]}>
                    {innings.map((inning) => {
                        const isInProgress = lineup.game !== null && !isFinished && inning === grid.currentInning;
                        return (
                            <Touchable
                                key={inning}
                                aria-label={t('innings.grid.showInning', { inning })}
                                onPress={() => onOpenSheet({ type: 'inning', inning })}
                                style={[styles.inning, { width: layout.cellWidth }]}
                            >
                                <View
                                    style={[
                                        styles.inningNumber,
                                        { backgroundColor: isInProgress ? BRAND_COLORS.amber : colors.primaryContainer },
                                    ]}
                                >
                                    <Numeral size={16} color={isInProgress ? BRAND_COLORS.navy : colors.onPrimaryContainer}>
                                        {inning}
                                    </Numeral>
                                </View>
                            </Touchable>
                        );
                    })}
                </Animated.View>
            </View>
            <Text
                numberOfLines={1}
                allowFontScaling={false}
                style={[typefaces.caption, styles.total, { color: colors.onSurfaceVariant }]}
            >
                {t('innings.grid.sits')}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
    inningCount: { height: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.sm },
    inningCountText: { fontSize: 14 },
    viewport: { flex: 1, overflow: 'hidden' },
    innings: { flexDirection: 'row' },
    inning: { height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
    inningNumber: { width: 28, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
    total: { width: TOTAL_COLUMN_WIDTH, fontSize: 12, textAlign: 'center', textTransform: 'uppercase' },
});
