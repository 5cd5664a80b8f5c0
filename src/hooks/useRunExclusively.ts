import { useRef } from 'react';

type RunExclusively = (task: () => Promise<void>) => Promise<void>;

/**
 * Returns a function that runs `task` unless an earlier task is still pending. The second tap of a double tap can arrive before
 * the render that disables its button.
 */
export function useRunExclusively(): RunExclusively {
    const isRunningRef = useRef(false);
    return async (task) => {
        if (!isRunningRef.current) {
            isRunningRef.current = true;
            await task().finally(() => {
                isRunningRef.current = false;
            });
        }
    };
}
