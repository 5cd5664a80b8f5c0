import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, ScrollView, StyleSheet, View } from 'react-native';

import { IMAGE_SCALE, type FileOutput } from '../../documents/outputs';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { BRAND_COLORS } from '../../styles/colors';
import { Sheet, Touchable } from '../common';
import { DrawingView } from './DrawingView';

interface FilePreviewProps {
    output: FileOutput;
    documentName: string;
    /** Receives the view to capture for an image. */
    canvasRef: Ref<View>;
}

/** Shows the whole page or image, and a scrollable copy at its natural size when pressed. */
export function FilePreview({ output: { format, drawing }, documentName, canvasRef }: FilePreviewProps): ReactElement {
    const { t } = useTranslation();
    const [frameSize, handleLayout] = useLayoutSize();
    const [isEnlarged, setIsEnlarged] = useState(false);
    const previewScale = frameSize ? Math.min(frameSize.width / drawing.width, frameSize.height / drawing.height) : 1;
    // An image is laid out at its size in pixels and scaled by a transform, so that the preview is the view that is captured.
    const canvasScale = format === 'png' ? IMAGE_SCALE / PixelRatio.get() : previewScale;
    const canvasSize = { width: drawing.width * canvasScale, height: drawing.height * canvasScale };

    return (
        <View onLayout={handleLayout} style={[styles.frame, !frameSize && styles.unmeasured]}>
            <Touchable
                aria-label={t('outputs.preview', { document: documentName })}
                onPress={() => setIsEnlarged(true)}
                style={[styles.page, { width: drawing.width * previewScale, height: drawing.height * previewScale }]}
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
                <Sheet title={documentName} onDismiss={() => setIsEnlarged(false)}>
                    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.enlarged}>
                        <DrawingView drawing={drawing} scale={1} />
                    </ScrollView>
                </Sheet>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    unmeasured: { opacity: 0 },
    page: { position: 'absolute', boxShadow: `0 1px 6px ${BRAND_COLORS.shadow}` },
    viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
    canvas: { position: 'absolute' },
    enlarged: { flexGrow: 1, justifyContent: 'center' },
});
