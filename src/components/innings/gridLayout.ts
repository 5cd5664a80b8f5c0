import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE } from '../../styles/metrics';

export const ROW_HEIGHT = MIN_TOUCH_SIZE;
export const TOTAL_COLUMN_WIDTH = 26;

/** Six innings of `MIN_TOUCH_SIZE` fit a 360-point phone beside this name width. */
const MIN_NAME_WIDTH = 64;
const MAX_NAME_WIDTH = 150;
const UNSCROLLED_INNING_COUNT = 6;

export interface GridLayout {
    nameWidth: number;
    cellWidth: number;
    isScrollable: boolean;
}

/** When the innings do not all fit, the last visible one is cut in half, which shows that the grid scrolls. */
export function getGridLayout(gridWidth: number, inningCount: number, fontScale: number): GridLayout {
    const reservedColumnCount = inningCount <= UNSCROLLED_INNING_COUNT ? inningCount : UNSCROLLED_INNING_COUNT - 0.5;
    const spareWidth = gridWidth - TOTAL_COLUMN_WIDTH - reservedColumnCount * MIN_TOUCH_SIZE;
    const minNameWidth = MIN_NAME_WIDTH * Math.min(fontScale, COMPACT_FONT_SCALE);
    const nameWidth = Math.min(Math.max(spareWidth, minNameWidth), MAX_NAME_WIDTH);
    const inningsWidth = gridWidth - TOTAL_COLUMN_WIDTH - nameWidth;
    const maxColumnCount = inningsWidth / MIN_TOUCH_SIZE;
    const isScrollable = inningCount > maxColumnCount;
    const visibleColumnCount = isScrollable ? Math.floor(maxColumnCount - 0.5) + 0.5 : inningCount;
    return { nameWidth, cellWidth: inningsWidth / visibleColumnCount, isScrollable };
}
