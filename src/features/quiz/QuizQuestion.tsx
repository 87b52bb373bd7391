import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { revealItem, submitAnswer } from '../../application/answerThunks';
import { useAppDispatch, useAppSelector, useAppStore } from '../../application/hooks';
import { selectCatalog } from '../../application/selectors/records';
import { selectSessionAnswer } from '../../application/selectors/sessions';
import { FadeInView } from '../../components/FadeInView';
import { playGradeHaptic } from '../../components/haptics';
import { QuestionStem } from '../../components/question/QuestionStem';
import { screenStyles } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { findAnswer, type Session, type SessionAnswer } from '../../domain/session';
import { useLanguage } from '../../locales/hooks';
import { spacing } from '../../theme/tokens';
import { QuestionTopic } from '../session/QuestionTopic';
import { useStudyTimer } from '../session/useStudyTimer';
import { FeedbackCard } from './FeedbackCard';
import { QuizFooter } from './QuizFooter';
import { RecallHint } from './RecallHint';

type QuizQuestionProps = Readonly<{ session: Session; questionId: string; onNext: () => void }>;

export function QuizQuestion({ session, questionId, onNext }: QuizQuestionProps): ReactNode {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const question = useAppSelector(selectCatalog).getQuestion(questionId);
  const flushStudyTime = useStudyTimer(session.id, questionId);
  const reducedMotion = useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const [revealedId, setRevealedId] = useState<string | null>(null);
  const answer = findAnswer(session, questionId);
  const revealed = revealedId === questionId || answer !== undefined;
  useAnnouncement(question.stem[useLanguage()]);

  function showAnswer(): void {
    const outcome = dispatch(revealItem(questionId));
    if (outcome === 'blocked') onNext();
    if (outcome === 'saved') setRevealedId(questionId);
  }

  function gradeAnswer(chosen: SessionAnswer['chosen']): void {
    flushStudyTime();
    const outcome = dispatch(submitAnswer(session.id, questionId, chosen));
    if (outcome === 'blocked') onNext();
    const savedAnswer = selectSessionAnswer(store.getState(), session.id, questionId);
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
      <ScrollView
        key={questionId}
        ref={scrollView}
        contentContainerStyle={[screenStyles.content, styles.content]}
      >
        <FadeInView style={styles.stem}>
          <QuestionTopic question={question} />
          <QuestionStem question={question} deferFigure />
        </FadeInView>
        {revealed && (
          <FadeInView onLayout={scrollToFeedback}>
            <FeedbackCard question={question} answer={answer} />
          </FadeInView>
        )}
        {!revealed && question.type === 'recall' && <RecallHint />}
      </ScrollView>
      <QuizFooter
        question={question}
        choiceOrder={session.choiceOrders[questionId]}
        revealed={revealed}
        answer={answer}
        onShowAnswer={showAnswer}
        onAnswer={gradeAnswer}
        onNext={onNext}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.lg },
  stem: { gap: spacing.md },
});
