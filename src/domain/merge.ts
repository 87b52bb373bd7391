import { omit } from 'es-toolkit/object/omit';
import { pick } from 'es-toolkit/object/pick';
import stringifyStably from 'fast-json-stable-stringify';

import type { Progress } from './progress';
import type { Session } from './session';
import type { StudySettings } from './settings';
import type { StudyStats, Totals } from './statistics';
import type { DailyUsage } from './usage';

// Every merge is commutative, associative and idempotent, so devices converge in any sync order.
// firestore.rules refuses a write that moves backward in the same ordering.

const BOOKMARK_FIELDS = ['bookmarked', 'bookmarkUpdatedAt'] as const;
const GOAL_FIELDS = ['dailyGoal', 'dailyGoalUpdatedAt'] as const;
const EXAM_DATE_FIELDS = ['examDate', 'examDateUpdatedAt'] as const;

/** Compares by each of `criteria` in turn. The serialized value breaks a remaining tie. */
function pickGreater<Value>(a: Value, b: Value, criteria: ((value: Value) => number)[]): Value {
  for (const getRank of criteria) {
    if (getRank(a) !== getRank(b)) return getRank(a) > getRank(b) ? a : b;
  }
  return stringifyStably(a) >= stringifyStably(b) ? a : b;
}

function mergeNullable<Value>(
  a: Value | null,
  b: Value | null,
  mergeValues: (a: Value, b: Value) => Value,
): Value | null {
  return a === null || b === null ? (a ?? b) : mergeValues(a, b);
}

function mergeByKey<Value>(
  a: Readonly<Record<string, Value>>,
  b: Readonly<Record<string, Value>>,
  mergeValues: (a: Value, b: Value) => Value,
): Record<string, Value> {
  const merged = { ...a };
  for (const [key, value] of Object.entries(b)) merged[key] = mergeValues(a[key] ?? value, value);
  return merged;
}

/** The schedule and the bookmark merge separately, so a stale device's bookmark keeps mastery. */
export function mergeProgress(a: Progress, b: Progress): Progress {
  const nonScheduleFields = [...BOOKMARK_FIELDS, 'firstSeenAt'] as const;
  const schedule = pickGreater(omit(a, nonScheduleFields), omit(b, nonScheduleFields), [
    ({ updatedAt }) => updatedAt,
    ({ totalAttempts }) => totalAttempts,
  ]);
  const bookmark = pickGreater(pick(a, BOOKMARK_FIELDS), pick(b, BOOKMARK_FIELDS), [
    ({ bookmarkUpdatedAt }) => bookmarkUpdatedAt,
    ({ bookmarked }) => Number(bookmarked),
  ]);
  const firstSeenAt = mergeNullable(a.firstSeenAt, b.firstSeenAt, Math.min);
  return { ...schedule, ...bookmark, firstSeenAt };
}

function getCompletionRank({ result, state }: Pick<Session, 'result' | 'state'>): number {
  if (result !== null) return 2;
  return state === 'finished' ? 1 : 0;
}

/** `cursor` and `studyMsByItemId` change without `updatedAt`, so the larger value wins for each. */
export function mergeSessions(a: Session, b: Session): Session {
  const session = pickGreater(omit(a, ['studyMsByItemId']), omit(b, ['studyMsByItemId']), [
    getCompletionRank,
    ({ updatedAt }) => updatedAt,
    ({ cursor }) => cursor,
  ]);
  const studyMsByItemId = mergeByKey(a.studyMsByItemId, b.studyMsByItemId, Math.max);
  return { ...session, studyMsByItemId };
}

export function mergeUsage(a: DailyUsage, b: DailyUsage): DailyUsage {
  const { answerCount, resetAt } = pickGreater(a, b, [
    (usage) => usage.resetAt,
    (usage) => usage.answerCount,
  ]);
  return {
    date: a.date,
    newQuestions: Math.max(a.newQuestions, b.newQuestions),
    newCards: Math.max(a.newCards, b.newCards),
    answerCount,
    resetAt,
    freeMockAt: mergeNullable(a.freeMockAt, b.freeMockAt, Math.max),
    updatedAt: Math.max(a.updatedAt, b.updatedAt),
  };
}

function mergeTotals(a: Totals, b: Totals): Totals {
  return {
    studySeconds: Math.max(a.studySeconds, b.studySeconds),
    answerCount: Math.max(a.answerCount, b.answerCount),
    correctCount: Math.max(a.correctCount, b.correctCount),
  };
}

export function mergeStats(a: StudyStats, b: StudyStats): StudyStats {
  if (a.resetAt !== b.resetAt) return a.resetAt > b.resetAt ? a : b;
  const totalsByDevice = mergeByKey(a.totalsByDevice, b.totalsByDevice, mergeTotals);
  return { resetAt: a.resetAt, totalsByDevice };
}

export function mergeSettings(a: StudySettings, b: StudySettings): StudySettings {
  return {
    ...pickGreater(pick(a, GOAL_FIELDS), pick(b, GOAL_FIELDS), [
      ({ dailyGoalUpdatedAt }) => dailyGoalUpdatedAt,
    ]),
    ...pickGreater(pick(a, EXAM_DATE_FIELDS), pick(b, EXAM_DATE_FIELDS), [
      ({ examDateUpdatedAt }) => examDateUpdatedAt,
    ]),
  };
}
