import { useEffect, useState } from 'react';

/** Longer than the 300 ms that Android allows between the taps of a double tap. */
export const TAP_COOLDOWN_MS = 400;

/** Returns whether less than `TAP_COOLDOWN_MS` has passed since the returned function was called, and that function. */
export function useTapCooldown(): [isCoolingDown: boolean, startCooldown: () => void] {
    const [isCoolingDown, setIsCoolingDown] = useState(false);
    useEffect(() => {
        const timeoutId = isCoolingDown ? setTimeout(() => setIsCoolingDown(false), TAP_COOLDOWN_MS) : undefined;
        return () => clearTimeout(timeoutId);
    }, [isCoolingDown]);
    return [isCoolingDown, () => setIsCoolingDown(true)];
}
