import type { ContentBundle } from '../../content/types';
import type { DeviceServices } from './device';
import type { ProServices } from './pro';
import type { ReminderScheduler } from './reminders';
import type { SyncServices } from './sync';

/** Everything that an entry point passes to `App`. Thunks receive it as their extra argument. */
export type Services = DeviceServices &
  SyncServices &
  ProServices &
  Readonly<{ content: ContentBundle; reminderScheduler: ReminderScheduler }>;
