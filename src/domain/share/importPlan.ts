import type { Lineup, Player, Tag, Team } from '../records';
import { LINEUP_RULES, PLAYER_RULES, TAG_RULES, TEAM_RULES, type ConflictRules } from './conflictRules';
import { groupByKey } from './groupByKey';
import type { SharePayload } from './payload';

export type Resolution = 'skip' | 'keepBoth';

/** The user's choices, by the id that the record has in the payload. */
export type Resolutions = ReadonlyMap<string, Resolution>;

/** How a conflicting lineup compares with this device: already here, superseded by a later edit here, or not seen before. */
export type LineupVersion = 'same' | 'older' | 'different';

export interface ImportItem<Item> {
    record: Item;
    conflict: { existingRecord: Item; resolution: Resolution } | null;
    /** `record` as it will be added, still with the payload's ids; null when it is skipped. */
    addedRecord: Item | null;
}

export interface ImportPlan {
    teams: ImportItem<Team>[];
    tags: ImportItem<Tag>[];
    players: ImportItem<Player>[];
    lineups: ImportItem<Lineup>[];
    lineupVersions: Map<Lineup, LineupVersion>;
}

/** Pairs each record with at most one existing record and vice versa, so that "skip" never merges two players into one. */
function matchRecords<Item>(records: Item[], existingRecords: Item[], { matchKeys }: ConflictRules<Item>): Map<Item, Item> {
    const matches = new Map<Item, Item>();
    let candidates = existingRecords;
    for (const getKey of matchKeys) {
        const unmatchedRecords = records.filter((record) => !matches.has(record));
        if (unmatchedRecords.length === 0 || candidates.length === 0) {
            break;
        }
        const candidatesByKey = groupByKey(candidates, getKey);
        for (const record of unmatchedRecords) {
            const existingRecord = candidatesByKey.get(getKey(record))?.shift();
            if (existingRecord) {
                matches.set(record, existingRecord);
            }
        }
        candidates = [...candidatesByKey.values()].flat();
    }
    return matches;
}

/** Returns a function that numbers a record that would look like an existing one, such as "Hawks (2)". */
function createRenamer<Item>(records: Item[], existingRecords: Item[], rules: ConflictRules<Item>): (record: Item) => Item {
    const existingKeys = new Set(existingRecords.map(rules.getDisplayKey));
    const usedKeys = new Set([...existingKeys, ...records.map(rules.getDisplayKey)]);
    const lastCopyNumbers = new Map<string, number>();
    return (record) => {
        const key = rules.getDisplayKey(record);
        if (!existingKeys.has(key)) {
            return record;
        }
        let copyNumber = lastCopyNumbers.get(key) ?? 1;
        let copy = record;
        while (usedKeys.has(rules.getDisplayKey(copy))) {
            copyNumber += 1;
            copy = rules.addCopyNumber(record, copyNumber);
        }
        lastCopyNumbers.set(key, copyNumber);
        usedKeys.add(rules.getDisplayKey(copy));
        return copy;
    };
}

function planRecords<Item>(
    records: Item[],
    existingRecords: Item[],
    rules: ConflictRules<Item>,
    getResolution: (record: Item, existingRecord: Item) => Resolution
): ImportItem<Item>[] {
    const matches = matchRecords(records, existingRecords, rules);
    let renameRecord: ((record: Item) => Item) | undefined;
    return records.map((record) => {
        const existingRecord = matches.get(record);
        if (!existingRecord) {
            return { record, conflict: null, addedRecord: record };
        }
        const conflict = { existingRecord, resolution: getResolution(record, existingRecord) };
        if (conflict.resolution === 'skip') {
            return { record, conflict, addedRecord: null };
        }
        renameRecord ??= createRenamer(records, existingRecords, rules);
        return { record, conflict, addedRecord: renameRecord(record) };
    });
}

