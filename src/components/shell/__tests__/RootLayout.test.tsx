import { screen } from '@testing-library/react-native';

import { createSeededStorage } from '../../../../test/createSeededStorage';
import { pressButton } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';

it('leads from an unknown route to the lineups', async () => {
    const app = await renderApp({ path: '/missing' });

    await pressButton('Go to lineups');

    expect(app.getPathname()).toBe('/');
});

it('opens the app after a failed load is retried', async () => {
    const storage = createSeededStorage();
    storage.shouldFail = () => true;
    await renderApp({ adapters: { storage } });
    storage.shouldFail = () => false;

    await pressButton('Try again');

    expect(screen.getByRole('tab', { name: 'Lineups' })).toBeSelected();
});

it('uses the language from the stored settings', async () => {
    await renderApp({ records: { settings: { language: 'ja' } } });

    expect(screen.getByRole('tab', { name: 'オーダー' })).toBeOnTheScreen();
});
