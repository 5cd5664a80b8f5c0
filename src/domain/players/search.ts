import type { Player } from '../records';
import { createSearchKey } from '../text';

export interface PlayerFilter {
    query: string;
    /** Null matches every team. */
    teamId: string | null;
    /** A player must have all of these tags. */
    tagIds: string[];
}

/** Players with their normalized names, so that a keystroke normalizes only the query. */
export type PlayerIndex = { player: Player; nameKey: string }[];

// Phone keyboards type ’ for ', and coaches write a jersey number as "#7".
const IGNORED_PUNCTUATION = /['‘’.,#・-]/g;

function createTermKey(text: string): string {
    return createSearchKey(text).replace(IGNORED_PUNCTUATION, '');
}

export function createPlayerIndex(players: Player[]): PlayerIndex {
    return players.map((player) => ({ player, nameKey: `${createTermKey(player.name)} ${createTermKey(player.nameReading)}` }));
}

/** Each word of `query` must be part of the name or its reading, or a prefix of the jersey number. Keeps the index order. */
export function filterPlayers(index: PlayerIndex, { query, teamId, tagIds }: PlayerFilter): Player[] {
    const terms = query.split(/\s+/).map(createTermKey);
    return index
        .filter(
            ({ player, nameKey }) =>
                (teamId === null || player.teamId === teamId) &&
                tagIds.every((tagId) => player.tagIds.includes(tagId)) &&
                terms.every((term) => nameKey.includes(term) || player.jerseyNumber.startsWith(term))
        )
        .map(({ player }) => player);
}
