import { readFileSync } from 'node:fs';
import path from 'node:path';

import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildFullLineup, buildRoster, buildTag, buildTeam } from '../../../../test/builders';
import type { StorageSeed } from '../../../../test/createSeededStorage';
import { doubleTapButton, pressButton, pressControl, typeText } from '../../../../test/interactions';
import { renderApp, type RenderedApp } from '../../../../test/renderApp';
import { FORMAT_VERSION } from '../../../domain/records';
import { createEnvelope, MAX_BACKUP_BYTES } from '../../../domain/share';
import { ShareApiError } from '../../../services/shareApiTypes';
import { selectLineups, selectPlayers, selectTags, selectTeams } from '../../../state';

const RECORDS = { teams: [buildTeam()], tags: [buildTag()], players: buildRoster(9), lineups: [buildFullLineup()] };
const FIXTURE_BYTES = Uint8Array.from(readFileSync(path.join(__dirname, '../../../../test/fixtures/format-1/backup.json')));

function getNames({ getState }: RenderedApp) {
    const state = getState();
    return {
        teams: selectTeams(state).map(({ name }) => name),
        tags: selectTags(state).map(({ name }) => name),
        playerCount: selectPlayers(state).length,
        lineups: selectLineups(state).map(({ title }) => title),
    };
}

