import type { AppThunk } from '../store';
import { storedDataLoaded } from './actions';
import { addPlaceholders } from './placeholders';
import { loadFailed, loadStarted } from './slice';

/** Dispatch it at start-up, and again to retry after the status `failed`. */
export function loadStoredData(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { repository }) => {
        const { loadStatus } = getState().persistence;
        if (loadStatus === 'loading' || loadStatus === 'ready') {
            return;
        }
        dispatch(loadStarted());
        const data = await repository.load().catch(() => null);
        dispatch(data ? storedDataLoaded({ ...data, ...addPlaceholders(data, new Date().toISOString()) }) : loadFailed());
    };
}

/** Resolves when every pending write is stored or one has failed. Each new write also retries the failed ones first. */
export function retryWrites(): AppThunk<Promise<void>> {
    return (_dispatch, _getState, { repository }) => repository.flush();
}
