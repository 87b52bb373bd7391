import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useAppDispatch } from '../../application/hooks';
import { toggleMockFlag } from '../../application/mockExamThunks';
import type { MockItem } from '../../application/selectors/mockExam';
import { FadeInView } from '../../components/FadeInView';
import { QuestionStem } from '../../components/question/QuestionStem';
import { Row } from '../../components/Row';
import { screenStyles } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useLanguage, useTranslation } from '../../locales/hooks';
import { spacing } from '../../theme/tokens';
import { FlagButton } from './FlagButton';

type MockBodyProps = Pick<MockItem, 'question' | 'position' | 'flagged'> &
  Readonly<{ sessionId: string }>;

/** The scrolling part of an exam question: its number, flag and stem. */
export const MockBody = memo(function MockBody({
  sessionId,
  question,
  position,
  flagged,
}: MockBodyProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const title = t('mockExam.question.title', { position });
  useAnnouncement(`${title}. ${question.stem[useLanguage()]}`);

  return (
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
  );
});

const styles = StyleSheet.create({
  titleRow: { marginTop: spacing.sm },
  stem: { gap: spacing.md },
});
