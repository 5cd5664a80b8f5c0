import { MIN_SLOT_COUNT } from '../../domain/records';
import { INNING_CELL_FILLS, PRINT_COLORS } from '../../styles/print';
import { createEqualTracks, FLEX, insetBox, splitColumns, splitRows, type Box } from '../drawing/box';
import { fillBox, traceOutline, type Shape } from '../drawing/shapes';
import { drawCellText, drawRules, drawTable, type Column } from '../drawing/table';
import { drawText } from '../drawing/text';
import type { ChartRow, OutputModel } from '../outputModel';
import { drawPageHeading, PAGE_HEADING_HEIGHT } from './headings';
import { createPlayerColumns } from './playerColumns';

const GAP = 12;
const TABLE_HEADER_HEIGHT = 24;
const LEGEND_HEIGHT = 26;
const PREFERRED_ROW_HEIGHT = 38;
const LEGEND_GROUPS = ['pitcher', 'catcher', 'infield', 'outfield', 'sitting'] as const;

/** An empty lineup gives a blank chart to fill in by hand. */
function getRows({ chart }: OutputModel): ChartRow[] {
    return chart.rows.length > 0
        ? chart.rows
        : Array.from({ length: MIN_SLOT_COUNT }, (_, index) => ({ order: index + 1, player: null, cells: [], benchCount: null }));
}

export function getPreferredChartHeight(model: OutputModel): number {
    return PAGE_HEADING_HEIGHT + GAP + TABLE_HEADER_HEIGHT + getRows(model).length * PREFERRED_ROW_HEIGHT + LEGEND_HEIGHT;
}

function drawInningCell(cell: ChartRow['cells'][number] | undefined, box: Box): Shape[] {
    if (!cell) {
        return [];
    }
    const style = cell.group === 'sitting' ? { size: 14, color: PRINT_COLORS.paper } : { size: 20 };
    return [
        ...(cell.group ? [fillBox(box, INNING_CELL_FILLS[cell.group])] : []),
        ...drawCellText(cell.label, box, { font: 'title', align: 'middle', ...style }),
    ];
}

function drawLegend({ t }: OutputModel, box: Box): Shape[] {
    const [, lineBox] = splitRows(box, [10, FLEX]);
    const entryBoxes = splitColumns({ ...lineBox, width: 400 }, createEqualTracks(LEGEND_GROUPS.length));
    return LEGEND_GROUPS.flatMap((group, index) => {
        const [swatchBox, labelBox] = splitColumns(entryBoxes[index], [lineBox.height, FLEX], 3);
        const swatch = insetBox(swatchBox, 2);
        return [
            fillBox(swatch, INNING_CELL_FILLS[group]),
            drawRules([traceOutline(swatch)]),
            ...drawText(t(`outputs.chart.legend.${group}`), labelBox, { font: 'body', size: 11, color: PRINT_COLORS.mutedInk }),
        ];
    });
}

/** Draws who plays where in each inning: batters down, innings across, and bench totals at the side. */
export function drawDugoutChart(model: OutputModel, box: Box): Shape[] {
    const { t, chart } = model;
    const [headingBox, , tableBox, legendBox] = splitRows(box, [PAGE_HEADING_HEIGHT, GAP, FLEX, LEGEND_HEIGHT]);
    const { order, jerseyNumber, name } = createPlayerColumns(model, 16);
    const columns: Column<ChartRow>[] = [
        { ...order, width: 36 },
        { ...jerseyNumber, width: 36 },
        { ...name, width: { flex: Math.max(3, chart.inningCount * 0.42) } },
        ...Array.from({ length: chart.inningCount }, (_, index): Column<ChartRow> => ({
            title: String(index + 1),
            width: FLEX,
            drawCell: ({ cells }, cell) => drawInningCell(cells.at(index), cell),
        })),
        {
            title: t('outputs.chart.benchCount'),
            width: 38,
            drawCell: ({ benchCount }, cell) =>
                drawCellText(String(benchCount ?? ''), cell, { font: 'caption', size: 18, align: 'middle' }),
        },
    ];
    return [
        ...drawPageHeading(model, t('outputs.documents.dugoutChart'), headingBox),
        ...drawTable({ columns, rows: getRows(model), headerHeight: TABLE_HEADER_HEIGHT }, tableBox),
        ...drawLegend(model, legendBox),
    ];
}
