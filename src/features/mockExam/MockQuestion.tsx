import { keyBy } from 'es-toolkit/array/keyBy';
import type { ReactNode } from 'react';

import { useAppDispatch } from '../../application/hooks';
import { chooseMockAnswer } from '../../application/mockExamThunks';
import type { MockItem } from '../../application/selectors/mockExam';
import { Button } from '../../components/Button';
import { AnswerPanel } from '../../components/question/AnswerPanel';
import { PinnedChoices } from '../../components/question/PinnedChoices';
import { QuestionPager } from '../../components/question/QuestionPager';
import { useTapGuard } from '../../components/useTapGuard';
import type { ChoiceQuestion } from '../../content/types';
import { useTranslation } from '../../locales/hooks';
import { useStudyTimer } from '../session/useStudyTimer';
import { MockBody } from './MockBody';

type MockQuestionProps = Readonly<{
  sessionId: string;
  items: readonly MockItem[];
  currentId: string;
  onShowQuestion: (questionId: string) => void;
  onFinish: () => void;
}>;

export function MockQuestion({
  sessionId,
  items,
  currentId,
  onShowQuestion,
  onFinish,
}: MockQuestionProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const flushStudyTime = useStudyTimer(sessionId, currentId);
  const guardTap = useTapGuard(currentId);
  const itemById = keyBy(items, ({ question }) => question.id);
  const index = items.findIndex(({ question }) => question.id === currentId);
  const previousId = items[index - 1]?.question.id;
  const nextId = items[index + 1]?.question.id;

  function chooseAnswer(question: ChoiceQuestion, choiceIndex: number): void {
    flushStudyTime();
    dispatch(chooseMockAnswer(sessionId, question.id, choiceIndex));
  }

  function renderBody(questionId: string): ReactNode {
    const item = itemById[questionId];
    return (
      item && (
        <MockBody
          sessionId={sessionId}
          question={item.question}
          position={item.position}
          flagged={item.flagged}
        />
      )
    );
  }

  function renderChoices(questionId: string): ReactNode {
    const item = itemById[questionId];
    return (
      item && (
        <PinnedChoices
          question={item.question}
          order={item.choiceOrder}
          chosen={item.answer?.chosen}
          revealed={false}
          onChoose={chooseAnswer}
        />
      )
    );
  }

  return (
    <>
      <QuestionPager currentId={currentId} upcomingId={nextId} renderQuestion={renderBody} />
      <AnswerPanel
        choices={
          <QuestionPager currentId={currentId} upcomingId={nextId} renderQuestion={renderChoices} />
        }
      >
        <Button
          flex
          variant="tonal"
          label={t('mockExam.question.previous')}
          disabled={!previousId}
          onPress={() => previousId && guardTap(() => onShowQuestion(previousId))}
        />
        {nextId ? (
          <Button
            flex
            label={t('quiz.next')}
            onPress={() => guardTap(() => onShowQuestion(nextId))}
          />
        ) : (
          <Button flex label={t('mockExam.question.finish')} onPress={() => guardTap(onFinish)} />
        )}
      </AnswerPanel>
    </>
  );
}
