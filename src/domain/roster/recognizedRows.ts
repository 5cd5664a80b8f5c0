export interface Point {
    x: number;
    y: number;
}

type Frame = Record<'left' | 'top' | 'width' | 'height', number>;

export interface RecognizedLine {
    text: string;
    /** In image pixels, clockwise from the text's own top left corner. */
    corners: readonly [Point, Point, Point, Point];
}

/** A line in the coordinates of the deskewed page. */
interface LineBox {
    text: string;
    left: number;
    right: number;
    centerY: number;
    height: number;
}

/** Lines share a row when their centers are closer than this fraction of the taller line's height. */
const ROW_TOLERANCE = 0.6;
/** A gap of more than this many line heights separates columns rather than words. */
const COLUMN_GAP = 1.5;

export function getFrameCorners({ left, top, width, height }: Frame): RecognizedLine['corners'] {
    return [
        { x: left, y: top },
        { x: left + width, y: top },
        { x: left + width, y: top + height },
        { x: left, y: top + height },
    ];
}

/** Returns the page's tilt in radians. Summing the top edges weights each line by its length, because a long line's angle is more precise. */
function measureTilt(lines: RecognizedLine[]): number {
    const sumEdges = (axis: keyof Point): number =>
        lines.reduce((sum, { corners }) => sum + corners[1][axis] - corners[0][axis], 0);
    return Math.atan2(sumEdges('y'), sumEdges('x'));
}

function deskewLine({ text, corners }: RecognizedLine, tilt: number): LineBox {
    const xValues = corners.map(({ x, y }) => x * Math.cos(tilt) + y * Math.sin(tilt));
    const yValues = corners.map(({ x, y }) => y * Math.cos(tilt) - x * Math.sin(tilt));
    const [top, bottom] = [(yValues[0] + yValues[1]) / 2, (yValues[2] + yValues[3]) / 2];
    return {
        text,
        left: Math.min(...xValues),
        right: Math.max(...xValues),
        centerY: (top + bottom) / 2,
        height: Math.abs(bottom - top),
    };
}

/** Returns the vertical distance between two boxes, in line heights. */
function measureDistance(first: LineBox, second: LineBox): number {
    return Math.abs(first.centerY - second.centerY) / Math.max(first.height, second.height);
}

/** Splits the page at each vertical gap that no row can cross. A band usually holds one row. */
function splitBands(boxes: LineBox[]): LineBox[][] {
    const bands: LineBox[][] = [];
    const sortedBoxes = [...boxes].sort((first, second) => first.centerY - second.centerY);
    sortedBoxes.forEach((box, index) => {
        if (index > 0 && measureDistance(sortedBoxes[index - 1], box) < ROW_TOLERANCE) {
            bands[bands.length - 1].push(box);
        } else {
            bands.push([box]);
        }
    });
    return bands;
}

/** Appends each box, from left to right, to the row of its nearest neighbor, so that rows follow a curved or skewed page. */
function groupRows(band: LineBox[]): LineBox[][] {
    const rows: LineBox[][] = [];
    for (const box of [...band].sort((first, second) => first.left - second.left)) {
        const distances = rows.map((row) => measureDistance(row[row.length - 1], box));
        const minDistance = Math.min(...distances);
        if (minDistance < ROW_TOLERANCE) {
            rows[distances.indexOf(minDistance)].push(box);
        } else {
            rows.push([box]);
        }
    }
    return rows.sort(([first], [second]) => first.centerY - second.centerY);
}

function joinRow(row: LineBox[]): string {
    const isNewColumn = (index: number): boolean => row[index].left - row[index - 1].right > row[index].height * COLUMN_GAP;
    return row.map(({ text }, index) => (index === 0 ? text : `${isNewColumn(index) ? '\t' : ' '}${text}`)).join('');
}

/** Returns the page's rows from top to bottom. The order of `lines` is ignored, because it can be column-major. */
export function buildRecognizedRows(lines: RecognizedLine[]): string[] {
    const tilt = measureTilt(lines);
    return splitBands(lines.map((line) => deskewLine(line, tilt)))
        .flatMap(groupRows)
        .map(joinRow);
}
