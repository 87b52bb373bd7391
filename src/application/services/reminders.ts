import type { Unsubscribe } from './device';

export type ScheduledReminder = Readonly<{ scheduledAt: number; title: string; body: string }>;

/** `channelName` labels the reminders in Android's notification settings. */
export type ReminderScheduler = Readonly<{
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission(channelName: string): Promise<boolean>;
  /** Schedules `reminders`, one per date, then cancels all others. Calls take effect in order. */
  replaceReminders(reminders: readonly ScheduledReminder[], channelName: string): Promise<void>;
  /** Calls `listener` for each tap on a reminder, including the tap that launched the app. */
  subscribeToOpens(listener: () => void): Unsubscribe;
}>;
