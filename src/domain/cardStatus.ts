import { isDue, isNew, type Progress } from './progress';

export type CardStatus = 'new' | 'due' | 'mastered' | 'seen';

export const CARD_FILTERS = ['all', 'new', 'due'] as const;
export type CardFilter = (typeof CARD_FILTERS)[number];

export function getCardStatus(progress: Progress | undefined, now: number): CardStatus {
  if (isNew(progress)) return 'new';
  if (isDue(progress, now)) return 'due';
  return progress?.mastered ? 'mastered' : 'seen';
}

export function matchesFilter(status: CardStatus, filter: CardFilter): boolean {
  return filter === 'all' || filter === status;
}
