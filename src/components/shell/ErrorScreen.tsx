import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '../common';
import { AppearanceProviders } from './AppearanceProviders';

function ErrorMessage({ onRetry }: { onRetry: () => void }): ReactElement {
    const { t } = useTranslation();
    return (
        <Screen title={t('common.appName')} leading="none">
            <EmptyState
                tone="error"
                icon="alert-circle-outline"
                title={t('common.crash.title')}
                message={t('common.crash.message')}
            >
                <Button label={t('common.retry')} onPress={onRetry} />
            </EmptyState>
        </Screen>
    );
}

/** Replaces the root layout after a rendering error, so it has its own providers. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
    useEffect(() => hideSplashScreen(), []);
    return (
        <AppearanceProviders>
            <ErrorMessage onRetry={retry} />
        </AppearanceProviders>
    );
}
