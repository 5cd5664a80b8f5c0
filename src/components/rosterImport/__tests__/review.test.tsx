import { fireEvent, screen } from '@testing-library/react-native';

import { buildPlayer, buildTag, buildTeam } from '../../../../test/builders';
import type { StorageSeed } from '../../../../test/createSeededStorage';
import { flushUpdates, pressButton, pressControl, typeText } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';
import { MAX_FILE_BYTES } from '../../../domain/roster/types';
import { selectPlayers, selectTags, selectTeams } from '../../../state';
import * as Card from '../../common/Card';

const PATH = '/players/import';

async function reviewText(text: string, records: StorageSeed = { teams: [buildTeam()] }, path = PATH) {
    const app = await renderApp({ records, path });
    await typeText('Roster text', text);
    await pressButton('Review players');
    return app;
}

function buildLongRoster(rowCount: number): string {
    return Array.from({ length: rowCount }, (_, index) => `Player ${index + 1},${index},SS`).join('\n');
}

async function scrollTable(y: number): Promise<void> {
    fireEvent.scroll(screen.getByTestId('review-table'), {
        nativeEvent: {
            contentOffset: { x: 0, y },
            contentSize: { width: 390, height: 30_000 },
            layoutMeasurement: { width: 390, height: 844 },
        },
    });
    await flushUpdates(500);
}

describe('choosing a source', () => {
    it('refuses a file over the size limit without reading it', async () => {
        const app = await renderApp({ path: PATH });
        const readBytes = jest.fn();
        app.adapters.filePicker.pickFile.mockResolvedValue({ name: 'big.csv', byteCount: MAX_FILE_BYTES + 1, readBytes });

        await pressButton(/Choose a file/);

        expect(screen.getByText(/up to 5 MB/)).toBeOnTheScreen();
        expect(readBytes).not.toHaveBeenCalled();
    });

    it('says when a file does not open', async () => {
        const app = await renderApp({ path: PATH });
        app.adapters.filePicker.pickFile.mockRejectedValue(new Error('The provider is offline'));

        await pressButton(/Choose a file/);

        expect(screen.getByText('The file did not open')).toBeOnTheScreen();
    });

    it('names the row limit and keeps the pasted text', async () => {
        await reviewText(buildLongRoster(501));

        expect(screen.getByText(/up to 500 rows/)).toBeOnTheScreen();
        expect(screen.getByLabelText('Roster text')).toHaveDisplayValue(/Player 501/);
    });
});

