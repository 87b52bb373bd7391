import { addDays } from 'date-fns/addDays';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { set } from 'date-fns/set';
import { range } from 'es-toolkit/math/range';

import { isDue, type Progress } from './progress';
import type { Reminder } from './settings';

/** iOS keeps at most 64 pending notifications. */
const SCHEDULED_DAY_COUNT = 28;

export type TimeOfDay = Pick<Reminder, 'hour' | 'minute'>;

export type PlannedReminder = Readonly<{ scheduledAt: number; dueCount: number }>;

type ReminderPlanInput = Readonly<{
  reminder: Reminder;
  progressList: readonly Progress[];
  goalReached: boolean;
  now: number;
}>;

/** Returns the timestamp of `hour` and `minute` on the local date of `date`. */
export function applyTimeOfDay(date: number | Date, { hour, minute }: TimeOfDay): number {
  return set(date, { hours: hour, minutes: minute, seconds: 0, milliseconds: 0 }).getTime();
}

/** Wraps at midnight. `offsetMinutes` is at most one day in either direction. */
export function shiftTimeOfDay({ hour, minute }: TimeOfDay, offsetMinutes: number): TimeOfDay {
  const minuteOfDay = (hour * minutesInHour + minute + offsetMinutes + minutesInDay) % minutesInDay;
  return { hour: Math.floor(minuteOfDay / minutesInHour), minute: minuteOfDay % minutesInHour };
}

/**
 * Plans one dated reminder a day, because the text of a repeating notification cannot follow the
 * due count. Today is skipped when `goalReached` is true.
 */
export function planReminders(input: ReminderPlanInput): PlannedReminder[] {
  const { reminder, progressList, goalReached, now } = input;
  if (!reminder.enabled) return [];
  return range(goalReached ? 1 : 0, SCHEDULED_DAY_COUNT)
    .map((dayOffset) => applyTimeOfDay(addDays(now, dayOffset), reminder))
    .filter((scheduledAt) => scheduledAt > now)
    .map((scheduledAt) => ({
      scheduledAt,
      dueCount: progressList.filter((progress) => isDue(progress, scheduledAt)).length,
    }));
}
