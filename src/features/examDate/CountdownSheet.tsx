import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Sheet } from '../../components/Sheet';
import type { Countdown } from '../../domain/examPlan';
import { formatDate } from '../../locales/format';
import { useLanguage, useTranslation } from '../../locales/hooks';
import { ExamPlanSheet } from './ExamPlanSheet';

type CountdownSheetProps = Readonly<{
  countdown: Countdown;
  onChangeDate: () => void;
  onClose: () => void;
}>;

function ExamDaySheet({ onChangeDate, onClose }: CountdownSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openWrongAnswers(): void {
    onClose();
    navigation.navigate('Tabs', { screen: 'Review', params: { tab: 'wrong' } });
  }

  return (
    <Sheet
      onClose={onClose}
      footer={
        <>
          <Button label={t('examDate.today.review')} onPress={openWrongAnswers} />
          <Button variant="text" label={t('examDate.change')} onPress={onChangeDate} />
        </>
      }
    >
      <EmptyState
        icon={Flag}
        title={t('examDate.today.title')}
        message={t('examDate.today.message')}
      />
    </Sheet>
  );
}

function PastExamSheet({ countdown, onChangeDate, onClose }: CountdownSheetProps): ReactNode {
  const { t } = useTranslation();
  const date = formatDate(countdown.date, 'fullDate', useLanguage());
  return (
    <Sheet
      onClose={onClose}
      footer={
        <>
          <Button label={t('examDate.chooseNext')} onPress={onChangeDate} />
          <Button variant="text" label={t('common.close')} onPress={onClose} />
        </>
      }
    >
      <EmptyState
        icon={CalendarPlus}
        title={t('examDate.past.title')}
        message={t('examDate.past.message', { date })}
      />
    </Sheet>
  );
}

const SHEET_BY_STATUS = { upcoming: ExamPlanSheet, today: ExamDaySheet, past: PastExamSheet };

export function CountdownSheet(props: CountdownSheetProps): ReactNode {
  const StatusSheet = SHEET_BY_STATUS[props.countdown.status];
  return <StatusSheet {...props} />;
}
