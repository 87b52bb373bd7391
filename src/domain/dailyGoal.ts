import { isSameDay } from 'date-fns/isSameDay';

import type { Session } from './session';
import type { DailyUsage } from './usage';

/** Sets `goalReachedAt` if the answer that was just added to `usage` completed `dailyGoal`. */
export function applyDailyGoal(
  session: Session,
  usage: DailyUsage,
  dailyGoal: number,
  now: number,
): Session {
  return usage.answerCount === dailyGoal ? { ...session, goalReachedAt: now } : session;
}

export function hasReachedGoalToday({ goalReachedAt }: Session, now: number): boolean {
  return goalReachedAt !== null && isSameDay(goalReachedAt, now);
}
