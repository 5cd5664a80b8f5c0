import { screen } from '@testing-library/react-native';

import { buildLineup } from '../builders';
import { dragFromBench, renderEditor } from '../editorInteractions';
import { pressButton } from '../interactions';

it('restores entry 2 of five edits and records the restore as entry 6', async () => {
    const editor = await renderEditor(buildLineup());
    await dragFromBench('player-1', 'P');
    await dragFromBench('player-2', 'C');
    const slotsAtEntry2 = editor.getLineup().slots;
    await dragFromBench('player-3', '1B');
    await dragFromBench('player-4', '2B');
    await dragFromBench('player-5', '3B');

    await pressButton('History');
    await pressButton(/Moved #10 Okafor to C/);
    await pressButton('Restore to here');

    expect(editor.getLineup().slots).toEqual(slotsAtEntry2);
    await pressButton('History');
    expect(screen.getByRole('button', { name: /Restored entry 2/ })).toHaveTextContent(/^6Restored/);
});
