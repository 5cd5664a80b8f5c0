import { screen } from '@testing-library/react-native';

import { buildFullLineup, buildRoster } from '../../../../test/builders';
import { dragFromSpot, renderEditor } from '../../../../test/editorInteractions';
import { pressButton } from '../../../../test/interactions';
import { getPlayerIdAtSpot } from '../../../domain/lineup';

it('groups the entries by day', async () => {
    await renderEditor(buildFullLineup(buildRoster(9), { createdAt: '2025-05-03T12:00:00.000Z' }));
    await dragFromSpot('SS', 'bench');
    await dragFromSpot('P', 'bench');

    await pressButton('History');

    expect(screen.getAllByRole('heading', { name: /, \d{4}$/ })).toHaveLength(2);
});

it('shows the inning of a change during the game', async () => {
    await renderEditor(buildFullLineup());
    await pressButton('Start game');

    await pressButton('History');

    expect(screen.getByText(/M · Inning 1$/)).toBeOnTheScreen();
});

it('previews an entry without changing the lineup', async () => {
    const editor = await renderEditor(buildFullLineup());
    await dragFromSpot('SS', 'bench');
    await pressButton('History');

    await pressButton(/Created the lineup/);

    expect(screen.getByText('Ken Ota')).toBeOnTheScreen();
    expect(getPlayerIdAtSpot(editor.getLineup(), 'SS')).toBeNull();
});
