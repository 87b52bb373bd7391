import { noop } from 'es-toolkit';

import type { SyncKeyStore } from '../../src/application/services/sync';

/** The key store of a device with no platform account. */
export const signedOutKeyStore: SyncKeyStore = {
  listKeys: async () => null,
  publishKey: () => Promise.reject(new Error('publishKey requires a platform account')),
  removeKey: () => Promise.reject(new Error('removeKey requires a platform account')),
  subscribe: () => noop,
};
