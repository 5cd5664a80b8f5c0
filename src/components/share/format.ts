import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { TFunction } from 'i18next';

import type { ActiveShare, Language } from '../../domain/records';
import type { SharePayload } from '../../domain/share';
import { DATE_LOCALES, formatDate } from '../../i18n/dates';

const MINUTE_MS = 60_000;

/** In display order. */
export const RECORD_KINDS = ['lineups', 'teams', 'players', 'tags'] as const;

export type RecordKind = (typeof RECORD_KINDS)[number];

/** Returns text such as "1 lineup, 13 players", or the empty string for no records. */
export function formatCounts(t: TFunction, records: SharePayload): string {
    return RECORD_KINDS.filter((kind) => records[kind].length > 0)
        .map((kind) => t(`share.counts.${kind}`, { count: records[kind].length }))
        .join(t('common.listSeparator'));
}

/** Returns text such as "7 days", and at least "1 minute". */
export function formatDuration(durationMs: number, language: Language, roundingMethod: 'round' | 'ceil'): string {
    return formatDistanceStrict(Math.max(durationMs, MINUTE_MS), 0, { locale: DATE_LOCALES[language], roundingMethod });
}

export function formatExpiry(t: TFunction, language: Language, expiresAt: string, now: number): string {
    return t('share.code.expiry', {
        date: formatDate(expiresAt, 'dateTime', language),
        duration: formatDuration(Date.parse(expiresAt) - now, language, 'round'),
    });
}

export function formatSharedTeam(t: TFunction, { name, playerCount }: ActiveShare['teams'][number]): string {
    return `${name} · ${t('common.playerCount', { count: playerCount })}`;
}

/** Spaces the digits, so that a screen reader says "4 0 7 2" and not "four thousand seventy-two". */
export function formatCodeLabel(t: TFunction, code: string): string {
    return t('share.code.label', { digits: [...code].join(' ') });
}
