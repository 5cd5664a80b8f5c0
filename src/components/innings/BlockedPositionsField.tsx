import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { STANDARD_POSITIONS, type RosterPosition } from '../../domain/positions';
import type { Player } from '../../domain/records';
import { useAdapters } from '../../services/adapters';
import { updatePlayer, useAppDispatch } from '../../state';
import { SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Chip, ChipGroup } from '../common';

/** Saves each change to the roster player at once. */
export function BlockedPositionsField({
    player: { id, blockedPositions },
}: {
    player: Pick<Player, 'id' | 'blockedPositions'>;
}): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { haptics } = useAdapters();
    const dispatch = useAppDispatch();

    function togglePosition(toggledPosition: RosterPosition): void {
        const positions = STANDARD_POSITIONS.filter(
            (position) => blockedPositions.includes(position) !== (position === toggledPosition)
        );
        dispatch(updatePlayer(id, { blockedPositions: positions }));
        haptics.playTick();
    }

    return (
        <>
            <ChipGroup>
                {STANDARD_POSITIONS.map((position) => {
                    const isBlocked = blockedPositions.includes(position);
                    return (
                        <Chip
                            key={position}
                            label={position}
                            icon={isBlocked ? 'cancel' : undefined}
                            accessibilityLabel={t('innings.blocked.list', { positions: t(`positions.${position}`) })}
                            isSelected={isBlocked}
                            onPress={() => togglePosition(position)}
                        />
                    );
                })}
            </ChipGroup>
            <Text variant="bodySmall" style={[styles.hint, { color: colors.onSurfaceVariant }]}>
                {t('innings.blocked.hint')}
            </Text>
        </>
    );
}

const styles = StyleSheet.create({
    hint: { paddingTop: SPACING.xs },
});
