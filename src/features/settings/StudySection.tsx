import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { selectStudySettings } from '../../application/selectors/records';
import { updateStudySettings } from '../../application/settingsThunks';
import { DAILY_GOALS } from '../../domain/settings';
import { useTranslation } from '../../locales/hooks';
import { ExamDateRow } from '../examDate/ExamDateRow';
import { ReminderRow } from '../reminders/ReminderRow';
import { PickerRow } from './PickerRow';
import { SettingsSection } from './SettingsSection';

export function StudySection(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectStudySettings);
  return (
    <SettingsSection title={t('settings.sections.study')}>
      <PickerRow
        icon={Target}
        title={t('settings.dailyGoal.title')}
        note={t('settings.dailyGoal.note')}
        values={DAILY_GOALS}
        selectedValue={settings.dailyGoal}
        getLabel={(goal) => t('settings.dailyGoal.value', { goal })}
        getDescription={(goal) => t(`settings.dailyGoal.descriptions.goal${goal}`)}
        onChange={(dailyGoal) => dispatch(updateStudySettings({ dailyGoal }))}
      />
      <ExamDateRow
        examDate={settings.examDate}
        placeholder={t('examDate.notSet')}
        onChange={(examDate) => dispatch(updateStudySettings({ examDate }))}
      />
      <ReminderRow />
    </SettingsSection>
  );
}
