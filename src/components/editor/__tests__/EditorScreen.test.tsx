import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildFullLineup, buildLineup, buildRoster, buildTag } from '../../../../test/builders';
import { dragFromBench, dragFromSpot, longPressSlot, openOrderView, renderEditor } from '../../../../test/editorInteractions';
import { isWriteCall } from '../../../../test/fakes/asyncStorage';
import { pressButton, pressControl, typeText } from '../../../../test/interactions';
import { getBatterIds, getLineupIssues, getPlayerIdAtSpot, hasIssues } from '../../../domain/lineup';
import { selectHistory, selectLineup } from '../../../state';

const FOUL_GROUND_POINT = { x: 10, y: 620 };

function buildDhLineup() {
    const lineup = buildFullLineup(buildRoster(10));
    const slots = [{ order: 1, playerId: 'player-10', position: 'DH' as const }, ...lineup.slots.slice(1, 9)];
    return { ...lineup, dhMode: true, slots, pitcherPlayerId: 'player-1' };
}

describe('dragging', () => {
    it('opens the spot of a fielder who is dropped on the bench', async () => {
        await renderEditor(buildFullLineup());

        await dragFromSpot('SS', 'bench');

        expect(screen.getByText('Open: SS · Batting 6')).toBeOnTheScreen();
    });

    it('benches the occupant when a bench player is dropped on a spot', async () => {
        await renderEditor(buildFullLineup());

        await dragFromBench('player-10', 'P');

        expect(within(screen.getByTestId('bench')).getByRole('button', { name: /^Noah Kim/ })).toBeOnTheScreen();
    });

    it('writes no history entry for a missed drop', async () => {
        const editor = await renderEditor(buildFullLineup());

        await dragFromSpot('SS', FOUL_GROUND_POINT);

        expect(selectHistory(editor.getState(), 'lineup-1').lastSeq).toBe(0);
    });

    it('plays a haptic tick for an edit', async () => {
        const editor = await renderEditor(buildLineup());

        await dragFromBench('player-6', 'SS');

        expect(editor.adapters.haptics.playTick).toHaveBeenCalledTimes(1);
    });

    it('announces an edit to a screen reader', async () => {
        await renderEditor(buildLineup());

        await dragFromBench('player-6', 'SS');

        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Moved #7 Ota to SS');
    });
});

describe('tapping', () => {
    it('places a selected bench player on the tapped spot', async () => {
        const editor = await renderEditor(buildLineup());

        await pressButton(/^Ken Ota/);
        await pressButton('Shortstop: Open');

        expect(getPlayerIdAtSpot(editor.getLineup(), 'SS')).toBe('player-6');
    });

    it('tells a screen reader what to do with a selected player', async () => {
        await renderEditor(buildLineup());

        await pressButton(/^Ken Ota/);

        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Tap a spot for #7 Ota');
    });

    it('swaps two tapped fielders', async () => {
        const editor = await renderEditor(buildFullLineup());

        await pressButton(/^Shortstop:/);
        await pressButton(/^Pitcher:/);

        expect(getPlayerIdAtSpot(editor.getLineup(), 'P')).toBe('player-6');
    });

    it('fills an open spot from the list of players', async () => {
        const editor = await renderEditor(buildLineup());

        await pressButton('Catcher: Open');
        await pressButton(/Ivy Lund/);

        expect(getPlayerIdAtSpot(editor.getLineup(), 'C')).toBe('player-11');
    });

    it('benches a fielder from the player options', async () => {
        const editor = await renderEditor(buildFullLineup());

        await pressButton(/^Shortstop:/);
        await pressButton('Player options');
        await pressButton('Move to the bench');

        expect(getPlayerIdAtSpot(editor.getLineup(), 'SS')).toBeNull();
    });

    it('moves a batter up without a drag', async () => {
        const editor = await renderEditor(buildFullLineup());
        await openOrderView();

        await pressButton(/^Batting 2nd /);
        await pressButton('Move up');

        expect(getBatterIds(editor.getLineup()).slice(0, 2)).toEqual(['player-2', 'player-1']);
    });
});

