import { subDays } from 'date-fns/subDays';

import type { DeckId } from './items';
import { shuffleItems, type Random } from './random';
import type { ReviewTab } from './review';
import { getEditTimestamp, type EditTime } from './time';

export const SESSION_KINDS = ['short', 'recall', 'choice', 'review', 'flashcard', 'mock'] as const;
export type SessionKind = (typeof SESSION_KINDS)[number];

export const SESSION_STATES = ['active', 'paused', 'finished'] as const;

export const BUNDLE_CHOICE_ORDER = [0, 1, 2, 3] as const;

const PRACTICE_RETENTION_DAYS = 30;

/** An area, or one subtopic of it. */
export type Topic = Readonly<{ areaId: number; subtopic: string | null }>;

export type SessionSource =
  | Readonly<{ type: 'allAreas' }>
  | Readonly<{ type: 'topic'; topic: Topic }>
  | Readonly<{ type: 'reviewTab'; tab: ReviewTab }>
  | Readonly<{ type: 'weakAreas'; areaIds: readonly number[] }>
  | Readonly<{ type: 'deck'; deck: DeckId }>;

export type SessionPlan = Readonly<{
  kind: SessionKind;
  source: SessionSource;
  itemIds: readonly string[];
}>;

export type SessionAnswer = Readonly<{
  itemId: string;
  /** The choice's index in the bundle, or the learner's own grade. "I'm not sure" is `false`. */
  chosen: number | boolean;
  correct: boolean;
  ms: number;
  newlyMastered: boolean;
}>;

export type AreaScore = Readonly<{ areaId: number; correct: number; total: number }>;

export type MockResult = Readonly<{
  id: string;
  sessionId: string;
  score: number;
  total: number;
  percent: number;
  passed: boolean;
  perArea: readonly AreaScore[];
  finishedAt: number;
}>;

export type Session = SessionPlan &
  Readonly<{
    id: string;
    /** The index in `itemIds` of the item last shown. */
    cursor: number;
    answers: readonly SessionAnswer[];
    state: (typeof SESSION_STATES)[number];
    /** For each four-choice question, the bundle indexes of its choices in display order. */
    choiceOrders: Readonly<Record<string, readonly number[]>>;
    flaggedItemIds: readonly string[];
    studyMsByItemId: Readonly<Record<string, number>>;
    contentVersion: number;
    result: MockResult | null;
    startedAt: number;
    endsAt: number | null;
    /** When an answer of this session last completed the daily goal. */
    goalReachedAt: number | null;
    /** Moves only when an answer or flag changes, so the copy with the latest answer wins a merge. */
    updatedAt: number;
  }>;

type SessionOptions = Readonly<{
  id: string;
  contentVersion: number;
  hasChoices: (itemId: string) => boolean;
  random: Random;
  time: EditTime;
}>;

export function createSession(plan: SessionPlan, options: SessionOptions): Session {
  const { id, contentVersion, hasChoices, random, time } = options;
  const startedAt = getEditTimestamp(time);
  const choiceOrders = plan.itemIds
    .filter(hasChoices)
    .map((itemId) => [itemId, shuffleItems(BUNDLE_CHOICE_ORDER, random)] as const);
  return {
    id,
    kind: plan.kind,
    source: plan.source,
    itemIds: plan.itemIds,
    cursor: 0,
    answers: [],
    state: 'active',
    choiceOrders: Object.fromEntries(choiceOrders),
    flaggedItemIds: [],
    studyMsByItemId: {},
    contentVersion,
    result: null,
    startedAt,
    endsAt: null,
    goalReachedAt: null,
    updatedAt: startedAt,
  };
}

export function findAnswer(session: Session, itemId: string): SessionAnswer | undefined {
  return session.answers.find((answer) => answer.itemId === itemId);
}

export function addAnswer(session: Session, answer: SessionAnswer, time: EditTime): Session {
  return {
    ...session,
    answers: [...session.answers, answer],
    updatedAt: getEditTimestamp(time, session.updatedAt),
  };
}

/** True for a practice session that never had an answer. Such a session is never uploaded. */
export function isDraft(session: Session): boolean {
  return session.kind !== 'mock' && session.updatedAt === session.startedAt;
}

/** Finishes a session and keeps its answers. Returns `null` for a draft, which is deleted. */
export function discardSession(session: Session): Session | null {
  return isDraft(session) ? null : { ...session, state: 'finished' };
}

/** Pauses an active session. A practice session with no answer is discarded instead. */
export function pauseSession(session: Session): Session | null {
  if (session.state !== 'active') return session;
  if (session.kind !== 'mock' && session.answers.length === 0) return discardSession(session);
  return { ...session, state: 'paused' };
}

export function isPastRetention(session: Session, now: number): boolean {
  return (
    session.kind !== 'mock' &&
    session.state === 'finished' &&
    session.updatedAt < subDays(now, PRACTICE_RETENTION_DAYS).getTime()
  );
}
