import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { SharePayload } from '../../domain/share';
import { selectStorageStatus, useAppSelector } from '../../state';
import { SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Banner, Button, Card, ScrollPage } from '../common';
import { RecordCounts } from './RecordCounts';

function ActionCard({ heading, message, children }: { heading: string; message: string; children: ReactNode }): ReactElement {
    const { colors } = useAppTheme();
    return (
        <Card style={styles.card}>
            <View style={styles.texts}>
                <Text role="heading" variant="titleLarge">
                    {heading}
                </Text>
                <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
                    {message}
                </Text>
            </View>
            {children}
        </Card>
    );
}

interface BackupActionsProps {
    records: SharePayload;
    status: 'idle' | 'saving' | 'picking';
    onSave: () => void;
    onOpen: () => void;
}

export function BackupActions({ records, status, onSave, onOpen }: BackupActionsProps): ReactElement {
    const { t } = useTranslation();
    const { unreadableCount, newerFormatCount } = useAppSelector(selectStorageStatus);
    const isEmpty = records.teams.length === 0 && records.tags.length === 0;

    return (
        <ScrollPage>
            <ActionCard
                heading={t('share.backup.saveHeading')}
                message={t(isEmpty ? 'share.backup.nothingToSave' : 'share.backup.saveMessage')}
            >
                {!isEmpty && <RecordCounts records={records} />}
                {!isEmpty && <Banner tone="neutral" message={t('share.backup.exclusions')} />}
                {unreadableCount + newerFormatCount > 0 && <Banner tone="warning" message={t('share.backup.unreadable')} />}
                <Button
                    icon="content-save-outline"
                    label={t('share.backup.save')}
                    disabled={isEmpty || status === 'picking'}
                    isLoading={status === 'saving'}
                    onPress={onSave}
                />
            </ActionCard>
            <ActionCard heading={t('share.backup.openHeading')} message={t('share.backup.openMessage')}>
                <Button
                    variant={isEmpty ? 'filled' : 'outlined'}
                    icon="folder-open-outline"
                    label={t('share.backup.open')}
                    disabled={status === 'saving'}
                    isLoading={status === 'picking'}
                    onPress={onOpen}
                />
            </ActionCard>
        </ScrollPage>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.lg },
    texts: { gap: SPACING.xs },
});
