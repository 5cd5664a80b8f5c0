import { useEffect } from 'react';

import type { ActiveShare } from '../../domain/records';
import { removeActiveShare, selectActiveShares, useAppDispatch, useAppSelector } from '../../state';

function isLive({ expiresAt }: ActiveShare, now: number): boolean {
    return Date.parse(expiresAt) > now;
}

/** Returns the codes made on this device that still work at `now`, newest first, and removes the others from storage. */
export function useLiveShares(now: number): ActiveShare[] {
    const dispatch = useAppDispatch();
    const shares = useAppSelector(selectActiveShares);
    useEffect(() => {
        shares.filter((share) => !isLive(share, now)).forEach(({ id }) => dispatch(removeActiveShare(id)));
    }, [dispatch, shares, now]);
    return shares.filter((share) => isLive(share, now));
}
