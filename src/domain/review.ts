import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';

import { compareDueAt, isDue, type Progress } from './progress';

export const REVIEW_TABS = ['due', 'wrong', 'bookmarked'] as const;
export type ReviewTab = (typeof REVIEW_TABS)[number];

/** A review set larger than this is also offered as a session of this size. */
export const REVIEW_BATCH_SIZE = 20;

const FORECAST_DAY_COUNT = 7;

type ReviewSets = Readonly<Record<ReviewTab, readonly Progress[]>>;
type ForecastDay = Readonly<{ date: Date; dueCount: number }>;

/** Due items are ordered by earliest `dueAt`; the other sets by most recent change. */
export function getReviewSets(progressList: readonly Progress[], now: number): ReviewSets {
  return {
    due: progressList.filter((progress) => isDue(progress, now)).sort(compareDueAt),
    wrong: progressList
      .filter(({ lastWrong }) => lastWrong)
      .sort((a, b) => b.updatedAt - a.updatedAt),
    bookmarked: progressList
      .filter(({ bookmarked }) => bookmarked)
      .sort((a, b) => b.bookmarkUpdatedAt - a.bookmarkUpdatedAt),
  };
}

/** Counts the items that fall due on each of the next days. Today includes the overdue ones. */
export function getForecast(progressList: readonly Progress[], now: number): ForecastDay[] {
  const dueTimes = progressList.map(({ dueAt }) => dueAt).filter((dueAt) => dueAt !== null);
  return Array.from({ length: FORECAST_DAY_COUNT }, (_, dayOffset) => {
    const date = startOfDay(addDays(now, dayOffset));
    const start = dayOffset === 0 ? -Infinity : date.getTime();
    const end = endOfDay(date).getTime();
    return { date, dueCount: dueTimes.filter((dueAt) => dueAt >= start && dueAt <= end).length };
  });
}
