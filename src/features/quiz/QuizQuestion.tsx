import { useState, type ReactNode } from 'react';

import { revealItem, submitAnswer } from '../../application/answerThunks';
import { useAppDispatch, useAppSelector, useAppStore } from '../../application/hooks';
import { selectCatalog } from '../../application/selectors/records';
import { selectSessionAnswer } from '../../application/selectors/sessions';
import { selectUpcomingItemId } from '../../application/selectors/sessionSteps';
import { playGradeHaptic } from '../../components/haptics';
import { AnswerPanel } from '../../components/question/AnswerPanel';
import { QuestionPager } from '../../components/question/QuestionPager';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { Question } from '../../content/types';
import type { SessionAnswer } from '../../domain/session';
import { useLanguage } from '../../locales/hooks';
import { useStudyTimer } from '../session/useStudyTimer';
import { QuizBody } from './QuizBody';
import { QuizButtons } from './QuizButtons';
import { QuizChoices } from './QuizChoices';

type QuizQuestionProps = Readonly<{ sessionId: string; currentId: string; onNext: () => void }>;

export function QuizQuestion({ sessionId, currentId, onNext }: QuizQuestionProps): ReactNode {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { getQuestion } = useAppSelector(selectCatalog);
  const upcomingId = useAppSelector((state) => selectUpcomingItemId(state, sessionId, currentId));
  const flushStudyTime = useStudyTimer(sessionId, currentId);
  const [answerShownId, setAnswerShownId] = useState<string | null>(null);
  const currentQuestion = getQuestion(currentId);
  useAnnouncement(currentQuestion.stem[useLanguage()]);

  function showAnswer(): void {
    const outcome = dispatch(revealItem(currentId));
    if (outcome === 'blocked') onNext();
    if (outcome === 'saved') setAnswerShownId(currentId);
  }

  function gradeAnswer(question: Question, chosen: SessionAnswer['chosen']): void {
    flushStudyTime();
    const outcome = dispatch(submitAnswer(sessionId, question.id, chosen));
    if (outcome === 'blocked') onNext();
    const savedAnswer = selectSessionAnswer(store.getState(), sessionId, question.id);
    if (outcome !== 'saved' || !savedAnswer) return;
    playGradeHaptic(savedAnswer.correct);
    // The learner has read a recall explanation before grading, so only mastery needs a stop.
    if (question.type === 'recall' && !savedAnswer.newlyMastered) onNext();
  }

  function renderBody(questionId: string): ReactNode {
    return (
      <QuizBody
        sessionId={sessionId}
        question={getQuestion(questionId)}
        answerShown={questionId === answerShownId}
      />
    );
  }

  function renderChoices(questionId: string): ReactNode {
    const question = getQuestion(questionId);
    if (question.type !== 'choice') return null;
    return <QuizChoices sessionId={sessionId} question={question} onChoose={gradeAnswer} />;
  }

  return (
    <>
      <QuestionPager currentId={currentId} upcomingId={upcomingId} renderQuestion={renderBody} />
      <AnswerPanel
        choices={
          <QuestionPager
            currentId={currentId}
            upcomingId={upcomingId}
            renderQuestion={renderChoices}
          />
        }
      >
        <QuizButtons
          sessionId={sessionId}
          question={currentQuestion}
          answerShown={currentId === answerShownId}
          onShowAnswer={showAnswer}
          onAnswer={(known) => gradeAnswer(currentQuestion, known)}
          onNext={onNext}
        />
      </AnswerPanel>
    </>
  );
}
