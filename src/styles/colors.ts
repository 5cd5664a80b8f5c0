import type { TagColor } from '../domain/records';

/** Colors that are the same in both themes. */
export const BRAND_COLORS = {
    navy: '#0B1F3A',
    amber: '#F5A623',
    amberGlow: 'rgba(245, 166, 35, 0.5)',
    white: '#FFFFFF',
    onNavyMuted: '#B4C2D6',
    slate: '#5B6E8A',
    navyDivider: '#263854',
    /** The fill of an open spot on the field. */
    shade: 'rgba(13, 66, 38, 0.85)',
    shadow: 'rgba(0, 0, 0, 0.3)',
};

export const LIGHT_COLORS = {
    primary: '#173B63',
    onPrimary: '#FFFFFF',
    primaryContainer: '#DCE7F4',
    onPrimaryContainer: '#173B63',
    background: '#F4F6F9',
    surface: '#FFFFFF',
    /** Borders of cards and dividers. */
    outlineVariant: '#DDE3EC',
    /** Borders of controls, which need a contrast of 3:1. */
    outline: '#7C8AA0',
    onSurface: '#111C2B',
    onSurfaceVariant: '#52627A',
    surfaceDisabled: 'rgba(17, 28, 43, 0.1)',
    onSurfaceDisabled: 'rgba(17, 28, 43, 0.4)',
    backdrop: 'rgba(4, 11, 22, 0.6)',
    inverseSurface: '#14223A',
    inverseOnSurface: '#F1F4F9',
    inversePrimary: '#F5A623',
    /** Amber is never text on white, so the batting order is navy in the light theme. */
    orderText: '#173B63',
    /** The selected segment is lighter than its track in both themes. */
    selectedSegment: '#FFFFFF',
    onSelectedSegment: '#111C2B',
    warning: '#7C3D0A',
    warningContainer: '#FEF3C7',
    error: '#B3261E',
    errorContainer: '#FDE7E7',
    success: '#15703B',
    successContainer: '#DDF5E4',
};

export type Palette = typeof LIGHT_COLORS;

export const DARK_COLORS: Palette = {
    primary: '#A9C8EE',
    onPrimary: '#0B1F3A',
    primaryContainer: '#22405F',
    onPrimaryContainer: '#C5DBF6',
    background: '#0A1422',
    surface: '#14223A',
    outlineVariant: '#263854',
    outline: '#6B7F9D',
    onSurface: '#F1F4F9',
    onSurfaceVariant: '#A3B2C7',
    surfaceDisabled: 'rgba(241, 244, 249, 0.12)',
    onSurfaceDisabled: 'rgba(241, 244, 249, 0.4)',
    backdrop: 'rgba(0, 0, 0, 0.65)',
    inverseSurface: '#DCE7F4',
    inverseOnSurface: '#111C2B',
    inversePrimary: '#173B63',
    orderText: '#F5A623',
    selectedSegment: '#A9C8EE',
    onSelectedSegment: '#0B1F3A',
    warning: '#FCD98A',
    warningContainer: '#3D2E0B',
    error: '#FFB4AB',
    errorContainer: '#4A1B1B',
    success: '#7EDCA0',
    successContainer: '#12351F',
};

export const LIGHT_FIELD_COLORS = { foulGround: '#1F6B3F', grass: '#2F8F52', stripe: '#38995B', dirt: '#D9A66B', chalk: '#FFFFFF' };

export type FieldColors = typeof LIGHT_FIELD_COLORS;

export const DARK_FIELD_COLORS: FieldColors = {
    foulGround: '#0F3524',
    grass: '#1C5C3B',
    stripe: '#206843',
    dirt: '#A9794B',
    chalk: '#E4E9F0',
};

export const TAG_COLOR_VALUES: Record<TagColor, string> = {
    blue: '#3B74F0',
    orange: '#EA580C',
    green: '#16A34A',
    purple: '#9B5DE5',
    red: '#E23D3D',
    teal: '#0D9CA8',
    pink: '#E0529C',
    gray: '#7C8AA0',
};
