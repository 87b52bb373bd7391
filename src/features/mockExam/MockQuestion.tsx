import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useAppDispatch } from '../../application/hooks';
import { chooseMockAnswer, toggleMockFlag } from '../../application/mockExamThunks';
import type { MockItem } from '../../application/selectors/mockExam';
import { Button } from '../../components/Button';
import { FadeInView } from '../../components/FadeInView';
import { AnswerPanel } from '../../components/question/AnswerPanel';
import { ChoiceList } from '../../components/question/ChoiceList';
import { QuestionStem } from '../../components/question/QuestionStem';
import { Row } from '../../components/Row';
import { screenStyles } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useTapGuard } from '../../components/useTapGuard';
import { useLanguage, useTranslation } from '../../locales/hooks';
import { spacing } from '../../theme/tokens';
import { useStudyTimer } from '../session/useStudyTimer';
import { FlagButton } from './FlagButton';

type MockQuestionProps = Readonly<{
  sessionId: string;
  item: MockItem;
  previousId: string | undefined;
  nextId: string | undefined;
  onShowQuestion: (questionId: string) => void;
  onFinish: () => void;
}>;

export function MockQuestion({
  sessionId,
  item,
  previousId,
  nextId,
  onShowQuestion,
  onFinish,
}: MockQuestionProps): ReactNode {
  const { question, position, choiceOrder, answer, flagged } = item;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const flushStudyTime = useStudyTimer(sessionId, question.id);
  const guardTap = useTapGuard();
  const title = t('mockExam.question.title', { position });
  useAnnouncement(`${title}. ${question.stem[useLanguage()]}`);

  function chooseAnswer(choiceIndex: number): void {
    flushStudyTime();
    dispatch(chooseMockAnswer(sessionId, question.id, choiceIndex));
  }

  return (
    <>
      <ScrollView contentContainerStyle={screenStyles.content}>
        <Row spread style={styles.titleRow}>
          <SectionLabel>{title}</SectionLabel>
          <FlagButton
            flagged={flagged}
            onToggle={() => dispatch(toggleMockFlag(sessionId, question.id))}
          />
        </Row>
        <FadeInView style={styles.stem}>
          <QuestionStem question={question} />
        </FadeInView>
      </ScrollView>
      <AnswerPanel
        choices={
          <ChoiceList
            question={question}
            order={choiceOrder}
            chosen={answer?.chosen}
            revealed={false}
            onChoose={(choiceIndex) => guardTap(() => chooseAnswer(choiceIndex))}
          />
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

const styles = StyleSheet.create({
  titleRow: { marginTop: spacing.sm },
  stem: { gap: spacing.md },
});
