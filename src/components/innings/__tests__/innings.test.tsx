import { fireEvent, screen } from '@testing-library/react-native';

import { buildFullLineup, buildLineup, buildTeam } from '../../../../test/builders';
import { flushUpdates, pressButton, pressControl } from '../../../../test/interactions';
import { applyEdits, buildEditContext } from '../../../../test/lineupEditing';
import { renderApp, type RenderedApp } from '../../../../test/renderApp';
import { buildPlanRequest, fillInnings, getCells, getColumn } from '../../../../test/rotationPlans';
import { endGame, startGame, startNextInning } from '../../../domain/lineup';
import type { Lineup } from '../../../domain/records';
import { selectHistory, selectLineup, selectPlayer, selectTeam } from '../../../state';

const { lineup: unplannedLineup, roster } = buildPlanRequest();
const context = buildEditContext({ roster });
const plannedLineup = applyEdits(unplannedLineup, [fillInnings()], context);

function renderPath(path: string, lineup = unplannedLineup, players = roster) {
    return renderApp({ path, records: { teams: [buildTeam()], players: [...players], lineups: [lineup] } });
}

async function openInnings(lineup = unplannedLineup, players = roster) {
    const app = await renderPath('/lineup/lineup-1', lineup, players);
    await pressControl('radio', 'Innings');
    return app;
}

function getLineup(app: RenderedApp): Lineup {
    return selectLineup(app.getState(), 'lineup-1')!;
}

/** Finds the control by its label, because a query by role and name is slow on a full grid. */
async function pressLabel(label: string | RegExp) {
    fireEvent.press(screen.getByLabelText(label));
    await flushUpdates();
}

beforeEach(() => {
    let seedCount = 0;
    jest.spyOn(Math, 'random').mockImplementation(() => (++seedCount % 1000) / 1000);
});

afterEach(() => {
    jest.mocked(Math.random).mockRestore();
});

describe('Innings tab', () => {
    it('offers to switch another format to Everyone bats', async () => {
        await openInnings(buildFullLineup());

        await pressButton('Switch to Everyone bats');

        expect(screen.getByLabelText('Rin Sato, inning 1: Sits')).toBeOnTheScreen();
    });

    it('offers to add players when the team has none', async () => {
        await openInnings(buildLineup({ battingFormat: 'everyone' }), []);

        await pressButton('Add players');

        expect(screen.getByRole('heading', { name: 'Add players' })).toBeOnTheScreen();
    });

    it('fills around a locked cell', async () => {
        await openInnings();
        await pressLabel('Max Weller, inning 4: Not planned');
        await pressLabel('Pitcher');

        await pressLabel('Fill innings');

        expect(screen.getByLabelText('Max Weller, inning 4: Pitcher, locked')).toBeOnTheScreen();
        expect(screen.getByText('Fair: everyone sits 1 or 2 innings')).toBeOnTheScreen();
    });

    it('locks a cell as it is', async () => {
        await openInnings();
        await pressLabel('Ken Ota, inning 1: Shortstop');

        await pressControl('switch', /Locked/);

        expect(screen.getByLabelText('Ken Ota, inning 1: Shortstop, locked')).toBeOnTheScreen();
    });

    it('saves a fill as one history entry', async () => {
        const app = await openInnings();
        const entryCount = selectHistory(app.getState(), 'lineup-1').entries.length;

        await pressLabel('Fill innings');

        const { entries } = selectHistory(app.getState(), 'lineup-1');
        expect([entries.length, entries[0].description.key]).toEqual([entryCount + 1, 'inningsFilled']);
    });

    it('gives another plan on a second press, and the first again on Undo', async () => {
        const app = await openInnings();
        await pressLabel('Fill innings');
        const firstPlan = getLineup(app).inningPlan;

        await pressLabel('Fill innings');
        expect(getLineup(app).inningPlan).not.toEqual(firstPlan);

        await pressLabel('Undo');
        expect(getLineup(app).inningPlan).toEqual(firstPlan);
    });

    it('cancels a fill when the coach leaves the tab', async () => {
        const app = await openInnings();

        fireEvent.press(screen.getByLabelText('Fill innings'));
        await pressControl('radio', 'Field');

        expect(getLineup(app)).toEqual(unplannedLineup);
    });

    it('names the rule, player and inning that an impossible rule set violates', async () => {
        await openInnings(unplannedLineup, buildPlanRequest({ blockedPositions: { 'player-3': ['LF', 'CF', 'RF'] } }).roster);

        await pressLabel('Fill innings');
        expect(screen.getByText('Inning 6: #24 Brandt has not played outfield')).toBeOnTheScreen();

        await pressButton('Details');
        expect(screen.getByText('Everyone plays outfield')).toBeOnTheScreen();
        expect(screen.getByText(/gives the closest plan it finds/)).toBeOnTheScreen();
    });

    it('checks a manual edit at once', async () => {
        await openInnings();
        await pressLabel('Rin Sato, inning 2: Not planned');

        await pressLabel('Sit');

        expect(screen.getByText('Inning 2: #9 Sato sits twice in a row')).toBeOnTheScreen();
        expect(screen.getByLabelText('Rin Sato, inning 2: Sits, locked, breaks a rule')).toBeOnTheScreen();
    });

    it('does not offer a blocked position', async () => {
        await openInnings(unplannedLineup, buildPlanRequest({ blockedPositions: { 'player-3': ['P'] } }).roster);

        await pressLabel('Leo Brandt, inning 1: First base');

        expect(screen.getByLabelText('Pitcher, Blocked')).toBeDisabled();
    });

    it('refills after an injury in inning 3 and keeps innings 1 and 2', async () => {
        const thirdInning = applyEdits(plannedLineup, [startGame(), startNextInning(), startNextInning()], context);
        const shortstopIndex = getColumn(thirdInning, 3).indexOf('SS');
        const app = await openInnings(thirdInning);
        await pressLabel(`${shortstopIndex + 1}. ${roster[shortstopIndex].name}`);
        await pressControl('switch', /Out for the rest of the game/);

        await pressLabel('Refill the rest');

        const lineup = getLineup(app);
        expect([1, 2].map((inning) => getColumn(lineup, inning))).toEqual([1, 2].map((inning) => getColumn(plannedLineup, inning)));
        expect(getCells(lineup, roster[shortstopIndex].id).slice(2)).toEqual(Array(4).fill('absent'));
        expect([3, 4, 5, 6].map((inning) => getColumn(lineup, inning).includes('SS'))).toEqual(Array(4).fill(true));
    });

    it('keeps a late arrival out of the first innings', async () => {
        const app = await openInnings();
        await pressLabel('1. Noah Kim');
        await pressLabel('First inning here: 3');
        await pressLabel('Close');

        await pressLabel('Fill innings');

        expect(getCells(getLineup(app), 'player-1').map((cell) => cell === 'absent')).toEqual([
            true,
            true,
            false,
            false,
            false,
            false,
        ]);
    });

    it('changes the inning count', async () => {
        await openInnings();
        await pressLabel(/^6 innings/);

        await pressLabel('Innings in this game: 9');
        await pressLabel('Close');

        expect(screen.getByLabelText('Noah Kim, inning 9: Not planned')).toBeOnTheScreen();
    });

    it('returns to the list of arrivals from a player who is opened there', async () => {
        await openInnings();
        await pressLabel(/^6 innings/);
        await pressButton('Ken Ota');
        await pressLabel('First inning here: 3');

        await pressLabel('Close');

        expect(screen.getByRole('button', { name: 'Ken Ota' })).toHaveTextContent(/From inning 3/);
    });

    it('shows a planned inning on the field', async () => {
        await openInnings(plannedLineup);

        await pressLabel('Show inning 5 on the field');
        fireEvent(screen.getByTestId('lineup-field'), 'layout', { nativeEvent: { layout: { width: 340, height: 340 } } });

        const pitcher = roster[getColumn(plannedLineup, 5).indexOf('P')];
        expect(screen.getByLabelText(new RegExp(`^Pitcher: ${pitcher.name}`))).toBeOnTheScreen();
    });

    it("keeps a deleted player's row", async () => {
        await openInnings(plannedLineup, roster.slice(1));

        expect(screen.getAllByLabelText(/^Noah Kim, inning/)).toHaveLength(6);
    });
});

