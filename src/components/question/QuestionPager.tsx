import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import { Activity, createContext, useContext, useDeferredValue, type ReactNode } from 'react';

const IsUpcomingQuestionContext = createContext(false);

type QuestionPagerProps = Readonly<{
  currentId: string;
  upcomingId: string | undefined;
  renderQuestion: (questionId: string) => ReactNode;
}>;

/** Shows the current question, and renders the upcoming one in idle time, hidden and without effects. */
export function QuestionPager({
  currentId,
  upcomingId,
  renderQuestion,
}: QuestionPagerProps): ReactNode {
  // The frame that responds to a tap only swaps the visible question. A second render does the rest.
  const deferredCurrentId = useDeferredValue(currentId);
  const deferredUpcomingId = useDeferredValue(upcomingId);
  const mountedIds = uniq(compact([deferredCurrentId, deferredUpcomingId, currentId]));

  return mountedIds.map((questionId) => (
    <Activity key={questionId} mode={questionId === currentId ? 'visible' : 'hidden'}>
      <IsUpcomingQuestionContext value={questionId !== deferredCurrentId}>
        {renderQuestion(questionId)}
      </IsUpcomingQuestionContext>
    </Activity>
  ));
}

/**
 * True until the pager's second render after the question is shown. Until then a question omits its
 * test ids, which are unique, and what it would prerender itself.
 */
export function useIsUpcomingQuestion(): boolean {
  return useContext(IsUpcomingQuestionContext);
}
