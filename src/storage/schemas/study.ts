import { z } from 'zod';

import { DECK_IDS, ITEM_KINDS } from '../../domain/items';
import { MAX_STAGE, type Progress } from '../../domain/progress';
import { REVIEW_TABS } from '../../domain/review';
import { SESSION_KINDS, SESSION_STATES, type Session } from '../../domain/session';
import type { StudyStats } from '../../domain/statistics';
import type { DailyUsage } from '../../domain/usage';
import { countSchema, dateKeySchema, timestampSchema } from './primitives';

export const progressSchema: z.ZodType<Progress> = z.object({
  itemId: z.string(),
  itemKind: z.enum(ITEM_KINDS),
  consecutiveCorrect: countSchema,
  mastered: z.boolean(),
  totalAttempts: countSchema,
  totalCorrect: countSchema,
  lastWrong: z.boolean(),
  srStage: countSchema.max(MAX_STAGE),
  dueAt: timestampSchema.nullable(),
  firstSeenAt: timestampSchema.nullable(),
  lastMockId: z.string().nullable(),
  updatedAt: timestampSchema,
  bookmarked: z.boolean(),
  bookmarkUpdatedAt: timestampSchema,
});

const areaIdSchema = z.int().min(1).max(8);

const sessionSourceSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('allAreas') }),
  z.object({
    type: z.literal('topic'),
    topic: z.object({ areaId: areaIdSchema, subtopic: z.string().nullable() }),
  }),
  z.object({ type: z.literal('reviewTab'), tab: z.enum(REVIEW_TABS) }),
  z.object({ type: z.literal('weakAreas'), areaIds: z.array(areaIdSchema) }),
  z.object({ type: z.literal('deck'), deck: z.enum(DECK_IDS) }),
]);

const sessionAnswerSchema = z.object({
  itemId: z.string(),
  chosen: z.union([countSchema, z.boolean()]),
  correct: z.boolean(),
  ms: z.number(),
  newlyMastered: z.boolean(),
});

const mockResultSchema = z.object({
  id: z.string(),
  sessionId: z.string(),
  score: countSchema,
  total: countSchema,
  percent: z.number(),
  passed: z.boolean(),
  perArea: z.array(z.object({ areaId: areaIdSchema, correct: countSchema, total: countSchema })),
  finishedAt: timestampSchema,
});

export const sessionSchema: z.ZodType<Session> = z.object({
  id: z.string(),
  kind: z.enum(SESSION_KINDS),
  source: sessionSourceSchema,
  itemIds: z.array(z.string()),
  cursor: countSchema,
  answers: z.array(sessionAnswerSchema),
  state: z.enum(SESSION_STATES),
  choiceOrders: z.record(z.string(), z.array(z.number())),
  flaggedItemIds: z.array(z.string()),
  studyMsByItemId: z.record(z.string(), z.number()),
  contentVersion: countSchema,
  result: mockResultSchema.nullable(),
  startedAt: timestampSchema,
  endsAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
});

export const usageSchema: z.ZodType<DailyUsage> = z.object({
  date: dateKeySchema,
  newQuestions: countSchema,
  newCards: countSchema,
  answerCount: countSchema,
  freeMockAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
});

export const statsSchema: z.ZodType<StudyStats> = z.object({
  resetAt: timestampSchema,
  totalsByDevice: z.record(
    z.string(),
    z.object({ studySeconds: countSchema, answerCount: countSchema, correctCount: countSchema }),
  ),
});
