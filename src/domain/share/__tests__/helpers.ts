import { randomUUID } from 'node:crypto';

import { createNewRecords, planImport, type Resolutions, type SharePayload } from '..';
import { buildFullLineup, buildRoster, buildTag, buildTeam } from '../../../../test/builders';

export const NO_RECORDS: SharePayload = { teams: [], tags: [], players: [], lineups: [] };

/** Builds Hawks with ten players who have one tag, and one full lineup. */
export function buildRecords(overrides: Partial<SharePayload> = {}): SharePayload {
    const players = buildRoster(10, { tagIds: ['tag-1'] });
    return { teams: [buildTeam()], tags: [buildTag()], players, lineups: [buildFullLineup()], ...overrides };
}

/** Returns the records that the import adds. */
export function importPayload(
    payload: SharePayload,
    localRecords = NO_RECORDS,
    resolutions: Resolutions = new Map()
): SharePayload {
    return createNewRecords(planImport(payload, localRecords, resolutions), randomUUID);
}

export function mergeRecords(first: SharePayload, second: SharePayload): SharePayload {
    return {
        teams: [...first.teams, ...second.teams],
        tags: [...first.tags, ...second.tags],
        players: [...first.players, ...second.players],
        lineups: [...first.lineups, ...second.lineups],
    };
}
