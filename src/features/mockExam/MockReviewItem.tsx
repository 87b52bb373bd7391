import Flag from 'lucide-react-native/icons/flag';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { MockItem } from '../../application/selectors/mockExam';
import { CorrectIcon } from '../../components/CorrectIcon';
import { Note } from '../../components/Note';
import { Pill } from '../../components/Pill';
import { ChoiceList } from '../../components/question/ChoiceList';
import { Explanation } from '../../components/question/Explanation';
import { QuestionStem } from '../../components/question/QuestionStem';
import { Row } from '../../components/Row';
import { screenStyles } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { getMockOutcome } from '../../domain/mockItems';
import { useTranslation } from '../../locales/hooks';
import { createStylesHook } from '../../theme/createStylesHook';
import { spacing } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { ReportButton } from '../report/ReportButton';
import { BookmarkButton } from '../session/BookmarkButton';
import { QuestionTopic } from '../session/QuestionTopic';

const OUTCOME_APPEARANCES = {
  correct: { color: 'success', icon: CorrectIcon },
  wrong: { color: 'error', icon: X },
  blank: { color: 'warning', icon: Minus },
} as const;

/** Spans the window, because `ChoiceList` chooses its columns for the full content width. */
export const MockReviewItem = memo(function MockReviewItem({
  item,
}: Readonly<{ item: MockItem }>): ReactNode {
  const { question, position, choiceOrder, answer, flagged, revised } = item;
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const outcome = getMockOutcome(item);
  return (
    <View style={styles.section}>
      <View style={[screenStyles.content, styles.content]}>
        <View>
          <Row gap={0} style={styles.header}>
            <Row style={styles.status}>
              <SectionLabel>{t('mockExam.question.title', { position })}</SectionLabel>
              <Pill
                {...OUTCOME_APPEARANCES[outcome]}
                label={t(`mockExam.review.outcomes.${outcome}`)}
              />
              {flagged && (
                <View accessible role="img" aria-label={t('mockExam.states.flagged')}>
                  <Flag size={16} color={palette.warning} fill={palette.warning} />
                </View>
              )}
            </Row>
            <BookmarkButton questionId={question.id} />
            <ReportButton itemId={question.id} />
          </Row>
          <QuestionTopic question={question} />
        </View>
        <QuestionStem question={question} revealed />
        {revised && <Note>{t('mockExam.review.revised')}</Note>}
        <ChoiceList question={question} order={choiceOrder} chosen={answer?.chosen} revealed />
        <SectionLabel>{t('question.explanation')}</SectionLabel>
        <Explanation question={question} />
      </View>
    </View>
  );
});

const useStyles = createStylesHook((palette) => ({
  section: {
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
    marginBottom: spacing.md,
  },
  content: { gap: spacing.md, paddingTop: spacing.sm },
  header: { marginRight: -spacing.md },
  status: { flex: 1, flexWrap: 'wrap' },
}));
