import type { LineupChange, SubstitutionKind } from '../../domain/lineup';
import type { Lineup, Player } from '../../domain/records';
import type { ApplyEdit } from '../../hooks/useLineupEdit';
import type { PickerTarget } from './pickerTarget';

export type EditorSheet =
    | { type: 'menu' }
    | { type: 'details' }
    | { type: 'addPlayers' }
    | { type: 'newPlayer' }
    | { type: 'slotActions'; order: number }
    | { type: 'position'; order: number }
    | { type: 'format' | 'attendance' | 'changeMenu' | 'doubleSwitch' | 'log' | 'positionChanges' }
    | { type: 'pinch'; kind: SubstitutionKind }
    | { type: 'changes'; doubleSwitch?: LineupChange[] }
    | { type: 'picker'; target: PickerTarget };

/** What every part of the editor needs. It is a prop rather than a React context, which a sheet's portal would lose. */
export interface EditorContext {
    lineup: Lineup;
    roster: readonly Player[];
    applyEdit: ApplyEdit;
    /** Replaces the open sheet; null closes it. */
    setSheet: (sheet: EditorSheet | null) => void;
}
