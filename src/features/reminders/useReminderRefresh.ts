import type { TFunction } from 'i18next';
import { useEffect, useEffectEvent } from 'react';

import { selectForeground } from '../../application/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { refreshReminders, type ReminderTexts } from '../../application/reminderThunks';
import { selectReminder } from '../../application/selectors/reminders';
import { selectGoalReached } from '../../application/selectors/statistics';
import { useTranslation } from '../../locales/hooks';

/** Debounces taps in the time picker, and defers the refresh past launch and an answer's feedback. */
const REFRESH_DELAY_MS = 750;

function getReminderTexts(t: TFunction): ReminderTexts {
  return {
    channelName: t('reminder.daily'),
    formatMessage(dueCount) {
      const variant = dueCount > 0 ? 'due' : 'nothingDue';
      return {
        title: t(`reminder.notification.${variant}.title`, { count: dueCount }),
        body: t(`reminder.notification.${variant}.body`),
      };
    },
  };
}

/** Reschedules at launch, and when the reminder, language, goal status or foreground changes. */
export function useReminderRefresh(): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reminder = useAppSelector(selectReminder);
  const goalReached = useAppSelector(selectGoalReached);
  const foreground = useAppSelector(selectForeground);
  const refreshSchedule = useEffectEvent(() => {
    void dispatch(refreshReminders(getReminderTexts(t)));
  });

  useEffect(() => {
    // Timers do not run in the background.
    if (!foreground) {
      refreshSchedule();
      return;
    }
    const timer = setTimeout(() => refreshSchedule(), REFRESH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [foreground, goalReached, reminder, t]);
}
