import { PITCHER_ORDER, type ChangeDescription, type Lineup, type LineupSlot, type Player, type Substitution } from '../records';
import { findSlotByOrder, findSlotByPosition, getSlotsWithPitcher } from './alignment';
import { describeChange } from './messages';
import { getPlayerLabel } from './players';

/** Returns the slots of `next` whose player or position differs from `previous`, the non-batting pitcher included. */
export function getChangedSlots(previous: Lineup, next: Lineup): LineupSlot[] {
    return getSlotsWithPitcher(next).filter(({ order, playerId, position }) => {
        const previousSlot = findSlotByOrder(previous, order);
        return previousSlot?.playerId !== playerId || previousSlot.position !== position;
    });
}

function formatSlot(lineup: Lineup, roster: readonly Player[], { playerId, position }: LineupSlot): string {
    return `${playerId === null ? '–' : getPlayerLabel(lineup, roster, playerId)}${position === null ? '' : ` (${position})`}`;
}

/** Describes one player's move to the position of `slot`, naming the player who had that position. */
export function describeMove(previous: Lineup, roster: readonly Player[], slot: Omit<LineupSlot, 'order'>): ChangeDescription {
    const player = getPlayerLabel(previous, roster, slot.playerId ?? '');
    const position = slot.position ?? 'EH';
    const otherPlayerId = position === 'EH' ? null : findSlotByPosition(previous, position)?.playerId;
    if (!otherPlayerId) {
        return describeChange('moved', { player, position });
    }
    const otherPlayer = getPlayerLabel(previous, roster, otherPlayerId);
    const wasOnField = getSlotsWithPitcher(previous).some((other) => other.playerId === slot.playerId && other.position !== 'EH');
    return wasOnField
        ? describeChange('swapped', { player, position, otherPlayer })
        : describeChange('replaced', { player, position, outPlayer: otherPlayer });
}

function describeSubstitution(lineup: Lineup, roster: readonly Player[], substitution: Substitution): ChangeDescription {
    const { kind, position } = substitution;
    const params = {
        player: getPlayerLabel(lineup, roster, substitution.inPlayerId),
        outPlayer: getPlayerLabel(lineup, roster, substitution.outPlayerId),
    };
    if (kind !== 'substitute') {
        return describeChange(kind, params);
    }
    return position === 'P'
        ? describeChange('pitcherChanged', params)
        : describeChange('substituted', { ...params, position: position ?? 'EH' });
}

function isDoubleSwitch(previous: Lineup, substitutions: readonly Substitution[]): boolean {
    const pitcherOrder = findSlotByPosition(previous, 'P')?.order;
    const isNewPitcher = ({ order, position }: Substitution): boolean => position === 'P' && order !== pitcherOrder;
    return substitutions.length === 2 && pitcherOrder !== PITCHER_ORDER && substitutions.some(isNewPitcher);
}

/** Describes the substitutions and position changes that lead from `previous` to `next`. */
export function describeChanges(previous: Lineup, next: Lineup, roster: readonly Player[]): ChangeDescription {
    const substitutions = next.substitutions.slice(previous.substitutions.length);
    const changedSlots = getChangedSlots(previous, next).filter(({ playerId }) => playerId !== null);
    const summary = changedSlots.map((slot) => formatSlot(next, roster, slot)).join(', ');
    if (previous.dhMode && !next.dhMode) {
        return describeChange('dhEnded', { summary });
    }
    if (changedSlots.length === 1 && substitutions.length <= 1) {
        return substitutions.length === 1
            ? describeSubstitution(next, roster, substitutions[0])
            : describeMove(previous, roster, changedSlots[0]);
    }
    return describeChange(isDoubleSwitch(previous, substitutions) ? 'doubleSwitch' : 'changesMade', { summary });
}
