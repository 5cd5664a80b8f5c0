import { useLocales } from 'expo-localization';

import type { Language } from '../domain/records';
import { selectSettings, useAppSelector } from '../state';

/** Returns the language from Settings, or else the first system language that the app has. */
export function useLanguage(): Language {
    const setting = useAppSelector((state) => selectSettings(state).language);
    const locales = useLocales();
    if (setting !== 'system') {
        return setting;
    }
    const locale = locales.find(({ languageCode }) => languageCode === 'en' || languageCode === 'ja');
    return locale?.languageCode === 'ja' ? 'ja' : 'en';
}
