import type { Alignment, Lineup, Substitution } from '../records';
import { findSlotByPosition, getLineupPlayerIds, isSpotPosition } from './alignment';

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

/** Returns the starters, with each slot that was first filled during the game holding its first batter, such as a late arrival. */
export function getStartingAlignment(lineup: Lineup): Alignment {
    if (!lineup.game) {
        return { dhMode: lineup.dhMode, slots: lineup.slots, pitcherPlayerId: lineup.pitcherPlayerId };
    }
    const { starters } = lineup.game;
    const starterIds = getLineupPlayerIds(starters);
    const slots = [...starters.slots, ...lineup.slots.slice(starters.slots.length)].map((slot, index) => {
        const startingSlot = starters.slots.at(index);
        if (startingSlot?.playerId) {
            return startingSlot;
        }
        const playerId = getSlotSubstitutions(lineup, slot.order).at(0)?.outPlayerId ?? lineup.slots.at(index)?.playerId;
        const position = startingSlot?.position ?? null;
        const currentPosition = lineup.slots.at(index)?.position ?? null;
        const isOpenAtStart = isSpotPosition(currentPosition) && !findSlotByPosition(starters, currentPosition);
        return playerId && !starterIds.includes(playerId)
            ? { order: slot.order, playerId, position: position ?? (isOpenAtStart ? currentPosition : 'EH') }
            : { order: slot.order, playerId: null, position };
    });
    return { ...starters, slots };
}
