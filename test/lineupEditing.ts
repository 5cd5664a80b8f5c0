import { findInvariantViolations, type AppliedEdit, type EditContext, type LineupEdit } from '../src/domain/lineup';
import type { Lineup } from '../src/domain/records';
import { buildRoster, buildTeam, NOW } from './builders';

export function buildEditContext(overrides: Partial<EditContext> = {}): EditContext {
    return { team: buildTeam(), roster: buildRoster(13), now: NOW, ...overrides };
}

/** Throws unless `edit` is applied and its lineup keeps the invariants. */
export function runEdit(lineup: Lineup, edit: LineupEdit, context = buildEditContext()): AppliedEdit {
    const result = edit(lineup, context);
    if (result.status !== 'applied') {
        throw new Error(`Expected an applied edit, got ${JSON.stringify(result)}`);
    }
    const violations = findInvariantViolations(result.lineup);
    if (violations.length > 0) {
        throw new Error(violations.join('\n'));
    }
    return result;
}

export function applyEdits(lineup: Lineup, edits: LineupEdit[], context = buildEditContext()): Lineup {
    return edits.reduce((result, edit) => runEdit(result, edit, context).lineup, lineup);
}

/** Returns the order as text such as "1:P 2:C -:1B", where a number stands for `player-<number>` and "-" for null. */
export function formatSlots({ slots }: Pick<Lineup, 'slots'>): string {
    return slots.map(({ playerId, position }) => `${playerId?.replace('player-', '') ?? '-'}:${position ?? '-'}`).join(' ');
}
