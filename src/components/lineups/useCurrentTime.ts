import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns the time in epoch milliseconds, refreshed on focus and then once a minute while the screen has focus. */
export function useCurrentTime(): number {
    const [now, setNow] = useState(Date.now);
    useFocusEffect(
        useCallback(() => {
            setNow(Date.now());
            const intervalId = setInterval(() => setNow(Date.now()), REFRESH_INTERVAL_MS);
            return () => clearInterval(intervalId);
        }, [])
    );
    return now;
}
