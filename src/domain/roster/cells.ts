import Papa from 'papaparse';

import { hasLetterOrDigit } from './values';

/** In order of preference when two delimiters split a text equally well. */
export const DELIMITERS = ['\t', ',', ';', '|', '，', '、'];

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
