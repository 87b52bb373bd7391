import { useDeferredValue, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { FadeInView } from '../../components/FadeInView';
import { Prerender } from '../../components/Prerender';
import { useIsUpcomingQuestion } from '../../components/question/QuestionPager';
import type { Question } from '../../content/types';
import { FeedbackCard } from './FeedbackCard';
import { RecallHint } from './RecallHint';
import { useSessionAnswer } from './useSessionAnswer';

type QuizFeedbackProps = Readonly<{
  sessionId: string;
  question: Question;
  answerShown: boolean;
  onLayout: ViewProps['onLayout'];
}>;

/** Prerenders the feedback card while the learner reads the question, and fades it in afterward. */
export function QuizFeedback({
  sessionId,
  question,
  answerShown,
  onLayout,
}: QuizFeedbackProps): ReactNode {
  // The marks on the choices do not wait for the layout of the card.
  const answer = useDeferredValue(useSessionAnswer(sessionId, question.id));
  const revealed = answerShown || answer !== undefined;
  const upcoming = useIsUpcomingQuestion();

  return (
    <>
      {!revealed && question.type === 'recall' && <RecallHint />}
      {!upcoming && (
        <Prerender until={revealed}>
          <FadeInView onLayout={revealed ? onLayout : undefined}>
            <FeedbackCard question={question} answer={answer} />
          </FadeInView>
        </Prerender>
      )}
    </>
  );
}
