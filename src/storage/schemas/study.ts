import * as v from 'valibot';

import { DECK_IDS, ITEM_KINDS } from '../../domain/items';
import { MAX_STAGE, type Progress } from '../../domain/progress';
import { REVIEW_TABS } from '../../domain/review';
import { SESSION_KINDS, SESSION_STATES, type Session } from '../../domain/session';
import type { StudyStats } from '../../domain/statistics';
import type { DailyUsage } from '../../domain/usage';
import { countSchema, dateKeySchema, timestampSchema } from './primitives';

export const progressSchema: v.GenericSchema<Progress> = v.object({
  itemId: v.string(),
  itemKind: v.picklist(ITEM_KINDS),
  consecutiveCorrect: countSchema,
  mastered: v.boolean(),
  totalAttempts: countSchema,
  totalCorrect: countSchema,
  lastWrong: v.boolean(),
  srStage: v.pipe(countSchema, v.maxValue(MAX_STAGE)),
  dueAt: v.nullable(timestampSchema),
  firstSeenAt: v.nullable(timestampSchema),
  lastMockId: v.nullable(v.string()),
  updatedAt: timestampSchema,
  bookmarked: v.boolean(),
  bookmarkUpdatedAt: timestampSchema,
});

const areaIdSchema = v.pipe(countSchema, v.minValue(1), v.maxValue(8));

const sessionSourceSchema = v.variant('type', [
  v.object({ type: v.literal('allAreas') }),
  v.object({
    type: v.literal('topic'),
    topic: v.object({ areaId: areaIdSchema, subtopic: v.nullable(v.string()) }),
  }),
  v.object({ type: v.literal('reviewTab'), tab: v.picklist(REVIEW_TABS) }),
  v.object({ type: v.literal('weakAreas'), areaIds: v.array(areaIdSchema) }),
  v.object({ type: v.literal('deck'), deck: v.picklist(DECK_IDS) }),
]);

const sessionAnswerSchema = v.object({
  itemId: v.string(),
  chosen: v.union([countSchema, v.boolean()]),
  correct: v.boolean(),
  ms: v.number(),
  newlyMastered: v.boolean(),
});

const mockResultSchema = v.object({
  id: v.string(),
  sessionId: v.string(),
  score: countSchema,
  total: countSchema,
  percent: v.number(),
  passed: v.boolean(),
  perArea: v.array(v.object({ areaId: areaIdSchema, correct: countSchema, total: countSchema })),
  finishedAt: timestampSchema,
});

export const sessionSchema: v.GenericSchema<Session> = v.object({
  id: v.string(),
  kind: v.picklist(SESSION_KINDS),
  source: sessionSourceSchema,
  itemIds: v.array(v.string()),
  cursor: countSchema,
  answers: v.array(sessionAnswerSchema),
  state: v.picklist(SESSION_STATES),
  choiceOrders: v.record(v.string(), v.array(v.number())),
  flaggedItemIds: v.array(v.string()),
  studyMsByItemId: v.record(v.string(), v.number()),
  contentVersion: countSchema,
  result: v.nullable(mockResultSchema),
  goalReachedAt: v.nullable(timestampSchema),
  startedAt: timestampSchema,
  endsAt: v.nullable(timestampSchema),
  updatedAt: timestampSchema,
});

export const usageSchema: v.GenericSchema<DailyUsage> = v.object({
  date: dateKeySchema,
  newQuestions: countSchema,
  newCards: countSchema,
  answerCount: countSchema,
  resetAt: timestampSchema,
  freeMockAt: v.nullable(timestampSchema),
  updatedAt: timestampSchema,
});

export const statsSchema: v.GenericSchema<StudyStats> = v.object({
  resetAt: timestampSchema,
  totalsByDevice: v.record(
    v.string(),
    v.object({ studySeconds: countSchema, answerCount: countSchema, correctCount: countSchema }),
  ),
});
