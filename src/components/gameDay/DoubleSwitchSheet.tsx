import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createDoubleSwitch, getBench } from '../../domain/lineup';
import type { LineupSlot } from '../../domain/records';
import { Sheet } from '../common';
import { BenchOptions } from '../editor/BenchOptions';
import type { EditorContext } from '../editor/editorContext';
import { SlotOptions } from './SlotOptions';

/** Asks for the new pitcher, the fielder who leaves and the new fielder, and then opens the preview. */
export function DoubleSwitchSheet({ editor }: { editor: EditorContext }): ReactElement {
    const { t } = useTranslation();
    const { lineup, roster, setSheet } = editor;
    const [pitcherId, setPitcherId] = useState<string | null>(null);
    const [fielderSlot, setFielderSlot] = useState<LineupSlot | null>(null);
    const bench = getBench(lineup, roster).filter(({ id }) => id !== pitcherId);
    const sheetProps = { title: t('gameDay.changes.doubleSwitch'), onDismiss: () => setSheet(null) };

    // Each step has its own key, so that it opens scrolled to the top.
    if (pitcherId === null) {
        return (
            <Sheet key="pitcher" {...sheetProps} subtitle={t('gameDay.changes.pickPitcher')}>
                <BenchOptions
                    players={bench}
                    position="P"
                    icon="chevron-right"
                    emptyMessage={t('editMessages.benchEmpty')}
                    onPick={setPitcherId}
                />
            </Sheet>
        );
    }
    if (fielderSlot === null) {
        return (
            <Sheet key="slot" {...sheetProps} subtitle={t('gameDay.changes.pickLeavingFielder')}>
                <SlotOptions
                    editor={editor}
                    slots={lineup.slots.filter(({ position }) => position !== 'P' && position !== 'EH')}
                    onPick={(_, slot) => setFielderSlot(slot)}
                />
            </Sheet>
        );
    }
    const { order: fielderOrder, position } = fielderSlot;
    return (
        <Sheet key="fielder" {...sheetProps} subtitle={t('gameDay.changes.pickFielder', { position })}>
            <BenchOptions
                players={bench}
                position={position}
                icon="chevron-right"
                emptyMessage={t('editMessages.benchEmpty')}
                onPick={(fielderId) =>
                    setSheet({ type: 'changes', doubleSwitch: createDoubleSwitch(lineup, { pitcherId, fielderOrder, fielderId }) })
                }
            />
        </Sheet>
    );
}
