import { fitFontSize } from '../fitFontSize';

it('keeps the font size of a name that fits', () => {
    expect(fitFontSize('Ota', 60, 14)).toBe(14);
});

it('shrinks a name to the width', () => {
    expect(fitFontSize('長谷川太郎', 60, 14)).toBe(12);
});

it('shrinks a long name to no less than 75%', () => {
    expect(fitFontSize('Featherstonehaugh', 60, 16)).toBe(12);
});
