import fc from 'fast-check';

import {
    createEnvelope,
    createExportPayload,
    parseBackup,
    parseEnvelope,
    resolveAllConflicts,
    serializeBackup,
    type SharePayload,
} from '..';
import { createLineupEditArbitrary } from '../../../../test/arbitraries/lineupEdits';
import { buildFullLineup, buildLineup, buildRoster, buildTag, buildTeam } from '../../../../test/builders';
import { buildEditContext } from '../../../../test/lineupEditing';
import { getReferencedPlayerIds, refreshSnapshots, type LineupEdit } from '../../lineup';
import type { Lineup, Player } from '../../records';
import { buildRecords, importPayload, mergeRecords, NO_RECORDS } from './helpers';

const PARAMETERS = { seed: 20270410, numRuns: 150 };
const ROSTER_SIZE = 12;
const SOURCE_ID_PATTERN = /"(team|tag|player|guest|lineup)-\d+"/;

const INNING_PLAN: Lineup['inningPlan'] = {
    inningCount: 6,
    futureInnings: [{ inning: 2, assignments: { 'player-10': 'P', 'player-1': 'EH' } }],
    locks: [{ inning: 2, playerId: 'player-10' }],
    availability: { 'player-3': { firstInning: 1, lastInning: 2 } },
};
const INITIAL_LINEUPS = [
    buildLineup(),
    buildFullLineup(),
    buildFullLineup(buildRoster(ROSTER_SIZE), { battingFormat: 'everyone', inningPlan: INNING_PLAN }),
];

// Few distinct names, so that namesakes are common, and one at the tag limit.
const nameArbitrary = fc.constantFrom('Ken Ota', 'KEN OTA', 'Ken Ota (2)', '太田 健', 'José "J" O’Neil', '𠮷'.repeat(10));
const playerFieldsArbitrary = fc.record({
    name: nameArbitrary,
    jerseyNumber: fc.constantFrom('', '0', '00', '7'),
    blockedPositions: fc.subarray<Player['positions'][number]>(['P', 'C']),
    tagIds: fc.subarray(['tag-1', 'tag-2']),
});

function replayEdits(initialLineup: Lineup, edits: LineupEdit[], roster: Player[]): Lineup {
    return edits.reduce(
        (lineup, edit) => {
            const result = edit(lineup, buildEditContext({ roster }));
            return result.status === 'applied' ? result.lineup : lineup;
        },
        refreshSnapshots(initialLineup, roster)
    );
}

/** One team whose lineups hold games, plans, guests and substitutions, and some of whose players were deleted afterwards. */
const recordsArbitrary: fc.Arbitrary<SharePayload> = fc
    .record({
        teamName: fc.constantFrom('Hawks', 'Dockers'),
        tagNames: fc.tuple(nameArbitrary, nameArbitrary),
        playerFields: fc.array(playerFieldsArbitrary, { minLength: ROSTER_SIZE, maxLength: ROSTER_SIZE }),
        deletedPlayerCount: fc.nat(3),
        lineupSteps: fc.array(
            fc.tuple(
                fc.constantFrom(...INITIAL_LINEUPS),
                fc.array(createLineupEditArbitrary(buildRoster(ROSTER_SIZE)), { maxLength: 30, size: 'max' })
            ),
            { minLength: 1, maxLength: 3 }
        ),
    })
    .map(({ teamName, tagNames, playerFields, deletedPlayerCount, lineupSteps }) => {
        const roster = buildRoster(ROSTER_SIZE).map((player, index) => ({ ...player, ...playerFields[index] }));
        return {
            teams: [buildTeam({ name: teamName, reentryRule: 'free', managerName: '山田 太郎' })],
            tags: tagNames.map((name, index) => buildTag({ id: `tag-${index + 1}`, name })),
            players: roster.slice(deletedPlayerCount),
            lineups: lineupSteps.map(([lineup, edits], index) =>
                replayEdits({ ...lineup, id: `lineup-${index + 1}` }, edits, roster)
            ),
        };
    });

function listIds({ teams, tags, players, lineups }: SharePayload): string[] {
    return [...[...teams, ...tags, ...players, ...lineups].map(({ id }) => id), ...lineups.flatMap(getReferencedPlayerIds)];
}

