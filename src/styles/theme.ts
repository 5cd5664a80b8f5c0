import { configureFonts, DefaultTheme, useTheme, type MD3Theme } from 'react-native-paper';

import type { Language } from '../domain/records';
import {
    BRAND_COLORS,
    DARK_COLORS,
    DARK_FIELD_COLORS,
    LIGHT_COLORS,
    LIGHT_FIELD_COLORS,
    type FieldColors,
    type Palette,
} from './colors';
import { getTypefaces, type Typeface, type Typefaces } from './fonts';

export interface AppTheme extends MD3Theme {
    colors: MD3Theme['colors'] & Palette;
    fieldColors: FieldColors;
    typefaces: Typefaces;
}

export type Tone = 'neutral' | 'success' | 'warning' | 'error';

type TextVariant = MD3Theme['fonts']['bodyLarge'];

function createTextVariant(typeface: Typeface, fontSize: number, lineHeight: number): TextVariant {
    return { ...typeface, fontSize, lineHeight, letterSpacing: 0 };
}

function createFonts(language: Language): MD3Theme['fonts'] {
    const { regular, medium, semibold, title } = getTypefaces(language);
    // The Japanese system font is not condensed, so its titles are smaller.
    const titleReduction = language === 'ja' ? 4 : 0;
    const fonts = configureFonts({
        config: {
            headlineMedium: createTextVariant(title, 28 - titleReduction, 34),
            headlineSmall: createTextVariant(title, 24 - titleReduction, 30),
            titleLarge: createTextVariant(title, 22 - titleReduction, 26),
            titleMedium: createTextVariant(semibold, 17, 22),
            titleSmall: createTextVariant(semibold, 15, 20),
            bodyLarge: createTextVariant(regular, 16, 22),
            bodyMedium: createTextVariant(regular, 14, 20),
            bodySmall: createTextVariant(regular, 13, 18),
            labelLarge: createTextVariant(semibold, 16, 20),
            labelMedium: createTextVariant(medium, 14, 18),
            labelSmall: createTextVariant(semibold, 12, 16),
        },
    });
    return { ...fonts, default: { ...regular, letterSpacing: 0 } };
}

/** Sets every Paper color role; an unset role would show Paper's default purple. */
function createColors(palette: Palette): AppTheme['colors'] {
    const { surface } = palette;
    return {
        ...palette,
        secondary: palette.primary,
        onSecondary: palette.onPrimary,
        secondaryContainer: palette.primaryContainer,
        onSecondaryContainer: palette.onPrimaryContainer,
        tertiary: BRAND_COLORS.amber,
        onTertiary: BRAND_COLORS.navy,
        tertiaryContainer: BRAND_COLORS.amber,
        onTertiaryContainer: BRAND_COLORS.navy,
        onBackground: palette.onSurface,
        surfaceVariant: palette.outlineVariant,
        onError: palette.errorContainer,
        onErrorContainer: palette.error,
        shadow: DefaultTheme.colors.shadow,
        scrim: DefaultTheme.colors.scrim,
        elevation: { level0: 'transparent', level1: surface, level2: surface, level3: surface, level4: surface, level5: surface },
    };
}

export function createTheme(isDark: boolean, language: Language): AppTheme {
    return {
        // Paper's Babel plugin has no mapping for `MD3LightTheme` or `MD3DarkTheme`, so either would load the whole library.
        ...DefaultTheme,
        dark: isDark,
        colors: createColors(isDark ? DARK_COLORS : LIGHT_COLORS),
        fieldColors: isDark ? DARK_FIELD_COLORS : LIGHT_FIELD_COLORS,
        fonts: createFonts(language),
        typefaces: getTypefaces(language),
    };
}

export function useAppTheme(): AppTheme {
    return useTheme<AppTheme>();
}

export function getToneColors(colors: Palette, tone: Tone): { text: string; fill: string } {
    return tone === 'neutral'
        ? { text: colors.onPrimaryContainer, fill: colors.primaryContainer }
        : { text: colors[tone], fill: colors[`${tone}Container`] };
}
