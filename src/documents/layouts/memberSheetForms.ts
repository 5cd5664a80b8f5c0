import type { Language } from '../../domain/records';
import { PRINT_COLORS } from '../../styles/print';
import { createEqualTracks, FLEX, splitColumns, splitRows, type Box } from '../drawing/box';
import { strokeLines, traceBottomEdge, type Shape } from '../drawing/shapes';
import { drawFormRow, drawRules, type FormField } from '../drawing/table';
import { drawText, type TextStyle } from '../drawing/text';
import type { OutputModel } from '../outputModel';
import { drawHeadingRule } from './headings';

/** What differs between a US lineup card and a Japanese メンバー表, which are two forms rather than translations of one. */
interface MemberSheetForm {
    headerHeight: number;
    footerHeight: number;
    columnKeys: ('order' | 'jerseyNumber' | 'name' | 'position')[];
    drawHeader: (model: OutputModel, box: Box) => Shape[];
    drawFooter: (model: OutputModel, box: Box) => Shape[];
}

const LABEL_STYLE: TextStyle = { font: 'caption', size: 9.5, tracking: 0.08, color: PRINT_COLORS.mutedInk };
const VALUE_STYLE: TextStyle = { font: 'body', size: 13.5 };
const JAPANESE_LABEL_WIDTH = 66;

type Detail = [label: string, value: string];

function drawDetails(details: Detail[], box: Box): Shape[] {
    const cells = splitColumns(box, createEqualTracks(3), 14);
    return details.flatMap(([label, value], index) => {
        const [labelBox, valueBox] = splitRows(cells[index], [12, FLEX]);
        const writingLine = strokeLines([traceBottomEdge(valueBox)], PRINT_COLORS.mutedInk, 0.5);
        return [
            ...drawText(label, labelBox, LABEL_STYLE),
            ...(value === '' ? [writingLine] : drawText(value, valueBox, VALUE_STYLE)),
        ];
    });
}

const LINEUP_CARD: MemberSheetForm = {
    headerHeight: 126,
    footerHeight: 50,
    columnKeys: ['order', 'jerseyNumber', 'name', 'position'],
    drawHeader: (model, box) => {
        const [titleRow, gameRow, venueRow] = splitRows(box, [44, FLEX, FLEX, 3], 6);
        const [teamBox, documentNameBox] = splitColumns({ ...titleRow, height: 42 }, [FLEX, 90], 8);
        const [, documentNameLine] = splitRows(documentNameBox, [14, FLEX]);
        return [
            ...drawText(model.teamName.toUpperCase(), teamBox, { font: 'title', size: 34 }),
            ...drawText('LINEUP CARD', documentNameLine, { font: 'caption', size: 15, tracking: 0.08, align: 'end' }),
            drawHeadingRule(titleRow),
            ...drawDetails(
                [
                    ['GAME', model.title],
                    ['OPPONENT', model.opponent],
                    ['DATE', model.fullDate],
                ],
                gameRow
            ),
            ...drawDetails(
                [
                    ['COMPETITION', model.competition],
                    ['VENUE', model.venue],
                ],
                venueRow
            ),
        ];
    },
    drawFooter: (model, box) => {
        const signatures: Detail[] = [
            ['MANAGER', model.managerName],
            ['CAPTAIN', model.captainName],
            ['UMPIRE', ''],
        ];
        return splitColumns(box, createEqualTracks(signatures.length), 20).flatMap((cell, index) => {
            const [label, value] = signatures[index];
            const [, valueBox, labelBox] = splitRows(cell, [FLEX, 24, 14]);
            return [
                ...drawText(value, valueBox, VALUE_STYLE),
                drawRules([traceBottomEdge(valueBox)]),
                ...drawText(label, labelBox, LABEL_STYLE),
            ];
        });
    },
};

export const BLANK_JAPANESE_DATE = '年　　月　　日';

const JAPANESE_MEMBER_SHEET: MemberSheetForm = {
    headerHeight: 132,
    footerHeight: 42,
    columnKeys: ['order', 'position', 'name', 'jerseyNumber'],
    drawHeader: (model, box) => {
        const [titleRow, formBox] = splitRows(box, [38, FLEX, 10]);
        const [documentNameBox, gameBox] = splitColumns({ ...titleRow, height: 34 }, [170, FLEX], 8);
        const [titleBox, dateBox] = splitRows(gameBox, [14, FLEX]);
        const sideWidth = { flex: 0.62 };
        // Which team bats first, and from which dugout, is decided after the sheets are handed in.
        const formRows: FormField[][] = [
            [
                { label: '大会名', value: model.competition, width: FLEX },
                { label: '球場', value: model.venue, width: sideWidth },
            ],
            [
                { label: 'チーム名', value: model.teamName, width: FLEX },
                { value: '先攻　・　後攻', width: sideWidth, align: 'middle' },
            ],
            [
                { label: '相手チーム', value: model.opponent, width: FLEX },
                { value: '一塁側　・　三塁側', width: sideWidth, align: 'middle' },
            ],
        ];
        const formRowBoxes = splitRows(formBox, createEqualTracks(formRows.length));
        return [
            ...drawText('メンバー表', documentNameBox, { font: 'title', size: 34, tracking: 0.12 }),
            ...drawText(model.title, titleBox, { font: 'body', size: 10, color: PRINT_COLORS.mutedInk, align: 'end' }),
            ...drawText(model.fullDate || BLANK_JAPANESE_DATE, dateBox, { ...VALUE_STYLE, align: 'end' }),
            ...formRows.flatMap((fields, index) => drawFormRow(fields, formRowBoxes[index], JAPANESE_LABEL_WIDTH)),
        ];
    },
    drawFooter: (model, box) => {
        const [, rowBox] = splitRows(box, [12, FLEX]);
        const fields = [
            { label: '監督', value: model.managerName, width: FLEX },
            { label: '主将', value: model.captainName, width: FLEX },
        ];
        return drawFormRow(fields, rowBox, 46);
    },
};

export const MEMBER_SHEET_FORMS: Record<Language, MemberSheetForm> = { en: LINEUP_CARD, ja: JAPANESE_MEMBER_SHEET };
