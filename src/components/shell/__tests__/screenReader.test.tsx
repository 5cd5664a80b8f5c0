import { fireEvent, screen } from '@testing-library/react-native';

import { buildLineup, buildRoster } from '../../../../test/builders';
import { renderEditor } from '../../../../test/editorInteractions';
import { pressButton } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';
import { STANDARD_POSITIONS } from '../../../domain/positions';
import { positions as positionNames } from '../../../i18n/en/positions';

// A query by role finds only what a screen reader can reach.

it('builds a whole lineup from labelled buttons, with no drag', async () => {
    const players = buildRoster(9);
    const editor = await renderEditor(buildLineup(), { players });

    for (const [index, position] of STANDARD_POSITIONS.entries()) {
        await pressButton(new RegExp(`^${positionNames[position]}:`));
        await pressButton(new RegExp(players[index].name));
    }

    expect(editor.getLineup().slots).toMatchObject(
        STANDARD_POSITIONS.map((position, index) => ({ position, playerId: players[index].id }))
    );
});

it('hides the screen behind a sheet', async () => {
    await renderApp();

    await pressButton('New lineup');

    expect(screen.queryByRole('button', { name: 'Add players' })).not.toBeOnTheScreen();
});

it('moves the focus to the title of a sheet', async () => {
    const { adapters } = await renderApp();
    await pressButton('New lineup');

    fireEvent(screen.getByRole('heading', { name: 'New lineup' }), 'layout');

    expect(adapters.focusScreenReader.mock.lastCall[0].props.children).toBe('New lineup');
});
