import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { createExportPayload } from '../../domain/share';
import { useAdapters } from '../../services/adapters';
import { SPACING } from '../../styles/metrics';
import { Button, EmptyState, LoadingState, Screen, SegmentedControl } from '../common';
import { useCurrentTime } from '../lineups/useCurrentTime';
import { ExportSelection } from './ExportSelection';
import { FailureState } from './FailureState';
import { LiveCodeList } from './LiveCodeList';
import { ShareCodeView } from './ShareCodeView';
import { useBackOverride } from './useBackOverride';
import { useExport } from './useExport';
import { useLiveShares } from './useLiveShares';
import { useLocalRecords } from './useLocalRecords';

function NothingToExport(): ReactElement {
    const { t } = useTranslation();
    return (
        <EmptyState icon="cloud-upload-outline" title={t('share.export.emptyTitle')} message={t('share.export.emptyMessage')}>
            <Button label={t('share.export.addPlayers')} onPress={() => router.dismissTo('/players')} />
        </EmptyState>
    );
}

export function ExportScreen(): ReactElement {
    const { t } = useTranslation();
    const { lineupId, teamId } = useLocalSearchParams<{ lineupId?: string; teamId?: string }>();
    const { shareApi } = useAdapters();
    const records = useLocalRecords();
    const now = useCurrentTime();
    const liveShares = useLiveShares(now);
    const { state, exportPayload, reset } = useExport();
    const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set([lineupId ?? [], teamId ?? []].flat()));
    const [tab, setTab] = useState<'new' | 'live'>('new');
    const [openedShareId, setOpenedShareId] = useState<string | null>(null);
    const createdShare = state.status === 'done' ? liveShares.find(({ id }) => id === state.shareId) : undefined;
    const openedShare = liveShares.find(({ id }) => id === openedShareId);
    const visibleShare = openedShare ?? createdShare;

    useBackOverride(state.status === 'failed' || openedShare !== undefined, () => {
        reset();
        setOpenedShareId(null);
    });

    function exportSelection(): void {
        setTab('new');
        void exportPayload(createExportPayload(records, selectedIds));
    }

    function renderTab(): ReactElement {
        if (tab === 'live' && liveShares.length > 0) {
            return <LiveCodeList shares={liveShares} now={now} onOpen={setOpenedShareId} />;
        }
        if (records.teams.length === 0) {
            return <NothingToExport />;
        }
        return (
            <ExportSelection
                records={records}
                firstLineupId={lineupId}
                selectedIds={selectedIds}
                onChange={setSelectedIds}
                onExport={exportSelection}
            />
        );
    }

    function renderContent(): ReactElement {
        if (!shareApi.isConfigured) {
            return <FailureState failure={{ kind: 'notConfigured' }} />;
        }
        if (state.status === 'loading') {
            return <LoadingState message={t('share.export.loading')} />;
        }
        if (state.status === 'failed') {
            const alternative = { label: t('share.export.changeSelection'), onPress: reset };
            return <FailureState failure={state.failure} onRetry={exportSelection} alternative={alternative} />;
        }
        if (visibleShare) {
            return <ShareCodeView share={visibleShare} now={now} />;
        }
        return (
            <>
                {liveShares.length > 0 && (
                    <SegmentedControl
                        label={t('share.export.title')}
                        options={[
                            { value: 'new', label: t('share.export.newExport') },
                            { value: 'live', label: t('share.export.liveCodes', { count: liveShares.length }) },
                        ]}
                        value={tab}
                        onChange={setTab}
                        style={styles.tabs}
                    />
                )}
                {renderTab()}
            </>
        );
    }

    return (
        <Screen title={t('share.export.title')} leading={createdShare ? 'close' : 'back'}>
            {renderContent()}
        </Screen>
    );
}

const styles = StyleSheet.create({
    tabs: { marginHorizontal: SPACING.lg, marginTop: SPACING.md },
});
