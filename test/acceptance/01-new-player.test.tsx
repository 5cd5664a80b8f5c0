import { screen, within } from '@testing-library/react-native';

import { pressButton, pressControl, typeText } from '../interactions';
import { renderApp } from '../renderApp';

it('shows one row with team Hawks after a fresh install adds the team and a player', async () => {
    await renderApp();

    await pressControl('tab', 'Players');
    await pressButton('Teams & tags');
    await pressButton('New team');
    await typeText('Team name', 'Hawks');
    await pressButton('Add team');
    await pressButton('Back');
    await pressButton('Add player');
    await typeText('Name', 'Ken Ota');
    await typeText('Number', '7');
    await pressControl('checkbox', 'Shortstop');
    await pressButton('Save');

    const row = screen.getByRole('button', { name: 'Ken Ota, number 7, Shortstop, Hawks' });
    expect(within(row).getByText('Hawks')).toBeOnTheScreen();
    expect(screen.getByText('1 player')).toBeOnTheScreen();
});
