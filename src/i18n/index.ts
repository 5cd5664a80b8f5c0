import { createInstance, type i18n } from 'i18next';

import type { Language } from '../domain/records';
import { DATE_LOCALES } from './dates';
import * as english from './en';
import * as japanese from './ja';

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof english };
    }
}

// Hermes has no `Intl.PluralRules`, so i18next applies English rules there and both languages define `_one` and `_other`.
const TRANSLATIONS: Record<Language, typeof english> = { en: english, ja: japanese };

export function createI18n(language: Language): i18n {
    const instance = createInstance();
    void instance.init({
        lng: language,
        resources: { [language]: { translation: TRANSLATIONS[language] } },
        initAsync: false,
        // Native text needs no escaping; printable documents escape the whole translated string.
        interpolation: { escapeValue: false },
    });
    // i18next's own ordinal suffixes need `Intl.PluralRules`.
    instance.services.formatter?.add('ordinal', (value: number) => DATE_LOCALES[language].localize.ordinalNumber(value));
    return instance;
}
