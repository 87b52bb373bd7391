import type { ReactNode } from 'react';

import { useAppSelector } from '../../application/hooks';
import { selectSession } from '../../application/selectors/sessions';
import { ChoiceList } from '../../components/question/ChoiceList';
import { useTapGuard } from '../../components/useTapGuard';
import type { ChoiceQuestion } from '../../content/types';
import { useSessionAnswer } from './useSessionAnswer';

type QuizChoicesProps = Readonly<{
  sessionId: string;
  question: ChoiceQuestion;
  onChoose: (choiceIndex: number) => void;
}>;

export function QuizChoices({ sessionId, question, onChoose }: QuizChoicesProps): ReactNode {
  const answer = useSessionAnswer(sessionId, question.id);
  const order = useAppSelector(
    (state) => selectSession(state, sessionId)?.choiceOrders[question.id],
  );
  const guardTap = useTapGuard();
  return (
    <ChoiceList
      question={question}
      order={order}
      chosen={answer?.chosen}
      revealed={answer !== undefined}
      onChoose={(choiceIndex) => guardTap(() => onChoose(choiceIndex))}
    />
  );
}
