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
const FIELD_IMAGE_SIZE = { width: IMAGE_WIDTH, height: 675 };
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

type Size = Pick<Box, 'width' | 'height'>;

/** The height is a multiple of 6 pixels, so that it is a whole number of points on 2× and 3× screens. */
function getImageSize(contentHeight: number): Size {
    return { width: IMAGE_WIDTH, height: Math.ceil((contentHeight + 2 * IMAGE_MARGIN) / 3) * 3 };
}

export function createOutput(outputId: OutputId, model: OutputModel, paper: Paper): Output {
    const portrait = PAPER_SIZES[paper];
    const landscape = { width: portrait.height, height: portrait.width };

    function createFile(
        documentId: DocumentId,
        format: FileOutput['format'],
        size: Size,
        margin: number,
        drawContent: (model: OutputModel, box: Box) => Shape[]
    ): FileOutput {
        const background = documentId === 'field' ? BRAND_COLORS.navy : PRINT_COLORS.paper;
        return {
            format,
            fileName: createFileName(model, model.t(`outputs.documents.${documentId}`), format),
            drawing: { ...size, background, shapes: drawContent(model, insetBox({ x: 0, y: 0, ...size }, margin)) },
        };
    }

    switch (outputId) {
        case 'fieldImage':
            return createFile('field', 'png', FIELD_IMAGE_SIZE, IMAGE_MARGIN, drawFieldImage);
        case 'memberSheetPdf':
            return createFile('memberSheet', 'pdf', portrait, PAGE_MARGIN, drawMemberSheet);
        case 'memberSheetCopiesPdf':
            return createFile('memberSheet', 'pdf', portrait, 0, drawMemberSheetCopies);
        case 'memberSheetImage':
            return createFile(
                'memberSheet',
                'png',
                getImageSize(getPreferredMemberSheetHeight(model)),
                IMAGE_MARGIN,
                drawMemberSheet
            );
        case 'lineupSheetPdf':
            return createFile('lineupSheet', 'pdf', landscape, PAGE_MARGIN, drawLineupSheet);
        case 'dugoutChartPdf':
            return createFile('dugoutChart', 'pdf', portrait, PAGE_MARGIN, drawDugoutChart);
        case 'dugoutChartImage':
            return createFile('dugoutChart', 'png', getImageSize(getPreferredChartHeight(model)), IMAGE_MARGIN, drawDugoutChart);
        case 'scoresheetPdf':
            return createFile('scoresheet', 'pdf', landscape, SCORESHEET_MARGIN, drawScoresheet);
        case 'blankScoresheetPdf':
            return createFile('scoresheet', 'pdf', landscape, SCORESHEET_MARGIN, (_model, box) =>
                drawScoresheet(BLANK_SCORESHEET, box)
            );
        case 'text':
            return { format: 'text', text: formatPlainText(model) };
    }
}
