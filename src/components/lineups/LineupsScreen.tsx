import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectLineups, selectTeams, useAppSelector } from '../../state';
import { SPACING } from '../../styles/metrics';
import { Button, ChipScroller, EmptyState, Fab, HeaderButton, Screen } from '../common';
import { TeamFilterChips } from '../teams/TeamFilterChips';
import { useTeamFilter } from '../teams/useTeamFilter';
import { ImportByCodeButton } from './ImportByCodeButton';
import { LineupList } from './LineupList';
import { NewLineupSheet } from './NewLineupSheet';
import { ReadProblemBanners } from './ReadProblemBanners';

export function LineupsScreen(): ReactElement {
    const { t } = useTranslation();
    // This screen stays mounted beneath the editor, where each edit changes the result of `selectLineups`.
    const allLineups = useFocusedSelector(selectLineups);
    const teams = useAppSelector(selectTeams);
    const [team, setTeamId] = useTeamFilter(teams);
    const [isCreating, setIsCreating] = useState(false);
    const lineups = team ? allLineups.filter(({ teamId }) => teamId === team.id) : allLineups;
    const lastUsedTeam = teams.find(({ id }) => id === allLineups.at(0)?.teamId);

    const actions = (
        <>
            <ImportByCodeButton />
            {teams.length > 0 && (
                <HeaderButton icon="cloud-upload-outline" label={t('lineups.export')} onPress={() => router.navigate('/export')} />
            )}
        </>
    );
    return (
        <Screen title={t('common.tabs.lineups')} leading="none" actions={actions}>
            <ReadProblemBanners />
            <View style={styles.filter}>
                {teams.length > 1 && (
                    <ChipScroller>
                        <TeamFilterChips teams={teams} teamId={team?.id ?? null} onChange={setTeamId} />
                    </ChipScroller>
                )}
            </View>
            {lineups.length > 0 ? (
                <>
                    <LineupList lineups={lineups} />
                    <Fab label={t('lineups.new')} onPress={() => setIsCreating(true)} />
                </>
            ) : (
                <EmptyState
                    icon="baseball"
                    title={team ? t('lineups.emptyTeam', { team: team.name }) : t('lineups.empty.title')}
                    message={t('lineups.empty.message')}
                >
                    <Button variant="accent" icon="plus" label={t('lineups.new')} onPress={() => setIsCreating(true)} />
                    <Button
                        variant="outlined"
                        icon="account-plus-outline"
                        label={t('lineups.empty.addPlayers')}
                        onPress={() => router.navigate('/players')}
                    />
                </EmptyState>
            )}
            {isCreating && (
                <NewLineupSheet initialTeam={team ?? lastUsedTeam ?? teams.at(0)} onDismiss={() => setIsCreating(false)} />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    filter: { paddingTop: SPACING.sm },
});
