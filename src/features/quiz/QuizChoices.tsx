import type { ReactNode } from 'react';

import { useAppSelector } from '../../application/hooks';
import { selectSession } from '../../application/selectors/sessions';
import { PinnedChoices } from '../../components/question/PinnedChoices';
import type { ChoiceQuestion } from '../../content/types';
import { useSessionAnswer } from './useSessionAnswer';

type QuizChoicesProps = Readonly<{
  sessionId: string;
  question: ChoiceQuestion;
  onChoose: (question: ChoiceQuestion, choiceIndex: number) => void;
}>;

export function QuizChoices({ sessionId, question, onChoose }: QuizChoicesProps): ReactNode {
  const answer = useSessionAnswer(sessionId, question.id);
  const order = useAppSelector(
    (state) => selectSession(state, sessionId)?.choiceOrders[question.id],
  );
  return (
    <PinnedChoices
      question={question}
      order={order}
      chosen={answer?.chosen}
      revealed={answer !== undefined}
      onChoose={onChoose}
    />
  );
}
