import { PRINT_FONT_FAMILIES, SYSTEM_FONT_FAMILY } from '../../styles/print';
import type { TextSpan } from './shapes';

export type FontRole = keyof typeof PRINT_FONT_FAMILIES;

export interface Font extends Pick<TextSpan, 'fontFamily' | 'fontWeight'> {
    /** The width of this font's Latin letters, relative to Barlow SemiBold. */
    latinWidthRatio: number;
    /** Makes the font look as large as the Barlow font of the same role. */
    sizeRatio: number;
}

const LATIN_TEXT = /^[\u0020-\u017f\u2013\u2014\u2018-\u201d\u2026]*$/;

const LATIN_FONTS: Record<FontRole, Font> = {
    body: { fontFamily: PRINT_FONT_FAMILIES.body, fontWeight: 'normal', latinWidthRatio: 1, sizeRatio: 1 },
    caption: { fontFamily: PRINT_FONT_FAMILIES.caption, fontWeight: 'normal', latinWidthRatio: 0.8, sizeRatio: 1 },
    title: { fontFamily: PRINT_FONT_FAMILIES.title, fontWeight: 'normal', latinWidthRatio: 0.8, sizeRatio: 1 },
};

const SYSTEM_FONTS: Record<FontRole, Font> = {
    body: { fontFamily: SYSTEM_FONT_FAMILY, fontWeight: '600', latinWidthRatio: 1.2, sizeRatio: 1 },
    caption: { fontFamily: SYSTEM_FONT_FAMILY, fontWeight: '600', latinWidthRatio: 1.2, sizeRatio: 0.9 },
    title: { fontFamily: SYSTEM_FONT_FAMILY, fontWeight: '700', latinWidthRatio: 1.2, sizeRatio: 0.8 },
};

/** Advance widths in ems, each at the top of its group's range in Barlow SemiBold. */
const ASCII_WIDTH_GROUPS: [characters: string, width: number][] = [
    [" '|`ijlI,.", 0.27],
    ['frt1-:;!"()[]{}*', 0.39],
    ['abcdeghknopqsuvxyz023456789/\\<>=+?_~^$', 0.56],
    ['mwMW@%', 0.87],
];
const ASCII_WIDTHS = new Map(
    ASCII_WIDTH_GROUPS.flatMap(([characters, width]) => [...characters].map((character) => [character, width] as const))
);
const CAPITAL_WIDTH = 0.66;
const FULL_WIDTH = 1;
const EMOJI_WIDTH = 1.3;
const FIRST_FULL_WIDTH_CHARACTER = '\u1100';

/** A text with any character that Barlow lacks is set wholly in the system font, so that its glyphs have one weight. */
export function selectFont(text: string, role: FontRole): Font {
    return (LATIN_TEXT.test(text) ? LATIN_FONTS : SYSTEM_FONTS)[role];
}

/** Estimates a width in ems, erring on the wide side: layout runs before any renderer has measured the text. */
export function estimateTextWidth(text: string, font: Font, tracking = 0): number {
    let width = 0;
    for (const character of text) {
        if (character < FIRST_FULL_WIDTH_CHARACTER) {
            width += (ASCII_WIDTHS.get(character) ?? CAPITAL_WIDTH) * font.latinWidthRatio + tracking;
        } else {
            width += (character.length > 1 ? EMOJI_WIDTH : FULL_WIDTH) + tracking;
        }
    }
    return width;
}
