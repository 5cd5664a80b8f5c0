import { screen } from '@testing-library/react-native';

import { buildFullLineup, buildRoster, buildTeam } from '../builders';
import { pressControl } from '../interactions';
import { renderApp } from '../renderApp';

const SHARE_PATH = '/lineup/lineup-1/share';
const records = { teams: [buildTeam()], players: buildRoster(9), lineups: [buildFullLineup()] };

it('has no scoresheet option in English', async () => {
    await renderApp({ records, path: SHARE_PATH });

    expect(screen.getByRole('radio', { name: 'Lineup card' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: /Scoresheet|スコアシート/ })).toBeNull();
});

it('offers the scoresheet after switching to Japanese', async () => {
    const app = await renderApp({ records, path: '/settings' });

    await pressControl('radio', '日本語');
    await app.restart(SHARE_PATH);

    expect(screen.getByRole('radio', { name: 'スコアシート' })).toBeOnTheScreen();
});
