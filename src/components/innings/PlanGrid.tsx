import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { COMPACT_FONT_SCALE, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Card, Numeral, Touchable } from '../common';
import { GridCell } from './GridCell';
import { GridHeader } from './GridHeader';
import { getGridLayout, ROW_HEIGHT, TOTAL_COLUMN_WIDTH } from './gridLayout';
import type { PlanSheet, PlanView, PlanViewRow } from './planView';

/** Below this width, six innings need most of the page margin too. */
const NARROW_WINDOW_WIDTH = 380;

interface PlanGridProps {
    view: PlanView;
    onOpenSheet: (sheet: PlanSheet) => void;
}

function PlayerName({ row, onPress }: { row: PlanViewRow; onPress: () => void }): ReactElement {
    const { colors } = useAppTheme();
    return (
        <Touchable aria-label={`${row.order}. ${row.player.name}`} onPress={onPress} style={styles.name}>
            <Numeral size={13} color={colors.onSurfaceVariant} maxFontSizeMultiplier={1} style={styles.order}>
                {row.order}
            </Numeral>
            <Text variant="labelMedium" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.nameText}>
                {row.shortName}
            </Text>
        </Touchable>
    );
}

function BenchTotal({ row: { player, benchCount } }: { row: PlanViewRow }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    return (
        <View
            accessible
            role="img"
            aria-label={t('innings.grid.benchCount', { player: player.name, count: benchCount })}
            style={styles.total}
        >
            <Numeral size={16} color={colors.onSurface}>
                {benchCount}
            </Numeral>
        </View>
    );
}

/** Batters down and innings across. The names, the totals and the inning numbers stay in view while the cells scroll. */
export function PlanGrid({ view, onOpenSheet }: PlanGridProps): ReactElement {
    const { grid, rows, review, isFinished } = view;
    const { colors } = useAppTheme();
    const window = useWindowDimensions();
    const [size, handleLayout] = useLayoutSize();
    const layout = getGridLayout(size?.width ?? window.width, grid.inningCount, window.fontScale);
    const scrollOffset = useSharedValue(0);
    const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.x));
    const violationKeys = new Set(review.violations.map(({ playerId, inning }) => `${playerId}/${inning}`));
    const pastMode = isFinished ? 'readOnly' : 'completed';

    // During a game, the inning in progress is the second visible column.
    const cellScroller = useRef<Animated.ScrollView>(null);
    const currentInningOffset = isFinished ? 0 : Math.max(grid.currentInning - 2, 0) * layout.cellWidth;
    const scrollToCurrentInning = useCallback(() => {
        cellScroller.current?.scrollTo({ x: currentInningOffset, animated: false });
    }, [currentInningOffset]);
    useEffect(scrollToCurrentInning, [scrollToCurrentInning]);

    return (
        <Card style={[styles.card, window.width < NARROW_WINDOW_WIDTH && styles.widenedCard]}>
            <View onLayout={handleLayout}>
                <GridHeader view={view} layout={layout} scrollOffset={scrollOffset} onOpenSheet={onOpenSheet} />
            </View>
            <ScrollView contentContainerStyle={styles.body}>
                <View style={{ width: layout.nameWidth }}>
                    {rows.map((row) => (
                        <PlayerName
                            key={row.playerId}
                            row={row}
                            onPress={() => onOpenSheet({ type: 'player', playerId: row.playerId })}
                        />
                    ))}
                </View>
                <Animated.ScrollView
                    ref={cellScroller}
                    horizontal
                    bounces={false}
                    onScroll={handleScroll}
                    onContentSizeChange={scrollToCurrentInning}
                    scrollEventThrottle={16}
                    style={styles.cells}
                >
                    <View>
                        {rows.map(({ playerId, player, cells, lockedInnings }) => (
                            <View key={playerId} style={styles.row}>
                                {cells.map((cell, index) => (
                                    <GridCell
                                        key={index}
                                        playerId={playerId}
                                        playerName={player.name}
                                        inning={index + 1}
                                        cell={cell}
                                        width={layout.cellWidth}
                                        isLocked={lockedInnings.includes(index + 1)}
                                        hasViolation={violationKeys.has(`${playerId}/${index + 1}`)}
                                        mode={index < grid.completedInningCount ? pastMode : 'editable'}
                                        onOpenSheet={onOpenSheet}
                                    />
                                ))}
                            </View>
                        ))}
                    </View>
                </Animated.ScrollView>
                <View>
                    {rows.map((row) => (
                        <BenchTotal key={row.playerId} row={row} />
                    ))}
                </View>
            </ScrollView>
            {layout.isScrollable && <View style={[styles.totalDivider, { backgroundColor: colors.outline }]} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexShrink: 1, paddingHorizontal: 0, overflow: 'hidden' },
    widenedCard: { marginHorizontal: -10 },
    body: { flexDirection: 'row', paddingVertical: SPACING.xs },
    name: { height: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 2, paddingLeft: SPACING.xs },
    order: { width: 15 },
    nameText: { flex: 1 },
    cells: { flex: 1 },
    row: { flexDirection: 'row' },
    totalDivider: { position: 'absolute', top: 0, bottom: 0, right: TOTAL_COLUMN_WIDTH, width: StyleSheet.hairlineWidth },
    total: { width: TOTAL_COLUMN_WIDTH, height: ROW_HEIGHT, justifyContent: 'center' },
});
