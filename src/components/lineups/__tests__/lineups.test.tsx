import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { buildFullLineup, buildLineup, buildRoster, buildTeam } from '../../../../test/builders';
import { createSeededStorage } from '../../../../test/createSeededStorage';
import { doubleTapButton, flushUpdates, pressButton, pressControl, typeText } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';
import { DEFAULT_SETTINGS, FORMAT_VERSION } from '../../../domain/records';
import { selectLineups, selectTeams } from '../../../state';
import { getRecordKey } from '../../../state/persistence/format';
import * as lineupStatus from '../lineupStatus';

const teams = [buildTeam(), buildTeam({ id: 'team-2', name: 'Dockers' })];
const players = buildRoster(9);
const hawksLineup = buildFullLineup(players);
const dockersLineup = buildLineup({
    id: 'lineup-2',
    teamId: 'team-2',
    title: 'League night',
    updatedAt: '2027-03-01T09:00:00.000Z',
});
const records = { teams, players, lineups: [dockersLineup, hawksLineup] };

function getCardLabels() {
    return screen.getAllByLabelText(/^Options for/).map(({ props }) => props.accessibilityLabel);
}

describe('the lineup list', () => {
    it('lists the last edited lineup first', async () => {
        await renderApp({ records });

        expect(getCardLabels()).toEqual(['Options for Spring opener', 'Options for League night']);
    });

    it.each([
        ['Ready', hawksLineup],
        ['Empty', buildLineup()],
        [
            '2 open spots',
            { ...hawksLineup, slots: hawksLineup.slots.map((slot) => (slot.order > 7 ? { ...slot, playerId: null } : slot)) },
        ],
    ])('shows the status "%s"', async (status, lineup) => {
        await renderApp({ records: { ...records, lineups: [lineup] } });

        expect(screen.getByText(status)).toBeOnTheScreen();
    });

    it('filters by team', async () => {
        await renderApp({ records });

        await pressControl('radio', 'Dockers');

        expect(getCardLabels()).toEqual(['Options for League night']);
    });

    it('leads from the empty state to the players', async () => {
        const app = await renderApp();

        await pressButton('Add players');

        expect(app.getPathname()).toBe('/players');
    });

    it('shows a duplicate at once', async () => {
        await renderApp({ records });

        await pressButton('Options for Spring opener');
        await pressButton('Duplicate');

        expect(screen.getByText('Spring opener (copy)')).toBeOnTheScreen();
    });

    it('jumps to a duplicate with no animation', async () => {
        await renderApp({ records: { teams, lineups: [{ ...dockersLineup, updatedAt: '2020-01-01T09:00:00.000Z' }] } });
        const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();

        await pressButton('Options for League night');
        await pressButton('Duplicate');

        expect(scrollTo).toHaveBeenCalledWith({ x: 0, y: 0, animated: false });
    });

    it('makes one duplicate for a double tap', async () => {
        const app = await renderApp({ records });
        await pressButton('Options for Spring opener');

        await doubleTapButton('Duplicate');

        expect(selectLineups(app.getState())).toHaveLength(3);
    });

    it('deletes a lineup after confirmation', async () => {
        await renderApp({ records });

        await pressButton('Options for Spring opener');
        await pressButton('Delete');
        await pressButton('Delete');

        expect(getCardLabels()).toEqual(['Options for League night']);
    });

    it('keeps a lineup when its deletion is cancelled', async () => {
        await renderApp({ records });

        await pressButton('Options for Spring opener');
        await pressButton('Delete');
        await pressButton('Cancel');

        expect(getCardLabels()).toHaveLength(2);
    });

    it('shows edited details', async () => {
        await renderApp({ records });

        await pressButton('Options for Spring opener');
        await pressButton('Edit details');
        await typeText('Opponent (optional)', 'Comets');
        await pressButton('Save');

        expect(screen.getByText('Hawks vs Comets')).toBeOnTheScreen();
    });

    it.each([
        ['an unreadable value', '{', /could not be opened/],
        ['a value of a newer format', JSON.stringify({ formatVersion: FORMAT_VERSION + 1 }), /newer version/],
    ])('reports %s', async (_problem, value, expectedMessage) => {
        const storage = createSeededStorage(records);
        storage.values.set(getRecordKey('lineup', 'lineup-3'), value);

        await renderApp({ adapters: { storage } });

        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });
});

