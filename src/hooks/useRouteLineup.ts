import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import type { Lineup } from '../domain/records';
import { loadHistory, selectLineup, useAppDispatch, useAppSelector } from '../state';

/** Returns the lineup that the route's `id` names, and loads its history. */
export function useRouteLineup(): Lineup | undefined {
    const { id } = useLocalSearchParams<{ id: string }>();
    const dispatch = useAppDispatch();
    useEffect(() => {
        void dispatch(loadHistory(id));
    }, [dispatch, id]);
    return useAppSelector((state) => selectLineup(state, id));
}
