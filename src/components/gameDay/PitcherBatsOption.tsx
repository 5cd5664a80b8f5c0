import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getBatterIds, resolvePlayer } from '../../domain/lineup';
import { PITCHER_ORDER, type Lineup, type Player } from '../../domain/records';
import { SectionHeader } from '../common';
import { PlayerOption } from '../editor/PlayerOption';

interface PitcherBatsOptionProps {
    lineup: Lineup;
    roster: readonly Player[];
    order: number;
    onPick: (playerId: string) => void;
}

/** Offers the non-batting pitcher for the batting slot `order` once the game has started. */
export function PitcherBatsOption({ lineup, roster, order, onPick }: PitcherBatsOptionProps): ReactElement | null {
    const { t } = useTranslation();
    const { pitcherPlayerId: playerId } = lineup;
    if (
        !lineup.game ||
        order === PITCHER_ORDER ||
        playerId === null ||
        [...getBatterIds(lineup), ...lineup.absentPlayerIds].includes(playerId)
    ) {
        return null;
    }
    return (
        <>
            <SectionHeader title={t('positions.P')} />
            <PlayerOption
                player={resolvePlayer(lineup, roster, playerId)}
                description={t('gameDay.changes.pitcherBats')}
                icon="swap-horizontal"
                onPress={() => onPick(playerId)}
            />
        </>
    );
}
