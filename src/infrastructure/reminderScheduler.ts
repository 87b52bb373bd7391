import { Mutex } from 'es-toolkit';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

import type { ReminderScheduler, ScheduledReminder } from '../application/services/reminders';

const CHANNEL_ID = 'reminders';

/** Creates or renames the Android channel. Does nothing on iOS. */
async function setChannel(name: string): Promise<void> {
  await setNotificationChannelAsync(CHANNEL_ID, { name, importance: AndroidImportance.DEFAULT });
}

function scheduleReminder({ scheduledAt, title, body }: ScheduledReminder): Promise<string> {
  return scheduleNotificationAsync({
    content: { title, body, sound: true },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: scheduledAt, channelId: CHANNEL_ID },
  });
}

/** No notification handler is set, so a reminder is not shown while the app is in the foreground. */
export function createReminderScheduler(): ReminderScheduler {
  const scheduleMutex = new Mutex();
  return {
    hasPermission: async () => (await getPermissionsAsync()).granted,

    async requestPermission(channelName) {
      // Android 13 shows the prompt only once a channel exists.
      await setChannel(channelName);
      return (await requestPermissionsAsync()).granted;
    },

    async replaceReminders(reminders, channelName) {
      await scheduleMutex.acquire();
      try {
        if (reminders.length > 0) await setChannel(channelName);
        await cancelAllScheduledNotificationsAsync();
        await Promise.all(reminders.map(scheduleReminder));
      } finally {
        scheduleMutex.release();
      }
    },

    subscribeToOpens(listener) {
      function consumeResponse(): void {
        clearLastNotificationResponse();
        listener();
      }

      const subscription = addNotificationResponseReceivedListener(consumeResponse);
      if (getLastNotificationResponse()) consumeResponse();
      return () => subscription.remove();
    },
  };
}
