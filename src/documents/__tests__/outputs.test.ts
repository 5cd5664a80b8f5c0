import fc from 'fast-check';

import { buildRoster } from '../../../test/builders';
import { buildCaseModel, buildOutputCases, MARKUP_NAME } from '../../../test/outputCases';
import { drawText } from '../drawing/text';
import { createFileName } from '../fileName';
import { renderHtml } from '../html';
import type { OutputModel } from '../outputModel';
import { createOutput, IMAGE_SCALE, type FileOutput, type OutputId } from '../outputs';
import { getPaper } from '../paper';
import { formatPlainText } from '../plainText';

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 200 };
const cases = buildOutputCases('en');
const model = buildCaseModel(cases.nineBatters);
const anyName = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 40 });

function createFile(outputId: OutputId, outputModel: OutputModel = model) {
    return createOutput(outputId, outputModel, 'a4') as FileOutput;
}

function renderMemberSheet(outputModel: OutputModel) {
    return renderHtml(createFile('memberSheetPdf', outputModel).drawing, {
        title: outputModel.teamName,
        language: 'en',
        fonts: [],
    });
}

describe('sizes', () => {
    it('makes the field image 1080 by 1350 pixels, even with 20 batters', () => {
        const { width, height } = createFile('fieldImage', buildCaseModel(cases.twentyBattersInGame)).drawing;

        expect([width * IMAGE_SCALE, height * IMAGE_SCALE]).toEqual([1080, 1350]);
    });

    it.each(['memberSheetImage', 'dugoutChartImage'] as const)(
        'makes %s 1080 pixels wide, and taller for a longer order',
        (outputId) => {
            const short = createFile(outputId, buildCaseModel(cases.twelveInRotation)).drawing;
            const long = createFile(outputId, buildCaseModel(cases.twentyInRotation)).drawing;

            expect([short.width * IMAGE_SCALE, long.width * IMAGE_SCALE]).toEqual([1080, 1080]);
            expect(long.height).toBeGreaterThan(short.height);
        }
    );

    it.each([
        ['US', 'letter'],
        ['CA', 'letter'],
        ['JP', 'a4'],
        ['GB', 'a4'],
        [null, 'a4'],
    ])('gives region %s the paper %s', (regionCode, expectedPaper) => {
        expect(getPaper(regionCode)).toBe(expectedPaper);
    });
});

describe('HTML', () => {
    it('escapes markup in names', () => {
        const html = renderMemberSheet(buildCaseModel(cases.markupNames));

        expect(html).toContain('&lt;b&gt;O&#39;Neil &amp; &quot;Co&quot;&lt;/b&gt;');
        expect(html).not.toMatch(/<b>/i);
    });

    it('has only its own elements and finite numbers, whatever the names', () => {
        const hostileName = fc.oneof(anyName, fc.constantFrom(MARKUP_NAME, '</title><script>', '"><img src=x>'));
        fc.assert(
            fc.property(hostileName, (name) => {
                const { lineup, team } = cases.nineBatters;
                const roster = buildRoster(10, { name, nameReading: name });
                const html = renderMemberSheet(
                    buildCaseModel({ roster, team: { ...team, name }, lineup: { ...lineup, opponent: name } })
                );

                expect(html).not.toMatch(/<(?!\/?(!DOCTYPE|html|head|meta|title|style|body|svg|text|tspan|rect|path)\b)/);
                expect(html).not.toMatch(/="-?(NaN|Infinity)"/);
            }),
            PROPERTY_OPTIONS
        );
    });

    it('counts the bench players that do not fit', () => {
        expect(renderMemberSheet(buildCaseModel({ ...cases.nineBatters, roster: buildRoster(69) }))).toContain('+ 13 more');
    });
});

it('keeps every character of a text that it wraps', () => {
    fc.assert(
        fc.property(anyName, (name) => {
            const shapes = drawText(name, { x: 0, y: 0, width: 60, height: 40 }, { font: 'body', size: 14 });
            const drawnText = shapes.map((shape) => (shape.type === 'text' ? shape.spans[0].text : '')).join('');

            expect(drawnText.replace(/\s/g, '')).toBe(name.replace(/\s/g, ''));
        }),
        PROPERTY_OPTIONS
    );
});

describe('file names', () => {
    it.each([
        [{}, 'Hawks_vs_Bears_2027-04-10_Lineup-card.pdf'],
        [{ opponent: '', gameDate: '' }, 'Hawks_Lineup-card.pdf'],
        [{ teamName: '../A/B: "10U"?', opponent: "O'Neil’s" }, 'A-B-10U_vs_ONeils_2027-04-10_Lineup-card.pdf'],
        [{ teamName: '青葉ホークス', opponent: '⚾' }, '青葉ホークス_2027-04-10_Lineup-card.pdf'],
    ])('names the file for %j', (overrides, expectedName) => {
        expect(createFile('memberSheetPdf', { ...model, ...overrides }).fileName).toBe(expectedName);
    });

    it('is safe and at most 255 bytes, whatever the names', () => {
        fc.assert(
            fc.property(fc.oneof(anyName, fc.constant('𠮷'.repeat(40))), (name) => {
                const fileName = createFileName({ teamName: name, opponent: name, gameDate: '2027-04-10' }, 'スコアシート', 'pdf');

                expect(fileName).toMatch(/^[\p{L}\p{M}\p{N}_-]+\.pdf$/u);
                expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
            }),
            PROPERTY_OPTIONS
        );
    });
});

describe('plain text', () => {
    it('lists the game, the order, the pitcher and the bench', () => {
        expect(formatPlainText(buildCaseModel(cases.designatedHitter)).split('\n')).toEqual([
            'Hawks vs Bears',
            'Spring opener · Sat, Apr 10, 2027',
            '',
            'Starting lineup',
            '1. Noah Kim #18 (DH)',
            '2. Sam Okafor #10 (C)',
            '3. Leo Brandt #24 (1B)',
            '4. Jun Mori #4 (2B)',
            '5. Eli Novak #5 (3B)',
            '6. Ken Ota #7 (SS)',
            '7. Ava Reyes #31 (LF)',
            '8. Mia Torres #2 (CF)',
            '9. Max Weller #00 (RF)',
            'Pitcher: Dev Patel #12',
            '',
            'Bench: Ivy Lund #15, Rin Sato #9, Ana Diaz #21',
        ]);
    });

    it('writes a Japanese order with kanji labels', () => {
        expect(formatPlainText(buildCaseModel(buildOutputCases('ja').nineBatters, 'ja', 'kanji'))).toContain(
            '1番（投）佐藤 大翔 #18'
        );
    });

    it.each([MARKUP_NAME, '{{position}} $t(common.back)'])('keeps the name %s as typed', (name) => {
        const text = formatPlainText(buildCaseModel({ ...cases.nineBatters, roster: buildRoster(1, { name }) }));

        expect(text).toContain(`1. ${name} #18 (P)`);
    });
});
