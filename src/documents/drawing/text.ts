import { PRINT_COLORS } from '../../styles/print';
import type { Box } from './box';
import type { Shape, TextSpan } from './shapes';
import { estimateTextWidth, selectFont, type Font, type FontRole } from './textMetrics';

export interface TextStyle {
    font: FontRole;
    /** The largest font size; the text shrinks to fit its box. */
    size: number;
    color?: string;
    align?: 'start' | 'middle' | 'end';
    /** The letter spacing in ems. */
    tracking?: number;
}

const LINE_HEIGHT = 1.2;
/** The distance in ems from the middle of a line to its baseline. */
const BASELINE_OFFSET = 0.36;
const MAX_LINE_COUNT = 3;
/** A text takes another line only when that makes its font this many times larger. */
const MIN_WRAP_GAIN = 1.15;
const MAX_UNBROKEN_WORD_LENGTH = 16;
const ALIGN_OFFSETS = { start: 0, middle: 0.5, end: 1 };

/** Breaks `text` into at most `lineCount` lines of similar length: at spaces, and inside a very long word. */
function breakLines(text: string, lineCount: number): string[] {
    const pieces = text.split(/(?<=\s)/).flatMap((word) => (word.length > MAX_UNBROKEN_WORD_LENGTH ? [...word] : word));
    const lines = Array.from({ length: lineCount }, () => '');
    let offset = 0;
    for (const piece of pieces) {
        lines[Math.floor(((offset + piece.length / 2) / text.length) * lineCount)] += piece;
        offset += piece.length;
    }
    return lines.map((line) => line.trim()).filter((line) => line !== '');
}

function fitLines(text: string, box: Box, font: Font, { size, tracking }: TextStyle): { lines: string[]; fontSize: number } {
    const maxFontSize = size * font.sizeRatio;
    const fitFontSize = (lines: string[]): number =>
        Math.min(
            maxFontSize,
            box.height / (lines.length * LINE_HEIGHT),
            ...lines.map((line) => box.width / estimateTextWidth(line, font, tracking))
        );
    let best = { lines: [text], fontSize: fitFontSize([text]) };
    for (let lineCount = 2; lineCount <= MAX_LINE_COUNT; lineCount += 1) {
        const requiredFontSize = best.fontSize * MIN_WRAP_GAIN;
        if (requiredFontSize > Math.min(maxFontSize, box.height / (lineCount * LINE_HEIGHT))) {
            break;
        }
        const lines = breakLines(text, lineCount);
        const fontSize = fitFontSize(lines);
        best = fontSize >= requiredFontSize ? { lines, fontSize } : best;
    }
    return best;
}

function createSpan(text: string, { fontFamily, fontWeight }: Font, fontSize: number, style: TextStyle): TextSpan {
    const letterSpacing = style.tracking && style.tracking * fontSize;
    return { text, fontFamily, fontWeight, fontSize, letterSpacing, fill: style.color ?? PRINT_COLORS.ink };
}

/** Draws all of `text` inside `box`, centered vertically. A long text shrinks and wraps, and is never cut. */
export function drawText(text: string, box: Box, style: TextStyle): Shape[] {
    if (text === '') {
        return [];
    }
    const font = selectFont(text, style.font);
    const { lines, fontSize } = fitLines(text, box, font, style);
    const textAnchor = style.align ?? 'start';
    return lines.map((line, index) => ({
        type: 'text',
        x: box.x + box.width * ALIGN_OFFSETS[textAnchor],
        y: box.y + box.height / 2 + ((index - (lines.length - 1) / 2) * LINE_HEIGHT + BASELINE_OFFSET) * fontSize,
        textAnchor,
        spans: [createSpan(line, font, fontSize, style)],
    }));
}

export interface StyledText {
    text: string;
    style: TextStyle;
}

const PHRASE_GAP = 0.28;

/** Returns the factor, at most 1, by which `phrases` must shrink to fit `width` as one line. */
export function fitPhraseScale(phrases: StyledText[], width: number): number {
    const naturalWidth = phrases.reduce((sum, { text, style }) => {
        const font = selectFont(text, style.font);
        return sum + estimateTextWidth(text, font) * style.size * font.sizeRatio + PHRASE_GAP * phrases[0].style.size;
    }, 0);
    return Math.min(1, width / naturalWidth);
}

/** Draws `phrases` on one baseline from the left of `box`, with a space between each two. */
export function drawPhrases(phrases: StyledText[], box: Box): Shape {
    const leadSize = phrases[0].style.size;
    const scale = Math.min(fitPhraseScale(phrases, box.width), box.height / (leadSize * LINE_HEIGHT));
    const spans = phrases.map(({ text, style }, index) => {
        const font = selectFont(text, style.font);
        const dx = index === 0 ? 0 : PHRASE_GAP * leadSize * scale;
        return { ...createSpan(text, font, style.size * font.sizeRatio * scale, style), dx };
    });
    return { type: 'text', x: box.x, y: box.y + box.height / 2 + BASELINE_OFFSET * spans[0].fontSize, textAnchor: 'start', spans };
}

/** Shortens `text` with an ellipsis until it fits `width` on one line in `style`. */
export function truncateText(text: string, width: number, style: TextStyle): string {
    const font = selectFont(text, style.font);
    const characters = [...text];
    let result = text;
    while (characters.length > 1 && estimateTextWidth(result, font) * style.size > width) {
        characters.pop();
        result = `${characters.join('')}…`;
    }
    return result;
}
