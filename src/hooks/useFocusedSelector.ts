import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useAppStore, type RootState } from '../state';

/**
 * Like `useAppSelector`, but `selector` does not run while another screen covers this one; the value catches up on focus.
 * `selector` must be a stable reference.
 */
export function useFocusedSelector<Value>(selector: (state: RootState) => Value): Value {
    const store = useAppStore();
    const [value, setValue] = useState(() => selector(store.getState()));
    useFocusEffect(
        useCallback(() => {
            const updateValue = (): void => setValue(selector(store.getState()));
            updateValue();
            return store.subscribe(updateValue);
        }, [selector, store])
    );
    return value;
}
