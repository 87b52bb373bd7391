import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';

import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { FREE_MOCK_INTERVAL_DAYS } from '../../domain/mockExam';
import { formatDate } from '../../locales/format';
import { useLanguage, useTranslation } from '../../locales/hooks';
import { usePalette } from '../../theme/usePalette';

type FreeExamStatusProps = Readonly<{ available: boolean; nextFreeMockAt: number }>;

export function FreeExamStatus({ available, nextFreeMockAt }: FreeExamStatusProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const date = formatDate(nextFreeMockAt, 'monthDay', useLanguage());
  return (
    <ListGroup>
      {available ? (
        <ListRow
          leading={<IconTile icon={CalendarCheck} color={palette.success} />}
          title={t('mockExam.ready.title')}
          subtitle={t('mockExam.ready.message', { date })}
        />
      ) : (
        <ListRow
          leading={<IconTile icon={CalendarClock} color={palette.warning} />}
          title={t('mockExam.cooldown.title', { date })}
          subtitle={t('mockExam.cooldown.message', { intervalDays: FREE_MOCK_INTERVAL_DAYS })}
        />
      )}
    </ListGroup>
  );
}
