import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countTotalInnings, EMPTY_TOTALS, getSeasonTotals, type InningTotals } from '../../domain/rotation/seasonTotals';
import { selectLineups, selectRoster, selectTeam, useAppSelector } from '../../state';
import { Button, EmptyState, NotFoundScreen, Screen } from '../common';
import { PlayerCardList } from './PlayerCardList';
import { SeasonLegend, SeasonRow } from './SeasonRow';

export function SeasonScreen(): ReactElement {
    const { t } = useTranslation();
    const { id } = useLocalSearchParams<{ id: string }>();
    const team = useAppSelector((state) => selectTeam(state, id));
    const roster = useAppSelector((state) => selectRoster(state, id));
    const lineups = useAppSelector(selectLineups);
    const season = useMemo(() => getSeasonTotals(lineups.filter(({ teamId }) => teamId === id)), [lineups, id]);

    if (!team) {
        return <NotFoundScreen />;
    }
    if (season.gameCount === 0 || roster.length === 0) {
        return (
            <Screen title={t('innings.season.title')} subtitle={team.name}>
                <EmptyState icon="chart-bar" title={t('innings.season.emptyTitle')} message={t('innings.season.emptyMessage')}>
                    <Button label={t('innings.season.emptyAction')} onPress={() => router.dismissTo('/')} />
                </EmptyState>
            </Screen>
        );
    }
    const getTotals = (playerId: string): InningTotals => season.totalsByPlayerId.get(playerId) ?? EMPTY_TOTALS;
    const maxInningCount = Math.max(...roster.map((player) => countTotalInnings(getTotals(player.id))));
    const summary = t('innings.season.summary', {
        count: season.gameCount,
        innings: t('innings.inningCount', { count: season.inningCount }),
    });
    return (
        <Screen title={t('innings.season.title')} subtitle={`${team.name} · ${summary}`}>
            <SeasonLegend />
            <PlayerCardList
                players={roster}
                renderPlayer={(player) => (
                    <SeasonRow player={player} totals={getTotals(player.id)} maxInningCount={maxInningCount} />
                )}
            />
        </Screen>
    );
}
