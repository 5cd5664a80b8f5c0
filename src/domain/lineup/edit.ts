import type { ChangeDescription, Lineup, Player, Team } from '../records';

export interface EditContext {
    team: Team;
    /** The team's current players. */
    roster: readonly Player[];
    now: string;
}

/** A key of the `editMessages` translations with its parameters. */
export type EditMessage = ChangeDescription;

export type EditResult =
    /** The user confirms `warnings`, if there are any, before `lineup` is saved. */
    | { status: 'applied'; lineup: Lineup; description: ChangeDescription; warnings: EditMessage[] }
    | { status: 'refused'; reason: EditMessage }
    | { status: 'unchanged' };

export type AppliedEdit = Extract<EditResult, { status: 'applied' }>;

/** One user action on a lineup, as a pure function. An applied edit becomes exactly one history entry. */
export type LineupEdit = (lineup: Lineup, context: EditContext) => EditResult;
