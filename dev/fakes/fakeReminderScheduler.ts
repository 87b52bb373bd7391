import type {
  ReminderScheduler,
  ScheduledReminder,
} from '../../src/application/services/reminders';

export type FakeReminderScheduler = ReminderScheduler &
  Readonly<{
    setPermission(granted: boolean): void;
    listReminders(): readonly ScheduledReminder[];
    /** Taps a reminder. Before the app subscribes, this is the tap that launches it. */
    openReminder(): void;
  }>;

export function createFakeReminderScheduler(): FakeReminderScheduler {
  const listeners = new Set<() => void>();
  let permissionGranted = true;
  let scheduledReminders: readonly ScheduledReminder[] = [];
  let hasPendingOpen = false;

  function openReminder(): void {
    hasPendingOpen = listeners.size === 0;
    listeners.forEach((listener) => listener());
  }

  return {
    hasPermission: async () => permissionGranted,
    requestPermission: async () => permissionGranted,
    async replaceReminders(reminders) {
      scheduledReminders = reminders;
    },
    subscribeToOpens(listener) {
      listeners.add(listener);
      if (hasPendingOpen) openReminder();
      return () => listeners.delete(listener);
    },
    setPermission(granted) {
      permissionGranted = granted;
    },
    listReminders: () => scheduledReminders,
    openReminder,
  };
}
