import type { Position, SpotPosition } from '../positions';
import { PITCHER_ORDER, type Lineup, type LineupSlot } from '../records';
import { findSlotByOrder, findSlotByPosition, getBatterIds, getSlotsWithPitcher, getSpots } from './alignment';
import { describeChanges, getChangedSlots } from './changeDescriptions';
import type { EditContext, EditMessage, EditResult, LineupEdit } from './edit';
import { enterPlayer, getReentryWarnings, refuseNonBenchPlayer, refuseUnavailablePlayer, type PlayerEntry } from './entry';
import { finishEdit } from './finishEdit';
import { createEditMessage, refuseEdit, UNCHANGED } from './messages';
import { reserveSlot, swapPositions, updateSlot } from './slots';

/** A player enters slot `order` at its position, or that slot trades positions with the slot that has `position`. */
export type LineupChange = ({ type: 'enter' } & PlayerEntry) | { type: 'move'; order: number; position: SpotPosition };

/** A lineup between two changes of a batch, when the non-batting pitcher can have another position than P. */
interface Draft {
    lineup: Lineup;
    /** The DH's slot before the batch; null with no DH. */
    dhOrder: number | null;
    pitcherPosition: Position;
    warnings: EditMessage[];
}

export interface ChangesPreview {
    /** Holds the players; `slots` has the positions, that of the non-batting pitcher included. */
    lineup: Lineup;
    slots: LineupSlot[];
    hasChanges: boolean;
    endsDh: boolean;
    /** The slot whose player leaves the game because the DH ends. */
    leavingOrder: number | null;
}

function getDraftSlots({ lineup, pitcherPosition }: Draft): LineupSlot[] {
    return getSlotsWithPitcher(lineup).map((slot) =>
        slot.order === PITCHER_ORDER ? { ...slot, position: pitcherPosition } : slot
    );
}

function applyMove(draft: Draft, order: number, position: SpotPosition): Draft {
    const hasSlot = getDraftSlots(draft).some((slot) => slot.position === position);
    const lineup = hasSlot || !draft.lineup.dhMode ? draft.lineup : reserveSlot(draft.lineup, position).lineup;
    const slots = swapPositions(getDraftSlots({ ...draft, lineup }), order, position);
    return {
        ...draft,
        lineup: { ...lineup, slots: slots.slice(0, lineup.slots.length) },
        pitcherPosition: slots.find((slot) => slot.order === PITCHER_ORDER)?.position ?? (lineup.dhMode ? 'EH' : 'P'),
    };
}

function isPitcherEnteringOrder(lineup: Lineup, { order, playerId }: PlayerEntry): boolean {
    return playerId === lineup.pitcherPlayerId && order !== PITCHER_ORDER && !getBatterIds(lineup).includes(playerId);
}

function applyEntry(draft: Draft, entry: PlayerEntry, context: EditContext): Draft {
    const lineup = enterPlayer(draft.lineup, entry, context.now);
    if (isPitcherEnteringOrder(draft.lineup, entry)) {
        const position = draft.pitcherPosition === 'EH' ? 'P' : draft.pitcherPosition;
        return applyMove({ ...draft, lineup: { ...lineup, pitcherPlayerId: null } }, entry.order, position);
    }
    return { ...draft, lineup, warnings: [...draft.warnings, ...getReentryWarnings(draft.lineup, context, entry)] };
}

function refuseChange({ lineup }: Draft, change: LineupChange, context: EditContext): EditResult | null {
    const slot = findSlotByOrder(lineup, change.order);
    if (!slot?.position) {
        return refuseEdit('positionNotInLineup');
    }
    if (change.type === 'move') {
        // The non-batting pitcher gets to bat by entering a slot, not by taking the DH position.
        const isValidPosition =
            getSpots(lineup).includes(change.position) && (change.order !== PITCHER_ORDER || change.position !== 'DH');
        return slot.playerId !== null && isValidPosition
            ? refuseUnavailablePlayer(lineup, context, slot.playerId)
            : refuseEdit('positionNotInLineup');
    }
    const refusePlayer = isPitcherEnteringOrder(lineup, change) ? refuseUnavailablePlayer : refuseNonBenchPlayer;
    return refusePlayer(lineup, context, change.playerId);
}

/** The DH ends when the non-batting pitcher's position changes or the DH takes a fielding position (OBR 5.11). */
function isDhLost({ lineup, dhOrder, pitcherPosition }: Draft): boolean {
    if (dhOrder === null) {
        return false;
    }
    const { playerId, position } = lineup.slots[dhOrder - 1];
    return pitcherPosition !== 'P' || (playerId !== null && position !== 'DH' && position !== 'EH');
}

