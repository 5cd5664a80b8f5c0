import { readFileSync } from 'node:fs';

import { expect, test, type Page } from '@playwright/test';
import { extractText, getDocumentProxy } from 'unpdf';

import { renderHtml } from '../src/documents/html';
import { createOutput, DOCUMENT_OUTPUT_IDS, getDocumentIds, type FileOutput } from '../src/documents/outputs';
import { getAllPlayers, getLineupPlayerIds } from '../src/domain/lineup';
import type { Language } from '../src/domain/records';
import { PRINT_FONT_FAMILIES } from '../src/styles/print';
import { buildCaseModel, buildOutputCases, type OutputCase } from '../test/outputCases';
import { findLayoutFaults } from './support/layoutFaults';

const PAPERS = ['letter', 'a4'] as const;
const LANGUAGES = ['en', 'ja'] as const;

const FONTS = Object.values(PRINT_FONT_FAMILIES).map((family) => {
    const [name, weight] = family.split('_');
    const packageName = name === 'Barlow' ? 'barlow' : 'barlow-condensed';
    const data = readFileSync(require.resolve(`@expo-google-fonts/${packageName}/${weight}/${family}.ttf`), 'base64');
    return { family, url: `data:font/ttf;base64,${data}` };
});

test.use({ viewport: { width: 1200, height: 900 }, isMobile: false });

// Noto Sans CJK shares these glyphs between two code points, and PDF.js reports the rarer one. NFKC maps the other radicals.
const GLYPH_ALIASES: Record<string, string> = { '\u2ed1': '長', '\u2ed8': '青', '\u2ea0': '民', '\u2027': '・' };

/** Drops the case and the whitespace, which headings and line wrapping change. */
function normalizeText(text: string) {
    const characters = [...text.normalize('NFKC').replace(/\s/g, '').toUpperCase()];
    return characters.map((character) => GLYPH_ALIASES[character] ?? character).join('');
}

async function loadOutput(page: Page, { drawing, fileName }: FileOutput, language: Language) {
    await page.setContent(renderHtml(drawing, { title: fileName, language, fonts: FONTS }));
    await page.evaluate(() => document.fonts.ready);
}

/** Prints the loaded page at the size that the app passes to expo-print. */
async function printPdf(page: Page, { drawing }: FileOutput) {
    const data = await page.pdf({ width: `${drawing.width / 72}in`, height: `${drawing.height / 72}in` });
    const { totalPages, text } = await extractText(await getDocumentProxy(new Uint8Array(data)), { mergePages: true });
    return { pageCount: totalPages, text };
}

function getExpectedNames(outputId: string, { lineup, roster }: OutputCase): string[] {
    const lineupPlayerIds = getLineupPlayerIds(lineup);
    const gameIds = [
        ...lineupPlayerIds,
        ...lineup.substitutions.flatMap(({ inPlayerId, outPlayerId }) => [inPlayerId, outPlayerId]),
    ];
    const includesPlayer = (id: string) =>
        ({
            scoresheetPdf: gameIds.includes(id),
            blankScoresheetPdf: false,
            lineupSheetPdf: lineupPlayerIds.includes(id) || !gameIds.includes(id),
        })[outputId] ?? true;
    return getAllPlayers(lineup, roster).flatMap(({ id, name }) => (includesPlayer(id) ? name : []));
}

for (const language of LANGUAGES) {
    for (const [caseName, outputCase] of Object.entries(buildOutputCases(language))) {
        const model = buildCaseModel(outputCase, language);
        const outputIds = getDocumentIds(outputCase.lineup, language).flatMap((documentId) => [...DOCUMENT_OUTPUT_IDS[documentId]]);

        test(`each PDF is one page with every name and no overlap: ${language}, ${caseName}`, async ({ page }) => {
            for (const paper of PAPERS) {
                for (const outputId of outputIds) {
                    const output = createOutput(outputId, model, paper);
                    if (output.format === 'pdf') {
                        await loadOutput(page, output, language);
                        const faults = await page.evaluate(findLayoutFaults);
                        const { pageCount, text } = await printPdf(page, output);
                        const missingNames = getExpectedNames(outputId, outputCase).filter(
                            (name) => !normalizeText(text).includes(normalizeText(name))
                        );

                        expect
                            .soft({ pageCount, missingNames, faults }, `${outputId} on ${paper}`)
                            .toEqual({ pageCount: 1, missingNames: [], faults: [] });
                    }
                }
            }
        });

        test(`no text of an image overlaps or is clipped: ${language}, ${caseName}`, async ({ page }) => {
            for (const outputId of outputIds) {
                const output = createOutput(outputId, model, 'a4');
                if (output.format === 'png') {
                    await loadOutput(page, output, language);

                    expect.soft(await page.evaluate(findLayoutFaults), outputId).toEqual([]);
                }
            }
        });
    }
}

const LABEL_CASES = [
    { language: 'en', labelStyle: 'letters', expectedRows: ['1 18 Noah Kim DH', '6 7 Ken Ota SS', 'Pitcher 12 Dev Patel P'] },
    { language: 'en', labelStyle: 'numbers', expectedRows: ['1 18 Noah Kim DH', '6 7 Ken Ota 6', 'Pitcher 12 Dev Patel 1'] },
    {
        language: 'ja',
        labelStyle: 'letters',
        expectedRows: ['1 DH さとう ひろと 佐藤 大翔 18', '2 C すずき れん 鈴木 蓮 10', '投手 P はせがわ'],
    },
    {
        language: 'ja',
        labelStyle: 'numbers',
        expectedRows: ['1 DH さとう ひろと 佐藤 大翔 18', '2 2 すずき れん 鈴木 蓮 10', '投手 1 はせがわ'],
    },
    {
        language: 'ja',
        labelStyle: 'kanji',
        expectedRows: ['1 DH さとう ひろと 佐藤 大翔 18', '2 捕 すずき れん 鈴木 蓮 10', '投手 投 はせがわ'],
    },
] as const;

async function printMemberSheet(page: Page, ...modelArguments: Required<Parameters<typeof buildCaseModel>>) {
    const output = createOutput('memberSheetPdf', buildCaseModel(...modelArguments), 'a4') as FileOutput;
    await loadOutput(page, output, modelArguments[1]);
    return normalizeText((await printPdf(page, output)).text);
}

for (const { language, labelStyle, expectedRows } of LABEL_CASES) {
    test(`the member sheet labels positions with ${labelStyle}: ${language}`, async ({ page }) => {
        const text = await printMemberSheet(page, buildOutputCases(language).designatedHitter, language, labelStyle);

        expectedRows.forEach((row) => expect(text).toContain(normalizeText(row)));
    });
}

test('the Japanese member sheet has the fields of a メンバー表', async ({ page }) => {
    const text = await printMemberSheet(page, buildOutputCases('ja').nineBatters, 'ja', 'numbers');

    const fields = [
        '打順',
        '守備位置',
        '選手名',
        '背番号',
        '控え選手',
        '監督 山田 太郎',
        '主将 鈴木 蓮',
        '大会名 第42回',
        '球場 青葉台球場',
        '先攻・後攻',
    ];
    fields.forEach((field) => expect(text).toContain(normalizeText(field)));
});
