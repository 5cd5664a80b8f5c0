import type { Lineup } from '../records';
import { findSlotByPlayer, findSlotByPosition } from './alignment';
import type { EditContext, EditMessage, LineupEdit } from './edit';
import { enterPlayer } from './entry';
import { finishEdit } from './finishEdit';
import { createEditMessage, describeChange, refuseEdit, UNCHANGED } from './messages';
import { getPlayerLabel } from './players';
import { reserveSlot, setSlotPlayer, updateSlot } from './slots';

/** The pitcher stops batting, and the pitcher's slot becomes the empty DH slot. */
export function turnDhOn(lineup: Lineup): Lineup {
    const pitcherSlot = findSlotByPosition(lineup, 'P');
    const next = pitcherSlot ? updateSlot(lineup, pitcherSlot.order, { playerId: null, position: 'DH' }) : lineup;
    return { ...next, dhMode: true, pitcherPlayerId: pitcherSlot?.playerId ?? null };
}

/** The pitcher takes the DH's slot, which is logged as a substitution once the game has started. */
export function turnDhOff(lineup: Lineup, now: string): Lineup {
    const { pitcherPlayerId: playerId } = lineup;
    if (playerId === null && !findSlotByPosition(lineup, 'DH')) {
        return { ...lineup, dhMode: false };
    }
    const { lineup: reserved, order } = reserveSlot(lineup, 'DH');
    const next = updateSlot({ ...reserved, dhMode: false, pitcherPlayerId: null }, order, { position: 'P' });
    return lineup.game && playerId !== null ? enterPlayer(next, { order, playerId }, now) : setSlotPlayer(next, order, playerId);
}

function getDhOffWarnings(previous: Lineup, next: Lineup, { roster }: EditContext): EditMessage[] {
    const dhSlot = findSlotByPosition(previous, 'DH');
    if (dhSlot?.playerId && dhSlot.playerId !== previous.pitcherPlayerId) {
        const player = getPlayerLabel(previous, roster, dhSlot.playerId);
        return [createEditMessage('dhPlayerBenched', { player, order: dhSlot.order })];
    }
    const pitcherSlot = previous.pitcherPlayerId ? findSlotByPlayer(next, previous.pitcherPlayerId) : undefined;
    return pitcherSlot?.playerId
        ? [
              createEditMessage('pitcherBats', {
                  player: getPlayerLabel(next, roster, pitcherSlot.playerId),
                  order: pitcherSlot.order,
              }),
          ]
        : [];
}

/** The header's DH toggle. */
export function setDhMode(dhMode: boolean): LineupEdit {
    return (lineup, context) => {
        if (dhMode === lineup.dhMode) {
            return UNCHANGED;
        }
        if (!dhMode) {
            const next = turnDhOff(lineup, context.now);
            return finishEdit(lineup, next, context, describeChange('dhTurnedOff'), getDhOffWarnings(lineup, next, context));
        }
        if (lineup.battingFormat === 'everyone') {
            return refuseEdit('dhUnavailable');
        }
        const warnings = lineup.game ? [createEditMessage('dhDuringGame')] : [];
        return finishEdit(lineup, turnDhOn(lineup), context, describeChange('dhTurnedOn'), warnings);
    };
}

/** "Also bats as DH": the non-batting pitcher becomes the DH too, in place of any other DH. */
export function setPitcherAsDh(): LineupEdit {
    return (lineup, context) => {
        const { pitcherPlayerId: playerId } = lineup;
        if (playerId === null) {
            return refuseEdit('pitcherRequired');
        }
        const { lineup: reserved, order } = reserveSlot(lineup, 'DH');
        const next = lineup.game
            ? enterPlayer(reserved, { order, playerId }, context.now)
            : setSlotPlayer(reserved, order, playerId);
        const description = describeChange('twoWayPlayerSet', { player: getPlayerLabel(lineup, context.roster, playerId) });
        return finishEdit(lineup, next, context, description, lineup.game ? [createEditMessage('twoWayDuringGame')] : []);
    };
}
