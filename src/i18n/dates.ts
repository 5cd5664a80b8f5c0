import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from '../domain/records';

export const DATE_LOCALES = { en: enUS, ja };

const DATE_PATTERNS = {
    monthDay: { en: 'MMM d', ja: 'M月d日' },
    weekdayMonthDay: { en: 'EEE, MMM d', ja: 'M月d日(E)' },
    yearMonthDay: { en: 'MMM d, yyyy', ja: 'yyyy年M月d日' },
    fullDate: { en: 'EEE, MMM d, yyyy', ja: 'yyyy年M月d日(E)' },
    time: { en: 'h:mm a', ja: 'H:mm' },
    dateTime: { en: 'EEE, MMM d, h:mm a', ja: 'M月d日(E) H:mm' },
};

/** Formats a timestamp or a `yyyy-MM-dd` date. `parseISO` reads the latter as local time, where `new Date` would use UTC. */
export function formatDate(isoDate: string, pattern: keyof typeof DATE_PATTERNS, language: Language): string {
    return format(parseISO(isoDate), DATE_PATTERNS[pattern][language], { locale: DATE_LOCALES[language] });
}

/** Returns the local calendar day of `date` as `yyyy-MM-dd`. */
export function formatIsoDate(date: Date): string {
    return format(date, 'yyyy-MM-dd');
}
