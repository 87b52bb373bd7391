import Award from 'lucide-react-native/icons/award';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import { selectProgressById } from '../../application/selectors/records';
import { Card } from '../../components/Card';
import { Celebration } from '../../components/Celebration';
import { CorrectIcon } from '../../components/CorrectIcon';
import { Explanation } from '../../components/question/Explanation';
import { MasteryDots } from '../../components/question/MasteryDots';
import { RecallAnswer } from '../../components/question/RecallAnswer';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { Question } from '../../content/types';
import {
  createProgress,
  getIntervalDays,
  getNextStage,
  type Progress,
} from '../../domain/progress';
import type { SessionAnswer } from '../../domain/session';
import { useLanguage, useTranslation } from '../../locales/hooks';
import { createStylesHook } from '../../theme/createStylesHook';
import { radius, spacing } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

/** `answer` is undefined for a recall question that is revealed but not yet graded. */
type FeedbackCardProps = Readonly<{ question: Question; answer: SessionAnswer | undefined }>;

export function FeedbackCard({ question, answer }: FeedbackCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const progress =
    useAppSelector((state) => selectProgressById(state).get(question.id)) ??
    createProgress(question.id, 'question');
  const correctAnswer =
    question.type === 'recall' ? question.recallAnswer : question.choices[question.answerIndex];
  const outcome = answer ? `${t(answer.correct ? 'quiz.correct' : 'quiz.wrong')}. ` : '';
  useAnnouncement(`${outcome}${t('question.answer')}: ${correctAnswer?.[language]}`);

  return (
    <View style={styles.feedback}>
      <Card>
        {answer && <OutcomeRow correct={answer.correct} progress={progress} />}
        {answer?.newlyMastered && <MasteryBanner />}
        {question.type === 'recall' && <RecallAnswer question={question} />}
        <Explanation question={question} />
      </Card>
      {!answer && (
        <Text variant="label" color="secondaryText" centered>
          {t('quiz.nextReviewIfKnown', { count: getIntervalDays(getNextStage(progress.srStage)) })}
        </Text>
      )}
    </View>
  );
}

function OutcomeRow({
  correct,
  progress,
}: Readonly<{ correct: boolean; progress: Progress }>): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const intervalDays = getIntervalDays(progress.srStage);
  const color = correct ? 'success' : 'error';
  const Icon = correct ? CorrectIcon : X;
  return (
    <Row spread>
      <Row gap={6}>
        <Icon size={20} strokeWidth={2.75} color={palette[color]} />
        <Text variant="subheading" color={color}>
          {t(correct ? 'quiz.correct' : 'quiz.wrong')}
        </Text>
        <MasteryDots consecutiveCorrect={progress.consecutiveCorrect} />
      </Row>
      <Text variant="detail" color="secondaryText">
        {intervalDays === 1
          ? t('quiz.nextReviewTomorrow')
          : t('quiz.nextReview', { count: intervalDays })}
      </Text>
    </Row>
  );
}

function MasteryBanner(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  return (
    <Row style={styles.banner}>
      <View>
        <Award size={20} color={palette.success} />
        <Celebration radius={36} />
      </View>
      <Text bold color="success" style={styles.bannerText}>
        {t('quiz.newlyMastered')}
      </Text>
    </Row>
  );
}

const useStyles = createStylesHook((palette) => ({
  feedback: { gap: spacing.md },
  banner: {
    padding: spacing.md,
    borderRadius: radius.option,
    backgroundColor: palette.successContainer,
  },
  bannerText: { flex: 1 },
}));
