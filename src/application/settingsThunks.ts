import { applySettingsEdit, type Preferences, type StudySettingsEdit } from '../domain/settings';
import { MAIN_ID } from '../storage/collections';
import { getEditTime, saveAndQueueRecords, saveRecordsLocally } from './recordThunks';
import { selectPreferences, selectStudySettings } from './selectors/records';
import type { AppThunk } from './store';

export function updatePreferences(fields: Partial<Preferences>): AppThunk<boolean> {
  return (dispatch, getState) =>
    dispatch(
      saveRecordsLocally({
        preferences: { [MAIN_ID]: { ...selectPreferences(getState()), ...fields } },
      }),
    );
}

export function updateStudySettings(edit: StudySettingsEdit): AppThunk<boolean> {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const settings = applySettingsEdit(selectStudySettings(state), edit, getEditTime(state, clock));
    return dispatch(saveAndQueueRecords({ settings: { [MAIN_ID]: settings } }));
  };
}

/** `edit` holds only the settings that the learner touched. Returns false when a write fails. */
export function completeOnboarding(edit: StudySettingsEdit): AppThunk<boolean> {
  return (dispatch) =>
    dispatch(updateStudySettings(edit)) &&
    dispatch(updatePreferences({ onboardingCompleted: true }));
}
