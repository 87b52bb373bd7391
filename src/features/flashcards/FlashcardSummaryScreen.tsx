import type { ReactNode } from 'react';

import type { StackScreenProps } from '../../navigation/routes';
import { useRouteSession } from '../session/useRouteSession';
import { FlashcardSummary } from './FlashcardSummary';

export function FlashcardSummaryScreen({ route }: StackScreenProps<'FlashcardSummary'>): ReactNode {
  const session = useRouteSession(route.params.sessionId);
  return session && <FlashcardSummary session={session} />;
}
