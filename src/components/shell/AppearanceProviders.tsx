import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { useLanguage } from '../../hooks/useLanguage';
import { createI18n } from '../../i18n';
import { selectSettings, useAppSelector } from '../../state';
import { createTheme } from '../../styles/theme';

/** Provides the theme and the language that Settings and the system select. */
export function AppearanceProviders({ children }: { children: ReactNode }): ReactElement {
    const themeSetting = useAppSelector((state) => selectSettings(state).theme);
    const systemScheme = useColorScheme();
    const language = useLanguage();
    const isDark = (themeSetting === 'system' ? systemScheme : themeSetting) === 'dark';
    const theme = useMemo(() => createTheme(isDark, language), [isDark, language]);
    const i18n = useMemo(() => createI18n(language), [language]);

    return (
        <I18nextProvider i18n={i18n}>
            <PaperProvider theme={theme}>{children}</PaperProvider>
        </I18nextProvider>
    );
}
