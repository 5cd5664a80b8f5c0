import { PRINT_COLORS } from '../../styles/print';
import { createEqualTracks, FLEX, insetBox, splitColumns, splitRows, type Box } from '../drawing/box';
import { fillBox, strokeLines, traceLeftEdge, traceOutline, traceTopEdge, type Shape } from '../drawing/shapes';
import { drawCellText, drawRules } from '../drawing/table';
import { drawText, type TextStyle } from '../drawing/text';
import type { OrderRow, StarterRow } from '../outputModel';

const INNING_COUNT = 10;
/** Nine batters and a spare slot. */
const MIN_ROW_COUNT = 10;
const BATTER_STATS = [
    '打席',
    '打数',
    '得点',
    '安打',
    '二塁打',
    '三塁打',
    '本塁打',
    '打点',
    '盗塁',
    '犠打',
    '犠飛',
    '四死球',
    '三振',
    '残塁',
    '失策',
];
const INNING_STATS = ['得点', '安打', '四死球', '失策', '投球数'];
const PLAYER_COLUMNS = { 打順: 16, 守備: 26, 選手名: 92, 左右: 14, 背番号: 20 };
const BATTING_SIDES = { R: '右', L: '左', S: '両' };

const STAT_COLUMN_WIDTH = 12;
const HEADER_HEIGHT = 26;
const INNING_STAT_HEIGHT = 10;
const MIN_NAME_LINE_HEIGHT = 11;
const MAX_NAME_LINE_COUNT = 3;
/** The share of a turn's cell that records the pitches. */
const PITCH_STRIP_RATIO = 0.22;
const LABEL_STYLE: TextStyle = { font: 'body', size: 7, align: 'middle' };

type Entry = Pick<OrderRow, 'player' | 'positionLabel'>;

function intersectBoxes(column: Box, row: Box): Box {
    return { x: column.x, y: row.y, width: column.width, height: row.height };
}

function drawVerticalLabel(label: string, cell: Box): Shape[] {
    const lines = splitRows(insetBox(cell, 1, label.length > 2 ? 1 : 4), createEqualTracks(label.length));
    return [...label].flatMap((character, index) => drawText(character, lines[index], LABEL_STYLE));
}

/** Traces the guides of one turn at bat: the pitch strip, the diamond, and the four dividers between the bases. */
function traceTurnGuides(cell: Box): string {
    const [, play] = splitColumns(cell, [cell.width * PITCH_STRIP_RATIO, FLEX]);
    const { x, y, width, height } = play;
    const radius = Math.min(width, height) * 0.24;
    const [centerX, centerY] = [x + width / 2, y + height / 2];
    return [
        traceLeftEdge(play),
        `M${centerX} ${centerY - radius}l${radius} ${radius}l${-radius} ${radius}l${-radius} ${-radius}z`,
        `M${centerX} ${y}V${centerY - radius}M${centerX} ${centerY + radius}V${y + height}`,
        `M${x} ${centerY}H${centerX - radius}M${centerX + radius} ${centerY}H${x + width}`,
    ].join('');
}

function drawEntry({ player, positionLabel }: Entry, line: Box, [, position, name, side, number]: Box[]): Shape[] {
    const numeralStyle: TextStyle = { font: 'title', size: 10, align: 'middle' };
    return [
        ...drawCellText(positionLabel, intersectBoxes(position, line), numeralStyle),
        ...drawText(player?.name ?? '', insetBox(intersectBoxes(name, line), 3, 0.5), { font: 'body', size: 9 }),
        ...drawCellText(player?.bats ? BATTING_SIDES[player.bats] : '', intersectBoxes(side, line), LABEL_STYLE),
        ...drawCellText(player?.jerseyNumber ?? '', intersectBoxes(number, line), numeralStyle),
    ];
}

