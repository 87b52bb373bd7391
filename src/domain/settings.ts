import type { Language } from './language';
import type { TopicOptions } from './topicSession';

export const DAILY_GOALS = [10, 20, 30, 50] as const;
export type DailyGoal = (typeof DAILY_GOALS)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

/** The settings that follow the learner to other devices. */
export type StudySettings = Readonly<{
  dailyGoal: DailyGoal;
  /** A local date, `YYYY-MM-DD`. */
  examDate: string | null;
  updatedAt: number;
}>;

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
  examDate: null,
  updatedAt: 0,
};

export const DEFAULT_PREFERENCES: Preferences = {
  onboardingCompleted: false,
  appearance: 'system',
  language: 'system',
  reminder: { enabled: false, hour: 7, minute: 30 },
  topicOptions: { questionType: 'recall', size: 10, unansweredOnly: false },
};
