import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { selectCountdown } from '../../application/selectors/examDate';
import { updateStudySettings } from '../../application/settingsThunks';
import { Pill } from '../../components/Pill';
import { Touchable } from '../../components/Touchable';
import { useTranslation } from '../../locales/hooks';
import { radius, sizes } from '../../theme/tokens';
import { CountdownSheet } from './CountdownSheet';
import { ExamDateSheet } from './ExamDateSheet';

export function ExamCountdown(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const countdown = useAppSelector(selectCountdown);
  const [openSheet, setOpenSheet] = useState<'countdown' | 'date' | null>(null);
  if (countdown === null) return null;

  return (
    <>
      <Touchable onPress={() => setOpenSheet('countdown')} style={styles.button}>
        <Pill
          label={t(`examDate.countdown.${countdown.status}`, {
            count: countdown.remainingDayCount,
          })}
          color={countdown.status === 'past' ? 'warning' : 'primary'}
        />
      </Touchable>
      {openSheet === 'countdown' && (
        <CountdownSheet
          countdown={countdown}
          onChangeDate={() => setOpenSheet('date')}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'date' && (
        <ExamDateSheet
          countdown={countdown}
          onChange={(examDate) => dispatch(updateStudySettings({ examDate }))}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    borderRadius: radius.pill,
  },
});
