import { useIsFocused } from 'expo-router';
import { useContext, useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal, Text } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { DialogTitle } from './DialogTitle';
import { IconButton } from './IconButton';
import { OverlayContext } from './OverlayHost';
import { useFocusedInputScroll } from './useFocusedInputScroll';

const ENTRANCE_DURATION_MS = 180;
const ENTRANCE_DISTANCE = 80;
const MAX_SHEET_WIDTH = 560;

interface SheetProps {
    title: string;
    subtitle?: string;
    /** Called for the close button, the backdrop, a downward fling and Android's back button. */
    onDismiss: () => void;
    /** Stays visible below the scrolling content and above the keyboard. */
    footer?: ReactNode;
    /** Lifts the `MAX_SHEET_WIDTH` limit on tablets. */
    isFullWidth?: boolean;
    children: ReactNode;
}

function OpenSheet({ title, subtitle, onDismiss, footer, isFullWidth, children }: SheetProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    const registerOverlay = useContext(OverlayContext);
    const scrollProps = useFocusedInputScroll();
    const progress = useSharedValue(0);
    const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
    const sheetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - progress.get()) * ENTRANCE_DISTANCE }] }));

    const handleBackPress = useEffectEvent(() => {
        onDismiss();
        return true;
    });
    useEffect(() => {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
        return () => subscription.remove();
    }, []);
    useEffect(() => registerOverlay(), [registerOverlay]);
    useEffect(() => progress.set(withTiming(1, { duration: ENTRANCE_DURATION_MS })), [progress]);

    const fling = Gesture.Fling()
        .direction(Directions.DOWN)
        .runOnJS(true)
        .onStart(() => onDismiss());

    return (
        <Portal>
            <View role="dialog" aria-modal aria-label={title} onAccessibilityEscape={onDismiss} style={StyleSheet.absoluteFill}>
                <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, backdropStyle]} />
                <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.container}>
                    <Pressable
                        aria-hidden
                        tabIndex={-1}
                        onPress={onDismiss}
                        style={[styles.backdrop, { minHeight: insets.top + SPACING.lg }]}
                    />
                    <Animated.View
                        style={[
                            styles.sheet,
                            !isFullWidth && styles.limitedWidth,
                            { backgroundColor: colors.surface, paddingBottom: insets.bottom },
                            sheetStyle,
                        ]}
                    >
                        <GestureDetector gesture={fling}>
                            <View collapsable={false}>
                                <View style={[styles.handle, { backgroundColor: colors.outlineVariant }]} />
                                <View style={styles.header}>
                                    <View style={styles.titles}>
                                        <DialogTitle numberOfLines={2}>{title}</DialogTitle>
                                        {subtitle ? (
                                            <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
                                                {subtitle}
                                            </Text>
                                        ) : null}
                                    </View>
                                    <IconButton icon="close" label={t('common.close')} onPress={onDismiss} />
                                </View>
                            </View>
                        </GestureDetector>
                        <ScrollView
                            {...scrollProps}
                            tabIndex={0}
                            keyboardShouldPersistTaps="handled"
                            style={styles.scroll}
                            contentContainerStyle={styles.content}
                        >
                            {children}
                        </ScrollView>
                        {footer && <View style={styles.footer}>{footer}</View>}
                    </Animated.View>
                </KeyboardAvoidingView>
            </View>
        </Portal>
    );
}

/** A bottom sheet that is open while it is mounted. Its children render in a portal, outside the screen's navigation context. */
export function Sheet(props: SheetProps): ReactElement | null {
    // The portal is above every screen, including one that a link or a snackbar opens over the sheet's own.
    return useIsFocused() ? <OpenSheet {...props} /> : null;
}

const styles = StyleSheet.create({
    container: { flex: 1 },
    backdrop: { flexGrow: 1 },
    sheet: {
        flexShrink: 1,
        width: '100%',
        alignSelf: 'center',
        borderTopLeftRadius: RADIUS.sheet,
        borderTopRightRadius: RADIUS.sheet,
    },
    limitedWidth: { maxWidth: MAX_SHEET_WIDTH },
    handle: { width: 36, height: 4, borderRadius: 2, alignSelf: 'center', marginTop: SPACING.sm },
    header: { flexDirection: 'row', paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingVertical: SPACING.xs },
    titles: { flex: 1, justifyContent: 'center' },
    scroll: { flexGrow: 0 },
    content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
    footer: {
        flexDirection: 'row',
        gap: SPACING.md,
        paddingHorizontal: SPACING.lg,
        paddingTop: SPACING.sm,
        paddingBottom: SPACING.md,
    },
});
