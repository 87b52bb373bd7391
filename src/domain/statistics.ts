import { addDays } from 'date-fns/addDays';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { subDays } from 'date-fns/subDays';
import { maxBy } from 'es-toolkit/array/maxBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import { isAnswered, isNew, type ProgressLookup } from './progress';
import type { MockResult, Session } from './session';
import { getDateKey, type EditTime } from './time';
import { getAnswerCount, type UsageLookup } from './usage';

export type Totals = Readonly<{ studySeconds: number; answerCount: number; correctCount: number }>;

export type StudyStats = Readonly<{
  resetAt: number;
  /** Each device adds only to its own entry, so offline totals merge without loss. */
  totalsByDevice: Readonly<Record<string, Totals>>;
}>;

export type Coverage = Readonly<{
  totalCount: number;
  seenCount: number;
  answeredCount: number;
  masteredCount: number;
}>;

type WeekDay = Readonly<{ date: Date; studied: boolean; isToday: boolean }>;

export const EMPTY_STATS: StudyStats = { resetAt: 0, totalsByDevice: {} };

const EMPTY_TOTALS: Totals = { studySeconds: 0, answerCount: 0, correctCount: 0 };

function sumTotals(totalsList: readonly Partial<Totals>[]): Totals {
  return {
    studySeconds: sumBy(totalsList, ({ studySeconds = 0 }) => studySeconds),
    answerCount: sumBy(totalsList, ({ answerCount = 0 }) => answerCount),
    correctCount: sumBy(totalsList, ({ correctCount = 0 }) => correctCount),
  };
}

export function addTotals(
  stats: StudyStats,
  deviceId: string,
  increment: Partial<Totals>,
): StudyStats {
  const totals = sumTotals([stats.totalsByDevice[deviceId] ?? EMPTY_TOTALS, increment]);
  return { ...stats, totalsByDevice: { ...stats.totalsByDevice, [deviceId]: totals } };
}

/** Mock answers come from the scored sessions, because two devices can score the same exam. */
export function getOverallTotals(stats: StudyStats, sessions: readonly Session[]): Totals {
  const mockTotals = sessions.flatMap(({ result, answers }) =>
    result ? [{ answerCount: answers.length, correctCount: result.score }] : [],
  );
  return sumTotals([...Object.values(stats.totalsByDevice), ...mockTotals]);
}

export function getAccuracyPercent({ answerCount, correctCount }: Totals): number | null {
  return answerCount === 0 ? null : Math.round((100 * correctCount) / answerCount);
}

export function getBestMockResult(sessions: readonly Session[]): MockResult | null {
  const results = sessions.map(({ result }) => result).filter((result) => result !== null);
  return maxBy(results, ({ percent }) => percent) ?? null;
}

export function getCoverage(
  items: readonly Readonly<{ id: string }>[],
  progressById: ProgressLookup,
): Coverage {
  const coverage = { totalCount: items.length, seenCount: 0, answeredCount: 0, masteredCount: 0 };
  for (const { id } of items) {
    const progress = progressById.get(id);
    if (!isNew(progress)) coverage.seenCount += 1;
    if (isAnswered(progress)) coverage.answeredCount += 1;
    if (progress?.mastered) coverage.masteredCount += 1;
  }
  return coverage;
}

export function sumCoverage(coverages: readonly Coverage[]): Coverage {
  return {
    totalCount: sumBy(coverages, ({ totalCount }) => totalCount),
    seenCount: sumBy(coverages, ({ seenCount }) => seenCount),
    answeredCount: sumBy(coverages, ({ answeredCount }) => answeredCount),
    masteredCount: sumBy(coverages, ({ masteredCount }) => masteredCount),
  };
}

function hasStudiedOn(date: Date, usageByDate: UsageLookup, resetAt: number): boolean {
  return getAnswerCount(usageByDate.get(getDateKey(date)), resetAt) > 0;
}

/** Counts consecutive studied dates that end today or yesterday. */
export function getStreakDays(usageByDate: UsageLookup, { now, resetAt }: EditTime): number {
  let pastDayCount = 0;
  while (hasStudiedOn(subDays(now, pastDayCount + 1), usageByDate, resetAt)) pastDayCount += 1;
  return pastDayCount + (hasStudiedOn(new Date(now), usageByDate, resetAt) ? 1 : 0);
}

/** Returns Monday to Sunday of the current week. */
export function getWeekDays(usageByDate: UsageLookup, { now, resetAt }: EditTime): WeekDay[] {
  return Array.from({ length: 7 }, (_, dayOffset) => {
    const date = addDays(startOfISOWeek(now), dayOffset);
    return {
      date,
      studied: hasStudiedOn(date, usageByDate, resetAt),
      isToday: isSameDay(date, now),
    };
  });
}
