import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

// Room for the error text below the focused field.
const INPUT_CLEARANCE = 32;

type FocusedInputScrollProps = Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'scrollEventThrottle'> & {
    ref: RefObject<ScrollView | null>;
};

/**
 * Returns the props of a scroll view that shrinks for the keyboard, so that its focused input stays visible.
 * iOS scrolls to an input only when it gains focus, which is before the view shrinks.
 */
export function useFocusedInputScroll(): FocusedInputScrollProps {
    const scrollRef = useRef<ScrollView>(null);
    const viewport = useRef({ offset: 0, height: 0 });
    const isMotionReduced = useReducedMotion();

    useEffect(() => {
        const subscription = Keyboard.addListener('keyboardDidShow', () => {
            const scrollView = scrollRef.current;
            const scrollHost = scrollView?.getNativeScrollRef();
            if (!scrollView || !scrollHost) {
                return;
            }
            // `measureLayout` ignores the scroll offset, and reports nothing for an input outside `scrollHost`.
            TextInput.State.currentlyFocusedInput()?.measureLayout(scrollHost, (_left, top, _width, height) => {
                const minOffset = top + height + INPUT_CLEARANCE - viewport.current.height;
                if (minOffset > viewport.current.offset) {
                    scrollView.scrollTo({ y: minOffset, animated: !isMotionReduced });
                }
            });
        });
        return () => subscription.remove();
    }, [isMotionReduced]);

    return {
        ref: scrollRef,
        scrollEventThrottle: 16,
        onLayout: ({ nativeEvent }) => {
            viewport.current.height = nativeEvent.layout.height;
        },
        onScroll: ({ nativeEvent }) => {
            viewport.current.offset = nativeEvent.contentOffset.y;
        },
    };
}
