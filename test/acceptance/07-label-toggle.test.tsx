import { buildFullLineup, buildRoster, buildTeam } from '../builders';
import { pressButton, pressControl } from '../interactions';
import { renderApp } from '../renderApp';

it('prints positions as 1 to 9 on the member-sheet PDF when numbers are selected', async () => {
    const players = buildRoster(9);
    const records = { teams: [buildTeam()], players, lineups: [buildFullLineup(players)] };
    const app = await renderApp({ records, path: '/lineup/lineup-1' });

    await pressButton('Share or print');
    await pressControl('radio', 'Lineup card');
    await pressControl('radio', 'Numbers');
    await pressButton('Share PDF');

    const [[{ html }]] = app.adapters.printer.createPdf.mock.calls;
    const cells = html.split(/(?:<[^>]+>)+/);
    const positionLabels = players.map(({ name }) => cells[cells.indexOf(name) + 1]);
    expect(positionLabels).toEqual(['1', '2', '3', '4', '5', '6', '7', '8', '9']);
});
