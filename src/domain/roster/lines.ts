import { matchHeader } from './headers';
import { getListStyle, LINE_ROLES, readFields, readName } from './lineFields';
import { splitPlayers } from './lineSplitting';
import { countNumbers, getTexts, hasPlayerDetail, isCertainPosition, tokenizeLine, type TokenizedLine } from './lineTokens';
import { isTitle, parseSectionHeading } from './titles';
import type { RosterTable } from './types';

const TRAILING_NOTE = /(?: - |\().*/;
/** Two or more players, each name first or each number first, in the classes of `classifyLine`. */
const FIELD_LINE_SEQUENCE = /^(?:(?:n[#p]+){2,}|(?:#p?np*){2,})$/;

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
    const [firstToken, secondToken] = line.tokens.filter(({ kind }) => kind !== 'role');
    if (firstToken?.kind === 'number' && secondToken?.kind === 'word' && name.includes(' ')) {
        return !isTitle(`${firstToken.text} ${name}`);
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

/** Reads lines that have no column separator: chat messages, lists of names and recognized text. */
export function readLines(rawLines: string[]): RosterTable {
    // "1st" to "3rd" are bases, unless the list continues with "4th".
    const hasOrdinals = rawLines.some((line) => /^\s*4th\b/i.test(line));
    const markedLines = hasOrdinals ? rawLines.map((line) => line.replace(/^\s*(\d+)(?:st|nd|rd|th)\b/i, '$1.')) : rawLines;
    const lines = mergeFieldLines(markedLines.map(tokenizeLine).flatMap(splitPlayers));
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
            table.records.push({ cells: readFields(line, style), section });
        } else if (!isHeaderLine(line)) {
            section = parseSectionHeading(line.text);
            table.skippedLines.push(line.text);
        }
    }
    return table;
}
