import {
    addActiveShare,
    addLineup,
    createPlayer,
    createPlayers,
    createTag,
    createTeam,
    deleteLineup,
    deletePlayer,
    deleteTag,
    deleteTeam,
    loadHistory,
    movePlayers,
    removeActiveShare,
    retryWrites,
    selectActiveShares,
    selectHistory,
    selectLastLineup,
    selectLineup,
    selectLineups,
    selectPlayer,
    selectPlayers,
    selectRoster,
    selectSettings,
    selectTags,
    selectTeams,
    updatePlayer,
    updateSettings,
    updateTag,
    updateTeam,
    type AppStore,
} from '..';
import { buildFullLineup, buildLineup, buildPlayer, buildRoster, buildTag, buildTeam } from '../../../test/builders';
import { restartStore } from '../../../test/openStore';
import { editLineup, editTitles, LINEUP_ID, openSeededStore } from './helpers';

const TWO_TEAMS = [buildTeam(), buildTeam({ id: 'team-2', name: 'Owls' })];

describe('teams', () => {
    it('stores created and updated teams, sorted by name', async () => {
        const { store, storage } = await openSeededStore();

        store.dispatch(createTeam(' Bears '));
        store.dispatch(updateTeam('team-1', { name: 'Angels' }));

        expect(selectTeams((await restartStore(store, storage)).getState())).toMatchObject([{ name: 'Angels' }, { name: 'Bears' }]);
    });

    it('refuses to delete a team that has players', async () => {
        const { store } = await openSeededStore();
        const stateBefore = store.getState();

        expect(store.dispatch(deleteTeam('team-1'))).toBe(false);

        expect(store.getState()).toBe(stateBefore);
    });

    it('deletes a team with its lineups, their history and the names of its deleted players', async () => {
        const { store, storage } = await openSeededStore({ players: buildRoster(1), tags: [] });
        editTitles(store, 1, 25);
        store.dispatch(deletePlayer('player-1'));

        expect(store.dispatch(deleteTeam('team-1'))).toBe(true);

        await store.dispatch(retryWrites());
        expect([...storage.values.keys()]).toEqual([]);
        expect(selectLineups(store.getState())).toEqual([]);
    });

    it('moves all players to another team', async () => {
        const { store, storage } = await openSeededStore({ teams: TWO_TEAMS });

        const playerIds = selectRoster(store.getState(), 'team-1').map(({ id }) => id);

        store.dispatch(movePlayers(playerIds, 'team-2'));

        expect(selectRoster((await restartStore(store, storage)).getState(), 'team-2')).toHaveLength(13);
    });
});

describe('tags', () => {
    it('gives a new tag the next color', async () => {
        const { store } = await openSeededStore();

        expect(store.dispatch(createTag('Rookies')).color).toBe('orange');
    });

    it('stores an updated tag', async () => {
        const { store, storage } = await openSeededStore();

        store.dispatch(updateTag('tag-1', { color: 'red' }));

        expect(selectTags((await restartStore(store, storage)).getState())).toEqual([buildTag({ color: 'red' })]);
    });

    it('removes a deleted tag from its players', async () => {
        const { store, storage } = await openSeededStore();

        store.dispatch(deleteTag('tag-1'));

        const state = (await restartStore(store, storage)).getState();
        expect(selectTags(state)).toEqual([]);
        expect(selectPlayers(state).flatMap(({ tagIds }) => tagIds)).toEqual([]);
    });
});

