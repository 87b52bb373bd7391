import { useEffect, type ReactNode } from 'react';

import { isMockSession } from '../../domain/mockExam';
import type { StackScreenProps } from '../../navigation/routes';
import { useRouteSession } from '../session/useRouteSession';
import { RunningExam } from './RunningExam';

/** The result replaces this screen once the exam is scored: by submission, expiry or a sync. */
export function MockExamScreen({ navigation, route }: StackScreenProps<'MockExam'>): ReactNode {
  const { sessionId } = route.params;
  const session = useRouteSession(sessionId);
  const scored = Boolean(session?.result);
  useEffect(() => {
    if (scored) navigation.replace('MockResult', { sessionId });
  }, [navigation, scored, sessionId]);

  if (scored || !isMockSession(session)) return null;
  return <RunningExam session={session} onClose={navigation.goBack} />;
}
