import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { loadStoredData, selectLoadStatus, selectStorageStatus, useAppDispatch, useAppSelector } from '../../state';
import { FONT_ASSETS } from '../../styles/fonts';
import { useAppTheme } from '../../styles/theme';
import { Button, EmptyState, LoadingState, Screen } from '../common';
import { OverlayHost } from '../common/OverlayHost';
import { AppearanceProviders } from './AppearanceProviders';
import { ConfirmProvider } from './ConfirmProvider';
import { SnackbarProvider } from './SnackbarProvider';

void preventAutoHideAsync();

function RootStack(): ReactElement {
    const { t } = useTranslation();
    const { colors, dark: isDark } = useAppTheme();
    const dispatch = useAppDispatch();
    const loadStatus = useAppSelector(selectLoadStatus);
    const isMotionReduced = useReducedMotion();
    const hasWriteError = useAppSelector((state) => selectStorageStatus(state).hasWriteError);
    useAnnouncement(hasWriteError ? t('common.storage.writeFailed') : undefined);

    useEffect(() => {
        if (loadStatus !== 'loading') {
            hideSplashScreen();
        }
    }, [loadStatus]);

    if (loadStatus !== 'ready') {
        return (
            <Screen title={t('common.appName')} leading="none">
                {loadStatus === 'loading' ? (
                    <LoadingState />
                ) : (
                    <EmptyState
                        tone="error"
                        icon="database-alert-outline"
                        title={t('common.storage.loadFailedTitle')}
                        message={t('common.storage.loadFailedMessage')}
                    >
                        <Button label={t('common.retry')} onPress={() => dispatch(loadStoredData())} />
                    </EmptyState>
                )}
            </Screen>
        );
    }
    return (
        <ThemeProvider value={isDark ? DarkTheme : DefaultTheme}>
            <Stack
                screenOptions={{
                    headerShown: false,
                    animation: isMotionReduced ? 'fade' : 'default',
                    contentStyle: { backgroundColor: colors.background },
                }}
            >
                <Stack.Screen name="(tabs)" />
                {/* iOS 26 swipes back from anywhere, which would take over a drag to the right. */}
                <Stack.Screen name="lineup/[id]/index" options={{ gestureEnabled: false }} />
                {/* Here it would take over a pan of the roster photo; the swipe from the edge remains. */}
                <Stack.Screen name="players/import/index" options={{ fullScreenGestureEnabled: false }} />
            </Stack>
        </ThemeProvider>
    );
}

export function RootLayout(): ReactElement | null {
    const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...MaterialCommunityIcons.font });
    if (!areFontsLoaded && fontError === null) {
        return null;
    }
    return (
        <GestureHandlerRootView style={styles.root}>
            <KeyboardProvider>
                <AppearanceProviders>
                    {/* The header is navy in both themes. */}
                    <StatusBar style="light" />
                    <SnackbarProvider>
                        <ConfirmProvider>
                            <OverlayHost>
                                <RootStack />
                            </OverlayHost>
                        </ConfirmProvider>
                    </SnackbarProvider>
                </AppearanceProviders>
            </KeyboardProvider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1 },
});
