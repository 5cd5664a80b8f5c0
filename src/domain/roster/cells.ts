import Papa from 'papaparse';

import { hasLetterOrDigit, normalizeText } from './values';

const MAX_COLUMN_COUNT = 256;
/** The rest of a longer cell or line is not read. */
export const MAX_TEXT_LENGTH = 300;

// Excel can save a million empty rows, which one replacement removes far faster than papaparse skips them.
const BLANK_LINES = /^[,;\t \r\n]*[\r\n]/gm;

interface ParsedRows {
    rows: string[][];
    hasQuoteError: boolean;
}

function parseRows(text: string, config: Papa.ParseConfig<string[]>, maxRowCount: number): ParsedRows {
    const result: ParsedRows = { rows: [], hasQuoteError: false };
    Papa.parse<string[]>(text, {
        ...config,
        step: ({ data, errors }, parser) => {
            result.hasQuoteError ||= errors.length > 0;
            if (hasLetterOrDigit(data.join('')) && result.rows.push(data) === maxRowCount) {
                parser.abort();
            }
        },
    });
    return result;
}

/** Returns the first `maxLineCount` lines that have a letter or digit. */
export function splitLines(text: string, maxLineCount: number): string[] {
    const lines: string[] = [];
    for (const [line] of text.matchAll(/[^\r\n\u2028\u2029]+/g)) {
        if (hasLetterOrDigit(line) && lines.push(line) === maxLineCount) {
            break;
        }
    }
    return lines;
}

/** Returns the first `maxRowCount` rows that have a letter or digit. */
export function splitCells(text: string, delimiter: string, maxRowCount: number): string[][] {
    // papaparse takes one line ending per text, and recognizes a quote only directly after the delimiter.
    const newline = text.includes('\r\n') ? '\r\n' : '\n';
    const csv = text
        .replace(BLANK_LINES, '')
        .replace(/\r\n?|[\n\u2028\u2029]/g, newline)
        .replace(/([,;]) +"(?=[^",;\s])/g, '$1"');
    const { rows, hasQuoteError } = parseRows(csv, { delimiter, newline }, maxRowCount);
    if (!hasQuoteError) {
        return rows;
    }
    // An unbalanced quote, as in `"Big" Mike`, would merge the following lines into one cell, so each line is read on its own.
    return splitLines(csv, maxRowCount).flatMap((line) => {
        const parsedLine = parseRows(line, { delimiter, newline }, 1);
        return parsedLine.hasQuoteError ? [line.split(delimiter)] : parsedLine.rows;
    });
}

/** Returns the normalized cells of the first `maxRowCount` rows. */
export function readCells(text: string, delimiter: string, maxRowCount: number): string[][] {
    return splitCells(text, delimiter, maxRowCount).map((cells) =>
        cells.slice(0, MAX_COLUMN_COUNT).map((cell) => normalizeText(cell.slice(0, MAX_TEXT_LENGTH)))
    );
}
