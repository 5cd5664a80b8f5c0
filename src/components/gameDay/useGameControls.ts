import { useTranslation } from 'react-i18next';

import { endGame, getPositionChanges, startGame, startNextInning } from '../../domain/lineup';
import { selectLineup, useAppStore } from '../../state';
import type { EditorContext } from '../editor/editorContext';

interface GameControl {
    label: string;
    onPress: () => void;
}

/** Returns the game's actions, which the game bar and the editor's menu both offer. */
export function useGameControls({
    lineup,
    applyEdit,
    setSheet,
}: EditorContext): Record<'start' | 'nextInning' | 'end', GameControl> {
    const { t } = useTranslation();
    const store = useAppStore();

    async function advanceInning(): Promise<void> {
        const savedLineup = (await applyEdit(startNextInning())) && selectLineup(store.getState(), lineup.id);
        if (savedLineup && getPositionChanges(savedLineup).length > 0) {
            setSheet({ type: 'positionChanges' });
        }
    }

    return {
        start: { label: t('gameDay.game.start'), onPress: () => applyEdit(startGame()) },
        nextInning: { label: t('gameDay.game.nextInning'), onPress: advanceInning },
        end: {
            label: t('gameDay.game.end'),
            onPress: () => applyEdit(endGame(), { title: t('gameDay.game.endTitle'), confirmLabel: t('gameDay.game.end') }),
        },
    };
}
