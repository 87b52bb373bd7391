import { createProgress, type Progress } from './progress';
import type { Session } from './session';
import { getEditTimestamp, type EditTime } from './time';
import type { DailyUsage } from './usage';

type StudyRecords = Readonly<{
  progress: readonly Progress[];
  sessions: readonly Session[];
  usage: readonly DailyUsage[];
}>;

/** Returns a `resetAt` that covers all of `records`, even those stamped by a clock that is ahead. */
export function getNextResetAt(
  { progress, sessions, usage }: StudyRecords,
  time: EditTime,
): number {
  const timestamps = [
    ...progress.flatMap(({ bookmarkUpdatedAt, firstSeenAt }) => [
      bookmarkUpdatedAt,
      firstSeenAt ?? 0,
    ]),
    ...[...progress, ...sessions, ...usage].map(({ updatedAt }) => updatedAt),
  ];
  return timestamps.reduce((a, b) => Math.max(a, b), getEditTimestamp(time));
}

/**
 * Clears the schedule, the bookmark and `firstSeenAt`, each unless it is later than `resetAt`. Both
 * update timestamps stay, because the server refuses a write that lowers one.
 */
export function applyReset(progress: Progress, resetAt: number): Progress {
  if (resetAt === 0) return progress;
  const { itemId, itemKind, updatedAt, bookmarked, bookmarkUpdatedAt, firstSeenAt } = progress;
  const keepsSchedule = updatedAt > resetAt;
  const fallbackFirstSeenAt = keepsSchedule ? updatedAt : null;
  return {
    ...(keepsSchedule ? progress : createProgress(itemId, itemKind)),
    updatedAt,
    bookmarked: bookmarked && bookmarkUpdatedAt > resetAt,
    bookmarkUpdatedAt,
    firstSeenAt: firstSeenAt !== null && firstSeenAt > resetAt ? firstSeenAt : fallbackFirstSeenAt,
  };
}

export function isRemovedByReset(session: Session, resetAt: number): boolean {
  return session.startedAt <= resetAt;
}
