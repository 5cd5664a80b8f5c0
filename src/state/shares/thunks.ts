import { activeShareSchema, type ActiveShare } from '../../domain/records';
import type { AppThunk } from '../store';
import { shareDeleted, shareSaved } from './slice';

export function addActiveShare(fields: Omit<ActiveShare, 'id'>): AppThunk<ActiveShare> {
    return (dispatch, _getState, { repository, generateId }) => {
        const share = activeShareSchema.parse({ id: generateId(), ...fields });
        repository.saveRecords('share', [share]);
        dispatch(shareSaved(share));
        return share;
    };
}

export function removeActiveShare(shareId: string): AppThunk {
    return (dispatch, _getState, { repository }) => {
        repository.deleteRecords('share', [shareId]);
        dispatch(shareDeleted(shareId));
    };
}
