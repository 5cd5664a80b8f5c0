import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findSlotByOrder, movePlayer, resolvePlayer } from '../../domain/lineup';
import { PITCHER_ORDER } from '../../domain/records';
import { ListRow, PositionBadge, Sheet } from '../common';
import { getFieldSpots } from '../field/fieldSpots';
import type { EditorContext } from './editorContext';

/** Moves the player in slot `order` to another position, swapping with whoever has it. */
export function PositionSheet({ editor, order }: { editor: EditorContext; order: number }): ReactElement | null {
    const { t } = useTranslation();
    const { lineup, roster, applyEdit, setSheet } = editor;
    const slot = findSlotByOrder(lineup, order);
    if (!slot?.playerId) {
        return null;
    }
    const { playerId } = slot;
    return (
        <Sheet
            title={t('editor.actions.changePosition')}
            subtitle={resolvePlayer(lineup, roster, playerId).name}
            onDismiss={() => setSheet(null)}
        >
            {getFieldSpots(lineup, roster)
                .filter(({ position }) => position !== slot.position)
                .map(({ position, player }) => (
                    <ListRow
                        key={position}
                        leading={<PositionBadge position={position} isSecondary={player === null} />}
                        title={t(`positions.${position}`)}
                        description={player ? t('editor.swapWith', { name: player.name }) : t('editor.open')}
                        onPress={() => {
                            setSheet(null);
                            void applyEdit(movePlayer({ playerId, from: order === PITCHER_ORDER ? 'P' : undefined, to: position }));
                        }}
                    />
                ))}
        </Sheet>
    );
}
