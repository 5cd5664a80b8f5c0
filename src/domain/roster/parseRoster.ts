import { MAX_TEXT_LENGTH, readCells, splitLines } from './cells';
import { findDelimiter } from './delimiter';
import { readLines } from './lines';
import { readTable } from './table';
import { MAX_FILE_BYTES, MAX_ROW_COUNT, type RosterResult, type RosterTable } from './types';

// Reading stops at this many lines, so the work after the split does not grow with the size of the input.
const MAX_LINE_COUNT = MAX_ROW_COUNT * 2;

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
