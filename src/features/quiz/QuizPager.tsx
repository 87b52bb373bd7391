import type { ReactNode } from 'react';

import { useAppSelector } from '../../application/hooks';
import { selectUpcomingItemId } from '../../application/selectors/sessionSteps';
import { QuestionPager } from '../../components/question/QuestionPager';
import { QuizQuestion } from './QuizQuestion';

type QuizPagerProps = Readonly<{ sessionId: string; currentId: string; onNext: () => void }>;

export function QuizPager({ sessionId, currentId, onNext }: QuizPagerProps): ReactNode {
  const upcomingId = useAppSelector((state) => selectUpcomingItemId(state, sessionId, currentId));
  return (
    <QuestionPager
      currentId={currentId}
      upcomingId={upcomingId}
      renderQuestion={(questionId) => (
        <QuizQuestion sessionId={sessionId} questionId={questionId} onNext={onNext} />
      )}
    />
  );
}
