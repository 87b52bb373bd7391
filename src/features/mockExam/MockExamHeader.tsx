import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { CloseHeader } from '../../components/headers';
import { Pill } from '../../components/Pill';
import { Touchable } from '../../components/Touchable';
import type { MockCounts } from '../../domain/mockItems';
import { useTranslation } from '../../locales/hooks';
import { radius, sizes, spacing } from '../../theme/tokens';
import { isInWarningPeriod, WARNING_MINUTES } from './countdown';
import { MockTimer } from './MockTimer';
import { TimeBanner } from './TimeBanner';
import { useCountdown } from './useCountdown';

/** Below this window width, times the font scale, the total does not fit beside the timer. */
const FULL_LABEL_MIN_WIDTH = 320;

type MockExamHeaderProps = Readonly<{
  endsAt: number;
  position: number;
  counts: MockCounts;
  onOpenNavigator: () => void;
  onClose: () => void;
}>;

export function MockExamHeader({
  endsAt,
  position,
  counts,
  onOpenNavigator,
  onClose,
}: MockExamHeaderProps): ReactNode {
  const { t } = useTranslation();
  const inWarningPeriod = useCountdown(endsAt, isInWarningPeriod);
  const { width, fontScale } = useWindowDimensions();
  const compact = width < FULL_LABEL_MIN_WIDTH * fontScale;
  const total = counts.answered + counts.unanswered;
  return (
    <>
      <CloseHeader
        onClose={onClose}
        center={<MockTimer endsAt={endsAt} variant="subheading" />}
        progress={{ value: counts.answered, total }}
      >
        <Touchable
          aria-label={t('mockExam.navigator.open', { position, total })}
          onPress={() => onOpenNavigator()}
          style={styles.navigatorButton}
        >
          <Pill icon={Grid3x3} label={compact ? `${position}` : `${position} / ${total}`} />
        </Touchable>
      </CloseHeader>
      {inWarningPeriod && (
        <TimeBanner
          color="error"
          message={t('mockExam.timer.warning', { count: WARNING_MINUTES })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  navigatorButton: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginRight: spacing.md,
    borderRadius: radius.pill,
  },
});
