import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

import type { Language, Lineup } from '../domain/records';
import { formatDate } from './dates';

/** Returns "Hawks vs Bears", or `team` alone when `opponent` is null or empty. */
export function formatMatchup(t: TFunction, team: string, opponent: string | null): string {
    return opponent ? t('common.matchup', { team, opponent }) : team;
}

/** Includes the year unless it is the year of `now`, in epoch milliseconds. */
export function formatGameDate(gameDate: string, language: Language, now: number = Date.now()): string {
    return formatDate(gameDate, isSameYear(parseISO(gameDate), now) ? 'weekdayMonthDay' : 'fullDate', language);
}

/** Returns a line such as "Hawks vs Bears · Sat, Apr 10". */
export function formatLineupSummary(t: TFunction, language: Language, team: string, { opponent, gameDate }: Lineup): string {
    const matchup = formatMatchup(t, team, opponent);
    return gameDate ? `${matchup} · ${formatGameDate(gameDate, language)}` : matchup;
}
