import { MAX_GUEST_COUNT, playerSnapshotSchema, type Lineup } from '../records';
import { findSlotByPlayer, isLineupEmpty } from './alignment';
import type { EditContext, EditResult, LineupEdit } from './edit';
import { refuseUnavailablePlayer } from './entry';
import { finishEdit } from './finishEdit';
import { describeChange, refuseEdit, UNCHANGED } from './messages';
import { getPlayerLabel } from './players';
import { getReferencedPlayerIds } from './references';
import { appendBatter, clearPlayers, updateSlot } from './slots';

/** With "Everyone bats", a player who arrives goes to the end of the order. An empty lineup stays empty. */
function admitPlayer(lineup: Lineup, playerId: string): Lineup {
    const joinsOrder = lineup.battingFormat === 'everyone' && !isLineupEmpty(lineup) && !findSlotByPlayer(lineup, playerId);
    return (joinsOrder ? appendBatter(lineup, playerId) : null) ?? lineup;
}

/** Before the game the slot is emptied. During it the slot stays: with its position for a substitute, or as `EH` in a rotation. */
function releaseSpot(lineup: Lineup, playerId: string): Lineup {
    if (!lineup.game) {
        return clearPlayers(lineup, (id) => id === playerId);
    }
    const slot = findSlotByPlayer(lineup, playerId);
    return slot && lineup.battingFormat === 'everyone' ? updateSlot(lineup, slot.order, { position: 'EH' }) : lineup;
}

function markAbsent(lineup: Lineup, context: EditContext, playerId: string): EditResult {
    const next = { ...releaseSpot(lineup, playerId), absentPlayerIds: [...lineup.absentPlayerIds, playerId] };
    const description = describeChange('markedAbsent', { player: getPlayerLabel(lineup, context.roster, playerId) });
    return refuseUnavailablePlayer(lineup, context, playerId) ?? finishEdit(lineup, next, context, description);
}

function markPresent(lineup: Lineup, context: EditContext, playerId: string): EditResult {
    const next = admitPlayer({ ...lineup, absentPlayerIds: lineup.absentPlayerIds.filter((id) => id !== playerId) }, playerId);
    const player = getPlayerLabel(lineup, context.roster, playerId);
    const newSlot = findSlotByPlayer(lineup, playerId) ? undefined : findSlotByPlayer(next, playerId);
    const description = newSlot
        ? describeChange('arrivedLate', { player, order: newSlot.order })
        : describeChange('markedPresent', { player });
    return finishEdit(lineup, next, context, description);
}

export function setAttendance({ playerId, isPresent }: { playerId: string; isPresent: boolean }): LineupEdit {
    return (lineup, context) => {
        if (isPresent !== lineup.absentPlayerIds.includes(playerId)) {
            return UNCHANGED;
        }
        return isPresent ? markPresent(lineup, context, playerId) : markAbsent(lineup, context, playerId);
    };
}

/** Marks `playerId` present and applies `edit`, which gives that player a spot or a slot, as one edit. */
export function withPlayerPresent(playerId: string, edit: LineupEdit): LineupEdit {
    return (lineup, context) =>
        edit({ ...lineup, absentPlayerIds: lineup.absentPlayerIds.filter((id) => id !== playerId) }, context);
}

interface NewGuest {
    playerId: string;
    name: string;
    jerseyNumber: string;
}

/**
 * `entryEdit` gives the guest a spot or a slot, as part of the same edit.
 * To save a guest to the roster, create a player record with the same `playerId`; the lineup needs no edit.
 */
export function addGuest({ playerId, name, jerseyNumber }: NewGuest, entryEdit?: LineupEdit): LineupEdit {
    return (lineup, context) => {
        const snapshot = playerSnapshotSchema.safeParse({ name, nameReading: '', jerseyNumber });
        if (!snapshot.success) {
            return refuseEdit('invalidGuest');
        }
        if (lineup.guestPlayerIds.includes(playerId)) {
            return UNCHANGED;
        }
        if (lineup.guestPlayerIds.length >= MAX_GUEST_COUNT) {
            return refuseEdit('guestLimit', { limit: MAX_GUEST_COUNT });
        }
        const guestPlayerIds = [...lineup.guestPlayerIds, playerId];
        const playerSnapshots = { ...lineup.playerSnapshots, [playerId]: snapshot.data };
        const withGuest = { ...lineup, guestPlayerIds, playerSnapshots };
        if (entryEdit) {
            return entryEdit(withGuest, context);
        }
        const next = admitPlayer(withGuest, playerId);
        return finishEdit(lineup, next, context, describeChange('guestAdded', { player: getPlayerLabel(next, [], playerId) }));
    };
}

/** Refused for a guest who has appeared in the game, whose record must stay. */
export function removeGuest(playerId: string): LineupEdit {
    return (lineup, context) => {
        if (!lineup.guestPlayerIds.includes(playerId)) {
            return UNCHANGED;
        }
        const player = getPlayerLabel(lineup, context.roster, playerId);
        const unlisted = {
            ...lineup,
            guestPlayerIds: lineup.guestPlayerIds.filter((id) => id !== playerId),
            absentPlayerIds: lineup.absentPlayerIds.filter((id) => id !== playerId),
        };
        if (lineup.game && getReferencedPlayerIds(unlisted).includes(playerId)) {
            return refuseEdit('guestHasPlayed', { player });
        }
        const next = clearPlayers(unlisted, (id) => id === playerId);
        return finishEdit(lineup, next, context, describeChange('guestRemoved', { player }));
    };
}
