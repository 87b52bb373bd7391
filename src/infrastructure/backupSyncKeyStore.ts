import { noop } from 'es-toolkit/function/noop';

import type { SyncKeyStore } from '../application/services/sync';
import type { KeyValueStore } from '../storage/keyValueStore';

/**
 * Android has no live key-value sync. Auto Backup copies `storage` to a device that is restored from
 * this one, before the app first runs there, so there is no change to subscribe to.
 */
export function createBackupSyncKeyStore(storage: KeyValueStore): SyncKeyStore {
  return {
    listKeys: async () => storage.getAllKeys(),
    publishKey: async (syncKey) => storage.set(syncKey, 'published'),
    removeKey: async (syncKey) => storage.remove(syncKey),
    subscribe: () => noop,
  };
}
