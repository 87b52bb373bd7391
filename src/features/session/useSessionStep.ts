import { useEffect, useState } from 'react';

import { useAppDispatch, useAppStore } from '../../application/hooks';
import { selectNextStep } from '../../application/selectors/sessionSteps';
import { advanceSession } from '../../application/sessionThunks';
import type { SessionStep } from '../../domain/sessionStep';

type SessionStepState = Readonly<{
  step: SessionStep;
  advanceStep: (sessionId: string) => SessionStep;
}>;

/** Resumes a session. The step is local state, so that a synced change never swaps the item on screen. */
export function useSessionStep(initialSessionId: string): SessionStepState {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const [step, setStep] = useState(() => selectNextStep(store.getState(), initialSessionId));
  useEffect(() => {
    dispatch(advanceSession(initialSessionId));
  }, [dispatch, initialSessionId]);

  function advanceStep(sessionId: string): SessionStep {
    const nextStep = dispatch(advanceSession(sessionId));
    setStep(nextStep);
    return nextStep;
  }

  return { step, advanceStep };
}
