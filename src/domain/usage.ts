import { getEditTimestamp, type EditTime } from './time';

export type DailyUsage = Readonly<{
  /** The local date, `YYYY-MM-DD`. */
  date: string;
  newQuestions: number;
  newCards: number;
  /** Graded questions and cards. */
  answerCount: number;
  freeMockAt: number | null;
  /** Moves only with `answerCount`, so that it tells whether the date was studied after a reset. */
  updatedAt: number;
}>;

export type UsageLookup = Readonly<{ get(date: string): DailyUsage | undefined }>;

export function createUsage(date: string): DailyUsage {
  return { date, newQuestions: 0, newCards: 0, answerCount: 0, freeMockAt: null, updatedAt: 0 };
}

export function addAnswerCount(usage: DailyUsage, count: number, time: EditTime): DailyUsage {
  return {
    ...usage,
    answerCount: usage.answerCount + count,
    updatedAt: getEditTimestamp(time, usage.updatedAt),
  };
}

/** A reset keeps usage for the allowance, so a date last studied before `resetAt` counts as 0. */
export function getAnswerCount(usage: DailyUsage | undefined, resetAt: number): number {
  return usage !== undefined && usage.updatedAt > resetAt ? usage.answerCount : 0;
}
