import { mapValues } from 'es-toolkit';
import { createMMKV } from 'react-native-mmkv';

import type { Services } from '../../src/application/services';
import { bundledContent } from '../../src/content/bundledContent';
import { createActionControl, type DevServices } from '../devControl';
import { loadScenario, SCENARIOS } from '../scenarios';
import { createDevDeviceServices } from './device';
import { createDevProServices } from './pro';
import { createDevReminderServices } from './reminders';
import { createDevSyncServices } from './sync';

/** `relaunchApp` remounts `App`, which then loads its state from storage again. */
export function createDevServices(relaunchApp: () => void): DevServices<Services> {
  const devStorage = createMMKV({ id: 'kasane-dev' });
  const device = createDevDeviceServices(devStorage, relaunchApp);
  const reminders = createDevReminderServices(devStorage);
  const sync = createDevSyncServices(devStorage);
  const pro = createDevProServices(devStorage);
  const services = {
    ...device.services,
    ...sync.services,
    ...pro.services,
    ...reminders.services,
    content: bundledContent,
  };

  const scenarioActions = mapValues(SCENARIOS, (scenario) => () => {
    loadScenario(scenario, services);
    relaunchApp();
  });
  return {
    services,
    controls: [
      createActionControl('scenario', scenarioActions),
      ...device.controls,
      ...sync.controls,
      ...pro.controls,
      ...reminders.controls,
    ],
  };
}
