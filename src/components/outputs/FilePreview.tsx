import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, ScrollView, StyleSheet, View } from 'react-native';

import type { Drawing } from '../../documents/drawing/shapes';
import { IMAGE_SCALE, type FileOutput } from '../../documents/outputs';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { BRAND_COLORS } from '../../styles/colors';
import { useAppTheme } from '../../styles/theme';
import { Sheet, Touchable } from '../common';
import { DrawingView } from './DrawingView';

/** Fills the available width, and scrolls sideways when that is less than the natural width of `drawing`. */
function EnlargedDrawing({ drawing }: { drawing: Drawing }): ReactElement {
    const [viewportSize, handleLayout] = useLayoutSize();
    return (
        <ScrollView horizontal tabIndex={0} onLayout={handleLayout}>
            <DrawingView drawing={drawing} scale={Math.max(1, (viewportSize?.width ?? 0) / drawing.width)} />
        </ScrollView>
    );
}

interface FilePreviewProps {
    output: FileOutput;
    documentName: string;
    /** Receives the view to capture for an image. */
    canvasRef: Ref<View>;
}

/** Shows the whole page or image, and an enlarged copy when pressed. */
export function FilePreview({ output: { format, drawing }, documentName, canvasRef }: FilePreviewProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const [frameSize, handleLayout] = useLayoutSize();
    const [isEnlarged, setIsEnlarged] = useState(false);
    const previewScale = frameSize ? Math.min(frameSize.width / drawing.width, frameSize.height / drawing.height) : 1;
    // An image is laid out at its size in pixels and scaled by a transform, so that the preview is the view that is captured.
    const canvasScale = format === 'png' ? IMAGE_SCALE / PixelRatio.get() : previewScale;
    const canvasSize = { width: drawing.width * canvasScale, height: drawing.height * canvasScale };
    const pageSize = { width: drawing.width * previewScale, height: drawing.height * previewScale };

    return (
        <View onLayout={handleLayout} style={[styles.frame, !frameSize && styles.unmeasured]}>
            <Touchable
                aria-label={t('outputs.preview', { document: documentName })}
                onPress={() => setIsEnlarged(true)}
                style={[styles.page, pageSize, { outlineColor: colors.outlineVariant }]}
            >
                <View style={styles.viewport}>
                    <View style={[styles.canvas, canvasSize, { transform: [{ scale: previewScale / canvasScale }] }]}>
                        <View ref={canvasRef} collapsable={false} style={[canvasSize, { backgroundColor: drawing.background }]}>
                            <DrawingView drawing={drawing} scale={canvasScale} />
                        </View>
                    </View>
                </View>
            </Touchable>
            {isEnlarged && (
                <Sheet isFullWidth title={documentName} onDismiss={() => setIsEnlarged(false)}>
                    <EnlargedDrawing drawing={drawing} />
                </Sheet>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    unmeasured: { opacity: 0 },
    // The outline separates the navy field image from the dark theme's background.
    page: { position: 'absolute', outlineStyle: 'solid', outlineWidth: 1, boxShadow: `0 1px 6px ${BRAND_COLORS.shadow}` },
    viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
    canvas: { position: 'absolute' },
});
