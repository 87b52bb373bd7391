import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { useTapGuard } from '../../components/useTapGuard';
import type { Question } from '../../content/types';
import { useTranslation } from '../../locales/hooks';
import { useSessionAnswer } from './useSessionAnswer';

type QuizButtonsProps = Readonly<{
  sessionId: string;
  question: Question;
  answerShown: boolean;
  onShowAnswer: () => void;
  onAnswer: (known: boolean) => void;
  onNext: () => void;
}>;

export function QuizButtons({
  sessionId,
  question,
  answerShown,
  onShowAnswer,
  onAnswer,
  onNext,
}: QuizButtonsProps): ReactNode {
  const { t } = useTranslation();
  const answered = useSessionAnswer(sessionId, question.id) !== undefined;
  const guardTap = useTapGuard(`${question.id}/${answerShown}/${answered}`);
  const chooseAnswer = (known: boolean): void => guardTap(() => onAnswer(known));

  if (answered) return <Button flex label={t('quiz.next')} onPress={() => guardTap(onNext)} />;
  if (question.type === 'choice') {
    return (
      <Button flex variant="text" label={t('quiz.notSure')} onPress={() => chooseAnswer(false)} />
    );
  }
  if (!answerShown) {
    return <Button flex label={t('quiz.showAnswer')} onPress={() => guardTap(onShowAnswer)} />;
  }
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
