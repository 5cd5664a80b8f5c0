import { TEAM_DEFAULTS, type Tag, type Team } from '../../domain/records';
import type { RecordSet } from './repository';

/** Language-neutral, because it becomes the stored name if the user edits another field of the record. */
const PLACEHOLDER_NAME = '???';

function getMissingIds(referencedIds: string[], records: { id: string }[]): string[] {
    const existingIds = new Set(records.map(({ id }) => id));
    return [...new Set(referencedIds)].filter((id) => !existingIds.has(id));
}

/**
 * Returns `teams` and `tags` with a placeholder for each one that is referenced but missing, so that every player and lineup
 * stays visible. A placeholder is not stored until it is edited, so the real record returns once it can be read.
 */
export function addPlaceholders({ teams, tags, players, lineups }: RecordSet, now: string): Pick<RecordSet, 'teams' | 'tags'> {
    const teamIds = [...players, ...lineups].map(({ teamId }) => teamId);
    const tagIds = players.flatMap((player) => player.tagIds);
    return {
        teams: [
            ...teams,
            ...getMissingIds(teamIds, teams).map((id): Team => ({ ...TEAM_DEFAULTS, id, name: PLACEHOLDER_NAME, createdAt: now })),
        ],
        tags: [...tags, ...getMissingIds(tagIds, tags).map((id): Tag => ({ id, name: PLACEHOLDER_NAME, color: 'gray' }))],
    };
}
