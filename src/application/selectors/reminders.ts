import { planReminders, type PlannedReminder } from '../../domain/reminders';
import type { Reminder } from '../../domain/settings';
import type { RootState } from '../store';
import { selectQuestionProgress } from './questions';
import { selectPreferences } from './records';
import { selectGoalReached } from './statistics';

export function selectReminder(state: RootState): Reminder {
  return selectPreferences(state).reminder;
}

export function selectPlannedReminders(state: RootState, now: number): PlannedReminder[] {
  return planReminders({
    reminder: selectReminder(state),
    progressList: selectQuestionProgress(state),
    goalReached: selectGoalReached(state),
    now,
  });
}
