import type { Unsubscribe } from './device';

export type ScheduledReminder = Readonly<{ scheduledAt: number; title: string; body: string }>;

export type ReminderScheduler = Readonly<{
  requestPermission(): Promise<boolean>;
  replaceReminders(reminders: readonly ScheduledReminder[]): Promise<void>;
  subscribeToOpens(listener: () => void): Unsubscribe;
}>;
