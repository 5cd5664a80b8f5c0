import { getNextTagColor, tagSchema, type Tag, type TagColor } from '../../domain/records';
import { selectPlayers } from '../players/slice';
import { savePlayers } from '../players/thunks';
import type { AppThunk } from '../store';
import { selectTag, selectTags, tagDeleted, tagSaved } from './slice';

function saveTag(fields: Tag): AppThunk<Tag> {
    return (dispatch, _getState, { repository }) => {
        const tag = tagSchema.parse(fields);
        repository.saveRecords('tag', [tag]);
        dispatch(tagSaved(tag));
        return tag;
    };
}

export function createTag(name: string, color?: TagColor): AppThunk<Tag> {
    return (dispatch, getState, { generateId }) =>
        dispatch(saveTag({ id: generateId(), name, color: color ?? getNextTagColor(selectTags(getState()).length) }));
}

export function updateTag(tagId: string, changes: Partial<Omit<Tag, 'id'>>): AppThunk {
    return (dispatch, getState) => {
        const tag = selectTag(getState(), tagId);
        if (tag) {
            dispatch(saveTag({ ...tag, ...changes }));
        }
    };
}

/** Removes the tag from its players, then deletes it. */
export function deleteTag(tagId: string): AppThunk {
    return (dispatch, getState, { repository }) => {
        const taggedPlayers = selectPlayers(getState()).filter(({ tagIds }) => tagIds.includes(tagId));
        dispatch(savePlayers(taggedPlayers.map((player) => ({ ...player, tagIds: player.tagIds.filter((id) => id !== tagId) }))));
        repository.deleteRecords('tag', [tagId]);
        dispatch(tagDeleted(tagId));
    };
}
