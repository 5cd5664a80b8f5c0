import type { ReactElement, ReactNode } from 'react';
import { TouchableWithoutFeedback, View, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, type NativeGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PlayerMove } from '../../../domain/lineup';
import type { Point } from '../../../styles/fieldDrawing';
import { findDropTarget, isLiftFromBench } from './dropTarget';
import type { DragController, DragSource } from './useDragController';

const ACTIVATION_DISTANCE = 8;
const RETURN_SPRING = { duration: 180, dampingRatio: 1 };
const PRESSED_OPACITY = 0.7;
const LIFTED_OPACITY = 0.3;

interface DraggableProps extends Pick<AccessibilityProps, 'aria-label' | 'accessibilityHint'> {
    controller: DragController;
    source: DragSource;
    isSelected: boolean;
    canDrag?: boolean;
    /** The gesture of the bench's scroll view. It runs alongside the drag, so that a diagonal drag is never lost to it. */
    scrollGesture?: NativeGesture;
    onPress: () => void;
    onDrop: (move: PlayerMove) => void;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
}

/** A player who can be tapped, or dragged to a spot or to the bench. */
export function Draggable(props: DraggableProps): ReactElement {
    const { controller, source, isSelected, canDrag = true, scrollGesture, onPress, onDrop, style, children, ...labels } = props;
    const { values, prepareDrag } = controller;
    const isOnBench = scrollGesture !== undefined;
    const start = useSharedValue<Point | null>(null);
    const isLifted = useSharedValue(false);
    const isReturning = useSharedValue(false);
    const feedbackStyle = useAnimatedStyle(() => ({
        opacity: isLifted.get() || isReturning.get() ? LIFTED_OPACITY : start.get() ? PRESSED_OPACITY : 1,
    }));

    function finishDrag(startPoint: Point, endPoint: Point): void {
        const target = findDropTarget(values.zones.get(), endPoint);
        if (target !== null && target !== (source.from ?? 'bench')) {
            values.source.set(null);
            onDrop({ playerId: source.playerId, from: source.from, to: target });
            return;
        }
        isReturning.set(true);
        values.pointer.set(
            withSpring({ ...startPoint }, RETURN_SPRING, (isFinished) => {
                isReturning.set(false);
                // An unfinished spring was interrupted by the next drag, which has its own source.
                if (isFinished) {
                    values.source.set(null);
                }
            })
        );
    }

    const pan = Gesture.Pan()
        .withTestId(`drag-${source.from ?? source.playerId}`)
        .enabled(canDrag)
        .maxPointers(1)
        .onBegin(({ absoluteX, absoluteY }) => {
            start.set({ x: absoluteX, y: absoluteY });
            scheduleOnRN(prepareDrag, source);
        })
        .onUpdate(({ absoluteX, absoluteY }) => {
            const pointer = { x: absoluteX, y: absoluteY };
            if (!isLifted.get() && (!isOnBench || isLiftFromBench(start.get() ?? pointer, pointer))) {
                isLifted.set(true);
                values.source.set(source);
            }
            if (isLifted.get()) {
                values.pointer.set(pointer);
            }
        })
        .onFinalize(({ absoluteX, absoluteY }, isCompleted) => {
            const startPoint = start.get();
            if (isLifted.get() && startPoint) {
                // A drag that the system cancels ends where it started.
                scheduleOnRN(finishDrag, startPoint, isCompleted ? { x: absoluteX, y: absoluteY } : startPoint);
            }
            isLifted.set(false);
            start.set(null);
        });
    const gesture = scrollGesture
        ? pan.activeOffsetY(-ACTIVATION_DISTANCE).simultaneousWithExternalGesture(scrollGesture)
        : pan.minDistance(ACTIVATION_DISTANCE);

    return (
        <GestureDetector gesture={gesture}>
            <Animated.View style={[style, feedbackStyle]}>
                {/* This touchable has no pressed state to render; `feedbackStyle` shows the press. */}
                <TouchableWithoutFeedback accessibilityState={{ selected: isSelected }} onPress={onPress}>
                    <View {...labels} role="button">
                        {children}
                    </View>
                </TouchableWithoutFeedback>
            </Animated.View>
        </GestureDetector>
    );
}
