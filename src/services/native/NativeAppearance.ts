import { useEffect } from 'react';
import { Appearance } from 'react-native';

import { selectSettings, useAppSelector } from '../../state';

/** Makes the keyboard, the share sheet and the date dialog follow the theme from Settings. */
export function NativeAppearance(): null {
    const themeSetting = useAppSelector((state) => selectSettings(state).theme);
    useEffect(() => Appearance.setColorScheme(themeSetting === 'system' ? 'unspecified' : themeSetting), [themeSetting]);
    return null;
}
