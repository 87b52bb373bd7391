import { memo, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { revealItem, submitAnswer } from '../../application/answerThunks';
import { useAppDispatch, useAppSelector, useAppStore } from '../../application/hooks';
import { selectCatalog } from '../../application/selectors/records';
import { selectSessionAnswer } from '../../application/selectors/sessions';
import { FadeInView } from '../../components/FadeInView';
import { playGradeHaptic } from '../../components/haptics';
import { AnswerPanel } from '../../components/question/AnswerPanel';
import { QuestionStem } from '../../components/question/QuestionStem';
import { screenStyles } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { SessionAnswer } from '../../domain/session';
import { useLanguage } from '../../locales/hooks';
import { spacing } from '../../theme/tokens';
import { QuestionTopic } from '../session/QuestionTopic';
import { useStudyTimer } from '../session/useStudyTimer';
import { QuizButtons } from './QuizButtons';
import { QuizChoices } from './QuizChoices';
import { QuizFeedback } from './QuizFeedback';

type QuizQuestionProps = Readonly<{ sessionId: string; questionId: string; onNext: () => void }>;

export const QuizQuestion = memo(function QuizQuestion({
  sessionId,
  questionId,
  onNext,
}: QuizQuestionProps): ReactNode {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const question = useAppSelector(selectCatalog).getQuestion(questionId);
  const flushStudyTime = useStudyTimer(sessionId, questionId);
  const reducedMotion = useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const [answerShown, setAnswerShown] = useState(false);
  useAnnouncement(question.stem[useLanguage()]);

  function showAnswer(): void {
    const outcome = dispatch(revealItem(questionId));
    if (outcome === 'blocked') onNext();
    if (outcome === 'saved') setAnswerShown(true);
  }

  function gradeAnswer(chosen: SessionAnswer['chosen']): void {
    flushStudyTime();
    const outcome = dispatch(submitAnswer(sessionId, questionId, chosen));
    if (outcome === 'blocked') onNext();
    const savedAnswer = selectSessionAnswer(store.getState(), sessionId, questionId);
    if (outcome !== 'saved' || !savedAnswer) return;
    playGradeHaptic(savedAnswer.correct);
    // The learner has read a recall explanation before grading, so only mastery needs a stop.
    if (question.type === 'recall' && !savedAnswer.newlyMastered) onNext();
  }

  function scrollToFeedback({ nativeEvent }: LayoutChangeEvent): void {
    scrollView.current?.scrollTo({
      y: nativeEvent.layout.y - spacing.md,
      animated: !reducedMotion,
    });
  }

  return (
    <>
      <ScrollView ref={scrollView} contentContainerStyle={[screenStyles.content, styles.content]}>
        <FadeInView style={styles.stem}>
          <QuestionTopic question={question} />
          <QuestionStem question={question} />
        </FadeInView>
        <QuizFeedback
          sessionId={sessionId}
          question={question}
          answerShown={answerShown}
          onLayout={scrollToFeedback}
        />
      </ScrollView>
      <AnswerPanel
        choices={
          question.type === 'choice' && (
            <QuizChoices sessionId={sessionId} question={question} onChoose={gradeAnswer} />
          )
        }
      >
        <QuizButtons
          sessionId={sessionId}
          question={question}
          answerShown={answerShown}
          onShowAnswer={showAnswer}
          onAnswer={gradeAnswer}
          onNext={onNext}
        />
      </AnswerPanel>
    </>
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.lg },
  stem: { gap: spacing.md },
});
