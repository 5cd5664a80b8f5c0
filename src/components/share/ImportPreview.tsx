import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import {
    createNewRecords,
    getAddedRecords,
    planImport,
    resolveAllConflicts,
    type Resolution,
    type Resolutions,
    type SharePayload,
} from '../../domain/share';
import { useLanguage } from '../../hooks/useLanguage';
import { useRunOnce } from '../../hooks/useRunOnce';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useAdapters } from '../../services/adapters';
import { importRecords, useAppDispatch } from '../../state';
import { SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Button, Card, SegmentedControl } from '../common';
import { formatCounts } from './format';
import { PreviewRecordRow } from './PreviewRecordRow';
import { createPreviewRows } from './previewRows';
import { RecordCounts } from './RecordCounts';
import { SummaryBar } from './SummaryBar';
import { useLocalRecords } from './useLocalRecords';

interface ConflictCardProps {
    /** One for each conflict. */
    resolutions: Resolution[];
    onResolveAll: (resolution: Resolution) => void;
}

function ConflictCard({ resolutions, onResolveAll }: ConflictCardProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    return (
        <Card style={[styles.card, styles.conflictCard]}>
            <Text role="heading" variant="titleMedium">
                {t('share.preview.conflictCount', { count: resolutions.length })}
            </Text>
            <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
                {t('share.preview.conflictHint')}
            </Text>
            <SegmentedControl<Resolution | null>
                label={t('share.preview.allConflicts')}
                options={[
                    { value: 'skip', label: t('share.preview.skipAll') },
                    { value: 'keepBoth', label: t('share.preview.keepAll') },
                ]}
                value={new Set(resolutions).size === 1 ? resolutions[0] : null}
                onChange={(resolution) => resolution && onResolveAll(resolution)}
                style={styles.allConflicts}
            />
        </Card>
    );
}

interface ImportPreviewProps {
    payload: SharePayload;
    /** Called when the store refuses the records, as it does for a lineup too large to save. Nothing was added. */
    onRefused: () => void;
}

export function ImportPreview({ payload, onRefused }: ImportPreviewProps): ReactElement {
    const { t } = useTranslation();
    const language = useLanguage();
    const { generateId } = useAdapters();
    const dispatch = useAppDispatch();
    const showSnackbar = useSnackbar();
    // The plan keeps the records of the first render, so that the rows do not change while the screen closes after the import.
    const [localRecords] = useState(useLocalRecords());
    const [resolutions, setResolutions] = useState<Resolutions>(new Map());
    const runOnce = useRunOnce();
    const plan = useMemo(() => planImport(payload, localRecords, resolutions), [payload, localRecords, resolutions]);
    const rows = useMemo(() => createPreviewRows(t, language, plan), [t, language, plan]);
    const conflictResolutions = rows.flatMap(({ resolution }) => resolution ?? []);
    const items = formatCounts(t, getAddedRecords(plan));

    function importPlan(): void {
        const newRecords = createNewRecords(plan, generateId);
        try {
            dispatch(importRecords(newRecords));
        } catch {
            onRefused();
            return;
        }
        const { lineups } = newRecords;
        const openAction = { label: t('share.preview.open'), onPress: () => router.navigate(`/lineup/${lineups[0].id}`) };
        showSnackbar(t('share.preview.imported', { items }), lineups.length === 1 ? openAction : undefined);
        router.dismissTo(lineups.length > 0 ? '/' : '/players');
    }

    function resolveConflict(id: string, resolution: Resolution): void {
        setResolutions(new Map(resolutions).set(id, resolution));
    }

    const header = (
        <>
            <Card style={styles.card}>
                <RecordCounts records={payload} />
            </Card>
            {conflictResolutions.length > 0 && (
                <ConflictCard
                    resolutions={conflictResolutions}
                    onResolveAll={(resolution) => setResolutions(resolveAllConflicts(payload, resolution))}
                />
            )}
        </>
    );

    return (
        <>
            <FlashList
                // With no conflict the list holds no control, and a keyboard could not scroll it.
                tabIndex={0}
                data={rows}
                keyExtractor={({ id }) => id}
                getItemType={({ resolution }) => (resolution ? 'conflict' : 'new')}
                ListHeaderComponent={header}
                renderItem={({ item }) => <PreviewRecordRow row={item} onResolve={resolveConflict} />}
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={styles.content}
            />
            {items === '' ? (
                <SummaryBar summary={t('share.preview.nothingNew')}>
                    <Button label={t('common.done')} onPress={() => router.dismissTo('/')} />
                </SummaryBar>
            ) : (
                <SummaryBar summary={t('share.preview.adds', { items })}>
                    <Button icon="tray-arrow-down" label={t('share.preview.action')} onPress={runOnce(importPlan)} />
                </SummaryBar>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    content: { padding: SPACING.lg },
    card: { paddingVertical: SPACING.md },
    conflictCard: { gap: SPACING.xs, marginTop: SPACING.md },
    allConflicts: { marginTop: SPACING.xs },
});
