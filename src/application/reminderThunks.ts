import type { Reminder } from '../domain/settings';
import { selectPlannedReminders, selectReminder } from './selectors/reminders';
import type { ScheduledReminder } from './services/reminders';
import { updatePreferences } from './settingsThunks';
import type { AppThunk } from './store';

export type ReminderTexts = Readonly<{
  channelName: string;
  formatMessage(dueCount: number): Pick<ScheduledReminder, 'title' | 'body'>;
}>;

export function updateReminder(fields: Partial<Reminder>): AppThunk<boolean> {
  return (dispatch, getState) =>
    dispatch(updatePreferences({ reminder: { ...selectReminder(getState()), ...fields } }));
}

/** Switches the reminder on if the notification permission is granted. Resolves to whether it is. */
export function enableReminder(channelName: string): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { reminderScheduler, crashReporter }) => {
    try {
      const granted = await reminderScheduler.requestPermission(channelName);
      if (granted) dispatch(updateReminder({ enabled: true }));
      return granted;
    } catch (error) {
      crashReporter.recordError(error);
      return false;
    }
  };
}

export function refreshReminders({
  channelName,
  formatMessage,
}: ReminderTexts): AppThunk<Promise<void>> {
  return (_dispatch, getState, { reminderScheduler, crashReporter, clock }) => {
    const reminders = selectPlannedReminders(getState(), clock.now()).map(
      ({ scheduledAt, dueCount }) => ({ scheduledAt, ...formatMessage(dueCount) }),
    );
    return reminderScheduler
      .replaceReminders(reminders, channelName)
      .catch(crashReporter.recordError);
  };
}
