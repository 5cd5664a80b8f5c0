import { screen } from '@testing-library/react-native';

import { selectPlayers } from '../../src/state';
import { LIGHT_COLORS } from '../../src/styles/colors';
import { buildTeam } from '../builders';
import { pressButton } from '../interactions';
import { renderApp } from '../renderApp';

const CSV = 'name,number,position,tags\nKen Ota,7,SS/2B,Captain\nMia Torres,00,CF,\n,15,LF,\nNoah Kim,18,1,\n';

describe('acceptance check 9: CSV import', () => {
    it('shows the row without a name in red and saves the three valid rows', async () => {
        const app = await renderApp({ records: { teams: [buildTeam()] }, path: '/players' });
        const bytes = Uint8Array.from(Buffer.from(CSV));
        app.adapters.filePicker.pickFile.mockResolvedValue({
            name: 'roster.csv',
            byteCount: bytes.length,
            readBytes: async () => bytes,
        });

        await pressButton('Bulk import');
        await pressButton(/Choose a file/);

        expect(screen.getByTestId('invalid-row')).toHaveStyle({ backgroundColor: LIGHT_COLORS.errorContainer });
        expect(screen.getByText('Add a name to import this row')).toBeOnTheScreen();

        await pressButton('Import 3 players');

        expect(app.getPathname()).toBe('/players');
        expect(screen.getByText('Mia Torres')).toBeOnTheScreen();
        const restartedApp = await app.restart();
        expect(selectPlayers(restartedApp.getState())).toMatchObject([
            { name: 'Mia Torres', jerseyNumber: '00', positions: ['CF'], teamId: 'team-1' },
            { name: 'Ken Ota', jerseyNumber: '7', positions: ['SS', '2B'], teamId: 'team-1' },
            { name: 'Noah Kim', jerseyNumber: '18', positions: ['P'], teamId: 'team-1' },
        ]);
    });
});
