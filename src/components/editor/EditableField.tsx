import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { playsPosition } from '../../domain/lineup';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { RADIUS, SPACING } from '../../styles/metrics';
import { FieldBackground } from '../field/FieldBackground';
import { fitField, getMarkerMetrics, getSpotCenter } from '../field/fieldLayout';
import { getFieldSpots } from '../field/fieldSpots';
import type { DragController } from './drag/useDragController';
import { EditableSpot } from './EditableSpot';
import type { EditorContext } from './editorContext';
import type { Selection } from './useSelection';

interface EditableFieldProps {
    editor: EditorContext;
    selection: Selection;
    controller: DragController;
}

/** The field, scaled to the space that is left, with a marker on each spot. */
export function EditableField({ editor: { lineup, roster }, selection, controller }: EditableFieldProps): ReactElement {
    const [availableSize, handleLayout] = useLayoutSize();
    const { fieldRef } = controller;
    const { source } = selection;
    const size = availableSize && fitField(availableSize);

    return (
        <View testID="field-area" onLayout={handleLayout} style={styles.area}>
            <View ref={fieldRef} testID="field" collapsable={false} style={[styles.field, size]}>
                <FieldBackground borderRadius={RADIUS.card} />
                {size &&
                    getFieldSpots(lineup, roster).map((spot) => (
                        <EditableSpot
                            key={spot.position}
                            spot={spot}
                            center={getSpotCenter(spot.position, lineup.outfielderCount, size)}
                            metrics={getMarkerMetrics(size)}
                            controller={controller}
                            isSelected={source?.from === spot.position}
                            isSuggested={source !== null && playsPosition(source, spot.position)}
                            onPress={selection.pressSpot}
                            onDrop={selection.applyMove}
                        />
                    ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    area: { flex: 1, alignItems: 'center', marginBottom: SPACING.sm },
    field: { position: 'absolute' },
});
