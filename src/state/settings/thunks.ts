import { settingsSchema, type Settings } from '../../domain/records';
import type { AppThunk } from '../store';
import { selectSettings, settingsSaved } from './slice';

export function updateSettings(changes: Partial<Settings>): AppThunk {
    return (dispatch, getState, { repository }) => {
        const settings = settingsSchema.parse({ ...selectSettings(getState()), ...changes });
        repository.saveSettings(settings);
        dispatch(settingsSaved(settings));
    };
}
