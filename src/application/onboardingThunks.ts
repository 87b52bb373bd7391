import type { StudySettings } from '../domain/settings';
import { updatePreferences, updateStudySettings } from './settingsThunks';
import type { AppThunk } from './store';

/** Holds only the fields that the learner touched. */
export type OnboardingChoices = Partial<Pick<StudySettings, 'dailyGoal' | 'examDate'>>;

/**
 * Empty `choices` write no settings record, whose newer timestamp would win a merge with the
 * settings of another device. Returns false when a write fails.
 */
export function completeOnboarding(choices: OnboardingChoices): AppThunk<boolean> {
  return (dispatch) => {
    const hasChoices = Object.keys(choices).length > 0;
    if (hasChoices && !dispatch(updateStudySettings(choices))) return false;
    return dispatch(updatePreferences({ onboardingCompleted: true }));
  };
}
