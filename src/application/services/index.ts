import type { ContentBundle } from '../../content/types';
import type { DeviceServices } from './device';
import type { ReminderScheduler } from './reminders';

/** Everything that an entry point passes to `App`. Thunks receive it as their extra argument. */
export type Services = DeviceServices &
  Readonly<{ content: ContentBundle; reminderScheduler: ReminderScheduler }>;
