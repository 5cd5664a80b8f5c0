import { memo, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { NUMERAL_TYPEFACE } from '../../styles/fonts';
import { COMPACT_FONT_SCALE } from '../../styles/metrics';

interface NumeralProps extends TextProps {
    size: number;
    color: string;
}

/** A jersey number, batting order or position label in condensed type. */
export const Numeral = memo(function Numeral({ size, color, style, ...props }: NumeralProps): ReactElement {
    return (
        <Text
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            {...props}
            style={[NUMERAL_TYPEFACE, { fontSize: size, color, textAlign: 'center', includeFontPadding: false }, style]}
        />
    );
});
