import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { playsPosition, type BenchPlayer } from '../../domain/lineup';
import type { Position } from '../../domain/positions';
import { Banner, SectionHeader, type IconName } from '../common';
import { PlayerOption } from './PlayerOption';

interface BenchOptionsProps {
    players: readonly BenchPlayer[];
    position: Position | null;
    icon: IconName;
    emptyMessage?: string;
    onPick: (playerId: string) => void;
}

/** Lists the players of `position` first, and hides nobody. */
export function BenchOptions({ players, position, icon, emptyMessage, onPick }: BenchOptionsProps): ReactElement {
    const { t } = useTranslation();
    const suitedPlayers = players.filter((player) => !player.isOut && playsPosition(player, position));
    const otherPlayers = players.filter((player) => !suitedPlayers.includes(player));

    function renderSection(title: string, sectionPlayers: BenchPlayer[]): ReactElement {
        return (
            <>
                {sectionPlayers.length > 0 && <SectionHeader title={title} />}
                {sectionPlayers.map((player) => (
                    <PlayerOption
                        key={player.id}
                        player={player}
                        isOut={player.isOut}
                        icon={icon}
                        onPress={() => onPick(player.id)}
                    />
                ))}
            </>
        );
    }

    return (
        <>
            {players.length === 0 && emptyMessage && <Banner tone="neutral" message={emptyMessage} />}
            {position && renderSection(t('editor.picker.playsPosition', { position: t(`positions.${position}`) }), suitedPlayers)}
            {renderSection(t(suitedPlayers.length > 0 ? 'editor.picker.restOfBench' : 'editor.picker.bench'), otherPlayers)}
        </>
    );
}
