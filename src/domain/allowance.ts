import type { ItemKind } from './items';
import { applyAnswer, isNew, markSeen, type Progress, type ProgressLookup } from './progress';
import type { EditTime } from './time';
import { addAnswerCount, type DailyUsage } from './usage';

export const DAILY_ALLOWANCE = { question: 30, card: 20 } as const;

const USAGE_FIELD = { question: 'newQuestions', card: 'newCards' } as const;

/** One item's Progress and today's usage: the records that revealing or grading it changes. */
export type ItemRecords = Readonly<{ progress: Progress; usage: DailyUsage }>;

/** Returns how many more new items can be revealed today: `Infinity` with Pro. */
export function getRemainingAllowance(usage: DailyUsage, itemKind: ItemKind, pro: boolean): number {
  if (pro) return Infinity;
  return Math.max(0, DAILY_ALLOWANCE[itemKind] - usage[USAGE_FIELD[itemKind]]);
}

export function canReveal(progress: Progress | undefined, remainingAllowance: number): boolean {
  return remainingAllowance > 0 || !isNew(progress);
}

/** Counts a new item against the allowance. A seen item changes nothing. */
export function applyReveal({ progress, usage }: ItemRecords, time: EditTime): ItemRecords {
  if (!isNew(progress)) return { progress, usage };
  const field = USAGE_FIELD[progress.itemKind];
  return { progress: markSeen(progress, time), usage: { ...usage, [field]: usage[field] + 1 } };
}

/** Grades an item outside a mock exam, which also reveals it. */
export function applyGrade(records: ItemRecords, correct: boolean, time: EditTime): ItemRecords {
  const { progress, usage } = applyReveal(records, time);
  return { progress: applyAnswer(progress, correct, time), usage: addAnswerCount(usage, 1, time) };
}

/** Keeps every seen item and the first `remainingAllowance` new ones, in order. */
export function limitToAllowance(
  itemIds: readonly string[],
  progressById: ProgressLookup,
  remainingAllowance: number,
): string[] {
  const newItemIds = itemIds.filter((itemId) => isNew(progressById.get(itemId)));
  const withheldIds = new Set(newItemIds.slice(remainingAllowance));
  return itemIds.filter((itemId) => !withheldIds.has(itemId));
}
