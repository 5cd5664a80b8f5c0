import type { TFunction } from 'i18next';

import {
    findSlotByPosition,
    getAllPlayers,
    getPlayerIdAtSpot,
    getShortNames,
    getSpots,
    type LineupPlayer,
} from '../../domain/lineup';
import type { SpotPosition } from '../../domain/positions';
import { PITCHER_ORDER, type Lineup, type Player } from '../../domain/records';

export interface FieldSpot {
    position: SpotPosition;
    player: LineupPlayer | null;
    shortName: string;
    /** `PITCHER_ORDER` for a pitcher who does not bat. */
    order: number;
    /** The team plays without this position on purpose. */
    isVacant: boolean;
}

export function getFieldSpots(lineup: Lineup, roster: readonly Player[]): FieldSpot[] {
    const players = getAllPlayers(lineup, roster);
    const shortNames = getShortNames(players);
    return getSpots(lineup).map((position) => {
        const playerId = getPlayerIdAtSpot(lineup, position);
        const player = players.find(({ id }) => id === playerId) ?? null;
        return {
            position,
            player,
            shortName: (player && shortNames.get(player.id)) ?? '',
            order: findSlotByPosition(lineup, position)?.order ?? PITCHER_ORDER,
            isVacant: lineup.vacantPositions.some((vacantPosition) => vacantPosition === position),
        };
    });
}

export function isOffRoster({ isOnRoster, isGuest }: LineupPlayer): boolean {
    return !isOnRoster && !isGuest;
}

/** Returns what a screen reader says for a player. */
export function describePlayer(t: TFunction, player: LineupPlayer): string {
    const parts = [
        player.name,
        player.jerseyNumber && t('common.jerseyNumber', { number: player.jerseyNumber }),
        isOffRoster(player) && t('editor.notOnRoster'),
    ];
    return parts.filter(Boolean).join(t('common.listSeparator'));
}

export function describeSpot(t: TFunction, { position, player, isVacant }: FieldSpot): string {
    const occupant = player ? describePlayer(t, player) : t(isVacant ? 'editor.vacant' : 'editor.open');
    return `${t(`positions.${position}`)}: ${occupant}`;
}
