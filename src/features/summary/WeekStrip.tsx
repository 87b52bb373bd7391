import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import { selectWeekDays } from '../../application/selectors/statistics';
import { CorrectIcon } from '../../components/CorrectIcon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { formatDate } from '../../locales/format';
import { useLanguage, useTranslation } from '../../locales/hooks';
import { createStylesHook } from '../../theme/createStylesHook';
import { radius, spacing } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

export function WeekStrip(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();
  const styles = useStyles();
  const weekDays = useAppSelector(selectWeekDays);
  return (
    <Row spread gap={0}>
      {weekDays.map(({ date, studied, isToday }) => {
        const weekday = formatDate(date, 'weekday', language);
        return (
          <View
            key={weekday}
            accessible
            aria-label={studied ? t('summary.studiedOn', { weekday }) : weekday}
            style={styles.day}
          >
            <Text variant="detail" bold={isToday} color={isToday ? 'text' : 'secondaryText'}>
              {formatDate(date, 'weekdayInitial', language)}
            </Text>
            <View style={[styles.marker, studied && styles.studiedMarker]}>
              {studied && <CorrectIcon size={16} strokeWidth={2.5} color={palette.onPrimary} />}
            </View>
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook((palette) => ({
  day: { alignItems: 'center', gap: spacing.xs },
  marker: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.track,
  },
  studiedMarker: { backgroundColor: palette.primary },
}));
