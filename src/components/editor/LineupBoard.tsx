import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BattingOrder } from './BattingOrder';
import { Bench } from './Bench';
import { LiftedDisc } from './drag/LiftedDisc';
import { useDragController } from './drag/useDragController';
import { EditableField } from './EditableField';
import type { EditorContext } from './editorContext';
import { StatusRow } from './StatusRow';
import { useSelection } from './useSelection';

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

    return (
        <View ref={containerRef} collapsable={false} style={styles.board}>
            <StatusRow editor={editor} selection={selection} />
            <View style={styles.columns}>
                {hasField && (
                    <View style={styles.fieldColumn}>
                        <EditableField editor={editor} selection={selection} controller={controller} />
                    </View>
                )}
                {hasOrder && (
                    <View style={styles.orderColumn}>
                        <BattingOrder editor={editor} selection={selection} />
                    </View>
                )}
            </View>
            <Bench editor={editor} selection={selection} controller={controller} canDrag={hasField} />
            <LiftedDisc controller={controller} />
        </View>
    );
}

const styles = StyleSheet.create({
    board: { flex: 1 },
    columns: { flex: 1, flexDirection: 'row' },
    fieldColumn: { flex: 6 },
    orderColumn: { flex: 5 },
});
