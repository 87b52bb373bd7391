import { useCalendars, useDatePickerState } from '@rehookify/datepicker';
import { addMonths } from 'date-fns/addMonths';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { daysInWeek } from 'date-fns/constants';
import { chunk } from 'es-toolkit/array/chunk';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useLanguage, useTranslation } from '../../locales/hooks';
import { sizes, spacing } from '../../theme/tokens';
import { CalendarDay } from './CalendarDay';

/** The largest scale at which a weekday name fits its column on a small phone. */
const MAX_WEEKDAY_FONT_SCALE = 1.5;

type CalendarProps = Readonly<{
  /** Earlier dates are disabled. */
  today: Date;
  selectedDate: Date | null;
  onSelect: (date: Date) => void;
}>;

export function Calendar({ today, selectedDate, onSelect }: CalendarProps): ReactNode {
  const { t } = useTranslation();
  const [monthStart, setMonthStart] = useState(() => startOfMonth(selectedDate ?? today));
  const pickerState = useDatePickerState({
    selectedDates: selectedDate ? [selectedDate] : [],
    onDatesChange: ([date]) => date && onSelect(date),
    offsetDate: monthStart,
    dates: { minDate: today },
    locale: { locale: useLanguage() },
  });
  const {
    calendars: [calendar],
    weekDays,
  } = useCalendars(pickerState);
  const title = t('examDate.calendar.month', {
    month: calendar?.month,
    year: monthStart.getFullYear(),
  });
  useAnnouncement(title);
  // On a narrow window it extends into the sheet's padding, so that each day is a touch target.
  const contentWidth = useWindowDimensions().width - 2 * spacing.edge;
  const marginHorizontal = Math.min(0, (contentWidth - daysInWeek * sizes.touchTarget) / 2);

  return (
    <View style={{ marginHorizontal }}>
      <Row>
        <IconButton
          icon={ChevronLeft}
          label={t('examDate.calendar.previous')}
          disabled={monthStart <= today}
          onPress={() => setMonthStart(addMonths(monthStart, -1))}
        />
        <Text role="heading" variant="subheading" centered style={styles.flexible}>
          {title}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('examDate.calendar.next')}
          onPress={() => setMonthStart(addMonths(monthStart, 1))}
        />
      </Row>
      <Row aria-hidden gap={0} style={styles.weekdays}>
        {weekDays.map((weekday) => (
          <Text
            key={weekday}
            variant="label"
            color="secondaryText"
            centered
            maxFontSizeMultiplier={MAX_WEEKDAY_FONT_SCALE}
            style={styles.flexible}
          >
            {weekday}
          </Text>
        ))}
      </Row>
      {chunk(calendar?.days ?? [], daysInWeek).map((week, weekIndex) => (
        <Row key={weekIndex} gap={0}>
          {week.map((day, dayIndex) => (
            <CalendarDay
              key={dayIndex}
              day={day}
              isToday={isSameDay(day.$date, today)}
              onSelect={onSelect}
            />
          ))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  weekdays: { paddingVertical: spacing.xs },
  flexible: { flex: 1 },
});