describe('players', () => {
    it('sorts a roster by jersey number, with no number last', async () => {
        const players = ['', '10', '00', '07', '7', '0'].map((jerseyNumber, index) =>
            buildPlayer({ id: `p${index}`, jerseyNumber })
        );
        const { store } = await openSeededStore({ players });

        const jerseyNumbers = selectRoster(store.getState(), 'team-1').map(({ jerseyNumber }) => jerseyNumber);

        expect(jerseyNumbers).toEqual(['0', '00', '7', '07', '10', '']);
    });

    it('keeps the roster reference across a lineup edit', async () => {
        const { store } = await openSeededStore();
        const roster = selectRoster(store.getState(), 'team-1');

        editTitles(store, 1, 1);

        expect(selectRoster(store.getState(), 'team-1')).toBe(roster);
    });

    it('saves a guest under the given id', async () => {
        const { store } = await openSeededStore();

        store.dispatch(createPlayer({ id: 'guest-1', teamId: 'team-1', name: 'Kai Ito' }));

        expect(selectPlayer(store.getState(), 'guest-1')?.name).toBe('Kai Ito');
    });

    it('does not overwrite the player who has the given id', async () => {
        const { store } = await openSeededStore();

        expect(store.dispatch(createPlayer({ id: 'player-1', teamId: 'team-1', name: 'Kai Ito' })).name).toBe('Noah Kim');
    });

    it('rejects a player of an unknown team', async () => {
        const { store } = await openSeededStore();

        expect(() => store.dispatch(createPlayer({ teamId: 'team-9', name: 'Kai Ito' }))).toThrow('team-9');
    });

    it('drops the id of a deleted tag', async () => {
        const { store } = await openSeededStore();

        const player = store.dispatch(createPlayer({ teamId: 'team-1', name: 'Kai Ito', tagIds: ['tag-1', 'tag-9'] }));

        expect(player.tagIds).toEqual(['tag-1']);
    });

    it('stores players in bulk with their new tags', async () => {
        const { store, storage } = await openSeededStore({ players: [], tags: [] });

        const players = store.dispatch(createPlayers([{ teamId: 'team-1', name: 'Kai Ito', tagIds: ['tag-1'] }], [buildTag()]));

        const state = (await restartStore(store, storage)).getState();
        expect(selectPlayers(state)).toEqual(players);
        expect(selectTags(state)).toEqual([buildTag()]);
    });

    it.each([
        ['deleted', (store: AppStore) => store.dispatch(deletePlayer('player-1'))],
        ['moved', (store: AppStore) => store.dispatch(updatePlayer('player-1', { teamId: 'team-2' }))],
    ])('refreshes only the snapshot of a %s player, with no history entry', async (_name, removePlayer) => {
        const { store, storage } = await openSeededStore({ teams: TWO_TEAMS, lineups: [buildFullLineup()] });
        store.dispatch(updatePlayer('player-1', { name: 'Noah Park' }));

        removePlayer(store);

        const restartedStore = await restartStore(store, storage);
        await restartedStore.dispatch(loadHistory(LINEUP_ID));
        const expectedBatters = buildRoster(9).map((player, index) => (index === 0 ? { ...player, name: 'Noah Park' } : player));
        expect(selectLineup(restartedStore.getState(), LINEUP_ID)).toEqual(buildFullLineup(expectedBatters));
        expect(selectHistory(restartedStore.getState(), LINEUP_ID).lastSeq).toBe(0);
    });
});

describe('lineups', () => {
    const lineups = [1, 2, 3].map((day) => {
        const time = `2020-01-0${day}T00:00:00Z`;
        return buildFullLineup(undefined, { id: `lineup-${day}`, createdAt: time, updatedAt: time });
    });
    const getLineupIds = (store: AppStore) => selectLineups(store.getState()).map(({ id }) => id);

    it('lists the last edited lineup first', async () => {
        const { store, storage } = await openSeededStore({ lineups });

        editLineup(store, { title: 'Final' }, 'lineup-2');

        expect(getLineupIds(store)).toEqual(['lineup-2', 'lineup-3', 'lineup-1']);
        expect(getLineupIds(await restartStore(store, storage))).toEqual(['lineup-2', 'lineup-3', 'lineup-1']);
    });

    it('keeps an edit when another lineup is added', async () => {
        const { store } = await openSeededStore({ lineups });
        editLineup(store, { title: 'Final' }, 'lineup-2');

        store.dispatch(addLineup(buildLineup({ id: 'lineup-4' })));

        expect(selectLineup(store.getState(), 'lineup-2')?.title).toBe('Final');
    });

    it('deletes an edited lineup', async () => {
        const { store } = await openSeededStore({ lineups });
        editLineup(store, { title: 'Final' }, 'lineup-2');

        store.dispatch(deleteLineup('lineup-2'));

        expect(getLineupIds(store)).toEqual(['lineup-3', 'lineup-1']);
    });

    it("finds the team's last lineup that has players", async () => {
        const otherLineups = [buildLineup({ id: 'empty' }), buildFullLineup(undefined, { id: 'other-team', teamId: 'team-2' })];
        const { store } = await openSeededStore({ teams: TWO_TEAMS, lineups: [...lineups, ...otherLineups] });

        expect(selectLastLineup(store.getState(), 'team-1', 'lineup-3')?.id).toBe('lineup-2');
    });
});

it('stores settings', async () => {
    const { store, storage } = await openSeededStore({ settings: { theme: 'dark' } });

    store.dispatch(updateSettings({ language: 'ja' }));

    expect(selectSettings((await restartStore(store, storage)).getState())).toMatchObject({ theme: 'dark', language: 'ja' });
});

it('stores an active share until it is removed', async () => {
    const { store, storage } = await openSeededStore();
    const fields = { revokeToken: 'token', expiresAt: '2027-04-08T09:00:00+00:00', lineupTitles: [], teams: [] };
    const [removedShare, keptShare] = ['0001', '0002'].map((code) => store.dispatch(addActiveShare({ ...fields, code })));

    store.dispatch(removeActiveShare(removedShare.id));

    expect(selectActiveShares((await restartStore(store, storage)).getState())).toEqual([keptShare]);
});
