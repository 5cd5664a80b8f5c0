import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../styles/metrics';

/** The column widths that the table's header and its rows share. */
export const tableLayout = StyleSheet.create({
    card: { paddingHorizontal: 0 },
    row: { flexDirection: 'row', alignItems: 'center' },
    cells: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    control: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
    jerseyNumber: { width: MIN_TOUCH_SIZE, textAlign: 'center' },
    name: { flex: 7, minWidth: 0, paddingHorizontal: SPACING.sm },
    positions: { flex: 3, minWidth: 0, paddingHorizontal: 6 },
});
