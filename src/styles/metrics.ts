export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { badge: 6, control: 10, card: 14, sheet: 24, pill: 999 };

export const MIN_TOUCH_SIZE = 44;
/** The height of a form field with its label, at a font scale of 1. */
export const FIELD_HEIGHT = 56;
export const MAX_CONTENT_WIDTH = 760;
/** A window whose shorter side has at least this length gets the tablet layout. */
export const MIN_TABLET_SIZE = 600;
/** The bottom padding that lets the end of a list scroll clear of the floating action button. */
export const FAB_CLEARANCE = 88;
/** The largest font scale of text whose container cannot grow, such as a header or a segment. */
export const COMPACT_FONT_SCALE = 1.2;
