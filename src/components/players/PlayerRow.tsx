import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { Player } from '../../domain/records';
import { selectTags, selectTeam, useAppSelector } from '../../state';
import { SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { CardRow, JerseyBadge, Numeral, PositionBadge, TagDot, Touchable } from '../common';

const MAX_POSITION_BADGE_COUNT = 2;

interface PlayerRowProps {
    player: Player;
    isFirst: boolean;
    isLast: boolean;
}

export const PlayerRow = memo(function PlayerRow({ player, isFirst, isLast }: PlayerRowProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const teamName = useAppSelector((state) => selectTeam(state, player.teamId)?.name);
    const tags = useAppSelector(selectTags).filter(({ id }) => player.tagIds.includes(id));
    const hiddenPositionCount = player.positions.length - MAX_POSITION_BADGE_COUNT;
    const accessibilityLabel = [
        player.name,
        player.jerseyNumber && t('common.jerseyNumber', { number: player.jerseyNumber }),
        ...player.positions.map((position) => t(`positions.${position}`)),
        teamName,
        ...tags.map(({ name }) => name),
    ]
        .filter(Boolean)
        .join(t('common.listSeparator'));
    const detailStyle = [styles.detailText, { color: colors.onSurfaceVariant }];

    return (
        <CardRow isFirst={isFirst} isLast={isLast}>
            <Touchable aria-label={accessibilityLabel} onPress={() => router.navigate(`/player/${player.id}`)} style={styles.row}>
                <JerseyBadge jerseyNumber={player.jerseyNumber} />
                <View style={styles.texts}>
                    <Text variant="labelLarge" numberOfLines={2}>
                        {player.name}
                    </Text>
                    <View style={styles.details}>
                        <Text variant="bodySmall" numberOfLines={1} style={detailStyle}>
                            {teamName}
                        </Text>
                        {tags.map(({ id, name, color }) => (
                            <View key={id} style={styles.tag}>
                                <TagDot color={color} />
                                <Text variant="bodySmall" numberOfLines={1} style={detailStyle}>
                                    {name}
                                </Text>
                            </View>
                        ))}
                    </View>
                </View>
                <View style={styles.positions}>
                    {player.positions.slice(0, MAX_POSITION_BADGE_COUNT).map((position, index) => (
                        <PositionBadge key={index} position={position} isSecondary={index > 0} />
                    ))}
                    {hiddenPositionCount > 0 && (
                        <Numeral size={15} color={colors.onSurfaceVariant}>{`+${hiddenPositionCount}`}</Numeral>
                    )}
                </View>
            </Touchable>
        </CardRow>
    );
});

const styles = StyleSheet.create({
    row: { minHeight: 60, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
    texts: { flex: 1 },
    details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
    detailText: { flexShrink: 1 },
    tag: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    positions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
