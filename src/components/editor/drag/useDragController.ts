import { useMemo, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { useDerivedValue, useSharedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';

import { getSpots } from '../../../domain/lineup';
import type { RosterPosition, SpotPosition } from '../../../domain/positions';
import type { Lineup } from '../../../domain/records';
import type { Point } from '../../../styles/fieldDrawing';
import { getMarkerMetrics, getSpotCenter } from '../../field/fieldLayout';
import { findDropTarget, type DropTarget, type DropZones } from './dropTarget';

const SNAP_DISTANCE_IN_DIAMETERS = 1.6;
const NO_ZONES: DropZones = { spots: [], snapDistance: 0, benchTop: Number.MAX_SAFE_INTEGER };

/** A player who is being dragged or is selected. */
export interface DragSource {
    playerId: string;
    /** Undefined for a player who has no spot on the field. */
    from?: SpotPosition;
    jerseyNumber: string;
    positions: RosterPosition[];
}

/** The state of a drag. It is in shared values, so that a moving finger causes no React render. */
export interface DragValues {
    /** Null while no player is lifted. */
    source: SharedValue<DragSource | null>;
    /** In window coordinates. */
    pointer: SharedValue<Point>;
    containerOrigin: SharedValue<Point>;
    zones: SharedValue<DropZones>;
    target: DerivedValue<DropTarget | null>;
}

export interface DragController {
    /** Worklets capture only this part, because they cannot copy a ref. */
    values: DragValues;
    containerRef: RefObject<View | null>;
    fieldRef: RefObject<View | null>;
    benchRef: RefObject<View | null>;
    liftedDiscRef: RefObject<{ setJerseyNumber: (jerseyNumber: string) => void } | null>;
    /** Called when a finger touches a player, before it moves. */
    prepareDrag: (source: DragSource) => void;
}

export function useDragController({ outfielderCount, dhMode }: Lineup): DragController {
    const containerRef = useRef<View>(null);
    const fieldRef = useRef<View>(null);
    const benchRef = useRef<View>(null);
    const liftedDiscRef: DragController['liftedDiscRef'] = useRef(null);
    const source = useSharedValue<DragSource | null>(null);
    const pointer = useSharedValue<Point>({ x: 0, y: 0 });
    const containerOrigin = useSharedValue<Point>({ x: 0, y: 0 });
    const zones = useSharedValue(NO_ZONES);
    const target = useDerivedValue(() => source.get() && findDropTarget(zones.get(), pointer.get()));

    return useMemo(() => {
        function measureZones(): void {
            containerRef.current?.measureInWindow((x, y) => containerOrigin.set({ x, y }));
            fieldRef.current?.measureInWindow((left, top, width, height) => {
                const spots = getSpots({ outfielderCount, dhMode }).map((position) => {
                    const { x, y } = getSpotCenter(position, outfielderCount, { width, height });
                    return { position, x: left + x, y: top + y };
                });
                const snapDistance = SNAP_DISTANCE_IN_DIAMETERS * getMarkerMetrics({ width, height }).diameter;
                benchRef.current?.measureInWindow((_x, benchTop) => zones.set({ spots, snapDistance, benchTop }));
            });
        }

        return {
            values: { source, pointer, containerOrigin, zones, target },
            containerRef,
            fieldRef,
            benchRef,
            liftedDiscRef,
            prepareDrag: ({ jerseyNumber }) => {
                liftedDiscRef.current?.setJerseyNumber(jerseyNumber);
                measureZones();
            },
        };
    }, [containerOrigin, dhMode, outfielderCount, pointer, source, target, zones]);
}
