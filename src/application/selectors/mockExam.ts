import { createSelector } from '@reduxjs/toolkit';

import type { ChoiceQuestion } from '../../content/types';
import {
  getCooldownEndsAt,
  getNextFreeMockAt,
  getRemainingMs,
  isMockSession,
  type MockSession,
} from '../../domain/mockExam';
import type { MockItemState } from '../../domain/mockItems';
import { pickDrillQuestions } from '../../domain/mockQuestions';
import { getWeakAreaIds } from '../../domain/mockResult';
import { findAnswer, type MockResult, type Session, type SessionPlan } from '../../domain/session';
import { selectNow } from '../deviceSlice';
import type { RootState } from '../store';
import { selectQuestionPool } from './questions';
import { selectCatalog, selectIsPro, selectUsageByDate } from './records';
import { selectSessions } from './sessions';

export type MockItem = MockItemState &
  Readonly<{
    question: ChoiceQuestion;
    /** The 1-based number that the learner sees. */
    position: number;
    choiceOrder: readonly number[] | undefined;
    /** True when a content update changed the question after the exam started. */
    revised: boolean;
  }>;

/** `blocked` means that the drill needs new questions and the allowance is used up. */
type Drill = Readonly<{ plan: SessionPlan; blocked: boolean }>;

export const selectMockSessions = createSelector([selectSessions], (sessions): MockSession[] =>
  sessions.filter(isMockSession),
);

/** Ordered by earliest `endsAt`. Only a sync can produce more than one. */
export const selectUnscoredMockSessions = createSelector(
  [selectMockSessions],
  (sessions): MockSession[] =>
    sessions.filter(({ result }) => result === null).sort((a, b) => a.endsAt - b.endsAt),
);

export function selectRunningMockSession(state: RootState): MockSession | undefined {
  return selectUnscoredMockSessions(state)[0];
}

/** Returns `null` when no mock exam is running. */
export function selectMockRemainingMs(state: RootState): number | null {
  const session = selectRunningMockSession(state);
  return session ? getRemainingMs(session.endsAt, selectNow(state)) : null;
}

/** Ordered by most recent `finishedAt`. */
export const selectMockResults = createSelector([selectMockSessions], (sessions): MockResult[] =>
  sessions.flatMap(({ result }) => result ?? []).sort((a, b) => b.finishedAt - a.finishedAt),
);

const selectUsageList = createSelector([selectUsageByDate], (usageByDate) =>
  usageByDate.valueSeq().toArray(),
);

/** Returns `null` outside a cooldown, and with Pro. */
export function selectMockCooldownEndsAt(
  state: RootState,
  now: number = selectNow(state),
): number | null {
  return selectIsPro(state) ? null : getCooldownEndsAt(selectUsageList(state), now);
}

export function selectCanStartMockExam(state: RootState, now: number = selectNow(state)): boolean {
  return selectMockCooldownEndsAt(state, now) === null;
}

/** Returns the end of the current cooldown, or of one that starts now. Returns `null` with Pro. */
export function selectNextFreeMockAt(state: RootState): number | null {
  if (selectIsPro(state)) return null;
  return selectMockCooldownEndsAt(state) ?? getNextFreeMockAt(selectNow(state));
}

/** Omits the ids that are no longer four-choice questions of the bundle. */
export const selectMockItems = createSelector(
  [selectCatalog, (_state: RootState, session: Session) => session],
  (catalog, session): MockItem[] =>
    session.itemIds
      .map((itemId) => catalog.findQuestion(itemId))
      .filter((question) => question?.type === 'choice')
      .map((question, index) => ({
        question,
        position: index + 1,
        choiceOrder: session.choiceOrders[question.id],
        answer: findAnswer(session, question.id),
        flagged: session.flaggedItemIds.includes(question.id),
        revised: question.contentVersion > session.contentVersion,
      })),
);

export const selectWeakAreaDrill = createSelector(
  [selectQuestionPool, (_state: RootState, result: MockResult) => result],
  (pool, { perArea }): Drill => {
    const areaIds = getWeakAreaIds(perArea);
    const { itemIds, limitedByAllowance } = pickDrillQuestions(pool, areaIds);
    return {
      plan: { kind: 'choice', source: { type: 'weakAreas', areaIds }, itemIds },
      blocked: limitedByAllowance && pool.remainingAllowance === 0,
    };
  },
);
