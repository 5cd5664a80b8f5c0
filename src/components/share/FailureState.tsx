import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_BACKUP_BYTES, MAX_PAYLOAD_BYTES } from '../../domain/share';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLanguage } from '../../hooks/useLanguage';
import type { Tone } from '../../styles/theme';
import { Button, EmptyState, type IconName } from '../common';
import type { Failure, FailureKind } from './failures';
import { formatDuration } from './format';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
/** For a 429 that a proxy sent with no `Retry-After`. */
const DEFAULT_RETRY_AFTER_SECONDS = 3600;

interface FailureAppearance {
    icon: IconName;
    tone: Tone;
    canRetry?: boolean;
    offersBackup?: boolean;
}

const APPEARANCES: Record<FailureKind, FailureAppearance> = {
    notConfigured: { icon: 'cloud-off-outline', tone: 'neutral', offersBackup: true },
    offline: { icon: 'wifi-off', tone: 'warning', canRetry: true },
    exportFailed: { icon: 'cloud-alert-outline', tone: 'error', canRetry: true },
    importFailed: { icon: 'cloud-alert-outline', tone: 'error', canRetry: true },
    rateLimited: { icon: 'timer-sand', tone: 'warning', canRetry: true },
    exportTooLarge: { icon: 'database-alert-outline', tone: 'warning', offersBackup: true },
    exportRefused: { icon: 'database-alert-outline', tone: 'warning', offersBackup: true },
    newerVersion: { icon: 'cellphone-arrow-down', tone: 'neutral' },
    damaged: { icon: 'file-alert-outline', tone: 'error' },
    unrecognized: { icon: 'file-question-outline', tone: 'warning' },
    fileTooLarge: { icon: 'database-alert-outline', tone: 'warning' },
    readFailed: { icon: 'file-alert-outline', tone: 'error' },
    backupTooLarge: { icon: 'database-alert-outline', tone: 'warning' },
    saveFailed: { icon: 'content-save-alert-outline', tone: 'error', canRetry: true },
};

interface FailureStateProps {
    failure: Failure;
    /** Offered only for a failure that can succeed on a retry. */
    onRetry?: () => void;
    /** Lets the user choose another selection, code or file. */
    alternative?: { label: string; onPress: () => void };
}

export function FailureState({ failure, onRetry, alternative }: FailureStateProps): ReactElement {
    const { t } = useTranslation();
    const language = useLanguage();
    const { kind, byteCount = 0, retryAfterSeconds } = failure;
    const { icon, tone, canRetry, offersBackup } = APPEARANCES[kind];
    const title = t(`share.failures.${kind}.title`);
    const message = t(`share.failures.${kind}.message`, {
        size: Math.ceil(byteCount / KILOBYTE),
        limit: kind === 'exportTooLarge' ? MAX_PAYLOAD_BYTES / KILOBYTE : MAX_BACKUP_BYTES / MEGABYTE,
        duration: formatDuration(1000 * (retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS), language, 'ceil'),
    });

    useAnnouncement(title);

    return (
        <EmptyState icon={icon} tone={tone} title={title} message={message}>
            {canRetry && onRetry && <Button label={t('common.retry')} onPress={onRetry} />}
            {alternative && <Button {...alternative} variant={canRetry ? 'outlined' : 'filled'} />}
            {offersBackup && (
                <Button
                    label={t('share.useBackup')}
                    variant={alternative ? 'outlined' : 'filled'}
                    onPress={() => router.navigate('/backup')}
                />
            )}
        </EmptyState>
    );
}
