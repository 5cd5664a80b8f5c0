import { MAX_NAME_LENGTH, MAX_TAG_NAME_LENGTH, MAX_TITLE_LENGTH, type Lineup, type Player, type Tag, type Team } from '../records';
import { createSearchKey } from '../text';

type GetKey<Item> = (record: Item) => string;

export interface ConflictRules<Item> {
    /**
     * Two records conflict when their last keys are equal. The earlier keys are stricter, and decide which records pair up when
     * several have one name. They use `createdAt`, which an import preserves.
     */
    matchKeys: GetKey<Item>[];
    /** Equal for two records that the user cannot tell apart. */
    getDisplayKey: GetKey<Item>;
    addCopyNumber: (record: Item, copyNumber: number) => Item;
}

/** Shortens `name` so that the result fits `maxLength`, without splitting a surrogate pair. */
function appendSuffix(name: string, suffix: string, maxLength: number): string {
    const prefix = name.slice(0, maxLength - suffix.length).replace(/[\ud800-\udbff]$/, '');
    return prefix.trimEnd() + suffix;
}

function getNameKey({ name }: { name: string }): string {
    return createSearchKey(name);
}

function getNumberAndNameKey(player: Player): string {
    return `${player.jerseyNumber}/${getNameKey(player)}`;
}

function getDateAndTitleKey({ gameDate, title }: Lineup): string {
    return `${gameDate}/${createSearchKey(title)}`;
}

export const TEAM_RULES: ConflictRules<Team> = {
    matchKeys: [({ createdAt, name }) => `${createdAt}/${name}`, getNameKey],
    getDisplayKey: getNameKey,
    addCopyNumber: (team, copyNumber) => ({ ...team, name: appendSuffix(team.name, ` (${copyNumber})`, MAX_NAME_LENGTH) }),
};

export const TAG_RULES: ConflictRules<Tag> = {
    matchKeys: [({ name }) => name, getNameKey],
    getDisplayKey: getNameKey,
    addCopyNumber: (tag, copyNumber) => ({ ...tag, name: appendSuffix(tag.name, ` (${copyNumber})`, MAX_TAG_NAME_LENGTH) }),
};

export const PLAYER_RULES: ConflictRules<Player> = {
    matchKeys: [({ createdAt, jerseyNumber, name }) => `${createdAt}/${jerseyNumber}/${name}`, getNumberAndNameKey, getNameKey],
    getDisplayKey: getNumberAndNameKey,
    // The suffix has no space, because a field marker shows only the last word of a Latin name.
    addCopyNumber: (player, copyNumber) => ({ ...player, name: appendSuffix(player.name, `(${copyNumber})`, MAX_NAME_LENGTH) }),
};

export const LINEUP_RULES: ConflictRules<Lineup> = {
    matchKeys: [({ createdAt, gameDate, title }) => `${createdAt}/${gameDate}/${title}`, getDateAndTitleKey],
    getDisplayKey: getDateAndTitleKey,
    addCopyNumber: (lineup, copyNumber) => ({ ...lineup, title: appendSuffix(lineup.title, ` (${copyNumber})`, MAX_TITLE_LENGTH) }),
};
