import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
    findSlotByOrder,
    hasTwoWayPlayer,
    isSlotSkipped,
    movePlayer,
    reorderBatter,
    resolvePlayer,
    setAttendance,
    setPitcherAsDh,
} from '../../domain/lineup';
import { PITCHER_ORDER } from '../../domain/records';
import { ActionSheet, type SheetAction } from '../common';
import type { EditorContext } from './editorContext';
import { canSubstitute } from './pickerTarget';
import { describeSlot } from './SlotRow';

/** Everything that a drag or a long press does to a slot, as buttons. */
export function SlotActionsSheet({ editor, order }: { editor: EditorContext; order: number }): ReactElement | null {
    const { t } = useTranslation();
    const { lineup, roster, applyEdit, setSheet } = editor;
    const slot = findSlotByOrder(lineup, order);
    if (!slot?.playerId) {
        return null;
    }
    const { playerId } = slot;
    const isPitcherRow = order === PITCHER_ORDER;
    const isSkipped = isSlotSkipped(lineup, slot);
    const actions: (SheetAction | false)[] = [
        canSubstitute(lineup, slot) && {
            icon: 'swap-horizontal',
            label: t('editor.actions.substitute'),
            onPress: () => setSheet({ type: 'picker', target: { type: 'substitute', order } }),
        },
        !isSkipped && {
            icon: 'baseball-diamond-outline',
            label: t('editor.actions.changePosition'),
            onPress: () => setSheet({ type: 'position', order }),
        },
        isPitcherRow &&
            !isSkipped &&
            !hasTwoWayPlayer(lineup) && {
                icon: 'baseball-bat',
                label: t('editor.actions.alsoDh'),
                onPress: () => applyEdit(setPitcherAsDh()),
            },
        order > 1 && {
            icon: 'arrow-up',
            label: t('editor.actions.moveUp'),
            onPress: () => applyEdit(reorderBatter({ fromOrder: order, toOrder: order - 1 })),
        },
        !isPitcherRow &&
            order < lineup.slots.length && {
                icon: 'arrow-down',
                label: t('editor.actions.moveDown'),
                onPress: () => applyEdit(reorderBatter({ fromOrder: order, toOrder: order + 1 })),
            },
        canSubstitute(lineup, slot) && {
            icon: 'seat-outline',
            label: t('editor.actions.toBench'),
            onPress: () => applyEdit(movePlayer({ playerId, from: isPitcherRow ? 'P' : undefined, to: 'bench' })),
        },
        {
            icon: isSkipped ? 'account-check-outline' : 'account-off-outline',
            label: t(isSkipped ? 'gameDay.attendance.markPresent' : 'gameDay.attendance.markAbsent'),
            onPress: () => applyEdit(setAttendance({ playerId, isPresent: isSkipped })),
        },
    ];

    return (
        <ActionSheet
            title={resolvePlayer(lineup, roster, playerId).name}
            subtitle={describeSlot(t, slot)}
            actions={actions.filter((action) => action !== false)}
            onDismiss={() => setSheet(null)}
        />
    );
}
