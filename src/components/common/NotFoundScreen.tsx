import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** For an unknown route, and for a route whose record no longer exists. */
export function NotFoundScreen(): ReactElement {
    const { t } = useTranslation();
    return (
        <Screen title={t('common.appName')}>
            <EmptyState icon="sign-direction" title={t('common.notFound.title')} message={t('common.notFound.message')}>
                <Button label={t('common.notFound.action')} onPress={() => router.dismissTo('/')} />
            </EmptyState>
        </Screen>
    );
}
