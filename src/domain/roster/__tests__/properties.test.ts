import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';

import { summarizeResult } from '../../../../test/rosterSummary';
import { ROSTER_POSITIONS } from '../../positions';
import { parseRosterText } from '../parseRoster';
import { parseRosterFile } from '../parseRosterFile';
import { formatPositionList, parsePositions } from '../positionWords';
import { readRows, toRosterPlayer } from '../rows';

const OPTIONS = { seed: 20270410, numRuns: 300 };
const NAMED_ERROR = /^error: (empty|spreadsheet|pdf|image|document|binary)$/;

const LANGUAGES = [
    {
        headers: ['Name', 'Jersey #', 'Position', 'Tags', 'Parent Name'],
        names: ['José Peña', 'Zoë O’Dwyer', 'Wes Halloran, Jr.', 'Mary Kate Voss', 'P.J. Short', 'Jörg Weiß', 'Tam Nguyen-Bell'],
        tags: ['Captain', 'U12', 'Lefty'],
        encodings: ['utf8', 'utf16le', 'utf16be', 'windows-1252'],
    },
    {
        headers: ['氏名', '背番号', '守備位置', 'タグ', '保護者氏名'],
        names: ['髙森 悠真', '山﨑 奏太郎', '中村 一', '能勢 陸斗', 'マイケル・ドラン', '沼尻 ひなた', '右田 晴臣'],
        tags: ['主将', '6年', '助っ人'],
        encodings: ['utf8', 'utf16le', 'utf16be', 'cp932'],
    },
];

const positionsArbitrary = fc.shuffledSubarray([...ROSTER_POSITIONS]);
const rosterArbitrary = fc.constantFrom(...LANGUAGES).chain(({ headers, names, tags, encodings }) =>
    fc.record({
        headers: fc.constant(headers),
        players: fc.array(
            fc.record({
                name: fc.constantFrom(...names),
                jerseyNumber: fc.stringMatching(/^\d{0,3}$/),
                positions: positionsArbitrary,
                tagNames: fc.shuffledSubarray(tags),
            }),
            { minLength: 1, maxLength: 15 }
        ),
        columnOrder: fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 }),
        delimiter: fc.constantFrom(',', '\t', ';', '|'),
        newline: fc.constantFrom('\n', '\r\n', '\r'),
        listSeparator: fc.constantFrom('/', ';', ', '),
        encoding: fc.constantFrom(...encodings),
        hasByteOrderMark: fc.boolean(),
    })
);

const rosterFragments = fc.constantFrom(...'Name|No.|氏名|姓|Ken|中|7|#|1番|SS|投手|"|,|;|\t|\n|\r| |(|)|:|・|、|2-Jan'.split('|'));

function expectRowsOrNamedError(summaries: string[]) {
    expect(summaries.length).toBeGreaterThan(0);
    expect(summaries.filter((summary) => summary.startsWith('error: ') && !NAMED_ERROR.test(summary))).toEqual([]);
}

describe('roster properties', () => {
    it('returns rows or a named error for any bytes', () => {
        fc.assert(
            fc.property(fc.uint8Array({ maxLength: 200, size: 'max' }), (bytes) => {
                expectRowsOrNamedError(summarizeResult(parseRosterFile(bytes)));
            }),
            OPTIONS
        );
    });

    it('returns rows or a named error for any sequence of roster fragments', () => {
        fc.assert(
            fc.property(fc.string({ unit: rosterFragments, maxLength: 40, size: 'max' }), (text) => {
                expectRowsOrNamedError(summarizeResult(parseRosterText(text)));
            }),
            { ...OPTIONS, numRuns: 3000 }
        );
    });

    it('reads back a roster written with any separator, encoding and column order', () => {
        fc.assert(
            fc.property(
                rosterArbitrary,
                ({ headers, players, columnOrder, listSeparator, encoding, hasByteOrderMark, ...format }) => {
                    const rows = players.map(({ name, jerseyNumber, positions, tagNames }) => [
                        name,
                        jerseyNumber,
                        positions.join(listSeparator),
                        tagNames.join(listSeparator),
                        'Pat Ota',
                    ]);
                    const text = Papa.unparse(
                        [headers, ...rows].map((cells) => columnOrder.map((index) => cells[index])),
                        format
                    );
                    const addBOM = hasByteOrderMark || encoding.startsWith('utf16');

                    const result = parseRosterFile(iconv.encode(text, encoding, { addBOM }));

                    expect('table' in result ? readRows(result.table).map(toRosterPlayer) : result).toMatchObject(players);
                }
            ),
            OPTIONS
        );
    });

    it('reads back any formatted list of positions', () => {
        fc.assert(
            fc.property(positionsArbitrary, (positions) => {
                expect(parsePositions(formatPositionList(positions))).toEqual({ positions, unknownWords: [] });
            }),
            OPTIONS
        );
    });
});
