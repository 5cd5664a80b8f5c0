import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildFullLineup, buildRoster, buildTeam } from '../../../../test/builders';
import type { StorageSeed } from '../../../../test/createSeededStorage';
import { createFakeShareApi } from '../../../../test/fakes/shareApi';
import { doubleTapButton, pressButton, pressControl } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';
import { extractCodeDigits } from '../../../domain/share';
import { ShareApiError } from '../../../services/shareApiTypes';
import { selectActiveShares } from '../../../state';

const RECORDS = { teams: [buildTeam()], players: buildRoster(13), lineups: [buildFullLineup()] };

function openExport(path = '/export?lineupId=lineup-1', records: StorageSeed = RECORDS) {
    const shareApi = createFakeShareApi();
    shareApi.drawCode = () => '4072';
    return renderApp({ records, path, adapters: { shareApi } });
}

async function createCode() {
    const app = await openExport();
    await pressButton('Export');
    return app;
}

async function stopSharing() {
    await pressButton('Stop sharing');
    // The dialog is modal, so its button is the only one left with this name.
    await pressButton('Stop sharing');
}

describe('the selection', () => {
    it('cannot be exported while empty', async () => {
        await openExport('/export');

        expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
    });

    it('shows the year of a game from an earlier season', async () => {
        await openExport('/export', { ...RECORDS, lineups: [buildFullLineup(undefined, { gameDate: '2021-04-10' })] });

        expect(screen.getByText('Hawks vs Bears · Sat, Apr 10, 2021')).toBeOnTheScreen();
    });

    it('starts with the team whose menu opened it', async () => {
        await openExport('/export?teamId=team-1');

        expect(screen.getByText('1 team, 13 players')).toBeOnTheScreen();
    });
});

describe('a new code', () => {
    it('is issued once for a double tap', async () => {
        const { getState, adapters } = await openExport();
        const createShare = jest.spyOn(adapters.shareApi, 'createShare');

        await doubleTapButton('Export');

        expect(createShare).toHaveBeenCalledTimes(1);
        expect(selectActiveShares(getState())).toHaveLength(1);
    });

    it('shows its expiry, its contents and who can import it', async () => {
        await createCode();

        expect(screen.getByText(/^Works until .* \(7 days\)$/)).toBeOnTheScreen();
        expect(screen.getByText('Spring opener')).toBeOnTheScreen();
        expect(screen.getByText('Hawks · 13 players')).toBeOnTheScreen();
        expect(screen.getByText(/^Anyone who enters this code can import/)).toBeOnTheScreen();
    });

    it('is announced digit by digit', async () => {
        await createCode();

        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Share code 4 0 7 2');
    });

    it('is copied', async () => {
        const { adapters } = await createCode();

        await pressButton('Copy');

        expect(adapters.copyText).toHaveBeenCalledWith('4072');
    });

    it('is sent in a message that the import field accepts whole', async () => {
        const { adapters } = await createCode();

        await pressButton('Send');

        expect(extractCodeDigits(adapters.fileSharing.shareText.mock.calls[0][0])).toBe('4072');
    });
});

describe('live codes', () => {
    it('stay listed after a restart, until sharing is stopped', async () => {
        const { adapters } = await (await createCode()).restart('/export');
        await pressControl('radio', 'Live codes (1)');

        await stopSharing();

        await expect(adapters.shareApi.getShare('4072')).rejects.toMatchObject({ status: 404 });
        expect(screen.queryByText(/Live codes/)).toBeNull();
    });

    it('stay listed when sharing cannot be stopped', async () => {
        const { adapters, getState } = await createCode();
        adapters.shareApi.isOffline = true;

        await stopSharing();

        expect(screen.getByText('Connection needed. The code still works.')).toBeOnTheScreen();
        expect(selectActiveShares(getState())).toHaveLength(1);
    });

    it('are removed when the server no longer has them', async () => {
        const { adapters, getState } = await createCode();
        adapters.shareApi.records.clear();

        await stopSharing();

        expect(selectActiveShares(getState())).toEqual([]);
    });

    it('are removed once expired', async () => {
        const share = {
            id: 'share-1',
            code: '4072',
            revokeToken: 'token',
            expiresAt: '2020-01-01T00:00:00Z',
            lineupTitles: [],
            teams: [],
        };

        const { getState } = await openExport('/export', { ...RECORDS, shares: [share] });

        expect(selectActiveShares(getState())).toEqual([]);
    });
});

describe('a failure', () => {
    it('offers a retry after five collisions', async () => {
        const { adapters } = await (await createCode()).restart('/export?teamId=team-1');
        await pressButton('Export');
        expect(screen.getByText('Export did not go through')).toBeOnTheScreen();

        adapters.shareApi.drawCode = () => '0001';
        await pressButton('Try again');

        expect(screen.getByLabelText('Share code 0 0 0 1')).toBeOnTheScreen();
    });

    it('goes back to the selection', async () => {
        const { adapters } = await renderApp({ records: RECORDS });
        adapters.shareApi.isOffline = true;
        await pressButton('Export');
        await pressButton('Select all');
        await pressButton('Export');

        await pressButton('Back');

        expect(screen.getByRole('checkbox', { name: /Spring opener/ })).toBeChecked();
    });

    it('says how long to wait after too many exports', async () => {
        const { adapters } = await openExport();
        jest.spyOn(adapters.shareApi, 'createShare').mockRejectedValue(new ShareApiError(429, 7000));

        await pressButton('Export');

        expect(screen.getByText(/Try again in 2 hours/)).toBeOnTheScreen();
    });

    it('refuses an oversized selection without sending it', async () => {
        const { adapters } = await openExport('/export?teamId=team-1', {
            teams: [buildTeam()],
            players: buildRoster(4500, { jerseyNumber: '' }),
        });
        const createShare = jest.spyOn(adapters.shareApi, 'createShare');

        await pressButton('Export');

        expect(screen.getByText(/This selection is \d+ KB, and a code holds 900 KB/)).toBeOnTheScreen();
        expect(createShare).not.toHaveBeenCalled();
    });

    it.each(['/export', '/import'])('offers a backup file on %s in a build with no server address', async (path) => {
        const shareApi = Object.assign(createFakeShareApi(), { isConfigured: false });
        const app = await renderApp({ path, adapters: { shareApi } });
        expect(screen.getByText('Share codes are not set up')).toBeOnTheScreen();

        await pressButton('Use a backup file');

        expect(app.getPathname()).toBe('/backup');
    });
});
