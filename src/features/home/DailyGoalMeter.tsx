import type { ReactNode } from 'react';

import { useAppSelector } from '../../application/hooks';
import { selectStudySettings } from '../../application/selectors/records';
import { selectTodayAnswerCount } from '../../application/selectors/statistics';
import { Meter } from '../../components/Meter';
import { useTranslation } from '../../locales/hooks';

export function DailyGoalMeter(): ReactNode {
  const { t } = useTranslation();
  const answerCount = useAppSelector(selectTodayAnswerCount);
  const { dailyGoal } = useAppSelector(selectStudySettings);
  return (
    <Meter
      label={t('home.dailyGoal')}
      valueText={`${answerCount} / ${dailyGoal}`}
      value={answerCount}
      total={dailyGoal}
      color={answerCount >= dailyGoal ? 'success' : 'primary'}
    />
  );
}
