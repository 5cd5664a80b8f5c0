import { buildRecognizedPage } from '../../../../test/recognizedPage';
import { summarizeResult } from '../../../../test/rosterSummary';
import { parseRosterLines } from '../parseRoster';
import { buildRecognizedRows } from '../recognizedRows';

const ROWS = [
    ['7', 'Ken Ota', 'SS'],
    ['', 'Mia Torres', 'CF'],
    ['18', '中村 蒼介', '投手'],
    ['00', 'Max Weller', ''],
    ['4', 'Jun Mori', '2B'],
];

describe('buildRecognizedRows', () => {
    it.each([0, 3, -8, 8, -20, 90, 180])('rebuilds the rows of a table read by column and tilted by %d degrees', (tiltDegrees) => {
        expect(buildRecognizedRows(buildRecognizedPage(ROWS, tiltDegrees))).toEqual([
            '7\tKen Ota\tSS',
            'Mia Torres\tCF',
            '18\t中村 蒼介\t投手',
            '00\tMax Weller',
            '4\tJun Mori\t2B',
        ]);
    });

    it('returns no rows for a page with no text', () => {
        expect(buildRecognizedRows([])).toEqual([]);
    });

    it('excludes a column of guardians from the names', () => {
        const rows = buildRecognizedRows(buildRecognizedPage([['7', 'Ken Ota', 'Pat Ota', 'SS']]));

        expect(summarizeResult(parseRosterLines(rows))).toEqual(['Ken Ota|7|SS']);
    });

    it('joins first and last names from two columns', () => {
        const rows = buildRecognizedRows(buildRecognizedPage([['7', 'Ken', 'Ota', 'SS']]));

        expect(summarizeResult(parseRosterLines(rows))).toEqual(['Ken Ota|7|SS']);
    });
});