/** Returns the imported and the existing records of each team. Only a skipped team has existing records to conflict with. */
function splitByTeam<Item extends { teamId: string }>(
    teams: ImportItem<Team>[],
    records: Item[],
    existingRecords: Item[]
): [Item[], Item[]][] {
    const recordsByTeamId = groupByKey(records, ({ teamId }) => teamId);
    const existingRecordsByTeamId = groupByKey(existingRecords, ({ teamId }) => teamId);
    return teams.map(({ record, conflict }) => [
        recordsByTeamId.get(record.id) ?? [],
        conflict?.resolution === 'skip' ? (existingRecordsByTeamId.get(conflict.existingRecord.id) ?? []) : [],
    ]);
}

/** An import preserves both timestamps and every edit changes `updatedAt`, so the pair identifies one version of a lineup. */
function getVersionKey({ createdAt, updatedAt }: Lineup): string {
    return `${createdAt}/${updatedAt}`;
}

function compareVersions(lineup: Lineup, existingLineup: Lineup, existingVersionKeys: Set<string>): LineupVersion {
    if (existingVersionKeys.has(getVersionKey(lineup))) {
        return 'same';
    }
    const isOlder = Date.parse(lineup.updatedAt) < Date.parse(existingLineup.updatedAt);
    return isOlder && lineup.createdAt === existingLineup.createdAt ? 'older' : 'different';
}

/**
 * Decides what importing `payload` adds to `localRecords`. A conflict with no entry in `resolutions` is skipped, except a
 * lineup in a version that this device has not seen, which is kept so that the other coach's changes are not lost.
 */
export function planImport(payload: SharePayload, localRecords: SharePayload, resolutions: Resolutions): ImportPlan {
    const lineupVersions = new Map<Lineup, LineupVersion>();

    function getResolution({ id }: { id: string }): Resolution {
        return resolutions.get(id) ?? 'skip';
    }

    function planLineups([lineups, existingLineups]: [Lineup[], Lineup[]]): ImportItem<Lineup>[] {
        const existingVersionKeys = new Set(existingLineups.map(getVersionKey));
        return planRecords(lineups, existingLineups, LINEUP_RULES, (lineup, existingLineup) => {
            const version = compareVersions(lineup, existingLineup, existingVersionKeys);
            lineupVersions.set(lineup, version);
            return resolutions.get(lineup.id) ?? (version === 'different' ? 'keepBoth' : 'skip');
        });
    }

    const teams = planRecords(payload.teams, localRecords.teams, TEAM_RULES, getResolution);
    return {
        teams,
        tags: planRecords(payload.tags, localRecords.tags, TAG_RULES, getResolution),
        players: splitByTeam(teams, payload.players, localRecords.players).flatMap(([players, existingPlayers]) =>
            planRecords(players, existingPlayers, PLAYER_RULES, getResolution)
        ),
        lineups: splitByTeam(teams, payload.lineups, localRecords.lineups).flatMap(planLineups),
        lineupVersions,
    };
}

/** Returns `resolution` for every record of `payload`, including those that conflict only after another choice changes. */
export function resolveAllConflicts({ teams, tags, players, lineups }: SharePayload, resolution: Resolution): Resolutions {
    return new Map([...teams, ...tags, ...players, ...lineups].map(({ id }) => [id, resolution]));
}

export function listPlanItems({ teams, tags, players, lineups }: ImportPlan): ImportItem<{ id: string }>[] {
    return [...teams, ...tags, ...players, ...lineups];
}

export function getAddedRecords(plan: ImportPlan): SharePayload {
    return {
        teams: plan.teams.flatMap(({ addedRecord }) => addedRecord ?? []),
        tags: plan.tags.flatMap(({ addedRecord }) => addedRecord ?? []),
        players: plan.players.flatMap(({ addedRecord }) => addedRecord ?? []),
        lineups: plan.lineups.flatMap(({ addedRecord }) => addedRecord ?? []),
    };
}
