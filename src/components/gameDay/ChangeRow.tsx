import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { findSlotByOrder, getPlayerLabel, resolvePlayer } from '../../domain/lineup';
import { PITCHER_ORDER, type LineupSlot } from '../../domain/records';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Icon, Numeral, PositionBadge, Touchable } from '../common';
import type { EditorContext } from '../editor/editorContext';

interface ChangeRowProps {
    editor: EditorContext;
    /** The slot after the pending changes. */
    slot: LineupSlot;
    isLeaving: boolean;
    onPressPlayer: () => void;
    onPressPosition: () => void;
}

/** One slot of the preview, with how it differs from the saved lineup. */
export function ChangeRow({
    editor: { lineup, roster },
    slot,
    isLeaving,
    onPressPlayer,
    onPressPosition,
}: ChangeRowProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { order, playerId, position } = slot;
    const savedSlot = findSlotByOrder(lineup, order);
    const player = playerId === null ? null : resolvePlayer(lineup, roster, playerId);
    const name = player?.name ?? t('editor.open');

    function describeDifference(): string | null {
        if (isLeaving) {
            return t('gameDay.changes.leaves');
        }
        if (!player || !savedSlot?.playerId) {
            return null;
        }
        if (savedSlot.playerId !== playerId) {
            return t('editor.substituteFor', { player: getPlayerLabel(lineup, roster, savedSlot.playerId) });
        }
        return savedSlot.position === position ? null : t('gameDay.changes.was', { position: savedSlot.position });
    }

    const difference = describeDifference();
    return (
        <View style={[styles.row, difference !== null && { backgroundColor: colors.warningContainer }]}>
            <Touchable
                aria-label={t('gameDay.changes.changePlayer', { name })}
                accessibilityHint={difference ?? undefined}
                disabled={position === null}
                onPress={onPressPlayer}
                style={styles.player}
            >
                <Numeral size={20} color={difference ? colors.warning : colors.orderText} style={styles.number}>
                    {order === PITCHER_ORDER ? '–' : order}
                </Numeral>
                <View style={styles.texts}>
                    <Text variant="labelLarge" style={isLeaving && styles.leavingName}>
                        {player?.jerseyNumber ? `#${player.jerseyNumber} ${name}` : name}
                    </Text>
                    {difference && (
                        <Text variant="bodySmall" style={{ color: colors.warning }}>
                            {difference}
                        </Text>
                    )}
                </View>
            </Touchable>
            {position && (
                <Touchable
                    aria-label={t('gameDay.changes.changePosition', { name, position })}
                    disabled={!player}
                    onPress={onPressPosition}
                    style={styles.position}
                >
                    <PositionBadge position={position} isSecondary={isLeaving} />
                    <Icon name="menu-down" size={20} color={colors.onSurfaceVariant} />
                </Touchable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        marginHorizontal: -SPACING.sm,
        marginBottom: 2,
        paddingHorizontal: SPACING.xs,
        borderRadius: RADIUS.control,
    },
    player: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    number: { width: 28 },
    texts: { flex: 1, paddingVertical: 2 },
    leavingName: { textDecorationLine: 'line-through' },
    position: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.sm },
});
