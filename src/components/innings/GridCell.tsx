import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { InningCell } from '../../domain/rotation/inningGrid';
import { Touchable } from '../common';
import { CellTile } from './CellTile';
import { ROW_HEIGHT } from './gridLayout';
import { describeCell, type PlanSheet } from './planView';

interface GridCellProps {
    playerId: string;
    playerName: string;
    inning: number;
    cell: InningCell;
    width: number;
    isLocked: boolean;
    hasViolation: boolean;
    /** `readOnly` is a cell of a finished game; `completed` is one that precedes the inning in progress. */
    mode: 'editable' | 'completed' | 'readOnly';
    onOpenSheet: (sheet: PlanSheet) => void;
}

/** Memoized on primitive props, so that an edit renders only the cells that it changes, of up to 180. */
export const GridCell = memo(function GridCell({
    playerId,
    playerName,
    inning,
    cell,
    width,
    isLocked,
    hasViolation,
    mode,
    onOpenSheet,
}: GridCellProps): ReactElement {
    const { t } = useTranslation();
    const showsLock = isLocked && mode === 'editable';
    const label = [
        t('innings.grid.cell', { player: playerName, inning, cell: describeCell(t, cell) }),
        showsLock && t('innings.grid.locked'),
        hasViolation && t('innings.grid.hasViolation'),
    ]
        .filter(Boolean)
        .join(t('common.listSeparator'));
    const tile = <CellTile cell={cell} isLocked={showsLock} hasViolation={hasViolation} isCompleted={mode === 'completed'} />;

    return mode === 'editable' ? (
        <Touchable
            aria-label={label}
            onPress={() => onOpenSheet(cell === 'absent' ? { type: 'player', playerId } : { type: 'cell', playerId, inning })}
            style={[styles.cell, { width }]}
        >
            {tile}
        </Touchable>
    ) : (
        <View accessible role="img" aria-label={label} style={[styles.cell, { width }]}>
            {tile}
        </View>
    );
});

const styles = StyleSheet.create({
    cell: { height: ROW_HEIGHT, padding: 2 },
});
