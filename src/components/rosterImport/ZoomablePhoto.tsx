import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import type { Photo } from '../../services/cameraTypes';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { IconButton } from '../common';

const MAX_SCALE = 4;
const ZOOM_STEP = 1.5;

interface ZoomablePhotoProps {
    photo: Photo;
    label: string;
    width: number;
    height: number;
}

/** Keeps content that is larger than the frame from leaving a gap, and centers smaller content. */
function clampOffset(offset: number, contentLength: number, frameLength: number): number {
    'worklet';
    return contentLength <= frameLength ? (frameLength - contentLength) / 2 : clamp(offset, frameLength - contentLength, 0);
}

/** Starts with the top of the photo at the frame's full width. Gestures run on the UI thread and cause no render. */
export function ZoomablePhoto({ photo, label, width, height }: ZoomablePhotoProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    // The picker can report 0 for a size that the system did not provide.
    const photoHeight = photo.width > 0 ? (width * photo.height) / photo.width : width;
    const viewport = useSharedValue({ x: 0, y: clampOffset(0, photoHeight, height), scale: 1 });

    function moveViewport(x: number, y: number, scale: number): void {
        'worklet';
        viewport.set({ x: clampOffset(x, width * scale, width), y: clampOffset(y, photoHeight * scale, height), scale });
    }

    function zoomAround(factor: number, focalX: number, focalY: number): void {
        'worklet';
        const { x, y, scale } = viewport.get();
        const ratio = clamp(scale * factor, Math.min(1, height / photoHeight), MAX_SCALE) / scale;
        moveViewport(focalX - (focalX - x) * ratio, focalY - (focalY - y) * ratio, scale * ratio);
    }

    const pinch = Gesture.Pinch()
        .withTestId('photo-pinch')
        .onChange(({ scaleChange, focalX, focalY }) => zoomAround(scaleChange, focalX, focalY));
    const pan = Gesture.Pan()
        .averageTouches(true)
        .onChange(({ changeX, changeY }) => {
            const { x, y, scale } = viewport.get();
            moveViewport(x + changeX, y + changeY, scale);
        });
    const photoStyle = useAnimatedStyle(() => {
        const { x, y, scale } = viewport.get();
        // The image is laid out at `MAX_SCALE`, because Android decodes it at its layout size and it would blur when enlarged.
        return { transform: [{ translateX: x }, { translateY: y }, { scale: scale / MAX_SCALE }] };
    });

    return (
        <View style={{ width, height }}>
            <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
                <View collapsable={false} style={styles.frame}>
                    <Animated.Image
                        accessible
                        aria-label={label}
                        source={{ uri: photo.uri }}
                        resizeMode="contain"
                        style={[styles.photo, { width: width * MAX_SCALE, height: photoHeight * MAX_SCALE }, photoStyle]}
                    />
                </View>
            </GestureDetector>
            <View style={[styles.zoomButtons, { backgroundColor: colors.surface }]}>
                <IconButton
                    icon="magnify-plus-outline"
                    label={t('rosterImport.photo.zoomIn')}
                    onPress={() => zoomAround(ZOOM_STEP, width / 2, height / 2)}
                />
                <IconButton
                    icon="magnify-minus-outline"
                    label={t('rosterImport.photo.zoomOut')}
                    onPress={() => zoomAround(1 / ZOOM_STEP, width / 2, height / 2)}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { flex: 1, overflow: 'hidden' },
    photo: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
    zoomButtons: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm, borderRadius: RADIUS.sheet },
});
