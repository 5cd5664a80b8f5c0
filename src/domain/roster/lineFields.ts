import { countNumbers, getTexts, isCertainPosition, type Token, type TokenizedLine } from './lineTokens';
import type { ColumnRole } from './types';
import { isIndexSequence, isJapanese, isMajority, joinName } from './values';

/** The roles of the cells that `readFields` returns. */
export const LINE_ROLES: ColumnRole[] = ['jerseyNumber', 'name', 'positions', 'nameReading', 'batsThrows'];

/** Properties of the whole list, which resolve the tokens that are ambiguous in one line. */
interface ListStyle {
    /** The markers count 1, 2, 3, so they are not jersey numbers. */
    hasIndexMarkers: boolean;
    /** Each line starts with an unmarked row index or batting order, and has its jersey number later. */
    hasLeadingIndexes: boolean;
    hasPositions: boolean;
    /** As on a lineup card, a position number follows the batting order. */
    hasPositionNumbers: boolean;
}

function isFirstNumberDigit(tokens: Token[]): boolean {
    return /^[1-9]$/.test(getTexts(tokens, 'number')[0] ?? '');
}

export function getListStyle(lines: TokenizedLine[]): ListStyle {
    const markedLines = lines.filter(({ marker }) => marker);
    const markers = markedLines.map(({ marker }) => String(marker));
    const numberedLines = lines.filter(({ marker, tokens }) => !marker && tokens[0]?.kind === 'number');
    // A typed list can skip or repeat a number, but jersey numbers seldom increase by one from line to line.
    const hasIndexMarkers =
        isIndexSequence(markers) ||
        isMajority([...markers.keys()].slice(1), (index) => Number(markers[index]) === Number(markers[index - 1]) + 1);
    const hasLeadingIndexes =
        numberedLines.length > 1 &&
        isIndexSequence(numberedLines.map(({ tokens }) => tokens[0].text)) &&
        isMajority(numberedLines, ({ tokens }) => countNumbers(tokens) > 1);
    const orderedTokens = [
        ...(hasIndexMarkers ? markedLines.map(({ tokens }) => tokens) : []),
        ...(hasLeadingIndexes ? numberedLines.map(({ tokens }) => tokens.slice(1)) : []),
    ].filter((tokens) => !tokens.some(isCertainPosition));
    return {
        hasIndexMarkers,
        hasLeadingIndexes,
        hasPositions: lines.some(({ tokens }) => tokens.some(isCertainPosition)),
        hasPositionNumbers:
            orderedTokens.length > 2 &&
            orderedTokens.every(isFirstNumberDigit) &&
            isMajority(orderedTokens, (tokens) => countNumbers(tokens) > 1 || isJapanese(readName(tokens))),
    };
}

/** Turns an ambiguous position into a word where the name needs it. */
function resolveAmbiguousPositions(tokens: Token[], style: ListStyle): Token[] {
    const wordCount = getTexts(tokens, 'word').length;
    const isPositionElsewhere = !style.hasPositions || tokens.some(isCertainPosition);
    return tokens.map((token, index): Token => {
        if (token.kind !== 'position' || isCertainPosition(token)) {
            return token;
        }
        const adjacentWordCount = [tokens[index - 1], tokens[index + 1]].filter((other) => other?.kind === 'word').length;
        const isName = adjacentWordCount === 2 ? wordCount === 2 : isPositionElsewhere && wordCount === adjacentWordCount;
        return isName ? { ...token, kind: 'word' } : token;
    });
}

function readWords(tokens: Token[], startIndex: number): string[] {
    const endIndex = tokens.findIndex(({ kind }, index) => index >= startIndex && kind !== 'word');
    return tokens.slice(startIndex, endIndex < 0 ? undefined : endIndex).map(({ text }) => text);
}

/** The name is the first run of words. Later words are notes or other columns, unless the first run is half a name. */
export function readName(tokens: Token[]): string {
    const startIndex = tokens.findIndex(({ kind }) => kind === 'word');
    if (startIndex < 0) {
        return '';
    }
    const words = readWords(tokens, startIndex);
    const name = words.join(' ').replace(' ,', ',');
    const nextWords = readWords(tokens, startIndex + words.length + 1).join(' ');
    const separator = tokens[startIndex + words.length]?.kind;
    if (separator === 'comma' && /^\p{Lu}/u.test(nextWords) && (words.length === 1 || !nextWords.includes(' '))) {
        return joinName(nextWords, name);
    }
    return separator === 'gap' && words.length === 1 ? `${name} ${nextWords}`.trim() : name;
}

export function readFields(line: TokenizedLine, style: ListStyle): string[] {
    const hasLeadingIndex = style.hasLeadingIndexes && line.tokens[0]?.kind === 'number';
    const tokens = resolveAmbiguousPositions(line.tokens.slice(hasLeadingIndex ? 1 : 0), style);
    const numbers = getTexts(tokens, 'number');
    const isOrdered = hasLeadingIndex || Boolean(line.marker);
    const positions = style.hasPositionNumbers && isOrdered && isFirstNumberDigit(tokens) ? numbers.splice(0, 1) : [];
    const markerNumbers = line.marker && !style.hasIndexMarkers ? [line.marker] : [];
    return [
        [...getTexts(tokens, 'jerseyNumber'), ...markerNumbers, ...numbers][0] ?? '',
        readName(tokens),
        [...positions, ...getTexts(tokens, 'position')].join('/'),
        getTexts(tokens, 'reading').join(' '),
        getTexts(tokens, 'hands').join(''),
    ];
}
