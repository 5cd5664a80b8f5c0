import { memo, type ReactElement } from 'react';
import isEqual from 'react-fast-compare';
import { useTranslation } from 'react-i18next';

import type { PlayerMove } from '../../domain/lineup';
import type { Point } from '../../styles/fieldDrawing';
import { Touchable } from '../common';
import type { MarkerMetrics } from '../field/fieldLayout';
import { describeSpot, type FieldSpot } from '../field/fieldSpots';
import { getMarkerFrame, SpotMarker } from '../field/SpotMarker';
import { Draggable } from './drag/Draggable';
import { SpotHighlight } from './drag/SpotHighlight';
import type { DragController } from './drag/useDragController';
import { createDragSource } from './useSelection';

interface EditableSpotProps {
    spot: FieldSpot;
    center: Point;
    metrics: MarkerMetrics;
    controller: DragController;
    isSelected: boolean;
    /** The selected player plays this position. */
    isSuggested: boolean;
    onPress: (spot: FieldSpot) => void;
    onDrop: (move: PlayerMove) => void;
}

/** Compares its props by value, because each edit derives new `spot` objects. */
export const EditableSpot = memo(function EditableSpot(props: EditableSpotProps): ReactElement {
    const { spot, center, metrics, controller, isSelected, isSuggested, onPress, onDrop } = props;
    const { position, player } = spot;
    const { t } = useTranslation();
    const marker = <SpotMarker spot={spot} metrics={metrics} isSelected={isSelected} />;
    const buttonProps = {
        'aria-label': describeSpot(t, spot),
        onPress: () => onPress(spot),
        style: getMarkerFrame(center, metrics),
    };
    return (
        <>
            <SpotHighlight
                position={position}
                center={center}
                diameter={metrics.diameter}
                values={controller.values}
                isSuggested={isSuggested}
            />
            {player ? (
                <Draggable
                    {...buttonProps}
                    controller={controller}
                    source={createDragSource(player, position)}
                    isSelected={isSelected}
                    onDrop={onDrop}
                >
                    {marker}
                </Draggable>
            ) : (
                <Touchable {...buttonProps}>{marker}</Touchable>
            )}
        </>
    );
}, isEqual);
