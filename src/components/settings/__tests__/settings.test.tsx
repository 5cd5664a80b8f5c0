import { screen } from '@testing-library/react-native';

import { pressControl } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';
import { DEFAULT_SETTINGS } from '../../../domain/records';
import { selectSettings } from '../../../state';

it('keeps the settings after a restart', async () => {
    const app = await renderApp({ path: '/settings' });

    await pressControl('radio', 'Dark');
    await pressControl('switch', /Use a DH/);
    await pressControl('radio', 'Numbers');
    const restartedApp = await app.restart();

    expect(selectSettings(restartedApp.getState())).toMatchObject({ theme: 'dark', defaultDh: true, labelStyle: 'numbers' });
});

it('offers kanji labels once the language is Japanese', async () => {
    await renderApp({ path: '/settings' });

    await pressControl('radio', '日本語');

    expect(screen.getByRole('radio', { name: '漢字' })).toBeOnTheScreen();
});

it('shows a stored kanji style as letters in English', async () => {
    await renderApp({ path: '/settings', records: { settings: { ...DEFAULT_SETTINGS, labelStyle: 'kanji' } } });

    expect(screen.getByRole('radio', { name: 'Letters' })).toBeChecked();
    expect(screen.queryByRole('radio', { name: 'Kanji' })).toBeNull();
});
