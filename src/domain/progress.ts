import { addDays } from 'date-fns/addDays';

import type { ItemKind } from './items';
import { getEditTimestamp, type EditTime } from './time';

export const MASTERY_CORRECT_COUNT = 3;

const INTERVAL_DAYS_BY_STAGE = [1, 3, 7, 14, 30, 60] as const;
export const MAX_STAGE = INTERVAL_DAYS_BY_STAGE.length - 1;

export type Progress = Readonly<{
  itemId: string;
  itemKind: ItemKind;
  consecutiveCorrect: number;
  mastered: boolean;
  totalAttempts: number;
  totalCorrect: number;
  lastWrong: boolean;
  srStage: number;
  dueAt: number | null;
  /** When the answer was first revealed. Once set, the item no longer uses the allowance. */
  firstSeenAt: number | null;
  /** The latest mock exam whose answer was applied, so that no exam is applied twice. */
  lastMockId: string | null;
  /** Moves only on a graded answer or its undo, and is 0 before one. */
  updatedAt: number;
  bookmarked: boolean;
  bookmarkUpdatedAt: number;
}>;

export type ProgressLookup = Readonly<{ get(itemId: string): Progress | undefined }>;

export function createProgress(itemId: string, itemKind: ItemKind): Progress {
  return {
    itemId,
    itemKind,
    consecutiveCorrect: 0,
    mastered: false,
    totalAttempts: 0,
    totalCorrect: 0,
    lastWrong: false,
    srStage: 0,
    dueAt: null,
    firstSeenAt: null,
    lastMockId: null,
    updatedAt: 0,
    bookmarked: false,
    bookmarkUpdatedAt: 0,
  };
}

export function getIntervalDays(srStage: number): number {
  const intervalDays = INTERVAL_DAYS_BY_STAGE[srStage];
  if (intervalDays === undefined) {
    throw new RangeError(`srStage must be in 0..${MAX_STAGE}, got ${srStage}`);
  }
  return intervalDays;
}

export function getNextStage(srStage: number): number {
  return Math.min(srStage + 1, MAX_STAGE);
}

export function isAnswered(progress: Progress | undefined): boolean {
  return progress !== undefined && progress.totalAttempts > 0;
}

export function isNew(progress: Progress | undefined): boolean {
  return progress === undefined || (progress.totalAttempts === 0 && progress.firstSeenAt === null);
}

export function isDue(progress: Progress | undefined, now: number): boolean {
  return progress !== undefined && progress.dueAt !== null && progress.dueAt <= now;
}

/** Orders by earliest `dueAt`. An item that was revealed but never graded comes first. */
export function compareDueAt(a: Progress, b: Progress): number {
  return (a.dueAt ?? 0) - (b.dueAt ?? 0);
}

/** Returns the existing Progress records of `items`, in the order of `items`. */
export function listProgress(
  items: readonly Readonly<{ id: string }>[],
  progressById: ProgressLookup,
): Progress[] {
  return items.map(({ id }) => progressById.get(id)).filter((progress) => progress !== undefined);
}

export function markSeen(progress: Progress, time: EditTime): Progress {
  return { ...progress, firstSeenAt: progress.firstSeenAt ?? getEditTimestamp(time) };
}

/** Applies one graded answer to mastery and the review schedule, for every kind of session. */
export function applyAnswer(progress: Progress, correct: boolean, time: EditTime): Progress {
  const consecutiveCorrect = correct ? progress.consecutiveCorrect + 1 : 0;
  const srStage = correct ? getNextStage(progress.srStage) : 0;
  return {
    ...markSeen(progress, time),
    consecutiveCorrect,
    mastered: consecutiveCorrect >= MASTERY_CORRECT_COUNT,
    totalAttempts: progress.totalAttempts + 1,
    totalCorrect: progress.totalCorrect + (correct ? 1 : 0),
    lastWrong: !correct,
    srStage,
    dueAt: addDays(time.now, getIntervalDays(srStage)).getTime(),
    updatedAt: getEditTimestamp(time, progress.updatedAt),
  };
}

export function setBookmark(progress: Progress, bookmarked: boolean, time: EditTime): Progress {
  return {
    ...progress,
    bookmarked,
    bookmarkUpdatedAt: getEditTimestamp(time, progress.bookmarkUpdatedAt),
  };
}
