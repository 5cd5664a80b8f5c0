import { useLocales } from 'expo-localization';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import type { Language } from '../../domain/records';
import { LanguageContext } from '../../hooks/useLanguage';
import { createI18n } from '../../i18n';
import { selectSettings, useAppSelector } from '../../state';
import { createTheme } from '../../styles/theme';

/** Returns the language from Settings, or else the first system language that the app has. */
function useSelectedLanguage(): Language {
    const setting = useAppSelector((state) => selectSettings(state).language);
    const locales = useLocales();
    if (setting !== 'system') {
        return setting;
    }
    const locale = locales.find(({ languageCode }) => languageCode === 'en' || languageCode === 'ja');
    return locale?.languageCode === 'ja' ? 'ja' : 'en';
}

/** Provides the theme and the language that Settings and the system select. */
export function AppearanceProviders({ children }: { children: ReactNode }): ReactElement {
    const themeSetting = useAppSelector((state) => selectSettings(state).theme);
    const systemScheme = useColorScheme();
    const language = useSelectedLanguage();
    const isDark = (themeSetting === 'system' ? systemScheme : themeSetting) === 'dark';
    const theme = useMemo(() => createTheme(isDark, language), [isDark, language]);
    const i18n = useMemo(() => createI18n(language), [language]);

    return (
        <LanguageContext value={language}>
            <I18nextProvider i18n={i18n}>
                <PaperProvider theme={theme}>{children}</PaperProvider>
            </I18nextProvider>
        </LanguageContext>
    );
}
