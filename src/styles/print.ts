import type { PositionGroup } from '../domain/rotation/inningGrid';
import { BRAND_COLORS, LIGHT_COLORS, LIGHT_FIELD_COLORS, type FieldColors } from './colors';
import type { FONT_ASSETS } from './fonts';

/** The colors of printed pages and shared sheets, whatever the app's theme. Each keeps its meaning in black and white. */
export const PRINT_COLORS = {
    paper: '#FFFFFF',
    ink: '#111111',
    mutedInk: '#555555',
    guide: '#A6A6A6',
    headerFill: '#EFEFEF',
};

export const INNING_CELL_FILLS: Record<PositionGroup | 'sitting', string> = {
    pitcher: '#FDE3B0',
    catcher: '#EBDFF7',
    infield: '#E3EDF9',
    outfield: '#E2F3E5',
    sitting: '#565F6C',
};

export const FIELD_IMAGE_PALETTE = {
    field: LIGHT_FIELD_COLORS,
    marker: BRAND_COLORS.navy,
    openMarker: BRAND_COLORS.shade,
    markerOutline: BRAND_COLORS.white,
    onMarker: BRAND_COLORS.white,
    plate: BRAND_COLORS.white,
    plateOutline: 'none',
    onPlate: LIGHT_COLORS.onSurface,
    positionTab: LIGHT_COLORS.primaryContainer,
    onPositionTab: LIGHT_COLORS.onPrimaryContainer,
    orderBadge: BRAND_COLORS.amber,
    onOrderBadge: BRAND_COLORS.navy,
};

export type FieldPalette = typeof FIELD_IMAGE_PALETTE;

const PALE_FIELD_COLORS: FieldColors = {
    foulGround: '#F3F6F2',
    grass: '#D9EBD8',
    stripe: '#E6F3E5',
    dirt: '#EEDCBF',
    chalk: '#7A8290',
};

/** Pale, so that a page takes little ink and the names stand out on a black-and-white printer. */
export const PAPER_FIELD_PALETTE: FieldPalette = {
    ...FIELD_IMAGE_PALETTE,
    field: PALE_FIELD_COLORS,
    openMarker: PRINT_COLORS.paper,
    markerOutline: BRAND_COLORS.navy,
    plateOutline: BRAND_COLORS.navy,
    orderBadge: '#FFD98A',
};

/** The bundled fonts that outputs use for Latin text, and that each PDF embeds. */
export const PRINT_FONT_FAMILIES = {
    body: 'Barlow_600SemiBold',
    caption: 'BarlowCondensed_600SemiBold',
    title: 'BarlowCondensed_700Bold',
} as const satisfies Record<string, keyof typeof FONT_ASSETS>;

/** Resolves to the platform's font, which has the Japanese glyphs that Barlow lacks. */
export const SYSTEM_FONT_FAMILY = 'sans-serif';
