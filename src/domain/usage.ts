import { getDateKey, getEditTimestamp, type EditTime } from './time';

export type DailyUsage = Readonly<{
  /** The local date, `YYYY-MM-DD`. */
  date: string;
  newQuestions: number;
  newCards: number;
  /** Graded questions and cards. */
  answerCount: number;
  /** The progress reset at which `answerCount` restarted, or 0. */
  resetAt: number;
  freeMockAt: number | null;
  /** Moves only with `answerCount`. */
  updatedAt: number;
}>;

export type UsageLookup = Readonly<{ get(date: string): DailyUsage | undefined }>;

export function createUsage(date: string): DailyUsage {
  return {
    date,
    newQuestions: 0,
    newCards: 0,
    answerCount: 0,
    resetAt: 0,
    freeMockAt: null,
    updatedAt: 0,
  };
}

/** Every answer of a later date follows the reset, even on a device that has not received it. */
function isAfterResetDate({ date }: DailyUsage, resetAt: number): boolean {
  return date > getDateKey(resetAt);
}

function isCountCleared(usage: DailyUsage, resetAt: number): boolean {
  return usage.resetAt < resetAt && !isAfterResetDate(usage, resetAt);
}

export function addAnswerCount(usage: DailyUsage, count: number, time: EditTime): DailyUsage {
  const updatedAt = getEditTimestamp(time, usage.updatedAt);
  return isCountCleared(usage, time.resetAt)
    ? { ...usage, answerCount: count, resetAt: time.resetAt, updatedAt }
    : { ...usage, answerCount: usage.answerCount + count, updatedAt };
}

/** A reset keeps usage for the allowance, so an `answerCount` from before `resetAt` counts as 0. */
export function getAnswerCount(usage: DailyUsage | undefined, resetAt: number): number {
  return usage === undefined || isCountCleared(usage, resetAt) ? 0 : usage.answerCount;
}
