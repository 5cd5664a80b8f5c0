import { screen } from '@testing-library/react-native';

import { buildPlayer, buildTag, buildTeam } from '../../../../test/builders';
import { doubleTapButton, pressButton, pressControl, typeText } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';
import { selectPlayer, selectPlayers, selectRoster, selectTags, selectTeams } from '../../../state';

const records = {
    teams: [buildTeam(), buildTeam({ id: 'team-2', name: 'Dockers' })],
    tags: [buildTag()],
    players: [
        buildPlayer({ name: 'Ken Ota', jerseyNumber: '7', tagIds: ['tag-1'], blockedPositions: ['C'] }),
        buildPlayer({ id: 'player-2', teamId: 'team-2', name: 'José Peña', jerseyNumber: '11' }),
    ],
};

function getListedNames() {
    return screen.queryAllByLabelText(/, number \d/).map(({ props }) => props.accessibilityLabel.split(',')[0]);
}

describe('the player list', () => {
    it('filters by the search text', async () => {
        await renderApp({ records, path: '/players' });

        await typeText('Search name or number', 'pena');

        expect(getListedNames()).toEqual(['José Peña']);
    });

    it('filters by team', async () => {
        await renderApp({ records, path: '/players' });

        await pressControl('radio', 'Dockers');

        expect(getListedNames()).toEqual(['José Peña']);
    });

    it('filters by tag', async () => {
        await renderApp({ records, path: '/players' });

        await pressControl('checkbox', 'Pitchers');

        expect(getListedNames()).toEqual(['Ken Ota']);
    });

    it('clears every filter from the no-match state', async () => {
        await renderApp({ records, path: '/players' });

        await pressControl('radio', 'Dockers');
        await typeText('Search name or number', 'ken');
        await pressButton('Show all players');

        expect(getListedNames()).toEqual(['Ken Ota', 'José Peña']);
    });

    it('offers to add a player whom the search does not find', async () => {
        const app = await renderApp({ records, path: '/players' });

        await typeText('Search name or number', 'mia');
        await pressButton('Add player');

        expect(app.getPathname()).toBe('/player/new');
    });

    it('drops the filter of a tag that is deleted', async () => {
        await renderApp({ records, path: '/players' });
        await pressControl('checkbox', 'Pitchers');

        await pressButton('Teams & tags');
        await pressButton(/Pitchers/);
        await pressButton('Delete tag');
        await pressButton('Delete');
        await pressButton('Back');

        expect(getListedNames()).toEqual(['Ken Ota', 'José Peña']);
    });

    it('preselects the filtered team for a new player', async () => {
        await renderApp({ records, path: '/players' });

        await pressControl('radio', 'Hawks');
        await pressButton('Add player');

        expect(screen.getByRole('radio', { name: 'Hawks' })).toBeChecked();
    });
});

