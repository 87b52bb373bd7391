import { z } from 'zod';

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

export const studySettingsSchema: z.ZodType<StudySettings> = z.object({
  dailyGoal: z.literal(DAILY_GOALS),
  examDate: dateKeySchema.nullable(),
  updatedAt: timestampSchema,
});

export const preferencesSchema: z.ZodType<Preferences> = z.object({
  onboardingCompleted: z.boolean(),
  appearance: z.enum(APPEARANCES),
  language: z.enum([...LANGUAGES, 'system']),
  reminder: z.object({
    enabled: z.boolean(),
    hour: countSchema.max(23),
    minute: countSchema.max(59),
  }),
  topicOptions: z.object({
    questionType: z.enum(QUESTION_TYPES),
    size: z.literal(SESSION_SIZES),
    unansweredOnly: z.boolean(),
  }),
});
