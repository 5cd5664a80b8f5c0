import { readCells } from './cells';
import { scoreHeader } from './headers';
import { readName } from './lineFields';
import { countNumbers, isCertainPosition, tokenizeLine } from './lineTokens';
import { isPositionText } from './positionWords';
import { HEADER_SEARCH_ROW_COUNT } from './table';
import { isTitle } from './titles';
import { isName } from './valueRoles';
import { isJerseyNumber } from './values';

/** In order of preference when two delimiters split a text equally well. */
const DELIMITERS = ['\t', ',', ';', '|', '，', '、'];
const DELIMITER_SAMPLE_LENGTH = 16_384;

/** Returns whether the row's first cell holds more than one field, as "1. Ken Ota" and "Ken Ota #7" do. */
function startsWithSeveralFields([firstCell, ...otherCells]: string[]): boolean {
    const { marker, tokens } = tokenizeLine(firstCell);
    // With a number in another cell, the digits of "Player 1" are part of the name.
    const hasJerseyNumber = countNumbers(tokens) > 0 && !otherCells.some(isJerseyNumber);
    return readName(tokens) !== '' && (marker !== null || hasJerseyNumber || tokens.some(isCertainPosition));
}

/** Returns whether `delimiter` separates columns, rather than punctuating "Ota, Ken" or "#7 Ken Ota, SS". */
function hasColumns(sample: string, delimiter: string, rows: string[][]): boolean {
    const isListPunctuation = delimiter === '、' || (delimiter === ',' && sample.includes(', '));
    if (isListPunctuation && rows.flat().every((cell) => isName(cell) || isTitle(cell))) {
        return false;
    }
    const playerRows = rows.filter(([cell]) => !isTitle(cell));
    const splitRows = playerRows.filter((cells) => cells.length > 1);
    const hasFieldCell = splitRows.flat().some((cell) => isJerseyNumber(cell) || isPositionText(cell));
    return (
        (hasFieldCell || splitRows.length * 2 > playerRows.length) &&
        playerRows.filter(startsWithSeveralFields).length * 2 < splitRows.length
    );
}

/** Returns the delimiter that yields a header or, if none does, splits the most rows. Returns null for a text with no columns. */
export function findDelimiter(text: string): string | null {
    const sample = text.trimStart().slice(0, DELIMITER_SAMPLE_LENGTH);
    const candidates = DELIMITERS.filter((delimiter) => sample.includes(delimiter)).flatMap((delimiter) => {
        const rows = readCells(sample, delimiter, HEADER_SEARCH_ROW_COUNT);
        const splitRows = rows.filter((cells) => cells.length > 1);
        const headerScore = Math.max(0, ...splitRows.map(scoreHeader));
        // A tab does not occur inside a cell, so it takes precedence over any number of commas.
        const cellCount = delimiter === '\t' ? Number.MAX_SAFE_INTEGER : splitRows.flat().length;
        return headerScore > 0 || hasColumns(sample, delimiter, rows)
            ? { delimiter, headerScore, rowCount: splitRows.length, cellCount }
            : [];
    });
    candidates.sort(
        (first, second) =>
            second.headerScore - first.headerScore || second.rowCount - first.rowCount || second.cellCount - first.cellCount
    );
    return candidates[0]?.delimiter ?? null;
}
