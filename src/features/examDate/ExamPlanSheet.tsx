import { useNavigation } from '@react-navigation/native';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import { selectQuestionAllowance } from '../../application/selectors/questions';
import { selectIsPro } from '../../application/selectors/records';
import { selectOverallCoverage } from '../../application/selectors/statistics';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { Meter } from '../../components/Meter';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { DAILY_ALLOWANCE } from '../../domain/allowance';
import { getExamPlan, type Countdown } from '../../domain/examPlan';
import { formatDate } from '../../locales/format';
import { useLanguage, useTranslation } from '../../locales/hooks';

type ExamPlanSheetProps = Readonly<{
  /** Its status must be `upcoming`. */
  countdown: Countdown;
  onChangeDate: () => void;
  onClose: () => void;
}>;

export function ExamPlanSheet({ countdown, onChangeDate, onClose }: ExamPlanSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const date = formatDate(countdown.date, 'monthDay', useLanguage());
  const isPro = useAppSelector(selectIsPro);
  const remainingAllowance = useAppSelector(selectQuestionAllowance);
  const { seenCount, totalCount } = useAppSelector(selectOverallCoverage);
  const { remainingDayCount } = countdown;
  const newQuestionCount = totalCount - seenCount;
  const plan = getExamPlan({ remainingDayCount, newQuestionCount, remainingAllowance });

  return (
    <Sheet
      title={t('examDate.upcoming.title', { count: remainingDayCount })}
      onClose={onClose}
      footer={
        <Row>
          <Button flex variant="tonal" label={t('examDate.change')} onPress={onChangeDate} />
          {plan.uncoveredQuestionCount > 0 ? (
            <Button
              flex
              label={t('examDate.upcoming.openPro')}
              onPress={() => navigation.navigate('Pro')}
            />
          ) : (
            <Button flex label={t('common.done')} onPress={onClose} />
          )}
        </Row>
      }
    >
      <Card>
        {newQuestionCount > 0 ? (
          <View accessible>
            <Row style={styles.pace}>
              <Text variant="display" color="primary">
                {plan.newQuestionsPerDay}
              </Text>
              <Text variant="subheading">
                {t('examDate.upcoming.pace', { count: plan.newQuestionsPerDay })}
              </Text>
            </Row>
            <Text color="secondaryText">
              {t('examDate.upcoming.paceDetail', { remaining: newQuestionCount, date })}
            </Text>
          </View>
        ) : (
          <View accessible>
            <Text variant="subheading" color="success">
              {t('examDate.upcoming.allSeen')}
            </Text>
            <Text color="secondaryText">{t('examDate.upcoming.allSeenDetail', { date })}</Text>
          </View>
        )}
        <Meter
          label={t('examDate.upcoming.seen')}
          valueText={`${seenCount} / ${totalCount}`}
          value={seenCount}
          total={totalCount}
          color="primary"
        />
      </Card>
      {!isPro && newQuestionCount > 0 && (
        <AllowanceCallout uncoveredCount={plan.uncoveredQuestionCount} />
      )}
    </Sheet>
  );
}

function AllowanceCallout({ uncoveredCount }: Readonly<{ uncoveredCount: number }>): ReactNode {
  const { t } = useTranslation();
  const limit = DAILY_ALLOWANCE.question;
  return uncoveredCount === 0 ? (
    <Callout
      icon={ThumbsUp}
      color="success"
      title={t('examDate.upcoming.covered.title')}
      message={t('examDate.upcoming.covered.message', { limit })}
    />
  ) : (
    <Callout
      icon={TriangleAlert}
      color="warning"
      title={t('examDate.upcoming.uncovered.title')}
      message={t('examDate.upcoming.uncovered.message', { limit, uncovered: uncoveredCount })}
    />
  );
}

const styles = StyleSheet.create({
  pace: { alignItems: 'baseline', flexWrap: 'wrap' },
});
