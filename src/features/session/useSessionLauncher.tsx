import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { selectResumableSessions } from '../../application/selectors/sessions';
import { startSession } from '../../application/sessionThunks';
import type { Session, SessionPlan } from '../../domain/session';
import { DiscardSheet } from './DiscardSheet';
import { useOpenSession, type OpenMethod } from './useOpenSession';

type SessionLauncher = Readonly<{
  /** Starts and opens `plan`, after asking about a paused session of the same kind. */
  launchSession(plan: SessionPlan): void;
  /** Render this in the screen. */
  discardSheet: ReactNode;
}>;

export function useSessionLauncher(method?: OpenMethod): SessionLauncher {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const openSession = useOpenSession(method);
  const resumableSessions = useAppSelector(selectResumableSessions);
  const [conflict, setConflict] = useState<{ plan: SessionPlan; pausedSession: Session } | null>(
    null,
  );

  function startPlan(plan: SessionPlan): void {
    setConflict(null);
    if (!navigation.isFocused()) return;
    const session = dispatch(startSession(plan));
    if (session) openSession(session);
  }

  function resumeSession(session: Session): void {
    setConflict(null);
    openSession(session);
  }

  function launchSession(plan: SessionPlan): void {
    // After the first tap of a double tap, the session's screen has the focus.
    if (!navigation.isFocused()) return;
    const pausedSession = resumableSessions.find(({ kind }) => kind === plan.kind);
    if (pausedSession) setConflict({ plan, pausedSession });
    else startPlan(plan);
  }

  const discardSheet = conflict && (
    <DiscardSheet
      pausedSession={conflict.pausedSession}
      onDiscard={() => startPlan(conflict.plan)}
      onResume={() => resumeSession(conflict.pausedSession)}
      onClose={() => setConflict(null)}
    />
  );
  return { launchSession, discardSheet };
}
