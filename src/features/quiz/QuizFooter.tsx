import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { AnswerPanel } from '../../components/question/AnswerPanel';
import { ChoiceList } from '../../components/question/ChoiceList';
import { useTapGuard } from '../../components/useTapGuard';
import type { Question } from '../../content/types';
import type { SessionAnswer } from '../../domain/session';
import { useTranslation } from '../../locales/hooks';

type QuizFooterProps = Readonly<{
  question: Question;
  choiceOrder: readonly number[] | undefined;
  revealed: boolean;
  answer: SessionAnswer | undefined;
  onShowAnswer: () => void;
  onAnswer: (chosen: SessionAnswer['chosen']) => void;
  onNext: () => void;
}>;

export function QuizFooter({
  question,
  choiceOrder,
  revealed,
  answer,
  onShowAnswer,
  onAnswer,
  onNext,
}: QuizFooterProps): ReactNode {
  const { t } = useTranslation();
  const guardTap = useTapGuard(`${question.id}/${revealed}/${answer !== undefined}`);
  const chooseAnswer = (chosen: SessionAnswer['chosen']): void => guardTap(() => onAnswer(chosen));

  function renderButtons(): ReactNode {
    if (answer) return <Button flex label={t('quiz.next')} onPress={() => guardTap(onNext)} />;
    if (question.type === 'choice') {
      return (
        <Button flex variant="text" label={t('quiz.notSure')} onPress={() => chooseAnswer(false)} />
      );
    }
    if (!revealed)
      return <Button flex label={t('quiz.showAnswer')} onPress={() => guardTap(onShowAnswer)} />;
    return (
      <>
        <Button
          flex
          variant="tonal"
          label={t('quiz.didNotKnow')}
          onPress={() => chooseAnswer(false)}
        />
        <Button flex label={t('quiz.knewIt')} onPress={() => chooseAnswer(true)} />
      </>
    );
  }

  return (
    <AnswerPanel
      questionId={question.id}
      choices={
        question.type === 'choice' && (
          <ChoiceList
            question={question}
            order={choiceOrder}
            chosen={answer?.chosen}
            revealed={revealed}
            onChoose={chooseAnswer}
          />
        )
      }
    >
      {renderButtons()}
    </AnswerPanel>
  );
}
