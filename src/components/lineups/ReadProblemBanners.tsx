import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { selectStorageStatus, useAppSelector } from '../../state';
import { SPACING } from '../../styles/metrics';
import { Banner } from '../common';

/** Reports the stored values that start-up could not open. */
export function ReadProblemBanners(): ReactElement {
    const { t } = useTranslation();
    const { unreadableCount, newerFormatCount } = useAppSelector(selectStorageStatus);
    return (
        <>
            {unreadableCount > 0 && (
                <Banner
                    role="alert"
                    tone="warning"
                    message={t('common.storage.unreadable', { count: unreadableCount })}
                    style={styles.banner}
                />
            )}
            {newerFormatCount > 0 && (
                <Banner role="alert" tone="warning" message={t('common.storage.newerFormat')} style={styles.banner} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    banner: { marginHorizontal: SPACING.lg, marginTop: SPACING.md },
});
