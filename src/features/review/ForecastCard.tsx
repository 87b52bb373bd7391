import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import { selectForecast } from '../../application/selectors/questions';
import { Card } from '../../components/Card';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { formatDate } from '../../locales/format';
import { useLanguage, useTranslation } from '../../locales/hooks';
import { createStylesHook } from '../../theme/createStylesHook';
import { applyOpacity, spacing } from '../../theme/tokens';

/** Larger labels would not fit a seventh of the width. */
const MAX_LABEL_SCALE = 1.2;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 56;

export function ForecastCard(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const forecast = useAppSelector(selectForecast);
  const maxCount = Math.max(1, ...forecast.map(({ dueCount }) => dueCount));

  return (
    <Card>
      <SectionLabel>{t('review.forecast')}</SectionLabel>
      <View style={styles.chart}>
        {forecast.map(({ date, dueCount }, index) => {
          const day = index === 0 ? t('common.today') : formatDate(date, 'shortWeekday', language);
          const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * dueCount) / maxCount);
          return (
            <View
              key={day}
              accessible
              aria-label={t('review.forecastDay', { day, count: dueCount })}
              style={styles.column}
            >
              <Text
                variant="label"
                color="secondaryText"
                bold
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {dueCount}
              </Text>
              <View style={[styles.bar, index === 0 && styles.todayBar, { height }]} />
              <Text variant="label" color="secondaryText" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
                {day}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -spacing.xs },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: { width: '78%', borderRadius: 6, backgroundColor: applyOpacity(palette.primary, 0.35) },
  todayBar: { backgroundColor: palette.primary },
}));