describe('the new player form', () => {
    async function openForm() {
        const app = await renderApp({ records: { ...records, players: [] }, path: '/player/new?teamId=team-1' });
        await typeText('Name', 'Mia Torres');
        return app;
    }

    it('creates the first team with the first player', async () => {
        const app = await renderApp({ path: '/player/new' });

        await typeText('Name', 'Mia Torres');
        await typeText('Team name', 'Hawks');
        await pressButton('Save');

        const [team] = selectTeams(app.getState());
        expect(selectRoster(app.getState(), team.id)).toMatchObject([{ name: 'Mia Torres' }]);
    });

    it.each(['Save', 'Save and add another'])('creates one player for a double tap on "%s"', async (buttonName) => {
        const app = await renderApp({ records, path: '/player/new' });
        await typeText('Name', 'Yui Hara');

        await doubleTapButton(buttonName);

        expect(selectPlayers(app.getState())).toHaveLength(3);
    });

    it('stores positions in selection order and marks the first as primary', async () => {
        const app = await openForm();

        await pressControl('checkbox', 'Center field');
        await pressControl('checkbox', 'Pitcher');
        expect(screen.getByText('Primary position: Center field')).toBeOnTheScreen();
        await pressButton('Save');

        expect(selectPlayers(app.getState())).toMatchObject([{ positions: ['CF', 'P'] }]);
    });

    it('leaves Japanese input unchanged while typing and normalizes it on save', async () => {
        const app = await openForm();

        await typeText('Name', '太田　健　');
        await typeText('Number', '０７');
        expect(screen.getByLabelText('Number')).toHaveDisplayValue('０７');
        await pressButton('Save');

        expect(selectPlayers(app.getState())).toMatchObject([{ name: '太田　健', jerseyNumber: '07' }]);
    });

    it('shows a message for an invalid number and keeps the typed text', async () => {
        const app = await openForm();

        await typeText('Number', '12a');
        await pressButton('Save');

        expect(screen.getByText('Use up to 3 digits')).toBeOnTheScreen();
        expect(screen.getByLabelText('Number')).toHaveDisplayValue('12a');
        expect(selectPlayers(app.getState())).toEqual([]);
    });

    it('warns about a number that a teammate wears and still saves', async () => {
        const app = await renderApp({ records, path: '/player/new?teamId=team-1' });

        await typeText('Name', 'Mia Torres');
        await typeText('Number', '7');
        expect(screen.getByText(/Ken Ota also wears #7/)).toBeOnTheScreen();
        await pressButton('Save');

        expect(selectRoster(app.getState(), 'team-1')).toHaveLength(2);
    });

    it('assigns a tag that is created in the form', async () => {
        const app = await openForm();

        await pressButton('New tag');
        await typeText('Tag name', 'Lefties');
        await pressButton('Add tag');
        await pressButton('Save');

        const tag = selectTags(app.getState()).find(({ name }) => name === 'Lefties');
        expect(selectPlayers(app.getState())).toMatchObject([{ tagIds: [tag?.id] }]);
    });

    it('starts a blank form for the same team after "Save and add another"', async () => {
        const app = await openForm();

        await pressControl('radio', 'Dockers');
        await pressButton('Save and add another');

        expect(selectRoster(app.getState(), 'team-2')).toHaveLength(1);
        expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
        expect(screen.getByRole('radio', { name: 'Dockers' })).toBeChecked();
    });

    it('closes the blank form with Done after "Save and add another"', async () => {
        const app = await openForm();

        await pressButton('Save and add another');
        await pressButton('Done');

        expect(app.getPathname()).toBe('/');
    });
});

describe('the edit player form', () => {
    async function openForm() {
        const app = await renderApp({ records, path: '/players' });
        await pressButton(/^Ken Ota/);
        return app;
    }

    it('shows the change in the list', async () => {
        await openForm();

        await typeText('Name', 'Kenji Ota');
        await pressButton('Save');

        expect(getListedNames()).toEqual(['Kenji Ota', 'José Peña']);
    });

    it('keeps the fields that the form does not show', async () => {
        const app = await openForm();

        await pressControl('radio', 'Switch');
        await pressButton('Save');

        expect(selectPlayer(app.getState(), 'player-1')).toMatchObject({ bats: 'S', blockedPositions: ['C'] });
    });

    it('does not warn about the number of the edited player', async () => {
        await openForm();

        expect(screen.queryByText(/also wears/)).toBeNull();
    });

    it('asks before leaving with unsaved changes', async () => {
        const app = await openForm();

        await typeText('Name', 'Kenji Ota');
        await pressButton('Back');
        await pressButton('Keep editing');

        expect(app.getPathname()).toBe('/player/player-1');
    });

    it('deletes the player after confirmation, even with unsaved changes', async () => {
        await openForm();

        await typeText('Name', 'Kenji Ota');
        await pressButton('Delete player');
        await pressButton('Delete');

        expect(getListedNames()).toEqual(['José Peña']);
    });

    it('shows "Not found" for an unknown id', async () => {
        await renderApp({ records, path: '/player/unknown' });

        expect(screen.getByText('Not found')).toBeOnTheScreen();
    });
});
