import { FIELD_HEIGHT, FIELD_WIDTH } from '../../styles/fieldDrawing';
import { PAPER_FIELD_PALETTE } from '../../styles/print';
import { FLEX, splitColumns, splitRows, type Box } from '../drawing/box';
import type { Shape } from '../drawing/shapes';
import { drawTable } from '../drawing/table';
import type { OrderRow, OutputModel } from '../outputModel';
import { BENCH_TITLE_HEIGHT, drawBench, planBenchGrid } from './bench';
import { drawFieldDiagram } from './fieldDiagram';
import { drawPageHeading, PAGE_HEADING_HEIGHT } from './headings';
import { createPlayerColumns, drawName } from './playerColumns';

const TABLE_HEADER_HEIGHT = 22;
const BENCH_COLUMN_COUNT = 5;
const BENCH_ROW_HEIGHT = 26;
const MAX_BENCH_TABLE_HEIGHT = 104;
/** A longer order takes two columns, to stay readable from a few steps away. */
const MAX_ONE_COLUMN_ROW_COUNT = 15;

function drawOrder(model: OutputModel, box: Box): Shape[] {
    const { currentRows } = model;
    if (currentRows.length <= MAX_ONE_COLUMN_ROW_COUNT) {
        const { order, jerseyNumber, name, position } = createPlayerColumns(model, 21);
        return drawTable<OrderRow>(
            { columns: [order, jerseyNumber, name, position], rows: currentRows, headerHeight: TABLE_HEADER_HEIGHT },
            box
        );
    }
    const { order, jerseyNumber, name, position } = createPlayerColumns(model, 14);
    const columns = [{ ...order, width: 28 }, { ...jerseyNumber, width: 28 }, name, { ...position, width: 34 }];
    const rowCount = Math.ceil(currentRows.length / 2);
    const rowHeight = (box.height - TABLE_HEADER_HEIGHT) / rowCount;
    return splitColumns(box, [FLEX, FLEX], 8).flatMap((half, index) => {
        const rows = currentRows.slice(index * rowCount, (index + 1) * rowCount);
        const height = TABLE_HEADER_HEIGHT + rows.length * rowHeight;
        return drawTable<OrderRow>({ columns, rows, headerHeight: TABLE_HEADER_HEIGHT }, { ...half, height });
    });
}

/** Draws the landscape page for the dugout wall: the field beside the batting order, above the bench. */
export function drawLineupSheet(model: OutputModel, box: Box): Shape[] {
    const benchGrid = planBenchGrid(model, BENCH_COLUMN_COUNT, 0);
    const hasBench = benchGrid.rowCount > 0;
    const benchHeight = hasBench ? BENCH_TITLE_HEIGHT + Math.min(MAX_BENCH_TABLE_HEIGHT, benchGrid.rowCount * BENCH_ROW_HEIGHT) : 0;
    const [headingBox, , bodyBox, benchBox] = splitRows(box, [PAGE_HEADING_HEIGHT, 12, FLEX, benchHeight]);
    const [fieldBox, tableBox] = splitColumns(bodyBox, [(bodyBox.height * FIELD_WIDTH) / FIELD_HEIGHT, FLEX], 18);
    return [
        ...drawPageHeading(model, model.phaseLabel, headingBox),
        drawFieldDiagram(model.spots, PAPER_FIELD_PALETTE, fieldBox),
        ...drawOrder(model, tableBox),
        ...(hasBench ? drawBench(model, benchGrid, drawName, benchBox) : []),
    ];
}
