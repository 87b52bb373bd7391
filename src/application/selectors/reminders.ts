import { planReminders, type PlannedReminder } from '../../domain/reminders';
import type { Reminder } from '../../domain/settings';
import type { RootState } from '../store';
import { selectQuestionProgress } from './questions';
import { selectPreferences, selectStudySettings } from './records';
import { selectTodayAnswerCount } from './statistics';

export function selectReminder(state: RootState): Reminder {
  return selectPreferences(state).reminder;
}

export function selectGoalReached(state: RootState): boolean {
  return selectTodayAnswerCount(state) >= selectStudySettings(state).dailyGoal;
}

export function selectPlannedReminders(state: RootState, now: number): PlannedReminder[] {
  return planReminders({
    reminder: selectReminder(state),
    progressList: selectQuestionProgress(state),
    goalReached: selectGoalReached(state),
    now,
  });
}