/** Draws a slot's order, its starter and substitutes, and the lines that carry on through the `stats` columns. */
function drawSlot(order: number, entries: Entry[], row: Box, playerColumns: Box[], stats: Box): Shape[] {
    const blankLineCount = Math.min(MAX_NAME_LINE_COUNT, Math.floor(row.height / MIN_NAME_LINE_HEIGHT));
    const lines = splitRows(row, createEqualTracks(Math.max(1, blankLineCount, entries.length)));
    const [orderColumn, firstEntryColumn] = playerColumns;
    const entryColumns = { ...firstEntryColumn, width: playerColumns.slice(1).reduce((sum, { width }) => sum + width, 0) };
    const dividers = lines
        .slice(1)
        .flatMap((line) => [entryColumns, stats].map((column) => traceTopEdge(intersectBoxes(column, line))));
    return [
        strokeLines(dividers, PRINT_COLORS.guide, 0.4),
        ...drawCellText(String(order), intersectBoxes(orderColumn, row), { font: 'title', size: 14, align: 'middle' }),
        ...entries.flatMap((entry, index) => drawEntry(entry, lines[index], playerColumns)),
    ];
}

/** Draws the batting slots down and the innings across, with each batter's totals at the right and each inning's below. */
export function drawBattingGrid(starterRows: StarterRow[], box: Box): Shape[] {
    const batters = starterRows.filter(({ order }) => order !== null);
    const slots = Array.from({ length: Math.max(MIN_ROW_COUNT, batters.length) }, (_, index): Entry[] => {
        const row = batters.at(index);
        return row ? [row, ...row.substitutes] : [];
    });
    const playerWidths = Object.values(PLAYER_COLUMNS);
    const playerWidth = playerWidths.reduce((sum, width) => sum + width);
    const [header, body, footer] = splitRows(box, [HEADER_HEIGHT, FLEX, INNING_STATS.length * INNING_STAT_HEIGHT]);
    const [players, innings, stats] = splitColumns(box, [playerWidth, FLEX, BATTER_STATS.length * STAT_COLUMN_WIDTH]);
    const playerColumns = splitColumns({ ...players, height: header.height + body.height }, playerWidths);
    const inningColumns = splitColumns(innings, createEqualTracks(INNING_COUNT));
    const statColumns = splitColumns(stats, createEqualTracks(BATTER_STATS.length));
    const rows = splitRows(
        body,
        slots.map((entries) => ({ flex: Math.max(1, entries.length * (batters.length > 14 ? 0.5 : 1 / 3)) }))
    );
    const footerRows = splitRows({ ...footer, width: players.width + innings.width }, createEqualTracks(INNING_STATS.length));
    const turnCells = rows.flatMap((row) => inningColumns.map((column) => intersectBoxes(column, row)));

    return [
        fillBox(header, PRINT_COLORS.headerFill),
        fillBox(intersectBoxes(players, footer), PRINT_COLORS.headerFill),
        ...Object.keys(PLAYER_COLUMNS).flatMap((label, index) => {
            const cell = intersectBoxes(playerColumns[index], header);
            return cell.width > HEADER_HEIGHT
                ? drawCellText(label, cell, { ...LABEL_STYLE, size: 8 })
                : drawVerticalLabel(label, cell);
        }),
        ...inningColumns.flatMap((column, index) =>
            drawCellText(String(index + 1), intersectBoxes(column, header), { font: 'title', size: 14, align: 'middle' })
        ),
        ...BATTER_STATS.flatMap((label, index) => drawVerticalLabel(label, intersectBoxes(statColumns[index], header))),
        ...slots.flatMap((entries, index) => drawSlot(index + 1, entries, rows[index], playerColumns, stats)),
        ...INNING_STATS.flatMap((label, index) =>
            drawCellText(label, intersectBoxes(players, footerRows[index]), { ...LABEL_STYLE, align: 'end' })
        ),
        strokeLines(turnCells.map(traceTurnGuides), PRINT_COLORS.guide, 0.5, '1 1'),
        strokeLines(
            [...[...playerColumns, ...statColumns].map(traceLeftEdge), ...footerRows.map(traceTopEdge)],
            PRINT_COLORS.mutedInk,
            0.4
        ),
        drawRules([traceOutline(box), ...[...rows, footer].map(traceTopEdge), ...[...inningColumns, stats].map(traceLeftEdge)]),
    ];
}
