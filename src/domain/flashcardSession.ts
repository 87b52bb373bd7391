import { partition } from 'es-toolkit/array/partition';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { DeckId } from './items';
import {
  compareDueAt,
  isDue,
  isNew,
  listProgress,
  type Progress,
  type ProgressLookup,
} from './progress';
import type { Session, SessionAnswer } from './session';
import { getEditTimestamp, type EditTime } from './time';

const FLASHCARD_SESSION_SIZE = 10;

export type CardPool = Readonly<{
  cards: readonly Readonly<{ id: string }>[];
  progressById: ProgressLookup;
  remainingAllowance: number;
}>;

/** Picks up to ten cards: due ones, then new ones within the allowance, then the other seen ones. */
export function pickFlashcardIds(pool: CardPool, now: number): string[] {
  const { cards, progressById, remainingAllowance } = pool;
  const [newCards, seenCards] = partition(cards, ({ id }) => isNew(progressById.get(id)));
  const seenProgress = listProgress(seenCards, progressById).sort(compareDueAt);
  const [dueNow, dueLater] = partition(seenProgress, (progress) => isDue(progress, now));
  return [
    ...dueNow.map(({ itemId }) => itemId),
    ...newCards.slice(0, remainingAllowance).map(({ id }) => id),
    ...dueLater.map(({ itemId }) => itemId),
  ].slice(0, FLASHCARD_SESSION_SIZE);
}

/** Queues a card that was graded "Again" at the end of the session. */
export function appendRepeat(session: Session, cardId: string): Session {
  return { ...session, itemIds: [...session.itemIds, cardId] };
}

/** Removes the last answer and, if that was "Again", the repeat that it queued. */
export function removeLastAnswer(session: Session, time: EditTime): Session {
  const queuedRepeat = session.answers.at(-1)?.correct === false;
  return {
    ...session,
    itemIds: queuedRepeat ? session.itemIds.slice(0, -1) : session.itemIds,
    answers: session.answers.slice(0, -1),
    updatedAt: getEditTimestamp(time, session.updatedAt),
  };
}

/** Returns `previousProgress` stamped later than `progress`, so that it wins a merge. */
export function restoreProgress(
  progress: Progress,
  previousProgress: Progress,
  time: EditTime,
): Progress {
  return { ...previousProgress, updatedAt: getEditTimestamp(time, progress.updatedAt) };
}

/** Returns the first answer for each card: the one that reached the schedule. */
export function listFirstAnswers(session: Session): SessionAnswer[] {
  return uniqBy(session.answers, ({ itemId }) => itemId);
}

export function isRepeat(session: Session, cardId: string, index: number): boolean {
  return session.itemIds.indexOf(cardId) < index;
}

export function getSessionDeck({ id, source }: Session): DeckId {
  if (source.type !== 'deck') {
    throw new Error(`source.type must be deck, got ${source.type} (session ${id})`);
  }
  return source.deck;
}
