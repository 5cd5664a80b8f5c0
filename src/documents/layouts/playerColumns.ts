import { PRINT_COLORS } from '../../styles/print';
import { FLEX, insetBox, splitColumns, splitRows, type Box } from '../drawing/box';
import type { Shape } from '../drawing/shapes';
import { drawCellText, HEADER_STYLE, padCell, type Column } from '../drawing/table';
import { drawText, type TextStyle } from '../drawing/text';
import type { OrderRow, OutputModel, OutputPlayer } from '../outputModel';

/** In a shorter cell, a reading goes beside its name instead of above it. */
const MIN_STACKED_READING_HEIGHT = 23;
const READING_SIZE = 8.5;
/** The height of a reading and its name together, in ems of the name. */
const MAX_STACK_HEIGHT_EM = 2.4;

export function drawName(player: OutputPlayer | null, cell: Box, size: number): Shape[] {
    return drawCellText(player?.name ?? '', cell, { font: 'body', size });
}

export function drawNameWithReading(player: OutputPlayer | null, cell: Box, size: number): Shape[] {
    if (!player?.nameReading) {
        return drawName(player, cell, size);
    }
    const paddedCell = padCell(cell);
    // In a row that substitutes make taller, the reading stays directly above the name.
    const content = insetBox(paddedCell, 0, Math.max(0, paddedCell.height - size * MAX_STACK_HEIGHT_EM) / 2);
    const [readingBox, nameBox] =
        cell.height >= MIN_STACKED_READING_HEIGHT
            ? splitRows(content, [{ flex: 0.36 }, { flex: 0.64 }])
            : splitColumns(content, [FLEX, FLEX], 3).reverse();
    return [
        ...drawText(player.nameReading, readingBox, { font: 'body', size: READING_SIZE, color: PRINT_COLORS.mutedInk }),
        ...drawText(player.name, nameBox, { font: 'body', size }),
    ];
}

type PlayerRow = Pick<OrderRow, 'order' | 'player'>;

interface PlayerColumns {
    order: Column<PlayerRow>;
    jerseyNumber: Column<PlayerRow>;
    name: Column<PlayerRow>;
    position: Column<OrderRow>;
}

/** Returns the columns that the batting-order tables share, with names at most `size` high. */
export function createPlayerColumns({ t }: OutputModel, size: number): PlayerColumns {
    const numeralStyle: TextStyle = { font: 'title', size: size * 1.25, align: 'middle' };
    return {
        order: {
            title: t('outputs.sheet.order'),
            width: 46,
            drawCell: ({ order }, cell) =>
                order === null
                    ? drawCellText(t('outputs.sheet.pitcher').toUpperCase(), cell, HEADER_STYLE)
                    : drawCellText(String(order), cell, numeralStyle),
        },
        jerseyNumber: {
            title: t('outputs.sheet.jerseyNumber'),
            width: 46,
            drawCell: ({ player }, cell) => drawCellText(player?.jerseyNumber ?? '', cell, { ...numeralStyle, font: 'caption' }),
        },
        name: {
            title: t('outputs.sheet.player'),
            width: FLEX,
            align: 'start',
            drawCell: ({ player }, cell) => drawName(player, cell, size),
        },
        position: {
            title: t('outputs.sheet.position'),
            width: 54,
            drawCell: ({ positionLabel }, cell) => drawCellText(positionLabel, cell, { ...numeralStyle, size: size * 1.15 }),
        },
    };
}
