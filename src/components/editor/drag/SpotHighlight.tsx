import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getRosterPosition, type SpotPosition } from '../../../domain/positions';
import { BRAND_COLORS } from '../../../styles/colors';
import type { Point } from '../../../styles/fieldDrawing';
import type { DragValues } from './useDragController';

const RING_WIDTH = 3;
const RING_MARGIN = 6;
const GLOW_SCALE = 1.5;

interface SpotHighlightProps {
    position: SpotPosition;
    center: Point;
    diameter: number;
    values: DragValues;
    /** The selected player plays this position. A dragged player takes precedence. */
    isSuggested: boolean;
}

/** A ring around a spot that the dragged or selected player plays. It grows into a glow while the spot is the drop target. */
export function SpotHighlight({ position, center, diameter, values, isSuggested }: SpotHighlightProps): ReactElement {
    const rosterPosition = getRosterPosition(position);
    const radius = diameter / 2 + RING_MARGIN;
    const highlightStyle = useAnimatedStyle(() => {
        const hasRing = values.source.get()?.positions.includes(rosterPosition) ?? isSuggested;
        const isTarget = values.target.get() === position;
        return {
            opacity: isTarget || hasRing ? 1 : 0,
            backgroundColor: isTarget ? BRAND_COLORS.amberGlow : 'transparent',
            transform: [{ scale: isTarget ? GLOW_SCALE : 1 }],
        };
    });
    const frame = { left: center.x - radius, top: center.y - radius, width: 2 * radius, height: 2 * radius, borderRadius: radius };

    return <Animated.View testID={`highlight-${position}`} style={[styles.ring, frame, highlightStyle]} />;
}

const styles = StyleSheet.create({
    ring: { position: 'absolute', borderWidth: RING_WIDTH, borderColor: BRAND_COLORS.amber, pointerEvents: 'none' },
});
