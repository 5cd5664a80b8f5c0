import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useDiscardConfirmation } from '../../hooks/useDiscardGuard';
import { goBack } from '../common';

/** Makes going back call `onClose`, after a confirmation if `isEdited`. The returned function leaves the import screen. */
export function useReviewGuard(isEdited: boolean, onClose: () => void): () => void {
    const navigation = useNavigation();
    const confirmDiscard = useDiscardConfirmation();
    const isFinished = useRef(false);

    usePreventRemove(true, async ({ data }) => {
        if (isFinished.current) {
            navigation.dispatch(data.action);
        } else if (!isEdited || (await confirmDiscard())) {
            onClose();
        }
    });

    return () => {
        isFinished.current = true;
        goBack();
    };
}
