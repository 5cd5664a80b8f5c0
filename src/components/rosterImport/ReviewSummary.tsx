import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { findAmbiguousName, swapNameRoles } from '../../domain/roster/columnRoles';
import type { RowStatus } from '../../domain/roster/review';
import type { ColumnRole, RosterTable } from '../../domain/roster/types';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Banner, Card, Icon, StatusBadge, Touchable } from '../common';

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

interface NameOrderBannerProps {
    table: RosterTable;
    onChangeRoles: (roles: ColumnRole[]) => void;
}

/** Shows how two unlabelled name columns were read, and offers the other order. */
export function NameOrderBanner({ table, onChangeRoles }: NameOrderBannerProps): ReactElement | null {
    const { t } = useTranslation();
    const name = findAmbiguousName(table);
    return (
        name && (
            <Banner
                role="alert"
                tone="warning"
                message={t('rosterImport.review.nameOrder', name)}
                action={{ label: t('rosterImport.review.swapNames'), onPress: () => onChangeRoles(swapNameRoles(table.roles)) }}
                style={styles.banner}
            />
        )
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
    banner: { marginTop: SPACING.sm },
    counts: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
    count: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
