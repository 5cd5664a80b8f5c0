import { fillSlot, findSlotByOrder, movePlayer, substitutePlayer, type LineupEdit } from '../../domain/lineup';
import type { Position, SpotPosition } from '../../domain/positions';
import type { Lineup } from '../../domain/records';

/** What the player picker fills: an open spot, an empty batting slot, or a slot whose player is substituted. */
export type PickerTarget = { type: 'spot'; position: SpotPosition } | { type: 'slot' | 'substitute'; order: number };

export function getTargetPosition(lineup: Lineup, target: PickerTarget): Position | null {
    return target.type === 'spot' ? target.position : (findSlotByOrder(lineup, target.order)?.position ?? null);
}

export function createPickerEdit(target: PickerTarget, playerId: string): LineupEdit {
    switch (target.type) {
        case 'spot':
            return movePlayer({ playerId, to: target.position });
        case 'slot':
            return fillSlot({ playerId, order: target.order });
        case 'substitute':
            return substitutePlayer({ playerId, order: target.order });
    }
}
