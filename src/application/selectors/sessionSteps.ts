import { createSelector } from '@reduxjs/toolkit';

import { canReveal } from '../../domain/allowance';
import type { Session } from '../../domain/session';
import {
  getNextStep,
  getPendingItems,
  getSessionCounts,
  type PendingItem,
  type SessionCounts,
  type SessionStep,
} from '../../domain/sessionStep';
import { selectNow } from '../deviceSlice';
import type { RootState } from '../store';
import { selectCatalog, selectProgressById, selectRemainingAllowance } from './records';
import { selectSession } from './sessions';

function selectSessionAllowance(
  state: RootState,
  { kind }: Session,
  now: number = selectNow(state),
): number {
  return selectRemainingAllowance(state, kind === 'flashcard' ? 'card' : 'question', now);
}

/** Returns what a practice session shows next. */
export function selectNextStep(
  state: RootState,
  sessionId: string,
  now: number = selectNow(state),
): SessionStep {
  const session = selectSession(state, sessionId);
  if (!session) return { type: 'complete' };
  const remainingAllowance = selectSessionAllowance(state, session, now);
  return getNextStep(getPendingItems(session, state.catalog.hasItem), (itemId) =>
    canReveal(selectProgressById(state).get(itemId), remainingAllowance),
  );
}

/** The unanswered items of `session` that the allowance permits, in the order they will be shown. */
export const selectQueuedItems = createSelector(
  [
    selectCatalog,
    selectProgressById,
    selectSessionAllowance,
    (_state: RootState, session: Session) => session,
  ],
  (catalog, progressById, remainingAllowance, session): PendingItem[] =>
    getPendingItems(session, catalog.hasItem).filter(({ itemId }) =>
      canReveal(progressById.get(itemId), remainingAllowance),
    ),
);

/** Returns the item expected after `currentItemId`. A sync or the allowance can still change it. */
export function selectUpcomingItemId(
  state: RootState,
  sessionId: string,
  currentItemId: string,
): string | undefined {
  const session = selectSession(state, sessionId);
  if (!session) return undefined;
  return selectQueuedItems(state, session).find(({ itemId }) => itemId !== currentItemId)?.itemId;
}

export function selectSessionCounts(state: RootState, sessionId: string): SessionCounts {
  const session = selectSession(state, sessionId) ?? { itemIds: [], answers: [] };
  return getSessionCounts(session, state.catalog.hasItem);
}
