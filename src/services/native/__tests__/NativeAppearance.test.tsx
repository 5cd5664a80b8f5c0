import { render } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import { createSeededStorage } from '../../../../test/createSeededStorage';
import { createFakeAdapters } from '../../../../test/fakes/adapters';
import { flushUpdates } from '../../../../test/interactions';
import { DataProviders } from '../../../components/shell/DataProviders';
import { NativeAppearance } from '../NativeAppearance';

jest.useFakeTimers();

it.each([
    ['dark', 'dark'],
    ['system', 'unspecified'],
] as const)('passes the %s theme to the system as %s', async (theme, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockClear();

    render(
        <DataProviders adapters={{ ...createFakeAdapters(), storage: createSeededStorage({ settings: { theme } }) }}>
            <NativeAppearance />
        </DataProviders>
    );
    await flushUpdates();

    expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
