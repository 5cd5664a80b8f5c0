import { memo, useImperativeHandle, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { BRAND_COLORS } from '../../../styles/colors';
import { PlayerDisc } from '../../field/PlayerDisc';
import type { DragController } from './useDragController';

const DIAMETER = 58;
// The disc floats above the finger, which would otherwise hide it.
const FINGER_OFFSET = 32;

/** The disc that follows the finger. It is drawn in the editor's container, because the bench's scroll view would clip it. */
export const LiftedDisc = memo(function LiftedDisc({ controller }: { controller: DragController }): ReactElement {
    const { values, liftedDiscRef } = controller;
    const [jerseyNumber, setJerseyNumber] = useState('');
    useImperativeHandle(liftedDiscRef, () => ({ setJerseyNumber }), []);
    const positionStyle = useAnimatedStyle(() => {
        const pointer = values.pointer.get();
        const origin = values.containerOrigin.get();
        return {
            opacity: values.source.get() ? 1 : 0,
            transform: [{ translateX: pointer.x - origin.x }, { translateY: pointer.y - origin.y }],
        };
    });

    return (
        <Animated.View aria-hidden style={[styles.disc, positionStyle]}>
            <PlayerDisc jerseyNumber={jerseyNumber} diameter={DIAMETER} borderColor={BRAND_COLORS.amber} />
        </Animated.View>
    );
});

const styles = StyleSheet.create({
    disc: {
        position: 'absolute',
        left: -DIAMETER / 2,
        top: -DIAMETER / 2 - FINGER_OFFSET,
        borderRadius: DIAMETER / 2,
        boxShadow: `0 6px 10px ${BRAND_COLORS.shadow}`,
        pointerEvents: 'none',
    },
});
