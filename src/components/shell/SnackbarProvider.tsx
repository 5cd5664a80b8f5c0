import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { SnackbarContext, type SnackbarAction } from '../../hooks/useSnackbar';
import { MIN_TOUCH_SIZE, RADIUS } from '../../styles/metrics';

const DURATION_MS = 3000;
const DURATION_WITH_ACTION_MS = 5000;
// Clears the bench, and the tab bar with its floating action button.
const BOTTOM_OFFSET = 140;
// With the keyboard open, only a bar of buttons is below the snackbar.
const KEYBOARD_OFFSET = { opened: 70 };
// Paper ignores the reduced-motion setting when its provider is given a theme.
const REDUCED_MOTION_THEME = { animation: { scale: 0 } };

interface SnackbarMessage {
    /** A new key restarts the snackbar's timer. */
    key: number;
    text: string;
    action?: SnackbarAction;
}

export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
    const [message, setMessage] = useState<SnackbarMessage | null>(null);
    const isMotionReduced = useReducedMotion();
    const showSnackbar = useCallback((text: string, action?: SnackbarAction) => {
        AccessibilityInfo.announceForAccessibility(text);
        setMessage((previous) => ({ key: (previous?.key ?? 0) + 1, text, action }));
    }, []);

    return (
        <SnackbarContext value={showSnackbar}>
            {children}
            {message && (
                <KeyboardStickyView offset={KEYBOARD_OFFSET} style={styles.container}>
                    <Snackbar
                        key={message.key}
                        visible
                        action={message.action && { ...message.action, contentStyle: styles.action }}
                        duration={message.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
                        onDismiss={() => setMessage(null)}
                        // `showSnackbar` announces the text, and TalkBack would repeat a live region.
                        accessibilityLiveRegion="none"
                        theme={isMotionReduced ? REDUCED_MOTION_THEME : undefined}
                        wrapperStyle={styles.wrapper}
                        style={styles.snackbar}
                    >
                        {message.text}
                    </Snackbar>
                </KeyboardStickyView>
            )}
        </SnackbarContext>
    );
}

const styles = StyleSheet.create({
    container: { position: 'absolute', left: 0, right: 0, bottom: BOTTOM_OFFSET, alignItems: 'center', pointerEvents: 'box-none' },
    snackbar: { borderRadius: RADIUS.control },
    wrapper: { position: 'relative', maxWidth: 560 },
    action: { minHeight: MIN_TOUCH_SIZE },
});
