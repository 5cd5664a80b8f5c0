import { screen } from '@testing-library/react-native';

import { buildLineup, buildTeam } from '../../../../test/builders';
import { createSeededStorage } from '../../../../test/createSeededStorage';
import { pressButton } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';
import * as lineupSummary from '../../../i18n/lineupSummary';

it('leads from an unknown route to the lineups', async () => {
    const app = await renderApp({ path: '/missing' });

    await pressButton('Go to lineups');

    expect(app.getPathname()).toBe('/');
});

it('opens the app after a failed load is retried', async () => {
    const storage = createSeededStorage();
    storage.shouldFail = () => true;
    await renderApp({ adapters: { storage } });
    storage.shouldFail = () => false;

    await pressButton('Try again');

    expect(screen.getByRole('tab', { name: 'Lineups' })).toBeSelected();
});

describe('a screen that always fails to render', () => {
    afterEach(() => {
        jest.mocked(console.error).mockRestore();
        jest.mocked(lineupSummary.formatLineupSummary).mockRestore();
    });

    it('is left for the stored lineups by Try again', async () => {
        await renderApp({ records: { teams: [buildTeam()], lineups: [buildLineup({ title: 'Opener' })] } });
        jest.spyOn(console, 'error').mockImplementation();
        jest.spyOn(lineupSummary, 'formatLineupSummary').mockImplementation(() => {
            throw new Error('formatLineupSummary failed');
        });
        await pressButton(/^Opener/);

        await pressButton('Try again');

        expect(screen.getByRole('button', { name: 'Options for Opener' })).toBeOnTheScreen();
    });
});

it('uses the language from the stored settings', async () => {
    await renderApp({ records: { settings: { language: 'ja' } } });

    expect(screen.getByRole('tab', { name: 'オーダー' })).toBeOnTheScreen();
});