describe('import by code', () => {
    /** Opens the screen from the lineups, with `envelope` shared under the code 4072. */
    async function openImport(records: StorageSeed = {}, envelope = createEnvelope(RECORDS)) {
        const app = await renderApp({ records });
        app.adapters.shareApi.drawCode = () => '4072';
        await app.adapters.shareApi.createShare(envelope, 'token');
        await pressButton('Import by code');
        return app;
    }

    function enterCode(text = '4072') {
        return typeText('Four-digit code', text);
    }

    it('previews counts and titles for a pasted full-width code, and changes nothing yet', async () => {
        const app = await openImport();

        await enterCode('コード ４０７２');

        expect(screen.getByLabelText('9 players')).toBeOnTheScreen();
        expect(screen.getByText('Spring opener')).toBeOnTheScreen();
        expect(selectTeams(app.getState())).toEqual([]);
    });

    it('opens the one imported lineup from the confirmation', async () => {
        const app = await openImport();
        await enterCode();
        await pressButton('Import');

        await pressButton('Open');

        expect(app.getPathname()).toBe(`/lineup/${selectLineups(app.getState())[0].id}`);
    });

    it('adds the records once for a double tap', async () => {
        const app = await openImport();
        await enterCode();

        await doubleTapButton('Import');

        expect(getNames(app)).toMatchObject({ teams: ['Hawks'], playerCount: 9, lineups: ['Spring opener'] });
    });

    it('shows the players after an import with no lineup', async () => {
        const app = await openImport({}, createEnvelope({ ...RECORDS, lineups: [] }));
        await enterCode();

        await pressButton('Import');

        expect(app.getPathname()).toBe('/players');
    });

    it('reports that every record already exists', async () => {
        await openImport(RECORDS);

        await enterCode();

        expect(screen.getByText('You already have everything here.')).toBeOnTheScreen();
    });

    it('keeps both of one conflict and skips the others', async () => {
        const app = await openImport(RECORDS);
        await enterCode();

        fireEvent.press(within(screen.getByLabelText('Spring opener')).getByRole('radio', { name: 'Keep both' }));
        await pressButton('Import');

        expect(getNames(app)).toEqual({
            teams: ['Hawks'],
            tags: ['Pitchers'],
            playerCount: 9,
            lineups: ['Spring opener', 'Spring opener (2)'],
        });
    });

    it('keeps both of all conflicts', async () => {
        const app = await openImport(RECORDS);
        await enterCode();

        await pressControl('radio', 'Keep both for all');
        await pressButton('Import');

        expect(getNames(app)).toMatchObject({ teams: ['Hawks', 'Hawks (2)'], tags: ['Pitchers', 'Pitchers (2)'], playerCount: 18 });
    });

    it('retries the same code after the connection is restored', async () => {
        const { adapters } = await openImport();
        adapters.shareApi.isOffline = true;
        await enterCode();
        expect(screen.getByText('Connection needed')).toBeOnTheScreen();

        adapters.shareApi.isOffline = false;
        await pressButton('Try again');

        expect(screen.getByText('Review import')).toBeOnTheScreen();
    });

    it.each([
        [new ShareApiError(429, 1450), /Try again in 25 minutes/],
        [new ShareApiError(503), 'Import did not go through'],
    ])('explains "%s"', async (error, expectedText) => {
        const { adapters } = await openImport();
        jest.spyOn(adapters.shareApi, 'getShare').mockRejectedValue(error);

        await enterCode();

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it.each([
        ['Update Nineup to open this', { schemaVersion: FORMAT_VERSION + 1, payload: RECORDS }],
        ['This data is damaged', createEnvelope({ ...RECORDS, teams: [] })],
    ])('shows "%s" and changes nothing', async (expectedTitle, envelope) => {
        const app = await openImport({}, envelope);
        const initialState = app.getState();

        await enterCode();

        expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
        expect(app.getState()).toBe(initialState);
    });

    it('adds nothing when one lineup is too large to store', async () => {
        const inningPlan = {
            inningCount: 6,
            futureInnings: [],
            availability: {},
            locks: Array(20_000).fill({ inning: 2, playerId: 'player-1' }),
        };
        const lineups = [buildFullLineup(undefined, { battingFormat: 'everyone', inningPlan })];
        const app = await openImport({}, createEnvelope({ ...RECORDS, lineups }));
        await enterCode();

        await pressButton('Import');

        expect(screen.getByText('This data is damaged')).toBeOnTheScreen();
        expect(selectTeams(app.getState())).toEqual([]);
    });
});

describe('a backup file', () => {
    async function openFile({ adapters }: RenderedApp, bytes: Uint8Array, byteCount = bytes.length) {
        const readBytes = jest.fn(async () => bytes);
        adapters.filePicker.pickFile.mockResolvedValue({ name: 'backup.json', byteCount, readBytes });
        await pressButton('Open backup file');
        return readBytes;
    }

    it('transfers every record to another device while offline', async () => {
        const source = await renderApp({ records: RECORDS, path: '/settings' });
        source.adapters.shareApi.isOffline = true;
        await pressButton(/^Backup/);
        expect(screen.getByText('Change history and settings are not included.')).toBeOnTheScreen();
        await pressButton('Save backup file');
        const [[fileName, text]] = source.adapters.fileSharing.writeTextFile.mock.calls;
        expect(source.adapters.fileSharing.shareFile).toHaveBeenCalledWith({
            uri: `file:///cache/${fileName}`,
            mimeType: 'application/json',
        });
        screen.unmount();

        const target = await renderApp({ path: '/backup' });
        await openFile(target, new TextEncoder().encode(text));
        await pressButton('Import');

        expect(getNames(await target.restart())).toEqual(getNames(source));
    });

    it('is shared once for a double tap', async () => {
        const { adapters } = await renderApp({ records: RECORDS, path: '/backup' });

        await doubleTapButton('Save backup file');

        expect(adapters.fileSharing.shareFile).toHaveBeenCalledTimes(1);
    });

    it('is picked once for a double tap', async () => {
        const { adapters } = await renderApp({ path: '/backup' });

        await doubleTapButton('Open backup file');

        expect(adapters.filePicker.pickFile).toHaveBeenCalledTimes(1);
    });

    it('of format 1 is imported whole', async () => {
        const app = await renderApp({ path: '/backup' });

        await openFile(app, FIXTURE_BYTES);
        await pressButton('Import');

        expect(getNames(app)).toEqual({
            teams: ['Hawks'],
            tags: ['Pitchers'],
            playerCount: 11,
            lineups: ['Rotation day', 'Spring opener'],
        });
    });

    it('above 20 MB is refused without being read', async () => {
        const readBytes = await openFile(await renderApp({ path: '/backup' }), FIXTURE_BYTES, MAX_BACKUP_BYTES + 1);

        expect(screen.getByText('This file is too large')).toBeOnTheScreen();
        expect(readBytes).not.toHaveBeenCalled();
    });

    it('that cannot be read is reported', async () => {
        const { adapters } = await renderApp({ path: '/backup' });
        adapters.filePicker.pickFile.mockRejectedValue(new Error('The provider is unavailable.'));

        await pressButton('Open backup file');

        expect(screen.getByText('The file did not open')).toBeOnTheScreen();
    });

    it('that cannot be written is reported', async () => {
        const { adapters } = await renderApp({ records: RECORDS, path: '/backup' });
        adapters.fileSharing.writeTextFile.mockRejectedValue(new Error('The disk is full.'));

        await pressButton('Save backup file');

        expect(screen.getByText('The backup was not saved')).toBeOnTheScreen();
    });
});
