import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { RadioCard } from '../../components/RadioCard';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { shiftTimeOfDay, type TimeOfDay } from '../../domain/reminders';
import { useLanguage, useTranslation } from '../../locales/hooks';
import { createStylesHook } from '../../theme/createStylesHook';
import { radius, spacing } from '../../theme/tokens';
import { formatTimeOfDay } from './formatTimeOfDay';

const PRESET_TIMES: readonly TimeOfDay[] = [
  { hour: 7, minute: 30 },
  { hour: 12, minute: 15 },
  { hour: 18, minute: 30 },
  { hour: 21, minute: 0 },
];

const STEP_MINUTES = { hour: 60, minute: 5 };

type TimePickerProps = Readonly<{
  time: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
}>;

export function TimePicker({ time, onChange }: TimePickerProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  useAnnouncement(formatTimeOfDay(time, language));
  return (
    <View style={styles.picker}>
      <Row style={styles.fields}>
        <TimeStepper field="hour" time={time} onChange={onChange} />
        <Text aria-hidden variant="title" color="secondaryText">
          :
        </Text>
        <TimeStepper field="minute" time={time} onChange={onChange} />
      </Row>
      <Row spread role="radiogroup" aria-label={t('reminder.presets')} style={styles.presets}>
        {PRESET_TIMES.map((preset) => (
          <RadioCard
            key={preset.hour}
            checked={preset.hour === time.hour && preset.minute === time.minute}
            onPress={() => onChange(preset)}
            style={styles.preset}
          >
            <Text variant="detail" bold centered>
              {formatTimeOfDay(preset, language)}
            </Text>
          </RadioCard>
        ))}
      </Row>
    </View>
  );
}

type TimeStepperProps = TimePickerProps & Readonly<{ field: keyof TimeOfDay }>;

function TimeStepper({ field, time, onChange }: TimeStepperProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const value = time[field];
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={ChevronUp}
        label={t(`reminder.${field}.increment`)}
        onPress={() => onChange(shiftTimeOfDay(time, STEP_MINUTES[field]))}
      />
      <View accessible aria-label={t(`reminder.${field}.label`, { value })} style={styles.value}>
        <Text variant="display" color="primary" maxFontSizeMultiplier={1.5}>
          {String(value).padStart(2, '0')}
        </Text>
      </View>
      <IconButton
        icon={ChevronDown}
        label={t(`reminder.${field}.decrement`)}
        onPress={() => onChange(shiftTimeOfDay(time, -STEP_MINUTES[field]))}
      />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  picker: { gap: spacing.sm },
  fields: { justifyContent: 'center' },
  stepper: { alignItems: 'center' },
  value: {
    paddingHorizontal: spacing.edge,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: palette.primaryContainer,
  },
  presets: { rowGap: spacing.sm },
  preset: { flexGrow: 1 },
}));
