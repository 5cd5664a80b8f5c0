import { summarizeLines } from '../../../../test/rosterSummary';
import { splitCells } from '../cells';
import { changeColumnRole } from '../columnRoles';
import { parseRosterText } from '../parseRoster';
import { parseRosterFile } from '../parseRosterFile';
import { readRows } from '../rows';
import { MAX_FILE_BYTES, MAX_ROW_COUNT } from '../types';

function buildLines(rowCount: number, separator: string): string[] {
    return Array.from({ length: rowCount }, (_, index) => ['Ken Ota', index % 100, 'SS'].join(separator));
}

describe('limits', () => {
    it.each([',', ' '])('reads 500 rows separated by "%s"', (separator) => {
        expect(summarizeLines(buildLines(MAX_ROW_COUNT, separator))).toHaveLength(MAX_ROW_COUNT);
    });

    it.each([',', ' '])('refuses 501 rows separated by "%s"', (separator) => {
        expect(parseRosterText(buildLines(MAX_ROW_COUNT + 1, separator).join('\n'))).toEqual({ error: 'tooManyRows' });
    });

    it('does not count the header and blank rows', () => {
        const lines = ['Name,Number,Position', ...buildLines(MAX_ROW_COUNT, ','), ...Array(2000).fill(',,')];

        expect(summarizeLines(lines)).toHaveLength(MAX_ROW_COUNT);
    });

    it('refuses a file over 5 MB', () => {
        expect(parseRosterFile(new Uint8Array(MAX_FILE_BYTES + 1).fill(0x61))).toEqual({ error: 'tooLarge' });
    });

    it('refuses a text with no rows', () => {
        expect(parseRosterText('Name,Number\n,\n')).toEqual({ error: 'empty' });
    });
});

describe('files of another type', () => {
    it.each([
        ['spreadsheet', 'PK\x03\x04\x14\x00\x06\x00'],
        ['spreadsheet', '\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1\x00'],
        ['pdf', '%PDF-1.7\n'],
        ['image', '\x89PNG\r\n\x1a\n\x00'],
        ['image', '\xff\xd8\xff\xe0\x00\x10JFIF\x00\x01'],
        ['image', '\x00\x00\x00\x18ftypheic\x00'],
        ['document', '{\\rtf1\\ansi Ken Ota}'],
        ['document', '<!DOCTYPE html><table><tr><td>Ken Ota</td></tr></table>'],
        ['document', '{"players": []}'],
        ['binary', 'OTTO\x00\x0b\x00\x80\x00\x03\x000CFF '],
        ['binary', '\x1f\x8b\x08\x00\x00\x00\x00\x00\x00\x03\xed\xbd\x07'],
    ])('returns the error %s for %j', (error, content) => {
        expect(parseRosterFile(Buffer.from(content, 'latin1'))).toEqual({ error });
    });
});

describe('cells', () => {
    it('keeps delimiters, quotes and line breaks inside quotes', () => {
        expect(splitCells('a,"b, ""c""\r\nd"\r\ne,f', ',', 10)).toEqual([
            ['a', 'b, "c"\r\nd'],
            ['e', 'f'],
        ]);
    });

    it('splits mixed line endings', () => {
        expect(splitCells('a\rb\nc\r\nd', ',', 10)).toEqual([['a'], ['b'], ['c'], ['d']]);
    });
});

describe('tables', () => {
    it('returns titles in skippedLines', () => {
        expect(parseRosterText('Hawks roster,\nName,No\nKen Ota,7\nUpdated in April,')).toMatchObject({
            table: { skippedLines: ['Hawks roster', 'Updated in April'] },
        });
    });

    it('reads the rows again with other column roles', () => {
        const result = parseRosterText('Name,Kit,Age\nKen Ota,7,11');

        const rows = 'table' in result && readRows({ ...result.table, roles: ['name', 'jerseyNumber', 'ignored'] });

        expect(rows).toMatchObject([{ name: 'Ken Ota', jerseyNumber: '7' }]);
    });
});

describe('changeColumnRole', () => {
    it('ignores the column that had the role', () => {
        expect(changeColumnRole(['jerseyNumber', 'ignored'], 1, 'jerseyNumber')).toEqual(['ignored', 'jerseyNumber']);
    });

    it('replaces first and last names with a full name', () => {
        expect(changeColumnRole(['firstName', 'lastName', 'ignored'], 2, 'name')).toEqual(['ignored', 'ignored', 'name']);
    });

    it('allows several position columns', () => {
        expect(changeColumnRole(['positions', 'ignored'], 1, 'positions')).toEqual(['positions', 'positions']);
    });
});
