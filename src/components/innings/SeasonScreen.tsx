import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
    countTotalInnings,
    EMPTY_TOTALS,
    getSeasonTotals,
    getSeasonYear,
    listSeasonYears,
    type InningTotals,
} from '../../domain/rotation/seasonTotals';
import { selectLineups, selectRoster, selectTeam, useAppSelector } from '../../state';
import { SPACING } from '../../styles/metrics';
import { Button, Chip, ChipScroller, EmptyState, NotFoundScreen, Screen } from '../common';
import { PlayerCardList } from './PlayerCardList';
import { SeasonLegend, SeasonRow } from './SeasonRow';

/** A calendar year, or every year. */
type Period = number | 'all';

interface PeriodPickerProps {
    years: number[];
    value: Period;
    onChange: (period: Period) => void;
}

function PeriodPicker({ years, value, onChange }: PeriodPickerProps): ReactElement {
    const { t } = useTranslation();
    return (
        <View role="radiogroup" aria-label={t('innings.season.period')} style={styles.periods}>
            <ChipScroller>
                {[...years, 'all' as const].map((period) => (
                    <Chip
                        key={period}
                        role="radio"
                        label={period === 'all' ? t('innings.season.allYears') : t('innings.season.year', { year: period })}
                        isSelected={period === value}
                        onPress={() => onChange(period)}
                    />
                ))}
            </ChipScroller>
        </View>
    );
}

export function SeasonScreen(): ReactElement {
    const { t } = useTranslation();
    const { id } = useLocalSearchParams<{ id: string }>();
    const team = useAppSelector((state) => selectTeam(state, id));
    const roster = useAppSelector((state) => selectRoster(state, id));
    const lineups = useAppSelector(selectLineups);
    const [selectedPeriod, setSelectedPeriod] = useState<Period | null>(null);
    const { years, period, season } = useMemo(() => {
        const teamLineups = lineups.filter(({ teamId }) => teamId === id);
        const years = listSeasonYears(teamLineups);
        const period = selectedPeriod ?? years.at(0) ?? 'all';
        const season = getSeasonTotals(teamLineups.filter((lineup) => period === 'all' || getSeasonYear(lineup) === period));
        return { years, period, season };
    }, [lineups, id, selectedPeriod]);

    if (!team) {
        return <NotFoundScreen />;
    }
    if (years.length === 0 || roster.length === 0) {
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
            <PeriodPicker years={years} value={period} onChange={setSelectedPeriod} />
            <PlayerCardList
                players={roster}
                header={<SeasonLegend />}
                renderPlayer={(player) => (
                    <SeasonRow player={player} totals={getTotals(player.id)} maxInningCount={maxInningCount} />
                )}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    periods: { paddingTop: SPACING.sm },
});
