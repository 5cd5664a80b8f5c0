import { PRINT_COLORS } from '../../styles/print';
import { createEqualTracks, FLEX, insetBox, splitColumns, splitRows, type Box } from '../drawing/box';
import { transformShapes, strokeLines, traceTopEdge, type Shape } from '../drawing/shapes';
import { drawTable, type Column } from '../drawing/table';
import { drawText } from '../drawing/text';
import { joinDetails, type OutputModel, type StarterRow, type Substitute } from '../outputModel';
import { BENCH_TITLE_HEIGHT, drawBench, planBenchGrid, type BenchGrid } from './bench';
import { MEMBER_SHEET_FORMS } from './memberSheetForms';
import { createPlayerColumns, drawNameWithReading } from './playerColumns';

const TABLE_HEADER_HEIGHT = 22;
const MAX_NAME_SIZE = 17;
const MAX_SUBSTITUTE_NAME_SIZE = 13;
/** The heights of a bench row and of a substitute's line, relative to a batter's row. */
const BENCH_ROW_FLEX = 0.75;
const SUBSTITUTE_LINE_FLEX = 0.7;
/** The height of a batter's row where the sheet can grow, as in an image. */
const PREFERRED_ROW_HEIGHT = 34;

const COPY_SCALE = 0.62;
const COPY_MARGIN = 20;

function getRowFlex({ substitutes }: StarterRow): number {
    return Math.max(1, substitutes.length * SUBSTITUTE_LINE_FLEX);
}

function planRows(model: OutputModel): { starterFlex: number; benchFlex: number; benchGrid: BenchGrid } {
    const benchCount = model.bench.length;
    const benchColumnCount = 2 + Number(benchCount > 12) + Number(benchCount > 30);
    const benchGrid = planBenchGrid(model, benchColumnCount, model.starterRows.length > 12 ? 1 : 3);
    const starterFlex = model.starterRows.reduce((sum, row) => sum + getRowFlex(row), 0);
    return { starterFlex, benchFlex: benchGrid.rowCount * BENCH_ROW_FLEX, benchGrid };
}

function getFixedHeight({ language }: OutputModel): number {
    const { headerHeight, footerHeight } = MEMBER_SHEET_FORMS[language];
    return headerHeight + TABLE_HEADER_HEIGHT + BENCH_TITLE_HEIGHT + footerHeight;
}

export function getPreferredMemberSheetHeight(model: OutputModel): number {
    const { starterFlex, benchFlex } = planRows(model);
    return getFixedHeight(model) + (starterFlex + benchFlex) * PREFERRED_ROW_HEIGHT;
}

function drawSubstitutes({ t }: OutputModel, substitutes: Substitute[], cell: Box, nameSize: number): Shape[] {
    if (substitutes.length === 0) {
        return [];
    }
    const size = Math.min(MAX_SUBSTITUTE_NAME_SIZE, nameSize);
    const lines = splitRows(cell, createEqualTracks(substitutes.length));
    return [
        strokeLines(lines.slice(1).map(traceTopEdge), PRINT_COLORS.guide, 0.5),
        ...substitutes.flatMap(({ player, positionLabel, inning }, index) => {
            const [numberBox, nameBox, noteBox] = splitColumns(insetBox(lines[index], 4, 0.5), [18, FLEX, 48], 4);
            const note = joinDetails(positionLabel, t('outputs.sheet.inning', { inning }));
            return [
                ...drawText(player.jerseyNumber, numberBox, { font: 'caption', size: size + 1, align: 'middle' }),
                ...drawText(player.name, nameBox, { font: 'body', size }),
                ...drawText(note, noteBox, { font: 'caption', size: size * 0.85, color: PRINT_COLORS.mutedInk, align: 'end' }),
            ];
        }),
    ];
}

function createColumns(model: OutputModel, nameSize: number): Column<StarterRow>[] {
    const { t, starterRows, language } = model;
    const playerColumns = createPlayerColumns(model, nameSize);
    const name: Column<StarterRow> = {
        ...playerColumns.name,
        title: t('outputs.sheet.starter'),
        drawCell: ({ player }, cell) => drawNameWithReading(player, cell, nameSize),
    };
    const hasSubstitutes = starterRows.some(({ substitutes }) => substitutes.length > 0);
    return [
        ...MEMBER_SHEET_FORMS[language].columnKeys.map((key) => (key === 'name' ? name : playerColumns[key])),
        {
            title: t('outputs.sheet.substitute'),
            width: { flex: hasSubstitutes ? 1.1 : 0.72 },
            align: 'start',
            drawCell: ({ substitutes }, cell) => drawSubstitutes(model, substitutes, cell, nameSize),
        },
    ];
}

/** Draws the sheet that is handed to the umpire. Its rows share the height that `box` leaves, so it always fits. */
export function drawMemberSheet(model: OutputModel, box: Box): Shape[] {
    const form = MEMBER_SHEET_FORMS[model.language];
    const { starterFlex, benchFlex, benchGrid } = planRows(model);
    const rowHeight = (box.height - getFixedHeight(model)) / (starterFlex + benchFlex);
    // A row that substitutes make taller keeps the font size of the others.
    const columns = createColumns(model, Math.min(MAX_NAME_SIZE, rowHeight * 0.66));
    const [headerBox, tableBox, benchBox, footerBox] = splitRows(box, [
        form.headerHeight,
        TABLE_HEADER_HEIGHT + starterFlex * rowHeight,
        FLEX,
        form.footerHeight,
    ]);
    return [
        ...form.drawHeader(model, headerBox),
        ...drawTable({ columns, rows: model.starterRows, headerHeight: TABLE_HEADER_HEIGHT, getRowFlex }, tableBox),
        ...drawBench(model, benchGrid, drawNameWithReading, benchBox),
        ...form.drawFooter(model, footerBox),
    ];
}

/** Draws four member sheets on `page`, with dashed lines to cut along. */
export function drawMemberSheetCopies(model: OutputModel, page: Box): Shape[] {
    const quarters = splitRows(page, [FLEX, FLEX]).flatMap((half) => splitColumns(half, [FLEX, FLEX]));
    const copyBoxes = quarters.map((quarter) => insetBox(quarter, COPY_MARGIN));
    const { width, height } = copyBoxes[0];
    const sheet = drawMemberSheet(model, { x: 0, y: 0, width: width / COPY_SCALE, height: height / COPY_SCALE });
    const cutLines = [`M0 ${page.height / 2}H${page.width}`, `M${page.width / 2} 0V${page.height}`];
    return [
        ...copyBoxes.map((copyBox) => transformShapes(sheet, copyBox, COPY_SCALE)),
        strokeLines(cutLines, PRINT_COLORS.mutedInk, 0.5, '5 4'),
    ];
}
