import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPositionGroup, isFieldingCell, type InningCell } from '../../domain/rotation/inningGrid';
import { BRAND_COLORS } from '../../styles/colors';
import { useInningColors } from '../../styles/inningColors';
import { useAppTheme } from '../../styles/theme';
import { Icon, Numeral } from '../common';

interface CellTileProps {
    cell: InningCell;
    /** Replaces the cell's own text. */
    label?: string;
    isLocked?: boolean;
    hasViolation?: boolean;
    /** A completed inning has no fill, which sets it apart from the innings that can still change. */
    isCompleted?: boolean;
}

/** The picture of one cell, which fills its parent. */
export function CellTile({ cell, label, isLocked, hasViolation, isCompleted }: CellTileProps): ReactElement {
    const { colors } = useAppTheme();
    const inningColors = useInningColors();
    const group = isFieldingCell(cell) ? getPositionGroup(cell) : 'bench';
    const { text, fill } = isCompleted ? inningColors.bench : inningColors[group];
    const isBattery = group === 'pitcher' || group === 'catcher';

    return (
        <View
            style={[
                styles.tile,
                { backgroundColor: cell === 'unplanned' ? colors.background : fill },
                cell === 'sitting' && !isCompleted && [styles.sitting, { borderColor: inningColors.bench.bar }],
                hasViolation && [styles.violation, { borderColor: colors.error }],
            ]}
        >
            {cell === 'absent' && <Icon name="account-off-outline" size={16} color={colors.outline} />}
            {cell === 'unplanned' && <Icon name="plus" size={14} color={colors.outline} />}
            {(cell === 'sitting' || isFieldingCell(cell)) && (
                <Numeral size={16} color={text}>
                    {label ?? (cell === 'sitting' ? '–' : cell)}
                </Numeral>
            )}
            {isLocked && (
                <View style={styles.lock}>
                    <Icon name="lock" size={11} color={isBattery ? BRAND_COLORS.amber : text} />
                </View>
            )}
            {hasViolation && (
                <View style={[styles.alert, { backgroundColor: colors.surface }]}>
                    <Icon name="alert-circle" size={14} color={colors.error} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 8 },
    sitting: { borderWidth: 1, borderStyle: 'dashed' },
    violation: { borderWidth: 2, borderStyle: 'solid' },
    lock: { position: 'absolute', top: 1, right: 1 },
    alert: { position: 'absolute', top: -4, left: -4, borderRadius: 7 },
});
