import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
    autoFillLineup,
    copyLastLineup,
    countMissingBatters,
    findSlotByPosition,
    getLineupIssues,
    getPlayerLabel,
    isLineupEmpty,
} from '../../domain/lineup';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ApplyEdit } from '../../hooks/useLineupEdit';
import { selectLastLineup, useAppSelector } from '../../state';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../styles/metrics';
import { Banner, Button, IconButton } from '../common';
import { GameBar } from '../gameDay/GameBar';
import { useGameControls } from '../gameDay/useGameControls';
import type { DragSource } from './drag/useDragController';
import type { EditorContext } from './editorContext';
import type { Selection } from './useSelection';
import { useTapCooldown } from './useTapCooldown';

/** Returns the empty string for a complete lineup. */
function describeIssues(t: TFunction, { lineup, roster }: EditorContext): string {
    const { openPositions, emptyOrders, duplicatePlayerIds } = getLineupIssues(lineup);
    const missingBatterCount = emptyOrders.length === 0 ? countMissingBatters(lineup, roster) : 0;
    const separator = t('common.listSeparator');
    const duplicates = duplicatePlayerIds.map((playerId) => getPlayerLabel(lineup, roster, playerId));
    const parts = [
        duplicates.length > 0 && t('editor.banner.duplicates', { players: duplicates.join(separator) }),
        openPositions.length > 0 && t('editor.banner.openPositions', { positions: openPositions.join(separator) }),
        emptyOrders.length > 0 && t('editor.banner.emptyOrders', { orders: emptyOrders.join(', ') }),
        missingBatterCount > 0 && t('editor.banner.missingBatters', { count: missingBatterCount }),
    ];
    return parts.filter(Boolean).join(' · ');
}

function SelectionStatus({
    editor,
    source,
    onClear,
}: {
    editor: EditorContext;
    source: DragSource;
    onClear: () => void;
}): ReactElement {
    const { t } = useTranslation();
    const { lineup, roster, setSheet } = editor;
    const slot = source.from && findSlotByPosition(lineup, source.from);
    const message = t('editor.banner.selected', { player: getPlayerLabel(lineup, roster, source.playerId) });
    useAnnouncement(message);
    const action = slot
        ? {
              label: t('editor.actions.substitute'),
              onPress: () => setSheet({ type: 'picker', target: { type: 'substitute', order: slot.order } }),
          }
        : { label: t('common.cancel'), onPress: onClear };
    return (
        <>
            <Banner
                hasFixedHeight
                role="alert"
                tone="neutral"
                icon="gesture-tap"
                message={message}
                action={action}
                style={styles.fill}
            />
            {slot && (
                <IconButton
                    icon="dots-horizontal"
                    label={t('editor.playerOptions')}
                    onPress={() => setSheet({ type: 'slotActions', order: slot.order })}
                />
            )}
        </>
    );
}

function EmptyLineupStatus({ editor: { lineup, roster, applyEdit, setSheet } }: { editor: EditorContext }): ReactElement {
    const { t } = useTranslation();
    const lastLineup = useAppSelector((state) => selectLastLineup(state, lineup.teamId, lineup.id));
    const autoFill = { label: t('editor.autoFill'), onPress: () => applyEdit(autoFillLineup()) };

    if (roster.length === 0) {
        const addPlayers = { label: t('editor.addPlayers'), onPress: () => setSheet({ type: 'addPlayers' }) };
        return (
            <Banner hasFixedHeight tone="warning" message={t('editor.banner.noPlayers')} action={addPlayers} style={styles.fill} />
        );
    }
    if (!lastLineup) {
        return <Banner hasFixedHeight tone="warning" message={t('editor.banner.empty')} action={autoFill} style={styles.fill} />;
    }
    return (
        <>
            <Button
                isCompact
                variant="accent"
                icon="history"
                label={t('editor.copyLastLineup')}
                onPress={() => applyEdit(copyLastLineup(lastLineup))}
                style={styles.button}
            />
            <Button isCompact variant="outlined" icon="auto-fix" {...autoFill} style={styles.button} />
        </>
    );
}

function LineupStatus({ editor }: { editor: EditorContext }): ReactElement {
    const { t } = useTranslation();
    const { nextInning } = useGameControls(editor);
    const { lineup, applyEdit } = editor;
    if (isLineupEmpty(lineup) && !lineup.game) {
        return <EmptyLineupStatus editor={editor} />;
    }
    const issues = describeIssues(t, editor);
    if (!issues || lineup.game?.isFinished) {
        return <GameBar editor={editor} />;
    }
    const message = lineup.game ? `${t('gameDay.game.inning', { inning: lineup.game.inning })} · ${issues}` : issues;
    const autoFill = { label: t('editor.autoFill'), onPress: () => applyEdit(autoFillLineup()) };
    return (
        <>
            <Banner hasFixedHeight tone="warning" message={message} action={autoFill} style={styles.fill} />
            {lineup.game && <IconButton icon="skip-next-outline" {...nextInning} />}
        </>
    );
}

/**
 * The validation banner's row. Its height never changes, so nothing moves under a finger. After each of its edits it ignores
 * the second tap of a double tap, because "Auto-fill", "Start game" and "Next inning" appear at the same coordinates.
 */
export function StatusRow({ editor, selection }: { editor: EditorContext; selection?: Selection }): ReactElement {
    const [isCoolingDown, startCooldown] = useTapCooldown();
    const applyEdit: ApplyEdit = (edit, confirmation) => {
        startCooldown();
        return editor.applyEdit(edit, confirmation);
    };
    return selection?.source ? (
        <View style={styles.row}>
            <SelectionStatus editor={editor} source={selection.source} onClear={selection.clearSelection} />
        </View>
    ) : (
        <View style={[styles.row, isCoolingDown && styles.inactiveRow]}>
            <LineupStatus editor={{ ...editor, applyEdit }} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { height: MIN_TOUCH_SIZE, flexDirection: 'row', gap: SPACING.sm, marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
    inactiveRow: { pointerEvents: 'none' },
    fill: { flex: 1 },
    button: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.sm, borderRadius: RADIUS.control },
});
