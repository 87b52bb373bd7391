import { useEffect, type ReactNode } from 'react';

import { CloseHeader } from '../../components/headers';
import { Screen } from '../../components/Screen';
import type { StackScreenProps } from '../../navigation/routes';
import { BlockedSession } from '../session/BlockedSession';
import { usePauseOnLeave } from '../session/usePauseOnLeave';
import { useRouteSession } from '../session/useRouteSession';
import { useSessionStep } from '../session/useSessionStep';
import { QuizHeader } from './QuizHeader';
import { QuizQuestion } from './QuizQuestion';

export function QuizScreen({ navigation, route }: StackScreenProps<'Quiz'>): ReactNode {
  const { sessionId } = route.params;
  const session = useRouteSession(sessionId);
  const { step, advanceStep } = useSessionStep(sessionId);
  usePauseOnLeave(sessionId);

  useEffect(() => {
    if (step.type === 'complete') navigation.replace('Summary', { sessionId });
  }, [navigation, sessionId, step.type]);

  function showNextStep(): void {
    advanceStep(sessionId);
  }

  if (!session || step.type !== 'item') {
    const progress = session && { value: session.answers.length, total: session.itemIds.length };
    return (
      <Screen header={<CloseHeader onClose={navigation.goBack} progress={progress} />}>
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
      header={
        <QuizHeader sessionId={sessionId} questionId={step.itemId} onClose={navigation.goBack} />
      }
    >
      <QuizQuestion sessionId={sessionId} currentId={step.itemId} onNext={showNextStep} />
    </Screen>
  );
}
