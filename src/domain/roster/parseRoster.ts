import { filetypeextension } from 'magic-bytes.js';

import { DELIMITERS, splitCells, splitLines } from './cells';
import { isName } from './columns';
import { decodeText } from './decodeText';
import { scoreHeader } from './headers';
import { readLines, startsWithSeveralFields } from './lines';
import { isPositionText } from './positionWords';
import { HEADER_SEARCH_ROW_COUNT, readTable } from './table';
import { isTitle } from './titles';
import { MAX_FILE_BYTES, MAX_ROW_COUNT, type RosterError, type RosterResult, type RosterTable } from './types';
import { isJerseyNumber, normalizeText } from './values';

// Reading stops at these bounds, so the work after the split does not grow with the size of the input.
const MAX_LINE_COUNT = MAX_ROW_COUNT * 2;
const MAX_COLUMN_COUNT = 256;
const MAX_TEXT_LENGTH = 300;
const DELIMITER_SAMPLE_LENGTH = 16_384;
const SIGNATURE_BYTE_COUNT = 64;

const ERRORS_BY_EXTENSION: [RosterError, string[]][] = [
    ['spreadsheet', ['xlsx', 'xls']],
    ['pdf', ['pdf']],
    ['image', ['jpg', 'jpeg', 'png', 'gif', 'heic', 'heif', 'webp', 'tif', 'tiff', 'avif']],
    ['document', ['rtf']],
];
const MARKUP_START = /^\s*(?:<(?:!doctype|\?xml|html|table)|\[?\s?\{\s*")/i;

function readCells(text: string, delimiter: string, maxRowCount: number): string[][] {
    return splitCells(text, delimiter, maxRowCount).map((cells) =>
        cells.slice(0, MAX_COLUMN_COUNT).map((cell) => normalizeText(cell.slice(0, MAX_TEXT_LENGTH)))
    );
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
function findDelimiter(text: string): string | null {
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

function checkRowCount(table: RosterTable, lineCount: number): RosterResult {
    if (table.records.length > MAX_ROW_COUNT || lineCount >= MAX_LINE_COUNT) {
        return { error: 'tooManyRows' };
    }
    return table.records.length === 0 ? { error: 'empty' } : { table };
}

/** Parses lines with no column separator, such as the rows recognized in a photo. */
export function parseRosterLines(lines: string[]): RosterResult {
    return checkRowCount(readLines(lines.map((line) => line.slice(0, MAX_TEXT_LENGTH))), lines.length);
}

export function parseRosterText(text: string): RosterResult {
    if (text.length > MAX_FILE_BYTES) {
        return { error: 'tooLarge' };
    }
    const delimiter = findDelimiter(text);
    const rows = delimiter ? readCells(text, delimiter, MAX_LINE_COUNT) : [];
    const table = rows.length > 0 ? readTable(rows) : null;
    return table ? checkRowCount(table, rows.length) : parseRosterLines(splitLines(text, MAX_LINE_COUNT));
}

export function parseRosterFile(bytes: Uint8Array): RosterResult {
    const extensions = filetypeextension(bytes.subarray(0, SIGNATURE_BYTE_COUNT));
    const [error] =
        ERRORS_BY_EXTENSION.find(([, errorExtensions]) => errorExtensions.some((extension) => extensions.includes(extension))) ??
        [];
    if (error || bytes.length > MAX_FILE_BYTES) {
        return { error: error ?? 'tooLarge' };
    }
    const text = decodeText(bytes);
    if (text === null) {
        return { error: 'binary' };
    }
    return MARKUP_START.test(text) ? { error: 'document' } : parseRosterText(text);
}
