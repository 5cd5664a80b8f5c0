import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './useConfirm';

/** Returns a function that asks whether unsaved input may be discarded. */
export function useDiscardConfirmation(): () => Promise<boolean> {
    const { t } = useTranslation();
    const requestConfirmation = useConfirm();
    return () =>
        requestConfirmation({
            title: t('common.discard.title'),
            message: t('common.discard.message'),
            confirmLabel: t('common.discard.confirm'),
            cancelLabel: t('common.discard.cancel'),
            isDestructive: true,
        });
}

/** Asks before the user leaves the screen while `isDirty` is true. Call the returned function before leaving after a save. */
export function useDiscardGuard(isDirty: boolean): () => void {
    const navigation = useNavigation();
    const confirmDiscard = useDiscardConfirmation();
    const isReleased = useRef(false);

    usePreventRemove(isDirty, async ({ data }) => {
        if (isReleased.current || (await confirmDiscard())) {
            navigation.dispatch(data.action);
        }
    });

    return () => {
        isReleased.current = true;
    };
}
