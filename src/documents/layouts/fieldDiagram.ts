import { FIELD_HEIGHT, FIELD_WIDTH } from '../../styles/fieldDrawing';
import type { FieldPalette } from '../../styles/print';
import { FLEX, insetBox, splitColumns, type Box } from '../drawing/box';
import { transformShapes, type Shape } from '../drawing/shapes';
import { drawText, truncateText, type TextStyle } from '../drawing/text';
import type { FieldSpot } from '../outputModel';

const MARKER_RADIUS = 22;
const BADGE_RADIUS = 10;
const PLATE = { width: 94, height: 22, top: 19, tabWidth: 26, radius: 6 };
const NAME_SIZE = 14;
const MIN_NAME_SIZE = 9;

function drawDisc(
    cx: number,
    cy: number,
    r: number,
    label: string,
    style: TextStyle,
    paint: { fill: string; stroke?: string }
): Shape[] {
    const labelBox = insetBox({ x: cx - r, y: cy - r, width: 2 * r, height: 2 * r }, r * 0.3, 0);
    return [{ type: 'circle', cx, cy, r, strokeWidth: 2, ...paint }, ...drawText(label, labelBox, { ...style, align: 'middle' })];
}

function drawPlate({ point, positionLabel, shortName }: FieldSpot, palette: FieldPalette): Shape[] {
    const plate = { x: point.x - PLATE.width / 2, y: point.y + PLATE.top, width: PLATE.width, height: PLATE.height };
    const [tab, nameCell] = splitColumns(plate, [PLATE.tabWidth, FLEX]);
    const nameBox = insetBox(nameCell, 3, 2);
    const nameStyle: TextStyle = { font: 'body', size: NAME_SIZE, color: palette.onPlate, align: 'middle' };
    const name = truncateText(shortName, nameBox.width, { ...nameStyle, size: MIN_NAME_SIZE });
    return [
        { type: 'rect', ...plate, rx: PLATE.radius, fill: palette.plate },
        { type: 'rect', ...tab, rx: PLATE.radius, fill: palette.positionTab },
        // Squares the tab's right-hand corners.
        { type: 'rect', ...tab, x: tab.x + PLATE.radius, width: tab.width - PLATE.radius, fill: palette.positionTab },
        { type: 'rect', ...plate, rx: PLATE.radius, fill: 'none', stroke: palette.plateOutline, strokeWidth: 1 },
        ...drawText(positionLabel, insetBox(tab, 2), { font: 'title', size: 14, color: palette.onPositionTab, align: 'middle' }),
        ...drawText(name, nameBox, nameStyle),
    ];
}

function drawMarker(spot: FieldSpot, palette: FieldPalette): Shape[] {
    const { point, player, order, shortName } = spot;
    const [initial = ''] = shortName;
    const numberStyle: TextStyle = { font: 'title', size: 24, color: palette.onMarker };
    const paint = { fill: player ? palette.marker : palette.openMarker, stroke: palette.markerOutline };
    const orderStyle: TextStyle = { font: 'title', size: 14, color: palette.onOrderBadge };
    return [
        ...drawDisc(point.x, point.y, MARKER_RADIUS, player?.jerseyNumber || initial, numberStyle, paint),
        ...drawPlate(spot, palette),
        ...(player && order !== null
            ? drawDisc(point.x + 21, point.y - 16, BADGE_RADIUS, String(order), orderStyle, { fill: palette.orderBadge })
            : []),
    ];
}

/** Draws the field with a marker on each spot, as large as fits and centered in `box`. */
export function drawFieldDiagram(spots: FieldSpot[], palette: FieldPalette, box: Box): Shape {
    const scale = Math.min(box.width / FIELD_WIDTH, box.height / FIELD_HEIGHT);
    const origin = insetBox(box, (box.width - FIELD_WIDTH * scale) / 2, (box.height - FIELD_HEIGHT * scale) / 2);
    return transformShapes(
        [{ type: 'field', colors: palette.field }, ...spots.flatMap((spot) => drawMarker(spot, palette))],
        origin,
        scale
    );
}
