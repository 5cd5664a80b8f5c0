import type { Lineup, Substitution } from '../records';
import { findSlotByOrder, getLineupPlayerIds, getSlotsWithPitcher } from './alignment';

/** Once the game has started, earlier substitutions are left out: their incoming players are the starters. */
export function getCurrentSubstitutions({ game, substitutions }: Lineup): Substitution[] {
    return game ? substitutions.filter(({ inning }) => inning !== null) : substitutions;
}

/** Returns the substitutions in slot `order`, oldest first. `PITCHER_ORDER` selects the non-batting pitcher. */
export function getSlotSubstitutions(lineup: Lineup, order: number): Substitution[] {
    return getCurrentSubstitutions(lineup).filter((substitution) => substitution.order === order);
}

/** Returns the substitution that most recently brought `playerId` in, for a caption such as "for #4 Mori". */
export function findEntrySubstitution(lineup: Lineup, playerId: string): Substitution | undefined {
    return getCurrentSubstitutions(lineup)
        .filter(({ inPlayerId }) => inPlayerId === playerId)
        .at(-1);
}

/** Returns the players who were in the lineup and have left it. With "Everyone bats", nobody is out. */
export function getOutPlayerIds(lineup: Lineup): Set<string> {
    if (lineup.battingFormat === 'everyone') {
        return new Set();
    }
    const substitutions = getCurrentSubstitutions(lineup);
    const playerIds = new Set(substitutions.map(({ outPlayerId }) => outPlayerId));
    if (lineup.game) {
        getLineupPlayerIds(lineup.game.starters).forEach((playerId) => playerIds.add(playerId));
        substitutions.forEach(({ inPlayerId }) => playerIds.add(inPlayerId));
    }
    getLineupPlayerIds(lineup).forEach((playerId) => playerIds.delete(playerId));
    return playerIds;
}

/** Returns the player whom the game's record has last in slot `order`: the newest substitute, or else the starter. */
export function findLastRecordedPlayerId(lineup: Lineup, order: number): string | null {
    if (!lineup.game) {
        return null;
    }
    return getSlotSubstitutions(lineup, order).at(-1)?.inPlayerId ?? findSlotByOrder(lineup.game.starters, order)?.playerId ?? null;
}

/** Logs a substitution for each slot whose player differs from its record, as after a format change during the game. */
export function logUnrecordedEntries(lineup: Lineup, now: string): Lineup {
    const inning = lineup.game?.inning ?? null;
    const substitutions = getSlotsWithPitcher(lineup).flatMap(({ order, playerId: inPlayerId, position }): Substitution[] => {
        const outPlayerId = findLastRecordedPlayerId(lineup, order);
        return inPlayerId === null || outPlayerId === null || inPlayerId === outPlayerId
            ? []
            : [{ order, outPlayerId, inPlayerId, position, kind: 'substitute', inning, at: now }];
    });
    return { ...lineup, substitutions: [...lineup.substitutions, ...substitutions] };
}
