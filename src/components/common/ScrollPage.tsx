import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';

// The height of `BottomBar` plus room for the error text below the focused field.
const KEYBOARD_CLEARANCE = 110;

/** A row of buttons at the bottom of a screen, above the home indicator and the keyboard. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    return (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
            <View style={[styles.bar, { backgroundColor: colors.background, paddingBottom: insets.bottom + SPACING.md }]}>
                {children}
            </View>
        </KeyboardStickyView>
    );
}

interface ScrollPageProps {
    /** Buttons for a `BottomBar`. */
    footer?: ReactNode;
    children: ReactNode;
}

/** The padded, scrolling content of a `Screen`. It keeps the focused field above the keyboard. */
export function ScrollPage({ footer, children }: ScrollPageProps): ReactElement {
    const insets = useSafeAreaInsets();
    return (
        <>
            <KeyboardAwareScrollView
                bottomOffset={KEYBOARD_CLEARANCE}
                keyboardShouldPersistTaps="handled"
                style={styles.scroll}
                contentContainerStyle={[styles.content, !footer && { paddingBottom: insets.bottom + SPACING.lg }]}
            >
                {children}
            </KeyboardAwareScrollView>
            {footer && <BottomBar>{footer}</BottomBar>}
        </>
    );
}

const styles = StyleSheet.create({
    scroll: { flex: 1 },
    content: { padding: SPACING.lg, gap: SPACING.md },
    bar: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
