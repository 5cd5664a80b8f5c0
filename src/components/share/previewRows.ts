import type { TFunction } from 'i18next';

import type { Language, Lineup, Player, TagColor } from '../../domain/records';
import type { ImportItem, ImportPlan, Resolution } from '../../domain/share';
import { formatLineupSummary } from '../../i18n/lineupSummary';
import { RECORD_KINDS, type RecordKind } from './format';

export interface RecordText {
    title: string;
    /** Empty lines are not shown. */
    lines: string[];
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

    function formatVersion(lineup: Lineup): string {
        const version = plan.lineupVersions.get(lineup);
        return version ? t(`share.preview.versions.${version}`) : '';
    }

    const rowsByKind: Record<RecordKind, PreviewRow[]> = {
        lineups: createRows('lineups', plan.lineups, ({ record, addedRecord }) => ({
            title: record.title,
            lines: [
                formatLineupSummary(t, language, teamNames.get(record.teamId) ?? '', record),
                formatVersion(record),
                formatNewName(record.title, addedRecord?.title),
            ],
        })),
        teams: createRows('teams', plan.teams, ({ record, addedRecord }) => ({
            title: record.name,
            lines: [addedRecord ? formatNewName(record.name, addedRecord.name) : t('share.preview.joinsTeam')],
        })),
        players: createRows('players', plan.players, (item) => {
            const { name, jerseyNumber, teamId } = item.record;
            return {
                title: jerseyNumber === '' ? name : `#${jerseyNumber} ${name}`,
                lines: [teamNames.get(teamId) ?? '', formatNumberDifference(item), formatNewName(name, item.addedRecord?.name)],
            };
        }),
        tags: createRows('tags', plan.tags, ({ record, addedRecord }) => ({
            title: record.name,
            lines: [formatNewName(record.name, addedRecord?.name)],
            tagColor: record.color,
        })),
    };
    return RECORD_KINDS.flatMap((kind) => rowsByKind[kind]);
}
