import { createSelector } from '@reduxjs/toolkit';
import { orderBy } from 'es-toolkit/array/orderBy';

import {
  findAnswer,
  isDraft,
  type Session,
  type SessionAnswer,
  type SessionKind,
} from '../../domain/session';
import type { RootState } from '../store';

export function selectSession(state: RootState, sessionId: string): Session | undefined {
  return state.records.sessions.get(sessionId);
}

export const selectSessions = createSelector(
  [(state: RootState) => state.records.sessions],
  (sessionById): Session[] => sessionById.valueSeq().toArray(),
);

/** A running mock exam first, then the most recently answered. */
export const selectUnfinishedSessions = createSelector([selectSessions], (sessions): Session[] =>
  orderBy(
    sessions.filter(({ state }) => state !== 'finished'),
    [({ kind }) => kind === 'mock', 'updatedAt'],
    ['desc', 'desc'],
  ),
);

export function selectUnfinishedSession(state: RootState, kind: SessionKind): Session | undefined {
  return selectUnfinishedSessions(state).find((session) => session.kind === kind);
}

/** The unfinished sessions except drafts, which hold nothing to resume. */
export const selectResumableSessions = createSelector(
  [selectUnfinishedSessions],
  (sessions): Session[] => sessions.filter((session) => !isDraft(session)),
);

export function selectResumableSession(state: RootState, kind: SessionKind): Session | undefined {
  return selectResumableSessions(state).find((session) => session.kind === kind);
}

export function selectSessionAnswer(
  state: RootState,
  sessionId: string,
  itemId: string,
): SessionAnswer | undefined {
  const session = selectSession(state, sessionId);
  return session && findAnswer(session, itemId);
}
