import * as v from 'valibot';

import { QUESTION_TYPES } from '../../domain/items';
import { LANGUAGES } from '../../domain/language';
import {
  APPEARANCES,
  DAILY_GOALS,
  type Preferences,
  type StudySettings,
} from '../../domain/settings';
import { SESSION_SIZES } from '../../domain/topicSession';
import { countSchema, dateKeySchema, timestampSchema } from './primitives';

export const studySettingsSchema: v.GenericSchema<StudySettings> = v.object({
  dailyGoal: v.picklist(DAILY_GOALS),
  dailyGoalUpdatedAt: timestampSchema,
  examDate: v.nullable(dateKeySchema),
  examDateUpdatedAt: timestampSchema,
});

export const preferencesSchema: v.GenericSchema<Preferences> = v.object({
  onboardingCompleted: v.boolean(),
  appearance: v.picklist(APPEARANCES),
  language: v.picklist([...LANGUAGES, 'system']),
  reminder: v.object({
    enabled: v.boolean(),
    hour: v.pipe(countSchema, v.maxValue(23)),
    minute: v.pipe(countSchema, v.maxValue(59)),
  }),
  topicOptions: v.object({
    questionType: v.picklist(QUESTION_TYPES),
    size: v.picklist(SESSION_SIZES),
    unansweredOnly: v.boolean(),
  }),
});
