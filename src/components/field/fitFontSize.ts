import { estimateTextWidth, selectFont } from '../../documents/drawing/textMetrics';

const MIN_FONT_SCALE = 0.75;

/**
 * Returns the font size, from 75% of `maxFontSize` up, at which `name` fits `width`; a longer name is left to an ellipsis.
 * `adjustsFontSizeToFit` would shrink it to 4 points, because the New Architecture ignores `minimumFontScale`.
 */
export function fitFontSize(name: string, width: number, maxFontSize: number): number {
    const fittingFontSize = width / estimateTextWidth(name, selectFont(name, 'body'));
    return Math.max(MIN_FONT_SCALE * maxFontSize, Math.min(fittingFontSize, maxFontSize));
}