describe('the lineup list beneath the editor', () => {
    async function autoFillEmptyLineup() {
        await renderApp({ records: { teams, players, lineups: [buildLineup()] } });
        await pressButton(/^Spring opener/);
        const getStatus = jest.spyOn(lineupStatus, 'getLineupStatus');
        await pressButton('Auto-fill');
        return getStatus;
    }

    afterEach(() => jest.mocked(lineupStatus.getLineupStatus).mockRestore());

    it('renders no card during an edit', async () => {
        const getStatus = await autoFillEmptyLineup();

        expect(getStatus).not.toHaveBeenCalled();
    });

    it('shows the edit on return', async () => {
        await autoFillEmptyLineup();

        await pressButton('Back');

        expect(screen.getByText('Ready')).toBeOnTheScreen();
    });
});

describe('the new lineup sheet', () => {
    async function openSheet(options?: Parameters<typeof renderApp>[0]) {
        const app = await renderApp(options);
        await pressButton('New lineup');
        await typeText('Title', 'Final');
        return app;
    }

    async function submitSheet(app: Awaited<ReturnType<typeof renderApp>>) {
        await pressButton('Create');
        return selectLineups(app.getState()).find(({ title }) => title === 'Final');
    }

    it('creates the first team with the first lineup and opens the editor', async () => {
        const app = await openSheet();

        await typeText('Team name', 'Hawks');
        const lineup = await submitSheet(app);

        expect(selectTeams(app.getState())).toMatchObject([{ id: lineup?.teamId, name: 'Hawks' }]);
        expect(app.getPathname()).toBe(`/lineup/${lineup?.id}`);
    });

    it('uses the existing team when its name is typed as a new team', async () => {
        const app = await openSheet({ records });

        await pressControl('radio', 'New team');
        await typeText('Team name', 'dockers');

        expect(await submitSheet(app)).toMatchObject({ teamId: 'team-2' });
    });

    it('creates one lineup for a double tap', async () => {
        const app = await renderApp({ records });
        await pressButton('New lineup');
        await typeText('Title', 'Week 2');

        await doubleTapButton('Create');

        expect(selectLineups(app.getState())).toHaveLength(3);
    });

    it('preselects the team of the last edited lineup', async () => {
        await openSheet({ records });

        expect(screen.getByRole('radio', { name: 'Hawks' })).toBeChecked();
    });

    it('keeps the typed text and saves nothing while a field is invalid', async () => {
        const app = await openSheet();

        await typeText('Team name', 'Hawks');
        await typeText('Title', 'x'.repeat(61));
        await pressButton('Create');

        expect(screen.getByText('Use 60 characters or fewer')).toBeOnTheScreen();
        expect(screen.getByLabelText('Title')).toHaveDisplayValue('x'.repeat(61));
        expect(selectTeams(app.getState())).toEqual([]);
    });

    it('expands "More details" when a field in it is invalid', async () => {
        await openSheet({ records });

        await pressButton('More details');
        await typeText('Venue', 'x'.repeat(61));
        await pressButton('More details');
        await pressButton('Create');

        expect(screen.getByText('Use 60 characters or fewer')).toBeOnTheScreen();
    });

    it('stores blank optional fields as null', async () => {
        const app = await openSheet({ records });

        await typeText('Opponent (optional)', '　');
        await pressButton('Clear date');

        expect(await submitSheet(app)).toMatchObject({ gameDate: null, opponent: null, competition: null, venue: null });
    });

    it('stores the picked date as the local calendar day', async () => {
        const app = await openSheet({ records });

        await pressButton(/Game date/);
        fireEvent(screen.getByTestId('date-picker'), 'select', new Date(2027, 4, 1, 23, 30));
        await flushUpdates();

        expect(await submitSheet(app)).toMatchObject({ gameDate: '2027-05-01' });
    });

    it('takes the DH mode from Settings', async () => {
        const app = await openSheet({ records: { ...records, settings: { ...DEFAULT_SETTINGS, defaultDh: true } } });

        expect(await submitSheet(app)).toMatchObject({ dhMode: true });
    });

    it('disables the DH switch for a team that bats everyone', async () => {
        await openSheet({ records: { ...records, lineups: [{ ...hawksLineup, battingFormat: 'everyone' }] } });

        expect(screen.getByRole('switch', { name: /Designated hitter/ })).toBeDisabled();
    });

    it('asks before discarding typed text', async () => {
        await openSheet();

        await pressButton('Close');
        await pressButton('Keep editing');

        expect(screen.getByLabelText('Title')).toHaveDisplayValue('Final');
    });
});
