// A .tsx test runs on the native presets, whose global TextDecoder is Expo's and supports only UTF-8.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { decodeText } from '../decodeText';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../../../test/fixtures/rosters');

describe('decodeText on a phone', () => {
    it.each([
        ['ja-full-width.csv', '真壁'],
        ['excel-semicolon.csv', 'Tomáš Dvořil'],
        ['ja-excel-unicode-text.txt', '𠮷永'],
        ['ja-shift-jis.csv', '髙森'],
        ['excel-windows-1252.csv', 'O’Dwyer'],
    ])('decodes %s', (fileName, expectedText) => {
        const bytes = Uint8Array.from(readFileSync(path.join(FIXTURE_DIRECTORY, fileName)));

        expect(decodeText(bytes)).toContain(expectedText);
    });
});
