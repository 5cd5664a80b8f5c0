import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { TFunction } from 'i18next';

import type { Language } from '../../domain/records';
import { formatDate } from '../../i18n/dates';

const MINUTES_PER_HOUR = 60;
const DAYS_PER_YEAR = 365;

/** An `updatedAt` later than `now` reads as "just now". */
export function formatEditedTime(updatedAt: string, now: number, t: TFunction, language: Language): string {
    const minuteCount = differenceInMinutes(now, updatedAt);
    if (minuteCount < 1) {
        return t('lineups.edited.now');
    }
    if (minuteCount < MINUTES_PER_HOUR) {
        return t('lineups.edited.minutes', { minuteCount });
    }
    const dayCount = differenceInCalendarDays(now, updatedAt);
    if (dayCount === 0) {
        return t('lineups.edited.hours', { hourCount: Math.floor(minuteCount / MINUTES_PER_HOUR) });
    }
    if (dayCount === 1) {
        return t('lineups.edited.yesterday');
    }
    return t('lineups.edited.date', {
        date: formatDate(updatedAt, dayCount < DAYS_PER_YEAR ? 'monthDay' : 'yearMonthDay', language),
    });
}
