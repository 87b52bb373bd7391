import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { DAILY_ALLOWANCE } from './allowance';

type ExamStatus = 'upcoming' | 'today' | 'past';

export type Countdown = Readonly<{ date: Date; status: ExamStatus; remainingDayCount: number }>;

type ExamPlan = Readonly<{
  newQuestionsPerDay: number;
  /** The new questions that the allowance cannot reveal before the exam date. */
  uncoveredQuestionCount: number;
}>;

type ExamPlanInput = Readonly<{
  remainingDayCount: number;
  newQuestionCount: number;
  /** What remains of today's allowance: `Infinity` with Pro. */
  remainingAllowance: number;
}>;

function getExamStatus(remainingDayCount: number): ExamStatus {
  if (remainingDayCount === 0) return 'today';
  return remainingDayCount > 0 ? 'upcoming' : 'past';
}

/** `examDate` is a local date, `YYYY-MM-DD`. */
export function getCountdown(examDate: string, now: number): Countdown {
  const date = parseISO(examDate);
  const remainingDayCount = differenceInCalendarDays(date, now);
  return { date, status: getExamStatus(remainingDayCount), remainingDayCount };
}

/** Divides the new questions among the days from today to the day before the exam. */
export function getExamPlan(input: ExamPlanInput): ExamPlan {
  const { remainingDayCount, newQuestionCount, remainingAllowance } = input;
  if (remainingDayCount < 1) {
    throw new RangeError(`remainingDayCount must be at least 1, got ${remainingDayCount}`);
  }
  const totalAllowance = remainingAllowance + DAILY_ALLOWANCE.question * (remainingDayCount - 1);
  return {
    newQuestionsPerDay: Math.ceil(newQuestionCount / remainingDayCount),
    uncoveredQuestionCount: Math.max(0, newQuestionCount - totalAllowance),
  };
}
