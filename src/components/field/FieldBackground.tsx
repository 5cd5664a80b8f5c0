import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { createFieldSvg } from '../../styles/fieldDrawing';
import { useAppTheme } from '../../styles/theme';

/** The ball field, stretched over its parent. */
export const FieldBackground = memo(function FieldBackground({ borderRadius }: { borderRadius: number }): ReactElement {
    const { fieldColors } = useAppTheme();
    return (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.background, { borderRadius }]}>
            <SvgXml xml={createFieldSvg(fieldColors)} width="100%" height="100%" />
        </View>
    );
});

const styles = StyleSheet.create({
    background: { overflow: 'hidden', pointerEvents: 'none' },
});
