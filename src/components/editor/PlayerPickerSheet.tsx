import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
    findSlotByOrder,
    findSlotByPlayer,
    getAllPlayers,
    getBench,
    getExtraHitters,
    getSlotsWithPitcher,
    isSlotSkipped,
    isSpotPosition,
    resolvePlayer,
    setPositionVacant,
    withPlayerPresent,
    type SubstitutionKind,
} from '../../domain/lineup';
import { FIELDING_POSITIONS, type FieldingPosition } from '../../domain/positions';
import { PITCHER_ORDER } from '../../domain/records';
import { ListRow, SectionHeader, SegmentedControl, Sheet } from '../common';
import { PitcherBatsOption } from '../gameDay/PitcherBatsOption';
import { SlotOptions } from '../gameDay/SlotOptions';
import { BenchOptions } from './BenchOptions';
import type { EditorContext } from './editorContext';
import { NewPlayerSheet } from './NewPlayerSheet';
import { createPickerEdit, getTargetPosition, type PickerTarget } from './pickerTarget';
import { PlayerOption } from './PlayerOption';
import { describeSlot } from './SlotRow';

const SUBSTITUTION_KINDS: SubstitutionKind[] = ['substitute', 'pinchHitter', 'pinchRunner'];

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

export function PlayerPickerSheet({ editor, target }: { editor: EditorContext; target: PickerTarget }): ReactElement {
    const { t } = useTranslation();
    const { lineup, roster, applyEdit, setSheet } = editor;
    const [isAddingPlayer, setIsAddingPlayer] = useState(false);
    const position = getTargetPosition(lineup, target);
    const fieldingPosition = FIELDING_POSITIONS.find((candidate) => candidate === position);
    const icon = target.type === 'substitute' ? 'swap-horizontal' : 'plus';
    // With "Everyone bats", the batters who sit are the bench for a fielding position.
    const isRotation = lineup.battingFormat === 'everyone' && target.type !== 'slot' && isSpotPosition(position);
    const bench = [...(isRotation ? getExtraHitters(lineup, roster) : []), ...getBench(lineup, roster)];
    const absentPlayers = getAllPlayers(lineup, roster).filter(
        ({ id }) => lineup.absentPlayerIds.includes(id) && (isRotation || !findSlotByPlayer(lineup, id))
    );
    const movableSlots = getSlotsWithPitcher(lineup).filter(
        (slot) => target.type === 'spot' && slot.playerId && !isSlotSkipped(lineup, slot) && !(isRotation && slot.position === 'EH')
    );
    const hasKinds =
        target.type === 'substitute' && target.order !== PITCHER_ORDER && lineup.game && lineup.battingFormat === 'standard';
    const isShortHanded = target.type === 'spot' && bench.every(({ isOut }) => isOut);

    function pickPlayer(playerId: string): void {
        setSheet(null);
        void applyEdit(withPlayerPresent(playerId, createPickerEdit(target, playerId)));
    }

    function markVacant(vacantPosition: FieldingPosition): void {
        setSheet(null);
        void applyEdit(setPositionVacant({ position: vacantPosition, isVacant: true }));
    }

    if (isAddingPlayer) {
        return (
            <NewPlayerSheet
                editor={editor}
                createEntryEdit={(playerId) => createPickerEdit(target, playerId)}
                onAdd={() => setSheet(null)}
                onDismiss={() => setIsAddingPlayer(false)}
            />
        );
    }
    return (
        <Sheet {...getTitles(t, editor, target)} onDismiss={() => setSheet(null)}>
            {hasKinds && (
                <SegmentedControl
                    label={t('gameDay.changes.kind')}
                    options={SUBSTITUTION_KINDS.map((value) => ({ value, label: t(`gameDay.changes.${value}`) }))}
                    value={target.kind ?? 'substitute'}
                    onChange={(kind) => setSheet({ type: 'picker', target: { ...target, kind } })}
                />
            )}
            <BenchOptions players={bench} position={position} icon={icon} onPick={pickPlayer} />
            <ListRow icon="account-plus-outline" title={t('editor.picker.newPlayer')} onPress={() => setIsAddingPlayer(true)} />
            {fieldingPosition && isShortHanded && !lineup.vacantPositions.includes(fieldingPosition) && (
                <ListRow
                    icon="account-off-outline"
                    title={t('gameDay.format.playWithout', { position })}
                    onPress={() => markVacant(fieldingPosition)}
                />
            )}
            {hasKinds && position === 'DH' && (
                <PitcherBatsOption lineup={lineup} roster={roster} order={target.order} onPick={pickPlayer} />
            )}
            {movableSlots.length > 0 && <SectionHeader title={t('editor.picker.inLineup')} />}
            <SlotOptions editor={editor} slots={movableSlots} onPick={pickPlayer} />
            {absentPlayers.length > 0 && <SectionHeader title={t('gameDay.attendance.absent')} />}
            {absentPlayers.map((player) => (
                <PlayerOption
                    key={player.id}
                    player={player}
                    description={t('gameDay.attendance.markPresent')}
                    icon={icon}
                    onPress={() => pickPlayer(player.id)}
                />
            ))}
        </Sheet>
    );
}
