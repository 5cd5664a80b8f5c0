import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Player } from '../../domain/records';
import { selectRoster, selectTeam, useAppSelector } from '../../state';
import { useAppTheme } from '../../styles/theme';
import { Banner, Icon, JerseyBadge, ListRow, NotFoundScreen, Screen, SectionHeader, Sheet } from '../common';
import { BlockedPositionsField } from './BlockedPositionsField';
import { PlayerCardList } from './PlayerCardList';
import { RuleSwitches } from './RuleSwitches';

function BlockedPositionsRow({ player, onPress }: { player: Player; onPress: () => void }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const positions = player.blockedPositions.join(t('common.listSeparator'));
    return (
        <ListRow
            leading={<JerseyBadge jerseyNumber={player.jerseyNumber} />}
            title={player.name}
            description={positions ? t('innings.blocked.list', { positions }) : t('innings.blocked.none')}
            trailing={<Icon name="chevron-right" color={colors.onSurfaceVariant} />}
            onPress={onPress}
        />
    );
}

export function RulesScreen(): ReactElement {
    const { t } = useTranslation();
    const { id } = useLocalSearchParams<{ id: string }>();
    const team = useAppSelector((state) => selectTeam(state, id));
    const roster = useAppSelector((state) => selectRoster(state, id));
    const [selectedPlayerId, setSelectedPlayerId] = useState<string | null>(null);
    const selectedPlayer = roster.find((player) => player.id === selectedPlayerId);

    if (!team) {
        return <NotFoundScreen />;
    }
    const addPlayers = { label: t('innings.empty.addPlayers'), onPress: () => router.navigate(`/player/new?teamId=${id}`) };
    const header = (
        <>
            <RuleSwitches team={team} />
            <SectionHeader title={t('innings.blocked.title')} />
            {roster.length === 0 && <Banner tone="neutral" message={t('innings.blocked.noPlayers')} action={addPlayers} />}
        </>
    );
    return (
        <Screen title={t('innings.rules.title')} subtitle={team.name}>
            <PlayerCardList
                players={roster}
                header={header}
                renderPlayer={(player) => <BlockedPositionsRow player={player} onPress={() => setSelectedPlayerId(player.id)} />}
            />
            {selectedPlayer && (
                <Sheet
                    title={selectedPlayer.name}
                    subtitle={t('innings.blocked.title')}
                    onDismiss={() => setSelectedPlayerId(null)}
                >
                    <BlockedPositionsField player={selectedPlayer} />
                </Sheet>
            )}
        </Screen>
    );
}
