import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import type { DeviceServices } from '../../src/application/services/device';
import { createDeviceServices } from '../../src/infrastructure/deviceServices';
import type { KeyValueStore } from '../../src/storage/keyValueStore';
import { SCHEMA_VERSION, SCHEMA_VERSION_KEY } from '../../src/storage/recordStorage';
import { createActionControl, createStateControl, type DevServices } from '../devControl';
import { createFakeMonitor } from '../fakes/fakeMonitor';

const STORAGE_STATES = ['working', 'full', 'unreadable', 'newerVersion'] as const;
const CLOCK_OFFSET_KEY = 'clockOffset';
const DEVICE_ID_KEY = 'deviceId';

/** `onClockChange` is called after the clock is moved. */
export function createDevDeviceServices(
  devStorage: KeyValueStore,
  onClockChange: () => void,
): DevServices<DeviceServices> {
  const { keyValueStore: appStorage, ...deviceServices } = createDeviceServices();
  const networkMonitor = createFakeMonitor<boolean | null>(true);
  const deviceId = devStorage.getString(DEVICE_ID_KEY) ?? deviceServices.createId();
  devStorage.set(DEVICE_ID_KEY, deviceId);
  let storageState: (typeof STORAGE_STATES)[number] = 'working';

  const keyValueStore: KeyValueStore = {
    getString(key) {
      if (storageState === 'newerVersion' && key === SCHEMA_VERSION_KEY)
        return String(SCHEMA_VERSION + 1);
      return appStorage.getString(key);
    },
    remove: (key) => appStorage.remove(key),
    set(key, value) {
      if (storageState === 'full') throw new Error(`Cannot set key ${key}: storage is full`);
      appStorage.set(key, value);
    },
    getAllKeys() {
      if (storageState === 'unreadable') throw new Error('Cannot list keys: storage is unreadable');
      return appStorage.getAllKeys();
    },
  };

  const getClockOffset = (): number => Number(devStorage.getString(CLOCK_OFFSET_KEY) ?? 0);

  function advanceClock(durationMs: number): void {
    devStorage.set(CLOCK_OFFSET_KEY, String(getClockOffset() + durationMs));
    onClockChange();
  }

  return {
    services: {
      ...deviceServices,
      keyValueStore,
      networkMonitor,
      deviceId,
      clock: { now: () => Date.now() + getClockOffset() },
      crashReporter: { recordError: console.error },
    },
    controls: [
      createActionControl('clock', {
        addHour: () => advanceClock(millisecondsInHour),
        addDay: () => advanceClock(millisecondsInDay),
        addWeek: () => advanceClock(7 * millisecondsInDay),
        reset: () => advanceClock(-getClockOffset()),
      }),
      createStateControl(devStorage, 'network', ['online', 'offline'], (option) =>
        networkMonitor.setStatus(option === 'online'),
      ),
      createStateControl(devStorage, 'storage', STORAGE_STATES, (option) => {
        storageState = option;
      }),
    ],
  };
}
