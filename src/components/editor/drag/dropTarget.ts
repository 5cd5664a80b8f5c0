import type { SpotPosition } from '../../../domain/positions';
import type { Point } from '../../../styles/fieldDrawing';

export type DropTarget = SpotPosition | 'bench';

/** Where a player can be dropped, in window coordinates. */
export interface DropZones {
    spots: (Point & { position: SpotPosition })[];
    /** How far from a spot's center a drop still reaches it. */
    snapDistance: number;
    benchTop: number;
}

// A swipe along the bench scrolls it. It lifts a player once it rises at about 17 degrees, or has risen out of the bench.
const MIN_LIFT_DISTANCE = 8;
const MIN_LIFT_SLOPE = 0.3;
const BENCH_EXIT_DISTANCE = 48;

/** Returns the bench, the nearest spot within reach, or null for a missed drop. */
export function findDropTarget({ spots, snapDistance, benchTop }: DropZones, { x, y }: Point): DropTarget | null {
    'worklet';
    if (y >= benchTop) {
        return 'bench';
    }
    let target: DropTarget | null = null;
    let targetDistance = snapDistance;
    for (const spot of spots) {
        const distance = Math.hypot(spot.x - x, spot.y - y);
        if (distance < targetDistance) {
            target = spot.position;
            targetDistance = distance;
        }
    }
    return target;
}

export function isLiftFromBench(start: Point, pointer: Point): boolean {
    'worklet';
    const rise = start.y - pointer.y;
    return rise >= BENCH_EXIT_DISTANCE || (rise >= MIN_LIFT_DISTANCE && rise >= MIN_LIFT_SLOPE * Math.abs(pointer.x - start.x));
}
