import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { getChangedSlots, getPlayerLabel } from '../../domain/lineup';
import type { Lineup, Player } from '../../domain/records';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Numeral } from '../common';

interface ResultingOrderProps {
    previous: Lineup;
    next: Lineup;
    roster: readonly Player[];
}

/** A compact batting order for a dialog, with the slots that differ from `previous` in bold on a fill. */
export function ResultingOrder({ previous, next, roster }: ResultingOrderProps): ReactElement {
    const { colors } = useAppTheme();
    const changedSlots = getChangedSlots(previous, next);
    return (
        <View>
            {next.slots.map((slot) => {
                const { order, playerId, position } = slot;
                const isChanged = changedSlots.includes(slot);
                const color = isChanged ? colors.warning : colors.onSurface;
                return (
                    <View key={order} accessible style={[styles.row, isChanged && { backgroundColor: colors.warningContainer }]}>
                        <Numeral size={17} color={color} style={styles.numeral}>
                            {order}
                        </Numeral>
                        <Text variant={isChanged ? 'labelLarge' : 'bodyLarge'} style={[styles.name, { color }]}>
                            {playerId === null ? '–' : getPlayerLabel(next, roster, playerId)}
                        </Text>
                        <Numeral size={17} color={color} style={styles.numeral}>
                            {position}
                        </Numeral>
                    </View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: 30, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, borderRadius: RADIUS.badge },
    numeral: { width: 36 },
    name: { flex: 1 },
});