describe('the review table', () => {
    it('ticks a row once its error is corrected', async () => {
        await reviewText('Ken Ota,7,SS\n,15,LF');

        await typeText('Name, row 2', 'Ava Reyes');

        expect(screen.getByRole('checkbox', { name: 'Import row 2' })).toBeChecked();
        expect(screen.getByRole('button', { name: 'Import 2 players' })).toBeEnabled();
    });

    it('saves only the ticked rows', async () => {
        const app = await reviewText('Ken Ota,7,SS\nAva Reyes,15,LF');

        await pressControl('checkbox', 'Import row 1');
        await pressButton('Import 1 player');

        expect(selectPlayers(app.getState())).toMatchObject([{ name: 'Ava Reyes' }]);
    });

    it('flags and unticks a player who is on the team that the link names', async () => {
        const teams = [buildTeam({ id: 'team-2', name: 'Bears' }), buildTeam()];
        await reviewText('KEN OTA,7,SS\nAva Reyes,15,LF', { teams, players: [buildPlayer()] }, `${PATH}?teamId=team-1`);

        expect(screen.getByText('Already on Hawks')).toBeOnTheScreen();
        expect(screen.getByRole('checkbox', { name: 'Import row 1' })).not.toBeChecked();
    });

    it('selects all valid rows, and then none', async () => {
        await reviewText('Ken Ota,7\nAva Reyes,15\n,9', { teams: [buildTeam()], players: [buildPlayer()] });

        await pressControl('checkbox', 'Select all');
        expect(screen.getByRole('button', { name: 'Import 2 players' })).toBeEnabled();

        await pressControl('checkbox', 'Select all');
        expect(screen.getByRole('button', { name: 'Import 0 players' })).toBeDisabled();
    });

    it('creates each new tag once and reuses existing tags', async () => {
        const app = await reviewText('Ken Ota,7,SS,Rookie/pitchers\nAva Reyes,15,LF,rookie', {
            teams: [buildTeam()],
            tags: [buildTag()],
        });

        await pressButton('Import 2 players');

        const tags = selectTags(app.getState());
        expect(tags.map(({ name }) => name)).toEqual(['Pitchers', 'Rookie']);
        expect(selectPlayers(app.getState()).map(({ tagIds }) => tagIds)).toEqual([[tags[1].id, 'tag-1'], [tags[1].id]]);
    });

    it('asks for a team, which can be created there', async () => {
        const app = await reviewText('Ken Ota,7,SS', {});

        await pressButton('Import 1 player');
        await typeText('Team name', 'Otters');
        await pressButton('Add team');
        await pressButton('Import 1 player');

        const [team] = selectTeams(app.getState());
        expect(team.name).toBe('Otters');
        expect(selectPlayers(app.getState())).toMatchObject([{ name: 'Ken Ota', teamId: team.id }]);
    });

    it('keeps edits when a column gets another role', async () => {
        await reviewText('Name,Kit\nKen Ota,7');
        await typeText('Name, row 1', 'Kenji Ota');

        await pressButton('Columns');
        await pressButton(/Kit/);
        await pressControl('radio', 'Number');
        await pressButton('Done');

        expect(screen.getByLabelText('Number, row 1')).toHaveDisplayValue('7');
        expect(screen.getByLabelText('Name, row 1')).toHaveDisplayValue('Kenji Ota');
    });

    it('swaps the first and last names of unlabelled columns', async () => {
        const app = await reviewText('Ota,Ken,7\nReyes,Ava,15');
        expect(screen.getByText(/Is Ota the first name and Ken the last/)).toBeOnTheScreen();

        await pressButton('Swap');
        await pressButton('Import 2 players');

        expect(selectPlayers(app.getState())).toMatchObject([{ name: 'Ken Ota' }, { name: 'Ava Reyes' }]);
    });

    it.each(['Last,First,No\nOta,Ken,7', '太田,健,7', 'Ken Ota,7'])('does not ask for the name order of %j', async (text) => {
        await reviewText(text);

        expect(screen.getByLabelText('Number, row 1')).toHaveDisplayValue('7');
        expect(screen.queryByRole('button', { name: 'Swap' })).not.toBeOnTheScreen();
    });

    it('saves the details of a row', async () => {
        const app = await reviewText('Ken Ota,7,SS');

        await pressButton('More details, row 1');
        await typeText('Name reading', 'OH-tah');
        await pressControl('radio', 'Switch');
        await pressButton('Done');
        await pressButton('Import 1 player');

        expect(selectPlayers(app.getState())).toMatchObject([{ nameReading: 'OH-tah', bats: 'S' }]);
    });

    it('adds a line that was taken for a title', async () => {
        await reviewText('Ken Ota\nBrandon League');

        await pressButton('Add “Brandon League” as a player');

        expect(screen.getByLabelText('Name, row 2')).toHaveDisplayValue('Brandon League');
    });

    it('goes back to the pasted text without asking when nothing was edited', async () => {
        await reviewText('Ken Ota,7,SS');

        await pressButton('Back');

        expect(screen.getByLabelText('Roster text')).toHaveDisplayValue('Ken Ota,7,SS');
    });

    it('asks before leaving with edits', async () => {
        await reviewText('Ken Ota,7,SS');
        await typeText('Number, row 1', '8');

        await pressButton('Back');
        await pressButton('Keep editing');
        await flushUpdates(500);

        expect(screen.getByLabelText('Number, row 1')).toHaveDisplayValue('8');
    });
});

describe('a review of 500 rows', () => {
    it('renders one row for a keystroke', async () => {
        const cardRow = jest.spyOn(Card, 'CardRow');
        await reviewText(buildLongRoster(500));
        // The list mounts its off-screen rows over the following frames.
        await flushUpdates(1000);
        cardRow.mockClear();

        await typeText('Name, row 3', 'Ken');

        expect(cardRow.mock.calls.filter(([{ testID }]) => testID === 'valid-row')).toHaveLength(1);
        cardRow.mockRestore();
    });

    it('keeps an edit after scrolling away and back', async () => {
        await reviewText(buildLongRoster(500));
        await typeText('Name, row 3', 'Ken Ota');

        await scrollTable(20_000);
        expect(screen.queryByDisplayValue('Ken Ota')).not.toBeOnTheScreen();

        await scrollTable(0);
        expect(screen.getByLabelText('Name, row 3')).toHaveDisplayValue('Ken Ota');
    });
});
