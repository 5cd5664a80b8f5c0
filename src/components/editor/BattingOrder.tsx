import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';

import { findSlotByOrder, reorderBatter } from '../../domain/lineup';
import { PITCHER_ORDER, type LineupSlot } from '../../domain/records';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Card, Icon } from '../common';
import type { EditorContext } from './editorContext';
import { canSubstitute } from './pickerTarget';
import { SlotRow } from './SlotRow';
import type { Selection } from './useSelection';

// A drag activates one frame after the touch. The default of 5 points would cancel a finger that is already moving.
const MAX_ACTIVATION_MOVEMENT = 60;

function getSlotKey({ playerId, order }: LineupSlot): string {
    return playerId ?? `empty:${order}`;
}

/** Hidden from screen readers, which get "Move up" and "Move down" in the row's sheet. */
const ReorderHandle = memo(function ReorderHandle({ order }: { order: number }): ReactElement {
    const { colors } = useAppTheme();
    return (
        <Sortable.Handle>
            <View aria-hidden testID={`reorder-${order}`} style={styles.handle}>
                <Icon name="drag-horizontal-variant" color={colors.onSurfaceVariant} />
            </View>
        </Sortable.Handle>
    );
});

export function BattingOrder({ editor, selection }: { editor: EditorContext; selection: Selection }): ReactElement {
    const { lineup, roster, applyEdit, setSheet } = editor;
    const { colors } = useAppTheme();
    const scrollRef = useAnimatedRef<Animated.ScrollView>();
    const [gridKey, setGridKey] = useState(0);
    const pitcherSlot = findSlotByOrder(lineup, PITCHER_ORDER);

    async function handleDragEnd({ fromIndex, toIndex }: SortableGridDragEndParams<LineupSlot>): Promise<void> {
        if (fromIndex === toIndex) {
            return;
        }
        const isSaved = await applyEdit(reorderBatter({ fromOrder: fromIndex + 1, toOrder: toIndex + 1 }));
        // The grid keeps the dropped order until its keys change, which a declined edit or a moved empty slot may not cause.
        if (!isSaved || lineup.slots[fromIndex].playerId === null) {
            setGridKey((key) => key + 1);
        }
    }

    function renderSlot(slot: LineupSlot): ReactElement {
        const { order, playerId } = slot;
        return (
            <View style={[styles.row, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
                <SlotRow
                    lineup={lineup}
                    roster={roster}
                    slot={slot}
                    onPress={() => selection.pressSlot(slot)}
                    onLongPress={() =>
                        setSheet(
                            canSubstitute(lineup, slot)
                                ? { type: 'picker', target: { type: playerId ? 'substitute' : 'slot', order } }
                                : { type: 'position', order }
                        )
                    }
                />
                {order === PITCHER_ORDER ? <View style={styles.handle} /> : <ReorderHandle order={order} />}
            </View>
        );
    }

    return (
        <Animated.ScrollView ref={scrollRef} style={styles.scroll} contentContainerStyle={styles.content}>
            <Card style={styles.card}>
                <View style={styles.rows}>
                    <Sortable.Grid
                        key={gridKey}
                        data={lineup.slots}
                        keyExtractor={getSlotKey}
                        renderItem={({ item }) => renderSlot(item)}
                        customHandle
                        dragActivationDelay={0}
                        dragActivationFailOffset={MAX_ACTIVATION_MOVEMENT}
                        activeItemScale={1.02}
                        inactiveItemOpacity={1}
                        enableActiveItemSnap={false}
                        overDrag="vertical"
                        itemEntering={null}
                        itemExiting={null}
                        scrollableRef={scrollRef}
                        onDragEnd={handleDragEnd}
                    />
                </View>
            </Card>
            {pitcherSlot && (
                <Card style={styles.card}>
                    <View style={styles.rows}>{renderSlot(pitcherSlot)}</View>
                </Card>
            )}
        </Animated.ScrollView>
    );
}

const styles = StyleSheet.create({
    scroll: { flex: 1 },
    content: { gap: SPACING.sm, paddingBottom: SPACING.md },
    card: { paddingHorizontal: 0, overflow: 'hidden' },
    // The card's own border replaces the last row's divider.
    rows: { marginBottom: -1 },
    row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
    handle: { width: 48, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
