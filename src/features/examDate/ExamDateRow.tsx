import { isSameYear } from 'date-fns/isSameYear';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';

import { selectNow } from '../../application/deviceSlice';
import { useAppSelector } from '../../application/hooks';
import { ListRow } from '../../components/ListRow';
import { RowIcon } from '../../components/RowIcon';
import { getCountdown } from '../../domain/examPlan';
import { formatDate } from '../../locales/format';
import { useLanguage, useTranslation } from '../../locales/hooks';
import { ExamDateSheet } from './ExamDateSheet';

type ExamDateRowProps = Readonly<{
  examDate: string | null;
  /** Shown while `examDate` is `null`. */
  placeholder: string;
  onChange: (examDate: string | null) => void;
}>;

export function ExamDateRow({ examDate, placeholder, onChange }: ExamDateRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useAppSelector(selectNow);
  const [sheetOpen, setSheetOpen] = useState(false);
  const countdown = examDate === null ? null : getCountdown(examDate, now);

  function formatExamDate(date: Date): string {
    return formatDate(date, isSameYear(date, now) ? 'monthDay' : 'fullDate', language);
  }

  return (
    <>
      <ListRow
        leading={<RowIcon icon={CalendarIcon} />}
        title={t('examDate.title')}
        subtitle={countdown?.status === 'past' ? t('examDate.past.hint') : undefined}
        value={countdown ? formatExamDate(countdown.date) : placeholder}
        onPress={() => setSheetOpen(true)}
      />
      {sheetOpen && (
        <ExamDateSheet
          countdown={countdown}
          onChange={onChange}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </>
  );
}
