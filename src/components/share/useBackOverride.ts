import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

/** The header's and Android's back buttons dispatch `GO_BACK`; the iOS swipe dispatches `POP`. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While `isActive` is true, going back calls `onBack` and keeps the screen open. Other navigation leaves it as usual. */
export function useBackOverride(isActive: boolean, onBack: () => void): void {
    const navigation = useNavigation();
    usePreventRemove(isActive, ({ data: { action } }) => {
        if (BACK_ACTION_TYPES.includes(action.type)) {
            onBack();
        } else {
            navigation.dispatch(action);
        }
    });
}
