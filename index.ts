import { registerRootComponent } from 'expo';

import { storeBillingModule } from './modules/store-billing';
import type { Services } from './src/application/services';
import { bundledContent } from './src/content/bundledContent';
import { createRootComponent } from './src/createRootComponent';
import { createCrashlyticsReporter } from './src/infrastructure/crashlyticsReporter';
import { getDeviceId } from './src/infrastructure/deviceId';
import { createDeviceServices } from './src/infrastructure/deviceServices';
import { ProBanner } from './src/infrastructure/ProBanner';
import { createReminderScheduler } from './src/infrastructure/reminderScheduler';
import { createStoreBilling } from './src/infrastructure/storeBilling';
import { createSyncServices } from './src/infrastructure/syncServices';
import { createTrackingPermission } from './src/infrastructure/trackingPermission';

async function createServices(): Promise<Services> {
  const crashReporter = createCrashlyticsReporter();
  return {
    ...createDeviceServices(),
    ...createSyncServices(),
    crashReporter,
    deviceId: await getDeviceId(crashReporter.recordError),
    reminderScheduler: createReminderScheduler(),
    billing: createStoreBilling(storeBillingModule),
    trackingPermission: createTrackingPermission(),
    AdSlot: ProBanner,
    content: bundledContent,
  };
}

registerRootComponent(createRootComponent(createServices()));