describe('an empty lineup', () => {
    it('is filled by Auto-fill in one touch', async () => {
        const editor = await renderEditor(buildLineup());

        await pressButton('Auto-fill');

        expect(hasIssues(getLineupIssues(editor.getLineup()))).toBe(false);
    });

    it('is filled from the last lineup in one touch', async () => {
        const lastLineup = buildFullLineup(buildRoster(9).reverse(), { id: 'lineup-0' });
        const editor = await renderEditor(buildLineup(), { lineups: [lastLineup] });

        await pressButton('Use last lineup');

        expect(editor.getLineup().slots).toEqual(lastLineup.slots);
    });

    it('leads to bulk import when the team has no players', async () => {
        const editor = await renderEditor(buildLineup(), { players: [] });

        await pressButton('Add players');
        await pressButton(/Bulk import/);

        expect(editor.getPathname()).toBe('/players/import');
    });
});

describe('the substitute picker', () => {
    it('lists the players of the position first and hides nobody', async () => {
        await renderEditor(buildFullLineup());
        await openOrderView();

        await longPressSlot(2);

        const names = screen.getAllByText(/^(Ivy Lund|Rin Sato|Dev Patel|Ana Diaz)$/).map((text) => text.props.children);
        expect(names).toEqual(['Ivy Lund', 'Rin Sato', 'Dev Patel', 'Ana Diaz']);
    });

    it('substitutes a player who is added there', async () => {
        await renderEditor(buildFullLineup());
        await openOrderView();
        await longPressSlot(2);

        await pressButton(/Add a new player/);
        await typeText('Name', 'Yui Hara');
        await pressButton('Add');

        expect(screen.getByRole('button', { name: 'Batting 2nd · Catcher: Yui Hara' })).toBeOnTheScreen();
    });
});

describe('turning the DH off', () => {
    it('gives the DH’s slot to the pitcher once confirmed', async () => {
        const editor = await renderEditor(buildDhLineup());

        await pressControl('switch', 'Designated hitter');
        await pressButton('Turn off');

        expect(editor.getLineup().slots[0]).toEqual({ order: 1, playerId: 'player-1', position: 'P' });
    });

    it('changes nothing when cancelled', async () => {
        const editor = await renderEditor(buildDhLineup());

        await pressControl('switch', 'Designated hitter');
        await pressButton('Cancel');

        expect(editor.getLineup()).toEqual(buildDhLineup());
    });
});

describe('undo', () => {
    it('keeps going back with each press', async () => {
        const editor = await renderEditor(buildLineup());
        await dragFromBench('player-1', 'P');
        await dragFromBench('player-2', 'C');

        await pressButton('Undo');
        await pressButton('Undo');

        expect(getBatterIds(editor.getLineup())).toEqual([]);
    });

    it('is reversed by Redo', async () => {
        const editor = await renderEditor(buildLineup());
        await dragFromBench('player-1', 'P');
        await pressButton('Undo');

        await pressButton('More');
        await pressButton('Redo');

        expect(getBatterIds(editor.getLineup())).toEqual(['player-1']);
    });

    it('still works after a restart', async () => {
        const editor = await renderEditor(buildLineup());
        await dragFromBench('player-1', 'P');
        await dragFromBench('player-2', 'C');
        const app = await editor.restart('/lineup/lineup-1');

        await pressButton('Undo');

        expect(getBatterIds(selectLineup(app.getState(), 'lineup-1')!)).toEqual(['player-1']);
    });
});

it('filters the bench by tag', async () => {
    const players = buildRoster(13).map((player) => (player.id === 'player-10' ? { ...player, tagIds: ['tag-1'] } : player));
    await renderEditor(buildFullLineup(), { players, tags: [buildTag()] });

    await pressControl('radio', 'Pitchers');

    expect(within(screen.getByTestId('bench')).getAllByRole('button', { name: /number/ })).toHaveLength(1);
});

it('marks a deleted player as not on the roster', async () => {
    await renderEditor(buildFullLineup(), { players: buildRoster(13).slice(1) });

    expect(screen.getByRole('button', { name: 'Pitcher: Noah Kim, number 18, Not on the roster' })).toBeOnTheScreen();
});

describe('a failed write', () => {
    it('is shown', async () => {
        const editor = await renderEditor(buildLineup());
        editor.adapters.storage.shouldFail = isWriteCall;

        await dragFromBench('player-1', 'P');

        expect(screen.getByText(/Not saved yet/)).toBeOnTheScreen();
    });

    it('is saved by Try again', async () => {
        const editor = await renderEditor(buildLineup());
        editor.adapters.storage.shouldFail = isWriteCall;
        await dragFromBench('player-1', 'P');
        editor.adapters.storage.shouldFail = () => false;

        await pressButton('Try again');

        const app = await editor.restart();
        expect(getBatterIds(selectLineup(app.getState(), 'lineup-1')!)).toEqual(['player-1']);
    });
});
