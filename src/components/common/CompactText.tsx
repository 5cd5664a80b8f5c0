import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text, type TextProps } from 'react-native-paper';

import { COMPACT_FONT_SCALE } from '../../styles/metrics';

/** One line of text that shrinks to fit a container that cannot grow. Its font size has no minimum, so use it for short texts. */
export function CompactText({ style, ...props }: TextProps<never>): ReactElement {
    return (
        <Text
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            {...props}
            style={[style, styles.text]}
        />
    );
}

const styles = StyleSheet.create({
    // iOS does not shrink a fixed line height, so a frame that is rounded below it would reduce the font to 4 points.
    text: { lineHeight: undefined },
});
