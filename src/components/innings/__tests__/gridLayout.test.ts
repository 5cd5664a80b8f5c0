import { getGridLayout, TOTAL_COLUMN_WIDTH } from '../gridLayout';

function countVisibleInnings(gridWidth: number, inningCount: number) {
    const { nameWidth, cellWidth } = getGridLayout(gridWidth, inningCount, 1);
    return (gridWidth - nameWidth - TOTAL_COLUMN_WIDTH) / cellWidth;
}

it('fits six innings on a 360-point phone', () => {
    expect(countVisibleInnings(354, 6)).toBe(6);
});

it('keeps a cell as wide as a touch target on a 360-point phone', () => {
    expect(getGridLayout(354, 6, 1).cellWidth).toBe(44);
});

it('cuts the last visible inning in half when more follow', () => {
    expect(countVisibleInnings(354, 9)).toBeCloseTo(5.5);
});

it('gives the width of the half inning to the names', () => {
    expect(getGridLayout(354, 9, 1).nameWidth - getGridLayout(354, 6, 1).nameWidth).toBe(22);
});

it('fits nine innings on a tablet', () => {
    expect(countVisibleInnings(742, 9)).toBeCloseTo(9);
});
