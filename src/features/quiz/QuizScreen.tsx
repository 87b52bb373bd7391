import { useEffect, type ReactNode } from 'react';

import { useAppSelector } from '../../application/hooks';
import { selectCatalog } from '../../application/selectors/records';
import { CloseHeader } from '../../components/headers';
import { Screen } from '../../components/Screen';
import { getSessionCounts } from '../../domain/sessionStep';
import type { StackScreenProps } from '../../navigation/routes';
import { BlockedSession } from '../session/BlockedSession';
import { usePauseOnLeave } from '../session/usePauseOnLeave';
import { useRouteSession } from '../session/useRouteSession';
import { useSessionStep } from '../session/useSessionStep';
import { QuizHeader } from './QuizHeader';
import { QuizQuestion } from './QuizQuestion';

export function QuizScreen({ navigation, route }: StackScreenProps<'Quiz'>): ReactNode {
  const { sessionId } = route.params;
  const { hasItem } = useAppSelector(selectCatalog);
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
    const counts = session && getSessionCounts(session, hasItem);
    const progress = counts && { value: counts.answeredCount, total: counts.totalCount };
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
