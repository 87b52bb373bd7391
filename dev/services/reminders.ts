import type { ReminderScheduler } from '../../src/application/services/reminders';
import type { KeyValueStore } from '../../src/storage/keyValueStore';
import { createActionControl, createStateControl, type DevServices } from '../devControl';
import { createFakeReminderScheduler } from '../fakes/fakeReminderScheduler';

export function createDevReminderServices(
  devStorage: KeyValueStore,
): DevServices<{ reminderScheduler: ReminderScheduler }> {
  const reminderScheduler = createFakeReminderScheduler();
  return {
    services: { reminderScheduler },
    controls: [
      createStateControl(devStorage, 'notifications', ['granted', 'denied'], (option) =>
        reminderScheduler.setPermission(option === 'granted'),
      ),
      createActionControl('reminder', {
        open: reminderScheduler.openReminder,
        logSchedule: () => console.table(reminderScheduler.listReminders()),
      }),
    ],
  };
}
