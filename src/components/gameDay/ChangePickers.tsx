import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getBench, resolvePlayer, type ChangesPreview, type LineupChange } from '../../domain/lineup';
import { getFieldingPositions } from '../../domain/positions';
import type { LineupSlot, Player } from '../../domain/records';
import { ListRow, PositionBadge, Sheet } from '../common';
import { BenchOptions } from '../editor/BenchOptions';
import { describeSlot } from '../editor/SlotRow';
import { PitcherBatsOption } from './PitcherBatsOption';

interface ChangePickerProps {
    preview: ChangesPreview;
    roster: readonly Player[];
    slot: LineupSlot;
    onPick: (change: LineupChange) => void;
    onDismiss: () => void;
}

export function EntryPicker({ preview: { lineup }, roster, slot, onPick, onDismiss }: ChangePickerProps): ReactElement {
    const { t } = useTranslation();
    const { order, playerId, position } = slot;
    const title = playerId
        ? t('editor.picker.substituteTitle', { name: resolvePlayer(lineup, roster, playerId).name })
        : t('editor.open');

    function pickPlayer(pickedId: string): void {
        onPick({ type: 'enter', order, playerId: pickedId });
    }

    return (
        <Sheet title={title} subtitle={describeSlot(t, slot)} onDismiss={onDismiss}>
            <BenchOptions
                players={getBench(lineup, roster)}
                position={position}
                icon="swap-horizontal"
                emptyMessage={t('editMessages.benchEmpty')}
                onPick={pickPlayer}
            />
            <PitcherBatsOption lineup={lineup} roster={roster} order={order} onPick={pickPlayer} />
        </Sheet>
    );
}

export function MovePicker({ preview: { lineup, slots }, roster, slot, onPick, onDismiss }: ChangePickerProps): ReactElement {
    const { t } = useTranslation();
    const getName = (playerId: string | null): string => (playerId === null ? '' : resolvePlayer(lineup, roster, playerId).name);
    return (
        <Sheet title={t('editor.actions.changePosition')} subtitle={getName(slot.playerId)} onDismiss={onDismiss}>
            {getFieldingPositions(lineup.outfielderCount)
                .filter((position) => position !== slot.position)
                .map((position) => {
                    const name = getName(slots.find((other) => other.position === position)?.playerId ?? null);
                    return (
                        <ListRow
                            key={position}
                            leading={<PositionBadge position={position} isSecondary={name === ''} />}
                            title={t(`positions.${position}`)}
                            description={name === '' ? t('editor.open') : t('editor.swapWith', { name })}
                            onPress={() => onPick({ type: 'move', order: slot.order, position })}
                        />
                    );
                })}
        </Sheet>
    );
}
