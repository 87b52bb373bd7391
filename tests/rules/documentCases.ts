import { range } from 'es-toolkit';
import { serverTimestamp } from 'firebase/firestore';

import { buildSeenProgress, buildSession, buildUsage, NOW } from '../support/builders';

/** The fields of the stored document, and then those of the write, each applied over `data`. */
type Update = readonly [object, object];

type DocumentCase = Readonly<{
  /** Relative to `users/{uid}`. */
  path: string;
  data: Record<string, unknown>;
  /** Values of the right type that are out of range or too large. */
  malformedFields: Record<string, unknown>;
  allowedUpdates: readonly Update[];
  refusedUpdates: readonly Update[];
}>;

const syncedAt = serverTimestamp();

/** Allows each of `forwardUpdates` and refuses its reverse. */
function buildOrderedUpdates(...forwardUpdates: Update[]) {
  return {
    allowedUpdates: forwardUpdates,
    refusedUpdates: forwardUpdates.map(([earlier, later]): Update => [later, earlier]),
  };
}

function buildIncrease(field: string): Update {
  return [{ [field]: 1 }, { [field]: 2 }];
}

export const DOCUMENT_CASES: readonly DocumentCase[] = [
  {
    path: 'progress/q1-001',
    data: { ...buildSeenProgress(), syncedAt },
    malformedFields: {
      itemKind: 'deck',
      srStage: 6,
      totalAttempts: -1,
      totalCorrect: 0.5,
      updatedAt: Infinity,
      lastMockId: 'x'.repeat(65),
    },
    ...buildOrderedUpdates(buildIncrease('updatedAt'), buildIncrease('bookmarkUpdatedAt')),
  },
  {
    path: 'sessions/session-1',
    data: { ...buildSession({ state: 'paused' }), syncedAt },
    malformedFields: {
      kind: 'exam',
      state: 'active',
      cursor: -1,
      itemIds: range(5001).map(String),
    },
    ...buildOrderedUpdates(
      buildIncrease('updatedAt'),
      [
        { state: 'paused', updatedAt: 2 },
        { state: 'finished', updatedAt: 1 },
      ],
      [
        { state: 'finished', updatedAt: 2 },
        { state: 'finished', result: { score: 1 }, updatedAt: 1 },
      ],
      [
        { result: { score: 2 }, updatedAt: 1 },
        { result: { score: 1 }, updatedAt: 2 },
      ],
    ),
  },
  {
    path: 'usage/2027-05-10',
    data: { ...buildUsage(), syncedAt },
    malformedFields: { newQuestions: -1, freeMockAt: -1 },
    ...buildOrderedUpdates(
      ...['newQuestions', 'newCards', 'answerCount', 'freeMockAt', 'updatedAt'].map(buildIncrease),
      [
        { answerCount: 19, resetAt: 0 },
        { answerCount: 1, resetAt: 1 },
      ],
      [{ freeMockAt: null }, { freeMockAt: 1 }],
    ),
  },
  {
    path: 'stats/main',
    data: {
      resetAt: 0,
      totalsByDevice: { 'device-a': { studySeconds: 60, answerCount: 2, correctCount: 1 } },
      syncedAt,
    },
    malformedFields: { resetAt: -1, totalsByDevice: { ...range(501) } },
    ...buildOrderedUpdates(buildIncrease('resetAt')),
  },
  {
    path: 'settings/main',
    data: {
      dailyGoal: 20,
      dailyGoalUpdatedAt: NOW,
      examDate: '2027-11-07',
      examDateUpdatedAt: NOW,
      syncedAt,
    },
    malformedFields: { dailyGoal: 25, examDate: 'November' },
    ...buildOrderedUpdates(buildIncrease('dailyGoalUpdatedAt'), buildIncrease('examDateUpdatedAt')),
  },
  {
    path: 'reports/report-1',
    data: {
      id: 'report-1',
      questionId: 'q1-002',
      category: 'typo',
      comment: '色'.repeat(500),
      contentVersion: 1,
      appVersion: '1.0.0',
      createdAt: NOW,
    },
    malformedFields: {
      questionId: '',
      category: 'spam',
      comment: '色'.repeat(501),
      appVersion: '1'.repeat(33),
      createdAt: 1e16,
    },
    allowedUpdates: [],
    refusedUpdates: [[{ comment: 'First' }, { comment: 'Second' }]],
  },
];
