import type { FieldingPosition, OutfielderCount, Position } from '../positions';
import { MAX_SLOT_COUNT, type InningPlan, type Lineup } from '../records';
import {
    countOpenExtraHitterSlots,
    getLineupPlayerIds,
    getMinSlotCount,
    getPlayerIdAtSpot,
    getSpots,
    isLineupEmpty,
} from './alignment';
import { turnDhOff } from './designatedHitter';
import type { EditContext, EditMessage, LineupEdit } from './edit';
import { finishEdit } from './finishEdit';
import { createEditMessage, describeChange, refuseEdit, UNCHANGED } from './messages';
import { getBench, getPlayerLabel } from './players';
import { addExtraHitters, resizeOrder, setSlotPlayer } from './slots';

export interface LineupFormat {
    battingFormat: Lineup['battingFormat'];
    /** The length of a standard order, raised to the number of fielders. With "Everyone bats", attendance sets the length. */
    slotCount: number;
    outfielderCount: OutfielderCount;
}

/** Replacement positions by the new outfielder count. */
const OUTFIELD_CONVERSIONS: Record<OutfielderCount, Partial<Record<Position, Position>>> = {
    3: { LCF: 'CF', RCF: 'EH' },
    4: { CF: 'LCF' },
};

export function getFormat({ battingFormat, slots, outfielderCount }: Lineup): LineupFormat {
    return { battingFormat, slotCount: slots.length, outfielderCount };
}

function convertOutfield(lineup: Lineup, outfielderCount: OutfielderCount): Lineup {
    const convertPosition = (position: Position): Position => OUTFIELD_CONVERSIONS[outfielderCount][position] ?? position;
    const convertPlan = (plan: InningPlan): InningPlan => ({
        ...plan,
        futureInnings: plan.futureInnings.map(({ inning, assignments }) => ({
            inning,
            assignments: Object.fromEntries(Object.entries(assignments).map(([id, position]) => [id, convertPosition(position)])),
        })),
    });
    const slots = lineup.slots.map((slot) => {
        const position = slot.position && convertPosition(slot.position);
        return { ...slot, position: slot.playerId === null && position === 'EH' ? null : position };
    });
    return { ...lineup, outfielderCount, slots, inningPlan: lineup.inningPlan && convertPlan(lineup.inningPlan) };
}

/** Removes unassigned slots first and then the last extra hitters, so that a shorter order keeps every fielder. */
function resizeStandardOrder(lineup: Lineup, slotCount: number): Lineup {
    const removableSlots = [
        ...lineup.slots.filter(({ position }) => position === 'EH'),
        ...lineup.slots.filter(({ position }) => position === null),
    ];
    const resized = resizeOrder(lineup, slotCount, removableSlots);
    const surplusCount = Math.max(-countOpenExtraHitterSlots(resized), 0);
    return resized.slots
        .filter(({ position }) => position === 'EH')
        .reverse()
        .slice(0, surplusCount)
        .reduce((result, { order }) => setSlotPlayer(result, order, null), resized);
}

/** Converts the slots to `format` and adds no player. */
export function applyFormat(lineup: Lineup, format: LineupFormat, now: string): Lineup {
    const { battingFormat, outfielderCount } = format;
    const minSlotCount = getMinSlotCount(format);
    const converted = convertOutfield(
        battingFormat === 'everyone' && lineup.dhMode ? turnDhOff(lineup, now) : lineup,
        outfielderCount
    );
    const resized =
        battingFormat === 'everyone'
            ? resizeOrder(converted, Math.max(converted.slots.length, minSlotCount), [])
            : resizeStandardOrder(converted, Math.max(format.slotCount, minSlotCount));
    return { ...resized, battingFormat };
}

function getFormatWarnings(previous: Lineup, next: Lineup, { roster }: EditContext): EditMessage[] {
    const remainingIds = getLineupPlayerIds(next);
    const players = getLineupPlayerIds(previous)
        .filter((playerId) => !remainingIds.includes(playerId))
        .map((playerId) => getPlayerLabel(previous, roster, playerId))
        .join(', ');
    const discardsPlan = next.battingFormat === 'standard' && (previous.inningPlan?.futureInnings.length ?? 0) > 0;
    return [
        ...(previous.game ? [createEditMessage('formatDuringGame')] : []),
        ...(players === '' ? [] : [createEditMessage('battersBenched', { players })]),
        ...(discardsPlan ? [createEditMessage('inningPlanDiscarded')] : []),
    ];
}

/** Changing to "Everyone bats" also adds the bench to the order, unless the lineup is empty. */
export function setFormat(format: LineupFormat): LineupEdit {
    return (lineup, context) => {
        const { battingFormat, outfielderCount } = format;
        if (battingFormat === 'standard' && format.slotCount > MAX_SLOT_COUNT) {
            return refuseEdit('slotLimit', { limit: MAX_SLOT_COUNT });
        }
        let next = applyFormat(lineup, format, context.now);
        if (battingFormat === 'everyone' && lineup.battingFormat === 'standard' && !isLineupEmpty(lineup)) {
            next = addExtraHitters(
                next,
                getBench(next, context.roster).map(({ id }) => id)
            );
        }
        const description =
            battingFormat === 'everyone'
                ? describeChange('everyoneFormatSet', { outfielderCount })
                : describeChange('standardFormatSet', { slotCount: next.slots.length, outfielderCount });
        return finishEdit(lineup, next, context, description, getFormatWarnings(lineup, next, context));
    };
}

/** Marks an open spot, and one empty slot with it, as intended by a short-handed team. */
export function setPositionVacant({ position, isVacant }: { position: FieldingPosition; isVacant: boolean }): LineupEdit {
    return (lineup, context) => {
        const isOpen = getSpots(lineup).includes(position) && getPlayerIdAtSpot(lineup, position) === null;
        if (!isOpen || isVacant === lineup.vacantPositions.includes(position)) {
            return UNCHANGED;
        }
        const vacantPositions = isVacant
            ? [...lineup.vacantPositions, position]
            : lineup.vacantPositions.filter((other) => other !== position);
        const description = describeChange(isVacant ? 'positionVacated' : 'positionRequired', { position });
        return finishEdit(lineup, { ...lineup, vacantPositions }, context, description);
    };
}
