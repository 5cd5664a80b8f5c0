import type { OutfielderCount, SpotPosition } from '../../domain/positions';
import type { Size } from '../../hooks/useLayoutSize';
import { FIELD_HEIGHT, FIELD_WIDTH, getSpotPoint, type Point } from '../../styles/fieldDrawing';

// A short or narrow screen stretches the field within these limits, which keeps the name labels apart.
const MAX_FIELD_ASPECT_RATIO = (FIELD_WIDTH / FIELD_HEIGHT) * 1.3;
export const MIN_FIELD_ASPECT_RATIO = FIELD_WIDTH / FIELD_HEIGHT / 1.12;
const MAX_MARKER_SCALE = 1.3;

export interface MarkerMetrics {
    diameter: number;
    labelWidth: number;
    labelHeight: number;
    fontSize: number;
}

/** Returns the largest field size within `available`. */
export function fitField(available: Size): Size {
    return {
        width: Math.min(available.width, available.height * MAX_FIELD_ASPECT_RATIO),
        height: Math.min(available.height, available.width / MIN_FIELD_ASPECT_RATIO),
    };
}

export function getSpotCenter(position: SpotPosition, outfielderCount: OutfielderCount, { width, height }: Size): Point {
    const { x, y } = getSpotPoint(position, outfielderCount);
    return { x: (x * width) / FIELD_WIDTH, y: (y * height) / FIELD_HEIGHT };
}

export function getMarkerMetrics({ width, height }: Size): MarkerMetrics {
    const scale = Math.min(width / FIELD_WIDTH, height / FIELD_HEIGHT, MAX_MARKER_SCALE);
    return {
        diameter: Math.round(48 * scale),
        labelWidth: Math.round(98 * Math.min(width / FIELD_WIDTH, MAX_MARKER_SCALE)),
        labelHeight: Math.max(18, Math.round(22 * scale)),
        fontSize: Math.max(12, Math.round(14 * scale)),
    };
}
