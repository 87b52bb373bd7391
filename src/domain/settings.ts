import type { Language } from './language';
import { getEditTimestamp, type EditTime } from './time';
import type { TopicOptions } from './topicSession';

export const DAILY_GOALS = [10, 20, 30, 50] as const;
type DailyGoal = (typeof DAILY_GOALS)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

/**
 * The settings that follow the learner to other devices. Each has its own timestamp, so that changing
 * one never overwrites the other with an untouched default.
 */
export type StudySettings = Readonly<{
  dailyGoal: DailyGoal;
  dailyGoalUpdatedAt: number;
  /** A local date, `YYYY-MM-DD`. */
  examDate: string | null;
  examDateUpdatedAt: number;
}>;

export type StudySettingsEdit = Partial<Pick<StudySettings, 'dailyGoal' | 'examDate'>>;

export type Reminder = Readonly<{ enabled: boolean; hour: number; minute: number }>;

/** The settings that stay on one device. */
export type Preferences = Readonly<{
  onboardingCompleted: boolean;
  appearance: Appearance;
  language: Language | 'system';
  reminder: Reminder;
  topicOptions: TopicOptions;
}>;

export const DEFAULT_STUDY_SETTINGS: StudySettings = {
  dailyGoal: 20,
  dailyGoalUpdatedAt: 0,
  examDate: null,
  examDateUpdatedAt: 0,
};

export const DEFAULT_PREFERENCES: Preferences = {
  onboardingCompleted: false,
  appearance: 'system',
  language: 'system',
  reminder: { enabled: false, hour: 7, minute: 30 },
  topicOptions: { questionType: 'recall', size: 10, unansweredOnly: false },
};

export function applySettingsEdit(
  settings: StudySettings,
  edit: StudySettingsEdit,
  time: EditTime,
): StudySettings {
  const { dailyGoalUpdatedAt, examDateUpdatedAt } = settings;
  return {
    ...settings,
    ...edit,
    dailyGoalUpdatedAt:
      'dailyGoal' in edit ? getEditTimestamp(time, dailyGoalUpdatedAt) : dailyGoalUpdatedAt,
    examDateUpdatedAt:
      'examDate' in edit ? getEditTimestamp(time, examDateUpdatedAt) : examDateUpdatedAt,
  };
}
