import { screen, within } from '@testing-library/react-native';

import { buildFullLineup, buildLineup, buildRoster } from '../../../../test/builders';
import {
    dragFromBench,
    dragFromSpot,
    longPressSlot,
    openOrderView,
    renderEditor,
    type RenderedEditor,
} from '../../../../test/editorInteractions';
import { flushUpdates, pressButton, pressControl } from '../../../../test/interactions';
import { applyEdits, formatSlots } from '../../../../test/lineupEditing';
import { movePlayer, setDhMode, startGame } from '../../../domain/lineup';
import { selectHistory } from '../../../state';
import { TAP_COOLDOWN_MS } from '../../editor/useTapCooldown';

const game = applyEdits(buildFullLineup(), [startGame()]);
const dhGame = applyEdits(buildFullLineup(), [setDhMode(true), movePlayer({ playerId: 'player-13', to: 'DH' }), startGame()]);

const getLastSeq = (editor: RenderedEditor) => selectHistory(editor.getState(), 'lineup-1').lastSeq;

async function pressButtons(names: (string | RegExp)[]) {
    for (const name of names) {
        await pressButton(name);
        await flushUpdates(TAP_COOLDOWN_MS);
    }
}

describe('the game bar', () => {
    it('keeps the screen awake from the start of the game to its end', async () => {
        const { adapters } = await renderEditor(buildFullLineup());
        const release = jest.fn();
        adapters.screenLock.keepAwake.mockReturnValue(release);

        await pressButtons(['Start game']);
        expect([adapters.screenLock.keepAwake.mock.calls.length, release.mock.calls.length]).toEqual([1, 0]);
        await pressButton('End game');
        await pressButton('End game');

        expect(release).toHaveBeenCalledTimes(1);
    });

    it('records the innings played', async () => {
        await renderEditor(game);

        await pressButtons(['Next inning', 'End game']);
        await pressButton('End game');

        expect(screen.getByText('Final · 2 innings')).toBeOnTheScreen();
    });

    it('reaches the next inning while a spot is open', async () => {
        await renderEditor(game);
        await dragFromSpot('RF', 'bench');

        await pressButton('Next inning');

        expect(screen.getByText(/^Inning 2 · Open: RF/)).toBeOnTheScreen();
    });

    it('advances one inning for a double tap', async () => {
        const editor = await renderEditor(game);

        await pressButton('Next inning');
        await pressButton('Next inning');

        expect(editor.getLineup().game?.inning).toBe(2);
    });

    it('does not start the game with the second tap of a double tap on Auto-fill', async () => {
        const editor = await renderEditor(buildLineup());

        await pressButton('Auto-fill');
        await pressButton('Start game');

        expect(editor.getLineup().game).toBeNull();
    });

    it.each(['Field', 'Innings'])('shows who moves in the planned next inning from the %s tab', async (tabName) => {
        const futureInnings = [{ inning: 2, assignments: { 'player-10': 'P' as const } }];
        const inningPlan = { inningCount: 6, futureInnings, locks: [], availability: {} };
        await renderEditor(buildFullLineup(buildRoster(13), { battingFormat: 'everyone', inningPlan }));
        await pressButtons(['Start game']);
        await pressControl('radio', tabName);

        await pressButton('Next inning');

        expect(screen.getByLabelText('Dev Patel: Bench to Pitcher')).toBeOnTheScreen();
        expect(screen.getByLabelText('Noah Kim: Pitcher to Bench')).toBeOnTheScreen();
    });
});

