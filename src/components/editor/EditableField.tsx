import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { RADIUS, SPACING } from '../../styles/metrics';
import { Touchable } from '../common';
import { FieldBackground } from '../field/FieldBackground';
import { fitField, getMarkerMetrics, getSpotCenter } from '../field/fieldLayout';
import { describeSpot, getFieldSpots, type FieldSpot } from '../field/fieldSpots';
import { getMarkerFrame, SpotMarker } from '../field/SpotMarker';
import { Draggable } from './drag/Draggable';
import { SpotHighlight } from './drag/SpotHighlight';
import type { DragController } from './drag/useDragController';
import type { EditorContext } from './editorContext';
import { createDragSource, type Selection } from './useSelection';

interface EditableFieldProps {
    editor: EditorContext;
    selection: Selection;
    controller: DragController;
}

/** The field, scaled to the space that is left, with a marker on each spot. */
export function EditableField({ editor: { lineup, roster }, selection, controller }: EditableFieldProps): ReactElement {
    const { t } = useTranslation();
    const [availableSize, handleLayout] = useLayoutSize();
    const { fieldRef, values } = controller;
    const size = availableSize && fitField(availableSize);

    function renderSpot(spot: FieldSpot): ReactElement | null {
        if (!size) {
            return null;
        }
        const { position, player } = spot;
        const center = getSpotCenter(position, lineup.outfielderCount, size);
        const metrics = getMarkerMetrics(size);
        const isSelected = selection.source?.from === position;
        const marker = <SpotMarker spot={spot} metrics={metrics} isSelected={isSelected} />;
        const buttonProps = {
            'aria-label': describeSpot(t, spot),
            onPress: () => selection.pressSpot(spot),
            style: getMarkerFrame(center, metrics),
        };
        return (
            <Fragment key={position}>
                <SpotHighlight
                    position={position}
                    center={center}
                    diameter={metrics.diameter}
                    values={values}
                    selection={selection.source}
                />
                {player ? (
                    <Draggable
                        {...buttonProps}
                        controller={controller}
                        source={createDragSource(player, position)}
                        isSelected={isSelected}
                        onDrop={selection.applyMove}
                    >
                        {marker}
                    </Draggable>
                ) : (
                    <Touchable {...buttonProps}>{marker}</Touchable>
                )}
            </Fragment>
        );
    }

    return (
        <View testID="field-area" onLayout={handleLayout} style={styles.area}>
            <View ref={fieldRef} testID="field" collapsable={false} style={[styles.field, size]}>
                <FieldBackground borderRadius={RADIUS.card} />
                {getFieldSpots(lineup, roster).map(renderSpot)}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    area: { flex: 1, alignItems: 'center', marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
    field: { position: 'absolute' },
});