function getPresentPitcherId({ pitcherPlayerId, absentPlayerIds }: Lineup): string | null {
    return pitcherPlayerId !== null && absentPlayerIds.includes(pitcherPlayerId) ? null : pitcherPlayerId;
}

/**
 * The player whom the position trades left with DH has no fielding position, and leaves the game: the non-batting pitcher
 * takes that slot. With no such pitcher, that player stays and takes the position that is left over.
 */
function endDh({ lineup, pitcherPosition }: Draft, now: string): Lineup {
    const withoutDh = { ...lineup, dhMode: false, pitcherPlayerId: null };
    const dhSlot = findSlotByPosition(lineup, 'DH');
    if (!dhSlot) {
        return withoutDh;
    }
    const playerId = getPresentPitcherId(lineup);
    const next = updateSlot(withoutDh, dhSlot.order, { position: pitcherPosition });
    return playerId === null ? next : enterPlayer(next, { order: dhSlot.order, playerId }, now);
}

/** A substitute can change position later in the batch, and the log holds the position that the batch ends with. */
function logFinalPositions(previous: Lineup, next: Lineup): Lineup {
    const substitutions = next.substitutions.map((substitution, index) => {
        const slot = findSlotByOrder(next, substitution.order);
        const isFinalEntry = index >= previous.substitutions.length && slot?.playerId === substitution.inPlayerId;
        return isFinalEntry ? { ...substitution, position: slot.position } : substitution;
    });
    return { ...next, substitutions };
}

function hasChanges(lineup: Lineup, draft: Draft): boolean {
    const hasChangedPlayer = getChangedSlots(lineup, draft.lineup).some(({ playerId }) => playerId !== null);
    return hasChangedPlayer || isDhLost(draft);
}

/** Stops at the first change that is refused. */
function createDraft(
    lineup: Lineup,
    changes: readonly LineupChange[],
    context: EditContext
): { draft: Draft; refusal: EditResult | null } {
    const dhSlot = lineup.dhMode && changes.length > 0 ? reserveSlot(lineup, 'DH') : null;
    let draft: Draft = { lineup: dhSlot?.lineup ?? lineup, dhOrder: dhSlot?.order ?? null, pitcherPosition: 'P', warnings: [] };
    for (const change of changes) {
        const refusal = refuseChange(draft, change, context);
        if (refusal) {
            return { draft, refusal };
        }
        draft = change.type === 'move' ? applyMove(draft, change.order, change.position) : applyEntry(draft, change, context);
    }
    return { draft, refusal: null };
}

/** Returns the state that a further change would apply to, which is the state before the end of the DH is resolved. */
export function previewChanges(lineup: Lineup, changes: readonly LineupChange[], context: EditContext): ChangesPreview {
    const { draft } = createDraft(lineup, changes, context);
    const slots = getDraftSlots(draft);
    const endsDh = isDhLost(draft);
    const leavingSlot = endsDh && getPresentPitcherId(draft.lineup) ? slots.find(({ position }) => position === 'DH') : undefined;
    const isTwoWayPlayer = slots.some((slot) => slot !== leavingSlot && slot.playerId === leavingSlot?.playerId);
    const leavingOrder = leavingSlot && !isTwoWayPlayer ? leavingSlot.order : null;
    return { lineup: draft.lineup, slots, hasChanges: hasChanges(lineup, draft), endsDh, leavingOrder };
}

/** Applies `changes` in sequence to a standard-format lineup, as one edit. The result has a warning when they end the DH. */
export function makeChanges(changes: readonly LineupChange[]): LineupEdit {
    return (lineup, context) => {
        if (lineup.battingFormat === 'everyone') {
            return refuseEdit('everyoneKeepsBatting');
        }
        const { draft, refusal } = createDraft(lineup, changes, context);
        if (refusal || !hasChanges(lineup, draft)) {
            return refusal ?? UNCHANGED;
        }
        const endsDh = isDhLost(draft);
        const next = logFinalPositions(lineup, endsDh ? endDh(draft, context.now) : draft.lineup);
        const dhWarnings = endsDh ? [createEditMessage('dhEnds')] : [];
        return finishEdit(lineup, next, context, describeChanges(lineup, next, context.roster), [...draft.warnings, ...dhWarnings]);
    };
}

/** Returns the changes of a double switch: the new pitcher bats in slot `fielderOrder`, and the new fielder in the pitcher's. */
export function createDoubleSwitch(
    lineup: Lineup,
    { pitcherId, fielderOrder, fielderId }: { pitcherId: string; fielderOrder: number; fielderId: string }
): LineupChange[] {
    return [
        { type: 'enter', order: fielderOrder, playerId: pitcherId },
        { type: 'enter', order: findSlotByPosition(lineup, 'P')?.order ?? PITCHER_ORDER, playerId: fielderId },
        { type: 'move', order: fielderOrder, position: 'P' },
    ];
}
