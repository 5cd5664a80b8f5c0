import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import isEqual from 'react-fast-compare';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { findEntrySubstitution, getPlayerLabel, isSlotSkipped, resolvePlayer, type LineupPlayer } from '../../domain/lineup';
import { PITCHER_ORDER, type Lineup, type LineupSlot, type Player } from '../../domain/records';
import { SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Icon, JerseyBadge, Numeral, PositionBadge, Touchable } from '../common';
import { describePlayer, isOffRoster } from '../field/fieldSpots';

interface SlotRowProps {
    lineup: Lineup;
    roster: readonly Player[];
    slot: LineupSlot;
    /** Without it the row is read-only. */
    onPress?: () => void;
    onLongPress?: () => void;
}

/** Returns a line such as "Batting 4th · Catcher". */
export function describeSlot(t: TFunction, { order, position }: LineupSlot): string {
    const battingText = order === PITCHER_ORDER ? t('editor.nonBattingPitcher') : t('editor.battingOrder', { order });
    return position ? `${battingText} · ${t(`positions.${position}`)}` : battingText;
}

function getCaption(t: TFunction, { lineup, roster, slot }: SlotRowProps, player: LineupPlayer): string {
    const substitution = findEntrySubstitution(lineup, player.id);
    const captions = [
        isSlotSkipped(lineup, slot) && t('editor.skipped'),
        substitution && t('editor.substituteFor', { player: getPlayerLabel(lineup, roster, substitution.outPlayerId) }),
        player.isGuest && t('editor.guest'),
        isOffRoster(player) && t('editor.notOnRoster'),
    ];
    return captions.filter(Boolean).join(' · ');
}

interface SlotContentProps {
    slot: LineupSlot;
    player: LineupPlayer | null;
    caption: string;
    emptyText: string;
    isSkipped: boolean;
    isEditable: boolean;
}

/** Compares its props by value, because each edit derives new `player` objects. */
const SlotContent = memo(function SlotContent(props: SlotContentProps): ReactElement {
    const { slot, player, caption, emptyText, isSkipped, isEditable } = props;
    const { colors } = useAppTheme();
    return (
        <>
            <Numeral size={22} color={colors.orderText} style={styles.order}>
                {slot.order === PITCHER_ORDER ? '–' : slot.order}
            </Numeral>
            {player ? (
                <JerseyBadge jerseyNumber={player.jerseyNumber} />
            ) : (
                <View style={[styles.emptyBadge, { borderColor: colors.outline }]}>
                    {isEditable && <Icon name="plus" size={20} color={colors.onSurfaceVariant} />}
                </View>
            )}
            <View style={styles.texts}>
                <Text
                    variant={player ? 'labelLarge' : 'bodyLarge'}
                    numberOfLines={2}
                    style={[!player && { color: colors.onSurfaceVariant }, isSkipped && styles.skippedName]}
                >
                    {player?.name ?? emptyText}
                </Text>
                {caption ? (
                    <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
                        {caption}
                    </Text>
                ) : null}
            </View>
            {slot.position && <PositionBadge position={slot.position} isSecondary={!player} />}
        </>
    );
}, isEqual);

export function SlotRow(props: SlotRowProps): ReactElement {
    const { lineup, roster, slot, onPress, onLongPress } = props;
    const { t } = useTranslation();
    const player = slot.playerId === null ? null : resolvePlayer(lineup, roster, slot.playerId);
    const caption = player ? getCaption(t, props, player) : '';
    const prompt = slot.order === PITCHER_ORDER ? t('editor.emptyPitcher') : t('editor.emptySlot');
    const emptyText = onPress ? prompt : t('editor.open');

    const content = (
        <SlotContent
            slot={slot}
            player={player}
            caption={caption}
            emptyText={emptyText}
            isSkipped={isSlotSkipped(lineup, slot)}
            isEditable={onPress !== undefined}
        />
    );
    if (!onPress) {
        return (
            <View accessible style={styles.row}>
                {content}
            </View>
        );
    }
    return (
        <Touchable
            aria-label={`${describeSlot(t, slot)}: ${player ? describePlayer(t, player) : emptyText}`}
            accessibilityHint={caption}
            onPress={onPress}
            onLongPress={onLongPress}
            style={styles.row}
        >
            {content}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        flex: 1,
        minHeight: 50,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingLeft: SPACING.sm,
        paddingVertical: SPACING.xs,
    },
    order: { width: 28 },
    emptyBadge: {
        width: 40,
        height: 40,
        borderRadius: 20,
        borderWidth: 1,
        borderStyle: 'dashed',
        alignItems: 'center',
        justifyContent: 'center',
    },
    texts: { flex: 1 },
    skippedName: { textDecorationLine: 'line-through' },
});
