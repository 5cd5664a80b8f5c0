import type { SeasonCategory } from '../domain/rotation/seasonTotals';
import { BRAND_COLORS, DARK_COLORS, LIGHT_COLORS } from './colors';
import { useAppTheme } from './theme';

/** `text` and `fill` color a cell of the inning grid; `bar` colors a segment of the season totals. */
type InningColors = Record<SeasonCategory, { text: string; fill: string; bar: string }>;

const LIGHT_INNING_COLORS: InningColors = {
    pitcher: { text: BRAND_COLORS.white, fill: BRAND_COLORS.navy, bar: BRAND_COLORS.navy },
    catcher: { text: BRAND_COLORS.white, fill: BRAND_COLORS.navy, bar: '#4A7FC1' },
    infield: { text: '#7C3D0A', fill: '#FBE8CC', bar: '#D08A2E' },
    outfield: { text: LIGHT_COLORS.success, fill: LIGHT_COLORS.successContainer, bar: '#2F8F52' },
    bench: { text: LIGHT_COLORS.onSurfaceVariant, fill: LIGHT_COLORS.surface, bar: '#B4C0D0' },
};

const DARK_INNING_COLORS: InningColors = {
    pitcher: { text: BRAND_COLORS.white, fill: '#2C5A94', bar: '#DCE7F4' },
    catcher: { text: BRAND_COLORS.white, fill: '#2C5A94', bar: '#5F97DD' },
    infield: { text: '#FCD9A0', fill: '#4A3418', bar: '#E0A04A' },
    outfield: { text: DARK_COLORS.success, fill: '#17432B', bar: '#4DB674' },
    bench: { text: DARK_COLORS.onSurfaceVariant, fill: DARK_COLORS.surface, bar: '#566A88' },
};

export function useInningColors(): InningColors {
    return useAppTheme().dark ? DARK_INNING_COLORS : LIGHT_INNING_COLORS;
}
