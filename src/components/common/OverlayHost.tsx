import { createContext, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

/** Registers an open sheet; the returned function unregisters it. */
export const OverlayContext = createContext<() => () => void>(() => () => undefined);

/** Hosts sheets, and hides the screen behind them from screen readers. TalkBack ignores `aria-modal`, and VoiceOver applies it only to siblings. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
    const [overlayCount, setOverlayCount] = useState(0);
    const registerOverlay = useCallback(() => {
        setOverlayCount((count) => count + 1);
        return () => setOverlayCount((count) => count - 1);
    }, []);

    return (
        <OverlayContext value={registerOverlay}>
            <Portal.Host>
                <View
                    collapsable={false}
                    accessibilityElementsHidden={overlayCount > 0}
                    importantForAccessibility={overlayCount > 0 ? 'no-hide-descendants' : 'auto'}
                    style={styles.screens}
                >
                    {children}
                </View>
            </Portal.Host>
        </OverlayContext>
    );
}

const styles = StyleSheet.create({
    screens: { flex: 1 },
});
