import { memo, useDeferredValue, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { FadeInView } from '../../components/FadeInView';
import { Prerender } from '../../components/Prerender';
import { useIsUpcomingQuestion } from '../../components/question/QuestionPager';
import { QuestionStem } from '../../components/question/QuestionStem';
import { screenStyles } from '../../components/Screen';
import type { Question } from '../../content/types';
import { spacing } from '../../theme/tokens';
import { QuestionTopic } from '../session/QuestionTopic';
import { FeedbackCard } from './FeedbackCard';
import { RecallHint } from './RecallHint';
import { useSessionAnswer } from './useSessionAnswer';

type QuizBodyProps = Readonly<{ sessionId: string; question: Question; answerShown: boolean }>;

/** The scrolling part of a question: its stem and, once the answer is revealed, its feedback. */
export const QuizBody = memo(function QuizBody({
  sessionId,
  question,
  answerShown,
}: QuizBodyProps): ReactNode {
  const reducedMotion = useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const upcoming = useIsUpcomingQuestion();
  // The marks on the choices do not wait for the layout of the feedback.
  const answer = useDeferredValue(useSessionAnswer(sessionId, question.id));
  const revealed = answerShown || answer !== undefined;

  function scrollToFeedback({ nativeEvent }: LayoutChangeEvent): void {
    if (!revealed) return;
    scrollView.current?.scrollTo({
      y: nativeEvent.layout.y - spacing.md,
      animated: !reducedMotion,
    });
  }

  return (
    <ScrollView ref={scrollView} contentContainerStyle={[screenStyles.content, styles.content]}>
      <FadeInView style={styles.stem}>
        <QuestionTopic question={question} />
        <QuestionStem question={question} revealed={revealed} />
      </FadeInView>
      {!revealed && question.type === 'recall' && <RecallHint />}
      {!upcoming && (
        <FadeInView hidden={!revealed} onLayout={scrollToFeedback}>
          <Prerender until={revealed}>
            <FeedbackCard question={question} answer={answer} />
          </Prerender>
        </FadeInView>
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.lg },
  stem: { gap: spacing.md },
});
