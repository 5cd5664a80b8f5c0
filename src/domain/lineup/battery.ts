import type { Game, Lineup } from '../records';
import { findSlotByPosition, getPlayerIdAtSpot } from './alignment';
import { getStartingAlignment } from './starters';
import { findEntrySubstitution, getCurrentSubstitutions } from './substitutionLog';

export type BatteryAppearance = Game['batteryAppearances'][number];
export type BatteryPosition = BatteryAppearance['position'];

const BATTERY_POSITIONS: readonly BatteryPosition[] = ['P', 'C'];

export function isSameAppearance(first: BatteryAppearance, second: BatteryAppearance): boolean {
    return first.inning === second.inning && first.playerId === second.playerId && first.position === second.position;
}

/** A pinch hitter or runner inherits the slot's position without playing it. Returns the inning of such an entry, else null. */
export function findPinchInning(lineup: Lineup, playerId: string, position: BatteryPosition): number | null {
    const entry = findEntrySubstitution(lineup, playerId);
    return entry && entry.kind !== 'substitute' && entry.position === position ? entry.inning : null;
}

/** Records the pitcher or catcher whom an edit replaces during an inning, because the rotation rules still count that inning. */
export function recordBatteryAppearances(previous: Lineup, next: Lineup): Lineup {
    const { game } = next;
    if (!game || game.isFinished || previous.game?.inning !== game.inning) {
        return next;
    }
    const appearances = BATTERY_POSITIONS.flatMap((position) => {
        const playerId = getPlayerIdAtSpot(previous, position);
        const isReplaced = playerId !== null && playerId !== getPlayerIdAtSpot(next, position);
        return isReplaced && findPinchInning(previous, playerId, position) !== game.inning
            ? { inning: game.inning, playerId, position }
            : [];
    }).filter((appearance) => !game.batteryAppearances.some((recorded) => isSameAppearance(recorded, appearance)));
    return { ...next, game: { ...game, batteryAppearances: [...game.batteryAppearances, ...appearances] } };
}

/** Returns the starter at `position` and then each player who took it by a substitution or a position change, once. */
export function getBatteryPlayerIds(lineup: Lineup, position: BatteryPosition): string[] {
    const { game } = lineup;
    const starterId = findSlotByPosition(getStartingAlignment(lineup), position)?.playerId;
    if (!game) {
        return starterId ? [starterId] : [];
    }
    const appearances = [
        { inning: 1, playerId: starterId, position },
        ...game.batteryAppearances,
        ...getCurrentSubstitutions(lineup).map((entry) => ({ ...entry, inning: entry.inning ?? 1, playerId: entry.inPlayerId })),
        ...game.completedInnings.flatMap((assignments, index) =>
            Object.entries(assignments).map(([playerId, assigned]) => ({ inning: index + 1, playerId, position: assigned }))
        ),
        { inning: game.inning, playerId: getPlayerIdAtSpot(lineup, position), position },
    ];
    const playerIds = appearances
        .filter((appearance) => appearance.position === position)
        .sort((first, second) => first.inning - second.inning)
        .flatMap(({ playerId }) => playerId ?? []);
    return [...new Set(playerIds)].filter((id) => id === starterId || findPinchInning(lineup, id, position) === null);
}
