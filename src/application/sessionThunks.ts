import { isEqual } from 'es-toolkit/predicate/isEqual';

import {
  createSession,
  discardSession,
  isPastRetention,
  pauseSession,
  type Session,
  type SessionPlan,
} from '../domain/session';
import { applyStep, type SessionStep } from '../domain/sessionStep';
import { addTotals } from '../domain/statistics';
import { addStudyTime, getStudySeconds } from '../domain/studyTime';
import { MAIN_ID } from '../storage/collections';
import { refreshTime } from './deviceThunks';
import { getEditTime, saveAndQueueRecords, saveRecordsLocally } from './recordThunks';
import { selectShortSessionPlan } from './selectors/questions';
import { selectStats } from './selectors/records';
import {
  selectResumableSession,
  selectSession,
  selectSessions,
  selectUnfinishedSession,
} from './selectors/sessions';
import { selectNextStep } from './selectors/sessionSteps';
import type { Services } from './services';
import type { AppThunk, RootState } from './store';

export function buildSession(plan: SessionPlan, state: RootState, services: Services): Session {
  return createSession(plan, {
    id: services.createId(),
    contentVersion: state.catalog.contentVersion,
    hasChoices: (itemId) => state.catalog.findQuestion(itemId)?.type === 'choice',
    random: services.random,
    time: getEditTime(state, services.clock),
  });
}

/**
 * Starts a practice session and discards the unfinished one of the same kind. Returns `null` when
 * the session cannot be saved.
 */
export function startSession(plan: SessionPlan): AppThunk<Session | null> {
  return (dispatch, getState, services) => {
    const session = buildSession(plan, getState(), services);
    const sessions: Record<string, Session | null> = { [session.id]: session };
    const previousSession = selectUnfinishedSession(getState(), plan.kind);
    if (previousSession) sessions[previousSession.id] = discardSession(previousSession);
    return dispatch(saveAndQueueRecords({ sessions })) ? session : null;
  };
}

/** Returns the paused short session or a new one, or `null` when none can start. */
export function resumeOrStartShortSession(): AppThunk<Session | null> {
  return (dispatch, getState) => {
    // A notification tap can arrive before the foreground event, when the state's time is stale.
    dispatch(refreshTime());
    const pausedSession = selectResumableSession(getState(), 'short');
    if (pausedSession) return pausedSession;
    const plan = selectShortSessionPlan(getState());
    return plan.itemIds.length > 0 ? dispatch(startSession(plan)) : null;
  };
}

/** Moves a practice session to its first unanswered item that the allowance permits. */
export function advanceSession(sessionId: string): AppThunk<SessionStep> {
  return (dispatch, getState, { clock }) => {
    const session = selectSession(getState(), sessionId);
    const step = selectNextStep(getState(), sessionId, clock.now());
    if (!session) return step;
    const updatedSession = applyStep(session, step);
    // An answer is saved with the cursor of the next item, so most steps need no write.
    if (isEqual(updatedSession, session)) return step;

    const sessions = { [sessionId]: updatedSession };
    // Another device derives the cursor from the answers, so only finishing is uploaded.
    dispatch(
      step.type === 'complete'
        ? saveAndQueueRecords({ sessions })
        : saveRecordsLocally({ sessions }),
    );
    return step;
  };
}

export function closeSession(sessionId: string): AppThunk {
  return (dispatch, getState) => {
    const session = selectSession(getState(), sessionId);
    if (session?.state !== 'active') return;
    dispatch(saveAndQueueRecords({ sessions: { [sessionId]: pauseSession(session) } }));
  };
}

/** At launch, pauses the sessions that a kill left active and removes those past retention. */
export function recoverSessions(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const sessions: Record<string, Session | null> = {};
    for (const session of selectSessions(getState())) {
      if (isPastRetention(session, clock.now())) sessions[session.id] = null;
      else if (session.state === 'active') sessions[session.id] = pauseSession(session);
    }
    if (Object.keys(sessions).length > 0) dispatch(saveAndQueueRecords({ sessions }));
  };
}

export function recordStudyTime(sessionId: string, itemId: string, elapsedMs: number): AppThunk {
  return (dispatch, getState, { deviceId }) => {
    const session = selectSession(getState(), sessionId);
    if (!session || elapsedMs <= 0) return;
    const updatedSession = addStudyTime(session, itemId, elapsedMs);
    const studySeconds = getStudySeconds(updatedSession) - getStudySeconds(session);
    dispatch(
      saveAndQueueRecords({
        sessions: { [sessionId]: updatedSession },
        stats: { [MAIN_ID]: addTotals(selectStats(getState()), deviceId, { studySeconds }) },
      }),
    );
  };
}
