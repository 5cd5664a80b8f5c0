import { screen, within } from '@testing-library/react-native';

import { buildFullLineup } from '../builders';
import { dragFromBench, openOrderView, renderEditor } from '../editorInteractions';
import { pressControl } from '../interactions';

it('gives the pitcher’s slot to the DH and shows ten players', async () => {
    await renderEditor(buildFullLineup());

    await pressControl('switch', 'Designated hitter');
    await dragFromBench('player-10', 'DH');

    expect(within(screen.getByTestId('field')).getAllByRole('button', { name: /number/ })).toHaveLength(10);
    await openOrderView();
    expect(screen.getByRole('button', { name: /^Batting 1st · Designated hitter: Dev Patel/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Does not bat · Pitcher: Noah Kim/ })).toBeOnTheScreen();
});
