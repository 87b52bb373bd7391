import { keyBy } from 'es-toolkit/array/keyBy';

import {
  getMockEndsAt,
  isExpired,
  setMockAnswer,
  toggleFlag,
  type MockSession,
} from '../domain/mockExam';
import { pickMockQuestionIds } from '../domain/mockQuestions';
import { scoreSession } from '../domain/mockResult';
import type { Session, SessionPlan } from '../domain/session';
import type { EditTime } from '../domain/time';
import { addAnswerCount } from '../domain/usage';
import { getEditTime, saveAndQueueRecords, saveRecordsLocally } from './recordThunks';
import {
  selectCanStartMockExam,
  selectMockItems,
  selectMockSessions,
  selectRunningMockSession,
  selectUnscoredMockSessions,
} from './selectors/mockExam';
import { selectIsPro, selectProgressById, selectUsageAt } from './selectors/records';
import { buildSession } from './sessionThunks';
import type { AppThunk, RootState } from './store';

function selectUnscoredSession(state: RootState, sessionId: string): MockSession | undefined {
  return selectUnscoredMockSessions(state).find(({ id }) => id === sessionId);
}

/**
 * Saves the result, the Progress records and the usage in one write. Returns false, and changes
 * nothing, when `sessionId` is not an unscored mock exam or the write fails.
 */
export function scoreMockExam(sessionId: string): AppThunk<boolean> {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const unscoredSession = selectUnscoredSession(state, sessionId);
    if (!unscoredSession) return false;

    const { session, progressList, answerTime } = scoreSession(
      unscoredSession,
      selectMockItems(state, unscoredSession).map(({ question }) => question),
      selectProgressById(state),
      getEditTime(state, clock),
    );
    const answerCount = progressList.length;
    const usage = addAnswerCount(selectUsageAt(state, answerTime.now), answerCount, answerTime);
    return dispatch(
      saveAndQueueRecords({
        sessions: { [sessionId]: session },
        progress: keyBy(progressList, ({ itemId }) => itemId),
        usage: answerCount > 0 ? { [usage.date]: usage } : {},
      }),
    );
  };
}

/** Returns the ids of the exams that it scored. */
export function scoreExpiredMockExams(): AppThunk<string[]> {
  return (dispatch, getState, { clock }) => {
    const scoredIds: string[] = [];
    for (const session of selectUnscoredMockSessions(getState())) {
      if (!isExpired(session, clock.now())) continue;
      if (dispatch(scoreMockExam(session.id))) scoredIds.push(session.id);
    }
    return scoredIds;
  };
}

/**
 * Starts a mock exam, and a free learner's cooldown. A running exam is scored first. Returns `null`
 * during the cooldown, or when the write fails.
 */
export function startMockExam(): AppThunk<Session | null> {
  return (dispatch, getState, services) => {
    const now = services.clock.now();
    if (!selectCanStartMockExam(getState(), now)) return null;
    const runningSession = selectRunningMockSession(getState());
    if (runningSession && !dispatch(scoreMockExam(runningSession.id))) return null;

    const state = getState();
    const usedIds = selectMockSessions(state).flatMap(({ itemIds }) => itemIds);
    const plan: SessionPlan = {
      kind: 'mock',
      source: { type: 'allAreas' },
      itemIds: pickMockQuestionIds(state.catalog.questions, usedIds, services.random),
    };
    const session = { ...buildSession(plan, state, services), endsAt: getMockEndsAt(now) };
    const usage = { ...selectUsageAt(state, now), freeMockAt: now };
    const changes = {
      sessions: { [session.id]: session },
      usage: selectIsPro(state) ? {} : { [usage.date]: usage },
    };
    return dispatch(saveAndQueueRecords(changes)) ? session : null;
  };
}

/** Returns false when the exam is scored or expired, or the write fails. */
function editRunningExam(
  sessionId: string,
  editSession: (session: Session, time: EditTime) => Session,
): AppThunk<boolean> {
  return (dispatch, getState, { clock }) => {
    const session = selectUnscoredSession(getState(), sessionId);
    const time = getEditTime(getState(), clock);
    if (!session || isExpired(session, time.now)) return false;
    return dispatch(saveAndQueueRecords({ sessions: { [sessionId]: editSession(session, time) } }));
  };
}

/** `choiceIndex` is the index in the bundle, not the display position. */
export function chooseMockAnswer(
  sessionId: string,
  itemId: string,
  choiceIndex: number,
): AppThunk<boolean> {
  return editRunningExam(sessionId, (session, time) =>
    setMockAnswer(session, itemId, choiceIndex, time),
  );
}

export function toggleMockFlag(sessionId: string, itemId: string): AppThunk<boolean> {
  return editRunningExam(sessionId, (session, time) => toggleFlag(session, itemId, time));
}

/** Stores the question at which the exam resumes, without queueing an upload. */
export function moveMockCursor(sessionId: string, itemId: string): AppThunk {
  return (dispatch, getState) => {
    const session = selectUnscoredSession(getState(), sessionId);
    if (!session) return;
    const cursor = session.itemIds.indexOf(itemId);
    if (cursor === -1)
      throw new RangeError(`itemId must be in session ${sessionId}, got ${itemId}`);
    dispatch(saveRecordsLocally({ sessions: { [sessionId]: { ...session, cursor } } }));
  };
}
