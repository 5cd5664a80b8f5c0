import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { retryWrites, selectStorageStatus, useAppDispatch, useAppSelector } from '../../state';
import { SPACING } from '../../styles/metrics';
import { Banner } from './Banner';

/** Stays visible for as long as a change is not saved. Each mounted screen has one, so the root layout announces it. */
export function StorageAlert(): ReactElement | null {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const hasWriteError = useAppSelector((state) => selectStorageStatus(state).hasWriteError);

    return hasWriteError ? (
        <Banner
            role="alert"
            hasFixedHeight
            tone="error"
            message={t('common.storage.writeFailed')}
            action={{ label: t('common.retry'), onPress: () => dispatch(retryWrites()) }}
            style={styles.banner}
        />
    ) : null;
}

const styles = StyleSheet.create({
    banner: { margin: SPACING.md, marginBottom: 0 },
});
