import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';

import type { Language } from '../domain/records';

export const FONT_ASSETS = {
    Barlow_400Regular,
    Barlow_500Medium,
    Barlow_600SemiBold,
    BarlowCondensed_600SemiBold,
    BarlowCondensed_700Bold,
};

export interface Typeface {
    fontFamily: string;
    fontWeight: 'normal' | '500' | '600' | '700';
}

export type Typefaces = Record<'regular' | 'medium' | 'semibold' | 'caption' | 'title', Typeface>;

// Android registers each bundled font as a regular weight, so each weight is a family with `fontWeight: 'normal'`.
const BARLOW_TYPEFACES: Typefaces = {
    regular: { fontFamily: 'Barlow_400Regular', fontWeight: 'normal' },
    medium: { fontFamily: 'Barlow_500Medium', fontWeight: 'normal' },
    semibold: { fontFamily: 'Barlow_600SemiBold', fontWeight: 'normal' },
    caption: { fontFamily: 'BarlowCondensed_600SemiBold', fontWeight: 'normal' },
    title: { fontFamily: 'BarlowCondensed_700Bold', fontWeight: 'normal' },
};

// Barlow has no Japanese glyphs, and a fallback glyph would lose its weight.
const SYSTEM_TYPEFACES: Typefaces = {
    regular: { fontFamily: 'System', fontWeight: 'normal' },
    medium: { fontFamily: 'System', fontWeight: '500' },
    semibold: { fontFamily: 'System', fontWeight: '600' },
    caption: { fontFamily: 'System', fontWeight: '600' },
    title: { fontFamily: 'System', fontWeight: '700' },
};

/** Numbers and position letters are condensed in both languages. */
export const NUMERAL_TYPEFACE = BARLOW_TYPEFACES.title;

export function getTypefaces(language: Language): Typefaces {
    return language === 'ja' ? SYSTEM_TYPEFACES : BARLOW_TYPEFACES;
}
