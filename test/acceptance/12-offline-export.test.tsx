import { screen } from '@testing-library/react-native';

import { buildFullLineup, buildRoster, buildTeam } from '../builders';
import { pressButton, pressControl } from '../interactions';
import { renderApp } from '../renderApp';

it('shows "Connection needed" in airplane mode, keeps the selection and changes nothing', async () => {
    const records = { teams: [buildTeam()], players: buildRoster(9), lineups: [buildFullLineup()] };
    const { adapters, getState } = await renderApp({ records, path: '/export' });
    const initialState = getState();
    const initialValues = new Map(adapters.storage.values);
    adapters.shareApi.isOffline = true;

    await pressControl('checkbox', /Spring opener/);
    await pressButton('Export');

    expect(screen.getByText('Connection needed')).toBeOnTheScreen();
    expect(getState()).toBe(initialState);
    expect(adapters.storage.values).toEqual(initialValues);
    await pressButton('Change selection');
    expect(screen.getByRole('checkbox', { name: /Spring opener/ })).toBeChecked();
});
