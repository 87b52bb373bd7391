import { useState, type ReactNode } from 'react';

import { selectNow } from '../../application/deviceSlice';
import { useAppSelector } from '../../application/hooks';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useTapGuard } from '../../components/useTapGuard';
import type { Countdown } from '../../domain/examPlan';
import { getDateKey } from '../../domain/time';
import { useTranslation } from '../../locales/hooks';
import { Calendar } from './Calendar';

type ExamDateSheetProps = Readonly<{
  /** `null` when no exam date is set. */
  countdown: Countdown | null;
  onChange: (examDate: string | null) => void;
  onClose: () => void;
}>;

export function ExamDateSheet({ countdown, onChange, onClose }: ExamDateSheetProps): ReactNode {
  const { t } = useTranslation();
  const now = useAppSelector(selectNow);
  const guardTap = useTapGuard();
  const [selectedDate, setSelectedDate] = useState(
    countdown && countdown.status !== 'past' ? countdown.date : null,
  );

  function submitDate(date: Date | null): void {
    guardTap(() => {
      onChange(date && getDateKey(date));
      onClose();
    });
  }

  return (
    <Sheet
      title={t('examDate.title')}
      onClose={onClose}
      footer={
        <Row>
          {countdown && (
            <Button
              flex
              variant="tonal"
              label={t('examDate.remove')}
              onPress={() => submitDate(null)}
            />
          )}
          <Button
            flex
            label={t('examDate.save')}
            disabled={selectedDate === null}
            onPress={() => submitDate(selectedDate)}
          />
        </Row>
      }
    >
      <Calendar today={new Date(now)} selectedDate={selectedDate} onSelect={setSelectedDate} />
    </Sheet>
  );
}
