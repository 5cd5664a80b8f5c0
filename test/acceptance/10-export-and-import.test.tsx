import { screen } from '@testing-library/react-native';

import { getBatterIds } from '../../src/domain/lineup';
import { selectLineups, selectPlayer, selectPlayers } from '../../src/state';
import { buildFullLineup, buildRoster, buildTeam } from '../builders';
import { createFakeShareApi } from '../fakes/shareApi';
import { pressButton, pressControl, typeText } from '../interactions';
import { renderApp } from '../renderApp';

it('shows the exported lineup and its players on another device, with new ids', async () => {
    const shareApi = createFakeShareApi();
    shareApi.drawCode = () => '0427';
    const players = buildRoster(9);
    await renderApp({ records: { teams: [buildTeam()], players, lineups: [buildFullLineup(players)] }, adapters: { shareApi } });
    await pressButton('Export');
    await pressControl('checkbox', /Spring opener/);
    await pressButton('Export');
    expect(screen.getByLabelText('Share code 0 4 2 7')).toBeOnTheScreen();
    screen.unmount();

    const deviceB = await renderApp({ adapters: { shareApi } });
    await pressButton('Import by code');
    await typeText('Four-digit code', '0427');
    await pressButton('Import');

    expect(deviceB.getPathname()).toBe('/');
    expect(screen.getByText('Spring opener')).toBeOnTheScreen();
    const state = deviceB.getState();
    const [lineup] = selectLineups(state);
    expect(getBatterIds(lineup).map((id) => selectPlayer(state, id)?.name)).toEqual(players.map(({ name }) => name));
    expect(JSON.stringify([lineup, selectPlayers(state)])).not.toMatch(/(team|player|lineup)-\d/);
});
