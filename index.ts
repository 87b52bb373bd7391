import { registerRootComponent } from 'expo';

import type { Services } from './src/application/services';
import { bundledContent } from './src/content/bundledContent';
import { createRootComponent } from './src/createRootComponent';
import { createCrashlyticsReporter } from './src/infrastructure/crashlyticsReporter';
import { getDeviceId } from './src/infrastructure/deviceId';
import { createDeviceServices } from './src/infrastructure/deviceServices';
import { createReminderScheduler } from './src/infrastructure/reminderScheduler';
import { createSyncServices } from './src/infrastructure/syncServices';

async function createServices(): Promise<Services> {
  const crashReporter = createCrashlyticsReporter();
  return {
    ...createDeviceServices(),
    ...createSyncServices(),
    crashReporter,
    deviceId: await getDeviceId(),
    reminderScheduler: createReminderScheduler(),
    content: bundledContent,
  };
}

registerRootComponent(createRootComponent(createServices()));
