import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../styles/metrics';
import { MIN_FIELD_ASPECT_RATIO } from '../field/fieldLayout';
import { BattingOrder } from './BattingOrder';
import { Bench } from './Bench';
import { LiftedDisc } from './drag/LiftedDisc';
import { useDragController } from './drag/useDragController';
import { EditableField } from './EditableField';
import type { EditorContext } from './editorContext';
import { StatusRow } from './StatusRow';
import { useSelection } from './useSelection';

// From this ratio of the window's height to its width, a tablet has room for the bench in the field's column.
const TALL_WINDOW_RATIO = 1.2;

interface LineupBoardProps {
    editor: EditorContext;
    hasField: boolean;
    hasOrder: boolean;
}

/** The banner, the field or the batting order or both side by side, and the bench. */
export function LineupBoard({ editor, hasField, hasOrder }: LineupBoardProps): ReactElement {
    const selection = useSelection(editor);
    const controller = useDragController(editor.lineup);
    const { containerRef } = controller;
    const { width, height } = useWindowDimensions();
    const isBenchInColumn = hasField && hasOrder && height >= TALL_WINDOW_RATIO * width;
    const bench = (
        <Bench editor={editor} selection={selection} controller={controller} canDrag={hasField} isTall={isBenchInColumn} />
    );

    return (
        <View ref={containerRef} collapsable={false} style={styles.fill}>
            <StatusRow editor={editor} selection={selection} />
            <View style={styles.columns}>
                {hasField && (
                    <View style={styles.fieldColumn}>
                        <View style={isBenchInColumn ? styles.fieldOverBench : styles.fill}>
                            <EditableField editor={editor} selection={selection} controller={controller} />
                        </View>
                        {isBenchInColumn && bench}
                    </View>
                )}
                {hasOrder && (
                    <View style={styles.orderColumn}>
                        <BattingOrder editor={editor} selection={selection} />
                    </View>
                )}
            </View>
            {!isBenchInColumn && bench}
            <LiftedDisc controller={controller} />
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    columns: { flex: 1, flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.md },
    fieldColumn: { flex: 6 },
    fieldOverBench: { width: '100%', aspectRatio: MIN_FIELD_ASPECT_RATIO },
    orderColumn: { flex: 5, minWidth: 280 },
});
