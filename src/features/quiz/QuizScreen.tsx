import { useEffect, useState, type ReactNode } from 'react';

import { useAppDispatch, useAppStore } from '../../application/hooks';
import { advanceSession, selectNextStep } from '../../application/sessionThunks';
import { CloseHeader } from '../../components/headers';
import { Screen } from '../../components/Screen';
import type { SessionStep } from '../../domain/sessionStep';
import type { StackScreenProps } from '../../navigation/routes';
import { BlockedSession } from '../session/BlockedSession';
import { usePauseOnLeave } from '../session/usePauseOnLeave';
import { useRouteSession } from '../session/useRouteSession';
import { QuizHeader } from './QuizHeader';
import { QuizQuestion } from './QuizQuestion';

export function QuizScreen({ navigation, route }: StackScreenProps<'Quiz'>): ReactNode {
  const { sessionId } = route.params;
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const session = useRouteSession(sessionId);
  // The step is local state, so that a synced change never swaps the question on screen.
  const [step, setStep] = useState<SessionStep>(() => selectNextStep(store.getState(), sessionId));
  usePauseOnLeave(sessionId);

  useEffect(() => {
    dispatch(advanceSession(sessionId));
  }, [dispatch, sessionId]);
  useEffect(() => {
    if (step.type === 'complete') navigation.replace('Summary', { sessionId });
  }, [navigation, sessionId, step.type]);

  function showNextStep(): void {
    setStep(dispatch(advanceSession(sessionId)));
  }

  if (!session || step.type !== 'item') {
    return (
      <Screen header={<CloseHeader onClose={navigation.goBack} />}>
        {step.type === 'blocked' && (
          <BlockedSession itemKind="question" onUnlock={showNextStep} onClose={navigation.goBack} />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      scrollable={false}
      insetBottom={false}
      header={<QuizHeader session={session} questionId={step.itemId} onClose={navigation.goBack} />}
    >
      <QuizQuestion
        key={step.itemId}
        session={session}
        questionId={step.itemId}
        onNext={showNextStep}
      />
    </Screen>
  );
}
