import { useEffect } from 'react';

import { useAdapters } from '../../services/adapters';

/** Keeps the screen on while `isActive` is true and the calling component is mounted. */
export function useKeepAwake(isActive: boolean): void {
    const { screenLock } = useAdapters();
    useEffect(() => (isActive ? screenLock.keepAwake() : undefined), [isActive, screenLock]);
}
