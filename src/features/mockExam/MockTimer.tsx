import { secondsInMinute } from 'date-fns/constants';
import { identity } from 'es-toolkit/function/identity';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useTranslation } from '../../locales/hooks';
import { typography, type TextVariant } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { formatCountdown, isInWarningPeriod } from './countdown';
import { useCountdown } from './useCountdown';

type MockTimerProps = Readonly<{ endsAt: number; variant: TextVariant }>;

/** Its label counts whole minutes, so that a screen reader does not speak each second. */
export function MockTimer({ endsAt, variant }: MockTimerProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const remainingSeconds = useCountdown(endsAt, identity);
  const remainingMinutes = Math.ceil(remainingSeconds / secondsInMinute);
  const color = isInWarningPeriod(remainingSeconds) ? 'error' : 'text';
  return (
    <Row
      accessible
      role="timer"
      aria-label={t('mockExam.timer.minutesLeft', { count: remainingMinutes })}
      gap={6}
    >
      <Timer size={typography[variant].fontSize + 2} color={palette[color]} />
      <Text variant={variant} color={color}>
        {formatCountdown(remainingSeconds)}
      </Text>
    </Row>
  );
}