describe('substitutions', () => {
    it('changes the pitcher in 2 touches', async () => {
        const editor = await renderEditor(game);

        await pressButtons([/^Pitcher: Noah Kim/, /^Dev Patel/]);

        expect(editor.getLineup().substitutions).toMatchObject([
            { outPlayerId: 'player-1', inPlayerId: 'player-10', position: 'P' },
        ]);
        expect(within(screen.getByTestId('bench')).getByText('Out')).toBeOnTheScreen();
    });

    it('offers not to count the inning for a pitcher who is replaced before it begins', async () => {
        const editor = await renderEditor(game);
        await pressButtons(['Next inning', /^Pitcher: Noah Kim/, /^Dev Patel/]);
        expect(screen.getByText('Inning 2 counts as played for #18 Kim.')).toBeOnTheScreen();

        await pressButton('Don’t count');

        expect(editor.getLineup().game?.batteryAppearances).toEqual([]);
    });

    it('makes a double switch in 6 touches, as one history entry', async () => {
        const editor = await renderEditor(game);
        const previousSeq = getLastSeq(editor);

        await pressButtons(['Make a change', /^Double switch/, 'Dev Patel', /^Ava Reyes/, 'Ana Diaz']);
        expect(screen.getByText('for #31 Reyes')).toBeOnTheScreen();
        await pressButton('Confirm');

        expect(formatSlots(editor.getLineup())).toBe('13:LF 2:C 3:1B 4:2B 5:3B 6:SS 10:P 8:CF 9:RF');
        expect(getLastSeq(editor)).toBe(previousSeq + 1);
    });

    it('logs a pinch runner with the inning', async () => {
        await renderEditor(game);
        await pressButtons(['Next inning']);
        await openOrderView();

        await longPressSlot(4);
        await pressControl('radio', 'Pinch runner');
        await pressButtons([/^Rin Sato/, 'Make a change', 'Substitution log']);

        expect(screen.getByRole('heading', { name: 'Inning 2' })).toBeOnTheScreen();
        expect(screen.getByText('for #4 Mori · Batting 4th · Pinch runner')).toBeOnTheScreen();
    });

    it('warns about a re-entry and lets the coach override it', async () => {
        await renderEditor(game);
        await dragFromBench('player-11', 'C');

        await dragFromBench('player-2', 'C');
        expect(screen.getByText(/don’t allow re-entry/)).toBeOnTheScreen();
        await pressButton('Continue');

        expect(screen.getByRole('button', { name: /^Catcher: Sam Okafor/ })).toBeOnTheScreen();
    });

    it('keeps a relieved two-way player as the DH', async () => {
        const editor = await renderEditor(applyEdits(buildFullLineup(), [setDhMode(true)]));
        await pressButtons([/^Pitcher: Noah Kim/, 'Player options', 'Also bats as DH', 'Start game']);

        await dragFromBench('player-10', 'P');

        expect(screen.getByRole('button', { name: /^Designated hitter: Noah Kim/ })).toBeOnTheScreen();
        expect(editor.getLineup()).toMatchObject({ dhMode: true, pitcherPlayerId: 'player-10' });
    });
});

describe('losing the DH', () => {
    it.each<[string, () => Promise<void>, string, string]>([
        ['the DH takes the field', () => dragFromSpot('DH', 'LF'), '#31 Reyes', '13:LF 2:C 3:1B 4:2B 5:3B 6:SS 1:P 8:CF 9:RF'],
        [
            'the pitcher and a fielder trade places',
            () => dragFromSpot('P', 'SS'),
            '#21 Diaz',
            '1:SS 2:C 3:1B 4:2B 5:3B 6:P 7:LF 8:CF 9:RF',
        ],
        ['the DH pitches', () => dragFromSpot('DH', 'P'), '#18 Kim', '13:P 2:C 3:1B 4:2B 5:3B 6:SS 7:LF 8:CF 9:RF'],
        [
            'the pitcher bats for the DH',
            () => pressButtons(['Make a change', 'Pinch hitter', /^Ana Diaz/, /^Noah Kim/]),
            '#21 Diaz',
            '1:P 2:C 3:1B 4:2B 5:3B 6:SS 7:LF 8:CF 9:RF',
        ],
        [
            'a fielder pitches and the DH takes that position',
            () =>
                pressButtons([
                    'Make a change',
                    /^Several changes/,
                    'Position of Ana Diaz: DH',
                    'Swap with Ken Ota',
                    'Position of Ken Ota: DH',
                    'Swap with Noah Kim',
                    'Confirm',
                ]),
            '#18 Kim',
            '13:SS 2:C 3:1B 4:2B 5:3B 6:P 7:LF 8:CF 9:RF',
        ],
    ])('asks first when %s', async (_, makeChange, leavingPlayer, expectedSlots) => {
        const editor = await renderEditor(dhGame);

        await makeChange();
        expect(screen.getByText(new RegExp(`${leavingPlayer} leaves the game`))).toBeOnTheScreen();
        await pressButton('End the DH');

        expect(formatSlots(editor.getLineup())).toBe(expectedSlots);
        expect(editor.getLineup().dhMode).toBe(false);
    });

    it('shows the resulting order, and changes nothing when cancelled', async () => {
        const editor = await renderEditor(dhGame);

        await dragFromSpot('DH', 'LF');
        expect(screen.getByLabelText('End the DH?')).toHaveTextContent(/1#21 DiazLF.*7#18 KimP/);
        await pressButton('Cancel');

        expect(editor.getLineup()).toEqual(dhGame);
    });
});
