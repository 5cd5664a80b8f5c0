import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createPlayerIndex, filterPlayers } from '../../domain/players';
import { selectPlayers, selectTags, selectTeams, useAppSelector } from '../../state';
import { SPACING } from '../../styles/metrics';
import { Button, EmptyState, Fab, HeaderButton, Screen } from '../common';
import { useTeamFilter } from '../teams/useTeamFilter';
import { PlayerFilterChips } from './PlayerFilterChips';
import { PlayerList } from './PlayerList';
import { SearchField } from './SearchField';

export function PlayersScreen(): ReactElement {
    const { t } = useTranslation();
    const players = useAppSelector(selectPlayers);
    const teams = useAppSelector(selectTeams);
    const tags = useAppSelector(selectTags);
    const [query, setQuery] = useState('');
    const [team, setTeamId] = useTeamFilter(teams);
    const [selectedTagIds, setSelectedTagIds] = useState<string[]>([]);

    // A selected tag can be deleted on another screen.
    const tagIds = useMemo(() => selectedTagIds.filter((tagId) => tags.some(({ id }) => id === tagId)), [selectedTagIds, tags]);
    const filter = { query, teamId: team?.id ?? null, tagIds };
    const index = useMemo(() => createPlayerIndex(players), [players]);
    const matchingPlayers = filterPlayers(index, filter);

    const params = team ? { teamId: team.id } : {};
    const openNewPlayer = (): void => router.navigate({ pathname: '/player/new', params });
    const openImport = (): void => router.navigate({ pathname: '/players/import', params });

    function clearFilter(): void {
        setQuery('');
        setTeamId(null);
        setSelectedTagIds([]);
    }

    function renderResults(): ReactElement {
        if (matchingPlayers.length > 0) {
            return (
                <>
                    <PlayerList players={matchingPlayers} teamName={team?.name} filterKey={JSON.stringify(filter)} />
                    <Fab label={t('players.add')} onPress={openNewPlayer} />
                </>
            );
        }
        if (players.some(({ teamId }) => !team || teamId === team.id)) {
            return (
                <EmptyState icon="account-search-outline" title={t('players.noMatch.title')} message={t('players.noMatch.message')}>
                    <Button variant="outlined" label={t('players.noMatch.action')} onPress={clearFilter} />
                    <Button variant="text" icon="plus" label={t('players.add')} onPress={openNewPlayer} />
                </EmptyState>
            );
        }
        const title = team ? t('players.emptyTeam', { team: team.name }) : t('players.empty.title');
        return (
            <EmptyState icon="account-group-outline" title={title} message={t('players.empty.message')}>
                <Button variant="accent" icon="plus" label={t('players.add')} onPress={openNewPlayer} />
                <Button variant="outlined" icon="file-import-outline" label={t('players.bulkImport')} onPress={openImport} />
            </EmptyState>
        );
    }

    const actions = (
        <>
            {players.length > 0 && <HeaderButton icon="file-import-outline" label={t('players.bulkImport')} onPress={openImport} />}
            <HeaderButton icon="tag-multiple-outline" label={t('teams.title')} onPress={() => router.navigate('/teams')} />
        </>
    );
    return (
        <Screen title={t('common.tabs.players')} leading="none" actions={actions}>
            {players.length > 0 && (
                <View style={styles.filters}>
                    <SearchField value={query} onChange={setQuery} />
                    <PlayerFilterChips
                        teams={teams}
                        tags={tags}
                        teamId={filter.teamId}
                        tagIds={tagIds}
                        onChangeTeam={setTeamId}
                        onChangeTags={setSelectedTagIds}
                    />
                </View>
            )}
            {renderResults()}
        </Screen>
    );
}

const styles = StyleSheet.create({
    filters: { gap: SPACING.xs, paddingTop: SPACING.md },
});
