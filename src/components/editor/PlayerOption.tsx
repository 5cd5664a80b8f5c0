import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LineupPlayer } from '../../domain/lineup';
import { useAppTheme } from '../../styles/theme';
import { Icon, JerseyBadge, ListRow, StatusBadge, type IconName } from '../common';

interface PlayerOptionProps {
    player: LineupPlayer;
    /** Replaces the player's positions and batting side. */
    description?: string;
    isOut?: boolean;
    icon: IconName;
    onPress: () => void;
}

export function PlayerOption({ player, description, isOut, icon, onPress }: PlayerOptionProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const details = [player.isGuest && t('editor.guest'), ...player.positions, player.bats && t(`common.bats.${player.bats}`)];
    return (
        <ListRow
            title={player.name}
            description={description ?? details.filter(Boolean).join(' · ')}
            leading={<JerseyBadge jerseyNumber={player.jerseyNumber} />}
            trailing={isOut ? <StatusBadge tone="warning" label={t('editor.out')} /> : <Icon name={icon} color={colors.primary} />}
            onPress={onPress}
        />
    );
}
