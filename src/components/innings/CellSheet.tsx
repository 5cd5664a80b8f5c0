import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { LineupEdit } from '../../domain/lineup';
import { getFieldingPositions } from '../../domain/positions';
import { isFieldingCell } from '../../domain/rotation/inningGrid';
import { findSwapPartner, setCellLock, setPlanCell, type CellChange } from '../../domain/rotation/planEdits';
import { getBlockedPositions } from '../../domain/rotation/rules';
import type { ApplyEdit } from '../../hooks/useLineupEdit';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Sheet, ToggleRow, Touchable } from '../common';
import { CellTile } from './CellTile';
import { describeCell, type PlanView, type PlanViewRow } from './planView';

interface CellOptionProps {
    view: PlanView;
    row: PlanViewRow;
    change: CellChange;
    onPress: () => void;
}

function CellOption({ view, row, change, onPress }: CellOptionProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { cell, inning } = change;
    const isSelected = row.cells[inning - 1] === cell;
    const isBlocked = !isSelected && isFieldingCell(cell) && getBlockedPositions(row.player).includes(cell);
    const partnerId = findSwapPartner(view.grid, view.roster, change)?.playerId;
    const partner = view.rows.find(({ playerId }) => playerId === partnerId);
    const caption = isBlocked ? t('innings.cellSheet.blocked') : (isSelected ? row : partner)?.shortName;
    const label = [
        cell === 'sitting' ? t('innings.cellSheet.sit') : t(`positions.${cell}`),
        isBlocked ? caption : partner && t('innings.cellSheet.swapWith', { player: partner.player.name }),
    ]
        .filter(Boolean)
        .join(t('common.listSeparator'));

    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            aria-label={label}
            disabled={isBlocked}
            onPress={onPress}
            style={[styles.option, isSelected && { borderColor: colors.primary }]}
        >
            <View style={styles.tile}>
                <CellTile
                    cell={cell}
                    label={cell === 'sitting' ? t('innings.cellSheet.sit') : cell}
                    isLocked={partner?.lockedInnings.includes(inning)}
                />
            </View>
            <Text
                variant="labelSmall"
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={[styles.caption, { color: colors.onSurfaceVariant }]}
            >
                {caption}
            </Text>
        </Touchable>
    );
}

interface CellSheetProps {
    view: PlanView;
    row: PlanViewRow;
    inning: number;
    applyEdit: ApplyEdit;
    onDismiss: () => void;
}

export function CellSheet({ view, row, inning, applyEdit, onDismiss }: CellSheetProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { playerId } = row;
    const currentCell = row.cells[inning - 1];
    const changes = [...getFieldingPositions(view.lineup.outfielderCount), 'sitting' as const].map((cell) => ({
        playerId,
        inning,
        cell,
    }));

    function applyAndDismiss(edit: LineupEdit): void {
        onDismiss();
        applyEdit(edit);
    }

    return (
        <Sheet
            title={row.player.name}
            subtitle={`${t('innings.inning', { inning })} · ${describeCell(t, currentCell)}`}
            onDismiss={onDismiss}
        >
            <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
                {t('innings.cellSheet.hint')}
            </Text>
            <View role="radiogroup" aria-label={t('innings.inning', { inning })} style={styles.options}>
                {changes.map((change) => (
                    <CellOption
                        key={change.cell}
                        view={view}
                        row={row}
                        change={change}
                        onPress={() => applyAndDismiss(setPlanCell(change))}
                    />
                ))}
            </View>
            {currentCell !== 'unplanned' && (
                <ToggleRow
                    icon="lock-outline"
                    title={t('innings.cellSheet.lock')}
                    description={t('innings.cellSheet.lockHint')}
                    isOn={row.lockedInnings.includes(inning)}
                    onChange={(isLocked) => applyAndDismiss(setCellLock({ playerId, inning, isLocked }))}
                />
            )}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    options: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        rowGap: SPACING.xs,
        marginHorizontal: -SPACING.xs,
        paddingVertical: SPACING.sm,
    },
    option: { width: '20%', padding: 2, gap: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.control + 2 },
    tile: { height: MIN_TOUCH_SIZE },
    caption: { minHeight: 16, textAlign: 'center' },
});
