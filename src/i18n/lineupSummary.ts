import type { TFunction } from 'i18next';

import type { Language, Lineup } from '../domain/records';
import { formatDate } from './dates';

/** Returns a line such as "Hawks vs Bears · Sat, Apr 10". */
export function formatLineupSummary(t: TFunction, language: Language, team: string, { opponent, gameDate }: Lineup): string {
    const matchup = opponent ? t('common.matchup', { team, opponent }) : team;
    return gameDate ? `${matchup} · ${formatDate(gameDate, 'weekdayMonthDay', language)}` : matchup;
}
