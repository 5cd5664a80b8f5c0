import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { RowStatus } from '../../domain/roster/review';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Card, Icon, StatusBadge, Touchable } from '../common';

const COUNTERS = [
    { key: 'readyCount', tone: 'success', matches: ({ isSelected }: RowStatus) => isSelected },
    { key: 'invalidCount', tone: 'error', matches: ({ row }: RowStatus) => row.errors.length > 0 },
    { key: 'duplicateCount', tone: 'warning', matches: ({ duplicate }: RowStatus) => duplicate !== null },
] as const;

export function TargetTeamCard({ teamName, onPress }: { teamName: string | undefined; onPress: () => void }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    return (
        <Card>
            <Touchable onPress={onPress} style={styles.team}>
                <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
                    {t('rosterImport.review.team')}
                </Text>
                <Text variant="labelLarge" numberOfLines={2} style={[styles.teamName, !teamName && { color: colors.warning }]}>
                    {teamName ?? t('rosterImport.review.chooseTeam')}
                </Text>
                <Icon name="chevron-down" color={colors.onSurface} />
            </Touchable>
        </Card>
    );
}

/** Pressing a count shows the first row that it counts. */
export function RowCounts({ statuses, onShowRow }: { statuses: RowStatus[]; onShowRow: (index: number) => void }): ReactElement {
    const { t } = useTranslation();
    return (
        <View style={styles.counts}>
            {COUNTERS.map(({ key, tone, matches }) => {
                const count = statuses.filter(matches).length;
                return (
                    count > 0 && (
                        <Touchable key={key} onPress={() => onShowRow(statuses.findIndex(matches))} style={styles.count}>
                            <StatusBadge tone={tone} label={t(`rosterImport.review.${key}`, { count })} />
                        </Touchable>
                    )
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    team: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    teamName: { flex: 1 },
    counts: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
    count: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
