import { useEffect, useState } from 'react';

import { selectForeground } from '../../application/deviceSlice';
import { useAppDispatch, useAppSelector, useServices } from '../../application/hooks';
import { enableReminder, updateReminder } from '../../application/reminderThunks';
import { selectReminder } from '../../application/selectors/reminders';
import { useTranslation } from '../../locales/hooks';

type ReminderSwitch = Readonly<{
  /** True when the learner asked for reminders and the system does not permit notifications. */
  permissionDenied: boolean;
  toggleReminder(): Promise<void>;
}>;

export function useReminderSwitch(): ReminderSwitch {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { reminderScheduler, crashReporter } = useServices();
  const { enabled } = useAppSelector(selectReminder);
  const foreground = useAppSelector(selectForeground);
  const [granted, setGranted] = useState(true);
  const [requested, setRequested] = useState(false);

  // The permission can change in the system settings while the app is in the background.
  useEffect(() => {
    if (foreground) reminderScheduler.hasPermission().then(setGranted, crashReporter.recordError);
  }, [crashReporter, foreground, reminderScheduler]);

  async function toggleReminder(): Promise<void> {
    if (enabled) {
      dispatch(updateReminder({ enabled: false }));
      return;
    }
    setGranted(await dispatch(enableReminder(t('reminder.daily'))));
    setRequested(true);
  }

  return { permissionDenied: !granted && (enabled || requested), toggleReminder };
}
