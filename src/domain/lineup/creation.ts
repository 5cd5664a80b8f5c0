import {
    LINEUP_DEFAULTS,
    lineupDetailsSchema,
    MAX_TITLE_LENGTH,
    MIN_SLOT_COUNT,
    type Lineup,
    type LineupDetails,
    type Player,
} from '../records';
import { getMinSlotCount, isLineupEmpty } from './alignment';
import { turnDhOff, turnDhOn } from './designatedHitter';
import type { LineupEdit } from './edit';
import { finishEdit } from './finishEdit';
import { applyFormat, getFormat, type LineupFormat } from './format';
import { describeChange, refuseEdit, UNCHANGED } from './messages';
import { normalizeLineup } from './normalize';
import { getBench } from './players';
import { appendBatter, clearPlayers, createEmptySlots } from './slots';

const DEFAULT_FORMAT: LineupFormat = { battingFormat: 'standard', slotCount: MIN_SLOT_COUNT, outfielderCount: 3 };

interface NewLineupOptions {
    id: string;
    /** The team's current players. */
    roster: readonly Player[];
    now: string;
}

interface CreateLineupOptions extends NewLineupOptions {
    teamId: string;
    details: LineupDetails;
    /** Ignored when the remembered format is "Everyone bats". */
    dhMode: boolean;
    /** Existing lineups of any team; the new lineup takes the format of the last one with `teamId`. */
    lineups: readonly Lineup[];
}

function findNewestLineup(lineups: readonly Lineup[], teamId: string): Lineup | undefined {
    return lineups
        .filter((lineup) => lineup.teamId === teamId)
        .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
        .at(-1);
}

/** Returns the format of the team's last lineup, or the nine-batter default. */
export function getRememberedFormat(lineups: readonly Lineup[], teamId: string): LineupFormat {
    const lastLineup = findNewestLineup(lineups, teamId);
    return lastLineup ? getFormat(lastLineup) : DEFAULT_FORMAT;
}

/** Returns the source for "Use last lineup": the team's most recently created lineup that has players, other than `lineup`. */
export function findLastLineup(lineups: readonly Lineup[], { id, teamId }: Pick<Lineup, 'id' | 'teamId'>): Lineup | undefined {
    const candidates = lineups.filter((lineup) => lineup.teamId === teamId && lineup.id !== id && !isLineupEmpty(lineup));
    return findNewestLineup(candidates, teamId);
}

export function createLineup({ id, teamId, details, dhMode, lineups, roster, now }: CreateLineupOptions): Lineup {
    const { battingFormat, slotCount, outfielderCount } = getRememberedFormat(lineups, teamId);
    const lineup: Lineup = {
        ...LINEUP_DEFAULTS,
        id,
        teamId,
        ...lineupDetailsSchema.parse(details),
        dhMode: dhMode && battingFormat === 'standard',
        slots: createEmptySlots(slotCount),
        battingFormat,
        outfielderCount,
        createdAt: now,
        updatedAt: now,
    };
    return normalizeLineup(lineup, roster);
}

/** Returns `source` as it started, with no substitutions, and with an open spot for each starter not in `players`. */
function rewindToStarters(source: Lineup, players: readonly Player[]): Lineup {
    const playerIds = new Set(players.map(({ id }) => id));
    return clearPlayers({ ...source, ...source.game?.starters, game: null, substitutions: [] }, (id) => !playerIds.has(id));
}

/**
 * Attendance and guests belong to one game and are not copied, and neither is a vacant position that `roster` can fill.
 * `title` is truncated to `MAX_TITLE_LENGTH`.
 */
export function duplicateLineup(source: Lineup, { id, title, roster, now }: NewLineupOptions & { title: string }): Lineup {
    const lineup: Lineup = {
        ...applyFormat(rewindToStarters(source, roster), getFormat(source), now),
        id,
        title: title
            .slice(0, MAX_TITLE_LENGTH)
            .replace(/[\ud800-\udbff]$/, '')
            .trim(),
        vacantPositions: roster.length < getMinSlotCount(source) ? source.vacantPositions : [],
        absentPlayerIds: [],
        guestPlayerIds: [],
        inningPlan: source.game ? null : source.inningPlan,
        createdAt: now,
        updatedAt: now,
    };
    return normalizeLineup(lineup, roster);
}

/** With "Everyone bats", the present players who have no slot go to the end of the order. */
function appendBench(lineup: Lineup, roster: readonly Player[]): Lineup {
    const bench = lineup.battingFormat === 'everyone' ? getBench(lineup, roster) : [];
    return bench.reduce((result, { id }) => appendBatter(result, id) ?? result, lineup);
}

/** "Use last lineup": copies the present starters of `source` into an empty lineup, which keeps its own format and DH mode. */
export function copyLastLineup(source: Lineup): LineupEdit {
    return (lineup, context) => {
        if (!isLineupEmpty(lineup) || lineup.game) {
            return UNCHANGED;
        }
        const presentPlayers = context.roster.filter(({ id }) => !lineup.absentPlayerIds.includes(id));
        let starters = applyFormat(rewindToStarters(source, presentPlayers), getFormat(lineup), context.now);
        if (starters.dhMode !== lineup.dhMode) {
            starters = lineup.dhMode ? turnDhOn(starters) : turnDhOff(starters, context.now);
        }
        if (isLineupEmpty(starters)) {
            return refuseEdit('lastLineupUnavailable');
        }
        const next = { ...lineup, slots: starters.slots, pitcherPlayerId: starters.pitcherPlayerId, substitutions: [] };
        return finishEdit(lineup, appendBench(next, context.roster), context, describeChange('lastLineupCopied'));
    };
}

export function updateDetails(details: LineupDetails): LineupEdit {
    return (lineup, context) => {
        const result = lineupDetailsSchema.safeParse(details);
        return result.success
            ? finishEdit(lineup, { ...lineup, ...result.data }, context, describeChange('detailsEdited'))
            : refuseEdit('invalidDetails');
    };
}
