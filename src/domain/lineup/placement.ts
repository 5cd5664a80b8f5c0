import type { Position, SpotPosition } from '../positions';
import { MAX_SLOT_COUNT, PITCHER_ORDER, type Lineup, type LineupSlot } from '../records';
import {
    countOpenExtraHitterSlots,
    findSlotByOrder,
    findSlotByPlayer,
    findSlotByPosition,
    getMinSlotCount,
    getSpots,
    hasTwoWayPlayer,
    isSpotPosition,
} from './alignment';
import { describeMove } from './changeDescriptions';
import { makeChanges } from './changes';
import type { EditContext, EditResult, LineupEdit } from './edit';
import { refuseNonBenchPlayer, refuseUnavailablePlayer, type PlayerEntry } from './entry';
import { finishEdit } from './finishEdit';
import { createEditMessage, describeChange, refuseEdit, UNCHANGED } from './messages';
import { getPlayerLabel, playsPosition, resolvePlayer } from './players';
import { addExtraHitters, appendBatter, arrangeSlots, reserveSlot, setSlotPlayer, swapPositions, updateSlot } from './slots';
import { getOpenPositions } from './validation';

export interface PlayerMove {
    playerId: string;
    /** The spot that the drag started on. It matters only for a pitcher who is also the DH. */
    from?: SpotPosition;
    to: SpotPosition | 'bench';
}

/** "Everyone bats": the player takes `position` and keeps or gets a slot; whoever had the position stays in the order. */
export function rotatePlayer(lineup: Lineup, playerId: string, position: SpotPosition): Lineup | null {
    const ownSlot = findSlotByPlayer(lineup, playerId);
    if (ownSlot) {
        return { ...lineup, slots: swapPositions(lineup.slots, ownSlot.order, position) };
    }
    const targetSlot = findSlotByPosition(lineup, position);
    if (targetSlot?.playerId === null && !lineup.game) {
        return setSlotPlayer(lineup, targetSlot.order, playerId);
    }
    const withBatter = lineup.game ? appendBatter(lineup, playerId) : addExtraHitters(lineup, [playerId]);
    if (withBatter && findSlotByPlayer(withBatter, playerId)) {
        return rotatePlayer(withBatter, playerId, position);
    }
    // The order has MAX_SLOT_COUNT batters, so the player can only replace one of them.
    return targetSlot ? setSlotPlayer(lineup, targetSlot.order, playerId) : null;
}

/** Before the game, with the standard format. `sourceSlot` is undefined for a bench player. */
function placeBeforeGame(lineup: Lineup, playerId: string, sourceSlot: LineupSlot | undefined, position: SpotPosition): Lineup {
    const involvesPitcherRow = lineup.dhMode && (position === 'P' || sourceSlot?.order === PITCHER_ORDER);
    if (sourceSlot && !involvesPitcherRow) {
        return { ...lineup, slots: swapPositions(lineup.slots, sourceSlot.order, position) };
    }
    const { lineup: reserved, order } = reserveSlot(lineup, position);
    const placed = setSlotPlayer(reserved, order, playerId);
    return sourceSlot ? setSlotPlayer(placed, sourceSlot.order, findSlotByOrder(reserved, order)?.playerId ?? null) : placed;
}

function placeDuringGame(lineup: Lineup, context: EditContext, playerId: string, position: SpotPosition): EditResult {
    const sourceSlot = findSlotByPlayer(lineup, playerId);
    const isPitcherBatting = sourceSlot?.order === PITCHER_ORDER && position === 'DH';
    if (!sourceSlot || isPitcherBatting) {
        const { lineup: reserved, order } = reserveSlot(lineup, position);
        return makeChanges([{ type: 'enter', order, playerId }])(reserved, context);
    }
    // A pitcher who is also the DH cannot both pitch and field, so the move applies to PITCHER_ORDER.
    const order = playerId === lineup.pitcherPlayerId ? PITCHER_ORDER : sourceSlot.order;
    const result = makeChanges([{ type: 'move', order, position }])(lineup, context);
    return result.status === 'applied' && result.lineup.dhMode === lineup.dhMode
        ? { ...result, description: describeMove(lineup, context.roster, { playerId, position }) }
        : result;
}

function moveToBench(lineup: Lineup, context: EditContext, playerId: string, { order, position }: LineupSlot): EditResult {
    const isEveryoneFormat = lineup.battingFormat === 'everyone';
    if (isEveryoneFormat && position === 'EH' && lineup.game) {
        return refuseEdit('everyoneKeepsBatting');
    }
    const next =
        isEveryoneFormat && position !== 'EH' ? updateSlot(lineup, order, { position: 'EH' }) : setSlotPlayer(lineup, order, null);
    return finishEdit(
        lineup,
        next,
        context,
        describeChange('benched', { player: getPlayerLabel(lineup, context.roster, playerId) })
    );
}

