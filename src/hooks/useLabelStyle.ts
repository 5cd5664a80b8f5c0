import type { LabelStyle } from '../domain/positions';
import type { Language } from '../domain/records';
import { selectSettings, useAppSelector } from '../state';
import { useLanguage } from './useLanguage';

/** The label styles that each language offers. */
export const LABEL_STYLES: Record<Language, LabelStyle[]> = {
    en: ['letters', 'numbers'],
    ja: ['letters', 'numbers', 'kanji'],
};

/** Returns the default label style from Settings, or `letters` when the app language does not offer that style. */
export function useLabelStyle(): LabelStyle {
    const labelStyle = useAppSelector((state) => selectSettings(state).labelStyle);
    return LABEL_STYLES[useLanguage()].includes(labelStyle) ? labelStyle : 'letters';
}
