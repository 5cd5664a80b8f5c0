import type { TFunction } from 'i18next';

import type { Language, Player, TagColor } from '../../domain/records';
import type { ImportItem, ImportPlan, LineupVersion, Resolution } from '../../domain/share';
import { formatLineupSummary } from '../../i18n/lineupSummary';
import { RECORD_KINDS, type RecordKind } from './format';

interface RecordText {
    title: string;
    description?: string;
    /** What the chosen resolution does, or the empty string when that is obvious. */
    outcome: string;
    version?: LineupVersion;
    tagColor?: TagColor;
}

export interface PreviewRow {
    /** The record's id in the payload. */
    id: string;
    kind: RecordKind;
    isFirst: boolean;
    isLast: boolean;
    /** Null when the record has no conflict. */
    resolution: Resolution | null;
    /** A function, so that a large backup formats only the rows on screen. */
    getText: () => RecordText;
}

/** Conflicts come first, since they are the rows that take a choice. */
function createRows<Item extends { id: string }>(
    kind: RecordKind,
    items: ImportItem<Item>[],
    getText: (item: ImportItem<Item>) => RecordText
): PreviewRow[] {
    return [...items.filter(({ conflict }) => conflict), ...items.filter(({ conflict }) => !conflict)].map((item, index) => ({
        id: item.record.id,
        kind,
        isFirst: index === 0,
        isLast: index === items.length - 1,
        resolution: item.conflict?.resolution ?? null,
        getText: () => getText(item),
    }));
}

export function createPreviewRows(t: TFunction, language: Language, plan: ImportPlan): PreviewRow[] {
    const teamNames = new Map(plan.teams.map(({ record, addedRecord }) => [record.id, (addedRecord ?? record).name]));

    function formatNewName(name: string, newName = name): string {
        return newName === name ? '' : t('share.preview.addedAs', { name: newName });
    }

    function formatNumberDifference({ record, conflict }: ImportItem<Player>): string {
        const number = conflict?.existingRecord.jerseyNumber ?? record.jerseyNumber;
        if (number === record.jerseyNumber) {
            return '';
        }
        return number === '' ? t('share.preview.localNoNumber') : t('share.preview.localNumber', { number });
    }

    const rowsByKind: Record<RecordKind, PreviewRow[]> = {
        lineups: createRows('lineups', plan.lineups, ({ record, addedRecord }) => ({
            title: record.title,
            description: formatLineupSummary(t, language, teamNames.get(record.teamId) ?? '', record),
            outcome: formatNewName(record.title, addedRecord?.title),
            version: plan.lineupVersions.get(record),
        })),
        teams: createRows('teams', plan.teams, ({ record, addedRecord }) => ({
            title: record.name,
            outcome: addedRecord ? formatNewName(record.name, addedRecord.name) : t('share.preview.joinsTeam'),
        })),
        players: createRows('players', plan.players, (item) => {
            const { name, jerseyNumber, teamId } = item.record;
            return {
                title: jerseyNumber === '' ? name : `#${jerseyNumber} ${name}`,
                description: [teamNames.size > 1 && teamNames.get(teamId), formatNumberDifference(item)].filter(Boolean).join('\n'),
                outcome: formatNewName(name, item.addedRecord?.name),
            };
        }),
        tags: createRows('tags', plan.tags, ({ record, addedRecord }) => ({
            title: record.name,
            outcome: formatNewName(record.name, addedRecord?.name),
            tagColor: record.color,
        })),
    };
    return RECORD_KINDS.flatMap((kind) => rowsByKind[kind]);
}
