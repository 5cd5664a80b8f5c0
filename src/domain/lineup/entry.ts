import type { Lineup, Substitution } from '../records';
import { findSlotByOrder, findSlotByPlayer } from './alignment';
import type { EditContext, EditMessage, EditResult } from './edit';
import { createEditMessage, refuseEdit } from './messages';
import { formatPlayerLabel } from './playerNames';
import { getPlayerLabel, resolvePlayer } from './players';
import { setSlotPlayer } from './slots';
import { findEntrySubstitution, findLastRecordedPlayerId, getOutPlayerIds } from './substitutionLog';

export type SubstitutionKind = Substitution['kind'];

export interface PlayerEntry {
    /** A batting slot, or `PITCHER_ORDER`. */
    order: number;
    playerId: string;
    kind?: SubstitutionKind;
}

/** Returns a refusal when `playerId` is absent, or is neither on the roster, a guest nor in the lineup. */
export function refuseUnavailablePlayer(lineup: Lineup, { roster }: EditContext, playerId: string): EditResult | null {
    const player = resolvePlayer(lineup, roster, playerId);
    if (!player.isOnRoster && !player.isGuest && !findSlotByPlayer(lineup, playerId)) {
        return refuseEdit('playerNotFound');
    }
    return lineup.absentPlayerIds.includes(playerId) ? refuseEdit('playerAbsent', { player: formatPlayerLabel(player) }) : null;
}

/** Returns a refusal unless `playerId` is on the bench. */
export function refuseNonBenchPlayer(lineup: Lineup, context: EditContext, playerId: string): EditResult | null {
    return findSlotByPlayer(lineup, playerId)
        ? refuseEdit('duplicatePlayer', { player: getPlayerLabel(lineup, context.roster, playerId) })
        : refuseUnavailablePlayer(lineup, context, playerId);
}

/** Returns the player of slot `order` or, for a slot that was emptied during the game, the player who left it. */
function findOutgoingPlayerId(lineup: Lineup, order: number): string | null {
    return findSlotByOrder(lineup, order)?.playerId ?? findLastRecordedPlayerId(lineup, order);
}

/** Puts a player in a slot and logs the substitution, unless the player replaces nobody. */
export function enterPlayer(lineup: Lineup, { order, playerId, kind = 'substitute' }: PlayerEntry, now: string): Lineup {
    const outPlayerId = findOutgoingPlayerId(lineup, order);
    const next = setSlotPlayer(lineup, order, playerId);
    if (outPlayerId === null || outPlayerId === playerId) {
        return next;
    }
    const position = findSlotByOrder(next, order)?.position ?? null;
    const substitution = { order, outPlayerId, inPlayerId: playerId, position, kind, inning: lineup.game?.inning ?? null, at: now };
    return { ...next, substitutions: [...next.substitutions, substitution] };
}

/** Returns the warning for an entry that breaks the team's re-entry rule, if it does. */
export function getReentryWarnings(lineup: Lineup, { team, roster }: EditContext, { order, playerId }: PlayerEntry): EditMessage[] {
    const isReentry = getOutPlayerIds(lineup).has(playerId) && findOutgoingPlayerId(lineup, order) !== playerId;
    if (!lineup.game || !isReentry || team.reentryRule === 'free') {
        return [];
    }
    const player = getPlayerLabel(lineup, roster, playerId);
    if (team.reentryRule === 'never') {
        return [createEditMessage('reentryNever', { player })];
    }
    const isOwnSlot = findSlotByOrder(lineup.game.starters, order)?.playerId === playerId;
    return isOwnSlot && !findEntrySubstitution(lineup, playerId) ? [] : [createEditMessage('reentryStartersOnce', { player })];
}
