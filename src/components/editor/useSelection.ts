import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { isSpotPosition, movePlayer, type LineupPlayer, type PlayerMove } from '../../domain/lineup';
import type { SpotPosition } from '../../domain/positions';
import type { Lineup, LineupSlot } from '../../domain/records';
import { useAdapters } from '../../services/adapters';
import type { FieldSpot } from '../field/fieldSpots';
import type { DragSource } from './drag/useDragController';
import type { EditorContext } from './editorContext';
import { createPickerEdit } from './pickerTarget';

/**
 * The tap equivalent of dragging: the first tap selects a player, and the second says where the player goes.
 * The functions that markers and bench tiles take keep their identity, so that an edit renders only those that it changes.
 */
export interface Selection {
    source: DragSource | null;
    clearSelection: () => void;
    applyMove: (move: PlayerMove) => void;
    pressSpot: (spot: FieldSpot) => void;
    pressBenchPlayer: (player: LineupPlayer) => void;
    pressSlot: (slot: LineupSlot) => void;
}

export function createDragSource({ id, jerseyNumber, positions }: LineupPlayer, from?: SpotPosition): DragSource {
    // Copied, because the store freezes the original and a shared value marks the arrays that it is given.
    return { playerId: id, from, jerseyNumber, positions: [...positions] };
}

export function useSelection({ lineup, applyEdit, setSheet }: EditorContext): Selection {
    const { haptics } = useAdapters();
    const [selected, setSelected] = useState<{ lineup: Lineup; source: DragSource } | null>(null);
    // Any change to the lineup, such as Undo, ends the selection.
    const source = selected?.lineup === lineup ? selected.source : null;

    function clearSelection(): void {
        setSelected(null);
    }

    function toggleSource(pressed: DragSource): void {
        haptics.playTick();
        const isSame = source?.playerId === pressed.playerId && source.from === pressed.from;
        setSelected(isSame ? null : { lineup, source: pressed });
    }

    function applyMove(playerMove: PlayerMove): void {
        clearSelection();
        void applyEdit(movePlayer(playerMove));
    }

    function pressSpot({ position, player }: FieldSpot): void {
        if (source && source.from !== position) {
            applyMove({ playerId: source.playerId, from: source.from, to: position });
        } else if (player) {
            toggleSource(createDragSource(player, position));
        } else {
            setSheet({ type: 'picker', target: { type: 'spot', position } });
        }
    }

    function pressBenchPlayer(player: LineupPlayer): void {
        if (source?.from) {
            applyMove({ playerId: player.id, to: source.from });
        } else {
            toggleSource(createDragSource(player));
        }
    }

    function pressSlot({ order, playerId, position }: LineupSlot): void {
        clearSelection();
        if (!source || source.from) {
            setSheet(playerId ? { type: 'slotActions', order } : { type: 'picker', target: { type: 'slot', order } });
        } else if (playerId && isSpotPosition(position)) {
            applyMove({ playerId: source.playerId, to: position });
        } else {
            void applyEdit(createPickerEdit({ type: playerId ? 'substitute' : 'slot', order }, source.playerId));
        }
    }

    return {
        source,
        clearSelection,
        applyMove: useLatestCallback(applyMove),
        pressSpot: useLatestCallback(pressSpot),
        pressBenchPlayer: useLatestCallback(pressBenchPlayer),
        pressSlot,
    };
}
