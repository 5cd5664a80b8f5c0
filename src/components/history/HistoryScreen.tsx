import { FlashList } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_HISTORY_ENTRY_COUNT } from '../../domain/history';
import type { HistoryEntry, Lineup } from '../../domain/records';
import { useLanguage } from '../../hooks/useLanguage';
import { useRouteLineup } from '../../hooks/useRouteLineup';
import { formatDate } from '../../i18n/dates';
import { loadHistory, selectHistory, useAppDispatch, useAppSelector } from '../../state';
import { SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Banner, CardRow, LoadingState, NotFoundScreen, Screen, SectionHeader } from '../common';
import { EntryPreviewSheet } from './EntryPreviewSheet';
import { HistoryRow } from './HistoryRow';

function isSameDayAs(entry: HistoryEntry, neighbor: HistoryEntry | undefined): boolean {
    return neighbor !== undefined && isSameDay(entry.at, neighbor.at);
}

function HistoryList({ lineup }: { lineup: Lineup }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const language = useLanguage();
    const insets = useSafeAreaInsets();
    const dispatch = useAppDispatch();
    const { status, entries, lastSeq } = useAppSelector((state) => selectHistory(state, lineup.id));
    const [previewedEntry, setPreviewedEntry] = useState<HistoryEntry | null>(null);

    if (status === 'loading') {
        return <LoadingState />;
    }
    return (
        <>
            {status === 'failed' && (
                <Banner
                    tone="error"
                    message={t('history.loadFailed')}
                    action={{ label: t('common.retry'), onPress: () => dispatch(loadHistory(lineup.id)) }}
                    style={styles.banner}
                />
            )}
            <FlashList
                data={entries}
                keyExtractor={({ id }) => id}
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg + insets.bottom }}
                renderItem={({ item, index }) => {
                    const isFirstOfDay = !isSameDayAs(item, entries[index - 1]);
                    return (
                        <>
                            {isFirstOfDay && <SectionHeader title={formatDate(item.at, 'fullDate', language)} style={styles.day} />}
                            <CardRow isFirst={isFirstOfDay} isLast={!isSameDayAs(item, entries[index + 1])}>
                                <HistoryRow entry={item} isCurrent={item.seq === lastSeq} onPress={() => setPreviewedEntry(item)} />
                            </CardRow>
                        </>
                    );
                }}
                ListFooterComponent={
                    <Text variant="bodySmall" style={[styles.footer, { color: colors.onSurfaceVariant }]}>
                        {t('history.limit', { limit: MAX_HISTORY_ENTRY_COUNT })}
                    </Text>
                }
            />
            {previewedEntry && (
                <EntryPreviewSheet
                    entry={previewedEntry}
                    isCurrent={previewedEntry.seq === lastSeq}
                    onDismiss={() => setPreviewedEntry(null)}
                />
            )}
        </>
    );
}

export function HistoryScreen(): ReactElement {
    const { t } = useTranslation();
    const lineup = useRouteLineup();
    if (!lineup) {
        return <NotFoundScreen />;
    }
    return (
        <Screen title={t('history.title')} subtitle={lineup.title}>
            <HistoryList lineup={lineup} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    banner: { margin: SPACING.lg, marginBottom: 0 },
    day: { marginTop: SPACING.sm },
    footer: { padding: SPACING.lg, textAlign: 'center' },
});
