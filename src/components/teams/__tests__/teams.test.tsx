import { screen } from '@testing-library/react-native';

import { buildLineup, buildPlayer, buildRoster, buildTag, buildTeam } from '../../../../test/builders';
import { pressButton, pressControl, typeText } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';
import { selectLineups, selectRoster, selectTags, selectTeam, selectTeams } from '../../../state';

const records = {
    teams: [buildTeam(), buildTeam({ id: 'team-2', name: 'Dockers' })],
    tags: [buildTag()],
    players: buildRoster(2),
    lineups: [buildLineup()],
};

describe('teams', () => {
    async function chooseHawksAction(action: string, seed = records) {
        const app = await renderApp({ records: seed, path: '/teams' });
        await pressButton(/Hawks/);
        await pressButton(action);
        return app;
    }

    it('refuses a new team with the name of another team', async () => {
        await renderApp({ records, path: '/teams' });

        await pressButton('New team');
        await typeText('Team name', ' hawks');
        await pressButton('Add team');

        expect(screen.getByText('Another team already has this name')).toBeOnTheScreen();
    });

    it('saves the name, re-entry rule and manager', async () => {
        const app = await chooseHawksAction('Rename or edit');

        await typeText('Team name', 'Harbor Hawks');
        await pressControl('radio', /Starters, once/);
        await pressButton('More details');
        await typeText('Manager', 'Pat Lee');
        await pressButton('Save');

        expect(selectTeam(app.getState(), 'team-1')).toMatchObject({
            name: 'Harbor Hawks',
            reentryRule: 'startersOnce',
            managerName: 'Pat Lee',
        });
        expect(app.getPathname()).toBe('/teams');
    });

    it('does not delete a team that has players', async () => {
        const app = await chooseHawksAction('Delete team');

        expect(screen.getByText('Hawks still has 2 players')).toBeOnTheScreen();
        expect(selectTeams(app.getState())).toHaveLength(2);
    });

    it('continues the deletion once the players are moved', async () => {
        const app = await chooseHawksAction('Delete team');

        await pressButton('Move all players to…');
        await pressButton('Move players');
        await pressButton('Delete');

        expect(selectTeams(app.getState())).toMatchObject([{ name: 'Dockers' }]);
        expect(selectRoster(app.getState(), 'team-2')).toHaveLength(2);
    });

    it('undoes a move without taking the other team’s own players', async () => {
        const players = [...records.players, buildPlayer({ id: 'docker', teamId: 'team-2' })];
        const app = await chooseHawksAction('Move all players to…', { ...records, players });

        await pressButton('Move players');
        await pressButton('Undo');

        expect(selectRoster(app.getState(), 'team-1')).toHaveLength(2);
        expect(selectRoster(app.getState(), 'team-2')).toMatchObject([{ id: 'docker' }]);
    });

    it('imports a roster to the team whose menu is open', async () => {
        const app = await chooseHawksAction('Bulk import');

        await typeText('Roster text', 'Ava Reyes,15');
        await pressButton('Review players');
        await pressButton('Import 1 player');

        expect(selectRoster(app.getState(), 'team-1')).toContainEqual(expect.objectContaining({ name: 'Ava Reyes' }));
    });

    it('moves the players of the only team to a new team', async () => {
        const app = await chooseHawksAction('Move all players to…', { ...records, teams: [buildTeam()] });

        await typeText('Team name', 'Eagles');
        await pressButton('Move players');

        const [eagles] = selectTeams(app.getState());
        expect(selectRoster(app.getState(), eagles.id)).toHaveLength(2);
    });

    it('refuses to move players to their own team', async () => {
        await chooseHawksAction('Move all players to…', { ...records, teams: [buildTeam()] });

        await typeText('Team name', 'Hawks');
        await pressButton('Move players');

        expect(screen.getByText('The players are already on this team')).toBeOnTheScreen();
    });

    it('names the lineups that are deleted with a team', async () => {
        const app = await chooseHawksAction('Delete team', { ...records, players: [] });

        expect(screen.getByText('• Spring opener')).toBeOnTheScreen();
        await pressButton('Delete');

        expect(selectLineups(app.getState())).toEqual([]);
    });
});

describe('tags', () => {
    it('saves a new name and color', async () => {
        const app = await renderApp({ records, path: '/teams' });

        await pressButton(/Pitchers/);
        await typeText('Tag name', 'Arms');
        await pressControl('radio', 'Teal');
        await pressButton('Save');

        expect(selectTags(app.getState())).toEqual([{ id: 'tag-1', name: 'Arms', color: 'teal' }]);
    });

    it('refuses a new tag with the name of another tag', async () => {
        await renderApp({ records, path: '/teams' });

        await pressButton('New tag');
        await typeText('Tag name', 'PITCHERS');
        await pressButton('Add tag');

        expect(screen.getByText('Another tag already has this name')).toBeOnTheScreen();
    });
});
