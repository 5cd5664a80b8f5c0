import { useRef } from 'react';

type RunOnce = <Args extends unknown[]>(handler: (...args: Args) => void) => (...args: Args) => void;

/**
 * Returns a wrapper for handlers that close their screen or sheet. Only the first call of a wrapped handler runs while the
 * component is mounted, because the second tap of a double tap can arrive before the component unmounts.
 */
export function useRunOnce(): RunOnce {
    const hasRun = useRef(false);
    return (handler) =>
        (...args) => {
            if (!hasRun.current) {
                hasRun.current = true;
                handler(...args);
            }
        };
}
