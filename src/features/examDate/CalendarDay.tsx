import type { DPDay } from '@rehookify/datepicker';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDate } from '../../locales/format';
import { useLanguage, useTranslation } from '../../locales/hooks';
import { createStylesHook } from '../../theme/createStylesHook';
import { radius, sizes } from '../../theme/tokens';

type CalendarDayProps = Readonly<{ day: DPDay; isToday: boolean; onSelect: (date: Date) => void }>;

function DayCell({ day, isToday, onSelect }: CalendarDayProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const { $date: date, inCurrentMonth, selected, disabled } = day;
  if (!inCurrentMonth) return <View style={styles.cell} />;

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={t('common.pair', {
        first: formatDate(date, 'fullDate', language),
        second: formatDate(date, 'weekday', language),
      })}
      disabled={disabled}
      onPress={() => onSelect(date)}
      style={[
        styles.cell,
        isToday && styles.today,
        selected && styles.selected,
        disabled && styles.disabled,
      ]}
    >
      <Text centered bold={selected || isToday} color={selected ? 'onPrimary' : 'text'}>
        {date.getDate()}
      </Text>
    </Touchable>
  );
}

/** The date picker rebuilds every `day` on each render, so the props are compared by value. */
export const CalendarDay = memo(DayCell, isEqual);

const useStyles = createStylesHook((palette) => ({
  cell: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radius.option,
  },
  today: { borderWidth: 1, borderColor: palette.primary },
  selected: { backgroundColor: palette.primary },
  disabled: { opacity: 0.35 },
}));
