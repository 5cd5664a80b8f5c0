import { BRAND_COLORS } from '../../styles/colors';
import { FIELD_IMAGE_PALETTE } from '../../styles/print';
import { createEqualTracks, FLEX, insetBox, splitColumns, splitRows, type Box } from '../drawing/box';
import { strokeLines, traceTopEdge, type Shape } from '../drawing/shapes';
import { drawText } from '../drawing/text';
import { joinDetails, type OrderRow, type OutputModel } from '../outputModel';
import { drawFieldDiagram } from './fieldDiagram';
import { drawMatchup } from './headings';

const COLUMN_COUNT = 3;
const MIN_ROW_HEIGHT = 23;
const MIN_LIST_HEIGHT = 106;

function drawOrderRow({ order, player, positionLabel }: OrderRow, box: Box, orderWidth: number): Shape[] {
    const [orderBox, nameBox, positionBox] = splitColumns(insetBox(box, 0, 1), [orderWidth, FLEX, 22], 4);
    return [
        ...drawText(String(order ?? '–'), orderBox, { font: 'title', size: 20, color: BRAND_COLORS.amber, align: 'middle' }),
        ...drawText(player?.name ?? '', nameBox, { font: 'body', size: 15, color: BRAND_COLORS.white }),
        ...drawText(positionLabel, positionBox, { font: 'title', size: 16, color: BRAND_COLORS.onNavyMuted, align: 'end' }),
    ];
}

/** Draws the picture for the team chat: the matchup, the field and the batting order, for a navy background. */
export function drawFieldImage(model: OutputModel, box: Box): Shape[] {
    const { currentRows } = model;
    const rowCount = Math.ceil(currentRows.length / COLUMN_COUNT);
    const listHeight = Math.max(MIN_LIST_HEIGHT, rowCount * MIN_ROW_HEIGHT);
    const [captionBox, matchupBox, , fieldBox, , listBox] = splitRows(box, [20, 54, 5, FLEX, 12, listHeight]);
    const rowBoxes = splitColumns(listBox, createEqualTracks(COLUMN_COUNT), 15)
        .flatMap((column) => splitRows(column, createEqualTracks(rowCount)))
        .slice(0, currentRows.length);
    const orderWidth = currentRows.some(({ order }) => order !== null && order > 9) ? 18 : 13;
    const caption = joinDetails(model.phaseLabel, model.shortDate, model.venue).toUpperCase();
    return [
        ...drawText(caption, captionBox, { font: 'caption', size: 16, tracking: 0.1, color: BRAND_COLORS.amber }),
        ...drawMatchup(model, matchupBox, BRAND_COLORS.white, BRAND_COLORS.onNavyMuted),
        drawFieldDiagram(model.spots, FIELD_IMAGE_PALETTE, fieldBox),
        strokeLines(rowBoxes.map(traceTopEdge), BRAND_COLORS.navyDivider, 1),
        ...currentRows.flatMap((row, index) => drawOrderRow(row, rowBoxes[index], orderWidth)),
    ];
}
