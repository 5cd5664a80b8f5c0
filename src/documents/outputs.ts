import type { Language, Lineup } from '../domain/records';
import { BRAND_COLORS } from '../styles/colors';
import { PRINT_COLORS } from '../styles/print';
import { insetBox, type Box } from './drawing/box';
import type { Drawing, Shape } from './drawing/shapes';
import { createFileName } from './fileName';
import { drawDugoutChart, getPreferredChartHeight } from './layouts/dugoutChart';
import { drawFieldImage } from './layouts/fieldImage';
import { drawLineupSheet } from './layouts/lineupSheet';
import { drawMemberSheet, drawMemberSheetCopies, getPreferredMemberSheetHeight } from './layouts/memberSheet';
import { BLANK_SCORESHEET, drawScoresheet } from './layouts/scoresheet';
import type { OutputModel } from './outputModel';
import { PAPER_SIZES, type Paper } from './paper';
import { formatPlainText } from './plainText';

/** The outputs of each document; the first is its default. */
export const DOCUMENT_OUTPUT_IDS = {
    field: ['fieldImage'],
    memberSheet: ['memberSheetPdf', 'memberSheetCopiesPdf', 'memberSheetImage'],
    lineupSheet: ['lineupSheetPdf'],
    dugoutChart: ['dugoutChartPdf', 'dugoutChartImage'],
    scoresheet: ['scoresheetPdf', 'blankScoresheetPdf'],
    text: ['text'],
} as const;

export type DocumentId = keyof typeof DOCUMENT_OUTPUT_IDS;
export type OutputId = (typeof DOCUMENT_OUTPUT_IDS)[DocumentId][number];

export interface FileOutput {
    format: 'png' | 'pdf';
    fileName: string;
    /** In points for a PDF. */
    drawing: Drawing;
}

export type Output = FileOutput | { format: 'text'; text: string };

/** An image has this many pixels for each drawing unit. */
export const IMAGE_SCALE = 2;
const IMAGE_WIDTH = 540;
const FIELD_IMAGE_HEIGHT = 675;
const IMAGE_MARGIN = 24;
const PAGE_MARGIN = 36;
const SCORESHEET_MARGIN = 22;

export function getDocumentIds({ battingFormat }: Pick<Lineup, 'battingFormat'>, language: Language): DocumentId[] {
    return [
        'field',
        'memberSheet',
        'lineupSheet',
        ...(battingFormat === 'everyone' ? (['dugoutChart'] as const) : []),
        ...(language === 'ja' ? (['scoresheet'] as const) : []),
        'text',
    ];
}

function createDrawing(size: Pick<Box, 'width' | 'height'>, margin: number, draw: (box: Box) => Shape[]): Drawing {
    return { ...size, background: PRINT_COLORS.paper, shapes: draw(insetBox({ x: 0, y: 0, ...size }, margin)) };
}

/** The height is a multiple of 6 pixels, so that it is a whole number of points on 2× and 3× screens. */
function getImageSize(contentHeight: number): Pick<Box, 'width' | 'height'> {
    return { width: IMAGE_WIDTH, height: Math.ceil((contentHeight + 2 * IMAGE_MARGIN) / 3) * 3 };
}

export function createOutput(outputId: OutputId, model: OutputModel, paper: Paper): Output {
    const portrait = PAPER_SIZES[paper];
    const landscape = { width: portrait.height, height: portrait.width };
    const createFile = (documentId: DocumentId, format: FileOutput['format'], drawing: Drawing): FileOutput => ({
        format,
        drawing,
        fileName: createFileName(model, model.t(`outputs.documents.${documentId}`), format),
    });

    switch (outputId) {
        case 'fieldImage': {
            const drawing = createDrawing({ width: IMAGE_WIDTH, height: FIELD_IMAGE_HEIGHT }, IMAGE_MARGIN, (box) =>
                drawFieldImage(model, box)
            );
            return createFile('field', 'png', { ...drawing, background: BRAND_COLORS.navy });
        }
        case 'memberSheetPdf':
            return createFile(
                'memberSheet',
                'pdf',
                createDrawing(portrait, PAGE_MARGIN, (box) => drawMemberSheet(model, box))
            );
        case 'memberSheetCopiesPdf':
            return createFile(
                'memberSheet',
                'pdf',
                createDrawing(portrait, 0, (box) => drawMemberSheetCopies(model, box))
            );
        case 'memberSheetImage': {
            const size = getImageSize(getPreferredMemberSheetHeight(model));
            return createFile(
                'memberSheet',
                'png',
                createDrawing(size, IMAGE_MARGIN, (box) => drawMemberSheet(model, box))
            );
        }
        case 'lineupSheetPdf':
            return createFile(
                'lineupSheet',
                'pdf',
                createDrawing(landscape, PAGE_MARGIN, (box) => drawLineupSheet(model, box))
            );
        case 'dugoutChartPdf':
            return createFile(
                'dugoutChart',
                'pdf',
                createDrawing(portrait, PAGE_MARGIN, (box) => drawDugoutChart(model, box))
            );
        case 'dugoutChartImage': {
            const size = getImageSize(getPreferredChartHeight(model));
            return createFile(
                'dugoutChart',
                'png',
                createDrawing(size, IMAGE_MARGIN, (box) => drawDugoutChart(model, box))
            );
        }
        case 'scoresheetPdf':
            return createFile(
                'scoresheet',
                'pdf',
                createDrawing(landscape, SCORESHEET_MARGIN, (box) => drawScoresheet(model, box))
            );
        case 'blankScoresheetPdf':
            return createFile(
                'scoresheet',
                'pdf',
                createDrawing(landscape, SCORESHEET_MARGIN, (box) => drawScoresheet(BLANK_SCORESHEET, box))
            );
        case 'text':
            return { format: 'text', text: formatPlainText(model) };
    }
}
