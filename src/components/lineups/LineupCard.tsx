import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { Lineup } from '../../domain/records';
import { useLanguage } from '../../hooks/useLanguage';
import { formatGameDate, formatMatchup } from '../../i18n/lineupSummary';
import { selectTeam, useAppSelector } from '../../state';
import { SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Card, IconButton, StatusBadge, Touchable } from '../common';
import { FieldThumbnail } from '../field/FieldThumbnail';
import { formatEditedTime } from './editedTime';
import { getLineupStatus } from './lineupStatus';

interface LineupCardProps {
    lineup: Lineup;
    /** Epoch milliseconds. */
    now: number;
    onOpenMenu: (lineup: Lineup) => void;
}

export const LineupCard = memo(function LineupCard({ lineup, now, onOpenMenu }: LineupCardProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const language = useLanguage();
    const { id, title, opponent, gameDate } = lineup;
    const teamName = useAppSelector((state) => selectTeam(state, lineup.teamId)?.name ?? '');
    const mutedText = { color: colors.onSurfaceVariant };

    return (
        <Card style={styles.card}>
            <Touchable
                onPress={() => router.navigate(`/lineup/${id}`)}
                onLongPress={() => onOpenMenu(lineup)}
                style={styles.summary}
            >
                <FieldThumbnail lineup={lineup} />
                <View style={styles.texts}>
                    <Text variant="titleMedium" numberOfLines={2}>
                        {title}
                    </Text>
                    <View style={styles.game}>
                        <Text variant="bodySmall" numberOfLines={2} style={[styles.matchup, mutedText]}>
                            {formatMatchup(t, teamName, opponent)}
                        </Text>
                        {gameDate && <Text variant="bodySmall">{formatGameDate(gameDate, language, now)}</Text>}
                    </View>
                    <View style={styles.status}>
                        <StatusBadge {...getLineupStatus(lineup, t)} />
                        {lineup.dhMode && <StatusBadge label="DH" tone="neutral" />}
                        <Text variant="bodySmall" style={mutedText}>
                            {formatEditedTime(lineup.updatedAt, now, t, language)}
                        </Text>
                    </View>
                </View>
            </Touchable>
            <IconButton icon="dots-vertical" label={t('lineups.menu.label', { title })} onPress={() => onOpenMenu(lineup)} />
        </Card>
    );
});

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 0, marginBottom: SPACING.sm },
    summary: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingLeft: SPACING.md,
        paddingVertical: SPACING.md,
    },
    texts: { flex: 1 },
    game: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
    matchup: { flexShrink: 1 },
    status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2, marginTop: SPACING.xs },
});
