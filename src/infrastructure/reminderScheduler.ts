import { difference } from 'es-toolkit/array/difference';
import { Mutex } from 'es-toolkit/promise/mutex';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

import type { ReminderScheduler, ScheduledReminder } from '../application/services/reminders';
import { getDateKey } from '../domain/time';

const CHANNEL_ID = 'reminders';

/** Creates or renames the Android channel. Does nothing on iOS. */
async function setChannel(name: string): Promise<void> {
  await setNotificationChannelAsync(CHANNEL_ID, { name, importance: AndroidImportance.DEFAULT });
}

/** Replaces the pending reminder of the same date. Resolves to its identifier. */
function scheduleReminder({ scheduledAt, title, body }: ScheduledReminder): Promise<string> {
  return scheduleNotificationAsync({
    identifier: getDateKey(scheduledAt),
    content: { title, body, sound: true },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: scheduledAt, channelId: CHANNEL_ID },
  });
}

async function cancelRemindersExcept(identifiers: readonly string[]): Promise<void> {
  const pendingIdentifiers = (await getAllScheduledNotificationsAsync()).map(
    ({ identifier }) => identifier,
  );
  await Promise.all(
    difference(pendingIdentifiers, identifiers).map((identifier) =>
      cancelScheduledNotificationAsync(identifier),
    ),
  );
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
        // Scheduling comes first, so that a kill between the two steps leaves reminders pending.
        const identifiers = await Promise.all(reminders.map(scheduleReminder));
        await cancelRemindersExcept(identifiers);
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
