import type { Point, RecognizedLine } from '../src/domain/roster/recognizedRows';

const CHARACTER_WIDTH = 18;
const LINE_HEIGHT = 30;
const ROW_PITCH = 48;
const COLUMN_LEFTS = [80, 220, 640, 860];

function rotatePoint({ x, y }: Point, degrees: number): Point {
    const radians = (degrees * Math.PI) / 180;
    return {
        x: Math.round(x * Math.cos(radians) - y * Math.sin(radians)),
        y: Math.round(x * Math.sin(radians) + y * Math.cos(radians)),
    };
}

/** Returns what a recognizer finds in a photo of the table `rows`: one line for each cell, listed column by column. */
export function buildRecognizedPage(rows: string[][], tiltDegrees = 0): RecognizedLine[] {
    return COLUMN_LEFTS.flatMap((left, columnIndex) =>
        rows.flatMap((cells, rowIndex) => {
            const text = cells[columnIndex];
            if (!text) {
                return [];
            }
            // Handwriting wanders a few pixels above and below the line.
            const top = 200 + rowIndex * ROW_PITCH + ((rowIndex + columnIndex * 2) % 3) * 4;
            const right = left + text.length * CHARACTER_WIDTH;
            const toCorner = (x: number, y: number): Point => rotatePoint({ x, y }, tiltDegrees);
            const bottom = top + LINE_HEIGHT;
            return { text, corners: [toCorner(left, top), toCorner(right, top), toCorner(right, bottom), toCorner(left, bottom)] };
        })
    );
}
