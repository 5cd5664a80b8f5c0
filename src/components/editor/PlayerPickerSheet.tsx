import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
    findSlotByOrder,
    getBench,
    getSlotsWithPitcher,
    isSlotSkipped,
    playsPosition,
    resolvePlayer,
    type BenchPlayer,
} from '../../domain/lineup';
import { PITCHER_ORDER } from '../../domain/records';
import { ListRow, SectionHeader, Sheet } from '../common';
import type { EditorContext } from './editorContext';
import { NewPlayerSheet } from './NewPlayerSheet';
import { createPickerEdit, getTargetPosition, type PickerTarget } from './pickerTarget';
import { PlayerOption } from './PlayerOption';
import { describeSlot } from './SlotRow';

function getTitles(t: TFunction, { lineup, roster }: EditorContext, target: PickerTarget): { title: string; subtitle?: string } {
    if (target.type === 'spot') {
        return { title: t(`positions.${target.position}`) };
    }
    const slot = findSlotByOrder(lineup, target.order);
    if (slot?.playerId) {
        const { name } = resolvePlayer(lineup, roster, slot.playerId);
        return { title: t('editor.picker.substituteTitle', { name }), subtitle: describeSlot(t, slot) };
    }
    return { title: target.order === PITCHER_ORDER ? t('positions.P') : t('editor.picker.slotTitle', { order: target.order }) };
}

/** Lists the players of the target's position first, and hides nobody. */
export function PlayerPickerSheet({ editor, target }: { editor: EditorContext; target: PickerTarget }): ReactElement {
    const { t } = useTranslation();
    const { lineup, roster, applyEdit, setSheet } = editor;
    const [isAddingPlayer, setIsAddingPlayer] = useState(false);
    const position = getTargetPosition(lineup, target);
    const bench = getBench(lineup, roster);
    const suitedPlayers = bench.filter((player) => !player.isOut && playsPosition(player, position));
    const otherPlayers = bench.filter((player) => !suitedPlayers.includes(player));
    const icon = target.type === 'substitute' ? 'swap-horizontal' : 'plus';
    const movableSlots =
        target.type === 'spot' ? getSlotsWithPitcher(lineup).filter((slot) => slot.playerId && !isSlotSkipped(lineup, slot)) : [];

    function pickPlayer(playerId: string): void {
        setSheet(null);
        void applyEdit(createPickerEdit(target, playerId));
    }

    function renderPlayers(title: string, players: BenchPlayer[]): ReactElement {
        return (
            <>
                {players.length > 0 && <SectionHeader title={title} />}
                {players.map((player) => (
                    <PlayerOption
                        key={player.id}
                        player={player}
                        isOut={player.isOut}
                        icon={icon}
                        onPress={() => pickPlayer(player.id)}
                    />
                ))}
            </>
        );
    }

    if (isAddingPlayer) {
        return <NewPlayerSheet editor={editor} onAdd={pickPlayer} onDismiss={() => setIsAddingPlayer(false)} />;
    }
    return (
        <Sheet {...getTitles(t, editor, target)} onDismiss={() => setSheet(null)}>
            {position && renderPlayers(t('editor.picker.playsPosition', { position: t(`positions.${position}`) }), suitedPlayers)}
            {renderPlayers(t(suitedPlayers.length > 0 ? 'editor.picker.restOfBench' : 'editor.picker.bench'), otherPlayers)}
            <ListRow icon="account-plus-outline" title={t('editor.picker.newPlayer')} onPress={() => setIsAddingPlayer(true)} />
            {movableSlots.length > 0 && <SectionHeader title={t('editor.picker.inLineup')} />}
            {movableSlots.map((slot) => {
                const player = resolvePlayer(lineup, roster, slot.playerId ?? '');
                return (
                    <PlayerOption
                        key={slot.order}
                        player={player}
                        description={describeSlot(t, slot)}
                        icon="arrow-right"
                        onPress={() => pickPlayer(player.id)}
                    />
                );
            })}
        </Sheet>
    );
}
