import { screen } from '@testing-library/react-native';

import { buildFullLineup, buildRoster } from '../builders';
import { longPressSlot, openOrderView, renderEditor } from '../editorInteractions';
import { pressButton } from '../interactions';

it('substitutes slot 4 in two touches, keeping the position and logging the change', async () => {
    const editor = await renderEditor(buildFullLineup(), { players: buildRoster(10) });
    await openOrderView();

    await longPressSlot(4);
    await pressButton(/Dev Patel/);

    expect(screen.getByRole('button', { name: /^Batting 4th · Second base: Dev Patel/ })).toBeOnTheScreen();
    expect(editor.getLineup().substitutions).toMatchObject([{ order: 4, outPlayerId: 'player-4', inPlayerId: 'player-10' }]);
});
