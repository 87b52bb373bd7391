import type { Preferences, StudySettings } from '../domain/settings';
import { getEditTimestamp } from '../domain/time';
import { MAIN_ID } from '../storage/collections';
import { getEditTime, saveRecords } from './recordThunks';
import { selectPreferences, selectStudySettings } from './selectors/records';
import type { AppThunk } from './store';

export function updatePreferences(fields: Partial<Preferences>): AppThunk<boolean> {
  return (dispatch, getState) =>
    dispatch(
      saveRecords({ preferences: { [MAIN_ID]: { ...selectPreferences(getState()), ...fields } } }),
    );
}

export function updateStudySettings(
  fields: Partial<Omit<StudySettings, 'updatedAt'>>,
): AppThunk<boolean> {
  return (dispatch, getState, { clock }) => {
    const settings = selectStudySettings(getState());
    const updatedAt = getEditTimestamp(getEditTime(getState(), clock), settings.updatedAt);
    return dispatch(
      saveRecords({ settings: { [MAIN_ID]: { ...settings, ...fields, updatedAt } } }),
    );
  };
}
