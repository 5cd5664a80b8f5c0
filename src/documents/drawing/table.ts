import { PRINT_COLORS } from '../../styles/print';
import { insetBox, splitColumns, splitRows, type Box, type Track } from './box';
import { fillBox, strokeLines, traceLeftEdge, traceOutline, traceTopEdge, type Shape } from './shapes';
import { drawText, type TextStyle } from './text';

export interface Column<Row> {
    title: string;
    width: Track;
    align?: TextStyle['align'];
    drawCell: (row: Row, cell: Box) => Shape[];
}

interface Table<Row> {
    columns: Column<Row>[];
    rows: Row[];
    /** Leave undefined for a table with no header row. */
    headerHeight?: number;
    /** The height of a row relative to the others; 1 by default. */
    getRowFlex?: (row: Row) => number;
}

const RULE_WIDTH = 0.75;
const MAX_CELL_PADDING = 8;
export const HEADER_STYLE: TextStyle = { font: 'caption', size: 11.5, tracking: 0.06, align: 'middle' };

/** Draws `text` inside the padding of a table cell. */
export function drawCellText(text: string, cell: Box, style: TextStyle): Shape[] {
    return drawText(text, padCell(cell), style);
}

export function padCell(cell: Box): Box {
    return insetBox(cell, Math.min(MAX_CELL_PADDING, cell.width * 0.07), cell.height * 0.08);
}

export function drawRules(segments: string[]): Shape {
    return strokeLines(segments, PRINT_COLORS.ink, RULE_WIDTH);
}

/** Draws a ruled table that fills `box`. */
export function drawTable<Row>({ columns, rows, headerHeight = 0, getRowFlex = () => 1 }: Table<Row>, box: Box): Shape[] {
    const columnBoxes = splitColumns(
        box,
        columns.map(({ width }) => width)
    );
    const [header, ...rowBoxes] = splitRows(box, [headerHeight, ...rows.map((row) => ({ flex: getRowFlex(row) }))]);
    const getCell = ({ y, height }: Box, columnIndex: number): Box => ({ ...columnBoxes[columnIndex], y, height });
    const drawHeader = (): Shape[] => [
        fillBox(header, PRINT_COLORS.headerFill),
        ...columns.flatMap(({ title, align = 'middle' }, index) =>
            drawCellText(title.toUpperCase(), getCell(header, index), { ...HEADER_STYLE, align })
        ),
    ];
    return [
        ...(headerHeight > 0 ? drawHeader() : []),
        ...rows.flatMap((row, rowIndex) =>
            columns.flatMap(({ drawCell }, index) => drawCell(row, getCell(rowBoxes[rowIndex], index)))
        ),
        drawRules([traceOutline(box), ...rowBoxes.map(traceTopEdge), ...columnBoxes.slice(1).map(traceLeftEdge)]),
    ];
}

export interface FormField {
    /** A field with no label is all value. */
    label?: string;
    value: string;
    width: Track;
    align?: TextStyle['align'];
}

/** Draws one row of a Japanese form: each field is a shaded label cell beside its value cell. */
export function drawFormRow(fields: FormField[], box: Box, labelWidth: number): Shape[] {
    const fieldBoxes = splitColumns(
        box,
        fields.map(({ width }) => width)
    );
    return fields.flatMap(({ label, value, align }, index) => {
        const [labelCell, valueCell] = splitColumns(fieldBoxes[index], [label ? labelWidth : 0, { flex: 1 }]);
        const valueStyle: TextStyle = { font: 'body', size: Math.min(14, box.height * 0.55), align };
        return [
            fillBox(labelCell, PRINT_COLORS.headerFill),
            ...drawCellText(label ?? '', labelCell, { ...HEADER_STYLE, size: Math.min(HEADER_STYLE.size, box.height * 0.5) }),
            ...drawCellText(value, valueCell, valueStyle),
            drawRules([traceOutline(fieldBoxes[index]), traceLeftEdge(valueCell)]),
        ];
    });
}