/** A drop on a spot or on the bench, or its tap equivalent. */
export function movePlayer({ playerId, from, to }: PlayerMove): LineupEdit {
    return (lineup, context) => {
        const isPitcherRow = playerId === lineup.pitcherPlayerId && from === 'P';
        const sourceSlot = isPitcherRow ? findSlotByOrder(lineup, PITCHER_ORDER) : findSlotByPlayer(lineup, playerId);
        if (to === 'bench') {
            return sourceSlot ? moveToBench(lineup, context, playerId, sourceSlot) : UNCHANGED;
        }
        const refusal = getSpots(lineup).includes(to)
            ? refuseUnavailablePlayer(lineup, context, playerId)
            : refuseEdit('positionNotInLineup');
        if (refusal) {
            return refusal;
        }
        if (findSlotByPosition(lineup, to)?.playerId === playerId) {
            return UNCHANGED;
        }
        const isEveryoneFormat = lineup.battingFormat === 'everyone';
        if (lineup.game && !isEveryoneFormat) {
            return placeDuringGame(lineup, context, playerId, to);
        }
        const next = isEveryoneFormat ? rotatePlayer(lineup, playerId, to) : placeBeforeGame(lineup, playerId, sourceSlot, to);
        return next
            ? finishEdit(lineup, next, context, describeMove(lineup, context.roster, { playerId, position: to }))
            : refuseEdit('slotLimit', { limit: MAX_SLOT_COUNT });
    };
}

/** "Substitute": the player takes the slot and its position, and the change is logged. With "Everyone bats" it is a rotation. */
export function substitutePlayer(entry: PlayerEntry): LineupEdit {
    return (lineup, context) => {
        const position = findSlotByOrder(lineup, entry.order)?.position ?? null;
        if (lineup.battingFormat === 'everyone' && isSpotPosition(position)) {
            return movePlayer({ playerId: entry.playerId, to: position })(lineup, context);
        }
        const refusal = lineup.game && !hasTwoWayPlayer(lineup) ? null : refuseNonBenchPlayer(lineup, context, entry.playerId);
        return refusal ?? makeChanges([{ type: 'enter', ...entry }])(lineup, context);
    };
}

/** A slot past the fielders makes an extra hitter. Any other takes a position that no slot has, preferably the player's own. */
function choosePosition(lineup: Lineup, { roster }: EditContext, { order, playerId }: PlayerEntry): Position {
    if (lineup.battingFormat === 'everyone' || (order > getMinSlotCount(lineup) && countOpenExtraHitterSlots(lineup) > 0)) {
        return 'EH';
    }
    const player = resolvePlayer(lineup, roster, playerId);
    const positions = [...getOpenPositions(lineup), ...lineup.vacantPositions].filter((spot) => !findSlotByPosition(lineup, spot));
    const ownPositions = player.positions.flatMap((own) => positions.filter((spot) => playsPosition({ positions: [own] }, spot)));
    return ownPositions.at(0) ?? positions.at(0) ?? 'EH';
}

/** Puts a bench player in the empty slot `order`, which can be `PITCHER_ORDER`. */
export function fillSlot(entry: Omit<PlayerEntry, 'kind'>): LineupEdit {
    return (lineup, context) => {
        const { order, playerId } = entry;
        const slot = findSlotByOrder(lineup, order);
        const refusal = refuseNonBenchPlayer(lineup, context, playerId);
        if (refusal || slot?.playerId !== null) {
            return refusal ?? UNCHANGED;
        }
        const position = isSpotPosition(slot.position) ? slot.position : choosePosition(lineup, context, entry);
        const reserved = updateSlot(lineup, order, { position });
        if (lineup.game && lineup.battingFormat === 'standard') {
            return makeChanges([{ type: 'enter', order, playerId }])(reserved, context);
        }
        const player = getPlayerLabel(lineup, context.roster, playerId);
        const description =
            position === 'EH' ? describeChange('batterAdded', { player, order }) : describeChange('moved', { player, position });
        return finishEdit(lineup, setSlotPlayer(reserved, order, playerId), context, description);
    };
}

/** Moves slot `fromOrder`, with its player and position, to `toOrder`. */
export function reorderBatter({ fromOrder, toOrder }: { fromOrder: number; toOrder: number }): LineupEdit {
    return (lineup, context) => {
        const slot = lineup.slots.find(({ order }) => order === fromOrder);
        if (!slot || toOrder < 1 || toOrder > lineup.slots.length) {
            return UNCHANGED;
        }
        const slots = lineup.slots.filter((other) => other !== slot);
        slots.splice(toOrder - 1, 0, slot);
        const description = slot.playerId
            ? describeChange('batterMoved', { player: getPlayerLabel(lineup, context.roster, slot.playerId), order: toOrder })
            : describeChange('slotMoved', { fromOrder, order: toOrder });
        const warnings = lineup.game ? [createEditMessage('reorderDuringGame')] : [];
        return finishEdit(lineup, arrangeSlots(lineup, slots), context, description, warnings);
    };
}
