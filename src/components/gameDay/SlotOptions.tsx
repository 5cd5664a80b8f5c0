import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { resolvePlayer } from '../../domain/lineup';
import type { LineupSlot } from '../../domain/records';
import type { EditorContext } from '../editor/editorContext';
import { PlayerOption } from '../editor/PlayerOption';
import { describeSlot } from '../editor/SlotRow';

interface SlotOptionsProps {
    editor: EditorContext;
    slots: readonly LineupSlot[];
    onPick: (playerId: string, slot: LineupSlot) => void;
}

/** One row for each of `slots` that has a player. */
export function SlotOptions({ editor: { lineup, roster }, slots, onPick }: SlotOptionsProps): ReactElement {
    const { t } = useTranslation();
    return (
        <>
            {slots.map((slot) => {
                const player = slot.playerId === null ? null : resolvePlayer(lineup, roster, slot.playerId);
                return (
                    player && (
                        <PlayerOption
                            key={slot.order}
                            player={player}
                            description={describeSlot(t, slot)}
                            icon="chevron-right"
                            onPress={() => onPick(player.id, slot)}
                        />
                    )
                );
            })}
        </>
    );
}
