import {
  appendRepeat,
  isRepeat,
  removeLastAnswer,
  restoreProgress,
} from '../domain/flashcardSession';
import { isNew, type Progress } from '../domain/progress';
import { addAnswer, type Session } from '../domain/session';
import { advanceCursor, getPendingItems, type PendingItem } from '../domain/sessionStep';
import { gradeItem } from './answerThunks';
import { getEditTime, saveAndQueueRecords } from './recordThunks';
import { selectProgressOrDefault } from './selectors/records';
import { selectSession } from './selectors/sessions';
import type { AppThunk } from './store';

/** A saved grade, with everything that `undoCardGrade` needs to revert it. */
export type CardGrade = PendingItem &
  Readonly<{ correct: boolean; newlyMastered: boolean; previousProgress: Progress }>;

/**
 * Grades the card at `index` in the session's `itemIds`. Returns `null` and saves nothing if that
 * index is already graded, if the card is new (dispatch `revealItem` first) or if the write fails.
 */
export function gradeCard(
  sessionId: string,
  index: number,
  correct: boolean,
): AppThunk<CardGrade | null> {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const { hasItem } = state.catalog;
    const session = selectSession(state, sessionId);
    const item =
      session &&
      getPendingItems(session, hasItem).find((pendingItem) => pendingItem.index === index);
    if (!session || !item) return null;
    const { itemId } = item;
    const previousProgress = selectProgressOrDefault(state, itemId);
    if (isNew(previousProgress)) return null;

    const time = getEditTime(state, clock);
    const response = { itemId, chosen: correct, correct };
    // Only the first grade of a card reaches the schedule.
    const graded = isRepeat(session, itemId, index)
      ? {
          session: addAnswer(session, { ...response, ms: 0, newlyMastered: false }, time),
          itemChanges: {},
        }
      : gradeItem(state, session, response, time);
    if (!graded) return null;

    const gradedSession = correct ? graded.session : appendRepeat(graded.session, itemId);
    const sessions = { [sessionId]: advanceCursor(gradedSession, hasItem) };
    const saved = dispatch(saveAndQueueRecords({ ...graded.itemChanges, sessions }));
    const newlyMastered = gradedSession.answers.at(-1)?.newlyMastered === true;
    return saved ? { itemId, index, correct, newlyMastered, previousProgress } : null;
  };
}

/**
 * Reverts `grade` and returns the session to continue. Usage is unchanged. Returns `null` and saves
 * nothing if `grade` is not the session's last answer or if the write fails.
 */
export function undoCardGrade(sessionId: string, grade: CardGrade): AppThunk<Session | null> {
  return (dispatch, getState, { clock, createId }) => {
    const state = getState();
    const { itemId, index, previousProgress } = grade;
    const session = selectSession(state, sessionId);
    if (session?.answers.at(-1)?.itemId !== itemId) return null;

    const time = getEditTime(state, clock);
    // A merge never reopens a finished session, so its copy continues under a new id.
    const id = session.state === 'finished' ? createId() : sessionId;
    const revertedSession: Session = { ...removeLastAnswer(session, time), id, state: 'active' };
    const currentProgress = selectProgressOrDefault(state, itemId);
    // A pull can add history after the grade, which restoring `previousProgress` would erase.
    const hasOtherAnswers = currentProgress.totalAttempts > previousProgress.totalAttempts + 1;
    const progress =
      isRepeat(session, itemId, index) || hasOtherAnswers
        ? {}
        : { [itemId]: restoreProgress(currentProgress, previousProgress, time) };
    const saved = dispatch(saveAndQueueRecords({ progress, sessions: { [id]: revertedSession } }));
    return saved ? revertedSession : null;
  };
}
