import {
    fillSlot,
    findSlotByOrder,
    movePlayer,
    substitutePlayer,
    type LineupEdit,
    type SubstitutionKind,
} from '../../domain/lineup';
import type { Position, SpotPosition } from '../../domain/positions';
import type { Lineup, LineupSlot } from '../../domain/records';

/** What the player picker fills: an open spot, an empty batting slot, or a slot whose player is substituted. */
export type PickerTarget =
    { type: 'spot'; position: SpotPosition } | { type: 'slot' | 'substitute'; order: number; kind?: SubstitutionKind };

export function getTargetPosition(lineup: Lineup, target: PickerTarget): Position | null {
    return target.type === 'spot' ? target.position : (findSlotByOrder(lineup, target.order)?.position ?? null);
}

/** With "Everyone bats" a batter who sits cannot be substituted, since a substitute takes only the fielding position. */
export function canSubstitute(lineup: Lineup, { position }: LineupSlot): boolean {
    return lineup.battingFormat === 'standard' || position !== 'EH';
}

export function createPickerEdit(target: PickerTarget, playerId: string): LineupEdit {
    switch (target.type) {
        case 'spot':
            return movePlayer({ playerId, to: target.position });
        case 'slot':
            return fillSlot({ playerId, order: target.order });
        case 'substitute':
            return substitutePlayer({ playerId, order: target.order, kind: target.kind });
    }
}
