import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findSlotByPosition, getPlayerIdAtSpot } from '../../domain/lineup';
import { ActionSheet, type SheetAction } from '../common';
import type { EditorContext } from '../editor/editorContext';

export function ChangeMenu({ editor: { lineup, setSheet } }: { editor: EditorContext }): ReactElement {
    const { t } = useTranslation();
    const pitcherSlot = findSlotByPosition(lineup, 'P');
    const actions: (SheetAction | false)[] = [
        {
            icon: 'baseball',
            label: t('gameDay.changes.pitchingChange'),
            onPress: () =>
                setSheet({
                    type: 'picker',
                    target: pitcherSlot?.playerId
                        ? { type: 'substitute', order: pitcherSlot.order }
                        : { type: 'spot', position: 'P' },
                }),
        },
        {
            icon: 'baseball-bat',
            label: t('gameDay.changes.pinchHitter'),
            onPress: () => setSheet({ type: 'pinch', kind: 'pinchHitter' }),
        },
        {
            icon: 'run-fast',
            label: t('gameDay.changes.pinchRunner'),
            onPress: () => setSheet({ type: 'pinch', kind: 'pinchRunner' }),
        },
        // A double switch moves the pitcher's batting slot, so it needs a pitcher who bats.
        !lineup.dhMode &&
            getPlayerIdAtSpot(lineup, 'P') !== null && {
                icon: 'swap-vertical',
                label: t('gameDay.changes.doubleSwitch'),
                description: t('gameDay.changes.doubleSwitchHint'),
                onPress: () => setSheet({ type: 'doubleSwitch' }),
            },
        {
            icon: 'playlist-edit',
            label: t('gameDay.changes.several'),
            description: t('gameDay.changes.severalHint'),
            onPress: () => setSheet({ type: 'changes' }),
        },
        { icon: 'format-list-bulleted', label: t('gameDay.log.title'), onPress: () => setSheet({ type: 'log' }) },
    ];
    return (
        <ActionSheet
            title={t('gameDay.changes.menu')}
            actions={actions.filter((action) => action !== false)}
            onDismiss={() => setSheet(null)}
        />
    );
}
