import { screen } from '@testing-library/react-native';

import { getBatterIds } from '../../src/domain/lineup';
import { STANDARD_POSITIONS } from '../../src/domain/positions';
import { buildLineup, buildRoster } from '../builders';
import { dragFromBench, renderEditor } from '../editorInteractions';

it('clears the banner and fills slots 1 to 9 when nine players are dragged to positions', async () => {
    const players = buildRoster(9);
    const editor = await renderEditor(buildLineup(), { players });
    expect(screen.getByText(/All spots are open/)).toBeOnTheScreen();

    for (const [index, position] of STANDARD_POSITIONS.entries()) {
        await dragFromBench(players[index].id, position);
    }

    expect(screen.queryByText(/are open|^Open:|^Batting/)).toBeNull();
    expect(getBatterIds(editor.getLineup())).toEqual(players.map(({ id }) => id));
});
