import { lightFormat } from 'date-fns/lightFormat';

/** The current time, and the time of the latest progress reset (0 before one). */
export type EditTime = Readonly<{ now: number; resetAt: number }>;

/**
 * Returns the timestamp of a local edit. It is later than `previousTimestamp` and `resetAt` even
 * when the device clock is behind, so that a merge never discards the edit.
 */
export function getEditTimestamp({ now, resetAt }: EditTime, previousTimestamp = 0): number {
  return Math.max(now, previousTimestamp + 1, resetAt + 1);
}

/** Returns the local date as `YYYY-MM-DD`. */
export function getDateKey(time: number | Date): string {
  return lightFormat(time, 'yyyy-MM-dd');
}
