import { PRINT_COLORS } from '../../styles/print';
import { FLEX, splitColumns, splitRows, type Box } from '../drawing/box';
import { strokeLines, traceBottomEdge, type Shape } from '../drawing/shapes';
import { drawPhrases, drawText, fitPhraseScale, type StyledText } from '../drawing/text';
import { joinDetails, type OutputModel } from '../outputModel';

export const PAGE_HEADING_HEIGHT = 62;
/** A matchup that would shrink below this scale on one line takes two. */
const MIN_ONE_LINE_SCALE = 0.5;

/** Draws "HAWKS vs BEARS", or the team alone when there is no opponent. */
export function drawMatchup({ teamName, opponent }: OutputModel, box: Box, color: string, mutedColor: string): Shape[] {
    const size = box.height * 0.83;
    const createName = (name: string): StyledText => ({ text: name.toUpperCase(), style: { font: 'title', size, color } });
    const team = [createName(teamName)];
    if (opponent === '') {
        return [drawPhrases(team, box)];
    }
    const versus: StyledText[] = [
        { text: 'vs', style: { font: 'title', size: size * 0.64, color: mutedColor } },
        createName(opponent),
    ];
    if (fitPhraseScale([...team, ...versus], box.width) >= MIN_ONE_LINE_SCALE) {
        return [drawPhrases([...team, ...versus], box)];
    }
    const [teamLine, opponentLine] = splitRows(box, [FLEX, FLEX]);
    return [drawPhrases([...team, versus[0]], teamLine), drawPhrases([versus[1]], opponentLine)];
}

export function drawHeadingRule(box: Box): Shape {
    return strokeLines([traceBottomEdge(box)], PRINT_COLORS.ink, 2.5);
}

/** Draws the heading of a page for the dugout: the game's details and `documentName` above the matchup. */
export function drawPageHeading(model: OutputModel, documentName: string, box: Box): Shape[] {
    const [captionRow, matchupRow] = splitRows(box, [17, FLEX, 3]);
    const [detailsBox, nameBox] = splitColumns(captionRow, [FLEX, 130], 8);
    const details = joinDetails(model.title, model.fullDate, model.venue);
    return [
        ...drawText(details, detailsBox, { font: 'body', size: 12, color: PRINT_COLORS.mutedInk }),
        ...drawText(documentName.toUpperCase(), nameBox, { font: 'caption', size: 14, tracking: 0.08, align: 'end' }),
        ...drawMatchup(model, matchupRow, PRINT_COLORS.ink, PRINT_COLORS.mutedInk),
        drawHeadingRule(box),
    ];
}
