import { z } from 'zod';

import { findInvariantViolations } from '../lineup';
import {
    FORMAT_VERSION,
    lineupSchema,
    playerSchema,
    tagSchema,
    teamSchema,
    type Lineup,
    type Player,
    type Tag,
    type Team,
} from '../records';

// A type alias, because an interface is not assignable to the index signature of the API's payload type.
export type SharePayload = {
    teams: Team[];
    tags: Tag[];
    players: Player[];
    lineups: Lineup[];
};

export type ParseResult = { payload: SharePayload } | { error: 'unrecognized' | 'newerVersion' | 'damaged' };

const envelopeSchema = z.object({ schemaVersion: z.int().min(1), payload: z.unknown() });
const recordListSchema = z.array(z.unknown());
const recordListsSchema = z.object({
    teams: recordListSchema,
    tags: recordListSchema,
    players: recordListSchema,
    lineups: recordListSchema,
});

/** Throws at the first invalid record, where an array schema would collect an issue for each of them. */
function parseRecords(value: unknown): SharePayload {
    const { teams, tags, players, lineups } = recordListsSchema.parse(value);
    return {
        teams: teams.map((team) => teamSchema.parse(team)),
        tags: tags.map((tag) => tagSchema.parse(tag)),
        players: players.map((player) => playerSchema.parse(player)),
        lineups: lineups.map((lineup) => lineupSchema.parse(lineup)),
    };
}

function collectIds(records: { id: string }[]): Set<string> {
    return new Set(records.map(({ id }) => id));
}

/** A lineup can refer to a player who has no record: a guest, or a player who was deleted or moved to another team. */
function isConsistent({ teams, tags, players, lineups }: SharePayload): boolean {
    const records = [...teams, ...tags, ...players, ...lineups];
    const teamIds = collectIds(teams);
    const tagIds = collectIds(tags);
    const nonPlayerIds = collectIds([...teams, ...tags, ...lineups]);
    return (
        collectIds(records).size === records.length &&
        [...players, ...lineups].every(({ teamId }) => teamIds.has(teamId)) &&
        players.every((player) => player.tagIds.every((tagId) => tagIds.has(tagId))) &&
        lineups.every((lineup) => findInvariantViolations(lineup).length === 0) &&
        lineups.every((lineup) => Object.keys(lineup.playerSnapshots).every((playerId) => !nonPlayerIds.has(playerId)))
    );
}

/** Validates an untrusted `{ schemaVersion, payload }` from the server or a backup file. Never throws. */
export function parseEnvelope(value: unknown): ParseResult {
    const envelope = envelopeSchema.safeParse(value);
    if (!envelope.success) {
        return { error: 'unrecognized' };
    }
    if (envelope.data.schemaVersion > FORMAT_VERSION) {
        return { error: 'newerVersion' };
    }
    try {
        const payload = parseRecords(envelope.data.payload);
        return isConsistent(payload) ? { payload } : { error: 'damaged' };
    } catch {
        return { error: 'damaged' };
    }
}

export function createEnvelope(payload: SharePayload): { schemaVersion: number; payload: SharePayload } {
    return { schemaVersion: FORMAT_VERSION, payload };
}

export function countUtf8Bytes(text: string): number {
    return new TextEncoder().encode(text).length;
}
