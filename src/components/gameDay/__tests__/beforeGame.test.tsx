import { screen, within } from '@testing-library/react-native';

import { buildFullLineup, buildLineup, buildRoster } from '../../../../test/builders';
import { dragFromBench, dragFromSpot, openOrderView, renderEditor } from '../../../../test/editorInteractions';
import { doubleTapButton, flushUpdates, pressButton, pressControl, typeText } from '../../../../test/interactions';
import { formatSlots } from '../../../../test/lineupEditing';
import { selectHistory, selectRoster } from '../../../state';
import { TAP_COOLDOWN_MS } from '../../editor/useTapCooldown';

async function openMenuItem(name: string) {
    await pressButton('More');
    await pressButton(name);
}

async function addGuest(name: string) {
    await pressButton('Add a player');
    await typeText('Name', name);
    await pressControl('switch', /^Guest for this game only/);
    await pressButton('Add');
}

const getBench = () => within(screen.getByTestId('bench'));

describe('format', () => {
    it('builds a 14-batter order with four outfielders', async () => {
        const editor = await renderEditor(buildLineup(), { players: buildRoster(14) });

        await openMenuItem('Format');
        await pressControl('radio', /^Everyone bats/);
        await pressControl('radio', '4 outfielders');
        await pressButton('Done');
        await pressButton('Auto-fill');

        expect(screen.getByText('Ready · 14 batters')).toBeOnTheScreen();
        expect(screen.getAllByRole('button', { name: /^(Left|Right) center field: (?!Open)/ })).toHaveLength(2);
        expect(editor.getLineup().slots.filter(({ position }) => position === 'EH')).toHaveLength(4);
    });

    it('asks before a shorter order benches a batter', async () => {
        const editor = await renderEditor(buildFullLineup(buildRoster(11)));

        await openMenuItem('Format');
        await pressButton('One batter fewer');
        expect(screen.getByText('These players go to the bench: #15 Lund.')).toBeOnTheScreen();
        await pressButton('Continue');

        expect(editor.getLineup().slots).toHaveLength(10);
    });

    it('lets an extra hitter be dragged from the bench to the field', async () => {
        const editor = await renderEditor(buildFullLineup(buildRoster(10)));

        await dragFromBench('player-10', 'P');

        expect(formatSlots(editor.getLineup())).toMatch(/^1:EH .* 10:P$/);
    });

    it('clears the banner when a team of eight marks the open spot as intended', async () => {
        await renderEditor(buildLineup(), { players: buildRoster(8) });
        await pressButton('Auto-fill');

        await pressButton('Right field: Open');
        await pressButton('Play without RF');

        expect(screen.getByText('Ready · 8 batters')).toBeOnTheScreen();
    });
});

describe('attendance', () => {
    it('takes an absent player off the bench with one touch', async () => {
        await renderEditor(buildFullLineup());

        await openMenuItem('Attendance');
        await pressControl('checkbox', 'Dev Patel');
        await pressButton('Done');

        expect(getBench().queryByText('Patel')).toBeNull();
    });

    it('offers to add players when the team has none', async () => {
        await renderEditor(buildLineup(), { players: [] });
        await openMenuItem('Attendance');

        await pressButton('Add players');

        expect(screen.getByRole('heading', { name: 'Add players' })).toBeOnTheScreen();
    });

    it('puts a late arrival at the end of an "Everyone bats" order', async () => {
        await renderEditor(buildFullLineup(buildRoster(12), { battingFormat: 'everyone', absentPlayerIds: ['player-13'] }));
        await pressButton('Start game');
        await flushUpdates(TAP_COOLDOWN_MS);

        await pressButton('Attendance');
        await pressControl('checkbox', 'Ana Diaz');
        await pressButton('Done');
        await openOrderView();

        expect(screen.getByRole('button', { name: /^Batting 13th .*Ana Diaz/ })).toBeOnTheScreen();
    });

    it('marks an absent player present when the picker places that player', async () => {
        const editor = await renderEditor(buildFullLineup(buildRoster(9), { absentPlayerIds: ['player-11'] }));
        await dragFromSpot('C', 'bench');

        await pressButton('Catcher: Open');
        await pressButton(/^Ivy Lund/);

        expect(screen.getByRole('button', { name: /^Catcher: Ivy Lund/ })).toBeOnTheScreen();
        expect(editor.getLineup().absentPlayerIds).toEqual([]);
    });
});

describe('guests', () => {
    it('adds a guest to the bench and not to the roster', async () => {
        const editor = await renderEditor(buildFullLineup());

        await addGuest('Kai Ito');

        expect(getBench().getByText('Guest')).toBeOnTheScreen();
        expect(selectRoster(editor.getState(), 'team-1')).toHaveLength(13);
    });

    it('places a guest who is added in the picker, as one history entry', async () => {
        const editor = await renderEditor(buildLineup());
        await pressButton('Catcher: Open');

        await pressButton(/Add a new player/);
        await typeText('Name', 'Kai Ito');
        await pressControl('switch', /^Guest for this game only/);
        await pressButton('Add');

        expect(screen.getByRole('button', { name: /^Catcher: Kai Ito/ })).toBeOnTheScreen();
        expect(selectHistory(editor.getState(), 'lineup-1').lastSeq).toBe(1);
    });

    it('adds one guest for a double tap', async () => {
        const editor = await renderEditor(buildFullLineup());
        await pressButton('Add a player');
        await typeText('Name', 'Kai Ito');
        await pressControl('switch', /^Guest for this game only/);

        await doubleTapButton('Add');

        expect(editor.getLineup().guestPlayerIds).toHaveLength(1);
    });

    it('saves a guest to the roster', async () => {
        const editor = await renderEditor(buildFullLineup());
        await addGuest('Kai Ito');

        await openMenuItem('Attendance');
        await pressButton('Options for Kai Ito');
        await pressButton('Save to the roster');

        expect(selectRoster(editor.getState(), 'team-1').map(({ name }) => name)).toContain('Kai Ito');
        expect(screen.getAllByRole('checkbox', { name: 'Kai Ito' })).toHaveLength(1);
    });
});