describe('Fair-play rules', () => {
    it('saves a switch', async () => {
        const app = await renderPath('/team/team-1/rules');

        await pressControl('switch', /No pitching and catching in one game/);

        expect(selectTeam(app.getState(), 'team-1')?.rotationRules.pitcherCatcherBan).toBe(true);
    });

    it('raises the pitching limit', async () => {
        await renderPath('/team/team-1/rules');

        await pressLabel('Raise the limit');

        expect(screen.getByText('At most 3 innings')).toBeOnTheScreen();
    });

    it('blocks a position for a player', async () => {
        const app = await renderPath('/team/team-1/rules');
        await pressButton(/Max Weller/);

        await pressLabel('Never at Catcher');

        expect(selectPlayer(app.getState(), 'player-9')?.blockedPositions).toEqual(['C']);
    });
});

describe('Season totals', () => {
    const playedLineup = applyEdits(unplannedLineup, [startGame(), startNextInning(), endGame()], context);

    function renderTwoSeasons() {
        const lineups = [
            playedLineup,
            ...['2026-05-01', '2026-05-08'].map((gameDate) => ({ ...playedLineup, id: gameDate, gameDate })),
        ];
        return renderApp({ path: '/team/team-1/season', records: { teams: [buildTeam()], players: [...roster], lineups } });
    }

    it('counts only the latest year at first', async () => {
        await renderTwoSeasons();

        expect(screen.getByLabelText(/^Max Weller: .*Outfield 2,/)).toBeOnTheScreen();
    });

    it.each([
        ['2026', 4],
        ['All years', 6],
    ])('counts the selected period: %s', async (period, expectedCount) => {
        await renderTwoSeasons();

        await pressControl('radio', period);

        expect(screen.getByLabelText(new RegExp(`^Max Weller: .*Outfield ${expectedCount},`))).toBeOnTheScreen();
    });

    it('shows the innings that each player has played', async () => {
        await renderPath('/team/team-1/season', playedLineup);

        expect(screen.getByLabelText('Max Weller: Pitcher 0, Catcher 0, Infield 0, Outfield 2, Bench 0')).toBeOnTheScreen();
    });

    it('does not count a plan', async () => {
        await renderPath('/team/team-1/season', plannedLineup);

        expect(screen.getByText('No innings played yet')).toBeOnTheScreen();
    });
});
