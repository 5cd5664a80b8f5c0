import { MAX_SUBSTITUTION_COUNT, type ChangeDescription, type Lineup } from '../records';
import { getPlayerIdAtSpot } from './alignment';
import type { EditContext, EditMessage, EditResult } from './edit';
import { refuseEdit, UNCHANGED } from './messages';
import { normalizeLineup } from './normalize';
import { getPlayerLabel } from './players';
import { getDuplicatePlayerIds } from './validation';

const BATTERY_POSITIONS = ['P', 'C'] as const;

/** Records the pitcher or catcher whom an edit replaces during an inning, because the rotation rules still count that inning. */
function recordBatteryAppearances(previous: Lineup, next: Lineup): Lineup {
    const { game } = next;
    if (!game || game.isFinished || previous.game?.inning !== game.inning) {
        return next;
    }
    const appearances = BATTERY_POSITIONS.flatMap((position) => {
        const playerId = getPlayerIdAtSpot(previous, position);
        const isRecorded = game.batteryAppearances.some(
            (appearance) =>
                appearance.inning === game.inning && appearance.playerId === playerId && appearance.position === position
        );
        const isReplaced = playerId !== null && playerId !== getPlayerIdAtSpot(next, position);
        return isReplaced && !isRecorded ? { inning: game.inning, playerId, position } : [];
    });
    return { ...next, game: { ...game, batteryAppearances: [...game.batteryAppearances, ...appearances] } };
}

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
    if (next.substitutions.length > MAX_SUBSTITUTION_COUNT) {
        return refuseEdit('substitutionLimit', { limit: MAX_SUBSTITUTION_COUNT });
    }
    const lineup = { ...normalizeLineup(recordBatteryAppearances(previous, next), roster), updatedAt: now };
    return { status: 'applied', lineup, description, warnings };
}
