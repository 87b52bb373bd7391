import type { SyncKeyEvent, SyncKeyStore } from '../../src/application/services/sync';

/** An in-memory platform account. Devices that are given the same one share its keys. */
export function createFakePlatformAccount() {
  const keys = new Set<string>();
  const listeners = new Set<(event: SyncKeyEvent) => void>();
  const emitEvent = (event: SyncKeyEvent) => listeners.forEach((listener) => listener(event));

  const keyStore: SyncKeyStore = {
    listKeys: async () => [...keys],
    async publishKey(syncKey) {
      keys.add(syncKey);
      emitEvent('keysChanged');
    },
    async removeKey(syncKey) {
      keys.delete(syncKey);
      emitEvent('keysChanged');
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return { ...keyStore, keys, emitEvent };
}
