import { z } from 'zod';

/** The nine standard fielding positions, in scorekeeping order: the position number is the index plus 1. */
export const STANDARD_POSITIONS = ['P', 'C', '1B', '2B', '3B', 'SS', 'LF', 'CF', 'RF'] as const;
const TEN_FIELDER_POSITIONS = ['P', 'C', '1B', '2B', '3B', 'SS', 'LF', 'LCF', 'RCF', 'RF'] as const;

/** The positions that a player record can list. */
export const ROSTER_POSITIONS = [...STANDARD_POSITIONS, 'DH'] as const;
export const FIELDING_POSITIONS = [...STANDARD_POSITIONS, 'LCF', 'RCF'] as const;
export const INFIELD_POSITIONS: readonly Position[] = ['P', 'C', '1B', '2B', '3B', 'SS'];
export const OUTFIELD_POSITIONS: readonly Position[] = ['LF', 'LCF', 'CF', 'RCF', 'RF'];

export const rosterPositionSchema = z.enum(ROSTER_POSITIONS);
export const fieldingPositionSchema = z.enum(FIELDING_POSITIONS);
/** `EH` bats without fielding, and is the only position that several slots can hold. */
export const positionSchema = z.enum([...FIELDING_POSITIONS, 'DH', 'EH']);

export type RosterPosition = z.infer<typeof rosterPositionSchema>;
export type FieldingPosition = z.infer<typeof fieldingPositionSchema>;
export type Position = z.infer<typeof positionSchema>;
/** A position that has a spot on the field diagram. */
export type SpotPosition = Exclude<Position, 'EH'>;
export type OutfielderCount = 3 | 4;

export const labelStyleSchema = z.enum(['letters', 'numbers', 'kanji']);
export type LabelStyle = z.infer<typeof labelStyleSchema>;

const KANJI_LABELS: Partial<Record<Position, string>> = {
    P: '投',
    C: '捕',
    '1B': '一',
    '2B': '二',
    '3B': '三',
    SS: '遊',
    LF: '左',
    LCF: '左中',
    CF: '中',
    RCF: '右中',
    RF: '右',
};

export function getFieldingPositions(outfielderCount: OutfielderCount): readonly FieldingPosition[] {
    return outfielderCount === 4 ? TEN_FIELDER_POSITIONS : STANDARD_POSITIONS;
}

/** Returns the roster position that qualifies a player for `position`: a center fielder also plays LCF and RCF. */
export function getRosterPosition(position: SpotPosition): RosterPosition {
    return position === 'LCF' || position === 'RCF' ? 'CF' : position;
}

/** A position that has no label in `labelStyle`, such as DH, keeps its letters. */
export function formatPosition(position: Position, labelStyle: LabelStyle): string {
    if (labelStyle === 'kanji') {
        return KANJI_LABELS[position] ?? position;
    }
    const index = STANDARD_POSITIONS.findIndex((standardPosition) => standardPosition === position);
    return labelStyle === 'numbers' && index >= 0 ? String(index + 1) : position;
}
