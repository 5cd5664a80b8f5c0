import { matchHeader } from './headers';
import { isCertainPosition, tokenizeLine, type Token, type TokenizedLine, type TokenKind } from './lineTokens';
import { isTitle, parseSectionHeading } from './titles';
import type { ColumnRole, RosterTable } from './types';
import { hasLetter, isIndexSequence, isJapanese, isJerseyNumber, isMajority, isNameSuffix, joinName } from './values';

const LINE_ROLES: ColumnRole[] = ['jerseyNumber', 'name', 'positions', 'nameReading', 'batsThrows'];

const TRAILING_NOTE = /(?: - |\().*/;
const GROUP_LABEL = /^([^:\d]*(?:subs?|bench|reserves?|players|roster|[a-z]ers|控え|補欠|ベンチ|手|メンバー)) ?: ?(.+)$/i;
/** Two or more players, each name first or each number first, in the classes of `classifyLine`. */
const FIELD_LINE_SEQUENCE = /^(?:(?:n[#p]+){2,}|(?:#p?np*){2,})$/;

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

function getTexts(tokens: Token[], kind: TokenKind): string[] {
    return tokens.filter((token) => token.kind === kind).map(({ text }) => text.replace(/^#|番$/, ''));
}

function hasPlayerDetail({ tokens }: TokenizedLine): boolean {
    return tokens.some(({ kind }) => kind === 'number' || kind === 'jerseyNumber' || kind === 'position');
}

function isFirstNumberDigit(tokens: Token[]): boolean {
    return /^[1-9]$/.test(getTexts(tokens, 'number')[0] ?? '');
}

function countNumbers(tokens: Token[]): number {
    return getTexts(tokens, 'number').length + getTexts(tokens, 'jerseyNumber').length;
}

function getListStyle(lines: TokenizedLine[]): ListStyle {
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
function readName(tokens: Token[]): string {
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

function readCells(line: TokenizedLine, style: ListStyle): string[] {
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

/** Splits a line that lists several players, such as "Subs: Ana, Ben" or "Ana, Ben, Cy", into one line for each. */
function splitPlayerList(line: TokenizedLine): TokenizedLine[] {
    const [, label, list = line.text] = GROUP_LABEL.exec(line.text) ?? [];
    if (line.marker || !(label || /[,;、]/.test(list))) {
        return [line];
    }
    const entries = list
        .split(/[,;、]| and | & /)
        .filter(hasLetter)
        .map(tokenizeLine);
    const names = entries.map(({ tokens }) => readName(tokens));
    // Two parts are more often "Ota, Ken", or a player and a note, than two players.
    const isPair = names.length === 2 && names.every((name) => /^\p{Lu}\S* \p{Lu}/u.test(name) || isJapanese(name));
    const isList =
        (label ||
            ((names.length > 2 || isPair) && entries.every((entry) => hasPlayerDetail(entry) === hasPlayerDetail(entries[0])))) &&
        names.every((name) => name && !isNameSuffix(name) && !isTitle(name));
    return isList ? [...(label ? [tokenizeLine(`${label}:`)] : []), ...entries] : [line];
}

function isHeaderLine({ text }: TokenizedLine): boolean {
    const words = text.split(/\s+/);
    return !/\d/.test(text) && words.filter(matchHeader).length >= Math.min(2, words.length) && !parseSectionHeading(text);
}

function isPlayerLine(line: TokenizedLine): boolean {
    if (isHeaderLine(line) || parseSectionHeading(line.text)) {
        return false;
    }
    const name = readName(line.tokens);
    if (line.tokens.some(isCertainPosition)) {
        return !isTitle(name) || countNumbers(line.tokens) > 0;
    }
    if (line.marker || line.tokens[0]?.kind === 'position' || getTexts(line.tokens, 'jerseyNumber').length > 0) {
        return !isTitle(name);
    }
    // After a number and a full name, a year, an age group or a long hometown is another column.
    if (line.tokens[0]?.kind === 'number' && line.tokens[1]?.kind === 'word' && name.includes(' ')) {
        return !isTitle(`${line.tokens[0].text} ${name}`);
    }
    return (name !== '' || hasPlayerDetail(line)) && !isTitle(line.text.replace(TRAILING_NOTE, ''));
}

/** Returns "n" for a name alone, "#" for a number with no name, "p" for positions alone, "" for a title and "x" for any other line. */
function classifyLine(line: TokenizedLine): string {
    if (!hasPlayerDetail(line)) {
        return isPlayerLine(line) ? 'n' : '';
    }
    return readName(line.tokens) ? 'x' : countNumbers(line.tokens) > 0 ? '#' : 'p';
}

/** Roster cards copied from a web page have one field per line. Merges them only if every player has the same field order. */
function mergeFieldLines(lines: TokenizedLine[]): TokenizedLine[] {
    const lineClasses = lines.map(classifyLine);
    const sequence = lineClasses.join('');
    if (!FIELD_LINE_SEQUENCE.test(sequence)) {
        return lines;
    }
    const mergedLines: TokenizedLine[] = [];
    let recordLine: TokenizedLine;
    lines.forEach((line, index) => {
        if (lineClasses[index] === sequence[0]) {
            recordLine = { ...line, tokens: [...line.tokens] };
            mergedLines.push(recordLine);
        } else if (lineClasses[index] === '') {
            mergedLines.push(line);
        } else {
            recordLine.tokens.push({ kind: 'other', text: ';' }, ...line.tokens);
        }
    });
    return mergedLines;
}

/** Returns whether the row's first cell holds more than one field, as "1. Ken Ota" and "Ken Ota #7" do. */
export function startsWithSeveralFields([firstCell, ...otherCells]: string[]): boolean {
    const { marker, tokens } = tokenizeLine(firstCell);
    const hasDetail = countNumbers(tokens) > 0 || tokens.some(isCertainPosition);
    return readName(tokens) !== '' && (marker !== null || (hasDetail && !otherCells.some(isJerseyNumber)));
}

/** Reads lines that have no column separator: chat messages, lists of names and recognized text. */
export function readLines(rawLines: string[]): RosterTable {
    // "1st" to "3rd" are bases, unless the list continues with "4th".
    const hasOrdinals = rawLines.some((line) => /^\s*4th\b/i.test(line));
    const markedLines = hasOrdinals ? rawLines.map((line) => line.replace(/^\s*(\d+)(?:st|nd|rd|th)\b/i, '$1.')) : rawLines;
    const lines = mergeFieldLines(markedLines.map(tokenizeLine).flatMap(splitPlayerList));
    const playerLines = lines.filter(isPlayerLine);
    // Plain text above a longer marked list is a title, even if it matches no title pattern.
    const startIndex = playerLines.findIndex((line) => line.marker !== null || hasPlayerDetail(line));
    const markedLineCount = playerLines.filter(({ marker }) => marker !== null).length;
    const listLines = new Set(startIndex > 0 && startIndex < markedLineCount ? playerLines.slice(startIndex) : playerLines);
    const style = getListStyle([...listLines]);

    const table: RosterTable = { headers: [], roles: LINE_ROLES, records: [], skippedLines: [] };
    let section = '';
    for (const line of lines) {
        if (listLines.has(line)) {
            table.records.push({ cells: readCells(line, style), section });
        } else if (!isHeaderLine(line)) {
            section = parseSectionHeading(line.text);
            table.skippedLines.push(line.text);
        }
    }
    return table;
}
