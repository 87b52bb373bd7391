import { countBy } from 'es-toolkit/array/countBy';

import type { Session } from './session';

type ItemPredicate = (itemId: string) => boolean;

export type SessionStep =
  | Readonly<{ type: 'item'; itemId: string; index: number }>
  /** Only new items are left, and the allowance is used up. */
  | Readonly<{ type: 'blocked' }>
  | Readonly<{ type: 'complete' }>;

export type PendingItem = Readonly<{ itemId: string; index: number }>;
export type SessionCounts = Readonly<{
  answeredCount: number;
  totalCount: number;
  /** The 1-based position at which the session resumes. */
  nextPosition: number;
}>;

/**
 * Returns the unanswered entries of `itemIds` that are still in the bundle. An id can occur more
 * than once (a repeated flashcard), and each occurrence needs an answer of its own.
 */
export function getPendingItems(session: Session, isInBundle: ItemPredicate): PendingItem[] {
  const unmatchedAnswerCounts = countBy(session.answers, ({ itemId }) => itemId);
  const pendingItems: PendingItem[] = [];
  session.itemIds.forEach((itemId, index) => {
    const answerCount = unmatchedAnswerCounts[itemId] ?? 0;
    if (answerCount > 0) unmatchedAnswerCounts[itemId] = answerCount - 1;
    else if (isInBundle(itemId)) pendingItems.push({ itemId, index });
  });
  return pendingItems;
}

export function getNextStep(
  pendingItems: readonly PendingItem[],
  canReveal: ItemPredicate,
): SessionStep {
  if (pendingItems.length === 0) return { type: 'complete' };
  const nextItem = pendingItems.find(({ itemId }) => canReveal(itemId));
  return nextItem ? { type: 'item', ...nextItem } : { type: 'blocked' };
}

/** A finished session stays finished: another device may have superseded it. */
export function applyStep(session: Session, step: SessionStep): Session {
  if (session.state === 'finished') return session;
  switch (step.type) {
    case 'item':
      return { ...session, state: 'active', cursor: step.index };
    case 'blocked':
      return session;
    case 'complete':
      return { ...session, state: 'finished' };
  }
}

export function getSessionCounts(
  session: Pick<Session, 'itemIds' | 'answers'>,
  isInBundle: ItemPredicate,
): SessionCounts {
  const answeredCount = session.answers.filter(({ itemId }) => isInBundle(itemId)).length;
  const totalCount = session.itemIds.filter(isInBundle).length;
  return { answeredCount, totalCount, nextPosition: Math.min(answeredCount + 1, totalCount) };
}

/** Moves `cursor` to the first pending item, or finishes a session that has none. */
export function advanceCursor(session: Session, isInBundle: ItemPredicate): Session {
  const [nextItem] = getPendingItems(session, isInBundle);
  return nextItem
    ? { ...session, cursor: nextItem.index }
    : applyStep(session, { type: 'complete' });
}