/** Replaces each id with its rank in `listIds`, so that record sets that differ only in ids are equal. */
function canonicalizeIds(records: SharePayload): unknown {
    const ids = [...new Set(listIds(records))];
    return JSON.parse(ids.reduce((json, id, rank) => json.replaceAll(`"${id}"`, `"#${rank}"`), JSON.stringify(records)));
}

function saveAndOpenBackup(records: SharePayload): SharePayload {
    const result = parseBackup(Buffer.from(serializeBackup(records) ?? ''));
    if ('error' in result) {
        throw new Error(`parseBackup reported "${result.error}".`);
    }
    return result.payload;
}

it('preserves everything but the ids, and leaves no old id', () => {
    const property = fc.property(recordsArbitrary, (records) => {
        const importedRecords = importPayload(saveAndOpenBackup(records));

        expect(canonicalizeIds(importedRecords)).toEqual(canonicalizeIds(records));
        expect(JSON.stringify(importedRecords)).not.toMatch(SOURCE_ID_PATTERN);
    });
    fc.assert(property, PARAMETERS);
});

it('exports a valid payload that holds the selected lineup whole', () => {
    const property = fc.property(recordsArbitrary, (records) => {
        const json = JSON.stringify(createEnvelope(createExportPayload(records, new Set(['lineup-1']))));

        expect(parseEnvelope(JSON.parse(json))).toEqual({ payload: expect.objectContaining({ lineups: [records.lineups[0]] }) });
    });
    fc.assert(property, PARAMETERS);
});

it('adds nothing on a second import that skips every conflict', () => {
    const property = fc.property(recordsArbitrary, recordsArbitrary, (payload, otherRecords) => {
        const skipAll = resolveAllConflicts(payload, 'skip');
        const localRecords = importPayload(otherRecords);
        const mergedRecords = mergeRecords(localRecords, importPayload(payload, localRecords, skipAll));

        expect(importPayload(payload, mergedRecords, skipAll)).toEqual(NO_RECORDS);
    });
    fc.assert(property, PARAMETERS);
});

it('leaves valid records after any choices', () => {
    const property = fc.property(recordsArbitrary, recordsArbitrary, fc.func(fc.boolean()), (payload, otherRecords, isSkipped) => {
        const resolutions = new Map(listIds(payload).map((id) => [id, isSkipped(id) ? 'skip' : 'keepBoth'] as const));
        const localRecords = importPayload(otherRecords);
        const mergedRecords = mergeRecords(localRecords, importPayload(payload, localRecords, resolutions));

        expect(parseEnvelope(createEnvelope(mergedRecords))).toEqual({ payload: mergedRecords });
    });
    fc.assert(property, PARAMETERS);
});

it('gives any bytes a named error or a payload that imports as valid records', () => {
    const backupText = serializeBackup(buildRecords({ lineups: [INITIAL_LINEUPS[2]], players: buildRoster(ROSTER_SIZE) })) ?? '';
    const strings = [...backupText.matchAll(/"[^"]*"/g)];
    const replacement = fc.oneof(fc.json(), fc.constantFrom('"__proto__"', '"constructor"', ...strings.map(([text]) => text)));
    const editedBackup = fc
        .tuple(fc.constantFrom(...strings), replacement)
        .map(([{ 0: text, index }, newText]) => backupText.slice(0, index) + newText + backupText.slice(index + text.length));
    const truncatedBackup = fc.nat(backupText.length).map((length) => backupText.slice(0, length));
    const textBytes = fc.oneof(fc.json(), truncatedBackup, { arbitrary: editedBackup, weight: 6 }).map((text) => Buffer.from(text));

    const property = fc.property(fc.oneof(fc.uint8Array(), { arbitrary: textBytes, weight: 8 }), (bytes) => {
        const result = parseBackup(bytes);

        if ('error' in result) {
            expect(['unrecognized', 'newerVersion', 'damaged']).toContain(result.error);
        } else {
            expect(parseEnvelope(createEnvelope(importPayload(result.payload)))).toHaveProperty('payload');
        }
    });
    fc.assert(property, { ...PARAMETERS, numRuns: 1000 });
});
