import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { retryWrites, selectStorageStatus, useAppDispatch, useAppSelector } from '../../state';
import { SPACING } from '../../styles/metrics';
import { Banner } from './Banner';

/** Stays visible for as long as a change is not saved. */
export function StorageAlert(): ReactElement | null {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const hasWriteError = useAppSelector((state) => selectStorageStatus(state).hasWriteError);
    const message = t('common.storage.writeFailed');
    useAnnouncement(hasWriteError ? message : undefined);

    return hasWriteError ? (
        <Banner
            role="alert"
            hasFixedHeight
            tone="error"
            message={message}
            action={{ label: t('common.retry'), onPress: () => dispatch(retryWrites()) }}
            style={styles.banner}
        />
    ) : null;
}

const styles = StyleSheet.create({
    banner: { margin: SPACING.md, marginBottom: 0 },
});
