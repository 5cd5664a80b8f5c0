import { MAX_SUBSTITUTION_COUNT, type ChangeDescription, type Lineup } from '../records';
import { recordBatteryAppearances } from './battery';
import type { EditContext, EditMessage, EditResult } from './edit';
import { refuseEdit, UNCHANGED } from './messages';
import { normalizeLineup } from './normalize';
import { getPlayerLabel } from './players';
import { logUnrecordedEntries } from './substitutionLog';
import { getDuplicatePlayerIds } from './validation';

/** The last step of every edit: turns the change from `previous` to `next` into a result whose lineup is ready to save. */
export function finishEdit(
    previous: Lineup,
    next: Lineup,
    { roster, now }: EditContext,
    description: ChangeDescription,
    warnings: EditMessage[] = []
): EditResult {
    if (JSON.stringify(next) === JSON.stringify(previous)) {
        return UNCHANGED;
    }
    const previousDuplicateIds = getDuplicatePlayerIds(previous);
    const duplicateId = getDuplicatePlayerIds(next).find((playerId) => !previousDuplicateIds.includes(playerId));
    if (duplicateId) {
        return refuseEdit('duplicatePlayer', { player: getPlayerLabel(next, roster, duplicateId) });
    }
    const recorded = recordBatteryAppearances(previous, logUnrecordedEntries(next, now));
    if (recorded.substitutions.length > MAX_SUBSTITUTION_COUNT) {
        return refuseEdit('substitutionLimit', { limit: MAX_SUBSTITUTION_COUNT });
    }
    const lineup = { ...normalizeLineup(recorded, roster), updatedAt: now };
    return { status: 'applied', lineup, description, warnings };
}
