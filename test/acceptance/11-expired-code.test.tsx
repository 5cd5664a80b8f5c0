import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { createEnvelope } from '../../src/domain/share';
import { buildTeam } from '../builders';
import { typeText } from '../interactions';
import { renderApp } from '../renderApp';

it('shows "Code not found or expired" for a code older than 7 days', async () => {
    const { adapters } = await renderApp({ path: '/import' });
    const envelope = createEnvelope({ teams: [buildTeam()], tags: [], players: [], lineups: [] });
    const { code } = await adapters.shareApi.createShare(envelope, 'token');
    jest.setSystemTime(addDays(Date.now(), 8));

    await typeText('Four-digit code', code);

    expect(screen.getByText('Code not found or expired')).toBeOnTheScreen();
});
