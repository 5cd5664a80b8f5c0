import { screen } from '@testing-library/react-native';

import { buildFullLineup } from '../builders';
import { dragFromSpot, renderEditor } from '../editorInteractions';

it('swaps the two players when the shortstop is dropped on second base', async () => {
    await renderEditor(buildFullLineup());

    await dragFromSpot('SS', '2B');

    expect(screen.getByRole('button', { name: /^Second base: Ken Ota/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Shortstop: Jun Mori/ })).toBeOnTheScreen();
});
